import { expect, test } from '@playwright/test';

import { buildSession, NOW_MS } from '../test/support/factories';
import { openApp, readSessions } from './support/openApp';
import { getButton, pressButton, pressStart, pressStop } from './support/pageActions';

// Each test starts on Now, with Sam asleep and Alex awake. Each press is one tap.
const SESSIONS = [
  buildSession({ parent: 'A', start: '2027-01-10T01:30Z' }),
  buildSession({ parent: 'B', start: '2027-01-09T21:15Z', end: '2027-01-10T01:20Z' }),
];

test.beforeEach(({ page }) => openApp(page, { now: NOW_MS, sessions: SESSIONS }));

test('a start takes 1 tap', async ({ page }) => {
  await pressStart(page, 'Alex');

  await expect(getButton(page, 'Alex, asleep 0 minutes, stop')).toBeVisible();
});

test('a stop takes 1 tap', async ({ page }) => {
  await pressStop(page, 'Sam');

  await expect(getButton(page, 'Sam, awake since 03:12, start')).toBeVisible();
});

test('undoing a wrong tap takes 1 tap', async ({ page }) => {
  await pressStop(page, 'Sam');

  await pressButton(page, 'Undo');

  await expect(getButton(page, 'Sam, asleep 1 hour 42 minutes, stop')).toBeVisible();
  expect(await readSessions(page)).toEqual(SESSIONS);
});

test('moving a start takes 2 taps', async ({ page }) => {
  await pressButton(page, "Adjust Sam's sleep");
  await pressButton(page, '−15 min');

  await expect(getButton(page, 'Sam, asleep 1 hour 57 minutes, stop')).toBeVisible();
});

test('moving a wake time takes 2 taps', async ({ page }) => {
  await pressButton(page, "Adjust Alex's sleep");
  await pressButton(page, '+30 min');

  await expect(getButton(page, 'Alex, awake since 01:50, start')).toBeVisible();
});

test('opening the form for a missed sleep takes 2 taps', async ({ page }) => {
  await pressButton(page, "Adjust Alex's sleep");
  await pressButton(page, 'Missed sleep');

  await expect(page.getByRole('heading', { name: 'Add a sleep' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Alex' })).toBeChecked();
});
