import { getCalendars, getLocales } from 'expo-localization';

import { deviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

beforeEach(() => {
  getLocales.mockReturnValue([{ languageTag: 'de-DE' }, { languageTag: 'en-US' }]);
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
});

test('getPreferences returns the first preferred locale', () => {
  expect(deviceLocale.getPreferences()).toEqual({ languageTag: 'de-DE', uses24HourClock: true });
});

test('getPreferences reads the clock format at each call', () => {
  deviceLocale.getPreferences();
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
  expect(deviceLocale.getPreferences().uses24HourClock).toBe(false);
});
