import type { StorageInstances } from '../ports';

export type StorageKey = 'settings' | 'sessions';

/** Brings the backup of `key` up to date. A failure is ignored: the next launch repeats it. */
export function updateBackup({ backup }: StorageInstances, key: StorageKey, json: string): void {
  try {
    backup.setString(key, json);
  } catch {
    // The main instance alone decides whether a write succeeded.
  }
}

/** Writes `value` to the main instance and then to the backup. Throws when the main write fails. */
export function saveValue(storage: StorageInstances, key: StorageKey, value: unknown): void {
  const json = JSON.stringify(value);
  storage.main.setString(key, json);
  updateBackup(storage, key, json);
}
