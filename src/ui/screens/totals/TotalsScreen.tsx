import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatHoursMinutes, formatSpokenDuration } from '../../../domain/formatDuration';
import { PARENTS } from '../../../domain/session';
import { useAppState } from '../../AppContext';
import { ParentLegend } from '../../components/ParentLegend';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFigures } from '../../hooks/useFigures';
import { useHasLongName } from '../../hooks/useHasLongName';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';
import { DailyChart } from './DailyChart';
import { ParentColumns } from './ParentColumns';
import { TotalsCard } from './TotalsCard';
import { WindowCard } from './WindowCard';

export function TotalsScreen(): ReactElement {
  const { parents } = useFigures();
  const targetMinutes = useAppState((state) => state.settings.targetMinutes);
  const { isSingleColumn } = useLayout();
  const hasLongName = useHasLongName();

  return (
    <Screen>
      {!isSingleColumn && (
        <View style={styles.legend}>
          <Row gap={SPACING.card}>
            {PARENTS.map((parent) => (
              <ParentLegend
                key={parent}
                parent={parent}
                variant={hasLongName ? 'label' : 'heading'}
              />
            ))}
          </Row>
        </View>
      )}
      <WindowCard
        title="Last 24 hours"
        targetMinutes={targetMinutes}
        getFigures={(parent) => ({
          totalMin: parents[parent].total24Min,
          debtMin: parents[parent].debt24Min,
        })}
      />
      <WindowCard
        title="Last 48 hours"
        targetMinutes={2 * targetMinutes}
        getFigures={(parent) => ({
          totalMin: parents[parent].total48Min,
          debtMin: parents[parent].debt48Min,
        })}
      />
      <TotalsCard title="Longest stretch, last 24 hours">
        <ParentColumns
          getSpokenValue={(parent) =>
            `longest stretch: ${formatSpokenDuration(parents[parent].longestSessionMin)}`
          }
          renderValue={(parent) => (
            <Text variant="title">{formatHoursMinutes(parents[parent].longestSessionMin)}</Text>
          )}
        />
      </TotalsCard>
      <DailyChart />
    </Screen>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: SPACING.card, marginTop: -SPACING.small },
});
