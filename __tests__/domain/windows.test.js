import { createOccurrence, createWindow, parseLocalTime } from './fixtures';
import {
  findNextOccurrence,
  getTimeFit,
  getWeekdayWindow,
  isWindowValid,
  listWindowOccurrences,
  moveWindowStart,
} from '../../domain/windows';
import { setTimeZoneBeforeEach } from '../support/timeZone';

test.each([
  ['07:00', '07:01', true],
  ['23:00', '01:00', true],
  ['07:00', '07:00', false],
])('isWindowValid for %s–%s is %s', (start, end, expected) => {
  expect(isWindowValid({ start, end })).toBe(expected);
});

describe('getWeekdayWindow', () => {
  const sharedWindow = createWindow('07:00', '08:00');
  const sundayWindow = createWindow('10:00', '12:00', { weekday: 0 });
  const mondayWindow = createWindow('07:00', '08:00', { weekday: 1, isEnabled: false });

  test.each([
    ['prefers the window of the weekday', 0, sundayWindow],
    ['is null for a disabled weekday', 1, null],
    ['falls back to the shared window', 2, sharedWindow],
  ])('%s', (title, weekday, expected) => {
    expect(getWeekdayWindow([sharedWindow, sundayWindow, mondayWindow], weekday)).toBe(expected);
  });
});

describe.each([
  ['America/Montevideo', '2027-01-07', '23:00', '01:00', '2027-01-08T02:00Z', 120],
  ['Asia/Kolkata', '2027-01-07', '07:00', '08:00', '2027-01-07T01:30Z', 60],
  ['America/New_York', '2027-03-13', '22:00', '06:00', '2027-03-14T03:00Z', 420],
  ['America/New_York', '2027-03-14', '07:00', '08:00', '2027-03-14T11:00Z', 60],
  ['America/New_York', '2027-11-06', '22:00', '06:00', '2027-11-07T02:00Z', 540],
  ['America/New_York', '2027-11-07', '07:00', '08:00', '2027-11-07T12:00Z', 60],
  // These two start in the skipped hour: 02:00–03:00 in New York and 23:00–00:00 in Nuuk.
  ['America/New_York', '2027-03-14', '02:30', '03:00', '2027-03-14T07:30Z', 30],
  ['America/Nuuk', '2027-03-27', '23:30', '00:15', '2027-03-28T01:30Z', 45],
])(
  'listWindowOccurrences in %s on %s',
  (timeZone, date, start, end, expectedStart, expectedMinutes) => {
    setTimeZoneBeforeEach(timeZone);

    test(`starts ${start}–${end} at ${expectedStart} for ${expectedMinutes} min`, () => {
      const occurrences = listWindowOccurrences(
        [createWindow(start, end)],
        parseLocalTime(`${date}T00:10`),
      );
      const { startMs, endMs } = occurrences.find((occurrence) => occurrence.date === date);
      expect(new Date(startMs)).toEqual(new Date(expectedStart));
      expect((endMs - startMs) / 60_000).toBe(expectedMinutes);
    });
  },
);

test.each([
  ['00:59', '2027-01-06'],
  ['01:00', '2027-01-07'],
])('findNextOccurrence of 23:00–01:00 at %s is that of %s', (now, expectedDate) => {
  const nowMs = parseLocalTime(now);
  const occurrences = listWindowOccurrences([createWindow('23:00', '01:00')], nowMs);
  expect(findNextOccurrence(occurrences, nowMs).date).toBe(expectedDate);
});

test.each([
  ['22:00', '23:00', 0],
  ['22:45', '23:45', 0.75],
  ['23:00', '2027-01-08T01:00', 1],
  ['2027-01-08T00:30', '2027-01-08T01:30', 0.5],
  // This day has no window.
  ['2027-01-08T12:00', '2027-01-08T13:00', 1],
])('getTimeFit of %s to %s in a 23:00–01:00 window is %d', (start, end, expected) => {
  const occurrences = [createOccurrence('23:00', '2027-01-08T01:00')];
  const [startMs, endMs] = [start, end].map(parseLocalTime);
  expect(getTimeFit({ startMs, endMs, occurrences })).toBe(expected);
});

test.each([
  ['18:30', '19:30'],
  ['23:30', '00:30'],
])('moveWindowStart moves 07:00–08:00 to %s–%s', (start, end) => {
  expect(moveWindowStart({ start: '07:00', end: '08:00' }, start)).toEqual({ start, end });
});

test.each([
  ['07:00', '19:00', '18:00'],
  ['22:00', '02:00', '01:00'],
])('moveWindowStart keeps the end of %s–%s for a start at %s', (start, end, newStart) => {
  expect(moveWindowStart({ start, end }, newStart)).toEqual({ start: newStart, end });
});
