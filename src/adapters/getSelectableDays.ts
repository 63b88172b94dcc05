import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { DateTimePickerProps } from '../ports';

/**
 * Returns the whole local days from `minimumMs` to `maximumMs`, extended to include `valueMs`.
 * SwiftUI compares instants, moves a value that is out of range, and crashes when start > end.
 */
export function getSelectableDays({
  valueMs,
  minimumMs,
  maximumMs,
}: Pick<DateTimePickerProps, 'valueMs' | 'minimumMs' | 'maximumMs'>): { start: Date; end: Date } {
  return {
    start: startOfDay(Math.min(minimumMs, valueMs)),
    end: endOfDay(Math.max(maximumMs, valueMs)),
  };
}
