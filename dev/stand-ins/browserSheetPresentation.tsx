import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SheetPresentation } from '../../src/ports';
import { BottomPanel } from '../../src/ui/components/BottomPanel';
import { useTheme } from '../../src/ui/theme/useTheme';

function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const palette = useTheme();
  return (
    <BottomPanel onDismiss={useNavigation().goBack}>
      <View style={[styles.grabber, { backgroundColor: palette.border }]} />
      {children}
    </BottomPanel>
  );
}

/** The browser has no native sheet, so this draws its scrim, panel and grabber. */
export const browserSheetPresentation: SheetPresentation = {
  screenOptions: {
    presentation: 'transparentModal',
    contentStyle: { backgroundColor: 'transparent' },
  },
  Container: SheetContainer,
  addsBottomInset: false,
};

const styles = StyleSheet.create({
  grabber: {
    position: 'absolute',
    top: 10,
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: 3,
  },
});
