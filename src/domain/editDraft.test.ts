import { buildSession, NOW_MS, subtractHours, subtractMinutes } from '../../test/support/factories';
import {
  applyPickedDay,
  applyPickedEndTime,
  applyPickedStartTime,
  createDefaultDraft,
  moveDraftStart,
  snapToNeighbours,
} from './editDraft';

/** `dayAndTime` is a day of January 2027 and a UTC time, such as "09T23:00". */
function parseInstant(dayAndTime) {
  return Date.parse(`2027-01-${dayAndTime}Z`);
}

function buildDraft(start, end) {
  return { parent: 'A', startMs: parseInstant(start), endMs: end && parseInstant(end) };
}

describe('applyPickedDay', () => {
  const instantMs = parseInstant('09T22:30:11.500');

  test('moves to the picked day at the same time of day', () => {
    expect(applyPickedDay(instantMs, parseInstant('07T12:00'))).toBe(parseInstant('07T22:30'));
  });

  test('keeps the exact instant when the day is unchanged', () => {
    expect(applyPickedDay(instantMs, parseInstant('09T00:00'))).toBe(instantMs);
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
    expect(applyPickedStartTime(parseInstant(start), { hours, minutes }, NOW_MS)).toBe(
      parseInstant(expectedStart),
    );
  });
});

describe('applyPickedEndTime', () => {
  test.each([
    ['the same day for a later time', '09T22:30', 23, 45, '09T23:45'],
    ['the next day for an earlier time', '09T22:30', 0, 20, '10T00:20'],
    ['the next day for the time of the start', '09T22:30', 22, 30, '10T22:30'],
  ])('takes %s', (_, start, hours, minutes, expectedEnd) => {
    expect(applyPickedEndTime(buildDraft(start, null), { hours, minutes })).toBe(
      parseInstant(expectedEnd),
    );
  });

  test.each([
    ['on the next day', '09T22:30', '10T00:20:41.007', 0, 20],
    ['in the minute of the start', '09T22:30:05', '09T22:30:45', 22, 30],
    ['17 h after the start', '09T07:20', '10T00:20:41.007', 0, 20],
  ])('keeps the exact instant of an unchanged end %s', (_, start, end, hours, minutes) => {
    expect(applyPickedEndTime(buildDraft(start, end), { hours, minutes })).toBe(parseInstant(end));
  });

  test.each([
    ['an earlier', '07T22:30', '08T00:20'],
    ['a later', '10T22:30', '11T00:20'],
  ])('moves an unchanged time after a start that moved to %s day', (_, start, expectedEnd) => {
    expect(applyPickedEndTime(buildDraft(start, '10T00:20'), { hours: 0, minutes: 20 })).toBe(
      parseInstant(expectedEnd),
    );
  });
});

describe('moveDraftStart at 03:12', () => {
  test.each([
    ['moves back to 23:00 of the previous day', '10T02:12', '10T03:12', 23, 0, '09T23:00'],
    ['moves forward past midnight', '09T23:30', '10T03:12', 0, 5, '10T00:05'],
    ['moves a running draft forward past midnight', '09T23:30', null, 0, 5, '10T00:05'],
    ['stays on a picked earlier day', '07T02:12', '10T03:12', 1, 0, '07T01:00'],
    ['keeps an unchanged time', '09T23:30:41.007', '10T00:20:05', 23, 30, '09T23:30:41.007'],
  ])('%s and keeps the end', (_, start, end, hours, minutes, expectedStart) => {
    expect(moveDraftStart(buildDraft(start, end), { hours, minutes }, NOW_MS)).toEqual(
      buildDraft(expectedStart, end),
    );
  });

  test('moves an end in the future to its first occurrence after the new start', () => {
    const draft = buildDraft('10T02:12', '10T23:30');
    expect(moveDraftStart(draft, { hours: 22, minutes: 0 }, NOW_MS)).toEqual(
      buildDraft('09T22:00', '09T23:30'),
    );
  });
});

describe('snapToNeighbours', () => {
  const neighbours = [
    buildSession({ start: parseInstant('09T14:00'), end: parseInstant('09T15:26:11') }),
    buildSession({ start: parseInstant('09T18:00:30'), end: parseInstant('09T19:00') }),
  ];
  const initialDraft = buildDraft('09T16:00', '09T17:00');

  test('moves a picked start of 15:26 to an end at 15:26:11', () => {
    const draft = buildDraft('09T15:26', '09T17:00');
    expect(snapToNeighbours(draft, initialDraft, neighbours)).toEqual(
      buildDraft('09T15:26:11', '09T17:00'),
    );
  });

  test('moves a picked end of 18:00 to a start at 18:00:30', () => {
    const draft = buildDraft('09T16:00', '09T18:00');
    expect(snapToNeighbours(draft, initialDraft, neighbours)).toEqual(
      buildDraft('09T16:00', '09T18:00:30'),
    );
  });

  test('moves the picked start of a running draft', () => {
    const draft = buildDraft('09T15:26', null);
    expect(snapToNeighbours(draft, initialDraft, neighbours)).toEqual(
      buildDraft('09T15:26:11', null),
    );
  });

  test('keeps picked times in other minutes', () => {
    const draft = buildDraft('09T15:25', '09T18:01');
    expect(snapToNeighbours(draft, initialDraft, neighbours)).toEqual(draft);
  });

  test("ignores the other parent's sessions", () => {
    const draft = { ...buildDraft('09T15:26', '09T18:00'), parent: 'B' };
    expect(snapToNeighbours(draft, initialDraft, neighbours)).toEqual(draft);
  });

  test('keeps an unchanged end in the minute of a neighbour', () => {
    const storedDraft = buildDraft('09T16:00', '09T18:00:05');
    const draft = buildDraft('09T16:30', '09T18:00:05');
    expect(snapToNeighbours(draft, storedDraft, neighbours)).toEqual(draft);
  });

  test('keeps both instants of an unchanged draft', () => {
    const draft = buildDraft('09T15:26:40', '09T18:00:05');
    expect(snapToNeighbours(draft, draft, neighbours)).toEqual(draft);
  });
});

describe('createDefaultDraft', () => {
  test.each([
    ['is the hour up to nowMs', [], 60, 0],
    ['starts at the end of a session in that hour', [[180, 20]], 20, 0],
    ['ends at the start of a running session', [[30, null]], 90, 30],
    ['moves before a session that has just ended', [[120, 0]], 180, 120],
    [
      'fills the latest gap between sessions',
      [
        [30, null],
        [200, 50],
      ],
      50,
      30,
    ],
    ['ends at nowMs when a session lies in the future', [[-60, -120]], 60, 0],
  ])('%s', (_, rangesInMinutesAgo, expectedStartMinutesAgo, expectedEndMinutesAgo) => {
    const sessions = rangesInMinutesAgo.map(([start, end]) =>
      buildSession({
        start: subtractMinutes(start),
        end: end === null ? null : subtractMinutes(end),
      }),
    );
    expect(createDefaultDraft(sessions, 'A', NOW_MS)).toEqual({
      parent: 'A',
      startMs: subtractMinutes(expectedStartMinutesAgo),
      endMs: subtractMinutes(expectedEndMinutesAgo),
    });
  });

  test("ignores the other parent's sessions", () => {
    const sessions = [buildSession({ parent: 'A', start: subtractHours(3) })];
    expect(createDefaultDraft(sessions, 'B', NOW_MS)).toEqual({
      parent: 'B',
      startMs: subtractHours(1),
      endMs: NOW_MS,
    });
  });
});
