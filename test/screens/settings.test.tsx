import { screen, userEvent } from '@testing-library/react-native';

import { buildSession, buildSettings, subtractHours } from '../support/factories';
import { dumpStorage } from '../support/fakes';
import { renderApp } from '../support/renderApp';
import { getButton, getGroup, listAnnouncements, listScreenTitles } from '../support/screenQueries';
import { fillField, navigateBack, pressButton, selectRadio } from '../support/userActions';

const SESSIONS = [buildSession({ start: subtractHours(3), end: subtractHours(1) })];
const SAVE_FAILED_MESSAGE = "Couldn't save — try again";
const ERASE_FIELD = 'Type ERASE to confirm';

async function openSettings(options = {}) {
  const app = await renderApp({ sessions: SESSIONS, ...options });
  await pressButton('Settings');
  return app;
}

function appendWithoutBlur(label, text) {
  return userEvent.type(screen.getByLabelText(label), text, { skipBlur: true });
}

describe('names', () => {
  test('a name is saved on blur', async () => {
    const app = await openSettings();

    await fillField('Parent B', ' Robin ');

    expect(app.readSettings()).toEqual(buildSettings({ parentBName: 'Robin' }));
  });

  test('a name is saved on leaving the screen, not while typing', async () => {
    const app = await openSettings();
    await appendWithoutBlur('Parent A', 'antha');
    expect(app.readSettings().parentAName).toBe('Sam');

    await navigateBack();

    expect(getButton(/^Samantha, awake/)).toBeOnTheScreen();
    expect(app.readSettings().parentAName).toBe('Samantha');
  });

  test.each(['background', 'linkOpened'])('a name is saved on the %s event', async (event) => {
    const app = await openSettings();
    await appendWithoutBlur('Parent A', 'antha');

    await app.emitLifecycleEvent(event);

    expect(app.readSettings().parentAName).toBe('Samantha');
  });

  test.each([
    { name: '', expectedError: 'Enter a name' },
    { name: 'x'.repeat(21), expectedError: 'Use 20 characters or fewer' },
    { name: 'alex', expectedError: 'The two names must differ' },
  ])(
    'an invalid name shows "$expectedError" and is never stored',
    async ({ name, expectedError }) => {
      const app = await openSettings();

      await fillField('Parent A', name);
      expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
      await navigateBack();

      expect(app.readSettings()).toEqual(buildSettings());
    },
  );

  test('a valid name is saved while the other is invalid', async () => {
    const app = await openSettings();

    await fillField('Parent A', '');
    await fillField('Parent B', 'Robin');

    expect(app.readSettings()).toEqual(buildSettings({ parentBName: 'Robin' }));
  });

  test('the two names can be swapped', async () => {
    const app = await openSettings();

    await fillField('Parent A', 'Alex');
    await fillField('Parent B', 'Sam');

    expect(app.readSettings()).toEqual(buildSettings({ parentAName: 'Alex', parentBName: 'Sam' }));
  });

  test('a failed write shows the message and keeps the typed name', async () => {
    const app = await openSettings();
    app.storage.main.failsWrites = true;

    await fillField('Parent B', 'Robin');

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_MESSAGE);
    expect(screen.getByLabelText('Parent B')).toHaveDisplayValue('Robin');
  });

  test('a failed write on leaving the screen shows the message on Now', async () => {
    const app = await openSettings();
    app.storage.main.failsWrites = true;
    await appendWithoutBlur('Parent A', 'antha');

    await navigateBack();

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_MESSAGE);
    expect(getButton(/^Sam, awake/)).toBeOnTheScreen();
  });
});

describe('target and theme', () => {
  test('a step saves the target, and Now shows the new debt', async () => {
    const app = await openSettings();

    await pressButton('Increase target');
    expect(app.readSettings().targetMinutes).toBe(450);
    await navigateBack();

    expect(getGroup('Sam, 5 hours 30 minutes debt in the last 24 hours')).toBeOnTheScreen();
  });

  test('a failed step keeps the target and announces only the failure', async () => {
    const app = await openSettings();
    app.storage.main.failsWrites = true;

    await pressButton('Increase target');

    expect(getGroup('Target 7 hours')).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual([SAVE_FAILED_MESSAGE]);
  });

  test('a theme is saved and applied to the system on tap', async () => {
    const app = await openSettings({ display: { getFontScale: () => 1, applyTheme: jest.fn() } });

    await selectRadio('Warm light');

    expect(screen.getByRole('radio', { name: 'Warm light' })).toBeChecked();
    expect(app.readSettings().theme).toBe('warmLight');
    expect(app.display.applyTheme.mock.calls).toEqual([['warmDark'], ['warmLight']]);
  });

  test('a failed theme change shows the message and keeps the theme', async () => {
    const app = await openSettings();
    app.storage.main.failsWrites = true;

    await selectRadio('Warm light');

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_MESSAGE);
    expect(screen.getByRole('radio', { name: 'Warm dark' })).toBeChecked();
  });
});

test('the privacy note says that data stays on the phone', async () => {
  await openSettings();

  expect(screen.getByText(/^Your data stays on this phone/)).toBeOnTheScreen();
});

describe('erase', () => {
  test.each(['', 'ERAS', 'erase'])('Erase is disabled with the text "%s"', async (text) => {
    await openSettings();
    await pressButton('Erase all data');

    await fillField(ERASE_FIELD, text);

    expect(getButton('Erase')).toBeDisabled();
  });

  test('Cancel returns to Settings and keeps the data', async () => {
    const app = await openSettings();
    await pressButton('Erase all data');
    await fillField(ERASE_FIELD, 'ERASE');

    await pressButton('Cancel');

    expect(listScreenTitles()).toEqual(['Now', 'Settings']);
    expect(app.readSessions()).toEqual(SESSIONS);
  });

  test('Erase leaves nothing stored, including a name that was being typed', async () => {
    const app = await openSettings();
    await appendWithoutBlur('Parent A', 'antha');
    await pressButton('Erase all data');
    await fillField(ERASE_FIELD, 'ERASE');

    await pressButton('Erase');
    await app.emitLifecycleEvent('background');

    expect(listScreenTitles()).toEqual(['Setup']);
    expect(dumpStorage(app.storage)).toEqual({ main: {}, backup: {} });
  });

  test('a failed erase shows the message and keeps the typed word', async () => {
    const app = await openSettings();
    await pressButton('Erase all data');
    await fillField(ERASE_FIELD, 'ERASE');
    app.storage.main.failsWrites = true;

    await pressButton('Erase');

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_MESSAGE);
    expect(screen.getByLabelText(ERASE_FIELD)).toHaveDisplayValue('ERASE');
  });
});
