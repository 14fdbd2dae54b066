import '../locales/i18n';
import { formatClockTime, formatDaysAgo, formatElapsedTime, formatTimeAgo } from './formatTime';

test.each([
  [59, '0 min'],
  [42 * 60, '42 min'],
  [120 * 60, '2 h'],
  [125 * 60, '2 h 5 min'],
  [76 * 3600, '3d 4h'],
  [400 * 86_400, '400d 0h'],
])('%i elapsed seconds read "%s"', (seconds, expectedText) => {
  expect(formatElapsedTime(seconds)).toBe(expectedText);
});

test.each([
  [-3600, 'just now'],
  [59, 'just now'],
  [240, '4 min ago'],
  [7200, '2 h ago'],
  [86_400, '1 day ago'],
  [3 * 86_400, '3 days ago'],
])('%i seconds ago reads "%s"', (seconds, expectedText) => {
  expect(formatTimeAgo(0, seconds * 1000)).toBe(expectedText);
});

test.each([
  ['2026-03-10T07:58:00', '07:58'],
  ['2026-03-08T07:58:00', 'Mar 8 07:58'],
  ['2025-12-31T07:58:00', 'Dec 31 2025 07:58'],
])('on 10 March 2026, %s reads "%s"', (time, expectedText) => {
  expect(formatClockTime(time, '2026-03-10T21:00:00', 'minute')).toBe(expectedText);
});

test.each([
  ['2027-01-10T09:00', 'today'],
  ['2027-01-09T00:10', 'today'],
  ['2027-01-08T23:50', 'yesterday'],
  ['2027-01-05T12:00', 'Tuesday'],
  ['2027-01-02T12:00', 'last week'],
  ['2026-05-01T12:00', '8 months ago'],
  ['2024-12-01T12:00', '2 years ago'],
])('formats the day of %s as "%s"', (time, expectedText) => {
  expect(formatDaysAgo(time, Date.parse('2027-01-09T00:30'))).toBe(expectedText);
});
