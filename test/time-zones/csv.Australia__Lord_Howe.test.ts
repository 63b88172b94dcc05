import { formatSleepLog } from '../../src/domain/csv/formatSleepLog';
import { parseSleepLog } from '../../src/domain/csv/parseSleepLog';
import { buildSession } from '../support/factories';

const NAMES = { A: 'Sam', B: 'Alex' };
const SESSION = buildSession({
  start: '2027-04-03T14:50:00.000Z',
  end: '2027-04-03T15:06:00.000Z',
});

test('export writes the offset of each time in the repeated interval', () => {
  expect(formatSleepLog([SESSION], NAMES)).toContain(
    '2027-04-04T01:50:00.000+11:00,2027-04-04T01:36:00.000+10:30,0:16',
  );
});

test('import restores a session in the repeated interval', () => {
  expect(parseSleepLog(formatSleepLog([SESSION], NAMES)).rows).toMatchObject([
    { startMs: Date.parse(SESSION.startAt), endMs: Date.parse(SESSION.endAt) },
  ]);
});

test.each([
  ['2027-04-04 01:29', { startMs: Date.parse('2027-04-03T14:29Z') }],
  ['2027-04-04 01:30', { kind: 'repeatedLocalTime', value: '2027-04-04 01:30' }],
  ['2027-04-04 02:00', { startMs: Date.parse('2027-04-03T15:30Z') }],
  ['2026-10-04 02:15', { kind: 'skippedLocalTime', value: '2026-10-04 02:15' }],
  ['2026-10-04 02:30', { startMs: Date.parse('2026-10-03T15:30Z') }],
])('the local time %s gives %j', (value, expectedRow) => {
  expect(parseSleepLog(`parent,start,end\nA,${value},`).rows).toMatchObject([expectedRow]);
});
