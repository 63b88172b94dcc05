import type { StorageInstances } from '../ports';
import type { StorageKey } from './saveValue';

export interface StoredValue<Value> {
  /** The first instance whose value has the expected JSON type, if any. */
  source?: { instance: keyof StorageInstances; rawValue: string; value: Value };
  /** The raw values that were read before `source` and could not be parsed. */
  unparsableValues: string[];
}

/** Returns undefined when `rawValue` is not JSON. */
export function parseJson(rawValue: string): unknown {
  try {
    return JSON.parse(rawValue);
  } catch {
    return undefined;
  }
}

/** Reads `key` from the main instance, or else from the backup. Throws when a read fails. */
export function readValue<Value>(
  storage: StorageInstances,
  key: StorageKey,
  hasExpectedType: (value: unknown) => value is Value,
): StoredValue<Value> {
  const unparsableValues: string[] = [];
  for (const instance of ['main', 'backup'] as const) {
    const rawValue = storage[instance].getString(key);
    if (rawValue === undefined) continue;
    const value = parseJson(rawValue);
    if (hasExpectedType(value)) return { source: { instance, rawValue, value }, unparsableValues };
    unparsableValues.push(rawValue);
  }
  return { unparsableValues };
}
