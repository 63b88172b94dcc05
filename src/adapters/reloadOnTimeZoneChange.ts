import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { AppLifecycle, Unsubscribe } from '../ports';

/** Hermes caches the time zone for the life of the runtime, so a new zone needs a new runtime. */
export function reloadOnTimeZoneChange(lifecycle: AppLifecycle): Unsubscribe {
  const launchTimeZone = getCalendars()[0].timeZone;

  return lifecycle.subscribe((event) => {
    if (event !== 'foreground') return;
    const { timeZone } = getCalendars()[0];
    if (timeZone === launchTimeZone) return;
    reloadAppAsync(`timeZone changed from ${launchTimeZone} to ${timeZone}`).catch(() => {
      // The next foreground event repeats the reload.
    });
  });
}
