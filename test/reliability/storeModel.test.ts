// MODEL_TEST_RUNS sets the number of sequences and MODEL_TEST_SEED the seed.
// The checks run after every step, so they use node:assert, which is faster than expect.
import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { buildWidgetSnapshots } from '../../src/domain/buildWidgetSnapshots';
import { calculateFigures } from '../../src/domain/calculateFigures';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { inspectStoredData } from '../../src/storage/inspectStoredData';
import { createTestStore } from '../support/createTestStore';
import { buildSettings, MINUTE_MS, NOW_MS } from '../support/factories';
import { listQuarantinedValues, readStoredValue } from '../support/fakes';
import { applyStep } from './applyStep';
import { areOverlapping, calculateExpectedTotals, ReferenceModel } from './referenceModel';
import { stepArbitrary } from './stepArbitrary';
import { sortModelSessions, toModelSessions } from './toModelSessions';

const SEED = Number(process.env.MODEL_TEST_SEED ?? 1);
const MAX_STEP_COUNT = 50;
const SETUP_STEP = { kind: 'saveTarget', targetMinutes: 420, failingInstance: null };

function assertStateMatchesModel({ sessions, settings }, model) {
  assert.deepEqual(sortModelSessions(toModelSessions(sessions)), sortModelSessions(model.sessions));
  const { targetMinutes } = model;
  assert.deepEqual(settings, targetMinutes ? buildSettings({ targetMinutes }) : DEFAULT_SETTINGS);
}

/** Two running sessions of one parent overlap, so this also limits them to one. */
function assertNoOverlap({ sessions }) {
  toModelSessions(sessions).forEach((session, index, allSessions) => {
    const hasOverlap = allSessions.slice(0, index).some((other) => areOverlapping(session, other));
    assert.ok(!hasOverlap, `The session at index=${index} overlaps an earlier one`);
  });
}

function assertStorageMatchesState(storage, { sessions, settings }) {
  assert.deepEqual(readStoredValue(storage, 'sessions') ?? [], sessions);
  assert.deepEqual(readStoredValue(storage, 'settings') ?? DEFAULT_SETTINGS, settings);
}

/** Also checks what the next launch would quarantine. */
function assertNothingQuarantined(storage) {
  const { sessions, settings } = inspectStoredData(storage);
  assert.deepEqual(listQuarantinedValues(storage), []);
  assert.deepEqual([...sessions.damagedValues, ...settings.damagedValues], []);
}

function assertTotalsMatchModel({ sessions, settings, nowMs }, model) {
  const figures = calculateFigures(sessions, settings.targetMinutes, nowMs);
  const expected = calculateExpectedTotals(model.sessions, settings.targetMinutes, model.nowMs);
  assert.equal(figures.longerBlock, expected.longerBlock);
  assert.partialDeepStrictEqual(figures.parents, expected.parents);
}

function buildExpectedSnapshot(model, entryMs) {
  const totals = calculateExpectedTotals(model.sessions, model.targetMinutes, entryMs);
  const parents = Object.entries({ A: 'Sam', B: 'Alex' }).map(([parent, name]) => {
    const running = model.sessions.find((other) => other.parent === parent && other.endMs === null);
    return {
      name,
      debt24Min: totals.parents[parent].debt24Min,
      asleep: running !== undefined,
      sleepStartAt: running ? new Date(running.startMs).toISOString() : null,
    };
  });
  return { generatedAt: new Date(entryMs).toISOString(), parents, longerBlock: totals.longerBlock };
}

function assertSnapshotsMatchModel({ sessions, settings, nowMs }, model) {
  const snapshotCount = model.targetMinutes === null ? 0 : 97;
  const expectedSnapshots = Array.from({ length: snapshotCount }, (_, index) =>
    buildExpectedSnapshot(model, model.nowMs + index * 15 * MINUTE_MS),
  );
  assert.deepEqual(buildWidgetSnapshots(sessions, settings, nowMs), expectedSnapshots);
}

/** Runs random step sequences and calls `assertAfterStep(state, model, storage)` after each step. */
function runSequences(defaultRunCount, assertAfterStep) {
  const sequences = fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' });
  const property = fc.property(sequences, (steps) => {
    const app = createTestStore({ settings: null });
    const model = new ReferenceModel(NOW_MS);
    for (const step of [SETUP_STEP, ...steps]) {
      applyStep(app, model, step);
      assertAfterStep(app.store.getState(), model, app.storage);
    }
  });
  const numRuns = Number(process.env.MODEL_TEST_RUNS ?? defaultRunCount);
  fc.assert(property, { numRuns, seed: SEED });
}

test('the state, storage and totals match the reference model after every step', () => {
  runSequences(400, (state, model, storage) => {
    assertStateMatchesModel(state, model);
    assertNoOverlap(state);
    assertStorageMatchesState(storage, state);
    assertNothingQuarantined(storage);
    assertTotalsMatchModel(state, model);
  });
});

test('the widget snapshots match the reference model after every step', () => {
  runSequences(20, assertSnapshotsMatchModel);
});
