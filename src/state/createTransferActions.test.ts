import { createTestStore } from '../../test/support/createTestStore';
import { buildSession, buildSettings, NOW_MS, subtractHours } from '../../test/support/factories';
import { readStoredValue } from '../../test/support/fakes';
import { calculateTotals, selectCountedRanges } from '../domain/calculateTotals';
import { formatSleepLog } from '../domain/csv/formatSleepLog';
import { parseSleepLog } from '../domain/csv/parseSleepLog';

const SESSIONS = [
  buildSession({ start: subtractHours(30), end: subtractHours(26) }),
  buildSession({ start: subtractHours(5), end: subtractHours(2) }),
  buildSession({ parent: 'B', start: subtractHours(17) }),
];
const LOG_TEXT = formatSleepLog(SESSIONS, { A: 'Sam', B: 'Alex' });
const { rows: ROWS } = parseSleepLog(LOG_TEXT);

function getTotals(store) {
  return calculateTotals(selectCountedRanges(store.getState().sessions, 0), 420, NOW_MS).parents;
}

function throwError() {
  throw new Error('Simulated I/O failure');
}

describe('exportLog', () => {
  test('shares the log under a dated file name', async () => {
    const { actions, fileTransfer } = createTestStore({ sessions: SESSIONS });
    expect(await actions.exportLog()).toBe('shared');
    expect(fileTransfer.temporaryFiles).toEqual([
      { fileName: 'sleep-log-2027-01-10.csv', text: LOG_TEXT },
    ]);
  });

  test("resolves to 'failed' when sharing fails", async () => {
    const { actions, fileTransfer } = createTestStore({ sessions: SESSIONS });
    fileTransfer.shareCsvFile = async () => throwError();
    expect(await actions.exportLog()).toBe('failed');
  });

  test('leaves no temporary file after the next launch', async () => {
    const { actions, fileTransfer, storage } = createTestStore({ sessions: SESSIONS });
    await actions.exportLog();
    createTestStore({ fileTransfer, storage });
    expect(fileTransfer.temporaryFiles).toEqual([]);
  });
});

describe('pickImportFile', () => {
  test('returns the rows without storing them', async () => {
    const { actions, fileTransfer, storage } = createTestStore();
    fileTransfer.pickedText = LOG_TEXT;
    expect(await actions.pickImportFile()).toEqual({ rows: ROWS });
    expect(readStoredValue(storage, 'sessions')).toBeNull();
  });

  test('resolves to null when the user cancels', async () => {
    expect(await createTestStore().actions.pickImportFile()).toBeNull();
  });

  test('reads a file of exactly 5 MB', async () => {
    const { actions, fileTransfer } = createTestStore();
    fileTransfer.pickFile = async () => ({ sizeBytes: 5_000_000, readText: async () => LOG_TEXT });
    expect(await actions.pickImportFile()).toEqual({ rows: ROWS });
  });

  test('refuses a file over 5 MB without reading it', async () => {
    const { actions, fileTransfer } = createTestStore();
    const readText = jest.fn();
    fileTransfer.pickFile = async () => ({ sizeBytes: 5_000_001, readText });
    expect(await actions.pickImportFile()).toEqual({ error: { kind: 'tooLarge' } });
    expect(readText).not.toHaveBeenCalled();
  });

  test('refuses a file over 5 MB whose size is reported as 0', async () => {
    const { actions, fileTransfer } = createTestStore();
    fileTransfer.pickFile = async () => ({
      sizeBytes: 0,
      readText: async () => 'x'.repeat(5_000_001),
    });
    expect(await actions.pickImportFile()).toEqual({ error: { kind: 'tooLarge' } });
  });

  test.each([
    ['pickFile', async () => throwError()],
    ['readText', async () => ({ sizeBytes: 1, readText: async () => throwError() })],
  ])('returns readFailed when %s rejects', async (_, pickFile) => {
    const { actions, fileTransfer } = createTestStore();
    fileTransfer.pickFile = pickFile;
    expect(await actions.pickImportFile()).toEqual({ error: { kind: 'readFailed' } });
  });
});

describe('importRows', () => {
  test('gives the totals of the exporting phone after a relaunch', () => {
    const { actions, storage } = createTestStore();
    expect(actions.importRows(ROWS)).toBe(true);
    expect(getTotals(createTestStore({ storage }).store)).toEqual(
      getTotals(createTestStore({ sessions: SESSIONS }).store),
    );
  });

  test('gives each name its totals when the names are swapped', () => {
    const settings = buildSettings({ parentAName: 'Alex', parentBName: 'Sam' });
    const { actions, store } = createTestStore({ settings });
    actions.importRows(ROWS);
    expect(getTotals(store)).toMatchObject({ A: { total24Min: 960 }, B: { total24Min: 180 } });
  });

  test('keeps the stored sessions and adds the others in one write', () => {
    const { actions, storage } = createTestStore({ sessions: [SESSIONS[0]] });
    const setString = jest.spyOn(storage.main, 'setString');
    actions.importRows(ROWS);
    expect(setString).toHaveBeenCalledTimes(1);
    expect(readStoredValue(storage, 'sessions')).toMatchObject([
      SESSIONS[0],
      { startAt: SESSIONS[1].startAt },
      { startAt: SESSIONS[2].startAt },
    ]);
  });

  test('writes nothing when no row is new', () => {
    const { actions, storage } = createTestStore({ sessions: SESSIONS });
    const setString = jest.spyOn(storage.main, 'setString');
    expect(actions.importRows(ROWS)).toBe(true);
    expect(setString).not.toHaveBeenCalled();
  });

  test('validates against the current time of the clock', () => {
    const { actions, clock, store } = createTestStore();
    clock.setNowMs(subtractHours(20));
    actions.importRows(ROWS);
    expect(store.getState().sessions).toMatchObject([{ startAt: SESSIONS[0].startAt }]);
  });

  test('changes nothing and shows the notice when the write fails', () => {
    const { actions, storage, store } = createTestStore();
    storage.main.setString = throwError;
    expect(actions.importRows(ROWS)).toBe(false);
    expect(store.getState()).toMatchObject({ sessions: [], notice: { kind: 'saveFailed' } });
  });
});
