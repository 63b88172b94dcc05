import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

/** Returns the element that a screen reader speaks as `name`. */
export function getGroup(name) {
  return screen.getByRole('group', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([message]) => message,
  );
}

/** Returns the titles in the navigation stack, bottom first. Native headers have no role in Jest. */
export function listScreenTitles() {
  return screen.container
    .queryAll(({ type }) => type === 'RNSScreenStackHeaderConfig')
    .map(({ props }) => props.title);
}
