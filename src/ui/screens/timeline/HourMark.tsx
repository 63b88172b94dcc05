import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { TimelineMetrics } from './useTimelineMetrics';

interface HourMarkProps {
  offset: number;
  label: string;
  metrics: TimelineMetrics;
  /** Marks the current time rather than a full hour. */
  isNow?: boolean;
}

export function HourMark({ offset, label, metrics, isNow = false }: HourMarkProps): ReactElement {
  const palette = useTheme();
  const { axisWidth, lineHeight } = metrics;
  const ruleStyle = isNow
    ? { height: 2, backgroundColor: palette.text }
    : { height: 1, backgroundColor: palette.surfaceRaised };
  return (
    <View aria-hidden style={[styles.mark, { top: offset - lineHeight / 2, height: lineHeight }]}>
      <Text
        variant={isNow ? 'label' : 'minimum'}
        isMuted={!isNow}
        numberOfLines={1}
        style={{ width: axisWidth - SPACING.screen - 2 }}
      >
        {label}
      </Text>
      <View style={[styles.rule, ruleStyle]} />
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
  rule: { flex: 1 },
});
