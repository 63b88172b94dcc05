import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform, StatusBar } from 'react-native';

import { display } from './display';

jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();
  jest.spyOn(StatusBar, 'setBarStyle').mockReturnValue();
});

afterEach(() => jest.restoreAllMocks());

describe.each([
  { themeName: 'warmDark', colorScheme: 'dark', iconStyle: 'light', background: '#16100C' },
  { themeName: 'warmLight', colorScheme: 'light', iconStyle: 'dark', background: '#F6ECDD' },
])('applyTheme($themeName)', ({ themeName, colorScheme, iconStyle, background }) => {
  test(`sets the ${colorScheme} scheme for keyboards and dialogs`, () => {
    display.applyTheme(themeName);
    expect(Appearance.setColorScheme).toHaveBeenCalledWith(colorScheme);
  });

  test('sets the root background', () => {
    display.applyTheme(themeName);
    expect(setBackgroundColorAsync).toHaveBeenCalledWith(background);
  });

  test(`sets ${iconStyle} status bar icons`, () => {
    display.applyTheme(themeName);
    expect(StatusBar.setBarStyle).toHaveBeenCalledWith(`${iconStyle}-content`, undefined);
  });

  test(`sets ${iconStyle} navigation bar icons on Android`, () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    display.applyTheme(themeName);
    expect(NavigationBar.setStyle).toHaveBeenCalledWith(iconStyle);
  });
});

test('applyTheme does not call the Android-only NavigationBar on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  display.applyTheme('warmDark');
  expect(NavigationBar.setStyle).not.toHaveBeenCalled();
});
