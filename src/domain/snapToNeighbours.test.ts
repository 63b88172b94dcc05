import { buildJanuaryDraft, parseJanuaryInstant } from '../../test/support/buildJanuaryDraft';
import { buildSession } from '../../test/support/factories';
import { snapToNeighbours } from './snapToNeighbours';

describe('snapToNeighbours', () => {
  const neighbours = [
    buildSession({
      start: parseJanuaryInstant('09T14:00'),
      end: parseJanuaryInstant('09T15:26:11'),
    }),
    buildSession({
      start: parseJanuaryInstant('09T18:00:30'),
      end: parseJanuaryInstant('09T19:00'),
    }),
  ];
  const initialDraft = buildJanuaryDraft('09T16:00', '09T17:00');

  test('moves a picked start of 15:26 to an end at 15:26:11', () => {
    const draft = buildJanuaryDraft('09T15:26', '09T17:00');
    expect(snapToNeighbours(draft, initialDraft, neighbours)).toEqual(
      buildJanuaryDraft('09T15:26:11', '09T17:00'),
    );
  });

  test('moves a picked end of 18:00 to a start at 18:00:30', () => {
    const draft = buildJanuaryDraft('09T16:00', '09T18:00');
    expect(snapToNeighbours(draft, initialDraft, neighbours)).toEqual(
      buildJanuaryDraft('09T16:00', '09T18:00:30'),
    );
  });

  test('moves the picked start of a running draft', () => {
    const draft = buildJanuaryDraft('09T15:26', null);
    expect(snapToNeighbours(draft, initialDraft, neighbours)).toEqual(
      buildJanuaryDraft('09T15:26:11', null),
    );
  });

  test('keeps picked times in other minutes', () => {
    const draft = buildJanuaryDraft('09T15:25', '09T18:01');
    expect(snapToNeighbours(draft, initialDraft, neighbours)).toEqual(draft);
  });

  test("ignores the other parent's sessions", () => {
    const draft = { ...buildJanuaryDraft('09T15:26', '09T18:00'), parent: 'B' };
    expect(snapToNeighbours(draft, initialDraft, neighbours)).toEqual(draft);
  });

  test('keeps an unchanged end in the minute of a neighbour', () => {
    const storedDraft = buildJanuaryDraft('09T16:00', '09T18:00:05');
    const draft = buildJanuaryDraft('09T16:30', '09T18:00:05');
    expect(snapToNeighbours(draft, storedDraft, neighbours)).toEqual(draft);
  });

  test('keeps both instants of an unchanged draft', () => {
    const draft = buildJanuaryDraft('09T15:26:40', '09T18:00:05');
    expect(snapToNeighbours(draft, draft, neighbours)).toEqual(draft);
  });
});
