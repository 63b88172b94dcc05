import { isSameDay } from 'date-fns/isSameDay';

import { getDayStartMs } from './calendarDays';
import type { SessionDraft } from './session';
import { isInSameMinute, MINUTE_MS } from './timeRange';
import { validateDuration } from './validateSession';

export interface TimeOfDay {
  hours: number;
  minutes: number;
}

export function getTimeOfDay(instantMs: number): TimeOfDay {
  const date = new Date(instantMs);
  return { hours: date.getHours(), minutes: date.getMinutes() };
}

function hasTimeOfDay(instantMs: number, time: TimeOfDay): boolean {
  const { hours, minutes } = getTimeOfDay(instantMs);
  return hours === time.hours && minutes === time.minutes;
}

/** Returns the first occurrence of `time` on the local day of `dayMs`. */
export function setTimeOfDay(dayMs: number, { hours, minutes }: TimeOfDay): number {
  return new Date(dayMs).setHours(hours, minutes, 0, 0);
}

/** Returns each occurrence of `time` on the local day of `dayMs`: two in a repeated hour. */
export function listOccurrences(dayMs: number, time: TimeOfDay): number[] {
  const firstMs = setTimeOfDay(dayMs, time);
  const shiftMinutes =
    new Date(getDayStartMs(dayMs, 1)).getTimezoneOffset() - new Date(firstMs).getTimezoneOffset();
  const secondMs = firstMs + shiftMinutes * MINUTE_MS;
  return shiftMinutes > 0 && hasTimeOfDay(secondMs, time) ? [firstMs, secondMs] : [firstMs];
}

/** Moves `instantMs` to the local day of `dayMs`, at the same time of day. */
export function applyPickedDay(instantMs: number, dayMs: number): number {
  return isSameDay(instantMs, dayMs) ? instantMs : setTimeOfDay(dayMs, getTimeOfDay(instantMs));
}

/** Returns `time` on the day of `startMs`, or on the previous day when that is in the future. */
export function applyPickedStartTime(startMs: number, time: TimeOfDay, nowMs: number): number {
  if (hasTimeOfDay(startMs, time)) return startMs;
  const pickedMs = setTimeOfDay(startMs, time);
  return pickedMs > nowMs ? setTimeOfDay(getDayStartMs(startMs, -1), time) : pickedMs;
}

/** Returns the first occurrence of `time` after `startMs`, or `endMs` when that is unchanged. */
export function applyPickedEndTime({ startMs, endMs }: SessionDraft, time: TimeOfDay): number {
  const isUnchanged = endMs !== null && hasTimeOfDay(endMs, time);
  // A valid end need not be the first occurrence: it can lie in a repeated hour.
  if (isUnchanged && validateDuration(startMs, endMs) === null) return endMs;
  const pickedMs =
    listOccurrences(startMs, time).find((occurrenceMs) => occurrenceMs > startMs) ??
    setTimeOfDay(getDayStartMs(startMs, 1), time);
  return isUnchanged && isInSameMinute(endMs, pickedMs) ? endMs : pickedMs;
}
