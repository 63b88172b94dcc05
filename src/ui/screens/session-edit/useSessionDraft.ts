import { useState } from 'react';

import {
  applyPickedDay,
  applyPickedEndTime,
  getTimeOfDay,
  moveDraftStart,
} from '../../../domain/applyPickedTime';
import { createDefaultDraft } from '../../../domain/createDefaultDraft';
import { toDraft, type Parent, type SessionDraft } from '../../../domain/session';
import { findSession, removeSession } from '../../../domain/sessionList';
import { snapToNeighbours } from '../../../domain/snapToNeighbours';
import { MINUTE_MS } from '../../../domain/timeRange';
import { validateSession, type SessionError } from '../../../domain/validateSession';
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
  const initialDraft = session
    ? toDraft(session)
    : createDefaultDraft(otherSessions, parent, openedMs);
  const { startMs, endMs } = editedTimes ?? initialDraft;
  const draft = snapToNeighbours({ parent, startMs, endMs }, initialDraft, otherSessions);
  const error = validateSession(draft, otherSessions, nowMs);
  const isEndForgotten = endMs === null && error?.kind === 'tooLong';
  const suggestedEndMs =
    endMs ?? clearedEndMs ?? (isEndForgotten ? startMs + targetMinutes * MINUTE_MS : nowMs);

  function applyPickedValue({ field, mode }: PickerTarget, pickedMs: number): void {
    const time = getTimeOfDay(pickedMs);
    if (field === 'start') {
      setEditedTimes(
        mode === 'date'
          ? { startMs: applyPickedDay(startMs, pickedMs), endMs }
          : moveDraftStart({ parent, startMs, endMs }, time, nowMs),
      );
    } else {
      const pickedEndMs =
        mode === 'date'
          ? applyPickedDay(suggestedEndMs, pickedMs)
          : applyPickedEndTime(draft, time);
      setEditedTimes({ startMs, endMs: pickedEndMs });
    }
  }

  function toggleRunning(): void {
    setClearedEndMs(endMs ?? undefined);
    setEditedTimes({ startMs, endMs: endMs === null ? suggestedEndMs : null });
  }

  return { draft, error, suggestedEndMs, selectParent, applyPickedValue, toggleRunning };
}
