import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { HouseholdFigures } from '../../../domain/calculateFigures';
import { formatDebt, formatSpokenDebt } from '../../../domain/formatDuration';
import { PARENTS } from '../../../domain/session';
import { ParentName } from '../../components/ParentName';
import { SpokenGroup } from '../../components/SpokenGroup';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useParentNames } from '../../hooks/useParentNames';
import { preventLineBreaks } from '../../preventLineBreaks';

export function LongerBlockSummary({ figures }: { figures: HouseholdFigures }): ReactElement {
  const names = useParentNames();
  const { isSingleColumn } = useLayout();
  const { longerBlock, parents } = figures;
  const suggestion = longerBlock === 'even' ? 'Even' : names[longerBlock];

  function listDebts(formatValue: (debtMinutes: number) => string): string[] {
    return PARENTS.map((parent) => `${names[parent]} ${formatValue(parents[parent].debt48Min)}`);
  }

  // At large text sizes, a name with its debt can be wider than the screen.
  const basis = listDebts(formatDebt).map((debt) =>
    isSingleColumn ? debt : preventLineBreaks(debt),
  );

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
        {['48 h debt', ...basis].join(' · ')}
      </Text>
    </SpokenGroup>
  );
}

const styles = StyleSheet.create({ summary: { gap: 2 } });
