// On 2027-03-14, 02:00-05:00 becomes 03:00-04:00.
import { applyPickedEndTime, applyPickedStartTime } from '../../src/domain/applyPickedTime';
import { buildTimeline } from '../../src/domain/buildTimeline';
import { calculateFigures } from '../../src/domain/calculateFigures';
import { calculateDailyTotals } from '../../src/domain/calendarDays';
import { toDraft } from '../../src/domain/session';
import { describeTimelineDays, listFullHours } from '../support/describeTimelineDays';
import { buildSession } from '../support/factories';

const NIGHT = buildSession({ start: '2027-03-13T23:00-05:00', end: '2027-03-14T06:00-04:00' });
const NOON_MS = Date.parse('2027-03-14T12:00-04:00');

test('23:00 to 06:00 totals 6:00', () => {
  expect(calculateFigures([NIGHT], 420, NOON_MS).parents.A.total24Min).toBe(360);
});

test('the 24 h window has 1,440 minutes', () => {
  const continuousSleep = [
    buildSession({ start: '2027-03-13T08:00-05:00', end: NIGHT.startAt }),
    buildSession({ start: NIGHT.startAt }),
  ];
  expect(calculateFigures(continuousSleep, 420, NOON_MS).parents.A.total24Min).toBe(1440);
});

test('the daily totals are 1:00 and 5:00', () => {
  const dailyTotals = calculateDailyTotals([NIGHT], Date.parse(NIGHT.startAt), NOON_MS);
  expect(dailyTotals.map(({ totalMin }) => totalMin.A)).toEqual([60, 300]);
});

test('the timeline day has 23 hours and no mark for 02:00', () => {
  expect(describeTimelineDays(Date.parse('2027-03-15T12:00-04:00'))[1]).toMatchObject({
    date: '03-14',
    hourCount: 23,
    hourMarks: ['01:00', ...listFullHours(3, 23)],
  });
});

test('the timeline spans 168 elapsed hours', () => {
  expect(buildTimeline([], NOON_MS).at(-1).visibleRange.startMs).toBe(
    Date.parse('2027-03-07T11:00-05:00'),
  );
});

test('a picked start of 23:00 is the night before the transition', () => {
  expect(applyPickedStartTime(NOON_MS, { hours: 23, minutes: 0 }, NOON_MS)).toBe(
    Date.parse(NIGHT.startAt),
  );
});

test('a picked end in the skipped hour moves forward by the shift', () => {
  expect(applyPickedEndTime(toDraft(NIGHT), { hours: 2, minutes: 30 })).toBe(
    Date.parse('2027-03-14T03:30-04:00'),
  );
});
