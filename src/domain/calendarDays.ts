import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { selectCountedRanges, sumOverlapMinutes } from './calculateTotals';
import { mapParents, type Parent, type SleepSession } from './session';
import { clipRange, type TimeRange } from './timeRange';

export interface DailyTotal {
  /** A local calendar day. It spans 23 to 25 hours. */
  day: TimeRange;
  totalMin: Record<Parent, number>;
}

/** Returns the first instant of the local day that is `dayOffset` days after that of `instantMs`. */
export function getDayStartMs(instantMs: number, dayOffset = 0): number {
  // Adding days to noon never lands in a skipped hour that would change the date.
  const noonMs = new Date(instantMs).setHours(12, 0, 0, 0);
  return startOfDay(addDays(noonMs, dayOffset)).getTime();
}

/** Returns each local day from that of `firstMs` to that of `nowMs`, oldest first. */
export function calculateDailyTotals(
  sessions: SleepSession[],
  firstMs: number,
  nowMs: number,
): DailyTotal[] {
  const elapsed = { startMs: getDayStartMs(firstMs), endMs: nowMs };
  const ranges = selectCountedRanges(sessions, elapsed.startMs);
  const dailyTotals: DailyTotal[] = [];
  for (let startMs = elapsed.startMs; startMs <= nowMs; startMs = getDayStartMs(startMs, 1)) {
    const day = { startMs, endMs: getDayStartMs(startMs, 1) };
    const totalMin = mapParents((parent) =>
      sumOverlapMinutes(ranges[parent], clipRange(day, elapsed)),
    );
    dailyTotals.push({ day, totalMin });
  }
  return dailyTotals;
}
