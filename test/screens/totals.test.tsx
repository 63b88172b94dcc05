import { screen } from '@testing-library/react-native';

import { buildSession, MINUTE_MS, subtractHours, subtractMinutes } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { getGroup } from '../support/screenQueries';
import { pressButton } from '../support/userActions';

const SESSIONS = [
  buildSession({ start: '2027-01-09T13:00Z', end: '2027-01-09T14:30Z' }),
  buildSession({ start: '2027-01-09T22:30Z', end: '2027-01-10T00:20Z' }),
  buildSession({ parent: 'B', start: '2027-01-07T01:00Z', end: '2027-01-07T06:15Z' }),
];
// The chart's readout is hidden from screen readers, which get each day's button instead.
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function openTotals(sessions) {
  const app = await renderApp({ sessions });
  await pressButton('Totals');
  return app;
}

test('a window is spoken with its total and debt', async () => {
  await openTotals(SESSIONS);

  expect(getGroup(/^Sam, last 24 hours/)).toHaveAccessibleName(
    'Sam, last 24 hours: slept 3 hours 20 minutes, 3 hours 40 minutes debt',
  );
});

test.each([
  { sleptMinutes: 420, expectedText: /^7:00.*0:00 debt$/ },
  { sleptMinutes: 465, expectedText: /^7:45.*\+0:45 over target$/ },
])(
  'a total of $sleptMinutes minutes reads $expectedText',
  async ({ sleptMinutes, expectedText }) => {
    await openTotals([buildSession({ start: subtractMinutes(sleptMinutes) })]);

    expect(getGroup(/^Sam, last 24 hours/)).toHaveTextContent(expectedText);
  },
);

test('the total of a running session grows while the screen is open', async () => {
  const app = await openTotals([buildSession({ start: subtractHours(1) })]);

  await app.advanceClock(5 * MINUTE_MS);

  expect(getGroup(/^Sam, last 24 hours/)).toHaveTextContent(/^1:05/);
});

test('a session running for 30 h counts for its first 16 h', async () => {
  await openTotals([buildSession({ start: subtractHours(30) })]);

  expect(getGroup(/^Sam, last 24 hours/)).toHaveTextContent(/^10:00/);
  expect(getGroup(/^Sam, last 48 hours/)).toHaveTextContent(/^16:00/);
});

test('the longest stretch of the last 24 h is shown for each parent', async () => {
  await openTotals(SESSIONS);

  expect(getGroup('Sam, longest stretch: 1 hour 50 minutes')).toHaveTextContent('1:50');
  expect(getGroup('Alex, longest stretch: 0 minutes')).toHaveTextContent('0:00');
});

test('the chart speaks 7 days, oldest first', async () => {
  await openTotals(SESSIONS);
  const expectedLabels = [
    'Monday 4 January: Sam 0 minutes, Alex 0 minutes',
    'Tuesday 5 January: Sam 0 minutes, Alex 0 minutes',
    'Wednesday 6 January: Sam 0 minutes, Alex 0 minutes',
    'Thursday 7 January: Sam 0 minutes, Alex 5 hours 15 minutes',
    'Friday 8 January: Sam 0 minutes, Alex 0 minutes',
    'Saturday 9 January: Sam 3 hours, Alex 0 minutes',
    'Sunday 10 January: Sam 20 minutes, Alex 0 minutes',
  ];

  const days = screen.getAllByRole('button', { name: /January/ });

  expect(days).toHaveLength(expectedLabels.length);
  days.forEach((day, index) => expect(day).toHaveAccessibleName(expectedLabels[index]));
});

test("the chart starts with today's figures", async () => {
  await openTotals(SESSIONS);

  expect(screen.getByText('Today so far', INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(screen.getByText('Sam 0:20', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

test('a tap on a day shows its figures', async () => {
  await openTotals(SESSIONS);

  await pressButton(/^Thursday 7 January/);

  expect(screen.getByText('Thu 7 Jan', INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(screen.getByText('Alex 5:15', INCLUDE_HIDDEN)).toBeOnTheScreen();
});
