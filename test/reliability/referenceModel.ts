// The app's rules, restated as simply as possible. This module imports nothing from src/, so that
// a fault there cannot hide in both sides of a comparison. A session is
// { parent, startMs, endMs, createdMs, updatedMs }; `endMs` is null while it is running.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../support/factories';

const MAX_DURATION_MS = 16 * HOUR_MS;

export function areOverlapping(first, second, marginMs = 0) {
  return (
    first.parent === second.parent &&
    first.startMs < (second.endMs ?? Infinity) + marginMs &&
    second.startMs < (first.endMs ?? Infinity) + marginMs
  );
}

function hasValidTimes({ startMs, endMs }, nowMs) {
  if (endMs === null) return startMs <= nowMs && nowMs - startMs <= MAX_DURATION_MS;
  return startMs < endMs && endMs <= nowMs && endMs - startMs <= MAX_DURATION_MS;
}

function isExpired({ endMs }, nowMs) {
  return endMs !== null && nowMs - endMs > 60 * DAY_MS;
}

function sumMinutes(sessions, parent, windowMs, nowMs) {
  let totalMs = 0;
  for (const session of sessions.filter((candidate) => candidate.parent === parent)) {
    const fromMs = Math.max(session.startMs, nowMs - windowMs);
    const toMs = Math.min(session.endMs ?? session.startMs + MAX_DURATION_MS, nowMs);
    if (toMs > fromMs) totalMs += toMs - fromMs;
  }
  return Math.floor(totalMs / MINUTE_MS);
}

export function calculateExpectedTotals(sessions, targetMinutes, nowMs) {
  const [A, B] = ['A', 'B'].map((parent) => {
    const total24Min = sumMinutes(sessions, parent, DAY_MS, nowMs);
    const total48Min = sumMinutes(sessions, parent, 2 * DAY_MS, nowMs);
    const debt24Min = targetMinutes - total24Min;
    return { total24Min, total48Min, debt24Min, debt48Min: 2 * targetMinutes - total48Min };
  });
  let longerBlock = 'even';
  if (A.debt48Min >= B.debt48Min + 15) longerBlock = 'A';
  if (B.debt48Min >= A.debt48Min + 15) longerBlock = 'B';
  return { parents: { A, B }, longerBlock };
}

export class ReferenceModel {
  sessions = [];
  /** Null before setup. */
  targetMinutes = null;
  backup = { sessions: [], targetMinutes: null };
  /** The storage instance whose writes fail: 'main', 'backup' or null. */
  failingInstance = null;
  undoOffer = null;
  lastStartTapMs = {};

  constructor(nowMs) {
    this.nowMs = nowMs;
  }

  findLatestSession(parent) {
    const ownSessions = this.sessions.filter((session) => session.parent === parent);
    return ownSessions.sort((first, second) => first.startMs - second.startMs).at(-1);
  }

  /** `key` is 'sessions' or 'targetMinutes'. Returns false when the write fails. */
  writeValue(key, value) {
    this.undoOffer = null;
    if (this.failingInstance === 'main') return false;
    this[key] = value;
    if (this.failingInstance !== 'backup') this.backup[key] = value;
    return true;
  }

  /** Replaces `previous`, if any, with `draft`. Returns false when `draft` is not stored. */
  saveDraft({ parent, startMs, endMs }, previous) {
    const createdMs = previous?.createdMs ?? this.nowMs;
    const session = { parent, startMs, endMs, createdMs, updatedMs: this.nowMs };
    const others = this.sessions.filter((other) => other !== previous);
    if (others.some((other) => areOverlapping(session, other))) return false;
    return this.writeValue('sessions', [...others, session]);
  }

  saveDraftIfValid(draft, previous) {
    return hasValidTimes(draft, this.nowMs) && this.saveDraft(draft, previous);
  }

  /** Offers Undo when `applyChange` returns true. */
  applyUndoableChange(applyChange) {
    const { sessions } = this;
    if (applyChange()) this.undoOffer = { sessions, offeredMs: this.nowMs };
  }

  toggleSleep(parent) {
    const latest = this.findLatestSession(parent);
    if (latest?.endMs === null) this.stopSession(latest);
    // The notice that explains the rejected start replaces the Undo notice.
    else if (latest && latest.endMs > this.nowMs) this.undoOffer = null;
    else
      this.startSession(parent, latest && this.nowMs - latest.endMs <= 60_000 ? latest : undefined);
  }

  startSession(parent, reopened) {
    const draft = { parent, startMs: reopened?.startMs ?? this.nowMs, endMs: null };
    this.applyUndoableChange(() => this.saveDraft(draft, reopened));
    if (this.failingInstance !== 'main') this.lastStartTapMs[parent] = this.nowMs;
  }

  stopSession(session) {
    const isDoubleTap = [session.startMs, this.lastStartTapMs[session.parent]].some(
      (sinceMs) => sinceMs <= this.nowMs && this.nowMs < sinceMs + 1000,
    );
    if (isDoubleTap) return;
    this.applyUndoableChange(() =>
      this.saveDraftIfValid({ ...session, endMs: this.nowMs }, session),
    );
  }

  adjustLatestSession(parent, adjustment) {
    const session = this.findLatestSession(parent);
    if (!session) return;
    const field = session.endMs === null ? 'startMs' : 'endMs';
    const movedMs = adjustment === 'now' ? this.nowMs : session[field] + adjustment * MINUTE_MS;
    this.applyUndoableChange(() =>
      this.saveDraftIfValid({ ...session, [field]: movedMs }, session),
    );
  }

  undoChange() {
    if (!this.undoOffer) return;
    const { sessions } = this.undoOffer;
    // A failed Undo is offered again.
    if (!this.writeValue('sessions', sessions))
      this.undoOffer = { sessions, offeredMs: this.nowMs };
  }

  deleteSession(session) {
    const others = this.sessions.filter((other) => other !== session);
    this.writeValue('sessions', others);
  }

  /** Returns the `rows` that an import must add exactly: valid, and a minute from any other sleep. */
  selectUnambiguousRows(rows) {
    return rows.filter(
      (row) =>
        hasValidTimes(row, this.nowMs) &&
        !isExpired(row, this.nowMs) &&
        ![...this.sessions, ...rows].some(
          (other) => other !== row && areOverlapping(row, other, MINUTE_MS),
        ),
    );
  }

  moveClock(offsetMs) {
    this.nowMs += offsetMs;
    const offeredMs = this.undoOffer?.offeredMs;
    if (this.nowMs < offeredMs || this.nowMs >= offeredMs + 10_000) this.undoOffer = null;
  }

  eraseData() {
    this.undoOffer = null;
    if (this.failingInstance === 'backup') return;
    this.backup = { sessions: [], targetMinutes: null };
    if (this.failingInstance !== 'main') this.restoreBackup();
  }

  restoreBackup() {
    this.sessions = this.backup.sessions;
    this.targetMinutes = this.backup.targetMinutes;
  }

  restartApp() {
    this.undoOffer = null;
    this.lastStartTapMs = {};
    if (this.failingInstance !== 'backup') {
      this.backup = { sessions: this.sessions, targetMinutes: this.targetMinutes };
    }
    this.purgeSessions();
  }

  purgeSessions() {
    const expired = this.sessions.filter((session) => isExpired(session, this.nowMs));
    const retained = this.sessions.filter((session) => !expired.includes(session));
    const isOlderThan = (dayCount, { endMs }) =>
      endMs !== null && this.nowMs - endMs > dayCount * DAY_MS;
    const isDeferred =
      expired.every((session) => isOlderThan(180, session)) &&
      !retained.some((session) => isOlderThan(7, session));
    if (expired.length > 0 && !isDeferred) this.writeValue('sessions', retained);
  }
}
