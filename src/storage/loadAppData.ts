import { purgeSessions } from '../domain/purgeSessions';
import type { SleepSession } from '../domain/session';
import type { Settings } from '../domain/settings';
import type { StorageInstances } from '../ports';
import { inspectStoredData, type Inspection, type StoredDataInspection } from './inspectStoredData';
import { quarantineValue } from './quarantineValue';
import { saveValue, updateBackup, type StorageKey } from './saveValue';

const STORAGE_KEYS: StorageKey[] = ['sessions', 'settings'];

export interface RecoveryReport {
  validSessionCount: number;
  /** Null when the log is too damaged to count its invalid records. */
  invalidSessionCount: number | null;
  wasBackupUsed: boolean;
  wereSettingsReset: boolean;
}

export type LoadResult =
  | {
      loadStatus: 'loaded';
      settings: Settings;
      sessions: SleepSession[];
      recovery: RecoveryReport | null;
    }
  | { loadStatus: 'failed' | 'newerVersion' };

function needsRepair({ damagedValues, isFromBackup }: Inspection<unknown>): boolean {
  return damagedValues.length > 0 || isFromBackup;
}

/** Quarantines every damaged value before it overwrites any. Throws when a main write fails. */
function repairStorage(storage: StorageInstances, inspection: StoredDataInspection): void {
  for (const key of STORAGE_KEYS) {
    for (const rawValue of inspection[key].damagedValues) {
      quarantineValue(storage.main, key, rawValue);
    }
  }
  for (const key of STORAGE_KEYS) {
    const { value, intactJson } = inspection[key];
    if (needsRepair(inspection[key])) saveValue(storage, key, value);
    else if (intactJson !== undefined) updateBackup(storage, key, intactJson);
  }
}

function createRecoveryReport(inspection: StoredDataInspection): RecoveryReport | null {
  const { settings, sessions, invalidSessionCount } = inspection;
  if (!needsRepair(settings) && !needsRepair(sessions)) return null;
  return {
    validSessionCount: sessions.value.length,
    invalidSessionCount,
    wasBackupUsed: settings.isFromBackup || sessions.isFromBackup,
    wereSettingsReset: settings.isIncomplete,
  };
}

/** Returns the sessions that are stored afterwards. After a failed write, that is all of them. */
function purgeStoredSessions(
  storage: StorageInstances,
  sessions: SleepSession[],
  nowMs: number,
): SleepSession[] {
  const retained = purgeSessions(sessions, nowMs);
  try {
    if (retained !== sessions) saveValue(storage, 'sessions', retained);
    return retained;
  } catch {
    return sessions;
  }
}

export function loadAppData(storage: StorageInstances, nowMs: number): LoadResult {
  try {
    const inspection = inspectStoredData(storage);
    if (inspection === 'newerVersion') return { loadStatus: 'newerVersion' };
    repairStorage(storage, inspection);
    return {
      loadStatus: 'loaded',
      settings: inspection.settings.value,
      sessions: purgeStoredSessions(storage, inspection.sessions.value, nowMs),
      recovery: createRecoveryReport(inspection),
    };
  } catch {
    return { loadStatus: 'failed' };
  }
}
