import { buildSession, buildSessionHoursAgo } from '../../test/support/factories';
import { selectValidSessions } from './selectValidSessions';

test.each([
  ['sessions in their stored order', [buildSessionHoursAgo(2, 1), buildSessionHoursAgo(9, 8)]],
  ['sessions that touch', [buildSessionHoursAgo(3, 2), buildSessionHoursAgo(2, null)]],
  ['simultaneous sleep', [buildSessionHoursAgo(2, null), buildSessionHoursAgo(2, null, 'B')]],
  ['a duration of 16 h', [buildSessionHoursAgo(17, 1)]],
  ['a session in the future', [buildSession({ start: '2999-01-01', end: '2999-01-01T01:00Z' })]],
  ['a session running for years', [buildSession({ start: '2001-01-01' })]],
])('keeps %s', (_, sessions) => {
  expect(selectValidSessions(sessions)).toEqual(sessions);
});

test.each([
  { id: 7 },
  { id: 'not-a-uuid' },
  { parent: 'C' },
  { startAt: null },
  { startAt: 1799550720000 },
  { startAt: 'yesterday' },
  { startAt: '2026-02-30T00:00:00.000Z', endAt: null },
  { startAt: '2027-01-10T02:00:00.000+01:00' },
  { endAt: undefined },
  { endAt: '' },
  { createdAt: undefined },
  { updatedAt: false },
])('drops a record with %p', (overrides) => {
  expect(selectValidSessions([{ ...buildSessionHoursAgo(3, 1), ...overrides }])).toEqual([]);
});

test.each([
  ['of zero', 2, 2],
  ['below zero', 1, 2],
  ['over 16 h', 17.01, 1],
])('drops a session with a duration %s', (_, startHoursAgo, endHoursAgo) => {
  expect(selectValidSessions([buildSessionHoursAgo(startHoursAgo, endHoursAgo)])).toEqual([]);
});

test('keeps the first of two records with one id', () => {
  const first = buildSessionHoursAgo(9, 8);
  const second = { ...buildSessionHoursAgo(2, 1), id: first.id };
  expect(selectValidSessions([first, second])).toEqual([first]);
});

test('keeps a valid record whose id also occurs in an earlier invalid record', () => {
  const session = buildSessionHoursAgo(9, 8);
  expect(selectValidSessions([{ ...session, parent: 'C' }, session])).toEqual([session]);
});

test('keeps the session that ends first of two that overlap', () => {
  const sessions = [buildSessionHoursAgo(5, 2), buildSessionHoursAgo(6, 3)];
  expect(selectValidSessions(sessions)).toEqual([sessions[1]]);
});

test.each([
  ['ended', 1],
  ['running', null],
])('drops one %s session that overlaps several', (_, endHoursAgo) => {
  const contained = [buildSessionHoursAgo(8, 7), buildSessionHoursAgo(5, 4)];
  expect(selectValidSessions([buildSessionHoursAgo(9, endHoursAgo), ...contained])).toEqual(
    contained,
  );
});

test('keeps the later of two running sessions', () => {
  const sessions = [buildSessionHoursAgo(1, null), buildSessionHoursAgo(5, null)];
  expect(selectValidSessions(sessions)).toEqual([sessions[0]]);
});
