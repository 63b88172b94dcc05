import { toDraft, type Parent, type SessionDraft, type SleepSession } from './session';
import { findLatestSession } from './sessionList';
import { validateDuration } from './validateSession';

const REOPEN_WINDOW_MS = 60_000;
const DOUBLE_TAP_WINDOW_MS = 1000;

export type TapResult =
  /** `draft` replaces `session`, or is a new session when `session` is undefined. */
  | { kind: 'started' | 'reopened' | 'stopped'; draft: SessionDraft; session?: SleepSession }
  | { kind: 'ignored' }
  /** The running `session` cannot end now: it is too long, or it starts in the future. */
  | { kind: 'stopRejected'; session: SleepSession }
  /** `session` ends in the future, so a new session would overlap it. */
  | { kind: 'startRejected'; session: SleepSession };

function isWithinDoubleTapWindow(sinceMs: number, nowMs: number): boolean {
  return nowMs >= sinceMs && nowMs - sinceMs < DOUBLE_TAP_WINDOW_MS;
}

function resolveStop(session: SleepSession, nowMs: number, lastStartTapMs: number): TapResult {
  const draft = toDraft(session);
  if ([lastStartTapMs, draft.startMs].some((ms) => isWithinDoubleTapWindow(ms, nowMs))) {
    return { kind: 'ignored' };
  }
  if (validateDuration(draft.startMs, nowMs)) return { kind: 'stopRejected', session };
  return { kind: 'stopped', draft: { ...draft, endMs: nowMs }, session };
}

/**
 * Decides what a tap on the start or stop button of `parent` does. `lastStartTapMs` is the time of
 * that parent's last tap that started or reopened a session.
 */
export function resolveTap(
  sessions: SleepSession[],
  parent: Parent,
  nowMs: number,
  lastStartTapMs: number,
): TapResult {
  const session = findLatestSession(sessions, parent);
  if (session) {
    if (session.endAt === null) return resolveStop(session, nowMs, lastStartTapMs);
    const awakeMs = nowMs - Date.parse(session.endAt);
    if (awakeMs < 0) return { kind: 'startRejected', session };
    if (awakeMs <= REOPEN_WINDOW_MS) {
      return { kind: 'reopened', draft: { ...toDraft(session), endMs: null }, session };
    }
  }
  return { kind: 'started', draft: { parent, startMs: nowMs, endMs: null } };
}
