import { expect, test } from '@playwright/test';

import { buildSession, NOW_MS } from '../test/support/factories';
import { openApp } from './support/openApp';
import { completeSetup, getGroup, navigateBack, pressButton } from './support/pageActions';

const SESSIONS = [
  buildSession({ start: '2027-01-05T22:10:40.250Z', end: '2027-01-06T03:00:20.500Z' }),
  buildSession({ start: '2027-01-08T23:00:59.999Z', end: '2027-01-09T04:30:01.000Z' }),
  buildSession({ start: '2027-01-09T21:15:30.000Z', end: '2027-01-10T01:20:10.000Z' }),
  buildSession({ parent: 'B', start: '2027-01-09T13:00:45.000Z', end: '2027-01-09T14:30:15.000Z' }),
  buildSession({ parent: 'B', start: '2027-01-10T01:30:05.000Z' }),
];

/** Goes from Now to Totals and back. Returns every figure that a screen reader gets there. */
async function readTotals(page) {
  await pressButton(page, 'Totals');
  await getGroup(page, /^Sam, last 24 hours/).waitFor();
  const totals = await page.locator('body').ariaSnapshot();
  await navigateBack(page);
  return totals;
}

async function exportLog(page) {
  await pressButton(page, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export sleep log'),
  ]);
  return download.path();
}

async function pickImportFile(page, filePath) {
  await pressButton(page, 'Settings');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Import sleep log'),
  ]);
  await fileChooser.setFiles(filePath);
}

test('export, a fresh install and import give the same totals', async ({ page }) => {
  await openApp(page, { now: NOW_MS, sessions: SESSIONS });
  const expectedTotals = await readTotals(page);
  expect(expectedTotals).toContain('Sam, last 48 hours: slept 9 hours 33 minutes');
  const filePath = await exportLog(page);

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await completeSetup(page);
  await pickImportFile(page, filePath);
  await pressButton(page, 'Add 5 sleeps');
  await pressButton(page, 'Done');
  await navigateBack(page);

  expect(await readTotals(page)).toBe(expectedTotals);
});
