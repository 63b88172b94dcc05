import { buildSession, HOUR_MS, NOW_MS, subtractHours } from '../../test/support/factories';
import { resolveTap } from './resolveTap';

function resolveTapOfA(sessions, lastStartTapMs = -Infinity) {
  return resolveTap(sessions, 'A', NOW_MS, lastStartTapMs);
}

describe('resolveTap while the parent is awake', () => {
  test('starts a running session at nowMs', () => {
    expect(resolveTapOfA([])).toEqual({
      kind: 'started',
      draft: { parent: 'A', startMs: NOW_MS, endMs: null },
    });
  });

  test('starts a session while the other parent is asleep', () => {
    const session = buildSession({ parent: 'B', start: subtractHours(1) });
    expect(resolveTapOfA([session]).kind).toBe('started');
  });

  test.each([0, 1, 60_000])('reopens a session that ended %i ms ago', (awakeMs) => {
    const session = buildSession({ start: subtractHours(2), end: NOW_MS - awakeMs });
    expect(resolveTapOfA([session])).toEqual({
      kind: 'reopened',
      draft: { parent: 'A', startMs: subtractHours(2), endMs: null },
      session,
    });
  });

  test.each([60_001, 61_000])('starts a new session %i ms after the latest endAt', (awakeMs) => {
    const session = buildSession({ start: subtractHours(2), end: NOW_MS - awakeMs });
    expect(resolveTapOfA([session]).kind).toBe('started');
  });

  test("does not reopen the other parent's session", () => {
    const session = buildSession({ parent: 'B', start: subtractHours(2), end: NOW_MS });
    expect(resolveTapOfA([session]).kind).toBe('started');
  });

  test('reopens the latest session regardless of the stored order', () => {
    const latest = buildSession({ start: subtractHours(2), end: NOW_MS });
    const earlier = buildSession({ start: subtractHours(9), end: subtractHours(8) });
    expect(resolveTapOfA([latest, earlier]).session).toBe(latest);
  });

  test('rejects a start while the latest endAt is in the future', () => {
    const session = buildSession({ start: subtractHours(2), end: NOW_MS + 1 });
    expect(resolveTapOfA([session])).toEqual({ kind: 'startRejected', session });
  });
});

describe('resolveTap while the parent is asleep', () => {
  test('ends the running session at nowMs', () => {
    const session = buildSession({ start: subtractHours(2) });
    expect(resolveTapOfA([session])).toEqual({
      kind: 'stopped',
      draft: { parent: 'A', startMs: subtractHours(2), endMs: NOW_MS },
      session,
    });
  });

  test.each([
    [0, 'ignored'],
    [999, 'ignored'],
    [1000, 'stopped'],
    [16 * HOUR_MS, 'stopped'],
    [16 * HOUR_MS + 1, 'stopRejected'],
    [-1, 'stopRejected'],
  ])('%i ms after startAt gives %s', (elapsedMs, expectedKind) => {
    const session = buildSession({ start: NOW_MS - elapsedMs });
    expect(resolveTapOfA([session]).kind).toBe(expectedKind);
  });

  test.each([
    [999, 'ignored'],
    [1000, 'stopped'],
    [-5000, 'stopped'],
  ])('%i ms after the tap that reopened the session gives %s', (elapsedMs, expectedKind) => {
    const session = buildSession({ start: subtractHours(2) });
    expect(resolveTapOfA([session], NOW_MS - elapsedMs).kind).toBe(expectedKind);
  });
});
