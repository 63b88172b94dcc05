import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_BUTTON_HEIGHT, PRESSED_OPACITY, RADII } from '../theme/metrics';
import { acceptPress } from './doubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  /** Set where a press uncovers a control that the second tap of a double tap must not reach. */
  guardsDoubleTap?: boolean;
}

/** The base of every control: the minimum height, and the pressed and disabled appearances. */
export function Touchable({
  style,
  onPress,
  guardsDoubleTap = false,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={(event) => {
        if (acceptPress(event, guardsDoubleTap)) onPress();
      }}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_BUTTON_HEIGHT, borderRadius: RADII.control, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.35 },
});
