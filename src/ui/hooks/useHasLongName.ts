import { PARENTS } from '../../domain/session';
import { getParentNames } from '../../domain/settings';
import { useAppState } from '../AppContext';

const MAX_SHORT_NAME_LENGTH = 8;

/** True when either name needs a smaller text size. Both get it, so that neither stands out. */
export function useHasLongName(): boolean {
  return useAppState(({ settings }) => {
    const names = getParentNames(settings);
    return PARENTS.some((parent) => [...names[parent]].length > MAX_SHORT_NAME_LENGTH);
  });
}
