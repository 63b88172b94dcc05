import { getOccupiedRange, toDraft, type SessionDraft, type SleepSession } from './session';
import { selectSessionsSince } from './sessionList';
import { isInSameMinute, MINUTE_MS } from './timeRange';

/**
 * Moves each time that differs from `initialDraft` to a neighbour's boundary in the same minute,
 * because the picker cannot select seconds.
 */
export function snapToNeighbours(
  draft: SessionDraft,
  initialDraft: SessionDraft,
  otherSessions: SleepSession[],
): SessionDraft {
  const isStartPicked = draft.startMs !== initialDraft.startMs;
  const pickedEndMs = draft.endMs === initialDraft.endMs ? null : draft.endMs;
  if (!isStartPicked && pickedEndMs === null) return draft;

  const sinceMs = Math.min(draft.startMs, pickedEndMs ?? draft.startMs) - MINUTE_MS;
  const neighbours = selectSessionsSince(otherSessions, sinceMs)
    .filter(({ parent }) => parent === draft.parent)
    .map(toDraft);
  const previousEndsMs = neighbours
    .map((neighbour) => getOccupiedRange(neighbour).endMs)
    .filter((endMs) => isStartPicked && isInSameMinute(endMs, draft.startMs));
  const nextStartsMs = neighbours
    .map((neighbour) => neighbour.startMs)
    .filter((startMs) => pickedEndMs !== null && isInSameMinute(startMs, pickedEndMs));
  return {
    parent: draft.parent,
    startMs: Math.max(draft.startMs, ...previousEndsMs),
    endMs: nextStartsMs.length > 0 ? Math.min(...nextStartsMs) : draft.endMs,
  };
}
