import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { BORDER_WIDTH, MIN_BUTTON_HEIGHT, RADII, SPACING } from '../theme/metrics';
import { FONT_FAMILY, MAX_FONT_SCALE, TYPOGRAPHY } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { KeepInView } from './KeepInView';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'onBlur' | 'onFocus' | 'style'> {
  'aria-label': string;
  ref?: Ref<TextInputInstance>;
  errorMessage?: string;
  /** Drawn inside the field, before the text. */
  marker?: ReactNode;
  onBlur?(): void;
}

export function TextField({
  errorMessage,
  marker,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const palette = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage && `${props['aria-label']}: ${errorMessage}`);

  const validBorderColor = isFocused ? palette.accent : palette.border;
  return (
    <KeepInView isActive={isFocused} style={styles.container}>
      <View style={styles.field}>
        <TextInput
          autoComplete="off"
          autoCorrect={false}
          keyboardAppearance={palette.colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.textMuted}
          cursorColor={palette.accent}
          selectionHandleColor={palette.accent}
          selectionColor={`${palette.accent}99`}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            marker !== undefined && styles.inputAfterMarker,
            {
              color: palette.text,
              backgroundColor: palette.surface,
              borderColor: errorMessage ? palette.danger : validBorderColor,
            },
          ]}
          {...props}
        />
        <View style={styles.marker}>{marker}</View>
      </View>
      {errorMessage !== undefined && (
        <Text role="alert" variant="label" color={palette.danger} style={styles.error}>
          {errorMessage}
        </Text>
      )}
    </KeepInView>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: { justifyContent: 'center' },
  input: {
    ...TYPOGRAPHY.button,
    fontFamily: FONT_FAMILY,
    minHeight: MIN_BUTTON_HEIGHT,
    borderRadius: RADII.control,
    borderWidth: BORDER_WIDTH,
    outlineWidth: 0,
    outlineStyle: 'solid',
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.small,
  },
  inputAfterMarker: { paddingStart: 38 },
  marker: { position: 'absolute', start: SPACING.card, pointerEvents: 'none' },
  error: { paddingHorizontal: 4 },
});
