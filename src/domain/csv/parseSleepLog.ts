import { PARENTS } from '../session';
import { unescapeName } from './escapeName';
import type { ImportError, ImportRow, SessionRow } from './importTypes';
import { inferDateOrder, type DateOrder } from './parseDate';
import { parseTable, type TableRow } from './parseTable';
import { parseTimestamp, type Timestamp } from './parseTimestamp';
import { resolveTimestamp } from './resolveTimestamp';

/** What a UTF-8 decoder substitutes for an invalid byte. */
const REPLACEMENT_CHARACTER = '\uFFFD';

export type ParsedLog = { rows: ImportRow[] } | { error: ImportError };

interface TimestampedRow {
  row: TableRow;
  start: Timestamp | null;
  end: Timestamp | null;
}

function hasOffset(timestamp: Timestamp | null): boolean {
  return typeof timestamp?.time?.offsetMs === 'number';
}

/** A row cut off before `end` would read as running, and one cut off inside it as local time. */
function isTruncated({ row, start, end }: TimestampedRow): boolean {
  return row.hasFewerCellsThanHeader && (row.end === '' || (hasOffset(start) && !hasOffset(end)));
}

/** A `parent` cell that is neither A nor B stands in for an empty `name` cell. */
function parseParentCells(row: TableRow): Pick<SessionRow, 'parent' | 'name'> {
  const parent = PARENTS.find((letter) => letter === row.parent.toUpperCase()) ?? null;
  return { parent, name: unescapeName(row.name || (parent ? '' : row.parent)) };
}

function createImportRow(timestampedRow: TimestampedRow, order: DateOrder | null): ImportRow {
  const { row, start, end } = timestampedRow;
  const { rowNumber, start: startText, end: endText } = row;
  if (isTruncated(timestampedRow)) return { rowNumber, kind: 'truncated' };
  if (startText === '') return { rowNumber, kind: 'missingStart' };
  if (endText === '' && row.duration !== '') return { rowNumber, kind: 'missingEnd' };

  const startMs = resolveTimestamp(start, order);
  if (typeof startMs === 'string') return { rowNumber, kind: startMs, value: startText };
  const endMs = endText === '' ? null : resolveTimestamp(end, order);
  if (typeof endMs === 'string') return { rowNumber, kind: endMs, value: endText };
  return { rowNumber, ...parseParentCells(row), startMs, endMs, startText, endText };
}

/** Parses an exported log, also as a spreadsheet or a person saves it. See docs/csv-format.md. */
export function parseSleepLog(text: string): ParsedLog {
  const table = parseTable(text);
  if ('error' in table) return table;

  // A name that failed to decode matches neither parent, so its rows could go to the wrong one.
  const undecodableRow = table.rows.find(({ name }) => name.includes(REPLACEMENT_CHARACTER));
  if (undecodableRow) {
    const { rowNumber, name } = undecodableRow;
    return { error: { kind: 'undecodableName', rowNumber, value: name } };
  }

  const timestampedRows = table.rows.map((row) => ({
    row,
    start: parseTimestamp(row.start),
    end: parseTimestamp(row.end),
  }));
  const timestamps = timestampedRows.flatMap(({ start, end }) => [start, end]);
  const order = inferDateOrder(timestamps.flatMap((timestamp) => timestamp?.date ?? []));
  return { rows: timestampedRows.map((row) => createImportRow(row, order)) };
}
