import {
  DatePickerDialog,
  Host,
  TimePickerDialog,
  type MaterialColors,
} from '@expo/ui/jetpack-compose';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../ports';
import { useAppState } from '../ui/AppContext';
import type { Palette } from '../ui/theme/palettes';
import { useTheme } from '../ui/theme/useTheme';
import { getSelectableDays } from './getSelectableDays';
import { toLocalNoonMs, toUtcMidnight } from './utcDays';

/** Maps `palette` to the Material 3 roles that the two dialogs use. */
function createMaterialColors(palette: Palette): Partial<MaterialColors> {
  return {
    primary: palette.accent,
    onPrimary: palette.onAccent,
    primaryContainer: palette.accent,
    onPrimaryContainer: palette.onAccent,
    tertiaryContainer: palette.accent,
    onTertiaryContainer: palette.onAccent,
    surface: palette.surface,
    surfaceContainerHigh: palette.surface,
    surfaceContainerHighest: palette.surfaceRaised,
    onSurface: palette.text,
    onSurfaceVariant: palette.textMuted,
    outline: palette.textMuted,
    outlineVariant: palette.border,
    error: palette.danger,
  } as Partial<MaterialColors>;
}

/**
 * Uses the Compose dialogs directly, because @expo/ui/community/datetime-picker takes all colours
 * except the accent from the wallpaper.
 */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, onConfirm, onCancel } = props;
  const palette = useTheme();
  const uses24HourClock = useAppState((state) => state.locale.uses24HourClock);
  // A dialog resets its selection when initialDate or selectableDates changes.
  const [initialValueMs] = useState(props.valueMs);
  const [selectableDays] = useState(() => getSelectableDays(props));

  return (
    <Host
      colorScheme={palette.colorScheme}
      seedColor={palette.accent}
      colorOverrides={createMaterialColors(palette)}
      style={styles.host}
    >
      {mode === 'date' ? (
        <DatePickerDialog
          initialDate={toUtcMidnight(initialValueMs).toISOString()}
          selectableDates={selectableDays}
          showVariantToggle={false}
          onDateSelected={(utcMidnight) => onConfirm(toLocalNoonMs(utcMidnight))}
          onDismissRequest={onCancel}
        />
      ) : (
        <TimePickerDialog
          initialDate={new Date(initialValueMs).toISOString()}
          is24Hour={uses24HourClock}
          showVariantToggle
          onDateSelected={(date) => onConfirm(date.getTime())}
          onDismissRequest={onCancel}
        />
      )}
    </Host>
  );
}

const styles = StyleSheet.create({
  // The dialog has its own window. The empty host must not add a gap to its parent's layout.
  host: { position: 'absolute' },
});
