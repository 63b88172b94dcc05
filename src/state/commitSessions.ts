import type { StoreApi } from 'zustand/vanilla';

import type { SleepSession } from '../domain/session';
import type { StorageInstances } from '../ports';
import { saveValue } from '../storage/saveValue';
import type { AppState } from './appState';
import { commitChange, type ChangeNotices } from './commitChange';

/** Replaces the session list in storage and then in memory. Returns false when the write failed. */
export function commitSessions(
  store: StoreApi<AppState>,
  storage: StorageInstances,
  sessions: SleepSession[],
  nowMs: number,
  notices?: ChangeNotices,
): boolean {
  const persist = (): void => saveValue(storage, 'sessions', sessions);
  return commitChange(store, nowMs, { persist, nextState: { sessions }, ...notices });
}
