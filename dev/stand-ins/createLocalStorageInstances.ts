import type { KeyValueStore, StorageInstances } from '../../src/ports';

const BACKUP_PREFIX = 'backup.';

function createLocalStorageStore(isBackup: boolean): KeyValueStore {
  const prefix = isBackup ? BACKUP_PREFIX : '';
  return {
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    clearAll() {
      for (const key of Object.keys(localStorage)) {
        if (key.startsWith(BACKUP_PREFIX) === isBackup) localStorage.removeItem(key);
      }
    },
  };
}

/** The main instance has the same keys and JSON as on the phone. */
export function createLocalStorageInstances(): StorageInstances {
  return { main: createLocalStorageStore(false), backup: createLocalStorageStore(true) };
}
