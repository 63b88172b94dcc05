import { screen } from '@testing-library/react-native';

import { buildSession, subtractHours } from '../support/factories';
import { renderApp } from '../support/renderApp';
import {
  getButton,
  getGroup,
  listAnnouncements,
  listScreenTitles,
  queryButton,
} from '../support/screenQueries';
import {
  openPicker,
  pickDate,
  pickTime,
  pressButton,
  selectRadio,
  toggleCheckbox,
} from '../support/userActions';

const SESSION = buildSession({
  start: '2027-01-10T00:30:17.250Z',
  end: '2027-01-10T02:00:41.500Z',
});
const OVERLAP_MESSAGE = 'Overlaps another sleep for this parent';
const SAVE_FAILED_MESSAGE = "Couldn't save — try again";

async function openAddMode(sessions = []) {
  const app = await renderApp({ sessions });
  await pressButton('Timeline');
  await pressButton('Add a sleep');
  return app;
}

/** Opens Sam's `session`, which must lie within one day. */
async function openEditMode(session = SESSION, otherSessions = []) {
  const app = await renderApp({ sessions: [session, ...otherSessions] });
  await pressButton('Timeline');
  await pressButton(/^Sam, (slept|asleep) /);
  return app;
}

describe('add mode', () => {
  test('starts with the hour up to now, and has no Delete', async () => {
    await openAddMode();

    expect(getButton('Fell asleep time, 02:12')).toBeOnTheScreen();
    expect(getButton('Woke up time, 03:12')).toBeOnTheScreen();
    expect(queryButton('Delete')).not.toBeOnTheScreen();
  });

  test('starts with a valid draft while the parent is asleep', async () => {
    await openAddMode([buildSession({ start: '2027-01-10T01:30Z' })]);

    expect(getButton('Woke up time, 01:30')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('keeps the draft valid when the other parent is selected', async () => {
    await openAddMode([buildSession({ parent: 'B', start: '2027-01-10T01:30Z' })]);

    await selectRadio('Alex');

    expect(getButton('Woke up time, 01:30')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('stores the selected parent and the picked times', async () => {
    const app = await openAddMode();

    await selectRadio('Alex');
    await pickTime('Fell asleep', '22:30');
    await pickTime('Woke up', '00:20');
    await pressButton('Save');

    expect(app.readSessions()).toMatchObject([
      { parent: 'B', startAt: '2027-01-09T22:30:00.000Z', endAt: '2027-01-10T00:20:00.000Z' },
    ]);
  });

  test('offers the day 7 days ago', async () => {
    await openAddMode();

    await pickDate('Fell asleep', '2027-01-03');

    expect(getButton('Fell asleep date, Sun 3 Jan')).toBeOnTheScreen();
    expect(getButton('Fell asleep time, 02:12')).toBeOnTheScreen();
  });
});

describe('times', () => {
  test('a date in another year shows the year', async () => {
    await renderApp({ sessions: [buildSession({ start: '2028-01-10T01:30Z' })] });

    await pressButton(/^Sam, asleep/);

    expect(getButton(/^Fell asleep date, .*10 Jan 2028$/)).toBeOnTheScreen();
  });

  test('Save without a change keeps both stored instants', async () => {
    const app = await openEditMode();

    await pressButton('Save');

    expect(app.readSessions()).toMatchObject([
      { id: SESSION.id, startAt: SESSION.startAt, endAt: SESSION.endAt },
    ]);
  });

  test('confirming each picker unchanged keeps both stored instants', async () => {
    const app = await openEditMode();

    await pickDate('Fell asleep', '2027-01-10');
    await pickTime('Fell asleep', '00:30');
    await pickDate('Woke up', '2027-01-10');
    await pickTime('Woke up', '02:00');
    await pressButton('Save');

    expect(app.readSessions()).toMatchObject([{ startAt: SESSION.startAt, endAt: SESSION.endAt }]);
  });

  test('changing the end keeps the stored start', async () => {
    const app = await openEditMode();

    await pickTime('Woke up', '02:45');
    await pressButton('Save');

    expect(app.readSessions()).toMatchObject([
      { startAt: SESSION.startAt, endAt: '2027-01-10T02:45:00.000Z' },
    ]);
  });

  test('a cancelled picker closes and changes nothing', async () => {
    await openEditMode();
    await openPicker('Woke up', 'time');
    expect(screen.getByLabelText('Picker')).toHaveDisplayValue('02:00');

    await pressButton('Cancel picker');

    expect(screen.queryByLabelText('Picker')).not.toBeOnTheScreen();
    expect(getButton('Woke up time, 02:00')).toBeOnTheScreen();
  });

  test('a start of 23:00, picked at 03:12, means last night', async () => {
    await openAddMode();

    await pickTime('Fell asleep', '23:00');

    expect(getButton('Fell asleep date, Sat 9 Jan')).toBeOnTheScreen();
  });

  test('a running start that is moved from 23:50 to 00:10 crosses midnight', async () => {
    await renderApp({ sessions: [buildSession({ start: '2027-01-09T23:50Z' })] });
    await pressButton("Adjust Sam's sleep");
    await pressButton('Exact time');

    await pickTime('Fell asleep', '00:10');

    expect(getButton('Fell asleep date, Sun 10 Jan')).toBeOnTheScreen();
  });

  test('a start that is picked as 23:00 and then as 00:30 stays in the same night', async () => {
    await openAddMode();

    await pickTime('Fell asleep', '23:00');
    await pickTime('Fell asleep', '00:30');

    expect(getButton('Fell asleep date, Sun 10 Jan')).toBeOnTheScreen();
  });

  test('a start time stays on the picked day', async () => {
    await openAddMode();

    await pickDate('Fell asleep', '2027-01-09');
    await pickTime('Fell asleep', '00:30');

    expect(getButton('Fell asleep date, Sat 9 Jan')).toBeOnTheScreen();
  });

  test('the wake time can be picked before the start', async () => {
    const app = await openAddMode();

    await pickTime('Woke up', '01:00');
    await pickTime('Fell asleep', '22:00');
    await pressButton('Save');

    expect(app.readSessions()).toMatchObject([
      { startAt: '2027-01-09T22:00:00.000Z', endAt: '2027-01-10T01:00:00.000Z' },
    ]);
  });

  test('the duration follows the picked times', async () => {
    await openAddMode();

    await pickTime('Fell asleep', '01:30');

    expect(getGroup('1 hour 42 minutes asleep')).toHaveTextContent(/^1h 42m/);
  });

  test("a start in the minute of the previous session's end snaps to it", async () => {
    const app = await openAddMode([SESSION]);

    await pickTime('Fell asleep', '02:00');
    await pressButton('Save');

    expect(app.readSessions()).toMatchObject([SESSION, { startAt: SESSION.endAt }]);
  });

  test("an end in the minute of the next session's start snaps to it", async () => {
    const app = await openAddMode([SESSION]);

    await pickTime('Fell asleep', '23:00');
    await pickTime('Woke up', '00:30');
    await pressButton('Save');

    expect(app.readSessions()).toContainEqual(expect.objectContaining({ endAt: SESSION.startAt }));
  });
});

describe('Still asleep', () => {
  const runningSession = buildSession({ start: '2027-01-10T01:30Z' });

  test('checking it saves a running session', async () => {
    const app = await openAddMode();

    await toggleCheckbox('Still asleep');
    expect(getButton('Woke up time, Set time')).toBeOnTheScreen();
    await pressButton('Save');

    expect(app.readSessions()).toMatchObject([
      { startAt: '2027-01-10T02:12:00.000Z', endAt: null },
    ]);
  });

  test('checking and unchecking it restores the stored end', async () => {
    const app = await openEditMode();

    await toggleCheckbox('Still asleep');
    await toggleCheckbox('Still asleep');
    await pressButton('Save');

    expect(app.readSessions()).toMatchObject([{ endAt: SESSION.endAt }]);
  });

  test('unchecking it for a running session sets the end to now', async () => {
    await openEditMode(runningSession);

    await toggleCheckbox('Still asleep');

    expect(getButton('Woke up time, 03:12')).toBeOnTheScreen();
  });

  test('picking a wake time unchecks it', async () => {
    await openEditMode(runningSession);
    expect(screen.getByRole('checkbox', { name: 'Still asleep' })).toBeChecked();

    await pickTime('Woke up', '03:00');

    expect(screen.getByRole('checkbox', { name: 'Still asleep' })).not.toBeChecked();
  });

  test('a running session overlaps a later session of that parent', async () => {
    await openAddMode([SESSION]);

    await pickTime('Fell asleep', '22:00');
    await pickTime('Woke up', '23:00');
    await toggleCheckbox('Still asleep');

    expect(screen.getByText(OVERLAP_MESSAGE)).toBeOnTheScreen();
  });
});

describe('errors', () => {
  const otherParentSession = buildSession({
    parent: 'B',
    start: '2027-01-10T01:00Z',
    end: '2027-01-10T03:00Z',
  });

  test.each([
    { field: 'Woke up', time: '03:13', expectedError: "The wake time can't be in the future" },
    { field: 'Fell asleep', time: '02:30', expectedError: 'The wake time must be after the start' },
    { field: 'Fell asleep', time: '09:00', expectedError: "A sleep can't be longer than 16 hours" },
  ])('$field at $time is rejected: "$expectedError"', async ({ field, time, expectedError }) => {
    const app = await openEditMode();

    await pickTime(field, time);
    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getButton(`${field} time, ${time}`)).toBeOnTheScreen();
    expect(app.readSessions()).toEqual([SESSION]);
  });

  test('a start in the future is rejected', async () => {
    const session = buildSession({ start: subtractHours(6), end: subtractHours(5) });
    const app = await openEditMode(session);

    await toggleCheckbox('Still asleep');
    await pickDate('Fell asleep', '2027-01-10');
    await pressButton('Save');

    expect(screen.getByText("The start can't be in the future")).toBeOnTheScreen();
    expect(app.readSessions()).toEqual([session]);
  });

  test("the overlap error shows the other session's times", async () => {
    await openEditMode(SESSION, [otherParentSession]);

    await selectRadio('Alex');

    expect(screen.getByText(OVERLAP_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Sun 10 Jan, 01:00 – 03:00')).toBeOnTheScreen();
  });

  test('an error is announced when it appears, and again on Save', async () => {
    await openEditMode(SESSION, [otherParentSession]);

    await selectRadio('Alex');
    await pressButton('Save');

    const expectedAnnouncement = `${OVERLAP_MESSAGE}. Sun 10 Jan, 01:00 – 03:00`;
    expect(listAnnouncements()).toEqual([expectedAnnouncement, expectedAnnouncement]);
  });

  test('an error disappears when the time is corrected', async () => {
    await openEditMode();
    await pickTime('Woke up', '03:13');

    await pickTime('Woke up', '03:12');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('buttons', () => {
  test.each([
    { buttons: ['Save'] },
    { buttons: ['Delete', 'Yes, delete'] },
    { buttons: ['Cancel'] },
  ])('pressing $buttons returns to Timeline, with Now beneath it', async ({ buttons }) => {
    await openEditMode();

    for (const button of buttons) await pressButton(button);

    expect(listScreenTitles()).toEqual(['Now', 'Timeline']);
  });

  test('Cancel discards the picked time', async () => {
    const app = await openEditMode();
    await pickTime('Woke up', '02:45');

    await pressButton('Cancel');

    expect(app.readSessions()).toEqual([SESSION]);
  });

  test('"Keep it" cancels the deletion', async () => {
    const app = await openEditMode();
    await pressButton('Delete');
    expect(screen.getByText('Delete this sleep?')).toBeOnTheScreen();

    await pressButton('Keep it');

    expect(getButton('Save')).toBeOnTheScreen();
    expect(app.readSessions()).toEqual([SESSION]);
  });
});

describe('failed write', () => {
  test('Save shows the message and keeps the picked time', async () => {
    const app = await openEditMode();
    await pickTime('Woke up', '02:45');
    app.storage.main.failsWrites = true;

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_MESSAGE);
    expect(getButton('Woke up time, 02:45')).toBeOnTheScreen();
  });

  test('each failed Save is announced', async () => {
    const app = await openEditMode();
    app.storage.main.failsWrites = true;

    await pressButton('Save');
    await app.advanceClock(2_000);
    await pressButton('Save');

    expect(listAnnouncements()).toEqual([SAVE_FAILED_MESSAGE, SAVE_FAILED_MESSAGE]);
  });

  test('Delete shows the message and keeps the confirmation', async () => {
    const app = await openEditMode();
    app.storage.main.failsWrites = true;

    await pressButton('Delete');
    await pressButton('Yes, delete');

    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(getButton('Yes, delete')).toBeOnTheScreen();
  });
});
