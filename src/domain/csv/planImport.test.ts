import {
  buildSession,
  DAY_MS,
  HOUR_MS,
  NOW_MS,
  subtractHours,
} from '../../../test/support/factories';
import { parseSleepLog } from './parseSleepLog';
import { planImport } from './planImport';

const NAMES = { A: 'Sam', B: 'Alex' };

/** `time` is a time of day on the day before NOW_MS, or epoch milliseconds. */
function toMs(time) {
  return typeof time === 'number' ? time : Date.parse(`2027-01-09T${time}Z`);
}

function formatCell(time) {
  return time === null ? '' : new Date(toMs(time)).toISOString();
}

function buildLine(start, end, parentCells = 'A,Sam') {
  return `${parentCells},${formatCell(start)},${formatCell(end)},`;
}

function buildStored(start, end, parent = 'A') {
  return buildSession({ parent, start: toMs(start), end: end && toMs(end) });
}

function buildDraft(start, end) {
  return { parent: 'A', startMs: toMs(start), endMs: end && toMs(end) };
}

function planLines(lines, sessions = []) {
  const { rows } = parseSleepLog(['parent,name,start,end,duration', ...lines].join('\n'));
  return planImport(rows, sessions, NAMES, NOW_MS);
}

function planParentCells(parentCells) {
  return planLines(
    parentCells.map((cells, index) => buildLine(`1${index}:00`, `1${index}:30`, cells)),
  );
}

describe('parents', () => {
  test.each([
    ['matching names', ['A,Sam', 'B,Alex'], 'AB'],
    ['swapped names', ['A,Alex', 'B,Sam'], 'BA'],
    ['swapped names in another case', ['A,ALEX', 'B,sam'], 'BA'],
    ['two unknown names', ['A,Jo', 'B,Kim'], 'AB'],
    ['one matching name', ['A,Sam', 'B,Jo'], 'AB'],
    ['one matching name with the other letter', ['A,Alex', 'B,Jo'], 'BA'],
    ['empty names', ['A,', 'B,'], 'AB'],
    ['an empty name in a swapped file', ['A,Alex', 'A,'], 'BB'],
    ['names without letters', [',Alex', ',Sam'], 'BA'],
    ['one wrong letter', ['A,Sam', 'A,Sam', 'B,Sam', 'B,Jo'], 'AAAB'],
  ])('rows with %s %j go to %s', (_, parentCells, expectedParents) => {
    const { newDrafts } = planParentCells(parentCells);
    expect(newDrafts.map((draft) => draft.parent).join('')).toBe(expectedParents);
  });

  test('assignments count the rows of each name, parent A first', () => {
    expect(planParentCells(['A,Alex', 'A,alex', 'B,Jo']).assignments).toEqual([
      { nameInFile: 'Jo', parent: 'A', rowCount: 1 },
      { nameInFile: 'Alex', parent: 'B', rowCount: 2 },
    ]);
  });

  test('a row with an unknown name and no letter is rejected', () => {
    expect(planParentCells(['C,Jo']).rejectedRows).toEqual([
      { rowNumber: 2, kind: 'unknownParent', value: 'Jo' },
    ]);
  });
});

describe('present rows', () => {
  const stored = buildStored('10:00:45', '11:00:50');

  test.each([
    ['exact', '10:00:45', '11:00:50'],
    ['truncated', '10:00', '11:00'],
    ['rounded', '10:01', '11:01'],
  ])('a row with the %s times of a stored session is present', (_, start, end) => {
    expect(planLines([buildLine(start, end)], [stored])).toMatchObject({
      newDrafts: [],
      presentCount: 1,
      rejectedRows: [],
    });
  });

  test('a sub-minute session truncated to zero length is present', () => {
    const plan = planLines([buildLine('10:00', '10:00')], [buildStored('10:00:05', '10:00:20')]);
    expect(plan.presentCount).toBe(1);
  });

  test("the times of the other parent's session are new", () => {
    expect(planLines([buildLine('10:00', '11:00', 'B,Alex')], [stored]).newDrafts).toHaveLength(1);
  });

  test.each(['11:00', null])('a repeated row with end=%s is added once', (end) => {
    const line = buildLine('10:00', end);
    expect(planLines([line, line])).toMatchObject({
      newDrafts: [buildDraft('10:00', end)],
      presentCount: 1,
    });
  });

  test('several sessions within one minute are all new', () => {
    const plan = planLines([buildLine('10:00:05', '10:00:20'), buildLine('10:00:20', '10:00:40')]);
    expect(plan.newDrafts).toHaveLength(2);
  });
});

describe('times', () => {
  test.each([
    ['endNotAfterStart', '11:00', '10:00', '10:00'],
    ['tooLong', '01:00', '17:01', '17:01'],
    ['startInFuture', NOW_MS + 1, null, NOW_MS + 1],
    ['endInFuture', NOW_MS - 1, NOW_MS + 1, NOW_MS + 1],
  ])('a row is rejected as %s', (kind, start, end, expectedTime) => {
    expect(planLines([buildLine(start, end)]).rejectedRows).toEqual([
      { rowNumber: 2, kind, value: formatCell(expectedTime) },
    ]);
  });

  test('a session running for 30 h is new', () => {
    const plan = planLines([buildLine(subtractHours(30), null)]);
    expect(plan.newDrafts).toEqual([buildDraft(subtractHours(30), null)]);
  });

  test.each([
    [60 * DAY_MS, 0],
    [60 * DAY_MS + 1, 1],
  ])('a session that ended %d ms ago gives expiredCount=%d', (ageMs, expiredCount) => {
    const plan = planLines([buildLine(NOW_MS - ageMs - HOUR_MS, NOW_MS - ageMs)]);
    expect([plan.expiredCount, plan.newDrafts.length]).toEqual([expiredCount, 1 - expiredCount]);
  });

  test('a session running for 61 days is expired', () => {
    expect(planLines([buildLine(NOW_MS - 61 * DAY_MS, null)]).expiredCount).toBe(1);
  });

  test('rejectedRows are in file order', () => {
    const plan = planLines([buildLine('11:00', '10:00'), 'A,Sam', buildLine('09:00', '08:00')]);
    expect(plan.rejectedRows.map((row) => row.rowNumber)).toEqual([2, 3, 4]);
  });
});

describe('overlaps', () => {
  test.each([
    ['ended', '10:01'],
    ['running', null],
  ])('a row that overlaps a stored %s session is rejected', (_, storedEnd) => {
    const plan = planLines([buildLine('10:00', '11:00')], [buildStored('09:00', storedEnd)]);
    expect(plan.rejectedRows).toEqual([
      { rowNumber: 2, kind: 'overlapsStored', value: formatCell('10:00') },
    ]);
  });

  test('of two overlapping rows, the one that ends later is rejected', () => {
    const plan = planLines([buildLine('09:00', '12:00'), buildLine('10:00', '11:00')]);
    expect(plan.rejectedRows).toMatchObject([
      { rowNumber: 2, kind: 'overlapsRow', otherRowNumber: 3 },
    ]);
  });

  test.each(['13:00', null])('a running row before a row with end=%s is rejected', (end) => {
    const plan = planLines([buildLine('10:00', null), buildLine('12:00', end)]);
    expect(plan.newDrafts).toEqual([buildDraft('12:00', end)]);
  });

  test('a row without seconds is trimmed to the stored sessions that it touches', () => {
    const stored = [buildStored('09:00', '10:00:11'), buildStored('10:59:45', '12:00')];
    expect(planLines([buildLine('10:00', '11:00')], stored).newDrafts).toEqual([
      buildDraft('10:00:11', '10:59:45'),
    ]);
  });

  test('a row without seconds is trimmed to the row that it touches', () => {
    const plan = planLines([buildLine('09:00', '10:00:11'), buildLine('10:00', '11:00')]);
    expect(plan.newDrafts[1]).toEqual(buildDraft('10:00:11', '11:00'));
  });

  test('a row inside the last minute of a stored session is rejected', () => {
    const plan = planLines([buildLine('09:59:30', '09:59:50')], [buildStored('09:00', '10:00')]);
    expect(plan.rejectedRows).toMatchObject([{ kind: 'overlapsStored' }]);
  });
});
