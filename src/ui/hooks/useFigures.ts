import { useMemo } from 'react';

import { calculateFigures, type HouseholdFigures } from '../../domain/calculateFigures';
import { useAppState } from '../AppContext';

export function useFigures(): HouseholdFigures {
  const sessions = useAppState((state) => state.sessions);
  const targetMinutes = useAppState((state) => state.settings.targetMinutes);
  const nowMs = useAppState((state) => state.nowMs);
  return useMemo(
    () => calculateFigures(sessions, targetMinutes, nowMs),
    [sessions, targetMinutes, nowMs],
  );
}
