import {
  buildSession,
  buildSessionHoursAgo,
  HOUR_MS,
  MINUTE_MS,
  NOW_MS,
  subtractHours,
  subtractMinutes,
} from '../../test/support/factories';
import { calculateFigures } from './calculateFigures';

const TARGET_MINUTES = 420;

function calculateFiguresOfA(sessions, targetMinutes = TARGET_MINUTES) {
  return calculateFigures(sessions, targetMinutes, NOW_MS).parents.A;
}

describe('totals', () => {
  test.each([
    ['inside the last 24 h', 5, 3, 120, 120],
    ['across the 24 h bound', 25, 22, 120, 180],
    ['that ends at the 24 h bound', 26, 24, 0, 120],
    ['across the 48 h bound', 50, 47, 0, 60],
    ['that ends at the 48 h bound', 50, 48, 0, 0],
    ['that ends in the future', 1, -2, 60, 60],
    ['that starts in the future', -1, -2, 0, 0],
  ])(
    'count the overlap of a session %s',
    (_, startHoursAgo, endHoursAgo, total24Min, total48Min) => {
      const sessions = [buildSessionHoursAgo(startHoursAgo, endHoursAgo)];
      expect(calculateFiguresOfA(sessions)).toMatchObject({ total24Min, total48Min });
    },
  );

  test.each([
    [2, 120, 120],
    [16, 960, 960],
    [17, 960, 960],
    [30, 600, 960],
    [60, 0, 240],
    [-1, 0, 0],
  ])('count the first 16 h of a session running for %i h', (hourCount, total24Min, total48Min) => {
    const sessions = [buildSession({ start: subtractHours(hourCount) })];
    expect(calculateFiguresOfA(sessions)).toMatchObject({ total24Min, total48Min });
  });

  test('sum three sessions of 40 s to 2 minutes', () => {
    const sessions = [1, 2, 3].map((hourCount) =>
      buildSession({ start: subtractHours(hourCount), end: subtractHours(hourCount) + 40_000 }),
    );
    expect(calculateFiguresOfA(sessions).total24Min).toBe(2);
  });

  test("exclude the other parent's sessions", () => {
    const sessions = [buildSession({ parent: 'B', start: subtractHours(2) })];
    expect(calculateFiguresOfA(sessions).total48Min).toBe(0);
  });
});

describe('debt', () => {
  test('equals the target without sessions', () => {
    expect(calculateFiguresOfA([])).toMatchObject({ debt24Min: 420, debt48Min: 840 });
  });

  test('is 2:00 and 4:00 after 5 h on each of two days', () => {
    const sessions = [buildSessionHoursAgo(30, 25), buildSessionHoursAgo(6, 1)];
    expect(calculateFiguresOfA(sessions)).toMatchObject({ debt24Min: 120, debt48Min: 240 });
  });

  test('is 1 minute when the total is 1 ms below the target', () => {
    const sessions = [buildSession({ start: NOW_MS - 7 * HOUR_MS + 1 })];
    expect(calculateFiguresOfA(sessions).debt24Min).toBe(1);
  });

  test('is negative over the target', () => {
    const sessions = [buildSessionHoursAgo(7.75, 0)];
    expect(calculateFiguresOfA(sessions).debt24Min).toBe(-45);
  });

  test('follows targetMinutes', () => {
    expect(calculateFiguresOfA([], 600)).toMatchObject({ debt24Min: 600, debt48Min: 1200 });
  });
});

describe('longerBlock', () => {
  test.each([
    [240, 60, 'A'],
    [60, 240, 'B'],
    [240, 230, 'even'],
    [240, 226, 'even'],
    [226, 240, 'even'],
    [240, 225, 'A'],
    [225, 240, 'B'],
    [-30, -60, 'A'],
  ])('with debt48Min A=%i and B=%i is %s', (debtOfA, debtOfB, expectedLongerBlock) => {
    const sessions = [
      buildSession({ parent: 'A', start: subtractMinutes(2 * TARGET_MINUTES - debtOfA) }),
      buildSession({ parent: 'B', start: subtractMinutes(2 * TARGET_MINUTES - debtOfB) }),
    ];
    expect(calculateFigures(sessions, TARGET_MINUTES, NOW_MS).longerBlock).toBe(
      expectedLongerBlock,
    );
  });

  test('follows the 48 h debt when the 24 h debt names the other parent', () => {
    const sessions = [
      buildSession({ parent: 'A', start: subtractHours(3), end: subtractHours(1) }),
      buildSession({ parent: 'B', start: subtractHours(40), end: subtractHours(30) }),
    ];
    expect(calculateFigures(sessions, TARGET_MINUTES, NOW_MS).longerBlock).toBe('A');
  });

  test('does not depend on the longest session', () => {
    const sessions = [
      buildSessionHoursAgo(9, 8),
      buildSessionHoursAgo(7, 6),
      buildSession({ parent: 'B', start: subtractHours(3), end: subtractHours(1) }),
    ];
    expect(calculateFigures(sessions, TARGET_MINUTES, NOW_MS).longerBlock).toBe('even');
  });
});

describe('longestSessionMin', () => {
  test('is 0 without sessions', () => {
    expect(calculateFiguresOfA([]).longestSessionMin).toBe(0);
  });

  test('is the largest overlap of one session with the last 24 h', () => {
    const sessions = [buildSessionHoursAgo(30, 23), buildSessionHoursAgo(5, 3)];
    expect(calculateFiguresOfA(sessions).longestSessionMin).toBe(120);
  });

  test('counts a running session up to nowMs', () => {
    const sessions = [buildSession({ start: NOW_MS - 102 * MINUTE_MS })];
    expect(calculateFiguresOfA(sessions).longestSessionMin).toBe(102);
  });
});

test('ranges24 holds the sleep clipped to the last 24 h', () => {
  const sessions = [
    buildSessionHoursAgo(40, 38),
    buildSessionHoursAgo(25, 23),
    buildSession({ start: subtractHours(1) }),
  ];
  expect(calculateFiguresOfA(sessions).ranges24).toEqual([
    { startMs: subtractHours(24), endMs: subtractHours(23) },
    { startMs: subtractHours(1), endMs: NOW_MS },
  ]);
});

describe('latestSession', () => {
  test('is undefined without sessions', () => {
    expect(calculateFiguresOfA([]).latestSession).toBeUndefined();
  });

  test('is the session that ended last, also outside the last 48 h', () => {
    const latest = buildSessionHoursAgo(80, 79);
    expect(calculateFiguresOfA([latest, buildSessionHoursAgo(99, 98)]).latestSession).toBe(latest);
  });

  test('is the running session', () => {
    const running = buildSession({ start: subtractHours(1) });
    expect(calculateFiguresOfA([running, buildSessionHoursAgo(5, 1)]).latestSession).toBe(running);
  });
});
