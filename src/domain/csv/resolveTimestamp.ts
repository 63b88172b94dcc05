import { DAY_MS, MINUTE_MS } from '../timeRange';
import type { TimestampErrorKind } from './importTypes';
import type { DateOrder, DateReadings } from './parseDate';
import type { Timestamp } from './parseTimestamp';

function getLocalOffsetMs(instantMs: number): number {
  return -new Date(instantMs).getTimezoneOffset() * MINUTE_MS;
}

/** `wallClockMs` is the local date and time, encoded as if it were UTC. */
function resolveLocalTime(wallClockMs: number): number | TimestampErrorKind {
  const nearbyOffsetsMs = new Set(
    [wallClockMs - DAY_MS, wallClockMs + DAY_MS].map(getLocalOffsetMs),
  );
  const instantsMs = [...nearbyOffsetsMs]
    .map((offsetMs) => wallClockMs - offsetMs)
    .filter((instantMs) => instantMs + getLocalOffsetMs(instantMs) === wallClockMs);
  if (instantsMs.length > 1) return 'repeatedLocalTime';
  return instantsMs[0] ?? 'skippedLocalTime';
}

/** Returns null when `date` has two different readings and `order` is null. */
function selectDateMs(date: DateReadings, order: DateOrder | null): number | null {
  const { dayFirst, monthFirst } = date;
  if (dayFirst === null || monthFirst === null || dayFirst === monthFirst) {
    return dayFirst ?? monthFirst;
  }
  return order && date[order];
}

/** Returns the epoch milliseconds of `timestamp`, or the reason why it is not exactly one instant. */
export function resolveTimestamp(
  timestamp: Timestamp | null,
  order: DateOrder | null,
): number | TimestampErrorKind {
  if (!timestamp) return 'invalidTimestamp';
  if (!timestamp.time) return 'missingTimeOfDay';
  const dateMs = selectDateMs(timestamp.date, order);
  if (dateMs === null) return 'ambiguousDate';
  const { timeOfDayMs, offsetMs } = timestamp.time;
  const wallClockMs = dateMs + timeOfDayMs;
  return offsetMs === null ? resolveLocalTime(wallClockMs) : wallClockMs - offsetMs;
}
