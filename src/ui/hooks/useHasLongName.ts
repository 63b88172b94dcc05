import { PARENTS } from '../../domain/session';
import { useParentNames } from './useParentNames';

const MAX_SHORT_NAME_LENGTH = 8;

/** True when either name needs a smaller text size. Both get it, so that neither stands out. */
export function useHasLongName(): boolean {
  const names = useParentNames();
  return PARENTS.some((parent) => [...names[parent]].length > MAX_SHORT_NAME_LENGTH);
}
