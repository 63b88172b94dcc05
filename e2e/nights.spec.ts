import { expect, test } from '@playwright/test';

import { openApp, resumeApp } from './support/openApp';
import {
  completeSetup,
  getButton,
  getGroup,
  navigateBack,
  pickTime,
  pressButton,
  pressStart,
  pressStop,
} from './support/pageActions';

test('a whole night is logged across a reload', async ({ page }) => {
  await openApp(page, { now: '2027-01-09T21:15Z', settings: null });
  await completeSetup(page);
  await pressStart(page, 'Sam');
  await resumeApp(page, '2027-01-10T01:20Z');
  await pressStop(page, 'Sam');
  await resumeApp(page, '2027-01-10T01:30Z');
  await pressStart(page, 'Alex');

  await page.clock.setFixedTime('2027-01-10T03:12Z');
  await page.reload();
  await expect(getButton(page, 'Sam, awake since 01:20, start')).toBeVisible();
  await expect(getButton(page, 'Alex, asleep 1 hour 42 minutes, stop')).toBeVisible();

  await page.clock.setFixedTime('2027-01-10T07:00Z');
  await page.clock.runFor(30_000);
  await pressButton(page, 'Alex, asleep 5 hours 30 minutes, stop');
  await expect(page.getByText('Longer block tonight: Sam')).toBeVisible();

  await pressButton(page, 'Totals');
  await expect(getGroup(page, /^Sam, last 24 hours/)).toHaveText(/^4:05.*2:55 debt$/);
  await expect(getGroup(page, /^Alex, last 24 hours/)).toHaveText(/^5:30.*1:30 debt$/);
  await navigateBack(page);
  await pressButton(page, 'Timeline');
  await expect(getButton(page, 'Sam, slept 4 hours 5 minutes, 21:15 – 01:20')).toHaveCount(2);
  await expect(getButton(page, 'Alex, slept 5 hours 30 minutes, 01:30 – 07:00')).toBeVisible();
});

// Europe/London goes from UTC+1 to UTC at 02:00 on 25 October 2026.
test('three nights with corrected taps and a clock change give the true totals', async ({
  page,
}) => {
  await openApp(page, { now: '2026-10-22T22:00+01:00', settings: null });
  await completeSetup(page);

  await test.step('night 1: a tap on the wrong tile is undone', async () => {
    await pressStart(page, 'Alex');
    await pressButton(page, 'Undo');
    await pressStart(page, 'Sam');
    await resumeApp(page, '2026-10-23T02:00+01:00');
    await pressStop(page, 'Sam');
    await expect(getButton(page, 'Alex, awake, start')).toBeVisible();
  });

  await test.step('night 1: a sleep with a forgotten start is added', async () => {
    await resumeApp(page, '2026-10-23T07:00+01:00');
    await pressButton(page, "Adjust Alex's sleep");
    await pickTime(page, 'Fell asleep', '02:15');
    await pressButton(page, 'Save');
    await expect(getButton(page, 'Alex, slept 4 hours 45 minutes, 02:15 – 07:00')).toBeVisible();
    await navigateBack(page);
  });

  await test.step('night 2: a forgotten stop is corrected the next evening', async () => {
    await resumeApp(page, '2026-10-23T23:00+01:00');
    await pressStart(page, 'Sam');
    await resumeApp(page, '2026-10-24T21:00+01:00');
    await pressButton(page, 'Still asleep? Tap to fix');
    await pickTime(page, 'Woke up', '04:30');
    await pressButton(page, 'Save');
    await navigateBack(page);
    await expect(getButton(page, 'Sam, awake since 04:30, start')).toBeVisible();
  });

  await test.step('night 3: a sleep across the clock change has its elapsed duration', async () => {
    await resumeApp(page, '2026-10-24T23:00+01:00');
    await pressStart(page, 'Alex');
    await resumeApp(page, '2026-10-25T06:00Z');
    await pressButton(page, 'Alex, asleep 8 hours, stop');
  });

  await pressButton(page, 'Totals');
  for (const expectedDay of [
    'Thursday 22 October: Sam 2 hours, Alex 0 minutes',
    'Friday 23 October: Sam 3 hours, Alex 4 hours 45 minutes',
    'Saturday 24 October: Sam 4 hours 30 minutes, Alex 1 hour',
    'Sunday 25 October: Sam 0 minutes, Alex 7 hours',
  ]) {
    await expect(getButton(page, expectedDay)).toBeAttached();
  }
});
