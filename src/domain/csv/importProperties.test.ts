import * as fc from 'fast-check';

import {
  buildSession,
  generateSequentialId,
  HOUR_MS,
  MINUTE_MS,
  NOW_MS,
} from '../../../test/support/factories';
import { selectValidSessions } from '../selectValidSessions';
import { createSession, toDraft } from '../session';
import { areNamesValid } from '../settings';
import { formatSleepLog } from './formatSleepLog';
import { parseSleepLog } from './parseSleepLog';
import { planImport } from './planImport';

const OPTIONS = { seed: 4, numRuns: 300 };
const NAMES = { A: 'Sam', B: 'Alex' };

/** Sessions within `spanMs` that may overlap. A short span gives many near-coincident boundaries. */
function createSessionsArbitrary(spanMs) {
  const session = fc
    .record({
      parent: fc.constantFrom('A', 'B'),
      offsetSeconds: fc.nat(spanMs / 1000),
      durationMs: fc.option(fc.integer({ min: 1, max: spanMs / 4 })),
    })
    .map(({ parent, offsetSeconds, durationMs }) => {
      const start = NOW_MS - 2 * spanMs + offsetSeconds * 1001;
      return buildSession({ parent, start, end: durationMs && start + durationMs });
    });
  return fc.array(session, { minLength: 1, maxLength: 20, size: 'max' });
}

const denseSessions = createSessionsArbitrary(10 * MINUTE_MS);
const storedLog = fc
  .oneof(denseSessions, createSessionsArbitrary(48 * HOUR_MS))
  .map(selectValidSessions);
const name = fc
  .oneof(fc.string({ unit: 'grapheme', maxLength: 5 }), fc.string({ maxLength: 5 }))
  .filter((text) => !text.includes('\uFFFD'));
const names = fc.record({ A: name, B: name }).filter(areNamesValid);

function planSessions(fileSessions, storedSessions, parentNames = NAMES) {
  const { rows } = parseSleepLog(formatSleepLog(fileSessions, parentNames));
  return planImport(rows, storedSessions, parentNames, NOW_MS);
}

function importSessions(fileSessions, storedSessions) {
  const { newDrafts } = planSessions(fileSessions, storedSessions);
  const newSessions = newDrafts.map((draft) =>
    createSession(draft, generateSequentialId(), NOW_MS),
  );
  return [...storedSessions, ...newSessions];
}

test('export followed by import into an empty log gives the same sessions', () => {
  const property = fc.property(storedLog, names, (sessions, parentNames) => {
    const { newDrafts } = planSessions(sessions, [], parentNames);
    expect(new Set(newDrafts)).toEqual(new Set(sessions.map(toDraft)));
  });
  fc.assert(property, OPTIONS);
});

test('every session after an import passes the validation at load', () => {
  const property = fc.property(denseSessions, storedLog, (fileSessions, storedSessions) => {
    const sessions = importSessions(fileSessions, storedSessions);
    expect(selectValidSessions(sessions)).toEqual(sessions);
  });
  fc.assert(property, OPTIONS);
});

test('a second import of the same file adds nothing', () => {
  const property = fc.property(denseSessions, storedLog, (fileSessions, storedSessions) => {
    const sessions = importSessions(fileSessions, storedSessions);
    expect(planSessions(fileSessions, sessions).newDrafts).toEqual([]);
  });
  fc.assert(property, OPTIONS);
});

test('a plan counts each row once', () => {
  const property = fc.property(denseSessions, storedLog, (fileSessions, storedSessions) => {
    const { newDrafts, presentCount, expiredCount, rejectedRows } = planSessions(
      fileSessions,
      storedSessions,
    );
    const rowCount = newDrafts.length + presentCount + expiredCount + rejectedRows.length;
    expect(rowCount).toBe(fileSessions.length);
  });
  fc.assert(property, OPTIONS);
});

test.each(['floor', 'round'])(
  'touching sessions restore a partial log after Math.%s to minutes',
  (method) => {
    const roundToMinute = (instantAt) =>
      Math[method](Date.parse(instantAt) / MINUTE_MS) * MINUTE_MS;
    const entry = fc.record({
      durationMs: fc.integer({ min: 2 * MINUTE_MS, max: HOUR_MS }),
      isStored: fc.boolean(),
    });
    const property = fc.property(fc.array(entry, { minLength: 1, maxLength: 10 }), (entries) => {
      let endMs = NOW_MS - 11 * HOUR_MS;
      const sessions = entries.map(({ durationMs }) => {
        endMs += durationMs;
        return buildSession({ start: endMs - durationMs, end: endMs });
      });
      const storedSessions = sessions.filter((_, index) => entries[index].isStored);
      const fileSessions = sessions.map(({ startAt, endAt }) =>
        buildSession({ start: roundToMinute(startAt), end: roundToMinute(endAt) }),
      );
      const plan = planSessions(fileSessions, storedSessions);
      expect(plan).toMatchObject({ presentCount: storedSessions.length, rejectedRows: [] });
    });
    fc.assert(property, OPTIONS);
  },
);
