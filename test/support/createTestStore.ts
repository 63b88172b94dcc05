import { createAppStore } from '../../src/state/createAppStore';
import { createFakeDependencies } from './fakes';

/** Returns a real store and the fakes that it runs on. Takes the options of `createFakeDependencies`. */
export function createTestStore(options = {}) {
  const dependencies = createFakeDependencies(options);
  const store = createAppStore(dependencies);
  return { ...dependencies, store, actions: store.actions };
}
