import { calculateFigures } from '../../src/domain/calculateFigures';
import { calculateDailyTotals } from '../../src/domain/calendarDays';
import { createDateTimeFormatter } from '../../src/domain/formatDateTime';
import { createTestStore } from '../support/createTestStore';
import { buildSession } from '../support/factories';

const NEW_YORK_START_MS = Date.parse('2027-01-09T22:00-05:00');
const LOS_ANGELES_STOP_MS = Date.parse('2027-01-10T03:00-08:00');

function stopInLosAngeles() {
  const sessions = [buildSession({ start: NEW_YORK_START_MS })];
  const { actions, store } = createTestStore({ sessions, nowMs: LOS_ANGELES_STOP_MS });
  actions.toggleSleep('A');
  return store.getState().sessions;
}

describe('a start at 22:00 in New York and a stop at 03:00 in Los Angeles', () => {
  test('total 8:00', () => {
    const { parents } = calculateFigures(stopInLosAngeles(), 420, LOS_ANGELES_STOP_MS);
    expect(parents.A.total24Min).toBe(480);
  });

  test('are shown in the current zone', () => {
    const [{ startAt, endAt }] = stopInLosAngeles();
    const { formatTime } = createDateTimeFormatter({ languageTag: 'en-US', uses24HourClock: true });
    expect([startAt, endAt].map(Date.parse).map(formatTime)).toEqual(['19:00', '03:00']);
  });

  test('are divided at midnight of the current zone', () => {
    const totals = calculateDailyTotals(stopInLosAngeles(), NEW_YORK_START_MS, LOS_ANGELES_STOP_MS);
    expect(totals.map(({ totalMin }) => totalMin.A)).toEqual([300, 180]);
  });
});
