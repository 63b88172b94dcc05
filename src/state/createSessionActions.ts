import type { StoreApi } from 'zustand/vanilla';

import { adjustSession, type Adjustment } from '../domain/adjustSession';
import { resolveTap, type TapResult } from '../domain/resolveTap';
import {
  createSession,
  mapParents,
  updateSession,
  type Parent,
  type SessionDraft,
  type SleepSession,
} from '../domain/session';
import {
  findLatestSession,
  findSession,
  removeSession,
  upsertSession,
} from '../domain/sessionList';
import { validateSession } from '../domain/validateSession';
import type { AppDependencies } from '../ports';
import { createNotice, selectActiveNotice, type AppState, type SessionChange } from './appState';
import { commitSessions } from './commitSessions';

type SaveResult = 'saved' | 'invalid' | 'failed';

export interface SessionActions {
  /** Returns the resolved tap also when its write failed, which sets the saveFailed notice. */
  toggleSleep(parent: Parent): TapResult;
  adjustLatestSession(parent: Parent, adjustment: Adjustment): SaveResult;
  undoChange(): void;
  /** Replaces the session that has `sessionId`, or adds a session. */
  saveSession(draft: SessionDraft, sessionId?: string): SaveResult;
  deleteSession(sessionId: string): boolean;
}

export function createSessionActions(
  store: StoreApi<AppState>,
  { storage, clock, generateId }: Pick<AppDependencies, 'storage' | 'clock' | 'generateId'>,
): SessionActions {
  const lastStartTapMs = mapParents(() => -Infinity);

  /** With `changeKind`, the write can be undone. */
  function commitDraft(
    draft: SessionDraft,
    previousSession: SleepSession | undefined,
    nowMs: number,
    changeKind?: SessionChange['kind'],
  ): boolean {
    const session = previousSession
      ? updateSession(previousSession, draft, nowMs)
      : createSession(draft, generateId(), nowMs);
    const sessions = upsertSession(store.getState().sessions, session);
    return commitSessions(store, storage, sessions, nowMs, {
      successNotice: changeKind && {
        kind: 'changed',
        change: { kind: changeKind, session, previousSession },
      },
    });
  }

  function validateAndCommitDraft(
    draft: SessionDraft,
    previousSession: SleepSession | undefined,
    nowMs: number,
    changeKind?: SessionChange['kind'],
  ): SaveResult {
    const otherSessions = removeSession(store.getState().sessions, previousSession?.id);
    if (validateSession(draft, otherSessions, nowMs)) {
      // The screen validates against `nowMs`, so the update makes it show the same error.
      store.setState({ nowMs });
      return 'invalid';
    }
    return commitDraft(draft, previousSession, nowMs, changeKind) ? 'saved' : 'failed';
  }

  return {
    toggleSleep(parent) {
      const nowMs = clock.getNowMs();
      const result = resolveTap(store.getState().sessions, parent, nowMs, lastStartTapMs[parent]);
      if (result.kind === 'startRejected') {
        store.setState({ nowMs, notice: createNotice(result, nowMs) });
      } else if (result.kind === 'stopRejected') {
        store.setState({ nowMs });
      } else if (result.kind !== 'ignored') {
        const isSaved = commitDraft(result.draft, result.session, nowMs, result.kind);
        if (isSaved && result.kind !== 'stopped') lastStartTapMs[parent] = nowMs;
      }
      return result;
    },

    adjustLatestSession(parent, adjustment) {
      const nowMs = clock.getNowMs();
      const session = findLatestSession(store.getState().sessions, parent);
      if (!session) return 'invalid';
      const draft = adjustSession(session, adjustment, nowMs);
      return validateAndCommitDraft(draft, session, nowMs, 'adjusted');
    },

    undoChange() {
      const nowMs = clock.getNowMs();
      const { sessions, notice } = store.getState();
      const activeNotice = selectActiveNotice(notice, nowMs);
      if (!activeNotice || !('change' in activeNotice)) return;
      const { change } = activeNotice;
      const restoredSessions = change.previousSession
        ? upsertSession(sessions, change.previousSession)
        : removeSession(sessions, change.session.id);
      commitSessions(store, storage, restoredSessions, nowMs, {
        failureNotice: { kind: 'undoFailed', change },
      });
    },

    saveSession(draft, sessionId) {
      const previousSession = findSession(store.getState().sessions, sessionId);
      return validateAndCommitDraft(draft, previousSession, clock.getNowMs());
    },

    deleteSession(sessionId) {
      const sessions = removeSession(store.getState().sessions, sessionId);
      return commitSessions(store, storage, sessions, clock.getNowMs());
    },
  };
}
