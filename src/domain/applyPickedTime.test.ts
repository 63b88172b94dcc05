import { buildJanuaryDraft, parseJanuaryInstant } from '../../test/support/buildJanuaryDraft';
import { NOW_MS } from '../../test/support/factories';
import { applyPickedDay, applyPickedEndTime, applyPickedStartTime } from './applyPickedTime';

describe('applyPickedDay', () => {
  const instantMs = parseJanuaryInstant('09T22:30:11.500');

  test('moves to the picked day at the same time of day', () => {
    expect(applyPickedDay(instantMs, parseJanuaryInstant('07T12:00'))).toBe(
      parseJanuaryInstant('07T22:30'),
    );
  });

  test('keeps the exact instant when the day is unchanged', () => {
    expect(applyPickedDay(instantMs, parseJanuaryInstant('09T00:00'))).toBe(instantMs);
  });
});

describe('applyPickedStartTime at 03:12', () => {
  test.each([
    ['stays on the day of the start', '10T02:12', 1, 0, '10T01:00'],
    ['accepts the current minute', '10T02:12', 3, 12, '10T03:12'],
    ['moves 23:00 to the previous day', '10T02:12', 23, 0, '09T23:00'],
    ['moves the next minute to the previous day', '10T02:12', 3, 13, '09T03:13'],
    ['stays on an earlier day', '07T02:12', 23, 0, '07T23:00'],
    ['keeps the exact instant of an unchanged time', '10T02:12:41.007', 2, 12, '10T02:12:41.007'],
  ])('%s', (_, start, hours, minutes, expectedStart) => {
    expect(applyPickedStartTime(parseJanuaryInstant(start), { hours, minutes }, NOW_MS)).toBe(
      parseJanuaryInstant(expectedStart),
    );
  });
});

describe('applyPickedEndTime', () => {
  test.each([
    ['the same day for a later time', '09T22:30', 23, 45, '09T23:45'],
    ['the next day for an earlier time', '09T22:30', 0, 20, '10T00:20'],
    ['the next day for the time of the start', '09T22:30', 22, 30, '10T22:30'],
  ])('takes %s', (_, start, hours, minutes, expectedEnd) => {
    expect(applyPickedEndTime(buildJanuaryDraft(start, null), { hours, minutes })).toBe(
      parseJanuaryInstant(expectedEnd),
    );
  });

  test.each([
    ['on the next day', '09T22:30', '10T00:20:41.007', 0, 20],
    ['in the minute of the start', '09T22:30:05', '09T22:30:45', 22, 30],
    ['17 h after the start', '09T07:20', '10T00:20:41.007', 0, 20],
  ])('keeps the exact instant of an unchanged end %s', (_, start, end, hours, minutes) => {
    expect(applyPickedEndTime(buildJanuaryDraft(start, end), { hours, minutes })).toBe(
      parseJanuaryInstant(end),
    );
  });

  test.each([
    ['an earlier', '07T22:30', '08T00:20'],
    ['a later', '10T22:30', '11T00:20'],
  ])('moves an unchanged time after a start that moved to %s day', (_, start, expectedEnd) => {
    expect(
      applyPickedEndTime(buildJanuaryDraft(start, '10T00:20'), { hours: 0, minutes: 20 }),
    ).toBe(parseJanuaryInstant(expectedEnd));
  });
});
