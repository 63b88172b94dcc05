import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, PixelRatio, Platform } from 'react-native';

import type { Display } from '../ports';
import { PALETTES } from '../ui/theme/palettes';

export const display: Display = {
  getFontScale: () => PixelRatio.getFontScale(),

  applyTheme(themeName) {
    const { colorScheme, systemBarStyle, background } = PALETTES[themeName];

    Appearance.setColorScheme(colorScheme);
    StatusBar.setStyle(systemBarStyle);
    if (Platform.OS === 'android') NavigationBar.setStyle(systemBarStyle);
    setBackgroundColorAsync(background).catch(() => {
      // The root view keeps its previous colour, which shows only during transitions.
    });
  },
};
