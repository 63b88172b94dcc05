// The Material 3 date dialog represents a calendar day as midnight UTC of that day.

const NOON_HOUR = 12;

/** Returns midnight UTC of the local calendar day of `instantMs`. */
export function toUtcMidnight(instantMs: number): Date {
  const date = new Date(instantMs);
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

/** Returns local noon of the day of `utcMidnight`. Local midnight does not exist on every day. */
export function toLocalNoonMs(utcMidnight: Date): number {
  return new Date(
    utcMidnight.getUTCFullYear(),
    utcMidnight.getUTCMonth(),
    utcMidnight.getUTCDate(),
    NOON_HOUR,
  ).getTime();
}
