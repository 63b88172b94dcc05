/** `dayAndTime` is a day of January 2027 and a UTC time, such as "09T23:00". */
export function parseJanuaryInstant(dayAndTime) {
  return Date.parse(`2027-01-${dayAndTime}Z`);
}

export function buildJanuaryDraft(start, end) {
  return {
    parent: 'A',
    startMs: parseJanuaryInstant(start),
    endMs: end && parseJanuaryInstant(end),
  };
}
