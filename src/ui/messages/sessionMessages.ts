import type { DailyTotal } from '../../domain/calendarDays';
import type { DateTimeFormatter } from '../../domain/formatDateTime';
import { formatSpokenDuration } from '../../domain/formatDuration';
import {
  MAX_SESSION_MS,
  PARENTS,
  toDraft,
  type SessionDraft,
  type SleepSession,
} from '../../domain/session';
import type { ParentNames } from '../../domain/settings';
import { DAY_MS, HOUR_MS } from '../../domain/timeRange';
import type { SessionError } from '../../domain/validateSession';

export const SESSION_ERROR_MESSAGES: Record<SessionError['kind'], string> = {
  startInFuture: "The start can't be in the future",
  endInFuture: "The wake time can't be in the future",
  endNotAfterStart: 'The wake time must be after the start',
  tooLong: `A sleep can't be longer than ${MAX_SESSION_MS / HOUR_MS} hours`,
  overlap: 'Overlaps another sleep for this parent',
};

/** "21:15 – 01:20", or "since 01:30" while running. */
export function formatSessionTimes(session: SleepSession, formatter: DateTimeFormatter): string {
  const { startMs, endMs } = toDraft(session);
  const start = formatter.formatTime(startMs);
  return endMs === null ? `since ${start}` : `${start} – ${formatter.formatTime(endMs)}`;
}

/** Returns the date of `instantMs` when its time alone would be ambiguous. */
export function formatDateIfDistant(
  instantMs: number,
  nowMs: number,
  formatter: DateTimeFormatter,
): string | undefined {
  const isDistant = nowMs - instantMs > DAY_MS || instantMs > nowMs;
  return isDistant ? formatter.formatDate(instantMs) : undefined;
}

export function getSessionErrorDetail(
  error: SessionError,
  draft: SessionDraft,
  formatter: DateTimeFormatter,
): string | undefined {
  switch (error.kind) {
    case 'overlap': {
      const date = formatter.formatDate(Date.parse(error.other.startAt));
      return `${date}, ${formatSessionTimes(error.other, formatter)}`;
    }
    case 'tooLong':
      return draft.endMs === null ? 'Set the time this sleep ended.' : 'Check both days and times.';
    case 'startInFuture':
    case 'endInFuture':
      return 'Pick an earlier time, or check the clock.';
    case 'endNotAfterStart':
      return undefined;
  }
}

/** "Saturday 9 January: Sam 5 hours 28 minutes, Alex 6 hours" */
export function formatSpokenDailyTotal(
  { day, totalMin }: DailyTotal,
  names: ParentNames,
  formatter: DateTimeFormatter,
): string {
  const totals = PARENTS.map(
    (parent) => `${names[parent]} ${formatSpokenDuration(totalMin[parent])}`,
  );
  return `${formatter.formatSpokenDate(day.startMs)}: ${totals.join(', ')}`;
}
