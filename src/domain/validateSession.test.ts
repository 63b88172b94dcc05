import { buildSession, HOUR_MS, NOW_MS, subtractHours } from '../../test/support/factories';
import { isRunningTooLong, validateSession } from './validateSession';

function buildDraft(startMs, endMs, parent = 'A') {
  return { parent, startMs, endMs };
}

describe('validateSession on times', () => {
  test.each([
    ['an end at nowMs', subtractHours(1), NOW_MS],
    ['a duration of 1 ms', NOW_MS - 1, NOW_MS],
    ['a duration of 16 h', subtractHours(16), NOW_MS],
    ['a running session that starts at nowMs', NOW_MS, null],
    ['a session running for 16 h', subtractHours(16), null],
  ])('accepts %s', (_, startMs, endMs) => {
    expect(validateSession(buildDraft(startMs, endMs), [], NOW_MS)).toBeNull();
  });

  test.each([
    ['an end equal to the start', subtractHours(1), subtractHours(1), 'endNotAfterStart'],
    ['an end before the start', subtractHours(1), subtractHours(2), 'endNotAfterStart'],
    ['an end 1 ms in the future', subtractHours(1), NOW_MS + 1, 'endInFuture'],
    ['a running session that starts in the future', NOW_MS + 1, null, 'startInFuture'],
    ['an ended session that starts in the future', NOW_MS + 1, NOW_MS + HOUR_MS, 'startInFuture'],
    ['a duration over 16 h', subtractHours(16) - 1, NOW_MS, 'tooLong'],
    ['a session running for over 16 h', subtractHours(16) - 1, null, 'tooLong'],
  ])('rejects %s', (_, startMs, endMs, kind) => {
    expect(validateSession(buildDraft(startMs, endMs), [], NOW_MS)).toEqual({ kind });
  });
});

describe('validateSession on overlap', () => {
  const other = buildSession({ start: subtractHours(6), end: subtractHours(4) });
  const running = buildSession({ start: subtractHours(3) });

  test.each([
    ['starts inside', subtractHours(5), subtractHours(3)],
    ['ends inside', subtractHours(7), subtractHours(5)],
    ['contains', subtractHours(7), subtractHours(3)],
    ['lies inside', subtractHours(5.5), subtractHours(4.5)],
    ['equals', subtractHours(6), subtractHours(4)],
    ['shares 1 ms with', subtractHours(4) - 1, subtractHours(3)],
    ['is running and starts before', subtractHours(8), null],
  ])('returns the other session for a draft that %s it', (_, startMs, endMs) => {
    expect(validateSession(buildDraft(startMs, endMs), [other], NOW_MS)).toEqual({
      kind: 'overlap',
      other,
    });
  });

  test.each([
    ['starts at the end', subtractHours(4), subtractHours(3)],
    ['ends at the start', subtractHours(7), subtractHours(6)],
    ['is running from the end', subtractHours(4), null],
  ])('accepts a draft that %s of another session', (_, startMs, endMs) => {
    expect(validateSession(buildDraft(startMs, endMs), [other], NOW_MS)).toBeNull();
  });

  test("accepts an overlap with the other parent's session", () => {
    const draft = buildDraft(subtractHours(5), subtractHours(3), 'B');
    expect(validateSession(draft, [other], NOW_MS)).toBeNull();
  });

  test('rejects a second running session', () => {
    expect(validateSession(buildDraft(NOW_MS, null), [running], NOW_MS).kind).toBe('overlap');
  });

  test('rejects a draft that starts over 16 h after the start of a running session', () => {
    const draft = buildDraft(subtractHours(2), subtractHours(1));
    const sessions = [buildSession({ start: subtractHours(30) })];
    expect(validateSession(draft, sessions, NOW_MS).kind).toBe('overlap');
  });

  test('accepts a draft that ends at the start of a running session', () => {
    const draft = buildDraft(subtractHours(4), subtractHours(3));
    expect(validateSession(draft, [running], NOW_MS)).toBeNull();
  });
});

test.each([
  ['a session running for 16 h', subtractHours(16), null, false],
  ['a session running for over 16 h', subtractHours(16) - 1, null, true],
  ['an ended session', subtractHours(30), subtractHours(29), false],
])('isRunningTooLong for %s', (_, startMs, endMs, expected) => {
  expect(isRunningTooLong(buildDraft(startMs, endMs), NOW_MS)).toBe(expected);
});
