import { parseLocalTime } from './fixtures';
import { getPlaceTime } from '../../domain/placeTime';

const gridWithClockChange = {
  hourlyGrids: [
    { time: '2027-03-28T00:00:00Z', utcOffsetMinutes: 60 },
    { time: '2027-03-28T01:00:00Z', utcOffsetMinutes: 120 },
  ],
};

test.each([
  ['2027-03-28T00:30Z', 90],
  ['2027-03-28T01:30Z', 210],
  ['2027-03-28T10:00Z', 720],
])('getPlaceTime at %s uses the offset of the nearest grid hour', (time, expectedMinute) => {
  expect(getPlaceTime(gridWithClockChange, Date.parse(time)).minuteOfDay).toBe(expectedMinute);
});

test('getPlaceTime uses the device’s clock without a grid', () => {
  expect(getPlaceTime(null, parseLocalTime('07:30'))).toEqual({
    monthIndex: 0,
    weekdayIndex: 3,
    minuteOfDay: 450,
    isDeviceTimeZone: true,
  });
});
