import { selectValidSessions } from '../domain/selectValidSessions';
import type { SleepSession } from '../domain/session';
import {
  DEFAULT_SETTINGS,
  SCHEMA_VERSION,
  settingsSchema,
  type Settings,
} from '../domain/settings';
import type { StorageInstances } from '../ports';
import { parseJson, readValue, type StoredValue } from './readValue';

/** What can be used of one stored value, and what is wrong with it. */
export interface Inspection<Value> {
  value: Value;
  /** The JSON in the main instance, when that is valid as it is. */
  intactJson: string | undefined;
  /** The raw values to quarantine. */
  damagedValues: string[];
  isFromBackup: boolean;
  /** True when part of the stored value is missing from `value`. */
  isIncomplete: boolean;
}

export interface StoredDataInspection {
  settings: Inspection<Settings>;
  sessions: Inspection<SleepSession[]>;
  /** The number of rejected session records, or null when the log is too damaged to count them. */
  invalidSessionCount: number | null;
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function createInspection<Value>(
  { source, unparsableValues }: StoredValue<unknown>,
  value: Value,
  isSourceValid: boolean,
): Inspection<Value> {
  const isIncomplete = source ? !isSourceValid : unparsableValues.length > 0;
  return {
    value,
    intactJson: source?.instance === 'main' && isSourceValid ? source.rawValue : undefined,
    damagedValues:
      source && !isSourceValid ? [...unparsableValues, source.rawValue] : unparsableValues,
    isFromBackup: source?.instance === 'backup',
    isIncomplete,
  };
}

/** Extracts the complete records of damaged JSON. A record is flat and contains no free text. */
function salvageRecords(rawValue: string): unknown[] {
  return (rawValue.match(/\{[^{}]*\}/g) ?? []).map(parseJson);
}

/**
 * Sessions salvaged from an unparsable main value replace their copies in the backup, which is
 * stale after a failed backup write.
 */
function collectRecords({ source, unparsableValues }: StoredValue<unknown[]>): unknown[] {
  const salvagedSessions = selectValidSessions(unparsableValues.flatMap(salvageRecords));
  const salvagedIds = new Set<unknown>(salvagedSessions.map(({ id }) => id));
  const isSalvaged = (record: unknown): boolean => isObject(record) && salvagedIds.has(record.id);
  return [...salvagedSessions, ...(source?.value ?? []).filter((record) => !isSalvaged(record))];
}

/** Reads and validates the stored data without writing. Throws when a read fails. */
export function inspectStoredData(
  storage: StorageInstances,
): StoredDataInspection | 'newerVersion' {
  const storedSettings = readValue(storage, 'settings', isObject);
  const schemaVersion = storedSettings.source?.value.schemaVersion;
  if (typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION) return 'newerVersion';
  const { data: settings, success } = settingsSchema.safeParse(storedSettings.source?.value);

  const storedSessions = readValue(storage, 'sessions', Array.isArray);
  const records = collectRecords(storedSessions);
  const sessions = selectValidSessions(records);
  const invalidCount = records.length - sessions.length;
  const isCountUnknown = !storedSessions.source && storedSessions.unparsableValues.length > 0;

  return {
    settings: createInspection(storedSettings, settings ?? DEFAULT_SETTINGS, success),
    sessions: createInspection(storedSessions, sessions, invalidCount === 0),
    invalidSessionCount: isCountUnknown ? null : invalidCount,
  };
}
