import { useShallow } from 'zustand/react/shallow';

import { getParentNames, type ParentNames } from '../../domain/settings';
import { useAppState } from '../AppContext';

export function useParentNames(): ParentNames {
  return useAppState(useShallow((state) => getParentNames(state.settings)));
}
