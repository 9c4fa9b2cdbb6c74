import {
  getClockTime,
  getLocalHourStartMs,
  getLocalDate,
  getTimeOnDayMs,
  toReferenceTimeMs,
} from '../../utils/time';
import { setTimeZoneBeforeEach } from '../support/timeZone';

const initialOffsetMinutes = new Date('2027-01-07').getTimezoneOffset();

test('the test environment starts in America/Montevideo', () => {
  expect(initialOffsetMinutes).toBe(180);
});

describe.each([
  [
    'America/Montevideo',
    '2027-01-08T02:40:30.500Z',
    180,
    '2027-01-07 23:40',
    '2027-01-08T02:00Z',
    '2027-01-07T10:15Z',
  ],
  [
    'Asia/Kolkata',
    '2027-01-07T19:10Z',
    -330,
    '2027-01-08 00:40',
    '2027-01-07T18:30Z',
    '2027-01-08T01:45Z',
  ],
  [
    'America/New_York',
    '2027-03-14T06:59Z',
    300,
    '2027-03-14 01:59',
    '2027-03-14T06:00Z',
    '2027-03-14T11:15Z',
  ],
  [
    'America/New_York',
    '2027-11-07T05:30Z',
    240,
    '2027-11-07 01:30',
    '2027-11-07T05:00Z',
    '2027-11-07T12:15Z',
  ],
  [
    'America/New_York',
    '2027-11-07T06:30Z',
    300,
    '2027-11-07 01:30',
    '2027-11-07T06:00Z',
    '2027-11-07T12:15Z',
  ],
])('in %s at %s', (timeZone, time, offsetMinutes, localTime, hourStart, timeOnDay) => {
  const timeMs = Date.parse(time);

  setTimeZoneBeforeEach(timeZone);

  test('the time zone is in effect', () => {
    expect(new Date(timeMs).getTimezoneOffset()).toBe(offsetMinutes);
  });

  test(`getLocalDate and getClockTime give ${localTime}`, () => {
    expect(`${getLocalDate(timeMs)} ${getClockTime(timeMs)}`).toBe(localTime);
  });

  test(`getLocalHourStartMs is ${hourStart}`, () => {
    expect(getLocalHourStartMs(timeMs)).toBe(Date.parse(hourStart));
  });

  test(`getTimeOnDayMs of 07:15 is ${timeOnDay}`, () => {
    expect(getTimeOnDayMs(timeMs, '07:15')).toBe(Date.parse(timeOnDay));
  });

  test('toReferenceTimeMs preserves the clock time', () => {
    expect(getClockTime(toReferenceTimeMs('02:30'))).toBe('02:30');
  });
});
