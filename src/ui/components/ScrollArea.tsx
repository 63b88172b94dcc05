import { useCallback, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
  type ViewInstance,
} from 'react-native';

import { SPACING } from '../theme/metrics';
import { ScrollIntoViewContext } from './KeepInView';

/** A screen's padded, scrolling content. A KeepInView inside it can scroll it. */
export function ScrollArea({
  children,
  bottomPadding,
}: PropsWithChildren<{ bottomPadding: number }>): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const offsetYRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState<number>();

  // A new function for each height makes an active KeepInView scroll again, as the keyboard opens.
  const scrollIntoView = useCallback(
    (view: ViewInstance) => {
      if (!contentRef.current || viewportHeight === undefined) return;
      view.measureLayout(contentRef.current, (_x, y, _width, height) => {
        const minOffsetY = y + height + SPACING.gap - viewportHeight;
        const offsetY = Math.min(y, Math.max(offsetYRef.current, minOffsetY));
        if (offsetY === offsetYRef.current) return;
        scrollViewRef.current?.scrollTo({ y: offsetY, animated: false });
      });
    },
    [viewportHeight],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[styles.container, { paddingBottom: bottomPadding }]}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => {
        offsetYRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.small,
  },
});
