import { useShallow } from 'zustand/react/shallow';

import { mapParents } from '../../domain/session';
import { getParentNames, type ParentNames } from '../../domain/settings';
import { useAppState } from '../AppContext';
import { isolateName } from '../isolateName';

/** Returns the names for display. They can differ from the stored ones by control characters. */
export function useParentNames(): ParentNames {
  const names = useAppState(useShallow((state) => getParentNames(state.settings)));
  return mapParents((parent) => isolateName(names[parent]));
}
