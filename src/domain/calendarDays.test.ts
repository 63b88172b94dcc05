import { buildSession, NOW_MS, subtractHours } from '../../test/support/factories';
import { calculateDailyTotals, getDayStartMs } from './calendarDays';

function listTotalsOfA(sessions, firstMs) {
  return calculateDailyTotals(sessions, firstMs, NOW_MS).map(({ totalMin }) => totalMin.A);
}

test.each([
  [0, '2027-01-10T00:00Z'],
  [1, '2027-01-11T00:00Z'],
  [-10, '2026-12-31T00:00Z'],
])('getDayStartMs with dayOffset=%i is %s', (dayOffset, expectedStart) => {
  expect(getDayStartMs(NOW_MS, dayOffset)).toBe(Date.parse(expectedStart));
});

describe('calculateDailyTotals', () => {
  test('divides a session at midnight, oldest day first', () => {
    const sessions = [buildSession({ start: '2027-01-09T22:30Z', end: '2027-01-10T00:20Z' })];
    expect(listTotalsOfA(sessions, subtractHours(48))).toEqual([0, 90, 20]);
  });

  test('counts the whole first day, also before firstMs', () => {
    const sessions = [buildSession({ start: '2027-01-09T00:00Z', end: '2027-01-09T01:00Z' })];
    expect(listTotalsOfA(sessions, subtractHours(24))).toEqual([60, 0]);
  });

  test('counts a running session up to nowMs', () => {
    expect(listTotalsOfA([buildSession({ start: subtractHours(2) })], NOW_MS)).toEqual([120]);
  });

  test('counts only the first 16 h of a running session', () => {
    const sessions = [buildSession({ start: '2027-01-09T01:00Z' })];
    expect(listTotalsOfA(sessions, subtractHours(24))).toEqual([960, 0]);
  });

  test('totals each parent separately', () => {
    const sessions = [buildSession({ parent: 'B', start: subtractHours(1) })];
    expect(calculateDailyTotals(sessions, NOW_MS, NOW_MS)[0].totalMin).toEqual({ A: 0, B: 60 });
  });
});
