import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

beforeEach(() => {
  impactAsync.mockReset().mockResolvedValue();
  performAndroidHapticsAsync.mockReset().mockResolvedValue();
});

afterEach(() => jest.restoreAllMocks());

test('playTap plays a light impact on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  haptics.playTap();
  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('playTap uses view feedback instead of the vibrator on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  haptics.playTap();
  expect(performAndroidHapticsAsync).toHaveBeenCalledWith('virtual-key');
  expect(impactAsync).not.toHaveBeenCalled();
});

test('playTap handles a rejected haptic', () => {
  const rejection = Promise.reject(new Error('Haptics unavailable'));
  jest.spyOn(rejection, 'catch');
  impactAsync.mockReturnValue(rejection);
  haptics.playTap();
  expect(rejection.catch).toHaveBeenCalled();
});
