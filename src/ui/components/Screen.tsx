import { HeaderHeightContext } from '@react-navigation/elements';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/useLayout';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { ScrollArea } from './ScrollArea';

interface ScreenLayoutProps {
  children: ReactNode;
  /** Docked below the scroll area, and above the keyboard. */
  footer?: ReactElement;
}

/** Scrolling content inside the safe area and clear of the keyboard. */
export function Screen({ children, footer }: ScreenLayoutProps): ReactElement {
  const palette = useTheme();
  const insets = useSafeAreaInsets();
  const { bottomPadding } = useLayout();
  const headerHeight = use(HeaderHeightContext) ?? 0;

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
      <ScrollArea bottomPadding={footer ? SPACING.small : bottomPadding}>{children}</ScrollArea>
      {footer && <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingTop: SPACING.small },
});
