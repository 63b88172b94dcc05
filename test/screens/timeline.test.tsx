import { screen, userEvent } from '@testing-library/react-native';

import { buildSession, MINUTE_MS, subtractHours } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { getButton, getGroup, getHeading } from '../support/screenQueries';
import { pickTime, pressButton, pressStart } from '../support/userActions';

const ACROSS_MIDNIGHT = buildSession({ start: '2027-01-09T22:30Z', end: '2027-01-10T00:20Z' });
const ACROSS_MIDNIGHT_LABEL = 'Sam, slept 1 hour 50 minutes, 22:30 – 00:20';

async function openTimeline(sessions) {
  const app = await renderApp({ sessions });
  await pressButton('Timeline');
  return app;
}

test('a session older than 7 days is hidden and kept', async () => {
  const sessions = [buildSession({ start: subtractHours(171), end: subtractHours(169) })];

  const app = await openTimeline(sessions);

  expect(getHeading('No sleep logged yet.')).toBeOnTheScreen();
  expect(app.readSessions()).toEqual(sessions);
});

test('a session that has just started has a bar', async () => {
  await renderApp();
  await pressStart('Alex');

  await pressButton('Timeline');

  expect(getButton('Alex, asleep 0 minutes, since 03:12')).toBeOnTheScreen();
});

test('the bar of a running session follows the clock', async () => {
  const app = await openTimeline([buildSession({ start: '2027-01-10T01:30Z' })]);

  await app.advanceClock(MINUTE_MS);

  expect(getButton('Sam, asleep 1 hour 43 minutes, since 01:30')).toBeOnTheScreen();
});

test('a session across midnight has two bars and one visible label', async () => {
  await openTimeline([ACROSS_MIDNIGHT]);

  expect(screen.getAllByRole('button', { name: ACROSS_MIDNIGHT_LABEL })).toHaveLength(2);
  expect(screen.getAllByText('1h 50m', { includeHiddenElements: true })).toHaveLength(1);
});

test.each([0, 1])('bar %i of a session across midnight opens the whole record', async (index) => {
  await openTimeline([ACROSS_MIDNIGHT]);

  await userEvent.press(screen.getAllByRole('button', { name: ACROSS_MIDNIGHT_LABEL })[index]);

  expect(getButton('Fell asleep time, 22:30')).toBeOnTheScreen();
  expect(getButton('Woke up time, 00:20')).toBeOnTheScreen();
});

test("each day's header speaks the totals of that day", async () => {
  await openTimeline([ACROSS_MIDNIGHT]);

  expect(getGroup('Sunday 10 January: Sam 20 minutes, Alex 0 minutes')).toBeOnTheScreen();
  expect(getGroup('Saturday 9 January: Sam 1 hour 30 minutes, Alex 0 minutes')).toBeOnTheScreen();
});

test('a saved session appears on the return to Timeline', async () => {
  await openTimeline([]);
  await pressButton('Add a sleep');
  await pickTime('Fell asleep', '01:00');

  await pressButton('Save');

  expect(getButton('Sam, slept 2 hours 12 minutes, 01:00 – 03:12')).toBeOnTheScreen();
});
