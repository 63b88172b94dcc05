import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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
      {isChecked ? (
        <SquareCheck size={28} color={palette.accent} />
      ) : (
        <Square size={28} color={palette.textMuted} />
      )}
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
