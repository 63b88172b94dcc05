import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { SheetPresentation } from '../ports';
import { RADII } from '../ui/theme/metrics';
import { useTheme } from '../ui/theme/useTheme';

/** Has no flex style, because the sheet takes its height from this view. */
function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const palette = useTheme();
  return (
    <View>
      {children}
      {/* sheetGrabberVisible has no effect on Android. */}
      {Platform.OS === 'android' && (
        <View style={[styles.grabber, { backgroundColor: palette.border }]} />
      )}
    </View>
  );
}

export const sheetPresentation: SheetPresentation = {
  screenOptions: {
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetCornerRadius: RADII.card,
    sheetGrabberVisible: true,
  },
  Container: SheetContainer,
  addsBottomInset: Platform.OS === 'ios',
};

const styles = StyleSheet.create({
  grabber: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
  },
});
