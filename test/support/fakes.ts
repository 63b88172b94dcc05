import { createInMemoryStore } from '../../dev/createInMemoryStore';
import { buildSettings, generateSequentialId, NOW_MS } from './factories';

function createFakeClock(initialMs = NOW_MS) {
  let nowMs = initialMs;
  const timeouts = new Set();

  function findDueTimeout(withinMs) {
    const dueTimeouts = [...timeouts].filter((timeout) => timeout.remainingMs <= withinMs);
    return dueTimeouts.sort((first, second) => first.remainingMs - second.remainingMs)[0];
  }

  function advanceTime(durationMs) {
    nowMs += durationMs;
    for (const timeout of timeouts) timeout.remainingMs -= durationMs;
  }

  return {
    getNowMs: () => nowMs,
    scheduleTimeout(callback, delayMs) {
      const timeout = { callback, remainingMs: delayMs };
      timeouts.add(timeout);
      return () => timeouts.delete(timeout);
    },
    getTimeoutCount: () => timeouts.size,
    /** Sets the wall clock without firing a timeout. */
    setNowMs(instantMs) {
      nowMs = instantMs;
    },
    /** Advances the clock by `durationMs` and fires each timeout that expires, in order. */
    advanceBy(durationMs) {
      let remainingMs = durationMs;
      for (let due = findDueTimeout(remainingMs); due; due = findDueTimeout(remainingMs)) {
        remainingMs -= due.remainingMs;
        advanceTime(due.remainingMs);
        timeouts.delete(due);
        due.callback();
      }
      advanceTime(remainingMs);
    },
  };
}

export function createFakeLifecycle() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(event) {
      listeners.forEach((listener) => listener(event));
    },
  };
}

/** Pass `settings: null` for a fresh install. The backup starts empty. */
export function createFakeStorage({ settings = buildSettings(), sessions } = {}) {
  const main = createInMemoryStore();
  if (settings) main.setString('settings', JSON.stringify(settings));
  if (sessions) main.setString('sessions', JSON.stringify(sessions));
  return { main, backup: createInMemoryStore() };
}

function createFakeFileTransfer() {
  const fileTransfer = {
    temporaryFiles: [],
    /** The text of the file that the user picks, or null when the user cancels. */
    pickedText: null,
    async shareCsvFile(fileName, text) {
      fileTransfer.temporaryFiles.push({ fileName, text });
    },
    async pickFile() {
      const text = fileTransfer.pickedText;
      if (text === null) return null;
      return { sizeBytes: Buffer.byteLength(text), readText: async () => text };
    },
    deleteTemporaryFiles() {
      fileTransfer.temporaryFiles = [];
    },
  };
  return fileTransfer;
}

function createFakeWidgetPublisher() {
  const timelines = [];
  return { timelines, publish: (timeline) => timelines.push(timeline) };
}

/** Returns every dependency except the two React components. `overrides` replaces any of them. */
export function createFakeDependencies({ settings, sessions, nowMs, ...overrides } = {}) {
  return {
    storage: createFakeStorage({ settings, sessions }),
    clock: createFakeClock(nowMs),
    deviceLocale: { getPreferences: () => ({ languageTag: 'en-GB', uses24HourClock: true }) },
    lifecycle: createFakeLifecycle(),
    haptics: { playTap() {} },
    display: { getFontScale: () => 1, applyTheme() {} },
    widgetPublisher: createFakeWidgetPublisher(),
    fileTransfer: createFakeFileTransfer(),
    generateId: generateSequentialId,
    ...overrides,
  };
}

export function readStoredValue(storage, key) {
  return JSON.parse(storage.main.getString(key) ?? 'null');
}

/** `main` and `backup` map keys to raw values, which need not be JSON. */
export function createRawStorage({ main = {}, backup = {} } = {}) {
  return { main: createInMemoryStore(main), backup: createInMemoryStore(backup) };
}

/** The inverse of `createRawStorage`. */
export function dumpStorage({ main, backup }) {
  return { main: Object.fromEntries(main.values), backup: Object.fromEntries(backup.values) };
}

export function listQuarantinedValues(storage) {
  const entries = [...storage.main.values].filter(([key]) => key.startsWith('quarantine.'));
  return entries.map(([, rawValue]) => rawValue);
}
