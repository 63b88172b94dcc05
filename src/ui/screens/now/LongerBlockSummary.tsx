import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { HouseholdFigures } from '../../../domain/calculateFigures';
import { formatDebt, formatSpokenDebt } from '../../../domain/formatDuration';
import { PARENTS } from '../../../domain/session';
import { ParentName } from '../../components/ParentName';
import { SpokenGroup } from '../../components/SpokenGroup';
import { Text } from '../../components/Text';
import { useParentNames } from '../../hooks/useParentNames';

// Longer debts start on a line of their own, so that a line break does not split a figure.
const MAX_ONE_LINE_BASIS_LENGTH = 36;

export function LongerBlockSummary({ figures }: { figures: HouseholdFigures }): ReactElement {
  const names = useParentNames();
  const { longerBlock, parents } = figures;
  const suggestion = longerBlock === 'even' ? 'Even' : names[longerBlock];

  function listDebts(formatValue: (debtMinutes: number) => string): string[] {
    return PARENTS.map((parent) => `${names[parent]} ${formatValue(parents[parent].debt48Min)}`);
  }

  const basis = listDebts(formatDebt).join(' · ');
  const basisSeparator = basis.length > MAX_ONE_LINE_BASIS_LENGTH ? '\n' : ' · ';

  return (
    <SpokenGroup
      label={`Longer block tonight: ${suggestion}. Last 48 hours: ${listDebts(formatSpokenDebt).join(', ')}`}
      style={styles.summary}
    >
      <Text variant="button" isCentered>
        {'Longer block tonight: '}
        {longerBlock === 'even' ? suggestion : <ParentName parent={longerBlock} variant="button" />}
      </Text>
      <Text variant="caption" isMuted isCentered>
        {`48 h debt${basisSeparator}${basis}`}
      </Text>
    </SpokenGroup>
  );
}

const styles = StyleSheet.create({ summary: { gap: 2 } });
