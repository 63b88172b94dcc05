import { DateTimePicker as WheelPicker } from '@expo/ui/community/datetime-picker';
import { useState, type ReactElement } from 'react';

import type { DateTimePickerProps } from '../ports';
import { PickerSheet } from '../ui/components/PickerSheet';
import { useTheme } from '../ui/theme/useTheme';
import { getSelectableDays } from './getSelectableDays';

/** The wheels have no `locale` prop, so they follow the phone's region and 12/24-hour setting. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, valueMs, onConfirm, onCancel } = props;
  const palette = useTheme();
  const [selectedMs, setSelectedMs] = useState(valueMs);
  const selectableDays = mode === 'date' ? getSelectableDays(props) : undefined;

  return (
    <PickerSheet title={title} onDone={() => onConfirm(selectedMs)} onCancel={onCancel}>
      <WheelPicker
        mode={mode}
        display="spinner"
        value={new Date(selectedMs)}
        minimumDate={selectableDays?.start}
        maximumDate={selectableDays?.end}
        accentColor={palette.accent}
        themeVariant={palette.colorScheme}
        onValueChange={(_event, date) => setSelectedMs(date.getTime())}
      />
    </PickerSheet>
  );
}
