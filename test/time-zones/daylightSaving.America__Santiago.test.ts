// On 2026-09-06, 00:00-04:00 becomes 01:00-03:00. On 2026-04-04, 24:00-03:00 becomes 23:00-04:00.
import { applyPickedEndTime, applyPickedStartTime } from '../../src/domain/applyPickedTime';
import { calculateDailyTotals } from '../../src/domain/calendarDays';
import { describeTimelineDays, listFullHours } from '../support/describeTimelineDays';
import { buildSession } from '../support/factories';

describe('a day that starts at 01:00', () => {
  test.each([
    ['2026-09-06T01:00-03:00', '09-06 09-05 09-04 09-03 09-02 09-01 08-31 08-30'],
    ['2026-09-09T00:30-03:00', '09-09 09-08 09-07 09-06 09-05 09-04 09-03 09-02 09-01'],
    ['2026-09-13T12:00-03:00', '09-13 09-12 09-11 09-10 09-09 09-08 09-07 09-06'],
  ])('every day appears once in the timeline at %s', (now, expectedDates) => {
    const dates = describeTimelineDays(Date.parse(now)).map(({ date }) => date);
    expect(dates.join(' ')).toBe(expectedDates);
  });

  test('has 23 hours, between days that start at midnight', () => {
    expect(describeTimelineDays(Date.parse('2026-09-08T12:00-03:00')).slice(1, 4)).toMatchObject([
      { startMs: Date.parse('2026-09-07T00:00-03:00'), hourMarks: listFullHours(1, 23) },
      { startMs: Date.parse('2026-09-06T01:00-03:00'), hourMarks: listFullHours(2, 23) },
      { startMs: Date.parse('2026-09-05T00:00-04:00'), hourMarks: listFullHours(1, 23) },
    ]);
  });

  test('divides 23:00 to 06:00 into daily totals of 1:00 and 5:00', () => {
    const night = buildSession({ start: '2026-09-05T23:00-04:00', end: '2026-09-06T06:00-03:00' });
    const totals = calculateDailyTotals(
      [night],
      Date.parse(night.startAt),
      Date.parse(night.endAt),
    );
    expect(totals.map(({ totalMin }) => totalMin.A)).toEqual([60, 300]);
  });

  test('keeps a picked end in the skipped hour on that day', () => {
    const draft = { parent: 'A', startMs: Date.parse('2026-09-05T23:00-04:00'), endMs: null };
    expect(applyPickedEndTime(draft, { hours: 0, minutes: 30 })).toBe(
      Date.parse('2026-09-06T01:30-03:00'),
    );
  });

  test('moves a picked start of 23:00 to the previous day', () => {
    const nowMs = Date.parse('2026-09-06T03:12-03:00');
    expect(applyPickedStartTime(nowMs, { hours: 23, minutes: 0 }, nowMs)).toBe(
      Date.parse('2026-09-05T23:00-04:00'),
    );
  });
});

describe('a day whose last hour repeats', () => {
  test('has 25 hours and two marks for 23:00', () => {
    expect(describeTimelineDays(Date.parse('2026-04-05T12:00-04:00'))[1]).toMatchObject({
      date: '04-04',
      hourCount: 25,
      hourMarks: [...listFullHours(1, 23), '23:00'],
    });
  });

  test('takes the second 23:06 for an end after the first 23:50', () => {
    const draft = { parent: 'A', startMs: Date.parse('2026-04-04T23:50-03:00'), endMs: null };
    expect(applyPickedEndTime(draft, { hours: 23, minutes: 6 })).toBe(
      Date.parse('2026-04-04T23:06-04:00'),
    );
  });
});
