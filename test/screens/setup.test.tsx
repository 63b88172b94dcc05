import { screen } from '@testing-library/react-native';

import { buildSettings } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { getButton, getGroup, listAnnouncements, listScreenTitles } from '../support/screenQueries';
import { fillField, pressButton, submitSetup } from '../support/userActions';

test('the form opens with a target of 7 h and no error', async () => {
  await renderApp({ settings: null });

  expect(getGroup('Target 7 hours')).toHaveTextContent('7 h');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('Start stores the trimmed names and the target', async () => {
  const app = await renderApp({ settings: null });

  await pressButton('Increase target');
  await submitSetup(' Zoë ', '健太 🌙');

  expect(app.readSettings()).toEqual(
    buildSettings({ parentAName: 'Zoë', parentBName: '健太 🌙', targetMinutes: 450 }),
  );
});

test('Start removes Setup from the stack', async () => {
  await renderApp({ settings: null });

  await submitSetup('Sam', 'Alex');

  expect(listScreenTitles()).toEqual(['Now']);
});

test.each([
  { nameB: '  ', expectedError: 'Enter a name' },
  { nameB: 'x'.repeat(21), expectedError: 'Use 20 characters or fewer' },
  { nameB: 'sam', expectedError: 'The two names must differ' },
])('Start shows "$expectedError" and keeps the input', async ({ nameB, expectedError }) => {
  const app = await renderApp({ settings: null });

  await submitSetup('Sam', nameB);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(screen.getByLabelText('Parent B')).toHaveDisplayValue(nameB, { normalizer: String });
  expect(app.readSettings()).toBeNull();
});

test('a name error is announced with its field', async () => {
  await renderApp({ settings: null });

  await submitSetup('', 'Alex');

  expect(listAnnouncements()).toEqual(['Parent A: Enter a name']);
});

test('a name error disappears when the name is corrected', async () => {
  await renderApp({ settings: null });
  await submitSetup('Sam', 'Sam');

  await fillField('Parent B', 'Alex');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test.each([
  { button: 'Decrease target', expectedLimit: 'Target 4 hours' },
  { button: 'Increase target', expectedLimit: 'Target 10 hours' },
])('$button is disabled after 6 steps, at $expectedLimit', async ({ button, expectedLimit }) => {
  await renderApp({ settings: null });

  for (let stepIndex = 0; stepIndex < 6; stepIndex += 1) await pressButton(button);

  expect(getGroup(expectedLimit)).toBeOnTheScreen();
  expect(getButton(button)).toBeDisabled();
});

test('a step announces the new target', async () => {
  await renderApp({ settings: null });

  await pressButton('Decrease target');

  expect(listAnnouncements()).toEqual(['6 hours 30 minutes']);
});

test('a failed write shows the message and keeps the names', async () => {
  const app = await renderApp({ settings: null });
  app.storage.main.failsWrites = true;

  await submitSetup('Sam', 'Alex');

  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save — try again");
  expect(screen.getByLabelText('Parent A')).toHaveDisplayValue('Sam');
  expect(screen.getByLabelText('Parent B')).toHaveDisplayValue('Alex');
});
