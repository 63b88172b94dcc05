import * as z from 'zod/mini';

import { HOUR_MS, toIsoString, type TimeRange } from './timeRange';

export const PARENTS = ['A', 'B'] as const;
export type Parent = (typeof PARENTS)[number];

export const MAX_SESSION_MS = 16 * HOUR_MS;

/** The format of `Date.toISOString`. Strings of this format sort chronologically. */
export const instantSchema = z.iso.datetime({ precision: 3 });

export const sleepSessionSchema = z.object({
  id: z.guid(),
  parent: z.enum(PARENTS),
  startAt: instantSchema,
  endAt: z.nullable(instantSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type SleepSession = z.infer<typeof sleepSessionSchema>;

/** The editable fields of a session. `endMs` is null while the session is running. */
export interface SessionDraft {
  parent: Parent;
  startMs: number;
  endMs: number | null;
}

export function mapParents<Value>(getValue: (parent: Parent) => Value): Record<Parent, Value> {
  return { A: getValue('A'), B: getValue('B') };
}

export function toDraft(session: SleepSession): SessionDraft {
  return {
    parent: session.parent,
    startMs: Date.parse(session.startAt),
    endMs: session.endAt === null ? null : Date.parse(session.endAt),
  };
}

/** Returns the range in which the parent can have no other session. Unbounded while running. */
export function getOccupiedRange({ startMs, endMs }: SessionDraft): TimeRange {
  return { startMs, endMs: endMs ?? Infinity };
}

export function createSession(draft: SessionDraft, id: string, nowMs: number): SleepSession {
  const nowAt = toIsoString(nowMs);
  return {
    id,
    parent: draft.parent,
    startAt: toIsoString(draft.startMs),
    endAt: draft.endMs === null ? null : toIsoString(draft.endMs),
    createdAt: nowAt,
    updatedAt: nowAt,
  };
}

export function updateSession(
  session: SleepSession,
  draft: SessionDraft,
  nowMs: number,
): SleepSession {
  return { ...createSession(draft, session.id, nowMs), createdAt: session.createdAt };
}
