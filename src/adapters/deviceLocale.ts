import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../ports';

export const deviceLocale: DeviceLocale = {
  getPreferences: () => ({
    languageTag: getLocales()[0].languageTag,
    // uses24hourClock is null only in browsers.
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  }),
};
