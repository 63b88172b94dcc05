import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { TimelineMetrics } from './useTimelineMetrics';

interface BarLabelProps {
  top: number;
  height: number;
  duration: string;
  times: string;
  metrics: TimelineMetrics;
}

/** As much of `duration` and `times` as fits. Screen readers get the bar's spoken label instead. */
export function BarLabel({
  top,
  height,
  duration,
  times,
  metrics,
}: BarLabelProps): ReactElement | null {
  const { lineHeight, canShowTimes, timesLineCount } = metrics;
  const lineCount = Math.floor(height / lineHeight);
  if (lineCount === 0) return null;
  return (
    <View aria-hidden style={[styles.label, { top, height }]}>
      <Text variant={canShowTimes ? 'bodyStrong' : 'minimum'} numberOfLines={lineCount}>
        {duration}
      </Text>
      {canShowTimes && lineCount > timesLineCount && (
        <Text variant="minimum">{timesLineCount === 1 ? times : times.replace('– ', '–\n')}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    start: 10,
    end: 2,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
