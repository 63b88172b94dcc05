import { screen } from '@testing-library/react-native';

import { buildSession, MINUTE_MS, subtractHours, subtractMinutes } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { getButton, getGroup, getHeading, queryButton } from '../support/screenQueries';
import {
  fillField,
  navigateBack,
  pickTime,
  pressButton,
  pressStart,
  pressStop,
  submitSetup,
} from '../support/userActions';

const SAM_SESSION = buildSession({ start: '2027-01-10T01:00Z', end: '2027-01-10T03:00Z' });

// Each parent's debt48 is 14:00 minus these sessions: 4:00 for Sam, 1:00 for Alex.
const SAM_10_HOURS = [
  buildSession({ start: subtractHours(35), end: subtractHours(30) }),
  buildSession({ start: subtractHours(10), end: subtractHours(5) }),
];
const ALEX_13_HOURS = [
  buildSession({ parent: 'B', start: subtractHours(40), end: subtractHours(32) }),
  buildSession({ parent: 'B', start: '2027-01-09T22:00Z', end: '2027-01-10T03:00Z' }),
];

test('first run: setup opens Now with both parents awake and a debt of 7:00', async () => {
  await renderApp({ settings: null });

  await submitSetup('Sam', 'Alex');

  expect(getButton('Sam, awake, start')).toBeOnTheScreen();
  expect(getButton('Alex, awake, start')).toBeOnTheScreen();
  await pressButton('Totals');
  expect(getGroup(/^Sam, last 24 hours/)).toHaveTextContent(/^0:00.*7:00 debt$/);
  expect(getGroup(/^Alex, last 24 hours/)).toHaveTextContent(/^0:00.*7:00 debt$/);
});

test('start and stop: 2 minutes give one bar and a total of 0:02', async () => {
  const app = await renderApp();

  await pressStart('Sam');
  await app.advanceClock(2 * MINUTE_MS);
  await pressStop('Sam');

  await pressButton('Timeline');
  expect(getButton(/, slept /)).toHaveAccessibleName('Sam, slept 2 minutes, 03:12 – 03:14');
  await navigateBack();
  await pressButton('Totals');
  expect(getGroup(/^Sam, last 24 hours/)).toHaveTextContent(/^0:02/);
});

test('simultaneous sleep: both tiles show a live duration', async () => {
  const app = await renderApp();

  await pressStart('Sam');
  await app.advanceClock(10 * MINUTE_MS);
  await pressStart('Alex');
  await app.advanceClock(92 * MINUTE_MS);

  expect(screen.getByText('Asleep · 1h 42m')).toBeOnTheScreen();
  expect(screen.getByText('Asleep · 1h 32m')).toBeOnTheScreen();
});

test('double-tap protection: a start 60 s after a stop reopens the session', async () => {
  const session = buildSession({ start: subtractMinutes(30) });
  const app = await renderApp({ sessions: [session] });
  await pressStop('Sam');
  await app.advanceClock(60_000);

  await pressStart('Sam');

  expect(getButton('Sam, asleep 31 minutes, stop')).toBeOnTheScreen();
  expect(app.readSessions()).toMatchObject([{ id: session.id, endAt: null }]);
});

test('overlap: adding 02:00–04:00 to 01:00–03:00 is rejected', async () => {
  const app = await renderApp({ sessions: [SAM_SESSION], nowMs: Date.parse('2027-01-10T08:00Z') });
  await pressButton('Timeline');
  await pressButton('Add a sleep');

  await pickTime('Fell asleep', '02:00');
  await pickTime('Woke up', '04:00');
  await pressButton('Save');

  expect(screen.getByText('Overlaps another sleep for this parent')).toBeOnTheScreen();
  expect(app.readSessions()).toEqual([SAM_SESSION]);
});

test('debt formula: 5 h in 24 h and 10 h in 48 h give debts of 2:00 and 4:00', async () => {
  await renderApp({ sessions: SAM_10_HOURS });

  await pressButton('Totals');

  expect(getGroup(/^Sam, last 24 hours/)).toHaveTextContent(/^5:00.*2:00 debt$/);
  expect(getGroup(/^Sam, last 48 hours/)).toHaveTextContent(/^10:00.*4:00 debt$/);
});

test('longer block: debts of 4:00 and 1:00 name Sam', async () => {
  await renderApp({ sessions: [...SAM_10_HOURS, ...ALEX_13_HOURS] });

  expect(screen.getByText('Longer block tonight: Sam')).toBeOnTheScreen();
  expect(screen.getByText('48 h debt · Sam 4:00 · Alex 1:00')).toBeOnTheScreen();
});

test("longer block: an edit that changes Alex's debt to 3:50 gives Even", async () => {
  await renderApp({ sessions: [...SAM_10_HOURS, ...ALEX_13_HOURS] });
  await pressButton("Adjust Alex's sleep");
  await pressButton('Exact time');

  await pickTime('Woke up', '00:10');
  await pressButton('Save');
  await navigateBack();

  expect(screen.getByText('Longer block tonight: Even')).toBeOnTheScreen();
  expect(screen.getByText('48 h debt · Sam 4:00 · Alex 3:50')).toBeOnTheScreen();
});

test('delete: the bar disappears and the totals update', async () => {
  await renderApp({ sessions: [SAM_SESSION] });
  await pressButton('Timeline');

  await pressButton(/^Sam, slept 2 hours/);
  await pressButton('Delete');
  await pressButton('Yes, delete');

  expect(getButton('Add a sleep')).toBeOnTheScreen();
  expect(queryButton(/^Sam, slept/)).not.toBeOnTheScreen();
  await navigateBack();
  await pressButton('Totals');
  expect(getGroup(/^Sam, last 24 hours/)).toHaveTextContent(/^0:00.*7:00 debt$/);
});

test('erase: setup appears, and Timeline is empty afterwards', async () => {
  await renderApp({ sessions: [SAM_SESSION] });
  await pressButton('Settings');
  await pressButton('Erase all data');

  await fillField('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase');

  expect(screen.getByLabelText('Parent A')).toHaveDisplayValue('');
  await submitSetup('Sam', 'Alex');
  await pressButton('Timeline');
  expect(getHeading('No sleep logged yet.')).toBeOnTheScreen();
});
