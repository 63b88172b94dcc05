import { millisecondsInMinute } from 'date-fns/constants';

export {
  millisecondsInDay as DAY_MS,
  millisecondsInHour as HOUR_MS,
  millisecondsInMinute as MINUTE_MS,
} from 'date-fns/constants';

/** A half-open interval of epoch milliseconds. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Returns the `durationMs` of elapsed time up to `nowMs`, regardless of clock changes. */
export function createWindow(nowMs: number, durationMs: number): TimeRange {
  return { startMs: nowMs - durationMs, endMs: nowMs };
}

/** Returns the part of `range` inside `window`; `endMs <= startMs` when there is none. */
export function clipRange(range: TimeRange, window: TimeRange): TimeRange {
  return {
    startMs: Math.max(range.startMs, window.startMs),
    endMs: Math.min(range.endMs, window.endMs),
  };
}

export function calculateOverlapMs(first: TimeRange, second: TimeRange): number {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

/** Floors `durationMs` to whole minutes. A negative duration gives 0. */
export function floorToMinutes(durationMs: number): number {
  return Math.max(0, Math.floor(durationMs / millisecondsInMinute));
}

export function isInSameMinute(firstMs: number, secondMs: number): boolean {
  return Math.floor(firstMs / millisecondsInMinute) === Math.floor(secondMs / millisecondsInMinute);
}

export function toIsoString(instantMs: number): string {
  return new Date(instantMs).toISOString();
}
