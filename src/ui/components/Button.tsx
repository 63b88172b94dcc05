import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { BORDER_WIDTH, SPACING } from '../theme/metrics';
import type { Palette } from '../theme/palettes';
import type { TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'quiet' | 'outline' | 'dangerOutline' | 'danger';

interface ButtonProps {
  label: string;
  onPress(): void;
  /** What a screen reader says, when `label` is not enough. */
  spokenLabel?: string;
  variant?: ButtonVariant;
  textVariant?: TextVariant;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  /** Puts the icon above the label. */
  isStacked?: boolean;
  isDisabled?: boolean;
  guardsDoubleTap?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(
  variant: ButtonVariant,
  palette: Palette,
): { content: string; fill?: string } {
  return {
    primary: { content: palette.onAccent, fill: palette.accent },
    secondary: { content: palette.text, fill: palette.surfaceRaised },
    quiet: { content: palette.textMuted, fill: palette.surface },
    outline: { content: palette.text },
    dangerOutline: { content: palette.danger },
    danger: { content: palette.onAccent, fill: palette.danger },
  }[variant];
}

export function Button({
  label,
  onPress,
  spokenLabel = label,
  variant = 'secondary',
  icon,
  isIconFilled = false,
  isStacked = false,
  textVariant = 'button',
  isDisabled = false,
  guardsDoubleTap,
  style,
}: ButtonProps): ReactElement {
  const palette = useTheme();
  const { content, fill } = getVariantColors(variant, palette);
  return (
    <Touchable
      aria-label={spokenLabel}
      disabled={isDisabled}
      guardsDoubleTap={guardsDoubleTap}
      onPress={onPress}
      style={[
        isStacked ? styles.stacked : styles.inline,
        fill
          ? { backgroundColor: fill }
          : { borderWidth: BORDER_WIDTH, borderColor: palette.border },
        style,
      ]}
    >
      {icon && <Icon glyph={icon} color={content} isFilled={isIconFilled} />}
      <Text variant={textVariant} color={content} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    padding: SPACING.small,
  },
  stacked: { alignItems: 'center', gap: 2, padding: 6 },
});
