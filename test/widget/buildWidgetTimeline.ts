import { buildWidgetSnapshots } from '../../src/domain/buildWidgetSnapshots';
import { buildSettings, NOW_MS } from '../support/factories';

/** Returns what the app publishes at NOW_MS. */
export function buildWidgetTimeline({
  sessions = [],
  settings = buildSettings(),
  uses24HourClock = true,
} = {}) {
  return {
    snapshots: buildWidgetSnapshots(sessions, settings, NOW_MS),
    themeName: settings.theme,
    locale: { languageTag: 'en-GB', uses24HourClock },
  };
}
