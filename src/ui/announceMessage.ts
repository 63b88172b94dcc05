import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` after its current speech, which would otherwise cut it. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
