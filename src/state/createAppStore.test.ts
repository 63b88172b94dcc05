import { createTestStore } from '../../test/support/createTestStore';
import {
  buildSession,
  buildSettings,
  DAY_MS,
  HOUR_MS,
  NOW_MS,
  subtractHours,
} from '../../test/support/factories';
import { createFakeStorage, readStoredValue } from '../../test/support/fakes';
import { DEFAULT_SETTINGS } from '../domain/settings';

const SESSIONS = [
  buildSession({ start: subtractHours(5), end: subtractHours(3) }),
  buildSession({ parent: 'B', start: subtractHours(1) }),
];

describe('launch', () => {
  test('loads the stored data into the initial state without starting or stopping a session', () => {
    const { store } = createTestStore({ sessions: SESSIONS });
    expect(store.getState()).toMatchObject({
      loadStatus: 'loaded',
      settings: buildSettings(),
      sessions: SESSIONS,
      nowMs: NOW_MS,
      recovery: null,
      notice: null,
    });
  });

  test('deletes temporary files that an interrupted erase left behind', async () => {
    const { fileTransfer } = createTestStore();
    await fileTransfer.shareCsvFile('sleep-log.csv', 'parent,name,start,end,duration');
    createTestStore({ fileTransfer });
    expect(fileTransfer.temporaryFiles).toEqual([]);
  });

  test('deletes nothing after a wrong year, a start, a stop and a restart', () => {
    const { actions, clock, storage } = createTestStore({ sessions: SESSIONS });
    clock.setNowMs(NOW_MS + 365 * DAY_MS);
    actions.toggleSleep('A');
    clock.advanceBy(HOUR_MS);
    actions.toggleSleep('A');
    const { store } = createTestStore({ storage, clock });
    expect(store.getState().sessions).toMatchObject([...SESSIONS, { parent: 'A' }]);
  });
});

describe('saveSettings', () => {
  test('stores the changes with the other settings', () => {
    const { actions, storage } = createTestStore();
    expect(actions.saveSettings({ theme: 'warmLight' })).toBe(true);
    expect(readStoredValue(storage, 'settings')).toEqual(buildSettings({ theme: 'warmLight' }));
  });

  test('throws for invalid settings and stores nothing', () => {
    const { actions, storage } = createTestStore();
    expect(() => actions.saveSettings({ parentAName: '' })).toThrow();
    expect(readStoredValue(storage, 'settings')).toEqual(buildSettings());
  });

  test('keeps the settings and sets the saveFailed notice when the write fails', () => {
    const { actions, store, storage } = createTestStore();
    storage.main.failsWrites = true;
    expect(actions.saveSettings({ targetMinutes: 450 })).toBe(false);
    expect(store.getState()).toMatchObject({
      settings: buildSettings(),
      notice: { kind: 'saveFailed' },
    });
  });
});

describe('eraseData', () => {
  test('returns to the state before setup', () => {
    const { actions, store } = createTestStore({ sessions: SESSIONS });
    expect(actions.eraseData()).toBe(true);
    expect(store.getState()).toMatchObject({ settings: DEFAULT_SETTINGS, sessions: [] });
  });

  test('empties both instances, including quarantined values', () => {
    const { actions, storage } = createTestStore({ sessions: [...SESSIONS, 'invalid'] });
    actions.eraseData();
    expect([...storage.main.values, ...storage.backup.values]).toEqual([]);
  });

  test('clears the recovery report', () => {
    const { actions, store } = createTestStore({ sessions: ['invalid'] });
    actions.eraseData();
    expect(store.getState().recovery).toBeNull();
  });

  test('deletes exported temporary files', async () => {
    const { actions, fileTransfer } = createTestStore({ sessions: SESSIONS });
    await fileTransfer.shareCsvFile('sleep-log.csv', 'parent,name,start,end,duration');
    actions.eraseData();
    expect(fileTransfer.temporaryFiles).toEqual([]);
  });

  test('succeeds when the temporary files cannot be deleted', () => {
    const { actions, fileTransfer } = createTestStore({ sessions: SESSIONS });
    fileTransfer.deleteTemporaryFiles = () => {
      throw new Error('Simulated failure of deleteTemporaryFiles');
    };
    expect(actions.eraseData()).toBe(true);
  });

  test('cancels a pending undo', () => {
    const { actions, store } = createTestStore({ sessions: SESSIONS });
    actions.toggleSleep('B');
    actions.eraseData();
    actions.undoChange();
    expect(store.getState().sessions).toEqual([]);
  });

  test.each(['main', 'backup'])('keeps the data when clearing %s fails', (instance) => {
    const { actions, store, storage } = createTestStore({ sessions: SESSIONS });
    storage[instance].failsWrites = true;
    expect(actions.eraseData()).toBe(false);
    expect(store.getState()).toMatchObject({ sessions: SESSIONS, notice: { kind: 'saveFailed' } });
    expect(readStoredValue(storage, 'sessions')).toEqual(SESSIONS);
  });
});

test('dismissRecovery clears the report and keeps the valid sessions', () => {
  const { actions, store } = createTestStore({ sessions: [...SESSIONS, 'invalid'] });
  actions.dismissRecovery();
  expect(store.getState()).toMatchObject({ recovery: null, sessions: SESSIONS });
});

describe('after a failed read', () => {
  function createStoreWithFailedRead() {
    const storage = createFakeStorage({ sessions: SESSIONS });
    storage.main.failsReads = true;
    const testStore = createTestStore({ storage });
    storage.main.failsReads = false;
    return testStore;
  }

  test('retryLoad loads the data', () => {
    const { actions, store } = createStoreWithFailedRead();
    actions.retryLoad();
    expect(store.getState()).toMatchObject({ loadStatus: 'loaded', sessions: SESSIONS });
  });

  test('a write does not replace the sessions that were not loaded', () => {
    const { actions, storage } = createStoreWithFailedRead();
    actions.toggleSleep('A');
    expect(readStoredValue(storage, 'sessions')).toEqual(SESSIONS);
  });
});

test('a write does not replace settings of a newer schemaVersion', () => {
  const { actions, storage } = createTestStore({ settings: { schemaVersion: 2 } });
  expect(actions.saveSettings({ theme: 'warmLight' })).toBe(false);
  expect(readStoredValue(storage, 'settings')).toEqual({ schemaVersion: 2 });
});
