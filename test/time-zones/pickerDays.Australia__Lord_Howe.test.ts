import { toLocalNoonMs, toUtcMidnight } from '../../src/adapters/utcDays';

test('toUtcMidnight keeps the local day when UTC is in the previous year', () => {
  expect(toUtcMidnight(Date.parse('2027-01-01T03:12+11:00'))).toEqual(
    new Date('2027-01-01T00:00Z'),
  );
});

test('toLocalNoonMs returns the picked day east of UTC', () => {
  expect(toLocalNoonMs(new Date('2027-01-01T00:00Z'))).toBe(Date.parse('2027-01-01T12:00+11:00'));
});
