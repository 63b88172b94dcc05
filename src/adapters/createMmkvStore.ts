import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../ports';

// Longer than the file that clearAll leaves, which is one memory page of at most 16 KiB.
const FILLER_LENGTH = 32 * 1024;

/** MMKV's clearAll resets the content length and leaves the previous bytes in the file. */
function overwriteResidualBytes(instance: MMKV): void {
  try {
    instance.set('filler', '0'.repeat(FILLER_LENGTH));
  } catch {
    // The keys are already removed, so a full disk must not report the erase as failed.
  }
  instance.clearAll();
}

/** Opens the instance `id` on first use. A failure to open throws from that call and is retried. */
export function createMmkvStore(id: string): KeyValueStore {
  let openInstance: MMKV | undefined;

  function getInstance(): MMKV {
    // Partial recovery of the append-only file could return an outdated value. A discarded file
    // reads as missing, so the value is restored from the other instance.
    openInstance ??= createMMKV({ id, recoveryStrategy: 'discard-on-error' });
    return openInstance;
  }

  return {
    getString: (key) => getInstance().getString(key),
    setString: (key, value) => getInstance().set(key, value),
    clearAll() {
      const instance = getInstance();
      instance.clearAll();
      // MMKV's clearAll does not report a failure.
      if (instance.length > 0) {
        throw new Error(`MMKV instance id=${id} has length=${instance.length} after clearAll`);
      }
      overwriteResidualBytes(instance);
    },
  };
}
