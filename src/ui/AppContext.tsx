import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppDependencies } from '../ports';
import type { AppState } from '../state/appState';
import type { AppActions, AppStore } from '../state/createAppStore';

interface AppContextValue {
  store: AppStore;
  dependencies: AppDependencies;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (!context) throw new Error('useAppContext was called outside AppContext');
  return context;
}

export function useAppState<Selection>(select: (state: AppState) => Selection): Selection {
  return useStore(useAppContext().store, select);
}

export function useActions(): AppActions {
  return useAppContext().store.actions;
}

export function useDependencies(): AppDependencies {
  return useAppContext().dependencies;
}
