import { buildSession, DAY_MS, HOUR_MS, NOW_MS } from '../../test/support/factories';
import { purgeSessions } from './purgeSessions';

function buildSessionOfAge(ageMs) {
  return buildSession({ start: NOW_MS - ageMs - HOUR_MS, end: NOW_MS - ageMs });
}

test('removes a session whose endAt is over 60 days old', () => {
  expect(purgeSessions([buildSessionOfAge(60 * DAY_MS + 1)], NOW_MS)).toEqual([]);
});

test('retains a session whose endAt is exactly 60 days old, although its startAt is older', () => {
  const sessions = [buildSessionOfAge(60 * DAY_MS)];
  expect(purgeSessions(sessions, NOW_MS)).toEqual(sessions);
});

test('retains a running session of any age', () => {
  const running = buildSession({ parent: 'B', start: NOW_MS - 90 * DAY_MS });
  expect(purgeSessions([running, buildSessionOfAge(61 * DAY_MS)], NOW_MS)).toEqual([running]);
});

test('retains sessions that end in the future', () => {
  const future = buildSessionOfAge(-365 * DAY_MS);
  expect(purgeSessions([buildSessionOfAge(61 * DAY_MS), future], NOW_MS)).toEqual([future]);
});

test('returns the same array when no session has expired', () => {
  const sessions = [buildSessionOfAge(30 * DAY_MS)];
  expect(purgeSessions(sessions, NOW_MS)).toBe(sessions);
});

describe('after a suspicious clock jump', () => {
  const yearOld = buildSessionOfAge(365 * DAY_MS);

  test('defers while the newest expired session is over 180 days old', () => {
    const sessions = [yearOld, buildSessionOfAge(180 * DAY_MS + 1)];
    expect(purgeSessions(sessions, NOW_MS)).toBe(sessions);
  });

  test('purges when the newest expired session is exactly 180 days old', () => {
    expect(purgeSessions([yearOld, buildSessionOfAge(180 * DAY_MS)], NOW_MS)).toEqual([]);
  });

  test('defers while no retained session is over 7 days old', () => {
    const sessions = [yearOld, buildSessionOfAge(7 * DAY_MS), buildSessionOfAge(0)];
    expect(purgeSessions(sessions, NOW_MS)).toBe(sessions);
  });

  test('defers when the only retained session has been running since before the jump', () => {
    const sessions = [yearOld, buildSession({ parent: 'B', start: NOW_MS - 365 * DAY_MS })];
    expect(purgeSessions(sessions, NOW_MS)).toBe(sessions);
  });

  test('purges once a retained session is over 7 days old', () => {
    const retained = buildSessionOfAge(7 * DAY_MS + 1);
    expect(purgeSessions([yearOld, retained], NOW_MS)).toEqual([retained]);
  });
});
