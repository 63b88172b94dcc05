import { lightFormat } from 'date-fns/lightFormat';

export interface LocalePreferences {
  /** A BCP 47 tag, such as "en-GB". */
  languageTag: string;
  uses24HourClock: boolean;
}

type FormatInstant = (instantMs: number) => string;

/** Formats instants in the local zone. The examples are for en-GB. */
export interface DateTimeFormatter {
  /** "03:12" or "3:12 AM" */
  formatTime: FormatInstant;
  /** "03:00" or "3 AM" */
  formatHour: FormatInstant;
  /** "Sun 10 Jan" */
  formatDate: FormatInstant;
  /** "Sun, 10 Jan 2027" */
  formatDateWithYear: FormatInstant;
  /** "Sun 10" */
  formatShortDate: FormatInstant;
  /** "Sun" */
  formatWeekday: FormatInstant;
  /** "Sunday 10 January" */
  formatSpokenDate: FormatInstant;
}

const DATE_OPTIONS = { weekday: 'short', day: 'numeric', month: 'short' } as const;

// Intl.DateTimeFormat is slow to construct, so each instance is created on first use.
function createDateFormat(languageTag: string, options: Intl.DateTimeFormatOptions): FormatInstant {
  let format: Intl.DateTimeFormat | undefined;
  return (instantMs) => {
    format ??= new Intl.DateTimeFormat(languageTag, options);
    return format.format(instantMs);
  };
}

export function createDateTimeFormatter({
  languageTag,
  uses24HourClock,
}: LocalePreferences): DateTimeFormatter {
  const formatWeekday = createDateFormat(languageTag, { weekday: 'short' });
  return {
    formatTime: (instantMs) => lightFormat(instantMs, uses24HourClock ? 'HH:mm' : 'h:mm a'),
    formatHour: (instantMs) => lightFormat(instantMs, uses24HourClock ? 'HH:mm' : 'h a'),
    formatDate: createDateFormat(languageTag, DATE_OPTIONS),
    formatDateWithYear: createDateFormat(languageTag, { ...DATE_OPTIONS, year: 'numeric' }),
    formatShortDate: (instantMs) => `${formatWeekday(instantMs)} ${lightFormat(instantMs, 'd')}`,
    formatWeekday,
    formatSpokenDate: createDateFormat(languageTag, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
    }),
  };
}
