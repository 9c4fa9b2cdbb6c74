import { HOUR_MS } from '../../constants/time';
import {
  createFormatter,
  formatAge,
  formatDay,
  formatDuration,
  formatElapsedTime,
  formatFullDate,
  formatPercent,
} from '../../locales/formatter';
import { initLocalization } from '../../locales/initLocalization';
import { parseLocalTime } from '../domain/fixtures';
import { setTimeZoneBeforeEach } from '../support/timeZone';

const FORMATTERS = [
  createFormatter({ units: 'metric', uses24HourClock: true }),
  createFormatter({ units: 'imperial', uses24HourClock: false }),
];

const formatWithEach = (method, ...args) =>
  FORMATTERS.map((formatter) => formatter[method](...args));

beforeAll(initLocalization);
setTimeZoneBeforeEach('America/New_York');

test.each([
  ['formatDistance', [3000], '3.0 km', '1.9 mi'],
  ['formatDistance', [3049], '3.0 km', '1.9 mi'],
  ['formatDistance', [3050], '3.1 km', '1.9 mi'],
  ['formatCompactDistance', [3000], '3 km', '1.9 mi'],
  ['formatCompactDistance', [3219], '3.2 km', '2 mi'],
  ['formatPreciseDistance', [3040], '3.04 km', '1.89 mi'],
  ['formatDistanceRange', [1200, 1600], '1.2–1.6 km', '0.7–1.0 mi'],
  ['formatDistanceRange', [3000, 3020], '3.0 km', '1.9 mi'],
  ['formatShortDistance', [244], '240 m', '800 ft'],
  ['formatShortDistance', [303], '300 m', '990 ft'],
  ['formatShortDistance', [304], '300 m', '0.2 mi'],
  ['formatShortDistance', [994], '990 m', '0.6 mi'],
  ['formatShortDistance', [995], '1.0 km', '0.6 mi'],
])('%s of %j is %s or %s', (method, args, metricText, imperialText) => {
  expect(formatWithEach(method, ...args)).toEqual([metricText, imperialText]);
});

test.each([
  ['formatTime', '00:05', '00:05', '12:05 AM'],
  ['formatTime', '12:00', '12:00', '12:00 PM'],
  ['formatHour', '07:00', '07', '7 AM'],
  ['formatHour', '19:30', '19:30', '7:30'],
  ['formatHour', '00:00', 'Thu', 'Thu'],
  ['formatDayAndTime', '23:59', 'Today, 23:59', 'Today, 11:59 PM'],
  ['formatDayAndTime', '2027-01-08T00:00', 'Tomorrow, 00:00', 'Tomorrow, 12:00 AM'],
  ['formatTimePhrase', '19:00', 'at 19:00', 'at 7:00 PM'],
  ['formatTimePhrase', '2027-01-06T07:00', 'yesterday at 07:00', 'yesterday at 7:00 AM'],
  ['formatTimePhrase', '2027-01-08T07:00', 'tomorrow at 07:00', 'tomorrow at 7:00 AM'],
  ['formatTimePhrase', '2027-01-09T07:00', 'on Sat 9 Jan at 07:00', 'on Sat 9 Jan at 7:00 AM'],
])('%s of %s is %s or %s', (method, time, text24Hour, text12Hour) => {
  const texts = formatWithEach(method, parseLocalTime(time), parseLocalTime('12:00'));
  expect(texts).toEqual([text24Hour, text12Hour]);
});

test('formatWindow follows the clock setting', () => {
  expect(formatWithEach('formatWindow', { start: '23:00', end: '02:30' })).toEqual([
    '23:00–02:30',
    '11:00 PM–2:30 AM',
  ]);
});

test.each([
  ['2027-03-15T00:00', '2027-03-14T00:00', 'Tomorrow'],
  ['2027-03-14T00:00', '2027-03-15T00:00', 'Yesterday'],
  ['2027-11-07T23:30', '2027-11-07T00:00', 'Today'],
  ['2027-11-08T00:00', '2027-11-06T23:59', 'Mon 8 Nov'],
])('formatDay of %s at %s, across a clock change, is %s', (time, now, expected) => {
  expect(formatDay(parseLocalTime(time), parseLocalTime(now))).toBe(expected);
});

test.each([
  [20, '1 min'],
  [2160, '36 min'],
  [3569, '59 min'],
  [3570, '1 h'],
  [4320, '1 h 12 min'],
])('formatDuration of %i s is %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  [HOUR_MS - 1, '59 min'],
  [HOUR_MS, '1 h'],
  [48 * HOUR_MS - 1, '47 h'],
  [48 * HOUR_MS, '2 days'],
])('formatAge of %i ms is %s', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

test.each([
  [-500, '0:00'],
  [65_000, '1:05'],
  [3_599_999, '59:59'],
  [3_600_000, '1:00:00'],
])('formatElapsedTime of %i ms is %s', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});

test('formatPercent rounds to a whole percentage', () => {
  expect(formatPercent(0.596)).toBe('60%');
});

test('formatFullDate uses the local date', () => {
  expect(formatFullDate(Date.parse('2027-01-08T03:00Z'))).toBe('7 Jan 2027');
});
