import { formatSleepLog } from '../../src/domain/csv/formatSleepLog';
import { parseSleepLog } from '../../src/domain/csv/parseSleepLog';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createTestStore } from '../support/createTestStore';
import { buildSession, buildSettings, subtractHours } from '../support/factories';
import { createRawStorage, dumpStorage, listQuarantinedValues } from '../support/fakes';

const SETTINGS = buildSettings();
const ENDED = buildSession({ start: subtractHours(5), end: subtractHours(3) });
const RUNNING = buildSession({ parent: 'B', start: subtractHours(1) });
const EXPIRED = buildSession({ start: subtractHours(61 * 24 + 1), end: subtractHours(61 * 24) });
const DATA = { settings: SETTINGS, sessions: [ENDED, RUNNING] };
const ERASED_DATA = { settings: DEFAULT_SETTINGS, sessions: [] };
const VALUES = { settings: JSON.stringify(SETTINGS), sessions: JSON.stringify(DATA.sessions) };

/**
 * Returns the storage contents before `operation` and after each of its writes. Writes are atomic,
 * so these are all the contents that a terminated process can leave behind.
 */
function recordInterruptions(storage, operation) {
  const dumps = [dumpStorage(storage)];
  for (const instance of [storage.main, storage.backup]) {
    for (const methodName of ['setString', 'clearAll']) {
      const write = instance[methodName];
      instance[methodName] = (...parameters) => {
        write(...parameters);
        dumps.push(dumpStorage(storage));
      };
    }
  }
  operation();
  return dumps;
}

function getData(store) {
  const { settings, sessions } = store.getState();
  return { settings, sessions };
}

function restartFrom(dump) {
  return createTestStore({ storage: createRawStorage(dump) });
}

function loadDataFrom(dump) {
  return getData(restartFrom(dump).store);
}

function importTwoSessions(actions) {
  const sessions = [
    buildSession({ start: subtractHours(30), end: subtractHours(28) }),
    buildSession({ parent: 'B', start: subtractHours(20), end: subtractHours(18) }),
  ];
  actions.importRows(parseSleepLog(formatSleepLog(sessions, { A: 'Sam', B: 'Alex' })).rows);
}

describe.each([
  ['a start', (actions) => actions.toggleSleep('A')],
  ['a stop', (actions) => actions.toggleSleep('B')],
  ['a deletion', (actions) => actions.deleteSession(ENDED.id)],
  ['a settings change', (actions) => actions.saveSettings({ targetMinutes: 480 })],
  ['an import', importTwoSessions],
])('%s', (_, operation) => {
  function interruptOperation() {
    const { actions, storage, store } = restartFrom({ main: VALUES });
    const dumps = recordInterruptions(storage, () => operation(actions));
    return { dumps, newData: getData(store) };
  }

  test('restarts in the old state before the main write and in the new state after it', () => {
    const { dumps, newData } = interruptOperation();
    expect(newData).not.toEqual(DATA);
    expect(dumps.map(loadDataFrom)).toEqual([DATA, newData, newData]);
  });

  test('reaches the backup at the restart after an interruption between its two writes', () => {
    const { dumps, newData } = interruptOperation();
    const { backup } = dumpStorage(restartFrom(dumps[1]).storage);
    expect(loadDataFrom({ backup })).toEqual(newData);
  });
});

describe('erase', () => {
  function interruptErase() {
    const { actions, storage } = restartFrom({ main: VALUES });
    return recordInterruptions(storage, actions.eraseData);
  }

  test('restarts with all data until its last write and with none after it', () => {
    expect(interruptErase().map(loadDataFrom)).toEqual([DATA, DATA, ERASED_DATA]);
  });

  test('has its cleared backup rebuilt at the restart after an interruption', () => {
    const { storage } = restartFrom(interruptErase()[1]);
    expect(dumpStorage(storage).backup).toEqual(VALUES);
  });

  test('leaves no stale backup behind after failed backup writes', () => {
    const { actions, storage } = restartFrom({ main: VALUES });
    storage.backup.failsWrites = true;
    actions.toggleSleep('A');
    storage.backup.failsWrites = false;
    actions.eraseData();
    expect(loadDataFrom(dumpStorage(storage))).toEqual(ERASED_DATA);
  });
});

const WITH_EXPIRED = { ...VALUES, sessions: JSON.stringify([EXPIRED, ENDED, RUNNING]) };
const WITH_INVALID = JSON.stringify([ENDED, { parent: 'C' }, EXPIRED, RUNNING]);
const UNTERMINATED = VALUES.sessions.slice(0, -1);

describe.each([
  ['the purge', { main: WITH_EXPIRED, backup: WITH_EXPIRED }, DATA, []],
  ['the backup update', { main: VALUES, backup: { sessions: '[]' } }, DATA, []],
  ['the restore of an empty main instance', { backup: VALUES }, DATA, []],
  [
    'the restore of unparsable values',
    { main: { settings: '{', sessions: '[' }, backup: VALUES },
    DATA,
    ['[', '{'],
  ],
  [
    'the quarantine of invalid records, followed by the purge',
    { main: { ...VALUES, sessions: WITH_INVALID }, backup: { ...VALUES, sessions: WITH_INVALID } },
    DATA,
    [WITH_INVALID],
  ],
  [
    'the quarantine of values that are unparsable in both instances',
    { main: { settings: '{', sessions: UNTERMINATED }, backup: { settings: '', sessions: '[' } },
    { ...DATA, settings: DEFAULT_SETTINGS },
    [UNTERMINATED, '[', '{', ''],
  ],
])('%s at launch', (_, initialDump, expectedData, expectedQuarantine) => {
  function interruptLaunch() {
    const storage = createRawStorage(initialDump);
    const dumps = recordInterruptions(storage, () => createTestStore({ storage }));
    expect(dumps.length).toBeGreaterThan(2);
    return dumps;
  }

  test('gives the same data after an interruption at any write', () => {
    for (const dump of interruptLaunch()) expect(loadDataFrom(dump)).toEqual(expectedData);
  });

  test('quarantines each raw value once after an interruption at any write', () => {
    for (const dump of interruptLaunch()) {
      expect(listQuarantinedValues(restartFrom(dump).storage)).toEqual(expectedQuarantine);
    }
  });
});
