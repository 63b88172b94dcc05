import {
  formatDebt,
  formatDuration,
  formatHoursMinutes,
  formatSpokenDebt,
  formatSpokenDuration,
  formatTarget,
} from './formatDuration';

test.each([
  [0, '0:00'],
  [2, '0:02'],
  [102, '1:42'],
  [1500, '25:00'],
])('formatHoursMinutes(%i) is %s', (minutes, expectedText) => {
  expect(formatHoursMinutes(minutes)).toBe(expectedText);
});

test.each([
  [0, '0m'],
  [59, '59m'],
  [60, '1h 0m'],
  [102, '1h 42m'],
])('formatDuration(%i) is %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test.each([
  [420, '7 h'],
  [450, '7 h 30 min'],
])('formatTarget(%i) is %s', (minutes, expectedText) => {
  expect(formatTarget(minutes)).toBe(expectedText);
});

test.each([
  [0, '0 minutes'],
  [1, '1 minute'],
  [60, '1 hour'],
  [102, '1 hour 42 minutes'],
  [121, '2 hours 1 minute'],
])('formatSpokenDuration(%i) is %s', (minutes, expectedText) => {
  expect(formatSpokenDuration(minutes)).toBe(expectedText);
});

test.each([
  [1200, '20:00'],
  [120, '2:00'],
  [0, '0:00'],
  [-45, '+0:45 over target'],
  [-246, '+4:06 over target'],
])('formatDebt(%i) is %s', (minutes, expectedText) => {
  expect(formatDebt(minutes)).toBe(expectedText);
});

test.each([
  [120, '2 hours debt'],
  [0, '0 minutes debt'],
  [-45, '45 minutes over target'],
])('formatSpokenDebt(%i) is %s', (minutes, expectedText) => {
  expect(formatSpokenDebt(minutes)).toBe(expectedText);
});
