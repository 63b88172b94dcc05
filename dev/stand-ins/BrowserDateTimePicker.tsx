import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';

import type { DateTimePickerProps } from '../../src/ports';
import { PickerSheet } from '../../src/ui/components/PickerSheet';
import { RADII } from '../../src/ui/theme/metrics';
import { FONT_FAMILY } from '../../src/ui/theme/typography';
import { useTheme } from '../../src/ui/theme/useTheme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// No zone has a clock change on this day, so every time of day exists on it.
const TIME_REFERENCE_DAY = '2001-01-15';

export function BrowserDateTimePicker({
  mode,
  title,
  valueMs,
  minimumMs,
  maximumMs,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const palette = useTheme();
  const [value, setValue] = useState(lightFormat(valueMs, INPUT_FORMATS[mode]));
  const isDate = mode === 'date';

  function confirmValue(): void {
    const pickedMs = Date.parse(isDate ? `${value}T12:00` : `${TIME_REFERENCE_DAY}T${value}`);
    if (Number.isNaN(pickedMs)) onCancel();
    else onConfirm(pickedMs);
  }

  return (
    <PickerSheet title={title} onDone={confirmValue} onCancel={onCancel}>
      <input
        type={mode}
        aria-label={isDate ? 'Date' : 'Time'}
        value={value}
        min={isDate ? lightFormat(minimumMs, INPUT_FORMATS.date) : undefined}
        max={isDate ? lightFormat(maximumMs, INPUT_FORMATS.date) : undefined}
        onChange={(event) => setValue(event.target.value)}
        style={{
          padding: 24,
          border: 'none',
          borderRadius: RADII.control,
          background: palette.surfaceRaised,
          color: palette.text,
          font: `700 32px ${FONT_FAMILY}`,
          textAlign: 'center',
        }}
      />
    </PickerSheet>
  );
}
