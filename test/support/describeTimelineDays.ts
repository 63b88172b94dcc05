import { lightFormat } from 'date-fns/lightFormat';

import { buildTimeline } from '../../src/domain/buildTimeline';
import { HOUR_MS } from './factories';

/** Returns the timeline's days, newest first, with the local date and hour marks as text. */
export function describeTimelineDays(nowMs) {
  return buildTimeline([], nowMs).map(({ day, hourMarksMs }) => ({
    date: lightFormat(day.startMs, 'MM-dd'),
    startMs: day.startMs,
    hourCount: (day.endMs - day.startMs) / HOUR_MS,
    hourMarks: hourMarksMs.map((markMs) => lightFormat(markMs, 'HH:mm')),
  }));
}

/** (2, 4) gives ['02:00', '03:00', '04:00']. */
export function listFullHours(firstHour, lastHour) {
  return Array.from(
    { length: lastHour - firstHour + 1 },
    (_, index) => `${String(firstHour + index).padStart(2, '0')}:00`,
  );
}
