import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

/** Fills its parent with a scrim, and holds `children` at the bottom edge. */
export function BottomPanel({
  children,
  onDismiss,
}: PropsWithChildren<{ onDismiss(): void }>): ReactElement {
  const palette = useTheme();
  return (
    <View
      onAccessibilityEscape={onDismiss}
      style={[styles.fill, { backgroundColor: palette.scrim }]}
    >
      <Pressable role="button" aria-label="Close" onPress={onDismiss} style={styles.scrim} />
      <View style={[styles.panel, { backgroundColor: palette.surface }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  panel: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
});
