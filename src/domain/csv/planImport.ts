import { RETENTION_MS } from '../purgeSessions';
import {
  getOccupiedRange,
  mapParents,
  MAX_SESSION_MS,
  toDraft,
  type SessionDraft,
  type SleepSession,
} from '../session';
import type { ParentNames } from '../settings';
import { floorToMinutes, type TimeRange } from '../timeRange';
import { isRunningTooLong, validateTimes } from '../validateSession';
import { assignParents, type AssignedRow, type Assignment } from './assignParents';
import { createRangeIndex, type RangeIndex } from './createRangeIndex';
import { fitRange } from './fitRange';
import type { ImportRow, RejectedRow } from './importTypes';

/** Each row is counted once: as new, present, expired or rejected. */
export interface ImportPlan {
  newDrafts: SessionDraft[];
  presentCount: number;
  expiredCount: number;
  /** In file order. */
  rejectedRows: RejectedRow[];
  /** Covers every row with readable times and a known parent, new or not. */
  assignments: Assignment[];
}

/** The range of a stored session, or of the accepted row that has `rowNumber`. */
type OccupiedRange = TimeRange & { rowNumber?: number };

/** Separate indexes, so that inserting an accepted range never shifts the stored ones. */
type ParentIndexes = Record<'stored' | 'accepted', RangeIndex<OccupiedRange>>;

function getMinuteKey({ parent, startMs, endMs }: SessionDraft): string {
  return `${parent}:${floorToMinutes(startMs)}:${endMs === null ? '' : floorToMinutes(endMs)}`;
}

function isExpired({ startMs, endMs }: SessionDraft, nowMs: number): boolean {
  return (endMs ?? startMs + MAX_SESSION_MS) < nowMs - RETENTION_MS;
}

function validateRowTimes(row: AssignedRow, nowMs: number): RejectedRow | null {
  // A stored session can run past MAX_SESSION_MS and still counts in the totals.
  const kind = isRunningTooLong(row, nowMs) ? null : validateTimes(row, nowMs);
  const value = kind === 'startInFuture' ? row.startText : row.endText;
  return kind && { rowNumber: row.rowNumber, kind, value };
}

/** Of two overlapping rows, the one that ends first is accepted; of two running, the later one. */
function compareByPriority(first: AssignedRow, second: AssignedRow): number {
  if (first.endMs === second.endMs) return second.startMs - first.startMs;
  return getOccupiedRange(first).endMs - getOccupiedRange(second).endMs;
}

function findEarliestOverlap(indexes: ParentIndexes, range: TimeRange): OccupiedRange | undefined {
  const stored = indexes.stored.findOverlap(range);
  const accepted = indexes.accepted.findOverlap(range);
  if (!stored || !accepted) return stored ?? accepted;
  return stored.startMs < accepted.startMs ? stored : accepted;
}

function rejectOverlap({ rowNumber, startText }: AssignedRow, other: OccupiedRange): RejectedRow {
  return other.rowNumber === undefined
    ? { rowNumber, kind: 'overlapsStored', value: startText }
    : { rowNumber, kind: 'overlapsRow', value: startText, otherRowNumber: other.rowNumber };
}

/** Decides what importing `rows` adds to `sessions`. No new draft overlaps a session or a draft. */
export function planImport(
  rows: ImportRow[],
  sessions: SleepSession[],
  names: ParentNames,
  nowMs: number,
): ImportPlan {
  const sessionRows = rows.filter((row) => 'startMs' in row);
  const { assignedRows, unassignedRows, assignments } = assignParents(sessionRows, names);
  const rejectedRows = [...rows.filter((row) => 'kind' in row), ...unassignedRows];
  const plan: ImportPlan = {
    newDrafts: [],
    presentCount: 0,
    expiredCount: 0,
    rejectedRows,
    assignments,
  };

  const storedDrafts = sessions.map(toDraft);
  const storedKeys = new Set(storedDrafts.map(getMinuteKey));
  const indexes = mapParents<ParentIndexes>((parent) => ({
    stored: createRangeIndex(
      storedDrafts.filter((draft) => draft.parent === parent).map(getOccupiedRange),
    ),
    accepted: createRangeIndex([]),
  }));

  function planRowByOverlap(row: AssignedRow): void {
    const { parent, rowNumber } = row;
    const fit = fitRange(getOccupiedRange(row), (range) =>
      findEarliestOverlap(indexes[parent], range),
    );
    if (fit.kind === 'duplicate') {
      plan.presentCount += 1;
    } else if (fit.kind === 'overlap') {
      rejectedRows.push(rejectOverlap(row, fit.other));
    } else {
      const { startMs, endMs } = fit.range;
      indexes[parent].accepted.insertRange({ startMs, endMs, rowNumber });
      plan.newDrafts.push({ parent, startMs, endMs: row.endMs === null ? null : endMs });
    }
  }

  for (const row of assignedRows.sort(compareByPriority)) {
    const timeError = validateRowTimes(row, nowMs);
    if (storedKeys.has(getMinuteKey(row))) plan.presentCount += 1;
    else if (timeError) rejectedRows.push(timeError);
    else if (isExpired(row, nowMs)) plan.expiredCount += 1;
    else planRowByOverlap(row);
  }
  rejectedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  return plan;
}
