import { createTestStore } from '../../test/support/createTestStore';
import {
  buildSession,
  HOUR_MS,
  MINUTE_MS,
  NOW_MS,
  subtractHours,
  subtractMinutes,
} from '../../test/support/factories';
import { readStoredValue } from '../../test/support/fakes';
import { toDraft } from '../domain/session';

const NOW_AT = '2027-01-10T03:12:00.000Z';
const ENDED = buildSession({ start: subtractHours(5), end: subtractHours(3) });
const JUST_ENDED = buildSession({ start: subtractHours(2), end: NOW_MS - 30_000 });
const RUNNING = buildSession({ start: subtractHours(1) });
const DRAFT = { parent: 'A', startMs: subtractHours(9), endMs: subtractHours(8) };

describe('toggleSleep', () => {
  test('stores a running session', () => {
    const { actions, storage } = createTestStore();
    actions.toggleSleep('B');
    expect(readStoredValue(storage, 'sessions')).toEqual([
      {
        id: expect.any(String),
        parent: 'B',
        startAt: NOW_AT,
        endAt: null,
        createdAt: NOW_AT,
        updatedAt: NOW_AT,
      },
    ]);
  });

  test('changes only endAt and updatedAt on stop', () => {
    const { actions, storage } = createTestStore({ sessions: [RUNNING] });
    actions.toggleSleep('A');
    expect(readStoredValue(storage, 'sessions')).toEqual([
      { ...RUNNING, endAt: NOW_AT, updatedAt: NOW_AT },
    ]);
  });

  test('reopens a session under its id', () => {
    const { actions, store } = createTestStore({ sessions: [JUST_ENDED] });
    actions.toggleSleep('A');
    expect(store.getState().sessions).toEqual([{ ...JUST_ENDED, endAt: null, updatedAt: NOW_AT }]);
  });

  test('reads the clock instead of the time of the last tick', () => {
    const { actions, store, clock } = createTestStore();
    clock.setNowMs(NOW_MS + 12_345);
    actions.toggleSleep('A');
    expect(store.getState().sessions[0].startAt).toBe('2027-01-10T03:12:12.345Z');
  });

  test.each([
    ['started', []],
    ['reopened', [JUST_ENDED]],
  ])('leaves the parent asleep after a double tap that %s a session', (_, sessions) => {
    const { actions, store, clock } = createTestStore({ sessions });
    actions.toggleSleep('A');
    clock.advanceBy(999);
    actions.toggleSleep('A');
    expect(store.getState().sessions).toMatchObject([{ endAt: null }]);
  });

  test('stops one parent immediately after the other parent started', () => {
    const { actions } = createTestStore({ sessions: [RUNNING] });
    actions.toggleSleep('B');
    expect(actions.toggleSleep('A').kind).toBe('stopped');
  });

  test.each([
    ['stopRejected', buildSession({ start: subtractHours(17) })],
    ['stopRejected', buildSession({ start: NOW_MS + HOUR_MS })],
    ['startRejected', buildSession({ start: subtractHours(1), end: NOW_MS + HOUR_MS })],
  ])('returns %s with the session and stores nothing (case %#)', (kind, session) => {
    const { actions, storage } = createTestStore({ sessions: [session] });
    expect(actions.toggleSleep('A')).toEqual({ kind, session });
    expect(readStoredValue(storage, 'sessions')).toEqual([session]);
  });

  test('sets a notice with the session that prevents a start', () => {
    const session = buildSession({ start: subtractHours(1), end: NOW_MS + HOUR_MS });
    const { actions, store } = createTestStore({ sessions: [session] });
    actions.toggleSleep('A');
    expect(store.getState().notice).toMatchObject({ kind: 'startRejected', session });
  });
});

describe('adjustLatestSession', () => {
  test('stores the moved start of the running session', () => {
    const { actions, storage } = createTestStore({ sessions: [RUNNING, ENDED] });
    expect(actions.adjustLatestSession('A', -15)).toBe('saved');
    expect(readStoredValue(storage, 'sessions')).toEqual([
      { ...RUNNING, startAt: '2027-01-10T01:57:00.000Z', updatedAt: NOW_AT },
      ENDED,
    ]);
  });

  test('stores the moved end of the latest session', () => {
    const { actions, storage } = createTestStore({ sessions: [ENDED] });
    actions.adjustLatestSession('A', 'now');
    expect(readStoredValue(storage, 'sessions')).toMatchObject([{ endAt: NOW_AT }]);
  });

  test.each([
    ['no session', [], -5],
    ['an end in the future', [JUST_ENDED], 15],
    ['a start in the future', [buildSession({ start: subtractMinutes(10) })], 15],
    ['an overlap', [ENDED, buildSession({ start: subtractHours(3) + MINUTE_MS })], -5],
    ['an end before the start', [buildSession({ start: subtractMinutes(10), end: NOW_MS })], -15],
  ])('returns invalid and stores nothing for %s', (_, sessions, adjustment) => {
    const { actions, storage } = createTestStore({ sessions });
    expect(actions.adjustLatestSession('A', adjustment)).toBe('invalid');
    expect(readStoredValue(storage, 'sessions')).toEqual(sessions);
  });
});

describe('undoChange', () => {
  test.each([
    ['a start', [ENDED], (actions) => actions.toggleSleep('A')],
    ['a reopen', [JUST_ENDED], (actions) => actions.toggleSleep('A')],
    ['a stop', [RUNNING, ENDED], (actions) => actions.toggleSleep('A')],
    ['an adjustment', [RUNNING], (actions) => actions.adjustLatestSession('A', -5)],
  ])('restores the stored records exactly after %s', (_, sessions, applyChange) => {
    const { actions, storage } = createTestStore({ sessions });
    applyChange(actions);
    actions.undoChange();
    expect(readStoredValue(storage, 'sessions')).toEqual(sessions);
  });

  test.each([
    [9_999, 0],
    [10_000, 1],
    [-1, 1],
  ])('%i ms after a start leaves %i sessions', (elapsedMs, expectedCount) => {
    const { actions, store, clock } = createTestStore();
    actions.toggleSleep('A');
    clock.setNowMs(NOW_MS + elapsedMs);
    actions.undoChange();
    expect(store.getState().sessions).toHaveLength(expectedCount);
  });

  test.each([
    ['saveSession', (actions) => actions.saveSession(DRAFT)],
    ['deleteSession', (actions) => actions.deleteSession(ENDED.id)],
    ['saveSettings', (actions) => actions.saveSettings({ targetMinutes: 450 })],
  ])('is cancelled by a later %s', (_, write) => {
    const { actions, store } = createTestStore({ sessions: [ENDED] });
    actions.toggleSleep('A');
    write(actions);
    const { sessions } = store.getState();
    actions.undoChange();
    expect(store.getState().sessions).toBe(sessions);
  });

  test('reverts only the last of two changes, also when called twice', () => {
    const { actions, store } = createTestStore();
    actions.toggleSleep('A');
    actions.toggleSleep('B');
    actions.undoChange();
    actions.undoChange();
    expect(store.getState().sessions).toMatchObject([{ parent: 'A' }]);
  });

  test('stays available after an ignored double tap', () => {
    const { actions, store } = createTestStore();
    actions.toggleSleep('A');
    actions.toggleSleep('A');
    actions.undoChange();
    expect(store.getState().sessions).toEqual([]);
  });

  test('keeps the change and sets the undoFailed notice when the write fails', () => {
    const { actions, store, storage } = createTestStore();
    actions.toggleSleep('A');
    storage.main.failsWrites = true;
    actions.undoChange();
    expect(store.getState()).toMatchObject({
      sessions: [{ parent: 'A' }],
      notice: { kind: 'undoFailed' },
    });
  });

  test('can be repeated after a failed write', () => {
    const { actions, store, storage } = createTestStore();
    actions.toggleSleep('A');
    storage.main.failsWrites = true;
    actions.undoChange();
    storage.main.failsWrites = false;
    actions.undoChange();
    expect(store.getState().sessions).toEqual([]);
  });
});

describe('saveSession', () => {
  test('adds a session without sessionId', () => {
    const { actions, storage } = createTestStore({ sessions: [ENDED] });
    expect(actions.saveSession(DRAFT)).toBe('saved');
    expect(readStoredValue(storage, 'sessions').map(toDraft)).toEqual([toDraft(ENDED), DRAFT]);
  });

  test('keeps both instants to the millisecond for an unchanged draft', () => {
    const session = buildSession({
      start: '2027-01-09T22:30:11.007Z',
      end: '2027-01-10T00:20:59.999Z',
    });
    const { actions, store } = createTestStore({ sessions: [session] });
    actions.saveSession(toDraft(session), session.id);
    expect(store.getState().sessions).toEqual([{ ...session, updatedAt: NOW_AT }]);
  });

  test('moves a session to the other parent', () => {
    const { actions, store } = createTestStore({ sessions: [ENDED] });
    actions.saveSession({ ...toDraft(ENDED), parent: 'B' }, ENDED.id);
    expect(store.getState().sessions).toMatchObject([{ id: ENDED.id, parent: 'B' }]);
  });

  test('returns invalid and stores nothing for an overlap', () => {
    const { actions, storage } = createTestStore({ sessions: [ENDED] });
    expect(actions.saveSession({ ...DRAFT, endMs: subtractHours(4) })).toBe('invalid');
    expect(readStoredValue(storage, 'sessions')).toEqual([ENDED]);
  });
});

test('deleteSession removes only the session with sessionId', () => {
  const { actions, storage } = createTestStore({ sessions: [ENDED, RUNNING] });
  expect(actions.deleteSession(ENDED.id)).toBe(true);
  expect(readStoredValue(storage, 'sessions')).toEqual([RUNNING]);
});

describe.each([
  ['toggleSleep', (actions) => actions.toggleSleep('A').kind, 'started'],
  ['adjustLatestSession', (actions) => actions.adjustLatestSession('A', -5), 'failed'],
  ['saveSession', (actions) => actions.saveSession(DRAFT), 'failed'],
  ['deleteSession', (actions) => actions.deleteSession(ENDED.id), false],
])('%s', (_, write, expectedFailureResult) => {
  test('keeps the sessions and sets the saveFailed notice when the main write fails', () => {
    const { actions, store, storage } = createTestStore({ sessions: [ENDED] });
    storage.main.failsWrites = true;
    expect(write(actions)).toBe(expectedFailureResult);
    expect(store.getState()).toMatchObject({ sessions: [ENDED], notice: { kind: 'saveFailed' } });
  });

  test('persists before it notifies subscribers', () => {
    const { actions, store, storage } = createTestStore({ sessions: [ENDED] });
    const storedAtNotification = [];
    store.subscribe(() => storedAtNotification.push(readStoredValue(storage, 'sessions')));
    write(actions);
    expect(storedAtNotification).toEqual([store.getState().sessions]);
  });
});
