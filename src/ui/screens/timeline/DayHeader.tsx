import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DailyTotal } from '../../../domain/calendarDays';
import { formatHoursMinutes } from '../../../domain/formatDuration';
import { SpokenGroup } from '../../components/SpokenGroup';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useParentNames } from '../../hooks/useParentNames';
import { formatSpokenDailyTotal } from '../../messages/sessionMessages';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { LaneRow } from './LaneRow';
import { useTimelineMetrics } from './useTimelineMetrics';

interface DayHeaderProps {
  dailyTotal: DailyTotal;
  isToday: boolean;
}

export function DayHeader({ dailyTotal, isToday }: DayHeaderProps): ReactElement {
  const palette = useTheme();
  const formatter = useFormatter();
  const { canShowTimes } = useTimelineMetrics();
  return (
    <SpokenGroup label={formatSpokenDailyTotal(dailyTotal, useParentNames(), formatter)}>
      <LaneRow
        style={[styles.header, { backgroundColor: palette.surface }]}
        axis={
          <Text variant="label">
            {isToday ? 'Today' : formatter.formatShortDate(dailyTotal.day.startMs)}
          </Text>
        }
        renderLane={(parent) => (
          <Text variant="caption" isMuted style={styles.total}>
            {formatHoursMinutes(dailyTotal.totalMin[parent])}
            {canShowTimes && ' total'}
          </Text>
        )}
      />
    </SpokenGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 9 },
  total: { paddingStart: SPACING.small + 2 },
});
