import type { SleepSession } from './session';
import { selectSessionsSince } from './sessionList';
import { DAY_MS, toIsoString } from './timeRange';

export const RETENTION_DAYS = 60;
export const RETENTION_MS = RETENTION_DAYS * DAY_MS;
const SUSPICIOUS_AGE_MS = 180 * DAY_MS;
const CONFIRMING_AGE_MS = 7 * DAY_MS;

/**
 * A clock set far ahead expires the whole log at once. The clock is trusted when an expired session
 * is at most SUSPICIOUS_AGE_MS old, or when a retained session is over CONFIRMING_AGE_MS old.
 */
function isClockTrusted(sessions: SleepSession[], nowMs: number): boolean {
  const earliestAt = toIsoString(nowMs - SUSPICIOUS_AGE_MS);
  const latestAt = toIsoString(nowMs - CONFIRMING_AGE_MS);
  return sessions.some(({ endAt }) => endAt !== null && endAt >= earliestAt && endAt < latestAt);
}

/** Removes the sessions that ended over RETENTION_MS ago. Returns `sessions` when none is removed. */
export function purgeSessions(sessions: SleepSession[], nowMs: number): SleepSession[] {
  // selectSessionsSince excludes its bound, and an age of exactly RETENTION_MS is retained.
  const retained = selectSessionsSince(sessions, nowMs - RETENTION_MS - 1);
  return retained.length < sessions.length && isClockTrusted(sessions, nowMs) ? retained : sessions;
}
