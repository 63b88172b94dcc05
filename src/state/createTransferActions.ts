import { lightFormat } from 'date-fns/lightFormat';
import type { StoreApi } from 'zustand/vanilla';

import { MAX_FILE_BYTES } from '../domain/csv/csvFormat';
import { formatSleepLog } from '../domain/csv/formatSleepLog';
import type { ImportRow } from '../domain/csv/importTypes';
import { parseSleepLog, type ParsedLog } from '../domain/csv/parseSleepLog';
import { planImport } from '../domain/csv/planImport';
import { createSession } from '../domain/session';
import { getParentNames } from '../domain/settings';
import type { AppDependencies } from '../ports';
import type { AppState } from './appState';
import { commitSessions } from './commitSessions';

export interface TransferActions {
  /** Also resolves to 'shared' when the user cancels the share sheet. */
  exportLog(): Promise<'shared' | 'failed'>;
  /** Resolves to null when the user cancels. Writes nothing and never rejects. */
  pickImportFile(): Promise<ParsedLog | null>;
  /** Adds the rows that are new at the current time, in one write. Returns false when it fails. */
  importRows(rows: ImportRow[]): boolean;
}

type TransferDependencies = Pick<
  AppDependencies,
  'storage' | 'clock' | 'fileTransfer' | 'generateId'
>;

export function createTransferActions(
  store: StoreApi<AppState>,
  { storage, clock, fileTransfer, generateId }: TransferDependencies,
): TransferActions {
  return {
    async exportLog() {
      const { sessions, settings } = store.getState();
      const fileName = `sleep-log-${lightFormat(clock.getNowMs(), 'yyyy-MM-dd')}.csv`;
      const text = formatSleepLog(sessions, getParentNames(settings));
      try {
        await fileTransfer.shareCsvFile(fileName, text);
        return 'shared';
      } catch {
        return 'failed';
      }
    },

    async pickImportFile() {
      let text: string;
      try {
        const file = await fileTransfer.pickFile();
        if (!file) return null;
        if (file.sizeBytes > MAX_FILE_BYTES) return { error: { kind: 'tooLarge' } };
        text = await file.readText();
      } catch {
        return { error: { kind: 'readFailed' } };
      }
      // An Android document provider can report a size of 0 for any file.
      return text.length > MAX_FILE_BYTES ? { error: { kind: 'tooLarge' } } : parseSleepLog(text);
    },

    importRows(rows) {
      const nowMs = clock.getNowMs();
      const { sessions: storedSessions, settings } = store.getState();
      const { newDrafts } = planImport(rows, storedSessions, getParentNames(settings), nowMs);
      if (newDrafts.length === 0) return true;

      const newSessions = newDrafts.map((draft) => createSession(draft, generateId(), nowMs));
      return commitSessions(store, storage, [...storedSessions, ...newSessions], nowMs);
    },
  };
}
