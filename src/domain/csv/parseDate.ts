export type DateOrder = 'dayFirst' | 'monthFirst';

/** UTC midnight of a date under each order, or null where that order gives no real date. */
export type DateReadings = Record<DateOrder, number | null>;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

/** 2027-01-13, 2027/1/13 */
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
/** 13.01.2027, 13. 1. 27 */
const DOTTED_PATTERN = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)\.?$/;
/** 13/01/2027, 1/13/27, 13-01-2027 */
const EITHER_ORDER_PATTERN = /^(\d\d?)[-/](\d\d?)[-/](\d{4}|\d\d)$/;
/** 13 January 2027, 13-Jan-27 */
const DAY_MONTH_NAME_PATTERN = /^(\d\d?)[- ]([a-z]{3,9})\.?[- ](\d{4}|\d\d)$/;
/** Jan 13, 2027 */
const MONTH_NAME_DAY_PATTERN = /^([a-z]{3,9})\.? (\d\d?),? (\d{4})$/;

function getMonthIndex(month: string): number {
  const isNumeric = /^\d/.test(month);
  return isNumeric ? Number(month) - 1 : MONTH_NAMES.findIndex((name) => name.startsWith(month));
}

function getUtcMidnightMs(year = '', month = '', day = ''): number | null {
  const fullYear = Number(year.length === 2 ? `20${year}` : year);
  const monthIndex = getMonthIndex(month);
  const date = new Date(Date.UTC(fullYear, monthIndex, Number(day)));
  // Date.UTC carries an out-of-range day or month over into another month.
  return date.getUTCMonth() === monthIndex ? date.getTime() : null;
}

function parseFixedOrderDate(text: string): number | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) return getUtcMidnightMs(yearFirst[1], yearFirst[2], yearFirst[3]);
  const dayFirst = DOTTED_PATTERN.exec(text) ?? DAY_MONTH_NAME_PATTERN.exec(text);
  if (dayFirst) return getUtcMidnightMs(dayFirst[3], dayFirst[2], dayFirst[1]);
  const monthFirst = MONTH_NAME_DAY_PATTERN.exec(text);
  return monthFirst && getUtcMidnightMs(monthFirst[3], monthFirst[1], monthFirst[2]);
}

/** `text` is in lower case. A form with a fixed order has the same reading under both orders. */
export function parseDate(text: string): DateReadings {
  const match = EITHER_ORDER_PATTERN.exec(text);
  if (!match) {
    const dateMs = parseFixedOrderDate(text);
    return { dayFirst: dateMs, monthFirst: dateMs };
  }
  const [, first, second, year] = match;
  return {
    dayFirst: getUtcMidnightMs(year, second, first),
    monthFirst: getUtcMidnightMs(year, first, second),
  };
}

/** Returns the order that some of `dates` require, or null when they require neither or both. */
export function inferDateOrder(dates: DateReadings[]): DateOrder | null {
  const needsDayFirst = dates.some((date) => date.dayFirst !== null && date.monthFirst === null);
  const needsMonthFirst = dates.some((date) => date.monthFirst !== null && date.dayFirst === null);
  if (needsDayFirst === needsMonthFirst) return null;
  return needsDayFirst ? 'dayFirst' : 'monthFirst';
}
