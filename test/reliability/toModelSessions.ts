export function sortModelSessions(sessions) {
  return sessions.toSorted(
    (first, second) => first.startMs - second.startMs || first.parent.localeCompare(second.parent),
  );
}

/** Converts stored sessions to the form of the reference model, in the same order. */
export function toModelSessions(sessions) {
  return sessions.map(({ parent, startAt, endAt, createdAt, updatedAt }) => ({
    parent,
    startMs: Date.parse(startAt),
    endMs: endAt === null ? null : Date.parse(endAt),
    createdMs: Date.parse(createdAt),
    updatedMs: Date.parse(updatedAt),
  }));
}
