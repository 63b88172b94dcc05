import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDebt, formatSpokenDebt } from '../../../domain/formatDuration';
import type { Parent } from '../../../domain/session';
import { Icon } from '../../components/Icon';
import { ParentName } from '../../components/ParentName';
import { SpokenGroup } from '../../components/SpokenGroup';
import { Text } from '../../components/Text';
import { useHasLongName } from '../../hooks/useHasLongName';
import { useParentNames } from '../../hooks/useParentNames';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface TileHeaderProps {
  parent: Parent;
  isAsleep: boolean;
  debtMinutes: number;
}

export const TileHeader = memo(function TileHeader({
  parent,
  isAsleep,
  debtMinutes,
}: TileHeaderProps): ReactElement {
  const { accent } = useTheme().parents[parent];
  const name = useParentNames()[parent];
  const hasLongName = useHasLongName();
  return (
    <SpokenGroup
      label={`${name}, ${formatSpokenDebt(debtMinutes)} in the last 24 hours`}
      style={styles.header}
    >
      <View style={styles.name}>
        <Icon glyph={isAsleep ? Moon : Sun} color={accent} isFilled={isAsleep} />
        <ParentName parent={parent} variant={hasLongName ? 'button' : 'heading'} />
      </View>
      <Text variant="caption" isMuted>
        {formatDebt(debtMinutes)}
        {debtMinutes >= 0 && ' debt in 24 h'}
      </Text>
    </SpokenGroup>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: 10, flexShrink: 1 },
});
