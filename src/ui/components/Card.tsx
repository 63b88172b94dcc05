import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const palette = useTheme();
  return <View style={[styles.card, { backgroundColor: palette.surface }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, paddingHorizontal: SPACING.card, paddingVertical: 14 },
});
