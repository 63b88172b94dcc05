// On 2026-10-04, 02:00+10:30 becomes 02:30+11:00. On 2026-04-05, 02:00+11:00 becomes 01:30+10:30.
import { applyPickedEndTime } from '../../src/domain/applyPickedTime';
import { calculateDailyTotals } from '../../src/domain/calendarDays';
import { describeTimelineDays, listFullHours } from '../support/describeTimelineDays';
import { buildSession } from '../support/factories';

describe('a 30-minute shift forward', () => {
  const days = describeTimelineDays(Date.parse('2026-10-06T12:00+11:00'));

  test('leaves every day in the timeline once', () => {
    expect(days.map(({ date }) => date).join(' ')).toBe(
      '10-06 10-05 10-04 10-03 10-02 10-01 09-30 09-29',
    );
  });

  test('gives a day of 23.5 hours with marks on full local hours', () => {
    expect(days[2]).toMatchObject({
      hourCount: 23.5,
      hourMarks: ['01:00', ...listFullHours(3, 23)],
    });
  });

  test('divides 23:00 to 06:00 into daily totals of 1:00 and 5:30', () => {
    const night = buildSession({ start: '2026-10-03T23:00+10:30', end: '2026-10-04T06:00+11:00' });
    const totals = calculateDailyTotals(
      [night],
      Date.parse(night.startAt),
      Date.parse(night.endAt),
    );
    expect(totals.map(({ totalMin }) => totalMin.A)).toEqual([60, 330]);
  });

  test('moves a picked end in the skipped half hour forward by the shift', () => {
    const draft = { parent: 'A', startMs: Date.parse('2026-10-03T23:00+10:30'), endMs: null };
    expect(applyPickedEndTime(draft, { hours: 2, minutes: 15 })).toBe(
      Date.parse('2026-10-04T02:45+11:00'),
    );
  });
});

describe('a 30-minute shift back', () => {
  test('gives a day of 24.5 hours with one mark for each hour', () => {
    expect(describeTimelineDays(Date.parse('2026-04-06T12:00+10:30'))[1]).toMatchObject({
      hourCount: 24.5,
      hourMarks: listFullHours(1, 23),
    });
  });

  test('takes the second 01:40 for an end after the first 01:50', () => {
    const draft = { parent: 'A', startMs: Date.parse('2026-04-05T01:50+11:00'), endMs: null };
    expect(applyPickedEndTime(draft, { hours: 1, minutes: 40 })).toBe(
      Date.parse('2026-04-05T01:40+10:30'),
    );
  });
});
