import type { GestureResponderEvent } from 'react-native';

const MAX_INTERVAL_MS = 350;
const MAX_DISTANCE = 28;

interface Tap {
  x: number;
  y: number;
  timeMs: number;
}

// Shared by all controls, because the two taps of a double tap can reach different ones.
let guardedTap: Tap | undefined;

/** Returns undefined for a keyboard or screen-reader activation, which has no position. */
function toTap({ nativeEvent, timeStamp }: GestureResponderEvent): Tap | undefined {
  if (!nativeEvent?.pageY) return undefined;
  return { x: nativeEvent.pageX, y: nativeEvent.pageY, timeMs: timeStamp };
}

/**
 * Records a press, and returns false when it is the second tap of a double tap whose first tap was
 * recorded with `isGuarded`.
 */
export function acceptPress(event: GestureResponderEvent, isGuarded: boolean): boolean {
  const first = guardedTap;
  const tap = toTap(event);
  const isSecondTap =
    first !== undefined &&
    tap !== undefined &&
    tap.timeMs - first.timeMs < MAX_INTERVAL_MS &&
    Math.hypot(tap.x - first.x, tap.y - first.y) < MAX_DISTANCE;
  guardedTap = isGuarded && !isSecondTap ? tap : undefined;
  return !isSecondTap;
}
