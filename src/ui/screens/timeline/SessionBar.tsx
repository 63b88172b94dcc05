import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatDuration, formatSpokenDuration } from '../../../domain/formatDuration';
import { toDraft, type SleepSession } from '../../../domain/session';
import { floorToMinutes } from '../../../domain/timeRange';
import { useAppState } from '../../AppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useParentNames } from '../../hooks/useParentNames';
import { formatSessionTimes } from '../../messages/sessionMessages';
import { PRESSED_OPACITY, RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { BarLabel } from './BarLabel';
import type { BarLayout } from './layoutLane';
import type { TimelineMetrics } from './useTimelineMetrics';

interface SessionBarProps {
  layout: BarLayout;
  metrics: TimelineMetrics;
  onPress(session: SleepSession): void;
}

export function SessionBar({ layout, metrics, onPress }: SessionBarProps): ReactElement {
  const { segment, bar, touchArea } = layout;
  const { session } = segment;
  const { startMs, endMs } = toDraft(session);
  const colors = useTheme().parents[session.parent];
  const name = useParentNames()[session.parent];
  const times = formatSessionTimes(session, useFormatter());
  const durationMin = useAppState((state) => floorToMinutes((endMs ?? state.nowMs) - startMs));

  const height = bar.bottom - bar.top;
  const isRunning = endMs === null;
  const hasOpenEnd = useAppState((state) => isRunning && segment.endMs === state.nowMs);
  const isThin = height < metrics.lineHeight / 2;

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${name}, ${isRunning ? 'asleep' : 'slept'} ${formatSpokenDuration(durationMin)}, ${times}`}
        onPress={() => onPress(session)}
        style={({ pressed }) => [
          styles.touchArea,
          { top: touchArea.top, height: touchArea.bottom - touchArea.top },
          pressed && styles.pressed,
        ]}
      >
        <View
          style={[
            styles.bar,
            segment.endMs === endMs && styles.roundedTop,
            segment.startMs === startMs && styles.roundedBottom,
            {
              top: bar.top - touchArea.top,
              height,
              backgroundColor: isThin ? colors.accent : colors.barFill,
            },
            hasOpenEnd &&
              !isThin && {
                backgroundImage: `linear-gradient(${colors.tint}, ${colors.barFill} 32px)`,
              },
          ]}
        />
      </Pressable>
      {segment.isLabelled && (
        <BarLabel
          top={bar.top}
          height={height}
          duration={formatDuration(durationMin)}
          times={times}
          metrics={metrics}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  touchArea: { position: 'absolute', left: 0, right: 0 },
  pressed: { opacity: PRESSED_OPACITY },
  bar: { position: 'absolute', left: 0, right: 0 },
  roundedTop: { borderTopLeftRadius: RADII.bar, borderTopRightRadius: RADII.bar },
  roundedBottom: { borderBottomLeftRadius: RADII.bar, borderBottomRightRadius: RADII.bar },
});
