// On 2026-11-01, 02:00-05:00 becomes 01:00-06:00.
import {
  applyPickedDay,
  applyPickedEndTime,
  applyPickedStartTime,
} from '../../src/domain/applyPickedTime';
import { calculateDailyTotals } from '../../src/domain/calendarDays';
import { keepStoredOccurrence } from '../../src/domain/moveDraftStart';
import { describeTimelineDays, listFullHours } from '../support/describeTimelineDays';
import { buildSession, MINUTE_MS } from '../support/factories';

const MORNING_MS = Date.parse('2026-11-01T08:00-06:00');
const SECOND_OCCURRENCE_MS = Date.parse('2026-11-01T01:30:20-06:00');

function buildDraft(start, endMs = null) {
  return { parent: 'A', startMs: Date.parse(start), endMs };
}

test('picking 01:50 and then 01:06 gives 0:16', () => {
  const startMs = applyPickedStartTime(MORNING_MS, { hours: 1, minutes: 50 }, MORNING_MS);
  const draft = { parent: 'A', startMs, endMs: MORNING_MS };
  expect(applyPickedEndTime(draft, { hours: 1, minutes: 6 }) - startMs).toBe(16 * MINUTE_MS);
});

test.each([
  ['2026-10-31T23:00-05:00', '2026-11-01T01:30-05:00'],
  ['2026-11-01T01:10-05:00', '2026-11-01T01:30-05:00'],
  ['2026-11-01T01:30-05:00', '2026-11-01T01:30-06:00'],
  ['2026-11-01T01:10-06:00', '2026-11-01T01:30-06:00'],
])('after a start at %s, a picked end of 01:30 is %s', (start, expectedEnd) => {
  expect(applyPickedEndTime(buildDraft(start), { hours: 1, minutes: 30 })).toBe(
    Date.parse(expectedEnd),
  );
});

test.each(['2026-10-31T23:00-05:00', '2026-11-01T00:30-05:00'])(
  'an unchanged end stays in the second occurrence after a start at %s',
  (start) => {
    const draft = buildDraft(start, SECOND_OCCURRENCE_MS);
    expect(applyPickedEndTime(draft, { hours: 1, minutes: 30 })).toBe(SECOND_OCCURRENCE_MS);
  },
);

test('an unchanged start stays in the second occurrence', () => {
  expect(applyPickedStartTime(SECOND_OCCURRENCE_MS, { hours: 1, minutes: 30 }, MORNING_MS)).toBe(
    SECOND_OCCURRENCE_MS,
  );
});

test.each([
  ['2026-11-01T01:30-06:00', '2026-11-01T01:40-06:00', '2026-11-01T01:20-06:00'],
  ['2026-11-01T01:30-05:00', '2026-11-01T01:40-06:00', '2026-11-01T01:20-05:00'],
  ['2026-11-01T01:05-06:00', '2026-11-01T01:10-06:00', '2026-11-01T01:20-05:00'],
])(
  'for a stored start of %s at %s, a picked start of 01:20 is %s',
  (storedStart, now, expectedStart) => {
    const draft = buildDraft('2026-11-01T01:20-05:00');
    expect(keepStoredOccurrence(draft, Date.parse(storedStart), Date.parse(now)).startMs).toBe(
      Date.parse(expectedStart),
    );
  },
);

test('an unchanged day keeps the second occurrence', () => {
  expect(applyPickedDay(SECOND_OCCURRENCE_MS, MORNING_MS)).toBe(SECOND_OCCURRENCE_MS);
});

test('the daily total counts the repeated hour twice', () => {
  const session = buildSession({ start: '2026-11-01T00:00-05:00', end: '2026-11-01T03:00-06:00' });
  expect(calculateDailyTotals([session], MORNING_MS, MORNING_MS)[0].totalMin.A).toBe(240);
});

test('the timeline day has 25 hours and two marks for 01:00', () => {
  expect(describeTimelineDays(Date.parse('2026-11-02T12:00-06:00'))[1]).toMatchObject({
    date: '11-01',
    hourCount: 25,
    hourMarks: ['01:00', ...listFullHours(1, 23)],
  });
});
