import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, PixelRatio, Platform } from 'react-native';

import type { Display } from '../ports';
import { PALETTES } from '../ui/theme/palettes';

export const display: Display = {
  getFontScale: () => PixelRatio.getFontScale(),

  applyTheme(themeName) {
    const { colorScheme, background } = PALETTES[themeName];
    // A bar's style names the colour of its icons, not of its background.
    const barStyle = colorScheme === 'dark' ? 'light' : 'dark';

    Appearance.setColorScheme(colorScheme);
    StatusBar.setStyle(barStyle);
    if (Platform.OS === 'android') NavigationBar.setStyle(barStyle);
    setBackgroundColorAsync(background).catch(() => {
      // The root view keeps its previous colour, which shows only during transitions.
    });
  },
};
