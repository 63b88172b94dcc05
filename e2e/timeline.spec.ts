import { expect, test } from '@playwright/test';

import { buildSession, NOW_MS } from '../test/support/factories';
import { openApp } from './support/openApp';
import { getButton, getGroup, pressButton } from './support/pageActions';

const TWO_MINUTE_SESSION = buildSession({ start: '2027-01-10T01:30Z', end: '2027-01-10T01:32Z' });

async function openTimeline(page, sessions) {
  await openApp(page, { now: NOW_MS, sessions });
  await pressButton(page, 'Timeline');
}

/** Taps `distance` pt above or below the drawn 2-minute bar, which is inside its touch area. */
async function tapNearBar(page, side, distance) {
  const bar = getButton(page, /^Sam, slept 2 minutes/).locator('> div');
  const { x, y, width, height } = await bar.boundingBox();
  await page.mouse.click(x + width / 2, side === 'above' ? y - distance : y + height + distance);
}

/** Runs in the page. A browser stacks sticky headers, so being in the viewport is not enough. */
function isTopmostElement(element) {
  const { x, y, width, height } = element.getBoundingClientRect();
  return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
}

async function scrollUntilInViewport(page, locator) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(locator).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('lane names, the day header and the add button stay in view when scrolled', async ({
  page,
}) => {
  await openTimeline(page, [
    buildSession({ start: '2027-01-09T01:00Z', end: '2027-01-09T02:00Z' }),
  ]);
  const bar = getButton(page, /^Sam, slept 1 hour/);
  await expect(bar).not.toBeInViewport();

  await bar.evaluate((element) => element.scrollIntoView({ block: 'center' }));

  await expect(bar).toBeInViewport();
  await expect
    .poll(() => getGroup(page, /^Saturday 9 January/).evaluate(isTopmostElement))
    .toBe(true);
  await expect(page.getByText('Sam', { exact: true }).filter({ visible: true })).toBeInViewport();
  await expect(page.getByText('Alex', { exact: true }).filter({ visible: true })).toBeInViewport();
  await expect(getButton(page, 'Add a sleep')).toBeInViewport({ ratio: 1 });
});

test('a session on the oldest day opens after scrolling', async ({ page }) => {
  await openTimeline(page, [
    buildSession({ start: '2027-01-03T04:00Z', end: '2027-01-03T06:00Z' }),
  ]);
  const bar = getButton(page, /^Sam, slept 2 hours/);

  await scrollUntilInViewport(page, bar);
  await bar.click();

  await expect(getButton(page, 'Fell asleep date, Sun 3 Jan')).toBeVisible();
});

for (const side of ['above', 'below']) {
  test(`a tap 21 pt ${side} a 2-minute bar opens it`, async ({ page }) => {
    await openTimeline(page, [TWO_MINUTE_SESSION]);

    await tapNearBar(page, side, 21);

    await expect(getButton(page, 'Fell asleep time, 01:30')).toBeVisible();
  });
}

// The next bar ends 30 minutes before the 2-minute bar starts, which leaves a gap of about 18 pt.
for (const { distance, expectedStart } of [
  { distance: 6, expectedStart: '01:30' },
  { distance: 12, expectedStart: '00:10' },
]) {
  test(`a tap ${distance} pt into the gap between two bars opens the nearer one`, async ({
    page,
  }) => {
    const nextSession = buildSession({ start: '2027-01-10T00:10Z', end: '2027-01-10T01:00Z' });
    await openTimeline(page, [TWO_MINUTE_SESSION, nextSession]);

    await tapNearBar(page, 'below', distance);

    await expect(getButton(page, `Fell asleep time, ${expectedStart}`)).toBeVisible();
  });
}
