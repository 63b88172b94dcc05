import { NOW_MS } from '../../test/support/factories';
import { createDateTimeFormatter } from './formatDateTime';

test.each([
  ['00:05', '12:05 AM'],
  ['03:12', '3:12 AM'],
  ['12:00', '12:00 PM'],
  ['23:59', '11:59 PM'],
])('formatTime gives %s or %s by uses24HourClock', (expected24Hour, expected12Hour) => {
  const instantMs = Date.parse(`2027-01-10T${expected24Hour}:00Z`);
  const texts = [true, false].map((uses24HourClock) =>
    createDateTimeFormatter({ languageTag: 'en-US', uses24HourClock }).formatTime(instantMs),
  );
  expect(texts).toEqual([expected24Hour, expected12Hour]);
});

test.each([
  [true, '15:00'],
  [false, '3 PM'],
])('formatHour with uses24HourClock=%s gives %s', (uses24HourClock, expectedText) => {
  const { formatHour } = createDateTimeFormatter({ languageTag: 'en-GB', uses24HourClock });
  expect(formatHour(Date.parse('2027-01-10T15:00:00Z'))).toBe(expectedText);
});

test.each([
  ['en-GB', 'Sun 10 Jan'],
  ['en-US', 'Sun, Jan 10'],
  ['de-DE', 'So., 10. Jan.'],
])('formatDate follows languageTag=%s', (languageTag, expectedText) => {
  const { formatDate } = createDateTimeFormatter({ languageTag, uses24HourClock: true });
  expect(formatDate(NOW_MS)).toBe(expectedText);
});

test.each([
  ['formatShortDate', 'Sun 10'],
  ['formatWeekday', 'Sun'],
  ['formatSpokenDate', 'Sunday 10 January'],
])('%s gives %s in en-GB', (functionName, expectedText) => {
  const formatter = createDateTimeFormatter({ languageTag: 'en-GB', uses24HourClock: true });
  expect(formatter[functionName](NOW_MS)).toBe(expectedText);
});
