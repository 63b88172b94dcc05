import { buildSession, NOW_MS, subtractHours } from '../../test/support/factories';
import { buildTimeline } from './buildTimeline';

/** Returns the segments of `parent` over all days, newest first. */
function listSegments(sessions, parent = 'A', nowMs = NOW_MS) {
  return buildTimeline(sessions, nowMs).flatMap(({ lanes }) => lanes[parent]);
}

describe('days', () => {
  const days = buildTimeline([], NOW_MS);

  test('are ordered newest first', () => {
    expect(days.map(({ day }) => new Date(day.startMs).getDate())).toEqual([
      10, 9, 8, 7, 6, 5, 4, 3,
    ]);
  });

  test('are visible from nowMs back 168 hours', () => {
    expect(days[0].visibleRange.endMs).toBe(NOW_MS);
    expect(days.at(-1).visibleRange.startMs).toBe(subtractHours(168));
  });

  test('have a mark for each full hour strictly inside the visible range', () => {
    expect(days[0].hourMarksMs.map((markMs) => new Date(markMs).getHours())).toEqual([1, 2, 3]);
  });

  test('have no mark before the start of the window', () => {
    expect(days.at(-1).hourMarksMs[0]).toBe(Date.parse('2027-01-03T04:00Z'));
  });
});

describe('segments', () => {
  const acrossMidnight = buildSession({ start: '2027-01-09T22:30Z', end: '2027-01-10T00:20Z' });
  const midnightMs = Date.parse('2027-01-10T00:00Z');

  test('split 22:30 to 00:20 at midnight and refer to one record', () => {
    expect(listSegments([acrossMidnight])).toMatchObject([
      { startMs: midnightMs, endMs: Date.parse('2027-01-10T00:20Z'), session: acrossMidnight },
      { startMs: Date.parse('2027-01-09T22:30Z'), endMs: midnightMs, session: acrossMidnight },
    ]);
  });

  test('label only the longer part of a split session', () => {
    expect(listSegments([acrossMidnight]).map(({ isLabelled }) => isLabelled)).toEqual([
      false,
      true,
    ]);
  });

  test('do not split a session that ends at midnight', () => {
    const session = buildSession({ start: '2027-01-09T22:30Z', end: midnightMs });
    expect(listSegments([session])).toHaveLength(1);
  });

  test("lie in the lane of the session's parent", () => {
    const session = buildSession({ parent: 'B', start: subtractHours(2), end: subtractHours(1) });
    expect(buildTimeline([session], NOW_MS)[0].lanes).toMatchObject({ A: [], B: [{ session }] });
  });

  test('are ordered newest first regardless of the stored order', () => {
    const newer = buildSession({ start: subtractHours(1), end: NOW_MS });
    const older = buildSession({ start: subtractHours(3), end: subtractHours(2) });
    expect(listSegments([newer, older]).map(({ session }) => session)).toEqual([newer, older]);
  });

  test('extend a running session to nowMs, also beyond 16 h', () => {
    const session = buildSession({ start: subtractHours(20) });
    expect(listSegments([session])).toMatchObject([
      { endMs: NOW_MS },
      { startMs: subtractHours(20) },
    ]);
  });

  test.each([
    ['during the day', NOW_MS],
    ['at midnight', midnightMs],
  ])('include a session that starts at nowMs %s', (_, nowMs) => {
    expect(listSegments([buildSession({ start: nowMs })], 'A', nowMs)).toMatchObject([
      { startMs: nowMs, endMs: nowMs, isLabelled: true },
    ]);
  });

  test('clip a session at the start of the window', () => {
    const session = buildSession({ start: subtractHours(169), end: subtractHours(167) });
    expect(listSegments([session])).toMatchObject([{ startMs: subtractHours(168) }]);
  });

  test('omit a session that ended 7 days ago', () => {
    const session = buildSession({ start: subtractHours(169), end: subtractHours(168) });
    expect(listSegments([session])).toEqual([]);
  });
});
