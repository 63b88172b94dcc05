import {
  getOccupiedRange,
  toDraft,
  type Parent,
  type SessionDraft,
  type SleepSession,
} from './session';
import { compareByStart } from './sessionList';
import { HOUR_MS, MINUTE_MS } from './timeRange';

const DEFAULT_DRAFT_MS = HOUR_MS;
const MIN_DEFAULT_DRAFT_MS = 5 * MINUTE_MS;

/** Returns the hour up to `nowMs`, shortened or moved back into the latest gap between sessions. */
export function createDefaultDraft(
  sessions: SleepSession[],
  parent: Parent,
  nowMs: number,
): SessionDraft {
  const newestFirst = sessions
    .filter((session) => session.parent === parent)
    .sort(compareByStart)
    .reverse();
  let endMs = nowMs;
  for (const session of newestFirst) {
    const occupied = getOccupiedRange(toDraft(session));
    if (endMs - occupied.endMs >= MIN_DEFAULT_DRAFT_MS) {
      return { parent, startMs: Math.max(occupied.endMs, endMs - DEFAULT_DRAFT_MS), endMs };
    }
    endMs = Math.min(endMs, occupied.startMs);
  }
  return { parent, startMs: endMs - DEFAULT_DRAFT_MS, endMs };
}
