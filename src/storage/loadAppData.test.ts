import {
  buildSession,
  buildSettings,
  DAY_MS,
  NOW_MS,
  subtractHours,
} from '../../test/support/factories';
import {
  createFakeStorage,
  createRawStorage,
  dumpStorage,
  listQuarantinedValues,
  readStoredValue,
} from '../../test/support/fakes';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { loadAppData } from './loadAppData';

const SETTINGS = buildSettings();
const SESSIONS = [
  buildSession({ start: subtractHours(5), end: subtractHours(3) }),
  buildSession({ start: subtractHours(1) }),
];
const VALID_VALUES = { settings: JSON.stringify(SETTINGS), sessions: JSON.stringify(SESSIONS) };

describe('a fresh install', () => {
  test('loads the default settings and no sessions', () => {
    expect(loadAppData(createRawStorage(), NOW_MS)).toEqual({
      loadStatus: 'loaded',
      settings: DEFAULT_SETTINGS,
      sessions: [],
      recovery: null,
    });
  });

  test('is not written to', () => {
    const storage = createRawStorage();
    loadAppData(storage, NOW_MS);
    expect(dumpStorage(storage)).toEqual({ main: {}, backup: {} });
  });
});

describe('valid data', () => {
  test.each([0, -365, 365])('loads whole with the clock off by %i days', (dayCount) => {
    const storage = createRawStorage({ main: VALID_VALUES });
    expect(loadAppData(storage, NOW_MS + dayCount * DAY_MS)).toEqual({
      loadStatus: 'loaded',
      settings: SETTINGS,
      sessions: SESSIONS,
      recovery: null,
    });
  });

  test.each([
    ['missing', {}],
    ['stale', { sessions: '[]' }],
    ['unparsable', { settings: '{', sessions: '[' }],
  ])('replaces a %s backup', (_, backup) => {
    const storage = createRawStorage({ main: VALID_VALUES, backup });
    loadAppData(storage, NOW_MS);
    expect(dumpStorage(storage)).toEqual({ main: VALID_VALUES, backup: VALID_VALUES });
  });

  test.each([
    ['main', 'failsWrites'],
    ['backup', 'failsWrites'],
    ['backup', 'failsReads'],
  ])('loads while %s has %s', (instance, failure) => {
    const storage = createRawStorage({ main: VALID_VALUES });
    storage[instance][failure] = true;
    expect(loadAppData(storage, NOW_MS).sessions).toEqual(SESSIONS);
  });
});

describe('invalid records', () => {
  const records = [SESSIONS[0], { parent: 'C' }, null, SESSIONS[1]];

  test('are counted in the recovery report', () => {
    expect(loadAppData(createFakeStorage({ sessions: records }), NOW_MS).recovery).toEqual({
      validSessionCount: 2,
      invalidSessionCount: 2,
      wasBackupUsed: false,
      wereSettingsReset: false,
    });
  });

  test('are quarantined as the raw value, and the valid sessions are stored', () => {
    const storage = createFakeStorage({ sessions: records });
    loadAppData(storage, NOW_MS);
    expect(listQuarantinedValues(storage)).toEqual([JSON.stringify(records)]);
    expect(readStoredValue(storage, 'sessions')).toEqual(SESSIONS);
  });

  test('are not reported again at the next launch', () => {
    const storage = createFakeStorage({ sessions: records });
    loadAppData(storage, NOW_MS);
    expect(loadAppData(storage, NOW_MS).recovery).toBeNull();
  });

  test('fail the load with nothing written when the quarantine write fails', () => {
    const storage = createFakeStorage({ sessions: records });
    const initialDump = dumpStorage(storage);
    storage.main.setString = jest.fn(storage.main.setString).mockImplementationOnce(() => {
      throw new Error('Simulated failure of the first write');
    });
    expect(loadAppData(storage, NOW_MS)).toEqual({ loadStatus: 'failed' });
    expect(dumpStorage(storage)).toEqual(initialDump);
  });
});

test('invalid settings lead to setup and keep the sessions', () => {
  const settings = buildSettings({ targetMinutes: 5 });
  expect(loadAppData(createFakeStorage({ settings, sessions: SESSIONS }), NOW_MS)).toMatchObject({
    settings: { setupDone: false },
    sessions: SESSIONS,
    recovery: { wereSettingsReset: true },
  });
});

describe.each(['settings', 'sessions'])('the backup of %s', (key) => {
  test.each([
    ['missing', undefined, []],
    ['unparsable', '{"a', ['{"a']],
  ])('restores a value that is %s in the main instance', (_, rawValue, expectedQuarantine) => {
    const main = { ...VALID_VALUES, [key]: rawValue };
    const storage = createRawStorage({ main, backup: VALID_VALUES });
    expect(loadAppData(storage, NOW_MS).recovery).toEqual({
      validSessionCount: 2,
      invalidSessionCount: 0,
      wasBackupUsed: true,
      wereSettingsReset: false,
    });
    expect(dumpStorage(storage).main).toMatchObject(VALID_VALUES);
    expect(listQuarantinedValues(storage)).toEqual(expectedQuarantine);
  });
});

test.each(['main', 'backup'])(
  'a failed read of %s fails the load and writes nothing',
  (instance) => {
    const values = { main: { settings: '{' }, backup: VALID_VALUES };
    const storage = createRawStorage(values);
    storage[instance].failsReads = true;
    expect(loadAppData(storage, NOW_MS)).toEqual({ loadStatus: 'failed' });
    expect(dumpStorage(storage)).toEqual(values);
  },
);

test.each(['main', 'backup'])('a newer schemaVersion in %s is left untouched', (instance) => {
  const newerValues = { settings: '{"schemaVersion":2}', sessions: '{"log":[]}' };
  const values = { main: {}, backup: {}, [instance]: newerValues };
  const storage = createRawStorage(values);
  expect(loadAppData(storage, NOW_MS)).toEqual({ loadStatus: 'newerVersion' });
  expect(dumpStorage(storage)).toEqual(values);
});

describe('the purge', () => {
  const expired = buildSession({ start: subtractHours(61 * 24 + 1), end: subtractHours(61 * 24) });

  test('removes an expired session from both instances', () => {
    const storage = createFakeStorage({ sessions: [expired, ...SESSIONS] });
    expect(loadAppData(storage, NOW_MS).sessions).toEqual(SESSIONS);
    expect(dumpStorage(storage)).toEqual({ main: VALID_VALUES, backup: VALID_VALUES });
  });

  test('leaves every session loaded when its write fails', () => {
    const storage = createFakeStorage({ sessions: [expired, ...SESSIONS] });
    storage.main.failsWrites = true;
    expect(loadAppData(storage, NOW_MS).sessions).toEqual([expired, ...SESSIONS]);
  });
});
