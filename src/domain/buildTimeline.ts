import { calculateDailyTotals, type DailyTotal } from './calendarDays';
import { toDraft, type Parent, type SleepSession } from './session';
import { compareByStart, selectSessionsSince } from './sessionList';
import { clipRange, createWindow, DAY_MS, MINUTE_MS, type TimeRange } from './timeRange';

export const TIMELINE_DAYS = 7;
export const TIMELINE_MS = TIMELINE_DAYS * DAY_MS;

// Every daylight-saving shift in use is a multiple of 30 minutes.
const HOUR_MARK_SEARCH_STEP_MS = 30 * MINUTE_MS;

/** The part of a session that lies in one day of the timeline. */
export interface TimelineSegment extends TimeRange {
  session: SleepSession;
  /** True for the longest segment of the session. */
  isLabelled: boolean;
}

export interface TimelineDay extends DailyTotal {
  /** The part of `day` inside the timeline's window. */
  visibleRange: TimeRange;
  /** The instants strictly inside `visibleRange` at which the local clock shows a full hour. */
  hourMarksMs: number[];
  /** Newest first. */
  lanes: Record<Parent, TimelineSegment[]>;
}

function listHourMarks(day: TimeRange, visibleRange: TimeRange): number[] {
  const marksMs: number[] = [];
  for (let ms = day.startMs; ms < visibleRange.endMs; ms += HOUR_MARK_SEARCH_STEP_MS) {
    if (ms > visibleRange.startMs && new Date(ms).getMinutes() === 0) marksMs.push(ms);
  }
  return marksMs;
}

function addSegments(days: TimelineDay[], session: SleepSession, nowMs: number): void {
  const { startMs, endMs } = toDraft(session);
  const range = { startMs, endMs: endMs ?? nowMs };
  let longest: TimelineSegment | undefined;
  for (const { day, visibleRange, lanes } of days) {
    const segment = { ...clipRange(range, visibleRange), session, isLabelled: false };
    const durationMs = segment.endMs - segment.startMs;
    const hasJustStarted = endMs === null && startMs === nowMs && day.endMs > nowMs;
    if (durationMs <= 0 && !hasJustStarted) continue;
    lanes[session.parent].unshift(segment);
    if (!longest || durationMs > longest.endMs - longest.startMs) longest = segment;
  }
  if (longest) longest.isLabelled = true;
}

/** Returns the local days of the TIMELINE_MS up to `nowMs`, newest first. */
export function buildTimeline(sessions: SleepSession[], nowMs: number): TimelineDay[] {
  const window = createWindow(nowMs, TIMELINE_MS);
  const days = calculateDailyTotals(sessions, window.startMs, nowMs).map<TimelineDay>((total) => {
    const visibleRange = clipRange(total.day, window);
    const hourMarksMs = listHourMarks(total.day, visibleRange);
    return { ...total, visibleRange, hourMarksMs, lanes: { A: [], B: [] } };
  });
  for (const session of selectSessionsSince(sessions, window.startMs).sort(compareByStart)) {
    addSegments(days, session, nowMs);
  }
  return days.reverse();
}
