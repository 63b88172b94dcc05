import type { AppDependencies } from '../src/ports';
import { systemClock } from '../src/systemClock';
import { PALETTES } from '../src/ui/theme/palettes';
import { BrowserDateTimePicker } from './stand-ins/BrowserDateTimePicker';
import { browserFileTransfer } from './stand-ins/browserFileTransfer';
import { browserSheetPresentation } from './stand-ins/browserSheetPresentation';
import { createLocalStorageInstances } from './stand-ins/createLocalStorageInstances';

export function createBrowserDependencies(fontScale: number): AppDependencies {
  return {
    storage: createLocalStorageInstances(),
    clock: systemClock,
    deviceLocale: {
      getPreferences() {
        const languageTag = navigator.language;
        const format = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' });
        return { languageTag, uses24HourClock: !format.resolvedOptions().hour12 };
      },
    },
    lifecycle: {
      subscribe(listener) {
        const emitEvent = (): void => listener(document.hidden ? 'background' : 'foreground');
        document.addEventListener('visibilitychange', emitEvent);
        return () => document.removeEventListener('visibilitychange', emitEvent);
      },
    },
    // A browser has no haptics and no widgets.
    haptics: { playTap() {} },
    widgetPublisher: { publish() {} },
    display: {
      getFontScale: () => fontScale,
      applyTheme(themeName) {
        const { background, colorScheme } = PALETTES[themeName];
        Object.assign(document.documentElement.style, { background, colorScheme });
      },
    },
    fileTransfer: browserFileTransfer,
    DateTimePicker: BrowserDateTimePicker,
    sheetPresentation: browserSheetPresentation,
    generateId: () => crypto.randomUUID(),
  };
}
