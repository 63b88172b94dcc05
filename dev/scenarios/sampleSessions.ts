import { getDayStartMs } from '../../src/domain/calendarDays';
import { createSession, type Parent, type SleepSession } from '../../src/domain/session';
import { MINUTE_MS } from '../../src/domain/timeRange';

/** Sunday 10 January 2027, 03:12 in the local zone. */
export const SAMPLE_NOW_MS = new Date(2027, 0, 10, 3, 12).getTime();

/** The parent, the day relative to today, the local start time, and the minutes (null: running). */
export type SampleRow = [parent: Parent, dayOffset: number, start: string, minutes: number | null];

const EARLIER_DAYS = [-7, -6, -5, -4, -3].flatMap((dayOffset): SampleRow[] => {
  const variation = ((dayOffset * dayOffset * 7) % 11) * 5;
  return [
    ['A', dayOffset, '00:50', 105 + variation],
    ['A', dayOffset, '04:20', 130 - variation],
    ['A', dayOffset, '13:40', 25 + 2 * variation],
    ['B', dayOffset, '06:40', 140 - variation],
    ['B', dayOffset, '15:30', 40],
    ['B', dayOffset, '20:45', 215 - variation / 5],
  ];
});

/** At SAMPLE_NOW_MS, A has debts of 2:00 and 4:00 with RUNNING_ROW, and B of 0:30 and 1:00. */
export const ENDED_ROWS: SampleRow[] = [
  ...EARLIER_DAYS,
  ['A', -2, '05:00', 120],
  ['B', -2, '07:10', 130],
  ['A', -2, '14:00', 50],
  ['B', -2, '20:00', 260],
  ['A', -1, '00:30', 130],
  ['A', -1, '04:10', 93],
  ['B', -1, '06:00', 110],
  ['A', -1, '13:30', 60],
  ['B', -1, '16:00', 35],
  ['A', -1, '20:35', 45],
  ['B', -1, '21:15', 245],
];

export const RUNNING_ROW: SampleRow = ['A', 0, '01:30', null];
export const WEEK_ROWS: SampleRow[] = [...ENDED_ROWS, RUNNING_ROW];

export function createSampleSessions(rows: SampleRow[], nowMs: number): SleepSession[] {
  return rows.map(([parent, dayOffset, start, minutes]) => {
    const [startHours = 0, startMinutes = 0] = start.split(':').map(Number);
    const startMs = new Date(getDayStartMs(nowMs, dayOffset)).setHours(startHours, startMinutes);
    const endMs = minutes === null ? null : startMs + minutes * MINUTE_MS;
    return createSession({ parent, startMs, endMs }, crypto.randomUUID(), startMs);
  });
}
