import { screen } from '@testing-library/react-native';

import { buildSession, buildSettings } from '../support/factories';
import { createFakeStorage, createRawStorage, dumpStorage } from '../support/fakes';
import { renderApp } from '../support/renderApp';
import { getButton, getHeading, listScreenTitles } from '../support/screenQueries';
import { fillField, openPicker, pressButton, submitSetup } from '../support/userActions';

const SESSION = buildSession({ start: '2027-01-10T01:30Z' });
const INVALID_RECORD = { id: 'no-other-field' };
const RUNNING_TILE = 'Sam, asleep 1 hour 42 minutes, stop';
const LOAD_FAILED_TITLE = "Couldn't open your sleep log";

describe('invalid data', () => {
  test('some invalid records give the counts, and Continue shows the valid session', async () => {
    await renderApp({ sessions: [SESSION, INVALID_RECORD] });
    expect(getHeading("Some saved sleep couldn't be read")).toBeOnTheScreen();
    expect(
      screen.getByText("1 sleep is fine. 1 was set aside and isn't counted in your totals."),
    ).toBeOnTheScreen();

    await pressButton('Continue');

    expect(listScreenTitles()).toEqual(['Now']);
    expect(getButton(RUNNING_TILE)).toBeOnTheScreen();
  });

  test('"Erase all data" and ERASE clear the quarantine too, and open Setup', async () => {
    const app = await renderApp({ sessions: [INVALID_RECORD] });
    expect(getHeading("Your saved sleep couldn't be read")).toBeOnTheScreen();

    await pressButton('Erase all data');
    await fillField('Type ERASE to confirm', 'ERASE');
    await pressButton('Erase');

    expect(listScreenTitles()).toEqual(['Setup']);
    expect(dumpStorage(app.storage)).toEqual({ main: {}, backup: {} });
  });

  test('cancelling the erase returns to the recovery screen', async () => {
    await renderApp({ sessions: [INVALID_RECORD] });
    await pressButton('Erase all data');

    await pressButton('Cancel');

    expect(listScreenTitles()).toEqual(['Recovery']);
  });

  test('invalid settings lead to Setup and keep the sessions', async () => {
    await renderApp({ settings: { theme: 7 }, sessions: [SESSION] });
    expect(getHeading("Your settings couldn't be read")).toBeOnTheScreen();

    await pressButton('Continue');
    await submitSetup('Sam', 'Alex');

    expect(getButton(RUNNING_TILE)).toBeOnTheScreen();
  });

  test('an empty main instance is restored from the backup, and the screen says so', async () => {
    const backup = {
      settings: JSON.stringify(buildSettings()),
      sessions: JSON.stringify([SESSION]),
    };
    await renderApp({ storage: createRawStorage({ backup }) });
    expect(screen.getByText(/^The backup on this phone was used/)).toBeOnTheScreen();

    await pressButton('Continue');

    expect(getButton(RUNNING_TILE)).toBeOnTheScreen();
  });
});

describe('failed load', () => {
  test('a failed read shows the retry screen until a read succeeds', async () => {
    const storage = createFakeStorage({ sessions: [SESSION] });
    storage.main.failsReads = true;
    await renderApp({ storage });

    await pressButton('Try again');
    expect(getHeading(LOAD_FAILED_TITLE)).toBeOnTheScreen();
    storage.main.failsReads = false;
    await pressButton('Try again');

    expect(getButton(RUNNING_TILE)).toBeOnTheScreen();
  });

  test('a failed quarantine write shows the retry screen', async () => {
    const storage = createFakeStorage({ sessions: [SESSION, INVALID_RECORD] });
    storage.main.failsWrites = true;

    await renderApp({ storage });

    expect(getHeading(LOAD_FAILED_TITLE)).toBeOnTheScreen();
  });

  test('a newer schemaVersion asks for an update and offers no action', async () => {
    await renderApp({ settings: buildSettings({ schemaVersion: 2 }) });

    expect(getHeading('Update the app to continue')).toBeOnTheScreen();
    expect(screen.queryByRole('button')).not.toBeOnTheScreen();
  });
});

test('a render error offers "Try again", which opens Now with the data intact', async () => {
  const renderError = new Error('Simulated render error');
  function ThrowingPicker() {
    throw renderError;
  }
  const app = await renderApp({ sessions: [SESSION], DateTimePicker: ThrowingPicker });
  await pressButton("Adjust Alex's sleep");
  await openPicker('Woke up', 'time');
  expect(getHeading('Something went wrong')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(getButton(RUNNING_TILE)).toBeOnTheScreen();
  expect(app.readSessions()).toEqual([SESSION]);
  // React logs the error that the boundary caught.
  expect(console.error.mock.calls).toEqual([expect.arrayContaining([renderError])]);
  console.error.mockClear();
});
