import { DEFAULT_SETTINGS } from '../../src/domain/settings';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A Sunday. Jest runs in UTC, except for test/time-zones. */
export const NOW_MS = Date.parse('2027-01-10T03:12:00.000Z');

let idCount = 0;

export function generateSequentialId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

/** `start` and `end` are epoch milliseconds or ISO strings. Without `end`, the session is running. */
export function buildSession({ parent = 'A', start, end = null, id = generateSequentialId() }) {
  const startAt = new Date(start).toISOString();
  const endAt = end === null ? null : new Date(end).toISOString();
  return { id, parent, startAt, endAt, createdAt: startAt, updatedAt: endAt ?? startAt };
}

/** The hours count back from NOW_MS. With `endHoursAgo` null, the session is running. */
export function buildSessionHoursAgo(startHoursAgo, endHoursAgo, parent = 'A') {
  const end = endHoursAgo === null ? null : subtractHours(endHoursAgo);
  return buildSession({ parent, start: subtractHours(startHoursAgo), end });
}

export function buildSettings(overrides = {}) {
  return {
    ...DEFAULT_SETTINGS,
    parentAName: 'Sam',
    parentBName: 'Alex',
    setupDone: true,
    ...overrides,
  };
}

export function subtractHours(hourCount) {
  return NOW_MS - hourCount * HOUR_MS;
}

export function subtractMinutes(minuteCount) {
  return NOW_MS - minuteCount * MINUTE_MS;
}
