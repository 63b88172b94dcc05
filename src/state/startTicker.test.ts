import { createTestStore } from '../../test/support/createTestStore';
import { buildSession, HOUR_MS, NOW_MS, subtractHours } from '../../test/support/factories';
import { startTicker } from './startTicker';

function createTickingStore(options) {
  const testStore = createTestStore(options);
  return { ...testStore, stopTicker: startTicker(testStore.store, testStore) };
}

test('updates nowMs at each half minute of the clock', () => {
  const { store, clock } = createTickingStore({ nowMs: NOW_MS + 12_000 });
  const tickOffsetsMs = [];
  store.subscribe(({ nowMs }) => tickOffsetsMs.push(nowMs - NOW_MS));
  clock.advanceBy(90_000);
  expect(tickOffsetsMs).toEqual([30_000, 60_000, 90_000]);
});

test('keeps one timer across writes, ticks and repeated foreground events', () => {
  const { actions, clock, lifecycle } = createTickingStore();
  actions.toggleSleep('A');
  clock.advanceBy(60_000);
  lifecycle.emit('foreground');
  lifecycle.emit('foreground');
  actions.toggleSleep('B');
  expect(clock.getTimeoutCount()).toBe(1);
});

test('has no timer in the background', () => {
  const { clock, lifecycle } = createTickingStore();
  lifecycle.emit('background');
  expect(clock.getTimeoutCount()).toBe(0);
});

test('starts no timer for a write in the background', () => {
  const { actions, clock, lifecycle } = createTickingStore();
  lifecycle.emit('background');
  actions.saveSettings({ parentAName: 'Kim' });
  expect(clock.getTimeoutCount()).toBe(0);
});

test('updates nowMs synchronously on resume after 3 h', () => {
  const { store, clock, lifecycle } = createTickingStore();
  lifecycle.emit('background');
  clock.advanceBy(3 * HOUR_MS);
  lifecycle.emit('foreground');
  expect(store.getState().nowMs).toBe(NOW_MS + 3 * HOUR_MS);
});

test('ticks again after a resume', () => {
  const { store, clock, lifecycle } = createTickingStore();
  lifecycle.emit('background');
  lifecycle.emit('foreground');
  clock.advanceBy(30_000);
  expect(store.getState().nowMs).toBe(NOW_MS + 30_000);
});

test('reads the locale and the text size again on resume', () => {
  const { store, lifecycle, deviceLocale, display } = createTickingStore();
  const locale = { languageTag: 'en-US', uses24HourClock: false };
  deviceLocale.getPreferences = () => locale;
  display.getFontScale = () => 2;
  lifecycle.emit('foreground');
  expect(store.getState()).toMatchObject({ locale, fontScale: 2 });
});

test.each(['foreground', 'background', 'linkOpened'])('%s changes no session', (event) => {
  const sessions = [buildSession({ start: subtractHours(20) })];
  const { store, lifecycle } = createTickingStore({ sessions });
  lifecycle.emit(event);
  expect(store.getState().sessions).toEqual(sessions);
});

test('clears the notice after exactly 10 s', () => {
  const { actions, store, clock } = createTickingStore();
  actions.toggleSleep('A');
  clock.advanceBy(9_999);
  expect(store.getState().notice).not.toBeNull();
  clock.advanceBy(1);
  expect(store.getState().notice).toBeNull();
});

test('clears a notice that expired in the background on resume', () => {
  const { actions, store, clock, lifecycle } = createTickingStore();
  actions.toggleSleep('A');
  lifecycle.emit('background');
  clock.advanceBy(10_000);
  lifecycle.emit('foreground');
  expect(store.getState().notice).toBeNull();
});

test('clears the notice after 10 s when the clock was set back', () => {
  const { actions, store, clock } = createTickingStore();
  actions.toggleSleep('A');
  clock.setNowMs(subtractHours(1));
  clock.advanceBy(10_000);
  expect(store.getState().notice).toBeNull();
});

test('has no timer after it was stopped', () => {
  const { actions, clock, lifecycle, stopTicker } = createTickingStore();
  stopTicker();
  lifecycle.emit('foreground');
  actions.toggleSleep('A');
  expect(clock.getTimeoutCount()).toBe(0);
});
