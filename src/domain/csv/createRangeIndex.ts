import { calculateOverlapMs, type TimeRange } from '../timeRange';

export interface RangeIndex<Range extends TimeRange> {
  /** Returns the earliest range that overlaps `range`, in O(log n). */
  findOverlap(range: TimeRange): Range | undefined;
  /** `range` must overlap no range of the index. Fastest in ascending order. */
  insertRange(range: Range): void;
}

/** Creates a sorted index of `disjointRanges`. */
export function createRangeIndex<Range extends TimeRange>(
  disjointRanges: Range[],
): RangeIndex<Range> {
  const ranges = [...disjointRanges].sort((first, second) => first.startMs - second.startMs);

  /** Binary search for the first range that ends after `instantMs`. */
  function findIndexAfter(instantMs: number): number {
    let low = 0;
    let high = ranges.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (ranges[middle]!.endMs > instantMs) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  return {
    findOverlap(range) {
      const candidate = ranges[findIndexAfter(range.startMs)];
      return candidate && calculateOverlapMs(candidate, range) > 0 ? candidate : undefined;
    },
    insertRange(range) {
      ranges.splice(findIndexAfter(range.startMs), 0, range);
    },
  };
}
