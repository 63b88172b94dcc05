import Papa from 'papaparse';

import { COLUMNS, MAX_ROW_COUNT, type Column } from './csvFormat';
import type { ImportError } from './importTypes';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is searched for in this many leading characters. */
const HEADER_SEARCH_LENGTH = 10_000;
/** `fastMode` splits the whole text into lines before the row limit can abort the parse. */
const PARSER_OPTIONS = { newline: '\n', fastMode: false } as const;

/** The trimmed cells of a row. A cell that the row or the file lacks is an empty string. */
export interface TableRow extends Record<Column, string> {
  rowNumber: number;
  hasFewerCellsThanHeader: boolean;
}

type ParsedTable = { rows: TableRow[] } | { error: ImportError };

interface Header {
  delimiter: string;
  rowNumber: number;
  /** In lower case. */
  labels: string[];
}

function normalizeLabels(cells: string[]): string[] {
  return cells.map((cell) => cell.trim().toLowerCase());
}

function hasRequiredLabels(labels: string[]): boolean {
  const hasParentLabel = labels.includes('parent') || labels.includes('name');
  return hasParentLabel && labels.includes('start') && labels.includes('end');
}

/** Papa Parse guesses the delimiter from the first rows, which fails below a title. */
function findHeader(text: string): Header | undefined {
  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH);
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(leadingText, { ...PARSER_OPTIONS, delimiter });
    for (const [index, labels] of data.map(normalizeLabels).entries()) {
      if (hasRequiredLabels(labels)) return { delimiter, rowNumber: index + 1, labels };
    }
  }
  return undefined;
}

function createTableRow(cells: string[], rowNumber: number, { labels }: Header): TableRow {
  const getCell = (column: Column): string => cells[labels.indexOf(column)]?.trim() ?? '';
  return {
    rowNumber,
    hasFewerCellsThanHeader: labels.slice(cells.length).some((label) => label !== ''),
    parent: getCell('parent'),
    name: getCell('name'),
    start: getCell('start'),
    end: getCell('end'),
    duration: getCell('duration'),
  };
}

/** False for a blank row, and for the repeated header of concatenated files. */
function isDataRow(cells: string[], header: Header): boolean {
  const labels = normalizeLabels(cells);
  const isRepeatedHeader = header.labels.every((label, index) => label === labels[index]);
  return !isRepeatedHeader && labels.some((label) => label !== '');
}

function parseRows(text: string, header: Header): ParsedTable {
  const rows: TableRow[] = [];
  let error: ImportError | undefined;
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    ...PARSER_OPTIONS,
    delimiter: header.delimiter,
    step({ data: cells, errors }, parser) {
      rowNumber += 1;
      if (rowNumber <= header.rowNumber) return;
      if (isDataRow(cells, header)) rows.push(createTableRow(cells, rowNumber, header));
      // An unbalanced quote merges the following rows into one cell.
      if (errors.length > 0) error = { kind: 'unbalancedQuote', rowNumber };
      if (rows.length > MAX_ROW_COUNT) error = { kind: 'tooManyRows' };
      if (error) parser.abort();
    },
  });
  if (error) return { error };
  return rows.length > 0 ? { rows } : { error: { kind: 'noRows' } };
}

/** Returns the non-blank rows below the header of the CSV `text`. */
export function parseTable(text: string): ParsedTable {
  if (text.includes('\0')) return { error: { kind: 'notText' } };
  if (text.trim() === '') return { error: { kind: 'empty' } };

  const normalizedText = text.replace(/\r\n?/g, '\n');
  const header = findHeader(normalizedText);
  if (!header) return { error: { kind: 'noHeader' } };

  const { labels, rowNumber } = header;
  const duplicate = COLUMNS.find((column) => labels.indexOf(column) !== labels.lastIndexOf(column));
  if (duplicate) return { error: { kind: 'duplicateColumn', rowNumber, value: duplicate } };
  return parseRows(normalizedText, header);
}
