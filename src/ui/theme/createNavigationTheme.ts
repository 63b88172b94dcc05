import type { Theme } from '@react-navigation/native';

import type { Palette } from './palettes';
import { FONT_FAMILY } from './typography';

export function createNavigationTheme(palette: Palette): Theme {
  return {
    dark: palette.colorScheme === 'dark',
    colors: {
      primary: palette.text,
      background: palette.background,
      card: palette.background,
      text: palette.text,
      border: palette.border,
      notification: palette.danger,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILY, fontWeight: '500' },
      medium: { fontFamily: FONT_FAMILY, fontWeight: '600' },
      bold: { fontFamily: FONT_FAMILY, fontWeight: '600' },
      heavy: { fontFamily: FONT_FAMILY, fontWeight: '700' },
    },
  };
}
