import type { StoreApi } from 'zustand/vanilla';

import { createNotice, type AppState, type NoticeContent } from './appState';

export interface ChangeNotices {
  successNotice?: NoticeContent;
  failureNotice?: NoticeContent;
}

interface Change extends ChangeNotices {
  /** Writes to storage. Throws on failure. */
  persist(): void;
  nextState: Partial<AppState>;
}

/**
 * The only write path: persists first and updates memory afterwards. Every write replaces the
 * notice, which cancels a pending Undo. Returns false when the write failed.
 */
export function commitChange(
  store: StoreApi<AppState>,
  nowMs: number,
  { persist, nextState, successNotice, failureNotice = { kind: 'saveFailed' } }: Change,
): boolean {
  try {
    // Without loaded data, a write would replace the stored values with the empty initial state.
    const { loadStatus } = store.getState();
    if (loadStatus !== 'loaded') throw new Error(`Cannot write while loadStatus=${loadStatus}`);
    persist();
  } catch {
    store.setState({ nowMs, notice: createNotice(failureNotice, nowMs) });
    return false;
  }
  const notice = successNotice ? createNotice(successNotice, nowMs) : null;
  store.setState({ ...nextState, nowMs, notice });
  return true;
}
