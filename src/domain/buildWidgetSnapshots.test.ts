import {
  buildSession,
  buildSettings,
  DAY_MS,
  MINUTE_MS,
  NOW_MS,
  subtractHours,
} from '../../test/support/factories';
import { buildWidgetSnapshots } from './buildWidgetSnapshots';
import { DEFAULT_SETTINGS } from './settings';

const SNAPSHOTS_PER_HOUR = 4;

function getSnapshotAfterHours(sessions, hourCount) {
  return buildWidgetSnapshots(sessions, buildSettings(), NOW_MS)[hourCount * SNAPSHOTS_PER_HOUR];
}

test('returns no snapshot before setup', () => {
  expect(buildWidgetSnapshots([], DEFAULT_SETTINGS, NOW_MS)).toEqual([]);
});

test('the first snapshot holds the figures at nowMs', () => {
  const sessions = [
    buildSession({ parent: 'A', start: subtractHours(8), end: subtractHours(3) }),
    buildSession({ parent: 'B', start: subtractHours(1) }),
  ];

  expect(getSnapshotAfterHours(sessions, 0)).toEqual({
    generatedAt: '2027-01-10T03:12:00.000Z',
    parents: [
      { name: 'Sam', debt24Min: 120, asleep: false, sleepStartAt: null },
      { name: 'Alex', debt24Min: 360, asleep: true, sleepStartAt: '2027-01-10T02:12:00.000Z' },
    ],
    longerBlock: 'B',
  });
});

test('returns a snapshot every 15 minutes up to 24 h after nowMs', () => {
  const snapshots = buildWidgetSnapshots([], buildSettings(), NOW_MS);

  const offsetsMs = snapshots.map(({ generatedAt }) => Date.parse(generatedAt) - NOW_MS);
  expect(offsetsMs).toEqual(offsetsMs.map((_, index) => index * 15 * MINUTE_MS));
  expect(offsetsMs.at(-1)).toBe(DAY_MS);
});

test('debt rises as an ended session leaves the 24 h window', () => {
  const sessions = [buildSession({ start: subtractHours(23), end: subtractHours(18) })];

  expect(getSnapshotAfterHours(sessions, 3).parents[0].debt24Min).toBe(240);
});

test('debt falls while a session is running', () => {
  const sessions = [buildSession({ start: NOW_MS })];

  expect(getSnapshotAfterHours(sessions, 2).parents[0].debt24Min).toBe(300);
});

test('a running session counts for its first 16 h and stays marked asleep', () => {
  const sessions = [buildSession({ start: subtractHours(15) })];

  expect(getSnapshotAfterHours(sessions, 5).parents[0]).toMatchObject({
    debt24Min: -540,
    asleep: true,
  });
});

test('longerBlock changes when the 48 h debts cross', () => {
  const sessions = [
    buildSession({ parent: 'A', start: NOW_MS }),
    buildSession({ parent: 'B', start: subtractHours(30), end: subtractHours(28) }),
  ];

  const longerBlocks = [1, 2, 3].map((hours) => getSnapshotAfterHours(sessions, hours).longerBlock);
  expect(longerBlocks).toEqual(['A', 'even', 'B']);
});

test('throws when a snapshot fails the schema', () => {
  const settings = buildSettings({ targetMinutes: NaN });

  expect(() => buildWidgetSnapshots([], settings, NOW_MS)).toThrow('debt24Min');
});
