import type { AppDependencies, Unsubscribe } from '../ports';
import type { AppStore } from './createAppStore';

const TICK_MS = 30_000;

/**
 * Runs the app's only recurring timer, in the foreground only. It fires at each half minute of the
 * clock, and when the notice expires.
 */
export function startTicker(
  store: AppStore,
  { clock, lifecycle }: Pick<AppDependencies, 'clock' | 'lifecycle'>,
): Unsubscribe {
  let isInForeground = true;
  let cancelTimeout: (() => void) | undefined;

  function scheduleTick(): void {
    cancelTimeout?.();
    if (!isInForeground) return;
    const nowMs = clock.getNowMs();
    const untilTickMs = TICK_MS - (nowMs % TICK_MS);
    const untilExpiryMs = (store.getState().notice?.expiresAtMs ?? Infinity) - nowMs;
    const delayMs = Math.max(0, Math.min(untilTickMs, untilExpiryMs));
    cancelTimeout = clock.scheduleTimeout(store.actions.refreshTime, delayMs);
  }

  // refreshTime notifies the store's subscribers, so each tick schedules the next.
  const unsubscribeFromStore = store.subscribe(scheduleTick);
  const unsubscribeFromLifecycle = lifecycle.subscribe((event) => {
    if (event === 'foreground') {
      isInForeground = true;
      store.actions.refreshDeviceState();
    } else if (event === 'background') {
      isInForeground = false;
      cancelTimeout?.();
    }
  });
  scheduleTick();

  return () => {
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
    cancelTimeout?.();
  };
}
