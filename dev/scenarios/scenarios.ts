import { getDayStartMs } from '../../src/domain/calendarDays';
import { DAY_MS, HOUR_MS } from '../../src/domain/timeRange';
import {
  createSampleSessions,
  ENDED_ROWS,
  RUNNING_ROW,
  SAMPLE_NOW_MS,
  WEEK_ROWS,
  type SampleRow,
} from './sampleSessions';
import type { Scenario, Step } from './scenario';

function createRowsScenario(...rows: SampleRow[]): Scenario {
  return { createRecords: (nowMs) => createSampleSessions(rows, nowMs) };
}

function tapEach(...names: string[]): Step[] {
  return names.map((tap) => ({ tap }));
}

function fillNames(nameA: string, nameB: string): Step[] {
  return [
    { field: 'Parent A', text: nameA },
    { field: 'Parent B', text: nameB },
  ];
}

function pickValue(control: string, field: 'Date' | 'Time', text: string): Step[] {
  return [{ tap: control }, { field, text }, { tap: 'Done' }];
}

/** Returns the morning of the local zone's next clock change, if it has one within a year. */
function findClockChangeMs(): number {
  let dayOffset = 0;
  const getStartMs = (offset: number): number => getDayStartMs(SAMPLE_NOW_MS, offset);
  while (dayOffset < 365 && getStartMs(dayOffset + 1) - getStartMs(dayOffset) === DAY_MS) {
    dayOffset += 1;
  }
  return getStartMs(dayOffset) + 7 * HOUR_MS;
}

const FRESH_INSTALL: Scenario = { settings: null };
const NO_SLEEP = createRowsScenario();
const OVER_TARGET: Scenario = { settings: { targetMinutes: 240 } };
const OVER_16_HOURS = createRowsScenario(...ENDED_ROWS.filter(([parent]) => parent === 'B'), [
  'A',
  -1,
  '10:07',
  null,
]);
const TWELVE_HOUR: Scenario = { locale: { languageTag: 'en-US', uses24HourClock: false } };
const LONG_NAMES: Scenario = {
  settings: { parentAName: 'Maximiliana-Rosalind', parentBName: 'Bartholomew Woodward' },
};
const EDIT_ENDED = tapEach('Timeline', 'Sam, slept 45 minutes');
const OPEN_ERASE = tapEach('Settings', 'Erase all data');
const OPEN_IMPORT = tapEach('Settings', 'Import sleep log');
const IMPORT_TEXT = `parent,name,start,end,duration
A,Sam,2027-01-09 09:00,2027-01-09 10:15,1:15
B,Alex,2027-01-09 11:00,2027-01-09 12:30,1:30
A,Sam,2027-01-09 17:00,2027-01-09 17:40,0:40
A,Sam,2027-01-09 13:30,2027-01-09 14:30,1:00
B,Alex,2026-10-01 21:00,2026-10-01 23:00,2:00
B,Alex,2027-01-08 12:00,2027-01-08 11:00,1:00`;

export const SCENARIOS: Record<string, Scenario> = {
  'setup-empty': FRESH_INSTALL,
  'setup-filled': { ...FRESH_INSTALL, steps: fillNames('Sam', 'Alex') },
  'setup-name-missing': { ...FRESH_INSTALL, steps: tapEach('Start') },
  'setup-name-too-long': { ...FRESH_INSTALL, steps: fillNames('Maximiliana-Rosalinde', 'Alex') },
  'setup-names-equal': { ...FRESH_INSTALL, steps: [...fillNames('Sam', 'sam'), { tap: 'Start' }] },
  'setup-target-minimum': { ...FRESH_INSTALL, steps: Array(6).fill({ tap: 'Decrease target' }) },
  'setup-target-maximum': { ...FRESH_INSTALL, steps: Array(6).fill({ tap: 'Increase target' }) },

  'now-first-run': NO_SLEEP,
  'now-both-awake': createRowsScenario(...ENDED_ROWS, ['A', 0, '01:30', 70]),
  'now-one-asleep': {},
  'now-both-asleep': createRowsScenario(...WEEK_ROWS, ['B', 0, '02:47', null]),
  'now-even': createRowsScenario(...WEEK_ROWS, ['A', -1, '08:00', 170]),
  'now-over-target': OVER_TARGET,
  'now-over-16-hours': OVER_16_HOURS,
  'now-both-over-16-hours': createRowsScenario(['A', -1, '10:07', null], ['B', -1, '08:30', null]),
  'now-awake-over-24-hours': createRowsScenario(RUNNING_ROW, ['B', -2, '20:00', 200]),
  'now-undo': { steps: tapEach('Adjust Sam', '−15 min') },
  'now-save-failed': { failure: 'write', steps: tapEach('Alex, awake') },
  'now-clock-set-back': {
    ...createRowsScenario(...WEEK_ROWS, ['B', 0, '02:30', 90]),
    steps: tapEach('Alex, awake'),
  },
  'now-12-hour-clock': {
    ...TWELVE_HOUR,
    ...createRowsScenario(RUNNING_ROW, ['B', -1, '20:00', 280]),
  },
  'now-long-names': LONG_NAMES,
  'now-right-to-left-names': {
    settings: { parentAName: 'ليلى', parentBName: 'نور' },
    steps: tapEach('Adjust', '−15 min'),
  },

  'adjust-asleep': { steps: tapEach('Adjust Sam') },
  'adjust-awake': { steps: tapEach('Adjust Alex') },
  'adjust-disabled-choices': {
    ...createRowsScenario(...ENDED_ROWS, ['A', 0, '01:30', 80], ['A', 0, '03:02', null]),
    steps: tapEach('Adjust Sam'),
  },

  'totals-first-run': { ...NO_SLEEP, steps: tapEach('Totals') },
  'totals-usual': { steps: tapEach('Totals') },
  'totals-over-target': { ...OVER_TARGET, steps: tapEach('Totals') },
  'totals-long-names': { ...LONG_NAMES, steps: tapEach('Totals') },

  'timeline-empty': { ...NO_SLEEP, steps: tapEach('Timeline') },
  'timeline-full-week': { steps: tapEach('Timeline') },
  'timeline-running': {
    ...createRowsScenario(['A', -1, '22:10', null]),
    steps: tapEach('Timeline'),
  },
  'timeline-across-midnight': {
    ...createRowsScenario(['B', -1, '22:30', 110]),
    steps: tapEach('Timeline'),
  },
  'timeline-2-minute-bar': {
    ...createRowsScenario(['A', 0, '02:20', 2]),
    steps: tapEach('Timeline'),
  },
  'timeline-daylight-saving': {
    ...createRowsScenario(['A', -1, '23:00', 360], ['B', -1, '19:30', 150]),
    nowMs: findClockChangeMs(),
    steps: tapEach('Timeline'),
  },
  'timeline-12-hour-clock': {
    ...TWELVE_HOUR,
    ...createRowsScenario(...ENDED_ROWS, ['A', 0, '10:30', 100]),
    nowMs: SAMPLE_NOW_MS + 9.5 * HOUR_MS,
    steps: tapEach('Timeline'),
  },
  'timeline-long-names': { ...LONG_NAMES, steps: tapEach('Timeline') },

  'edit-add': { steps: tapEach('Adjust Alex', 'Missed sleep') },
  'edit-ended': { steps: EDIT_ENDED },
  'edit-running': { steps: tapEach('Adjust Sam', 'Exact time') },
  'edit-12-hour-clock': {
    ...TWELVE_HOUR,
    ...LONG_NAMES,
    steps: tapEach('Adjust Bart', 'Exact time'),
  },
  'edit-picker-open': { steps: [...EDIT_ENDED, { tap: 'Fell asleep time' }] },
  'edit-overlap': { steps: [...EDIT_ENDED, ...pickValue('Fell asleep time', 'Time', '14:00')] },
  'edit-end-before-start': {
    steps: [...EDIT_ENDED, ...pickValue('Fell asleep time', 'Time', '22:00')],
  },
  'edit-end-in-future': { steps: [...EDIT_ENDED, ...pickValue('Woke up time', 'Time', '04:00')] },
  'edit-start-in-future': {
    ...createRowsScenario(['A', 0, '04:00', null]),
    steps: tapEach('Sam, asleep'),
  },
  'edit-too-long': { ...OVER_16_HOURS, steps: tapEach('Still asleep?') },
  'edit-save-failed': { failure: 'write', steps: [...EDIT_ENDED, { tap: 'Save' }] },
  'edit-delete-confirmation': { steps: [...EDIT_ENDED, { tap: 'Delete' }] },

  'settings-usual': { steps: tapEach('Settings') },
  'settings-name-error': { steps: [{ tap: 'Settings' }, ...fillNames('Sam', 'sam')] },
  'settings-erase': { steps: OPEN_ERASE },
  'settings-erase-typed': { steps: [...OPEN_ERASE, { field: 'Type ERASE', text: 'ERASE' }] },
  'settings-import-summary': { importText: IMPORT_TEXT, steps: OPEN_IMPORT },
  'settings-import-done': { importText: IMPORT_TEXT, steps: [...OPEN_IMPORT, { tap: 'Add 3' }] },
  'settings-import-error': { importText: 'Type,Amount\nBottle,90 ml', steps: OPEN_IMPORT },

  'recovery-some-invalid': {
    createRecords: (nowMs) => [...createSampleSessions(WEEK_ROWS, nowMs), { id: 1 }],
  },
  'recovery-all-invalid': { createRecords: () => [{ id: 1 }, { id: 2 }] },
  'recovery-backup-used': { failure: 'lostMainInstance' },
  'recovery-settings-invalid': { settings: { targetMinutes: 0 } },
  'recovery-read-failed': { failure: 'read' },
  'recovery-newer-version': { settings: { schemaVersion: 2 } },
  'recovery-render-error': { failure: 'render', steps: [...EDIT_ENDED, { tap: 'Woke up time' }] },

  'widget-before-setup': { ...FRESH_INSTALL, showsWidgets: true },
  'widget-asleep': { showsWidgets: true },
  'widget-over-target': { ...OVER_TARGET, showsWidgets: true },
  'widget-long-names': { ...LONG_NAMES, showsWidgets: true },
};
