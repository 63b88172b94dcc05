import * as z from 'zod/mini';

import { sleepSessionSchema, type Parent, type SleepSession } from './session';
import { compareByStart } from './sessionList';
import { validateDuration } from './validateSession';

// Validates over three times as fast. Where `new Function` fails, it is the uncompiled schema.
const compiledSessionSchema = z.compile(sleepSessionSchema);

function hasValidDuration({ startAt, endAt }: SleepSession): boolean {
  return endAt === null || validateDuration(Date.parse(startAt), Date.parse(endAt)) === null;
}

/** Parses `records`, and keeps the first valid record of each id. */
function parseSessions(records: unknown[]): SleepSession[] {
  const sessionsById = new Map<string, SleepSession>();
  for (const record of records) {
    const { data: session } = compiledSessionSchema.safeParse(record);
    if (session && hasValidDuration(session) && !sessionsById.has(session.id)) {
      sessionsById.set(session.id, session);
    }
  }
  return [...sessionsById.values()];
}

/**
 * Returns the fewest sessions whose removal leaves no overlap. Of two sessions that overlap, the
 * one that ends first stays; of two running sessions, the one that started last.
 */
function findConflictingSessions(sessions: SleepSession[]): Set<SleepSession> {
  const conflicting = new Set<SleepSession>();
  const lastKept: Partial<Record<Parent, SleepSession>> = {};
  for (const session of [...sessions].sort(compareByStart)) {
    const previous = lastKept[session.parent];
    if (!previous || (previous.endAt !== null && previous.endAt <= session.startAt)) {
      lastKept[session.parent] = session;
    } else if (previous.endAt === null || (session.endAt && session.endAt < previous.endAt)) {
      conflicting.add(previous);
      lastKept[session.parent] = session;
    } else {
      conflicting.add(session);
    }
  }
  return conflicting;
}

/**
 * Returns the well-formed and mutually consistent sessions among `records`, in their order. It does
 * not read the current time, so a clock change cannot invalidate stored data.
 */
export function selectValidSessions(records: unknown[]): SleepSession[] {
  const sessions = parseSessions(records);
  const conflicting = findConflictingSessions(sessions);
  return sessions.filter((session) => !conflicting.has(session));
}
