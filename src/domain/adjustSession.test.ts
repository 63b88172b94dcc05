import { buildSession, NOW_MS, subtractMinutes } from '../../test/support/factories';
import { adjustSession } from './adjustSession';

const CASES = [
  [-5, 65],
  [-15, 75],
  [-30, 90],
  [15, 45],
  [30, 30],
  ['now', 0],
];

test.each(CASES)('adjustment %s moves the start of a running session', (adjustment, minutesAgo) => {
  const session = buildSession({ start: subtractMinutes(60) });
  expect(adjustSession(session, adjustment, NOW_MS)).toEqual({
    parent: 'A',
    startMs: subtractMinutes(minutesAgo),
    endMs: null,
  });
});

test.each(CASES)('adjustment %s moves the end of an ended session', (adjustment, minutesAgo) => {
  const session = buildSession({ start: subtractMinutes(200), end: subtractMinutes(60) });
  expect(adjustSession(session, adjustment, NOW_MS)).toEqual({
    parent: 'A',
    startMs: subtractMinutes(200),
    endMs: subtractMinutes(minutesAgo),
  });
});
