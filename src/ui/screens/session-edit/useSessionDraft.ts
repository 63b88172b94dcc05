import { useMemo, useState } from 'react';

import { applyPickedDay, applyPickedEndTime, getTimeOfDay } from '../../../domain/applyPickedTime';
import { createDefaultDraft } from '../../../domain/createDefaultDraft';
import {
  keepStoredOccurrence,
  moveDraftStart,
  moveDraftStartDay,
} from '../../../domain/moveDraftStart';
import { toDraft, type Parent, type SessionDraft } from '../../../domain/session';
import { findSession, removeSession } from '../../../domain/sessionList';
import { snapToNeighbours } from '../../../domain/snapToNeighbours';
import { MINUTE_MS } from '../../../domain/timeRange';
import {
  isRunningTooLong,
  validateSession,
  type SessionError,
} from '../../../domain/validateSession';
import { useAppContext, useAppState } from '../../AppContext';
import type { RouteParams } from '../../routes';

export interface PickerTarget {
  field: 'start' | 'end';
  mode: 'date' | 'time';
}

interface SessionDraftForm {
  draft: SessionDraft;
  error: SessionError | null;
  /** The instant that the end pickers start from. It is set even while the end is empty. */
  suggestedEndMs: number;
  selectParent(parent: Parent): void;
  applyPickedValue(target: PickerTarget, pickedMs: number): void;
  toggleRunning(): void;
}

export function useSessionDraft({
  sessionId,
  parent: initialParent = 'A',
}: RouteParams['SessionEdit']): SessionDraftForm {
  const { store } = useAppContext();
  const nowMs = useAppState((state) => state.nowMs);
  // Read once: after a save, the live list would make the closing form overlap itself.
  const [{ session, otherSessions, openedMs, targetMinutes }] = useState(() => {
    const state = store.getState();
    return {
      session: findSession(state.sessions, sessionId),
      otherSessions: removeSession(state.sessions, sessionId),
      openedMs: state.nowMs,
      targetMinutes: state.settings.targetMinutes,
    };
  });
  const [parent, selectParent] = useState(session?.parent ?? initialParent);
  const [editedTimes, setEditedTimes] = useState<Omit<SessionDraft, 'parent'>>();
  const [clearedEndMs, setClearedEndMs] = useState<number>();

  // Until a time is edited, the default times of a new session follow the selected parent.
  const initialDraft = useMemo(
    () => (session ? toDraft(session) : createDefaultDraft(otherSessions, parent, openedMs)),
    [session, otherSessions, parent, openedMs],
  );
  const { startMs, endMs } = editedTimes ?? initialDraft;
  const pickedDraft = { parent, startMs, endMs };
  const draft = snapToNeighbours(pickedDraft, initialDraft, otherSessions);
  const error = validateSession(draft, otherSessions, nowMs);
  const suggestedEndMs =
    endMs ??
    clearedEndMs ??
    (isRunningTooLong(draft, nowMs) ? startMs + targetMinutes * MINUTE_MS : nowMs);

  function pickStart(mode: PickerTarget['mode'], pickedMs: number): SessionDraft {
    if (mode === 'date') return moveDraftStartDay(pickedDraft, pickedMs, nowMs);
    const movedDraft = moveDraftStart(pickedDraft, getTimeOfDay(pickedMs), nowMs);
    return session ? keepStoredOccurrence(movedDraft, initialDraft.startMs, nowMs) : movedDraft;
  }

  function pickEnd(mode: PickerTarget['mode'], pickedMs: number): SessionDraft {
    const pickedEndMs =
      mode === 'date'
        ? applyPickedDay(suggestedEndMs, pickedMs)
        : applyPickedEndTime(draft, getTimeOfDay(pickedMs));
    return { ...pickedDraft, endMs: pickedEndMs };
  }

  function applyPickedValue({ field, mode }: PickerTarget, pickedMs: number): void {
    setEditedTimes(field === 'start' ? pickStart(mode, pickedMs) : pickEnd(mode, pickedMs));
  }

  function toggleRunning(): void {
    setClearedEndMs(endMs ?? undefined);
    setEditedTimes({ startMs, endMs: endMs === null ? suggestedEndMs : null });
  }

  return { draft, error, suggestedEndMs, selectParent, applyPickedValue, toggleRunning };
}
