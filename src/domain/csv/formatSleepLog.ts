import { formatRFC3339 } from 'date-fns/formatRFC3339';
import Papa from 'papaparse';

import { formatHoursMinutes } from '../formatDuration';
import { toDraft, type SleepSession } from '../session';
import { compareByStart } from '../sessionList';
import type { ParentNames } from '../settings';
import { floorToMinutes } from '../timeRange';
import { COLUMNS } from './csvFormat';
import { escapeName } from './escapeName';

const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';

function formatTimestamp(instantMs: number): string {
  return formatRFC3339(instantMs, { fractionDigits: 3 });
}

function formatCells(session: SleepSession, names: ParentNames): string[] {
  const { parent, startMs, endMs } = toDraft(session);
  const end = endMs === null ? '' : formatTimestamp(endMs);
  const duration = endMs === null ? '' : formatHoursMinutes(floorToMinutes(endMs - startMs));
  return [parent, escapeName(names[parent]), formatTimestamp(startMs), end, duration];
}

/** Returns the CSV text of `sessions`, oldest first, with times in the local zone. */
export function formatSleepLog(sessions: SleepSession[], names: ParentNames): string {
  const rows = [...sessions].sort(compareByStart).map((session) => formatCells(session, names));
  const csv = Papa.unparse([[...COLUMNS], ...rows], {
    newline: NEWLINE,
    // Some spreadsheets also split unquoted text at a semicolon or a tab.
    quotes: (cell: string) => /[;\t]/.test(cell),
  });
  return BYTE_ORDER_MARK + csv + NEWLINE;
}
