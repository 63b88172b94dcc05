import {
  getOccupiedRange,
  MAX_SESSION_MS,
  toDraft,
  type SessionDraft,
  type SleepSession,
} from './session';
import { selectSessionsSince } from './sessionList';
import { calculateOverlapMs } from './timeRange';

export type DurationErrorKind = 'endNotAfterStart' | 'tooLong';
export type TimeErrorKind = DurationErrorKind | 'startInFuture' | 'endInFuture';
export type SessionError = { kind: TimeErrorKind } | { kind: 'overlap'; other: SleepSession };

/** The checks of an ended session that do not depend on the current time. */
export function validateDuration(startMs: number, endMs: number): DurationErrorKind | null {
  if (endMs <= startMs) return 'endNotAfterStart';
  return endMs - startMs > MAX_SESSION_MS ? 'tooLong' : null;
}

export function isRunningTooLong({ startMs, endMs }: SessionDraft, nowMs: number): boolean {
  return endMs === null && nowMs - startMs > MAX_SESSION_MS;
}

export function validateTimes(draft: SessionDraft, nowMs: number): TimeErrorKind | null {
  if (draft.startMs > nowMs) return 'startInFuture';
  if (draft.endMs === null) return isRunningTooLong(draft, nowMs) ? 'tooLong' : null;
  if (draft.endMs > nowMs) return 'endInFuture';
  return validateDuration(draft.startMs, draft.endMs);
}

function findOverlappingSession(
  draft: SessionDraft,
  otherSessions: SleepSession[],
): SleepSession | undefined {
  const range = getOccupiedRange(draft);
  return selectSessionsSince(otherSessions, draft.startMs).find(
    (other) =>
      other.parent === draft.parent &&
      calculateOverlapMs(range, getOccupiedRange(toDraft(other))) > 0,
  );
}

/** `otherSessions` must not contain the session that `draft` replaces. */
export function validateSession(
  draft: SessionDraft,
  otherSessions: SleepSession[],
  nowMs: number,
): SessionError | null {
  const kind = validateTimes(draft, nowMs);
  if (kind) return { kind };
  const other = findOverlappingSession(draft, otherSessions);
  return other ? { kind: 'overlap', other } : null;
}
