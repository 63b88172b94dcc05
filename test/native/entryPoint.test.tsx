import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createMMKV } from 'react-native-mmkv';

import '../../index';
import { buildSettings } from '../support/factories';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateTimeline() {} }) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true, timeZone: 'UTC' }],
}));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

test('the phone entry point opens Now with the settings of the main MMKV instance', async () => {
  const valuesById = { main: { settings: JSON.stringify(buildSettings()) }, backup: {} };
  createMMKV.mockImplementation(({ id }) => ({
    getString: (key) => valuesById[id][key],
    set() {},
  }));
  const [PhoneApp] = registerRootComponent.mock.lastCall;

  await render(<PhoneApp />);

  expect(screen.getByRole('button', { name: /^Sam, awake.*start$/ })).toBeOnTheScreen();
});
