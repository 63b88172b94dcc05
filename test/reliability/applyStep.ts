import assert from 'node:assert/strict';

import { formatSleepLog } from '../../src/domain/csv/formatSleepLog';
import { parseSleepLog } from '../../src/domain/csv/parseSleepLog';
import { createTestStore } from '../support/createTestStore';
import { buildSession, buildSettings, MINUTE_MS } from '../support/factories';
import { toModelSessions } from './toModelSessions';

const NAMES = { A: 'Sam', B: 'Alex' };

function selectSession(model, sessionIndex) {
  return model.sessions[sessionIndex % model.sessions.length];
}

function findSessionId({ store }, { parent, startMs }) {
  const startAt = new Date(startMs).toISOString();
  const { sessions } = store.getState();
  return sessions.find((session) => session.parent === parent && session.startAt === startAt).id;
}

function resolveDraft(model, { parent, anchor, sessionIndex, gapMs, durationMs, isRunning }) {
  const session = selectSession(model, sessionIndex);
  let startMs = model.nowMs - gapMs - durationMs;
  if (session && anchor === 'beforeSession') startMs = session.startMs - gapMs - durationMs;
  if (session && anchor === 'afterSession') startMs = (session.endMs ?? session.startMs) + gapMs;
  return { parent, startMs, endMs: isRunning ? null : startMs + durationMs };
}

function areTimesWithin(toleranceMs, first, second) {
  const isWithin = (firstMs, secondMs) =>
    firstMs === secondMs || Math.abs(firstMs - secondMs) < toleranceMs;
  return (
    first.parent === second.parent &&
    isWithin(first.startMs, second.startMs) &&
    isWithin(first.endMs, second.endMs)
  );
}

/**
 * An import may trim a row by less than a minute to fit it, so the model bounds the added sessions
 * from both sides and then adopts them.
 */
function importDrafts(app, model, drafts) {
  if (drafts.length === 0) return;
  const sessions = drafts.map(({ parent, startMs, endMs }) =>
    buildSession({ parent, start: startMs, end: endMs }),
  );
  const { rows } = parseSleepLog(formatSleepLog(sessions, NAMES));
  const previousIds = new Set(app.store.getState().sessions.map(({ id }) => id));
  const isSaved = app.actions.importRows(rows);
  const added = toModelSessions(
    app.store.getState().sessions.filter(({ id }) => !previousIds.has(id)),
  );

  for (const session of added) {
    const hasRow = drafts.some((draft) => areTimesWithin(MINUTE_MS, draft, session));
    assert.ok(hasRow, `Import added startMs=${session.startMs}, which matches no row`);
  }
  if (!isSaved) assert.equal(model.failingInstance, 'main');
  for (const row of isSaved ? model.selectUnambiguousRows(drafts) : []) {
    const isAdded = added.some((session) => areTimesWithin(0, row, session));
    assert.ok(isAdded, `Import omitted the valid row with startMs=${row.startMs}`);
  }
  if (added.length > 0 || !isSaved) model.writeValue('sessions', [...model.sessions, ...added]);

  // The model is unchanged, so the comparison after the step fails if this adds anything.
  app.actions.importRows(rows);
}

function restartApp(app, model) {
  Object.assign(app, createTestStore({ storage: app.storage, clock: app.clock }));
  model.restartApp();
}

/** Each handler performs one step on both the real `app` and the reference `model`. */
const STEP_HANDLERS = {
  tap(app, model, { parent }) {
    app.actions.toggleSleep(parent);
    model.toggleSleep(parent);
  },
  adjust(app, model, { parent, adjustment }) {
    app.actions.adjustLatestSession(parent, adjustment);
    model.adjustLatestSession(parent, adjustment);
  },
  undo(app, model) {
    app.actions.undoChange();
    model.undoChange();
  },
  add(app, model, { relativeDraft }) {
    const draft = resolveDraft(model, relativeDraft);
    assert.equal(app.actions.saveSession(draft) === 'saved', model.saveDraftIfValid(draft));
  },
  edit(app, model, { sessionIndex, relativeDraft }) {
    const session = selectSession(model, sessionIndex);
    if (!session) return;
    const draft = resolveDraft(model, relativeDraft);
    const result = app.actions.saveSession(draft, findSessionId(app, session));
    assert.equal(result === 'saved', model.saveDraftIfValid(draft, session));
  },
  delete(app, model, { sessionIndex }) {
    const session = selectSession(model, sessionIndex);
    if (!session) return;
    app.actions.deleteSession(findSessionId(app, session));
    model.deleteSession(session);
  },
  importDrafts(app, model, { relativeDrafts }) {
    const drafts = relativeDrafts.map((relativeDraft) => resolveDraft(model, relativeDraft));
    importDrafts(app, model, drafts);
  },
  export(app) {
    app.exportedDrafts = toModelSessions(app.store.getState().sessions);
  },
  importExportedLog(app, model) {
    importDrafts(app, model, app.exportedDrafts ?? []);
  },
  saveTarget(app, model, { targetMinutes }) {
    const isSaved = app.actions.saveSettings(buildSettings({ targetMinutes }));
    assert.equal(isSaved, model.writeValue('targetMinutes', targetMinutes));
  },
  moveClock(app, model, { offsetMs }) {
    app.clock.setNowMs(app.clock.getNowMs() + offsetMs);
    app.actions.refreshTime();
    model.moveClock(offsetMs);
  },
  erase(app, model) {
    app.actions.eraseData();
    model.eraseData();
  },
  restart: restartApp,
  restartWithoutMainInstance(app, model) {
    // The restore needs a main write; without one, the app shows only the retry screen.
    if (model.failingInstance === 'main') return;
    app.storage.main.values.clear();
    model.restoreBackup();
    restartApp(app, model);
  },
};

export function applyStep(app, model, step) {
  app.storage.main.failsWrites = step.failingInstance === 'main';
  app.storage.backup.failsWrites = step.failingInstance === 'backup';
  model.failingInstance = step.failingInstance;
  STEP_HANDLERS[step.kind](app, model, step);
}
