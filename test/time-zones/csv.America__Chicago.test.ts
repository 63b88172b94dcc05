import { formatSleepLog } from '../../src/domain/csv/formatSleepLog';
import { parseSleepLog } from '../../src/domain/csv/parseSleepLog';
import { buildSession } from '../support/factories';

const NAMES = { A: 'Sam', B: 'Alex' };
const SESSION = buildSession({
  start: '2026-11-01T06:50:00.000Z',
  end: '2026-11-01T07:06:00.000Z',
});

test('export writes the offset of each time in the repeated interval', () => {
  expect(formatSleepLog([SESSION], NAMES)).toContain(
    '2026-11-01T01:50:00.000-05:00,2026-11-01T01:06:00.000-06:00,0:16',
  );
});

test('import restores a session in the repeated interval', () => {
  expect(parseSleepLog(formatSleepLog([SESSION], NAMES)).rows).toMatchObject([
    { startMs: Date.parse(SESSION.startAt), endMs: Date.parse(SESSION.endAt) },
  ]);
});

test.each([
  ['2026-11-01 00:59', { startMs: Date.parse('2026-11-01T05:59Z') }],
  ['2026-11-01 01:00', { kind: 'repeatedLocalTime', value: '2026-11-01 01:00' }],
  ['2026-11-01 01:59', { kind: 'repeatedLocalTime', value: '2026-11-01 01:59' }],
  ['2026-11-01 02:00', { startMs: Date.parse('2026-11-01T08:00Z') }],
  ['2027-03-14 01:59', { startMs: Date.parse('2027-03-14T07:59Z') }],
  ['2027-03-14 02:30', { kind: 'skippedLocalTime', value: '2027-03-14 02:30' }],
  ['2027-03-14 03:00', { startMs: Date.parse('2027-03-14T08:00Z') }],
])('the local time %s gives %j', (value, expectedRow) => {
  expect(parseSleepLog(`parent,start,end\nA,${value},`).rows).toMatchObject([expectedRow]);
});
