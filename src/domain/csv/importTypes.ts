import type { Parent } from '../session';
import type { TimeErrorKind } from '../validateSession';

/** A reason to refuse the whole file. */
export type ImportError =
  | {
      kind: 'readFailed' | 'tooLarge' | 'tooManyRows' | 'empty' | 'notText' | 'noHeader' | 'noRows';
    }
  | { kind: 'unbalancedQuote'; rowNumber: number }
  | { kind: 'duplicateColumn' | 'undecodableName'; rowNumber: number; value: string };

export type TimestampErrorKind =
  | 'invalidTimestamp'
  | 'missingTimeOfDay'
  | 'ambiguousDate'
  | 'repeatedLocalTime'
  | 'skippedLocalTime';

/** A reason to leave out one row. `value` is the text of the cell at fault. */
export type RowError =
  | { kind: 'truncated' | 'missingStart' | 'missingEnd' }
  | { kind: TimestampErrorKind | TimeErrorKind | 'unknownParent' | 'overlapsStored'; value: string }
  | { kind: 'overlapsRow'; value: string; otherRowNumber: number };

/** `rowNumber` is 1-based and counts title, header and blank rows, as a spreadsheet does. */
export type RejectedRow = RowError & { rowNumber: number };

export interface SessionRow {
  rowNumber: number;
  /** The `parent` cell. Null when it is neither A nor B. */
  parent: Parent | null;
  name: string;
  startMs: number;
  endMs: number | null;
  startText: string;
  endText: string;
}

export type ImportRow = SessionRow | RejectedRow;
