import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { MIN_BUTTON_HEIGHT, SPACING } from '../theme/metrics';

/** As tall as its children, and scrolls when they exceed the screen. */
export function SheetContent({
  children,
  needsBottomInset = true,
}: PropsWithChildren<{ needsBottomInset?: boolean }>): ReactElement {
  const { safeHeight, bottomPadding } = useLayout();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      nestedScrollEnabled
      style={{ maxHeight: safeHeight - MIN_BUTTON_HEIGHT }}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: needsBottomInset ? bottomPadding : SPACING.small },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.screen, paddingHorizontal: SPACING.screen, paddingTop: 32 },
});
