import type { TimelineSegment } from '../../../domain/buildTimeline';
import { HOUR_MS, type TimeRange } from '../../../domain/timeRange';

const MIN_BAR_HEIGHT = 5;
const TOUCH_MARGIN = 22;

/** A vertical extent in points from the top of a day. */
interface Extent {
  top: number;
  bottom: number;
}

export interface BarLayout {
  segment: TimelineSegment;
  bar: Extent;
  /** The area in which a tap opens this bar. */
  touchArea: Extent;
}

/** Returns the distance of `instantMs` from the top of `visibleRange`. Time runs upward. */
export function toOffset(instantMs: number, visibleRange: TimeRange, hourHeight: number): number {
  return ((visibleRange.endMs - instantMs) / HOUR_MS) * hourHeight;
}

/**
 * Positions `segments`, which are ordered newest first. Each touch area extends TOUCH_MARGIN from
 * its bar, or halfway to the next bar, so that a tap opens the nearest one.
 */
export function layoutLane(
  segments: TimelineSegment[],
  visibleRange: TimeRange,
  hourHeight: number,
): BarLayout[] {
  const dayHeight = Math.max(
    MIN_BAR_HEIGHT,
    toOffset(visibleRange.startMs, visibleRange, hourHeight),
  );
  const bars = segments.map((segment) => {
    const endOffset = toOffset(segment.endMs, visibleRange, hourHeight);
    const top = Math.min(endOffset, dayHeight - MIN_BAR_HEIGHT);
    const startOffset = toOffset(segment.startMs, visibleRange, hourHeight);
    return { segment, bar: { top, bottom: Math.max(startOffset, top + MIN_BAR_HEIGHT) } };
  });

  return bars.map(({ segment, bar }, index) => {
    const above = bars[index - 1]?.bar;
    const below = bars[index + 1]?.bar;
    const touchArea = {
      top: Math.max(bar.top - TOUCH_MARGIN, above ? (above.bottom + bar.top) / 2 : 0),
      bottom: Math.min(bar.bottom + TOUCH_MARGIN, below ? (bar.bottom + below.top) / 2 : dayHeight),
    };
    return { segment, bar, touchArea };
  });
}
