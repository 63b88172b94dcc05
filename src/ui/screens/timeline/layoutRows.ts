import type { TimelineDay } from '../../../domain/buildTimeline';
import { toOffset } from './layoutLane';
import type { TimelineMetrics } from './useTimelineMetrics';

export interface TimelineRow {
  kind: 'header' | 'lanes';
  timelineDay: TimelineDay;
  isToday: boolean;
  offset: number;
  height: number;
  paddingTop: number;
}

/** Returns a header row and a lanes row for each of `days`, which are ordered newest first. */
export function layoutRows(
  days: TimelineDay[],
  { hourHeight, lineHeight, headerHeight }: TimelineMetrics,
): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let offset = 0;
  for (const [index, timelineDay] of days.entries()) {
    const { visibleRange } = timelineDay;
    const isToday = index === 0;
    // The label of the current time extends above today's lanes and, just after midnight, below.
    const paddingTop = isToday ? lineHeight : 0;
    const lanesHeight = toOffset(visibleRange.startMs, visibleRange, hourHeight);
    const height = paddingTop + Math.max(lanesHeight, lineHeight / 2);
    rows.push(
      { kind: 'header', timelineDay, isToday, offset, height: headerHeight, paddingTop: 0 },
      { kind: 'lanes', timelineDay, isToday, offset: offset + headerHeight, height, paddingTop },
    );
    offset += headerHeight + height;
  }
  return rows;
}
