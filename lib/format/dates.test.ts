import {
  formatDate,
  formatInlineDayAndTime,
  formatRelativeDay,
  formatShortDate,
  formatTime,
  formatTimestamp,
} from './dates';

const NOW = new Date(2027, 0, 11, 23, 30);

test.each([
  [new Date(2027, 0, 11, 0, 5), 'Today'],
  [new Date(2027, 0, 12, 0, 5), 'Tomorrow'],
  [new Date(2027, 0, 10, 23, 55), 'Yesterday'],
])('%s is named by calendar day, not by elapsed hours', (date, expected) => {
  expect(formatRelativeDay(date, NOW)).toBe(expected);
});

test('the same weekday next week includes its date', () => {
  expect(formatRelativeDay(new Date(2027, 0, 18), NOW)).toContain('18');
});

test('a time follows the phone’s 24-hour setting', () => {
  expect(formatTime(new Date(2027, 0, 11, 18, 5))).toMatch(/^18.05$/);
});

test('a time can be shown in another zone', () => {
  expect(formatTime('2027-06-03T16:00:00+03:00', 'Europe/London')).toMatch(/^14.00$/);
});

test('a date shows its year only when it is not the current one', () => {
  expect(formatShortDate(new Date(2026, 11, 9), NOW)).toContain('2026');
  expect(formatShortDate(new Date(2027, 0, 9), NOW)).not.toContain('2027');
});

test('a timestamp from the past week is a weekday', () => {
  const date = new Date(2027, 0, 8, 12, 0);

  expect(formatTimestamp(date, NOW)).toBe(formatDate(date, { weekday: 'short' }));
});

test('an inline date is lower case, to continue a sentence', () => {
  expect(formatInlineDayAndTime(new Date(2027, 0, 12, 14, 0), NOW)).toMatch(/^tomorrow at 14.00$/);
});
