import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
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

export const DayHeader = memo(function DayHeader({
  dailyTotal,
  isToday,
}: DayHeaderProps): ReactElement {
  const palette = useTheme();
  const formatter = useFormatter();
  const { canShowTimes, headerHeight } = useTimelineMetrics();
  return (
    <SpokenGroup label={formatSpokenDailyTotal(dailyTotal, useParentNames(), formatter)}>
      <LaneRow
        style={{ height: headerHeight, backgroundColor: palette.surface }}
        axis={
          <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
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
}, isEqual);

const styles = StyleSheet.create({
  total: { paddingStart: SPACING.small + 2 },
});
