import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { useReduceMotion } from '../hooks/useReduceMotion';

const FADE_MS = 180;
// The content is legible in its first frame, so the fade delays no result.
const INITIAL_OPACITY = 0.5;

/** Fades in once, on mount. Change its `key` to fade again. */
export function FadeIn({ style, ...props }: ViewProps): ReactElement {
  const isReduceMotionEnabled = useReduceMotion();
  const [opacity] = useState(() => new Animated.Value(isReduceMotionEnabled ? 1 : INITIAL_OPACITY));

  useEffect(() => {
    if (isReduceMotionEnabled) return opacity.setValue(1);
    Animated.timing(opacity, { toValue: 1, duration: FADE_MS, useNativeDriver: true }).start();
  }, [opacity, isReduceMotionEnabled]);

  return <Animated.View style={[style, { opacity }]} {...props} />;
}
