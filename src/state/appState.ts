import type { LocalePreferences } from '../domain/formatDateTime';
import type { SleepSession } from '../domain/session';
import type { Settings } from '../domain/settings';
import type { LoadResult, RecoveryReport } from '../storage/loadAppData';

const NOTICE_DURATION_MS = 10_000;

/** A write that Undo can revert. */
export interface SessionChange {
  kind: 'started' | 'reopened' | 'stopped' | 'adjusted';
  session: SleepSession;
  /** Undefined when the write created the session. */
  previousSession: SleepSession | undefined;
}

export type NoticeContent =
  | { kind: 'changed' | 'undoFailed'; change: SessionChange }
  | { kind: 'saveFailed' }
  | { kind: 'startRejected'; session: SleepSession };

export type Notice = NoticeContent & { expiresAtMs: number };

export interface AppState {
  loadStatus: LoadResult['loadStatus'];
  /** Set from the load until the user continues or erases. */
  recovery: RecoveryReport | null;
  settings: Settings;
  sessions: SleepSession[];
  /** The time that every screen shows. Updated by each tick, write and return to the foreground. */
  nowMs: number;
  locale: LocalePreferences;
  fontScale: number;
  notice: Notice | null;
}

export function createNotice(content: NoticeContent, nowMs: number): Notice {
  return { ...content, expiresAtMs: nowMs + NOTICE_DURATION_MS };
}

/** Returns `notice` unless it has expired, or the clock was set back to before it appeared. */
export function selectActiveNotice(notice: Notice | null, nowMs: number): Notice | null {
  if (!notice) return null;
  const remainingMs = notice.expiresAtMs - nowMs;
  return remainingMs > 0 && remainingMs <= NOTICE_DURATION_MS ? notice : null;
}
