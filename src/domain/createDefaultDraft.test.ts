import { buildSession, NOW_MS, subtractHours, subtractMinutes } from '../../test/support/factories';
import { createDefaultDraft } from './createDefaultDraft';

describe('createDefaultDraft', () => {
  test.each([
    ['is the hour up to nowMs', [], 60, 0],
    ['starts at the end of a session in that hour', [[180, 20]], 20, 0],
    ['ends at the start of a running session', [[30, null]], 90, 30],
    ['moves before a session that has just ended', [[120, 0]], 180, 120],
    [
      'fills the latest gap between sessions',
      [
        [30, null],
        [200, 50],
      ],
      50,
      30,
    ],
    ['ends at nowMs when a session lies in the future', [[-60, -120]], 60, 0],
  ])('%s', (_, rangesInMinutesAgo, expectedStartMinutesAgo, expectedEndMinutesAgo) => {
    const sessions = rangesInMinutesAgo.map(([start, end]) =>
      buildSession({
        start: subtractMinutes(start),
        end: end === null ? null : subtractMinutes(end),
      }),
    );
    expect(createDefaultDraft(sessions, 'A', NOW_MS)).toEqual({
      parent: 'A',
      startMs: subtractMinutes(expectedStartMinutesAgo),
      endMs: subtractMinutes(expectedEndMinutesAgo),
    });
  });

  test("ignores the other parent's sessions", () => {
    const sessions = [buildSession({ parent: 'A', start: subtractHours(3) })];
    expect(createDefaultDraft(sessions, 'B', NOW_MS)).toEqual({
      parent: 'B',
      startMs: subtractHours(1),
      endMs: NOW_MS,
    });
  });
});
