import type { KeyValueStore } from '../ports';
import type { StorageKey } from './saveValue';

/**
 * Copies `rawValue` to the first free key of the form `quarantine.<key>.<index>`, unless one of
 * those keys already holds it. Throws when the write fails.
 */
export function quarantineValue(store: KeyValueStore, key: StorageKey, rawValue: string): void {
  for (let index = 0; ; index += 1) {
    const quarantineKey = `quarantine.${key}.${index}`;
    const existingValue = store.getString(quarantineKey);
    if (existingValue === rawValue) return;
    if (existingValue === undefined) return store.setString(quarantineKey, rawValue);
  }
}
