import { buildSession } from '../../../test/support/factories';
import { formatSleepLog } from './formatSleepLog';
import { parseSleepLog } from './parseSleepLog';

const NAMES = { A: 'Sam', B: 'Alex' };
const ENDED = buildSession({ start: '2027-01-09T22:00:05.120Z', end: '2027-01-09T23:42:59.000Z' });
const RUNNING = buildSession({ parent: 'B', start: '2027-01-10T01:00:00.000Z' });

test('formatSleepLog writes a BOM, the header and the sessions in order of start', () => {
  expect(formatSleepLog([RUNNING, ENDED], NAMES)).toBe(
    '\uFEFFparent,name,start,end,duration\r\n' +
      'A,Sam,2027-01-09T22:00:05.120Z,2027-01-09T23:42:59.000Z,1:42\r\n' +
      'B,Alex,2027-01-10T01:00:00.000Z,,\r\n',
  );
});

test('formatSleepLog writes only the header for an empty log', () => {
  expect(formatSleepLog([], NAMES)).toBe('\uFEFFparent,name,start,end,duration\r\n');
});

describe.each([
  ['=1+1', "'=1+1"],
  ['+44', "'+44"],
  ['-x', "'-x"],
  ['@sam', "'@sam"],
  ["'a", "''a"],
  ['007', "'007"],
  ['a,b', '"a,b"'],
  ['a;=1', '"a;=1"'],
  ['Sam "S"', '"Sam ""S"""'],
  ["O'Neil", "O'Neil"],
  ['😴 Zoë', '😴 Zoë'],
])('the name %s', (name, expectedCell) => {
  const text = formatSleepLog([ENDED], { ...NAMES, A: name });

  test(`is written as ${expectedCell}`, () => {
    expect(text).toContain(`\r\nA,${expectedCell},2027`);
  });

  test('is parsed back unchanged', () => {
    expect(parseSleepLog(text).rows[0].name).toBe(name);
  });
});
