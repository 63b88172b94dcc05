import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { SPACING } from '../theme/metrics';

/** Equal columns, which are stacked when the text is large. */
export function Row({ children, gap = 10 }: PropsWithChildren<{ gap?: number }>): ReactElement {
  const { isSingleColumn } = useLayout();
  return (
    <View style={isSingleColumn ? styles.stack : [styles.row, { gap }]}>
      {Children.map(
        children,
        (child) => child && <View style={!isSingleColumn && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  stack: { gap: SPACING.small },
});
