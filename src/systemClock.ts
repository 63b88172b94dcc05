import type { Clock } from './ports';

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  scheduleTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
