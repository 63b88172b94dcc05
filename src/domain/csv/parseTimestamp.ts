import { HOUR_MS, MINUTE_MS } from '../timeRange';
import { parseDate, type DateReadings } from './parseDate';

/** A date, a separator, and the rest from the hour on. */
const DATE_TIME_PATTERN = /^(.{6,20}?)(?:t|,? |,? at )(\d\d?:\d\d.*)$/;
/** Hours, minutes, seconds, fraction, "a" or "p" of AM or PM, and the rest. */
const TIME_PATTERN = /^(\d\d?):([0-5]\d)(?::([0-5]\d)(?:[.,](\d+))?)? ?(?:([ap])\.? ?m\.?)? ?(.*)$/;
const UTC_PATTERN = /^(?:z|utc|gmt)$/;
const OFFSET_PATTERN = /^(?:utc|gmt)?([+-])(0\d|1[0-4]):?([0-5]\d)$/;

interface WallTime {
  timeOfDayMs: number;
  /** Positive east of UTC. Null for local time. */
  offsetMs: number | null;
}

export interface Timestamp {
  date: DateReadings;
  /** Null when the text is a date alone. */
  time: WallTime | null;
}

function parseHours(text: string, meridiem: string | undefined): number | null {
  const hours = Number(text);
  if (!meridiem) return hours < 24 ? hours : null;
  return hours <= 12 ? (hours % 12) + (meridiem === 'p' ? 12 : 0) : null;
}

function parseOffsetMs(text: string): number | null {
  if (UTC_PATTERN.test(text)) return 0;
  const match = OFFSET_PATTERN.exec(text);
  if (!match) return null;
  const [, sign, hours, minutes] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

function parseTime(text: string): WallTime | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, hoursText = '', minutes, seconds = '0', fraction = '0', meridiem, zone = ''] = match;
  const hours = parseHours(hoursText, meridiem);
  const offsetMs = parseOffsetMs(zone);
  if (hours === null || (zone !== '' && offsetMs === null)) return null;
  const secondsMs = Math.round(Number(`${seconds}.${fraction}`) * 1000);
  return { timeOfDayMs: hours * HOUR_MS + Number(minutes) * MINUTE_MS + secondsMs, offsetMs };
}

/**
 * Splits `text` into fields without choosing a date order or a zone. Returns null when it is not a
 * date with an optional time. Date.parse is avoided: its non-ISO forms differ between engines.
 */
export function parseTimestamp(text: string): Timestamp | null {
  const normalizedText = text.toLowerCase().replace(/\s+/g, ' ');
  const [, dateText = normalizedText, timeText] = DATE_TIME_PATTERN.exec(normalizedText) ?? [];
  const date = parseDate(dateText);
  if (date.dayFirst === null && date.monthFirst === null) return null;
  if (timeText === undefined) return { date, time: null };
  const time = parseTime(timeText);
  return time && { date, time };
}
