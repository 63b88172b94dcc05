import { MAX_ROW_COUNT } from '../../domain/csv/csvFormat';
import { getImportErrorMessage, getRejectedRowMessage } from './importMessages';

test.each([
  'invalidTimestamp',
  'missingTimeOfDay',
  'ambiguousDate',
  'repeatedLocalTime',
  'skippedLocalTime',
  'unknownParent',
  'startInFuture',
  'endInFuture',
  'endNotAfterStart',
  'tooLong',
  'overlapsStored',
  'overlapsRow',
])('the message for %s contains the row and the value', (kind) => {
  const message = getRejectedRowMessage({
    kind,
    rowNumber: 7,
    value: '02/01/27',
    otherRowNumber: 3,
  });
  expect(message).toMatch(/^Row 7: .*"02\/01\/27"/);
});

test.each(['duplicateColumn', 'undecodableName'])(
  'the message for %s contains the row and the value',
  (kind) => {
    const message = getImportErrorMessage({ kind, rowNumber: 7, value: 'end' });
    expect(message).toMatch(/row 7/i);
    expect(message).toContain('"end"');
  },
);

test('a long value is shortened at a code point boundary', () => {
  const row = { kind: 'invalidTimestamp', rowNumber: 7, value: '😴'.repeat(41) };
  expect(getRejectedRowMessage(row)).toContain(`"${'😴'.repeat(40)}…"`);
});

test('the message for tooManyRows states MAX_ROW_COUNT', () => {
  expect(getImportErrorMessage({ kind: 'tooManyRows' })).toContain(
    MAX_ROW_COUNT.toLocaleString('en'),
  );
});
