import { toDraft, type SessionDraft, type SleepSession } from './session';
import { MINUTE_MS } from './timeRange';

/** An offset in minutes, or 'now' for the current time. */
export type Adjustment = number | 'now';

/** Returns the instant that an adjustment moves: the start while running, otherwise the end. */
export function getAdjustableMs({ startMs, endMs }: SessionDraft): number {
  return endMs ?? startMs;
}

export function adjustSession(
  session: SleepSession,
  adjustment: Adjustment,
  nowMs: number,
): SessionDraft {
  const draft = toDraft(session);
  const adjustedMs = adjustment === 'now' ? nowMs : getAdjustableMs(draft) + adjustment * MINUTE_MS;
  return draft.endMs === null ? { ...draft, startMs: adjustedMs } : { ...draft, endMs: adjustedMs };
}
