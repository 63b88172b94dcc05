import { getSelectableDays } from './getSelectableDays';

const BOUNDS = {
  minimumMs: Date.parse('2027-01-03T03:12'),
  maximumMs: Date.parse('2027-01-10T03:12'),
};

test('getSelectableDays covers the whole of the first and the last day', () => {
  expect(getSelectableDays({ ...BOUNDS, valueMs: Date.parse('2027-01-09T23:00') })).toEqual({
    start: new Date('2027-01-03T00:00'),
    end: new Date('2027-01-10T23:59:59.999'),
  });
});

test('getSelectableDays includes a value before minimumMs', () => {
  const { start } = getSelectableDays({ ...BOUNDS, valueMs: Date.parse('2026-12-30T23:00') });
  expect(start).toEqual(new Date('2026-12-30T00:00'));
});

test('getSelectableDays includes a value after maximumMs', () => {
  const { end } = getSelectableDays({ ...BOUNDS, valueMs: Date.parse('2027-01-12T01:00') });
  expect(end).toEqual(new Date('2027-01-12T23:59:59.999'));
});
