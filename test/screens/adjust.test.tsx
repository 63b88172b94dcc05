import { screen } from '@testing-library/react-native';

import { buildSession, MINUTE_MS, subtractMinutes } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { getButton, getGroup, listAnnouncements, listScreenTitles } from '../support/screenQueries';
import { navigateBack, pressButton } from '../support/userActions';

const RUNNING_SESSION = buildSession({ start: '2027-01-10T01:30Z' });
const ENDED_SESSION = buildSession({ start: '2027-01-09T21:15Z', end: '2027-01-10T01:20Z' });

async function openAdjust(sessions, parentName = 'Sam') {
  const app = await renderApp({ sessions });
  await pressButton(`Adjust ${parentName}'s sleep`);
  return app;
}

test.each([
  { sessions: [ENDED_SESSION, RUNNING_SESSION], expectedSummary: 'Sam fell asleep at 01:30' },
  { sessions: [ENDED_SESSION], expectedSummary: 'Sam woke up at 01:20' },
  {
    sessions: [buildSession({ start: '2027-01-08T01:00Z', end: '2027-01-08T04:00Z' })],
    expectedSummary: 'Sam woke up on Fri 8 Jan at 04:00',
  },
])('the sheet reads "$expectedSummary"', async ({ sessions, expectedSummary }) => {
  await openAdjust(sessions);

  expect(getGroup(expectedSummary)).toBeOnTheScreen();
});

test.each([
  { choice: '−5 min', expectedStart: '01:25' },
  { choice: '−15 min', expectedStart: '01:15' },
  { choice: '−30 min', expectedStart: '01:00' },
  { choice: '+15 min', expectedStart: '01:45' },
  { choice: '+30 min', expectedStart: '02:00' },
  { choice: 'Just now', expectedStart: '03:12' },
])('"$choice" moves the start to $expectedStart and closes', async ({ choice, expectedStart }) => {
  await openAdjust([RUNNING_SESSION]);

  await pressButton(choice);

  expect(listScreenTitles()).toEqual(['Now']);
  expect(screen.getByRole('status')).toHaveTextContent(`Sam's start moved to ${expectedStart}`);
});

test('a choice moves the end of an ended session', async () => {
  const app = await openAdjust([ENDED_SESSION]);

  await pressButton('−15 min');

  expect(getButton('Sam, awake since 01:05, start')).toBeOnTheScreen();
  expect(app.readSessions()).toMatchObject([
    { startAt: ENDED_SESSION.startAt, endAt: '2027-01-10T01:05:00.000Z' },
  ]);
});

test('a choice plays one haptic and is announced once', async () => {
  const app = await openAdjust([ENDED_SESSION]);

  await pressButton('−15 min');

  expect(app.haptics.playTap).toHaveBeenCalledTimes(1);
  expect(listAnnouncements()).toEqual(["Sam's wake time moved to 01:05"]);
});

test('Undo restores the adjusted record', async () => {
  const app = await openAdjust([RUNNING_SESSION]);
  await pressButton('−30 min');

  await pressButton('Undo');

  expect(app.readSessions()).toEqual([RUNNING_SESSION]);
});

test('a choice that would overlap the previous session is disabled', async () => {
  await openAdjust([ENDED_SESSION, RUNNING_SESSION]);

  expect(getButton('−5 min')).toBeEnabled();
  expect(getButton('−15 min')).toBeDisabled();
});

test('a choice in the future is disabled until its time has passed', async () => {
  const app = await openAdjust([buildSession({ start: subtractMinutes(14) })]);
  expect(getButton('+15 min')).toBeDisabled();

  await app.advanceClock(MINUTE_MS);

  expect(getButton('+15 min')).toBeEnabled();
});

test('dismissing the sheet changes nothing', async () => {
  const app = await openAdjust([RUNNING_SESSION]);

  await navigateBack();

  expect(listScreenTitles()).toEqual(['Now']);
  expect(app.readSessions()).toEqual([RUNNING_SESSION]);
});

test('a failed write shows the message and keeps the sheet open', async () => {
  const app = await openAdjust([RUNNING_SESSION]);
  app.storage.main.failsWrites = true;

  await pressButton('−15 min');

  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save — try again");
  expect(getGroup('Sam fell asleep at 01:30')).toBeOnTheScreen();
});

test('Exact time replaces the sheet with Session edit for the latest session', async () => {
  await openAdjust([ENDED_SESSION, RUNNING_SESSION]);

  await pressButton('Exact time');

  expect(listScreenTitles()).toEqual(['Now', 'Edit sleep']);
  expect(getButton('Fell asleep time, 01:30')).toBeOnTheScreen();
});

test('Missed sleep opens add mode for that parent', async () => {
  await openAdjust([{ ...ENDED_SESSION, parent: 'B' }], 'Alex');

  await pressButton('Missed sleep');

  expect(listScreenTitles()).toEqual(['Now', 'Add a sleep']);
  expect(screen.getByRole('radio', { name: 'Alex' })).toBeChecked();
});

test('Adjust opens add mode for a parent with no session', async () => {
  await openAdjust([ENDED_SESSION], 'Alex');

  expect(listScreenTitles()).toEqual(['Now', 'Add a sleep']);
  expect(screen.getByRole('radio', { name: 'Alex' })).toBeChecked();
});

test.each([
  { buttons: ['Exact time', 'Save'], expectedTitles: ['Now', 'Timeline'] },
  { buttons: ['Exact time', 'Delete', 'Yes, delete'], expectedTitles: ['Now', 'Timeline'] },
  { buttons: ['Missed sleep', 'Save'], expectedTitles: ['Now', 'Timeline'] },
  { buttons: ['Exact time', 'Cancel'], expectedTitles: ['Now'] },
])('pressing $buttons leaves the stack $expectedTitles', async ({ buttons, expectedTitles }) => {
  await openAdjust([ENDED_SESSION]);

  for (const button of buttons) await pressButton(button);

  expect(listScreenTitles()).toEqual(expectedTitles);
});
