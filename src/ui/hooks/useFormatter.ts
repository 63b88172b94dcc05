import {
  createDateTimeFormatter,
  type DateTimeFormatter,
  type LocalePreferences,
} from '../../domain/formatDateTime';
import { useAppState } from '../AppContext';

// All components share one formatter, because its Intl objects are slow to construct.
const formatters = new WeakMap<LocalePreferences, DateTimeFormatter>();

function getFormatter(locale: LocalePreferences): DateTimeFormatter {
  const formatter = formatters.get(locale) ?? createDateTimeFormatter(locale);
  formatters.set(locale, formatter);
  return formatter;
}

export function useFormatter(): DateTimeFormatter {
  return useAppState((state) => getFormatter(state.locale));
}
