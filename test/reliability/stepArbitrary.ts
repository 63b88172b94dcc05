import * as fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../support/factories';

/** `weightedArbitraries` holds [weight, arbitrary] pairs. */
function chooseWeighted(...weightedArbitraries) {
  return fc.oneof(...weightedArbitraries.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

function defineStep(kind, fields = {}) {
  return fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true });
}

/** Each of `limitsMs`, and the milliseconds on both sides of it. */
function chooseNearLimit(...limitsMs) {
  return fc.constantFrom(...limitsMs.flatMap((limitMs) => [limitMs - 1, limitMs, limitMs + 1]));
}

const parent = fc.constantFrom('A', 'B');
const sessionIndex = fc.nat(99);
const shortMs = chooseNearLimit(0, 1000, 10_000, MINUTE_MS, 15 * MINUTE_MS);
const sleepMs = chooseWeighted(
  [2, shortMs],
  [5, fc.nat(5 * HOUR_MS)],
  [1, chooseNearLimit(16 * HOUR_MS)],
);
const longMs = chooseNearLimit(...[1, 2, 7, 60, 180, 365].map((dayCount) => dayCount * DAY_MS));
const clockOffsetMs = chooseWeighted(
  [5, shortMs],
  [6, sleepMs],
  [2, longMs],
  [2, sleepMs.map((offsetMs) => -offsetMs)],
  [1, longMs.map((offsetMs) => -offsetMs)],
);

/** A draft relative to the current time or to an existing session. See `resolveDraft`. */
const relativeDraft = fc.record({
  parent,
  anchor: fc.constantFrom('beforeNow', 'beforeSession', 'afterSession'),
  sessionIndex,
  gapMs: chooseWeighted([4, shortMs], [4, fc.nat(2 * DAY_MS)], [1, longMs]),
  durationMs: sleepMs,
  isRunning: chooseWeighted([6, fc.constant(false)], [1, fc.constant(true)]),
});

const action = chooseWeighted(
  [20, defineStep('tap', { parent })],
  [20, defineStep('moveClock', { offsetMs: clockOffsetMs })],
  [6, defineStep('adjust', { parent, adjustment: fc.constantFrom(-5, -15, -30, 15, 30, 'now') })],
  [7, defineStep('undo')],
  [8, defineStep('add', { relativeDraft })],
  [6, defineStep('edit', { sessionIndex, relativeDraft })],
  [3, defineStep('delete', { sessionIndex })],
  [3, defineStep('importDrafts', { relativeDrafts: fc.array(relativeDraft, { minLength: 1 }) })],
  [2, defineStep('export')],
  [2, defineStep('importExportedLog')],
  [2, defineStep('saveTarget', { targetMinutes: fc.constantFrom(240, 450, 600) })],
  [6, defineStep('restart')],
  [2, defineStep('restartWithoutMainInstance')],
  [1, defineStep('erase')],
);

/** `failingInstance` names the storage instance whose writes fail during the step. */
export const stepArbitrary = fc
  .tuple(action, chooseWeighted([4, fc.constant(null)], [1, fc.constantFrom('main', 'backup')]))
  .map(([step, failingInstance]) => ({ ...step, failingInstance }));
