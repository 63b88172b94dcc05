import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';
import type { AppDependencies } from '../ports';
import { eraseAllData } from '../storage/eraseAllData';
import { loadAppData } from '../storage/loadAppData';
import { saveValue } from '../storage/saveValue';
import { selectActiveNotice, type AppState } from './appState';
import { commitChange } from './commitChange';
import { createSessionActions, type SessionActions } from './createSessionActions';
import { createTransferActions, type TransferActions } from './createTransferActions';

export type StoreDependencies = Pick<
  AppDependencies,
  'storage' | 'clock' | 'deviceLocale' | 'display' | 'fileTransfer' | 'generateId'
>;

export interface AppActions extends SessionActions, TransferActions {
  /** Returns false when the write failed. Throws when `changes` gives invalid settings. */
  saveSettings(changes: Partial<Settings>): boolean;
  /** Returns false when the data could not be erased. */
  eraseData(): boolean;
  retryLoad(): void;
  dismissRecovery(): void;
  refreshTime(): void;
  /** Also reads the locale and the text size, which can change while the app is in the background. */
  refreshDeviceState(): void;
}

export interface AppStore extends StoreApi<AppState> {
  actions: AppActions;
}

const EMPTY_DATA = { settings: DEFAULT_SETTINGS, sessions: [], recovery: null };

/** Loads the stored data synchronously, so that the first frame is complete. */
export function createAppStore(dependencies: StoreDependencies): AppStore {
  const { storage, clock, deviceLocale, display, fileTransfer } = dependencies;

  function readDeviceState(): Pick<AppState, 'nowMs' | 'locale' | 'fontScale'> {
    return {
      nowMs: clock.getNowMs(),
      locale: deviceLocale.getPreferences(),
      fontScale: display.getFontScale(),
    };
  }

  function loadState(): AppState {
    const deviceState = readDeviceState();
    const loadResult = loadAppData(storage, deviceState.nowMs);
    return { ...EMPTY_DATA, ...loadResult, ...deviceState, notice: null };
  }

  function deleteTemporaryFiles(): void {
    try {
      fileTransfer.deleteTemporaryFiles();
    } catch {
      // The next launch repeats the deletion.
    }
  }

  const store = createStore<AppState>(loadState);
  deleteTemporaryFiles();

  const actions: AppActions = {
    ...createSessionActions(store, dependencies),
    ...createTransferActions(store, dependencies),

    saveSettings(changes) {
      const settings = settingsSchema.parse({ ...store.getState().settings, ...changes });
      const persist = (): void => saveValue(storage, 'settings', settings);
      return commitChange(store, clock.getNowMs(), { persist, nextState: { settings } });
    },

    eraseData() {
      const persist = (): void => eraseAllData(storage);
      const isErased = commitChange(store, clock.getNowMs(), { persist, nextState: EMPTY_DATA });
      if (isErased) deleteTemporaryFiles();
      return isErased;
    },

    retryLoad() {
      store.setState(loadState());
    },

    dismissRecovery() {
      store.setState({ recovery: null });
    },

    refreshTime() {
      const nowMs = clock.getNowMs();
      store.setState({ nowMs, notice: selectActiveNotice(store.getState().notice, nowMs) });
    },

    refreshDeviceState() {
      const deviceState = readDeviceState();
      const notice = selectActiveNotice(store.getState().notice, deviceState.nowMs);
      store.setState({ ...deviceState, notice });
    },
  };

  return { ...store, actions };
}
