import { buildWidgetSnapshots } from '../domain/buildWidgetSnapshots';
import type { AppDependencies, Unsubscribe } from '../ports';
import type { AppStore } from './createAppStore';

// Long enough for the frame that shows a tap's result to be drawn first.
const PUBLISH_DELAY_MS = 200;

type WidgetSyncDependencies = Pick<
  AppDependencies,
  'clock' | 'lifecycle' | 'deviceLocale' | 'widgetPublisher'
>;

/** Publishes to the widget at launch, after every save, on foreground and on background. */
export function startWidgetSync(
  store: AppStore,
  { clock, lifecycle, deviceLocale, widgetPublisher }: WidgetSyncDependencies,
): Unsubscribe {
  let cancelTimeout: (() => void) | undefined;

  function publishTimeline(): void {
    cancelTimeout?.();
    const { loadStatus, sessions, settings } = store.getState();
    if (loadStatus !== 'loaded') return;
    try {
      widgetPublisher.publish({
        snapshots: buildWidgetSnapshots(sessions, settings, clock.getNowMs()),
        themeName: settings.theme,
        locale: deviceLocale.getPreferences(),
      });
    } catch {
      // The widget keeps its previous entries, whose "as of" time shows their age.
    }
  }

  function schedulePublish(): void {
    cancelTimeout?.();
    cancelTimeout = clock.scheduleTimeout(publishTimeline, PUBLISH_DELAY_MS);
  }

  const unsubscribeFromStore = store.subscribe((state, previous) => {
    if (state.sessions !== previous.sessions || state.settings !== previous.settings) {
      schedulePublish();
    }
  });
  const unsubscribeFromLifecycle = lifecycle.subscribe((event) => {
    // Timeouts do not fire in the background.
    if (event === 'background') publishTimeline();
    else if (event === 'foreground') schedulePublish();
  });
  schedulePublish();

  return () => {
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
    cancelTimeout?.();
  };
}
