import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { FONT_FAMILY, getMaxFontScale, TYPOGRAPHY, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color,
  isMuted = false,
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(TYPOGRAPHY[variant].fontSize)}
      style={[
        styles.base,
        styles[variant],
        isCentered && styles.centered,
        { color: color ?? (isMuted ? palette.textMuted : palette.text) },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  base: {
    flexShrink: 1,
    fontFamily: FONT_FAMILY,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
  centered: { textAlign: 'center' },
});
