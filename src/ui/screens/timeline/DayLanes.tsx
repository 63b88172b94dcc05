import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { TimelineDay } from '../../../domain/buildTimeline';
import type { SleepSession } from '../../../domain/session';
import { useFormatter } from '../../hooks/useFormatter';
import { HourMark } from './HourMark';
import { LaneRow } from './LaneRow';
import { layoutLane, toOffset } from './layoutLane';
import { SessionBar } from './SessionBar';
import { useTimelineMetrics } from './useTimelineMetrics';

interface DayLanesProps {
  timelineDay: TimelineDay;
  isToday: boolean;
  onEditSession(session: SleepSession): void;
}

// Each tick and save rebuilds every `timelineDay`, so the props are compared by value.
export const DayLanes = memo(function DayLanes({
  timelineDay,
  isToday,
  onEditSession,
}: DayLanesProps): ReactElement {
  const { formatHour, formatTime } = useFormatter();
  const metrics = useTimelineMetrics();
  const { hourHeight, lineHeight } = metrics;
  const { visibleRange, hourMarksMs, lanes } = timelineDay;

  function renderHourMark(instantMs: number): ReactElement {
    const offset = toOffset(instantMs, visibleRange, hourHeight);
    const isBesideNowLabel = isToday && offset < lineHeight;
    const label = isBesideNowLabel ? '' : formatHour(instantMs);
    return <HourMark key={instantMs} offset={offset} label={label} metrics={metrics} />;
  }

  return (
    <View>
      {hourMarksMs.map(renderHourMark)}
      <LaneRow
        style={{ height: toOffset(visibleRange.startMs, visibleRange, hourHeight) }}
        renderLane={(parent) =>
          layoutLane(lanes[parent], visibleRange, hourHeight).map((layout) => (
            <SessionBar
              key={layout.segment.session.id}
              layout={layout}
              metrics={metrics}
              onPress={onEditSession}
            />
          ))
        }
      />
      {isToday && (
        <HourMark isNow offset={0} label={formatTime(visibleRange.endMs)} metrics={metrics} />
      )}
    </View>
  );
}, isEqual);
