import { mapParents, MAX_SESSION_MS, toDraft, type Parent, type SleepSession } from './session';
import { selectSessionsSince } from './sessionList';
import {
  calculateOverlapMs,
  createWindow,
  DAY_MS,
  floorToMinutes,
  type TimeRange,
} from './timeRange';

const EVEN_THRESHOLD_MINUTES = 15;
export const LONGEST_WINDOW_MS = 2 * DAY_MS;

export type CountedRanges = Record<Parent, TimeRange[]>;
export type LongerBlock = Parent | 'even';

export interface ParentTotals {
  total24Min: number;
  total48Min: number;
  debt24Min: number;
  debt48Min: number;
}

export interface HouseholdTotals {
  parents: Record<Parent, ParentTotals>;
  longerBlock: LongerBlock;
}

/**
 * Returns the ranges that count as sleep after `sinceMs`. A running session ends at
 * startMs + MAX_SESSION_MS here; the window that a caller sums over cuts it off at the current time.
 */
export function selectCountedRanges(sessions: SleepSession[], sinceMs: number): CountedRanges {
  const ranges: CountedRanges = { A: [], B: [] };
  for (const session of selectSessionsSince(sessions, sinceMs)) {
    const { parent, startMs, endMs } = toDraft(session);
    ranges[parent].push({ startMs, endMs: endMs ?? startMs + MAX_SESSION_MS });
  }
  return ranges;
}

/** Sums milliseconds and floors once, so that the seconds of each range are not lost. */
export function sumOverlapMinutes(ranges: TimeRange[], window: TimeRange): number {
  let overlapMs = 0;
  for (const range of ranges) overlapMs += calculateOverlapMs(range, window);
  return floorToMinutes(overlapMs);
}

function selectLongerBlock(parents: Record<Parent, ParentTotals>): LongerBlock {
  const differenceMin = parents.A.debt48Min - parents.B.debt48Min;
  if (Math.abs(differenceMin) < EVEN_THRESHOLD_MINUTES) return 'even';
  return differenceMin > 0 ? 'A' : 'B';
}

/** `ranges` must cover the LONGEST_WINDOW_MS up to `nowMs`. */
export function calculateTotals(
  ranges: CountedRanges,
  targetMinutes: number,
  nowMs: number,
): HouseholdTotals {
  const parents = mapParents((parent) => {
    const total24Min = sumOverlapMinutes(ranges[parent], createWindow(nowMs, DAY_MS));
    const total48Min = sumOverlapMinutes(ranges[parent], createWindow(nowMs, LONGEST_WINDOW_MS));
    return {
      total24Min,
      total48Min,
      debt24Min: targetMinutes - total24Min,
      debt48Min: 2 * targetMinutes - total48Min,
    };
  });
  return { parents, longerBlock: selectLongerBlock(parents) };
}
