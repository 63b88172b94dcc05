import { expect, test } from '@playwright/test';

import { buildSession, NOW_MS, subtractHours } from '../test/support/factories';
import { openApp, readSessions } from './support/openApp';
import { getButton, pressButton } from './support/pageActions';

const SESSIONS = ['A', 'B'].map((parent) => buildSession({ parent, start: subtractHours(1) }));

test.beforeEach(({ page }) => openApp(page, { now: NOW_MS, sessions: SESSIONS }));

/** The second tap reaches whichever control the first one has put at that position. */
async function doubleTap(page, name) {
  const { x, y, width, height } = await getButton(page, name).boundingBox();
  // With the clock paused, the interval between the taps does not depend on the machine's speed.
  await page.clock.pauseAt(NOW_MS + 1000);
  await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 50 });
}

test("a double tap on an adjustment does not stop the other parent's sleep", async ({ page }) => {
  await pressButton(page, "Adjust Sam's sleep");

  await doubleTap(page, '−15 min');

  expect(await readSessions(page)).toMatchObject([
    { startAt: '2027-01-10T01:57:00.000Z' },
    SESSIONS[1],
  ]);
});

test('a double tap on Adjust chooses no adjustment', async ({ page }) => {
  await doubleTap(page, "Adjust Alex's sleep");

  await expect(getButton(page, '−30 min')).toBeVisible();
  expect(await readSessions(page)).toEqual(SESSIONS);
});

test("a double tap on the picker's Done keeps the form open", async ({ page }) => {
  await pressButton(page, "Adjust Sam's sleep");
  await pressButton(page, 'Missed sleep');
  await pressButton(page, /^Fell asleep time/);

  await doubleTap(page, 'Done');

  await expect(getButton(page, 'Save')).toBeVisible();
});
