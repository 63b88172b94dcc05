// On 2026-10-25, 03:00+02:00 becomes 02:00+01:00.
import { applyPickedDay, applyPickedEndTime } from '../../src/domain/applyPickedTime';
import { buildTimeline } from '../../src/domain/buildTimeline';
import { calculateFigures } from '../../src/domain/calculateFigures';
import { calculateDailyTotals } from '../../src/domain/calendarDays';
import { toDraft } from '../../src/domain/session';
import { describeTimelineDays, listFullHours } from '../support/describeTimelineDays';
import { buildSession } from '../support/factories';

const NIGHT = buildSession({ start: '2026-10-24T23:00+02:00', end: '2026-10-25T06:00+01:00' });
const MORNING_MS = Date.parse('2026-10-25T08:00+01:00');

test('23:00 to 06:00 totals 8:00', () => {
  expect(calculateFigures([NIGHT], 420, MORNING_MS).parents.A.total24Min).toBe(480);
});

test('the daily totals are 1:00 and 7:00', () => {
  const dailyTotals = calculateDailyTotals([NIGHT], Date.parse(NIGHT.startAt), MORNING_MS);
  expect(dailyTotals.map(({ totalMin }) => totalMin.A)).toEqual([60, 420]);
});

test('the timeline splits the night at local midnight', () => {
  expect(buildTimeline([NIGHT], MORNING_MS)[0].lanes.A).toMatchObject([
    { startMs: Date.parse('2026-10-25T00:00+02:00'), endMs: Date.parse(NIGHT.endAt) },
  ]);
});

test('the timeline day has 25 hours and two marks for 02:00', () => {
  expect(describeTimelineDays(Date.parse('2026-10-26T12:00+01:00'))[1]).toMatchObject({
    date: '10-25',
    hourCount: 25,
    hourMarks: ['01:00', '02:00', ...listFullHours(2, 23)],
  });
});

test('a picked end of 06:00 takes the offset after the transition', () => {
  const draft = { ...toDraft(NIGHT), endMs: null };
  expect(applyPickedEndTime(draft, { hours: 6, minutes: 0 })).toBe(Date.parse(NIGHT.endAt));
});

test('a picked day before the transition keeps the local time of day', () => {
  expect(applyPickedDay(MORNING_MS, Date.parse('2026-10-24T12:00+02:00'))).toBe(
    Date.parse('2026-10-24T08:00+02:00'),
  );
});
