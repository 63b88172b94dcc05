import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { createFakeLifecycle } from '../../test/support/fakes';
import { reloadOnTimeZoneChange } from './reloadOnTimeZoneChange';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function setTimeZone(timeZone) {
  getCalendars.mockReturnValue([{ timeZone }]);
}

let lifecycle;

beforeEach(() => {
  reloadAppAsync.mockReset().mockResolvedValue();
  setTimeZone('America/New_York');
  lifecycle = createFakeLifecycle();
  reloadOnTimeZoneChange(lifecycle);
});

test('foreground in the launch zone does not reload', () => {
  lifecycle.emit('foreground');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('foreground in another zone reloads', () => {
  setTimeZone('America/Los_Angeles');
  lifecycle.emit('foreground');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('background in another zone does not reload', () => {
  setTimeZone('America/Los_Angeles');
  lifecycle.emit('background');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('a failed reload is repeated at the next foreground', () => {
  reloadAppAsync.mockRejectedValueOnce(new Error('Reload failed'));
  setTimeZone('America/Los_Angeles');
  lifecycle.emit('foreground');
  lifecycle.emit('foreground');
  expect(reloadAppAsync).toHaveBeenCalledTimes(2);
});
