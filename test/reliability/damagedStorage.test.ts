import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createTestStore } from '../support/createTestStore';
import { buildSession, buildSettings, subtractHours } from '../support/factories';
import { createRawStorage, dumpStorage, listQuarantinedValues } from '../support/fakes';

const SETTINGS = buildSettings();
const SESSIONS = [
  buildSession({ start: subtractHours(9), end: subtractHours(7) }),
  buildSession({ parent: 'B', start: subtractHours(6), end: subtractHours(3) }),
  buildSession({ start: subtractHours(1) }),
];
const VALUES = { settings: JSON.stringify(SETTINGS), sessions: JSON.stringify(SESSIONS) };
const WRONG_TYPES = ['null', 'true', '7', '"text"'];

/** Launches with `mainValues` replacing the valid values of the main instance. */
function launchApp(mainValues, backup = {}) {
  const storage = createRawStorage({ main: { ...VALUES, ...mainValues }, backup });
  const state = createTestStore({ storage }).store.getState();
  return { ...state, quarantinedValues: listQuarantinedValues(storage), storage };
}

function listTruncations(rawValue) {
  return Array.from(rawValue, (_, offset) => rawValue.slice(0, offset));
}

function selectCompleteSessions(rawValue) {
  return SESSIONS.filter((session) => rawValue.includes(JSON.stringify(session)));
}

describe.each([
  ['truncated at any offset', listTruncations(VALUES.sessions)],
  [
    'with a NUL at any offset',
    listTruncations(VALUES.sessions).map(
      (prefix) => `${prefix}\0${VALUES.sessions.slice(prefix.length + 1)}`,
    ),
  ],
  ['of the wrong type', [...WRONG_TYPES, '{}', JSON.stringify({ sessions: SESSIONS })]],
])('sessions %s', (_, rawValues) => {
  test('keep every complete record without a backup', () => {
    for (const rawValue of rawValues) {
      expect(launchApp({ sessions: rawValue })).toMatchObject({
        loadStatus: 'loaded',
        settings: SETTINGS,
        sessions: selectCompleteSessions(rawValue),
        recovery: { invalidSessionCount: null, wasBackupUsed: false },
        quarantinedValues: [rawValue],
      });
    }
  });

  test('are restored whole from the backup', () => {
    for (const rawValue of rawValues) {
      expect(launchApp({ sessions: rawValue }, VALUES)).toMatchObject({
        sessions: expect.arrayContaining(SESSIONS),
        recovery: { validSessionCount: 3, invalidSessionCount: 0, wasBackupUsed: true },
        quarantinedValues: [rawValue],
      });
    }
  });
});

describe.each([
  ['truncated at any offset', listTruncations(VALUES.settings)],
  ['of the wrong type', [...WRONG_TYPES, '[]']],
])('settings %s', (_, rawValues) => {
  test('lead to setup and keep the sessions without a backup', () => {
    for (const rawValue of rawValues) {
      expect(launchApp({ settings: rawValue })).toMatchObject({
        loadStatus: 'loaded',
        settings: DEFAULT_SETTINGS,
        sessions: SESSIONS,
        recovery: { wereSettingsReset: true },
        quarantinedValues: [rawValue],
      });
    }
  });

  test('are restored from the backup', () => {
    for (const rawValue of rawValues) {
      expect(launchApp({ settings: rawValue }, VALUES)).toMatchObject({
        settings: SETTINGS,
        recovery: { wasBackupUsed: true, wereSettingsReset: false },
        quarantinedValues: [rawValue],
      });
    }
  });
});

test.each([
  ['null', null],
  ['a number', 7],
  ['an array', []],
  ['a field of the wrong type', { ...buildSession({ start: subtractHours(30) }), startAt: 7 }],
  ['a repeated record', SESSIONS[0]],
  ['a duplicate id', { ...SESSIONS[1], id: SESSIONS[0].id, parent: 'A' }],
  ['an overlapping record', buildSession({ start: subtractHours(8), end: subtractHours(6) })],
  ['a second running session', buildSession({ start: subtractHours(2) })],
])('a log that contains %s keeps its other sessions', (_, record) => {
  const rawValue = JSON.stringify(SESSIONS.toSpliced(1, 0, record));
  expect(launchApp({ sessions: rawValue })).toMatchObject({
    sessions: SESSIONS,
    recovery: { validSessionCount: 3, invalidSessionCount: 1 },
    quarantinedValues: [rawValue],
  });
});

test('an empty main instance is restored from the backup', () => {
  const storage = createRawStorage({ backup: VALUES });
  expect(createTestStore({ storage }).store.getState()).toMatchObject({
    settings: SETTINGS,
    sessions: SESSIONS,
    recovery: { wasBackupUsed: true },
  });
  expect(dumpStorage(storage)).toEqual({ main: VALUES, backup: VALUES });
});

test('a log that is damaged in both instances keeps the complete records of either', () => {
  const backup = { sessions: VALUES.sessions.slice(10) };
  expect(launchApp({ sessions: VALUES.sessions.slice(0, -10) }, backup).sessions).toEqual(SESSIONS);
});

describe('an unparsable log with a stale backup', () => {
  const unterminated = VALUES.sessions.slice(0, -1);

  test('keeps the sessions that only the main instance has', () => {
    const backup = { sessions: JSON.stringify([SESSIONS[0]]) };
    expect(launchApp({ sessions: unterminated }, backup).sessions).toEqual(SESSIONS);
  });

  test("keeps the main instance's version of a session that both have", () => {
    const backup = { sessions: JSON.stringify([SESSIONS[0], { ...SESSIONS[1], endAt: null }]) };
    expect(launchApp({ sessions: unterminated }, backup)).toMatchObject({
      sessions: SESSIONS,
      recovery: { invalidSessionCount: 0 },
    });
  });
});

test('later damage is quarantined beside earlier damage', () => {
  const { storage } = launchApp({ sessions: '[' });
  storage.main.setString('sessions', '[{');
  createTestStore({ storage });
  expect(listQuarantinedValues(storage)).toEqual(['[', '[{']);
});
