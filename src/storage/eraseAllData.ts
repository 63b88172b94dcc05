import type { StorageInstances } from '../ports';

/**
 * Clears the backup first: after an interruption in the other order, the next launch would restore
 * the erased data from it. Throws when either instance cannot be cleared.
 */
export function eraseAllData({ main, backup }: StorageInstances): void {
  backup.clearAll();
  main.clearAll();
}
