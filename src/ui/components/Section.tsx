import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Text } from './Text';

/** Controls under a small label. */
export function Section({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="label" isMuted style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.small },
  label: { paddingHorizontal: 4 },
});
