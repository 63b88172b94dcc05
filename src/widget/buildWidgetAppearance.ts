import type { ThemeName } from '../domain/settings';
import { PALETTES } from '../ui/theme/palettes';
import type { WidgetAppearance } from './widgetProps';

// The native build evaluates this module for the initial props, with every package import replaced
// by an empty module. It must not depend on a package, even indirectly.

export function buildWidgetAppearance(themeName: ThemeName): WidgetAppearance {
  const { background, text, textMuted } = PALETTES[themeName];
  return {
    url: 'sleepshifts://now',
    colors: { background, text, textMuted },
    labels: {
      title: 'Sleep debt · 24 h',
      longerBlock: 'Longer block tonight:',
      setupTitle: 'Not set up yet',
      setupHint: 'Tap to add your names',
    },
  };
}
