import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatDebtValue,
  formatHoursMinutes,
  formatSpokenDebt,
  formatSpokenDuration,
  getDebtLabel,
} from '../../../domain/formatDuration';
import type { Parent } from '../../../domain/session';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { preventLineBreaks } from '../../preventLineBreaks';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { ParentColumns } from './ParentColumns';
import { TotalsCard } from './TotalsCard';

interface WindowCardProps {
  title: string;
  targetMinutes: number;
  getFigures(parent: Parent): { totalMin: number; debtMin: number };
}

export function WindowCard({ title, targetMinutes, getFigures }: WindowCardProps): ReactElement {
  const palette = useTheme();
  const { isNarrow, isSingleColumn } = useLayout();

  function getSpokenValue(parent: Parent): string {
    const { totalMin, debtMin } = getFigures(parent);
    return `${title.toLowerCase()}: slept ${formatSpokenDuration(totalMin)}, ${formatSpokenDebt(debtMin)}`;
  }

  function renderValue(parent: Parent): ReactElement {
    const { totalMin, debtMin } = getFigures(parent);
    const { accent } = palette.parents[parent];
    const filledPercent = Math.min(100, (100 * totalMin) / targetMinutes);
    return (
      <>
        <Text variant={isNarrow && !isSingleColumn ? 'title' : 'metricValue'}>
          {formatHoursMinutes(totalMin)}
        </Text>
        <View style={[styles.track, { backgroundColor: palette.surfaceRaised }]}>
          <View style={[styles.fill, { width: `${filledPercent}%`, backgroundColor: accent }]} />
        </View>
        <Text variant="caption" isMuted>
          <Text variant="heading" color={accent}>
            {formatDebtValue(debtMin)}
          </Text>{' '}
          {preventLineBreaks(getDebtLabel(debtMin))}
        </Text>
      </>
    );
  }

  return (
    <TotalsCard title={title} note={`target ${formatHoursMinutes(targetMinutes)}`}>
      <ParentColumns getSpokenValue={getSpokenValue} renderValue={renderValue} />
    </TotalsCard>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: 5, overflow: 'hidden', marginBottom: SPACING.small },
  fill: { height: '100%', borderRadius: 5 },
});
