import { useAppState } from '../../AppContext';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';

export interface TimelineMetrics {
  headerHeight: number;
  hourHeight: number;
  /** The width of the column of hour labels, including the screen's padding. */
  axisWidth: number;
  /** The height of one line of a bar's label. */
  lineHeight: number;
  /** True when a lane is wide enough for a session's start and end. */
  canShowTimes: boolean;
  /** The number of lines that a session's start and end take. */
  timesLineCount: number;
}

export const LANE_GAP = 10;

// These are in points at the default text size.
const LINE_HEIGHT = 20;
const HOUR_HEIGHT = 44;
const MIN_LANE_WIDTH_FOR_TIMES = 100;
const WIDTHS_24_HOUR = { axisLabel: 58, timesOnOneLine: 108 };
const WIDTHS_12_HOUR = { axisLabel: 72, timesOnOneLine: 155 };

export function useTimelineMetrics(): TimelineMetrics {
  const { width, fontScale } = useLayout();
  const uses24HourClock = useAppState((state) => state.locale.uses24HourClock);
  const widths = uses24HourClock ? WIDTHS_24_HOUR : WIDTHS_12_HOUR;
  const axisWidth = SPACING.screen + widths.axisLabel * fontScale;
  const laneWidth = (width - axisWidth - LANE_GAP - SPACING.screen) / 2;
  return {
    headerHeight: LINE_HEIGHT * fontScale + 2 * SPACING.small,
    hourHeight: HOUR_HEIGHT * Math.max(1, fontScale),
    axisWidth,
    lineHeight: LINE_HEIGHT * fontScale,
    canShowTimes: laneWidth / fontScale >= MIN_LANE_WIDTH_FOR_TIMES,
    timesLineCount: laneWidth / fontScale >= widths.timesOnOneLine ? 1 : 2,
  };
}
