import { HeaderHeightContext } from '@react-navigation/elements';
import { use, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
  type ViewInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/useLayout';
import { ScrollIntoViewContext } from '../hooks/useScrollIntoView';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface ScreenProps {
  children: ReactNode;
  /** Docked below the scroll area, and above the keyboard. */
  footer?: ReactElement;
}

/** Scrolling content inside the safe area. */
export function Screen({ children, footer }: ScreenProps): ReactElement {
  const palette = useTheme();
  const insets = useSafeAreaInsets();
  const { bottomPadding } = useLayout();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const visibleViewRef = useRef<ViewInstance>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  const scrollIntoView = useCallback((view: ViewInstance | null) => {
    visibleViewRef.current = view;
    if (!view || !contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const viewport = viewportRef.current;
      const minOffsetY = y + height + SPACING.gap - viewport.height;
      const offsetY = Math.min(y, Math.max(viewport.offsetY, minOffsetY));
      if (offsetY !== viewport.offsetY)
        scrollViewRef.current?.scrollTo({ y: offsetY, animated: false });
    });
  }, []);

  return (
    // Android draws edge to edge, so the keyboard does not resize the window there either.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - bottomPadding + SPACING.gap}
      style={[
        styles.screen,
        { backgroundColor: palette.background, paddingTop: headerHeight > 0 ? 0 : insets.top },
      ]}
    >
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[styles.fill, !footer && { paddingBottom: bottomPadding }]}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={(event) => {
          viewportRef.current.offsetY = event.nativeEvent.contentOffset.y;
        }}
        onLayout={(event) => {
          viewportRef.current.height = event.nativeEvent.layout.height;
          scrollIntoView(visibleViewRef.current);
        }}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </ScrollView>
      {footer && <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  fill: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.small,
  },
  footer: { gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingTop: SPACING.small },
});
