import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const LABEL = 'Still asleep';

interface RunningCheckboxProps {
  isChecked: boolean;
  onToggle(): void;
}

export function RunningCheckbox({ isChecked, onToggle }: RunningCheckboxProps): ReactElement {
  const palette = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={LABEL}
      aria-checked={isChecked}
      onPress={onToggle}
      style={styles.checkbox}
    >
      <Icon
        glyph={isChecked ? SquareCheck : Square}
        color={isChecked ? palette.accent : palette.textMuted}
      />
      <Text variant="button">{LABEL}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.gap,
    marginVertical: -SPACING.small,
    paddingHorizontal: SPACING.screen,
  },
});
