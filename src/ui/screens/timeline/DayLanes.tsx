import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimelineDay } from '../../../domain/buildTimeline';
import type { SleepSession } from '../../../domain/session';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { LaneRow } from './LaneRow';
import { layoutLane, toOffset } from './layoutLane';
import { SessionBar } from './SessionBar';
import { useTimelineMetrics } from './useTimelineMetrics';

interface DayLanesProps {
  timelineDay: TimelineDay;
  isToday: boolean;
  onEditSession(session: SleepSession): void;
}

export function DayLanes({ timelineDay, isToday, onEditSession }: DayLanesProps): ReactElement {
  const palette = useTheme();
  const formatter = useFormatter();
  const { hourHeight, axisWidth, lineHeight } = useTimelineMetrics();
  const { visibleRange, hourMarksMs, lanes } = timelineDay;
  const height = toOffset(visibleRange.startMs, visibleRange, hourHeight);

  function renderMark(instantMs: number, label: ReactElement | null, isNow: boolean): ReactElement {
    const top = toOffset(instantMs, visibleRange, hourHeight) - lineHeight / 2;
    return (
      <View key={instantMs} aria-hidden style={[styles.mark, { top, height: lineHeight }]}>
        <View style={{ width: axisWidth - SPACING.screen - 2 }}>{label}</View>
        <View
          style={[
            styles.rule,
            isNow
              ? { height: 2, backgroundColor: palette.text }
              : { backgroundColor: palette.surfaceRaised },
          ]}
        />
      </View>
    );
  }

  function renderHourMark(instantMs: number): ReactElement {
    const isBesideNowLabel = isToday && toOffset(instantMs, visibleRange, hourHeight) < lineHeight;
    const label = (
      <Text variant="minimum" isMuted>
        {formatter.formatHour(instantMs)}
      </Text>
    );
    return renderMark(instantMs, isBesideNowLabel ? null : label, false);
  }

  return (
    <View style={isToday && { marginTop: lineHeight, minHeight: lineHeight / 2 }}>
      {hourMarksMs.map(renderHourMark)}
      <LaneRow
        style={{ height }}
        renderLane={(parent) =>
          layoutLane(lanes[parent], visibleRange, hourHeight).map((layout) => (
            <SessionBar key={layout.segment.session.id} layout={layout} onPress={onEditSession} />
          ))
        }
      />
      {isToday &&
        renderMark(
          visibleRange.endMs,
          <Text variant="label" numberOfLines={1}>
            {formatter.formatTime(visibleRange.endMs)}
          </Text>,
          true,
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    start: SPACING.screen,
    end: SPACING.screen,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  rule: { flex: 1, height: 1 },
});
