import { createTestStore } from '../../test/support/createTestStore';
import { HOUR_MS, NOW_MS } from '../../test/support/factories';
import { createFakeStorage } from '../../test/support/fakes';
import { startWidgetSync } from './startWidgetSync';

const PUBLISH_DELAY_MS = 200;

function launchApp(options) {
  const testStore = createTestStore(options);
  const stopSync = startWidgetSync(testStore.store, testStore);
  testStore.clock.advanceBy(PUBLISH_DELAY_MS);
  return { ...testStore, stopSync, timelines: testStore.widgetPublisher.timelines };
}

function createUnreadableStorage() {
  const storage = createFakeStorage();
  storage.main.failsReads = true;
  return storage;
}

test('publishes once at launch', () => {
  const { timelines } = launchApp();

  expect(timelines).toHaveLength(1);
  expect(timelines[0].snapshots[0].parents[0].name).toBe('Sam');
});

test('publishes after a session is saved', () => {
  const { actions, clock, timelines } = launchApp();

  actions.toggleSleep('B');
  clock.advanceBy(PUBLISH_DELAY_MS);

  expect(timelines.at(-1).snapshots[0].parents[1].asleep).toBe(true);
});

test('publishes after the settings are saved', () => {
  const { actions, clock, timelines } = launchApp();

  actions.saveSettings({ theme: 'warmLight' });
  clock.advanceBy(PUBLISH_DELAY_MS);

  expect(timelines.at(-1).themeName).toBe('warmLight');
});

test('a save returns before the publish', () => {
  const { actions, timelines } = launchApp();

  actions.toggleSleep('A');

  expect(timelines).toHaveLength(1);
});

test('saves within the delay are published together', () => {
  const { actions, clock, timelines } = launchApp();

  actions.toggleSleep('A');
  actions.toggleSleep('B');
  clock.advanceBy(HOUR_MS);

  expect(timelines).toHaveLength(2);
});

test('does not publish after a failed save', () => {
  const { actions, clock, storage, timelines } = launchApp();
  storage.main.failsWrites = true;

  actions.toggleSleep('A');
  clock.advanceBy(PUBLISH_DELAY_MS);

  expect(timelines).toHaveLength(1);
});

test('does not publish on a tick', () => {
  const { actions, clock, timelines } = launchApp();

  actions.refreshTime();
  clock.advanceBy(PUBLISH_DELAY_MS);

  expect(timelines).toHaveLength(1);
});

test('publishes a pending save synchronously on background', () => {
  const { actions, clock, lifecycle, timelines } = launchApp();

  actions.toggleSleep('A');
  lifecycle.emit('background');

  expect(timelines.at(-1).snapshots[0].parents[0].asleep).toBe(true);
  expect(clock.getTimeoutCount()).toBe(0);
});

test('publishes from the current time on foreground', () => {
  const { clock, lifecycle, timelines } = launchApp();

  clock.setNowMs(NOW_MS + 3 * HOUR_MS);
  lifecycle.emit('foreground');
  clock.advanceBy(PUBLISH_DELAY_MS);

  expect(timelines.at(-1).snapshots[0].generatedAt).toBe('2027-01-10T06:12:00.200Z');
});

test('publishes the current clock format on foreground', () => {
  const { clock, deviceLocale, lifecycle, timelines } = launchApp();

  deviceLocale.getPreferences = () => ({ languageTag: 'en-US', uses24HourClock: false });
  lifecycle.emit('foreground');
  clock.advanceBy(PUBLISH_DELAY_MS);

  expect(timelines.at(-1).locale.uses24HourClock).toBe(false);
});

test('publishes no snapshot after erase', () => {
  const { actions, clock, timelines } = launchApp();

  actions.eraseData();
  clock.advanceBy(PUBLISH_DELAY_MS);

  expect(timelines.at(-1).snapshots).toEqual([]);
});

test('keeps the widget data while the storage cannot be read', () => {
  const { lifecycle, timelines } = launchApp({ storage: createUnreadableStorage() });

  lifecycle.emit('background');

  expect(timelines).toEqual([]);
});

test('publishes after a successful retry of the load', () => {
  const { actions, clock, storage, timelines } = launchApp({ storage: createUnreadableStorage() });

  storage.main.failsReads = false;
  actions.retryLoad();
  clock.advanceBy(PUBLISH_DELAY_MS);

  expect(timelines).toHaveLength(1);
});

test('publishes again after the publisher threw', () => {
  const publish = jest.fn().mockImplementationOnce(() => {
    throw new Error('Simulated publish failure');
  });
  const { lifecycle } = launchApp({ widgetPublisher: { publish } });

  lifecycle.emit('background');

  expect(publish).toHaveBeenCalledTimes(2);
});

test('publishes nothing after it is stopped', () => {
  const { actions, clock, lifecycle, stopSync, timelines } = launchApp();
  actions.toggleSleep('A');

  stopSync();
  actions.toggleSleep('B');
  lifecycle.emit('background');
  clock.advanceBy(PUBLISH_DELAY_MS);

  expect(timelines).toHaveLength(1);
});
