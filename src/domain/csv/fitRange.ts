import { MINUTE_MS, type TimeRange } from '../timeRange';

export type FitResult<Other> =
  { kind: 'fits'; range: TimeRange } | { kind: 'duplicate' } | { kind: 'overlap'; other: Other };

/** Dropping or rounding the seconds moves a time by less than a minute. */
function isWithinRounding(firstMs: number, secondMs: number): boolean {
  // The ends of two running sessions are both Infinity, and their difference is NaN.
  return firstMs === secondMs || Math.abs(firstMs - secondMs) < MINUTE_MS;
}

/**
 * Fits `range` between the ranges that `findOverlap` searches. An overlap that rounding explains is
 * trimmed off, so the result touches its neighbour. `findOverlap` returns the earliest overlap.
 */
export function fitRange<Other extends TimeRange>(
  range: TimeRange,
  findOverlap: (range: TimeRange) => Other | undefined,
): FitResult<Other> {
  const trimmed = { ...range };
  for (let other = findOverlap(trimmed); other; other = findOverlap(trimmed)) {
    const hasSameStart = isWithinRounding(range.startMs, other.startMs);
    if (hasSameStart && isWithinRounding(range.endMs, other.endMs)) return { kind: 'duplicate' };

    if (isWithinRounding(range.startMs, other.endMs)) trimmed.startMs = other.endMs;
    else if (isWithinRounding(range.endMs, other.startMs)) trimmed.endMs = other.startMs;
    else return { kind: 'overlap', other };

    if (trimmed.endMs <= trimmed.startMs) return { kind: 'overlap', other };
  }
  return { kind: 'fits', range: trimmed };
}
