import { toLocalNoonMs, toUtcMidnight } from '../../src/adapters/utcDays';

test('toUtcMidnight keeps the local day when UTC is on the next day', () => {
  expect(toUtcMidnight(Date.parse('2026-09-05T23:30-04:00'))).toEqual(
    new Date('2026-09-05T00:00Z'),
  );
});

test('toLocalNoonMs returns the picked day when it has no local midnight', () => {
  expect(toLocalNoonMs(new Date('2026-09-06T00:00Z'))).toBe(Date.parse('2026-09-06T12:00-03:00'));
});
