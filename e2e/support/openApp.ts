import { buildSettings } from '../../test/support/factories';

/**
 * Opens the preview on its localStorage, with the clock fixed at `now`. By default Sam and Alex are
 * set up; pass `settings: null` for a fresh install.
 */
export async function openApp(page, { now, settings = buildSettings(), sessions = [] }) {
  await page.clock.setFixedTime(now);
  await page.goto('/');
  if (!settings) return;
  await page.evaluate(
    (values) => {
      localStorage.setItem('settings', JSON.stringify(values.settings));
      localStorage.setItem('sessions', JSON.stringify(values.sessions));
    },
    { settings, sessions },
  );
  await page.reload();
}

/** Sets the clock to `now` and brings the app to the foreground, as unlocking the phone does. */
export async function resumeApp(page, now) {
  await page.clock.setFixedTime(now);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

export function readSessions(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('sessions')));
}
