import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// The setting is read asynchronously, so motion is off until the first read completes.
let isReduceMotionEnabled = true;

function subscribe(notify: () => void): () => void {
  function updateSetting(isEnabled: boolean): void {
    isReduceMotionEnabled = isEnabled;
    notify();
  }
  void AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);
  return () => subscription.remove();
}

export function useReduceMotion(): boolean {
  return useSyncExternalStore(subscribe, () => isReduceMotionEnabled);
}
