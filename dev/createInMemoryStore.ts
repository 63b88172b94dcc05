import type { KeyValueStore } from '../src/ports';

export interface InMemoryStore extends KeyValueStore {
  values: Map<string, string>;
  failsReads: boolean;
  failsWrites: boolean;
}

export function createInMemoryStore(initialValues: Record<string, string> = {}): InMemoryStore {
  const store: InMemoryStore = {
    values: new Map(Object.entries(initialValues)),
    failsReads: false,
    failsWrites: false,
    getString(key) {
      if (store.failsReads) throw new Error(`Simulated read failure for key=${key}`);
      return store.values.get(key);
    },
    setString(key, value) {
      if (store.failsWrites) throw new Error(`Simulated write failure for key=${key}`);
      store.values.set(key, value);
    },
    clearAll() {
      if (store.failsWrites) throw new Error('Simulated failure of clearAll');
      store.values.clear();
    },
  };
  return store;
}
