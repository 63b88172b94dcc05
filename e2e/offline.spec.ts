import { expect, test } from '@playwright/test';

import { openApp, resumeApp } from './support/openApp';
import {
  completeSetup,
  getButton,
  getGroup,
  navigateBack,
  pressButton,
  pressStart,
  pressStop,
} from './support/pageActions';

test('start, stop and delete work offline, without an error', async ({ page, context }) => {
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  await openApp(page, { now: '2027-01-10T03:12Z' });
  await expect(getButton(page, 'Sam, awake, start')).toBeVisible();
  await context.setOffline(true);

  await pressStart(page, 'Sam');
  await resumeApp(page, '2027-01-10T03:14Z');
  await pressStop(page, 'Sam');
  await pressButton(page, 'Totals');
  await expect(getGroup(page, /^Sam, last 24 hours/)).toHaveText(/^0:02/);
  await navigateBack(page);

  await pressButton(page, 'Timeline');
  await pressButton(page, 'Sam, slept 2 minutes, 03:12 – 03:14');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Yes, delete');
  await expect(page.getByText('No sleep logged yet.')).toBeVisible();
  await navigateBack(page);
  await pressButton(page, 'Totals');
  await expect(getGroup(page, /^Sam, last 24 hours/)).toHaveText(/^0:00/);

  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(pageErrors).toEqual([]);
});

test("no request leaves the preview's origin", async ({ page, context, baseURL }) => {
  const requestedOrigins = new Set();
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:') requestedOrigins.add(url.origin);
  });
  page.on('websocket', (socket) => requestedOrigins.add(new URL(socket.url()).origin));

  await openApp(page, { now: '2027-01-10T03:12Z', settings: null });
  await completeSetup(page);
  await pressStart(page, 'Sam');
  await pressButton(page, "Adjust Sam's sleep");
  await pressButton(page, 'Exact time');
  await pressButton(page, 'Save');
  await navigateBack(page);
  await pressButton(page, 'Totals');
  await navigateBack(page);
  await pressButton(page, 'Settings');
  await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export sleep log')]);

  expect([...requestedOrigins]).toEqual([baseURL]);
});
