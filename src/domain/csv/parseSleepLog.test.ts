import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MAX_ROW_COUNT } from './csvFormat';
import { parseSleepLog } from './parseSleepLog';

const HEADER = 'parent,name,start,end,duration';
const START = '2027-01-09T22:00:05.120+01:00';
const END = '2027-01-09T23:42:59.000+01:00';
const ROW = `A,Sam,${START},${END},1:42`;
const EXPECTED_ROW = {
  parent: 'A',
  name: 'Sam',
  startMs: Date.parse(START),
  endMs: Date.parse(END),
};

function parseFixture(fileName) {
  return parseSleepLog(
    readFileSync(join(__dirname, '../../../test/fixtures/csv', fileName), 'utf8'),
  );
}

function parseLines(...lines) {
  return parseSleepLog([HEADER, ...lines].join('\n'));
}

function parseStarts(...starts) {
  return parseLines(...starts.map((start) => `A,Sam,"${start}",,`)).rows;
}

describe('layout', () => {
  const text = `${HEADER}\n${ROW}\n`;

  test.each([
    ['a BOM', `\uFEFF${text}`],
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['CR', text.replaceAll('\n', '\r')],
    ['mixed line endings', `${HEADER}\r\n\n${ROW}\r`],
    ['semicolons', text.replaceAll(',', ';')],
    ['tabs', text.replaceAll(',', '\t')],
    ['a sep= line', `sep=;\n${text.replaceAll(',', ';')}`],
    ['spaces around cells', text.replaceAll(',', ' , ')],
    ['quotes around every cell', text.replace(/[^,\n]+/g, '"$&"')],
    ['an upper-case header', `${HEADER.toUpperCase()}\n${ROW}`],
    ['a lower-case parent', text.replace('A,', 'a,')],
    ['another column order', `end,name,start,parent\n${END},Sam,${START},A`],
    ['an extra column', `note,${HEADER}\nfeed,${ROW}`],
    ['blank rows', `\n${HEADER}\n,,,,\n  \n${ROW}\n\n`],
    ['a title with another delimiter', `Sleep, January, 2027\n\n${text.replaceAll(',', ';')}`],
    ['a repeated header', `${HEADER}\n\uFEFF${text}`],
    ['a row without the duration cell', `${HEADER}\nA,Sam,${START},${END}`],
  ])('parseSleepLog accepts %s', (_, variant) => {
    expect(parseSleepLog(variant).rows).toMatchObject([EXPECTED_ROW]);
  });

  test.each(['libreoffice-commas.csv', 'libreoffice-semicolons.csv'])(
    '%s gives the rows of the exported file',
    (fileName) => {
      const { rows } = parseFixture(fileName);
      expect(rows).toHaveLength(5);
      expect(rows).toEqual(parseFixture('exported.csv').rows);
    },
  );

  test('rowNumber counts title, header and blank rows', () => {
    expect(parseSleepLog(`Title\n\n${HEADER}\n\n${ROW}`).rows[0].rowNumber).toBe(5);
  });

  test('a name in the parent column is read as the name', () => {
    const { rows } = parseSleepLog(`parent,start,end\nSam,${START},${END}`);
    expect(rows).toMatchObject([{ parent: null, name: 'Sam' }]);
  });

  test('a name keeps its apostrophe after a spreadsheet removed the escape', () => {
    expect(parseLines(ROW.replace('Sam', "'a")).rows[0].name).toBe("'a");
  });
});

describe('timestamps', () => {
  test.each([
    ['2027-01-13T03:12:05.120-03:30', '2027-01-13T06:42:05.120Z'],
    ['2027-01-13 03:12:05,5 +0545', '2027-01-12T21:27:05.500Z'],
    ['2027-01-13 03:12 UTC', '2027-01-13T03:12:00.000Z'],
    ['2027-01-13 03:12', '2027-01-13T03:12:00.000Z'],
    ['2027/1/13 3:12', '2027-01-13T03:12:00.000Z'],
    ['13/01/2027 03:12', '2027-01-13T03:12:00.000Z'],
    ['13-01-2027 03:12', '2027-01-13T03:12:00.000Z'],
    ['1/13/27 3:12 AM', '2027-01-13T03:12:00.000Z'],
    ['1/13/27 12:12 AM', '2027-01-13T00:12:00.000Z'],
    ['1/13/27 12:12 PM', '2027-01-13T12:12:00.000Z'],
    ['1/13/2027, 3:12:05\u202Fp.m.', '2027-01-13T15:12:05.000Z'],
    ['02.01.2027 03:12', '2027-01-02T03:12:00.000Z'],
    ['01/01/2027 03:12', '2027-01-01T03:12:00.000Z'],
    ['2-Jan-27 03:12', '2027-01-02T03:12:00.000Z'],
    ['September 12, 2026 at 3:12 PM', '2026-09-12T15:12:00.000Z'],
  ])('%s is %s', (value, expectedAt) => {
    expect(parseStarts(value)[0].startMs).toBe(Date.parse(expectedAt));
  });

  test.each([
    ['2027-02-30 03:12', 'invalidTimestamp'],
    ['2027-13-01 03:12', 'invalidTimestamp'],
    ['2027-01-13 25:12', 'invalidTimestamp'],
    ['2027-01-13 03:60', 'invalidTimestamp'],
    ['2027-01-13 15:12 AM', 'invalidTimestamp'],
    ['2027-01-13 03:12 EST', 'invalidTimestamp'],
    ['2027-01-13T03:12+05', 'invalidTimestamp'],
    ['13 Foo 2027 03:12', 'invalidTimestamp'],
    ['46400.13', 'invalidTimestamp'],
    ['12:05.1', 'invalidTimestamp'],
    ['13.01.2027', 'missingTimeOfDay'],
    ['02/01/2027 03:12', 'ambiguousDate'],
  ])('%s is rejected as %s', (value, kind) => {
    expect(parseStarts(value)).toEqual([{ rowNumber: 2, kind, value }]);
  });

  test.each([
    ['13/01/2027 03:12', '2027-01-02T03:12:00.000Z'],
    ['01/13/2027 03:12', '2027-02-01T03:12:00.000Z'],
  ])('%s in a later row determines the date order', (laterValue, expectedAt) => {
    expect(parseStarts('02/01/2027 03:12', laterValue)[0].startMs).toBe(Date.parse(expectedAt));
  });

  test('a date stays ambiguous in a file that uses both orders', () => {
    const rows = parseStarts('02/01/2027 03:12', '13/01/2027 03:12', '01/14/2027 03:12');
    expect(rows.map((row) => row.kind)).toEqual(['ambiguousDate', undefined, undefined]);
  });

  test('an invalid end is reported with its own value', () => {
    expect(parseLines(`A,Sam,${START},soon,`).rows).toEqual([
      { rowNumber: 2, kind: 'invalidTimestamp', value: 'soon' },
    ]);
  });
});

describe('incomplete rows', () => {
  test('an empty end and duration give a running session', () => {
    expect(parseLines(`A,Sam,${START},,`).rows).toMatchObject([{ ...EXPECTED_ROW, endMs: null }]);
  });

  test('an empty end with a duration is rejected', () => {
    expect(parseLines(`A,Sam,${START},,1:42`).rows).toEqual([{ rowNumber: 2, kind: 'missingEnd' }]);
  });

  test('an empty start is rejected', () => {
    expect(parseLines(`A,Sam,,${END},`).rows).toEqual([{ rowNumber: 2, kind: 'missingStart' }]);
  });

  test('a row truncated at any index before the end of its end cell is rejected', () => {
    for (let length = 1; length < ROW.lastIndexOf(','); length += 1) {
      expect(parseLines(ROW.slice(0, length)).rows).toEqual([{ rowNumber: 2, kind: 'truncated' }]);
    }
  });
});

describe('refused files', () => {
  test.each([
    ['empty', ''],
    ['empty', '\uFEFF \r\n'],
    ['noRows', `${HEADER}\n,,,,\n`],
    ['noHeader', 'Type,Start,End,Duration\nSleep,2027-01-09 22:00,2027-01-09 23:00,1:00'],
    ['noHeader', ROW],
    ['noHeader', '{"parent":"A","start":1,"end":2}'],
  ])('parseSleepLog returns %s for %j', (kind, text) => {
    expect(parseSleepLog(text)).toEqual({ error: { kind } });
  });

  test.each([
    ['libreoffice-workbook.xlsx', { kind: 'notText' }],
    ['libreoffice-utf-16.csv', { kind: 'notText' }],
    ['libreoffice-windows-1252.csv', { kind: 'undecodableName', rowNumber: 2, value: 'Zo\uFFFD' }],
  ])('%s is refused with its cause', (fileName, error) => {
    expect(parseFixture(fileName)).toEqual({ error });
  });

  test('an unclosed quote is reported with its row', () => {
    const { error } = parseLines(ROW, ROW.replace('Sam', '"Sam'), ROW);
    expect(error).toEqual({ kind: 'unbalancedQuote', rowNumber: 3 });
  });

  test('a duplicate column is reported with its label', () => {
    const { error } = parseSleepLog(`${HEADER},End\n${ROW},${END}`);
    expect(error).toEqual({ kind: 'duplicateColumn', rowNumber: 1, value: 'end' });
  });

  test('MAX_ROW_COUNT rows are accepted, not counting blank rows', () => {
    const { rows } = parseSleepLog(HEADER + `\n\n${ROW}`.repeat(MAX_ROW_COUNT));
    expect(rows).toHaveLength(20_000);
  });

  test('one row over MAX_ROW_COUNT is refused', () => {
    const { error } = parseSleepLog(HEADER + `\n${ROW}`.repeat(MAX_ROW_COUNT + 1));
    expect(error).toEqual({ kind: 'tooManyRows' });
  });
});
