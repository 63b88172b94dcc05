import { DEFAULT_SETTINGS, type ThemeName } from '../../src/domain/settings';
import type { AppDependencies, StorageInstances } from '../../src/ports';
import { createInMemoryStore } from '../createInMemoryStore';
import { createSampleSessions, SAMPLE_NOW_MS, WEEK_ROWS } from './sampleSessions';
import type { Scenario } from './scenario';

const SAMPLE_SETTINGS = { parentAName: 'Sam', parentBName: 'Alex', setupDone: true };

function createStorage(scenario: Scenario, theme: ThemeName, nowMs: number): StorageInstances {
  const isSetUp = scenario.settings !== null;
  const settings = { ...DEFAULT_SETTINGS, ...(isSetUp && SAMPLE_SETTINGS), ...scenario.settings };
  const records =
    scenario.createRecords?.(nowMs) ?? createSampleSessions(isSetUp ? WEEK_ROWS : [], nowMs);
  const populatedStore = createInMemoryStore({
    settings: JSON.stringify({ ...settings, theme }),
    sessions: JSON.stringify(records),
  });
  populatedStore.failsReads = scenario.failure === 'read';
  populatedStore.failsWrites = scenario.failure === 'write';
  const emptyStore = createInMemoryStore();
  return scenario.failure === 'lostMainInstance'
    ? { main: emptyStore, backup: populatedStore }
    : { main: populatedStore, backup: emptyStore };
}

function throwRenderError(): never {
  throw new Error('Simulated render error');
}

/** A scenario is held in memory, so it leaves the preview's own data as it is. */
export function createScenarioDependencies(
  scenario: Scenario,
  themeName: ThemeName,
  browser: AppDependencies,
): AppDependencies {
  const { nowMs = SAMPLE_NOW_MS, locale, importText } = scenario;
  const clockOffsetMs = nowMs - browser.clock.getNowMs();
  const dependencies: AppDependencies = {
    ...browser,
    storage: createStorage(scenario, themeName, nowMs),
    clock: { ...browser.clock, getNowMs: () => browser.clock.getNowMs() + clockOffsetMs },
  };
  if (locale) dependencies.deviceLocale = { getPreferences: () => locale };
  if (scenario.failure === 'render') dependencies.DateTimePicker = throwRenderError;
  if (importText !== undefined) {
    const file = { sizeBytes: importText.length, readText: async () => importText };
    dependencies.fileTransfer = { ...browser.fileTransfer, pickFile: async () => file };
  }
  return dependencies;
}
