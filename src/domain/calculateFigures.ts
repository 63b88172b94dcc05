import {
  calculateTotals,
  LONGEST_WINDOW_MS,
  selectCountedRanges,
  type LongerBlock,
  type ParentTotals,
} from './calculateTotals';
import { mapParents, type Parent, type SleepSession } from './session';
import { findLatestSession } from './sessionList';
import { clipRange, createWindow, DAY_MS, floorToMinutes, type TimeRange } from './timeRange';

export interface ParentFigures extends ParentTotals {
  /** The running session, or else the one that ended last. */
  latestSession: SleepSession | undefined;
  /** The counted sleep inside the last 24 h. */
  ranges24: TimeRange[];
  longestSessionMin: number;
}

export interface HouseholdFigures {
  parents: Record<Parent, ParentFigures>;
  longerBlock: LongerBlock;
}

/** Calculates everything that Now and Totals show for the last 48 h. */
export function calculateFigures(
  sessions: SleepSession[],
  targetMinutes: number,
  nowMs: number,
): HouseholdFigures {
  const ranges = selectCountedRanges(sessions, nowMs - LONGEST_WINDOW_MS);
  const totals = calculateTotals(ranges, targetMinutes, nowMs);
  const window24 = createWindow(nowMs, DAY_MS);
  const parents = mapParents((parent) => {
    const ranges24 = ranges[parent]
      .map((range) => clipRange(range, window24))
      .filter(({ startMs, endMs }) => endMs > startMs);
    const durationsMs = ranges24.map(({ startMs, endMs }) => endMs - startMs);
    return {
      ...totals.parents[parent],
      latestSession: findLatestSession(sessions, parent),
      ranges24,
      longestSessionMin: floorToMinutes(Math.max(0, ...durationsMs)),
    };
  });
  return { parents, longerBlock: totals.longerBlock };
}
