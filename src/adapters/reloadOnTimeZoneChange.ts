import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { AppLifecycle } from '../ports';

/** Hermes caches the time zone for the life of the runtime, so a new zone needs a new runtime. */
export function reloadOnTimeZoneChange(lifecycle: AppLifecycle): void {
  const launchTimeZone = getCalendars()[0].timeZone;

  lifecycle.subscribe((event) => {
    if (event !== 'foreground') return;
    const { timeZone } = getCalendars()[0];
    if (timeZone === launchTimeZone) return;
    reloadAppAsync(`timeZone changed from ${launchTimeZone} to ${timeZone}`).catch(() => {
      // The next foreground event repeats the reload.
    });
  });
}
