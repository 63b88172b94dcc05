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

export function useTimelineMetrics(): TimelineMetrics {
  const { width, fontScale } = useLayout();
  const uses24HourClock = useAppState((state) => state.locale.uses24HourClock);
  const axisWidth = SPACING.screen + (uses24HourClock ? 58 : 72) * fontScale;
  const laneWidth = (width - axisWidth - LANE_GAP - SPACING.screen) / 2;
  return {
    headerHeight: 18 + 18 * fontScale,
    hourHeight: 44 * Math.max(1, fontScale),
    axisWidth,
    lineHeight: 20 * fontScale,
    canShowTimes: laneWidth / fontScale >= 100,
    timesLineCount: laneWidth / fontScale >= (uses24HourClock ? 108 : 155) ? 1 : 2,
  };
}
