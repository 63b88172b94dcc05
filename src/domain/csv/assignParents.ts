import { mapParents, PARENTS, type Parent } from '../session';
import { normalizeName, type ParentNames } from '../settings';
import type { RejectedRow, SessionRow } from './importTypes';

const OTHER_PARENT: Record<Parent, Parent> = { A: 'B', B: 'A' };

export interface Assignment {
  /** The name in the file. May be empty. */
  nameInFile: string;
  parent: Parent;
  rowCount: number;
}

/** A row whose `parent` is a parent of the household, whatever its `parent` cell says. */
export type AssignedRow = SessionRow & { parent: Parent };

interface AssignedRows {
  assignedRows: AssignedRow[];
  unassignedRows: RejectedRow[];
  assignments: Assignment[];
}

function countAssignments(rows: AssignedRow[]): Assignment[] {
  const assignments = new Map<string, Assignment>();
  for (const { parent, name } of rows) {
    const key = `${parent}:${normalizeName(name)}`;
    const assignment = assignments.get(key) ?? { nameInFile: name, parent, rowCount: 0 };
    assignment.rowCount += 1;
    assignments.set(key, assignment);
  }
  return [...assignments.values()].sort(
    (first, second) => PARENTS.indexOf(first.parent) - PARENTS.indexOf(second.parent),
  );
}

/**
 * Assigns each row by its name, or else by its letter. When the matching names show that the file
 * has A and B the other way round, the letters of the remaining rows are swapped too.
 */
export function assignParents(rows: SessionRow[], names: ParentNames): AssignedRows {
  const normalizedNames = mapParents((parent) => normalizeName(names[parent]));
  const findParentByName = ({ name }: SessionRow): Parent | undefined =>
    PARENTS.find((parent) => normalizedNames[parent] === normalizeName(name));

  const matchedRows = rows.filter((row) => row.parent && findParentByName(row));
  const swappedRows = matchedRows.filter((row) => row.parent !== findParentByName(row));
  const areLettersSwapped = swappedRows.length > matchedRows.length / 2;

  const assignedRows: AssignedRow[] = [];
  const unassignedRows: RejectedRow[] = [];
  for (const row of rows) {
    const parentByLetter = row.parent && areLettersSwapped ? OTHER_PARENT[row.parent] : row.parent;
    const parent = findParentByName(row) ?? parentByLetter;
    if (parent) assignedRows.push({ ...row, parent });
    else unassignedRows.push({ rowNumber: row.rowNumber, kind: 'unknownParent', value: row.name });
  }
  return { assignedRows, unassignedRows, assignments: countAssignments(assignedRows) };
}
