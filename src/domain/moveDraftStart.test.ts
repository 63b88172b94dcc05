import { buildJanuaryDraft, parseJanuaryInstant } from '../../test/support/buildJanuaryDraft';
import { NOW_MS } from '../../test/support/factories';
import { moveDraftStart, moveDraftStartDay } from './moveDraftStart';

describe('moveDraftStart at 03:12', () => {
  test.each([
    ['moves back to 23:00 of the previous day', '10T02:12', '10T03:12', 23, 0, '09T23:00'],
    ['moves forward past midnight', '09T23:30', '10T03:12', 0, 5, '10T00:05'],
    ['moves a running draft forward past midnight', '09T23:30', null, 0, 5, '10T00:05'],
    ['moves back past midnight', '09T00:20', '09T04:00', 23, 40, '08T23:40'],
    ['stays on its day for a later time', '09T01:00', '09T03:00', 14, 0, '09T14:00'],
    ['stays on a picked earlier day', '07T02:12', '10T03:12', 1, 0, '07T01:00'],
    ['keeps an unchanged time', '09T23:30:41.007', '10T00:20:05', 23, 30, '09T23:30:41.007'],
  ])('%s and keeps the end', (_, start, end, hours, minutes, expectedStart) => {
    expect(moveDraftStart(buildJanuaryDraft(start, end), { hours, minutes }, NOW_MS)).toEqual(
      buildJanuaryDraft(expectedStart, end),
    );
  });

  test('moves an end in the future to its first occurrence after the new start', () => {
    const draft = buildJanuaryDraft('10T02:12', '10T23:30');
    expect(moveDraftStart(draft, { hours: 22, minutes: 0 }, NOW_MS)).toEqual(
      buildJanuaryDraft('09T22:00', '09T23:30'),
    );
  });
});

describe('moveDraftStartDay at 03:12', () => {
  const dayMs = parseJanuaryInstant('08T12:00');

  test('keeps an end in the past', () => {
    expect(moveDraftStartDay(buildJanuaryDraft('09T22:00', '10T03:00'), dayMs, NOW_MS)).toEqual(
      buildJanuaryDraft('08T22:00', '10T03:00'),
    );
  });

  test('moves an end in the future to its first occurrence after the new start', () => {
    expect(moveDraftStartDay(buildJanuaryDraft('09T22:00', '10T05:00'), dayMs, NOW_MS)).toEqual(
      buildJanuaryDraft('08T22:00', '09T05:00'),
    );
  });
});
