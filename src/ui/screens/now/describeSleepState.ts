import type { DateTimeFormatter } from '../../../domain/formatDateTime';
import { formatDuration, formatSpokenDuration } from '../../../domain/formatDuration';
import { toDraft, type SleepSession } from '../../../domain/session';
import { floorToMinutes } from '../../../domain/timeRange';
import { formatDateIfDistant } from '../../messages/sessionMessages';

export interface SleepStateText {
  /** The small words before `figure`. */
  prefix: string;
  figure: string;
  spoken: string;
}

export function describeSleepState(
  latestSession: SleepSession | undefined,
  nowMs: number,
  formatter: DateTimeFormatter,
): SleepStateText {
  if (!latestSession) return { prefix: '', figure: 'Awake', spoken: 'awake' };
  const { startMs, endMs } = toDraft(latestSession);
  if (endMs === null) {
    const durationMin = floorToMinutes(nowMs - startMs);
    return {
      prefix: 'Asleep · ',
      figure: formatDuration(durationMin),
      spoken: `asleep ${formatSpokenDuration(durationMin)}`,
    };
  }
  const date = formatDateIfDistant(endMs, nowMs, formatter);
  const since = date ? `since ${date}, ` : 'since ';
  const time = formatter.formatTime(endMs);
  return { prefix: `Awake · ${since}`, figure: time, spoken: `awake ${since}${time}` };
}
