import * as fc from 'fast-check';

import { buildSession, HOUR_MS, NOW_MS } from '../support/factories';

/** Generates one parent's sessions backwards from NOW_MS. The latest may be running for up to 30 h. */
function createParentLogArbitrary(parent) {
  const runningDurationMs = fc.option(fc.integer({ min: 0, max: 30 * HOUR_MS }), { freq: 2 });
  const cycle = fc.record({
    awakeMs: fc.integer({ min: 0, max: 8 * HOUR_MS }),
    asleepMs: fc.integer({ min: 1000, max: 9 * HOUR_MS }),
  });
  return fc.tuple(runningDurationMs, fc.array(cycle)).map(([runningMs, cycles]) => {
    let start = NOW_MS - (runningMs ?? 0);
    const sessions = runningMs === null ? [] : [buildSession({ parent, start })];
    for (const { awakeMs, asleepMs } of cycles) {
      const end = start - awakeMs;
      start = end - asleepMs;
      sessions.push(buildSession({ parent, start, end }));
    }
    return sessions;
  });
}

export const sessionLogArbitrary = fc
  .tuple(createParentLogArbitrary('A'), createParentLogArbitrary('B'))
  .map((logs) => logs.flat());
