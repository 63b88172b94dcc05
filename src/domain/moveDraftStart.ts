import {
  applyPickedDay,
  applyPickedEndTime,
  applyPickedStartTime,
  getTimeOfDay,
  listOccurrences,
  setTimeOfDay,
  type TimeOfDay,
} from './applyPickedTime';
import { getDayStartMs } from './calendarDays';
import type { SessionDraft } from './session';
import { HOUR_MS } from './timeRange';
import { validateDuration } from './validateSession';

// A longer move back is more likely a move of the whole session to later in the same day.
const MAX_MOVE_BACK_PAST_MIDNIGHT_MS = 3 * HOUR_MS;

function getElapsedEndMs({ endMs }: SessionDraft, nowMs: number): number {
  return Math.min(endMs ?? nowMs, nowMs);
}

/** Sets the start. An end in the future takes its first occurrence after the new start. */
function setStart(draft: SessionDraft, startMs: number, nowMs: number): SessionDraft {
  const movedDraft = { ...draft, startMs };
  if (draft.endMs === null || draft.endMs <= nowMs) return movedDraft;
  return { ...movedDraft, endMs: applyPickedEndTime(movedDraft, getTimeOfDay(draft.endMs)) };
}

function selectStartMs(draft: SessionDraft, time: TimeOfDay, nowMs: number): number {
  const pickedMs = applyPickedStartTime(draft.startMs, time, nowMs);
  const elapsedEndMs = getElapsedEndMs(draft, nowMs);
  // After an earlier day is picked, the duration is invalid, and the start must stay on that day.
  if (validateDuration(draft.startMs, elapsedEndMs)) return pickedMs;

  const nextDayMs = setTimeOfDay(getDayStartMs(pickedMs, 1), time);
  if (nextDayMs < elapsedEndMs) return nextDayMs;
  const previousDayMs = setTimeOfDay(getDayStartMs(pickedMs, -1), time);
  return draft.startMs - previousDayMs <= MAX_MOVE_BACK_PAST_MIDNIGHT_MS ? previousDayMs : pickedMs;
}

/** Returns `draft` with `time` as its start time. A start that moves past midnight changes day. */
export function moveDraftStart(draft: SessionDraft, time: TimeOfDay, nowMs: number): SessionDraft {
  return setStart(draft, selectStartMs(draft, time, nowMs), nowMs);
}

export function moveDraftStartDay(draft: SessionDraft, dayMs: number, nowMs: number): SessionDraft {
  return setStart(draft, applyPickedDay(draft.startMs, dayMs), nowMs);
}

/** Moves a start in a repeated hour to its second occurrence, when that is nearer `storedStartMs`. */
export function keepStoredOccurrence(
  draft: SessionDraft,
  storedStartMs: number,
  nowMs: number,
): SessionDraft {
  const [firstMs, secondMs] = listOccurrences(draft.startMs, getTimeOfDay(draft.startMs));
  if (draft.startMs !== firstMs || secondMs === undefined) return draft;
  const isSecondNearer = storedStartMs > (firstMs + secondMs) / 2;
  const isSecondValid = secondMs < getElapsedEndMs(draft, nowMs);
  return isSecondNearer && isSecondValid ? { ...draft, startMs: secondMs } : draft;
}
