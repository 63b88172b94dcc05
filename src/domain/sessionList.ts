import type { Parent, SleepSession } from './session';
import { toIsoString } from './timeRange';

/** Returns the sessions that are running or ended after `sinceMs`, without parsing any date. */
export function selectSessionsSince(sessions: SleepSession[], sinceMs: number): SleepSession[] {
  const sinceAt = toIsoString(sinceMs);
  return sessions.filter((session) => session.endAt === null || session.endAt > sinceAt);
}

/** A running session is always the latest, because it overlaps everything after its start. */
export function findLatestSession(
  sessions: SleepSession[],
  parent: Parent,
): SleepSession | undefined {
  let latest: SleepSession | undefined;
  for (const session of sessions) {
    if (session.parent === parent && (!latest || session.startAt > latest.startAt)) {
      latest = session;
    }
  }
  return latest;
}

export function findSession(
  sessions: SleepSession[],
  sessionId: string | undefined,
): SleepSession | undefined {
  return sessions.find((session) => session.id === sessionId);
}

/** Replaces the session that has `session.id`, or appends `session`. */
export function upsertSession(sessions: SleepSession[], session: SleepSession): SleepSession[] {
  const index = sessions.findIndex(({ id }) => id === session.id);
  if (index === -1) return [...sessions, session];
  return [...sessions.slice(0, index), session, ...sessions.slice(index + 1)];
}

export function removeSession(
  sessions: SleepSession[],
  sessionId: string | undefined,
): SleepSession[] {
  return sessions.filter((session) => session.id !== sessionId);
}

export function compareByStart(first: SleepSession, second: SleepSession): number {
  if (first.startAt === second.startAt) return 0;
  return first.startAt < second.startAt ? -1 : 1;
}
