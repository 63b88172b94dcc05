import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../ports';

export const haptics: Haptics = {
  playTap() {
    // On Android, impactAsync needs the VIBRATE permission and Confirm needs API level 30.
    const feedback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
        : impactAsync(ImpactFeedbackStyle.Light);
    feedback.catch(() => {
      // The screen shows the result of the tap without the haptic.
    });
  },
};
