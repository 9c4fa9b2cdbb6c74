import * as fc from 'fast-check';

import {
  assertProperty,
  createWindow,
  estimateLocalHours,
  formatLocalTime,
  parseLocalTime,
} from './fixtures';
import { createPositionAqiSeries } from '../../domain/aqiSeries';
import {
  estimateHours,
  findHour,
  getDefaultStartMs,
  getVisibleHours,
  listHours,
} from '../../domain/hours';
import { listWindowOccurrences } from '../../domain/windows';
import { getClockTime } from '../../utils/time';
import { createAqiGrid, START } from '../support/builders';
import { setTimeZoneBeforeEach } from '../support/timeZone';

/** Returns the start times of the visible hours that have `flagName` set, separated by spaces. */
function listFlaggedTimes(flagName, scenario) {
  return getVisibleHours(estimateLocalHours(scenario))
    .filter((hour) => hour[flagName])
    .map(({ startMs }) => getClockTime(startMs))
    .join(' ');
}

const listCleanerTimes = (scenario) => listFlaggedTimes('isCleaner', scenario);

describe('listHours', () => {
  test('starts now and continues on the hour for 48 hours, of which 24 are visible', () => {
    const hours = estimateLocalHours({ now: '05:20' });
    expect(hours.slice(0, 2)).toMatchObject([
      { startMs: parseLocalTime('05:20'), isNow: true },
      { startMs: parseLocalTime('06:00'), isNow: false },
    ]);
    expect(hours).toHaveLength(48);
    expect(getVisibleHours(hours)).toHaveLength(24);
  });

  test.each(['05:00', '07:10'])('offers the 07:30 start of a window at %s', (now) => {
    const windows = [createWindow('07:30', '09:00')];
    expect(listFlaggedTimes('isInWindow', { now, windows })).toBe('07:30 08:00');
  });

  test.each([
    ['the device’s zone', -180, '22:00 23:00 00:00 01:00 02:00 03:00 04:00'],
    ['a zone 12 h ahead', 540, '12:00 13:00 14:00 15:00 16:00 17:00 10:00 11:00'],
    ['a zone 5 h behind', -480, '03:00 04:00 05:00 06:00 07:00 08:00 09:00 10:00'],
  ])('at a place in %s, rules out its night', (title, utcOffsetMinutes, expected) => {
    const hours = getVisibleHours(estimateLocalHours({ now: '12:00', utcOffsetMinutes }));
    const nightHours = hours.filter(({ isEligibleTime }) => !isEligibleTime);
    expect(nightHours.map(({ startMs }) => getClockTime(startMs)).join(' ')).toBe(expected);
  });

  test('marks the hours between dusk and dawn of a Montevideo summer night', () => {
    expect(listFlaggedTimes('isDark', { now: '12:00' })).toBe(
      '21:00 22:00 23:00 00:00 01:00 02:00 03:00 04:00 05:00',
    );
  });
});

describe('cleaner hours', () => {
  test.each([
    ['06:00', '09:00'],
    ['07:30', '09:00'],
    ['08:10', '09:00'],
    ['09:30', '09:30'],
    ['2027-01-06T20:00', '09:00'],
  ])('at %s include the 09:00 hour with AQI 55 when 07:00 has AQI 70', (now, expected) => {
    expect(listCleanerTimes({ now, defaultAqi: 64, aqiByTime: { '07:00': 70, '09:00': 55 } })).toBe(
      expected,
    );
  });

  test('are at least 10 below the start hour of the window', () => {
    expect(listCleanerTimes({ now: '06:00', aqiByTime: { '08:00': 61, '09:00': 60 } })).toBe(
      '09:00',
    );
  });

  test.each([
    ['07:00', '08:00', '03:00', '05:00 06:00 08:00 09:00 10:00'],
    ['07:30', '08:30', '03:00', '06:00 08:00 09:00 10:00'],
    ['07:30', '08:30', '05:29', '06:00 08:00 09:00 10:00'],
    ['07:30', '08:30', '05:30', '05:30 06:00 08:00 09:00 10:00'],
    ['07:00', '08:00', '10:59', '10:59'],
    ['07:00', '08:00', '11:00', ''],
  ])('start within 2 h of %s–%s and are not past at %s', (start, end, now, expected) => {
    const windows = [createWindow(start, end)];
    expect(listCleanerTimes({ now, windows, defaultAqi: 20, aqiByTime: { '07:00': 70 } })).toBe(
      expected,
    );
  });

  test('are compared with the current hour when the start hour has no value', () => {
    const aqiByTime = { '06:00': 75, '07:00': null, '09:00': 65 };
    expect(listCleanerTimes({ now: '06:00', aqiByTime })).toBe('09:00');
  });

  test.each([
    ['20:00', '21:00 22:00 00:00 01:00 02:00 03:00'],
    ['2027-01-08T00:30', '00:30 01:00 02:00 03:00'],
  ])('surround a window across midnight at %s', (now, expected) => {
    const windows = [createWindow('23:00', '01:00')];
    expect(listCleanerTimes({ now, windows, defaultAqi: 20, aqiByTime: { '23:00': 70 } })).toBe(
      expected,
    );
  });

  test('without a window run from 06:00 to 21:00 and are compared with the current hour', () => {
    const aqiByTime = { '05:00': 60, '06:00': 60, '12:00': 61, '21:00': 60, '22:00': 60 };
    expect(listCleanerTimes({ now: '04:00', windows: [], aqiByTime })).toBe('06:00 21:00');
  });

  test.each([
    ['10:59', ''],
    ['11:00', '06:00'],
  ])(
    'include a day without a window only after the range of today’s window, at %s',
    (now, expected) => {
      const windows = [createWindow('07:00', '08:00', { weekday: 4 })];
      expect(listCleanerTimes({ now, windows, aqiByTime: { '2027-01-08T06:00': 20 } })).toBe(
        expected,
      );
    },
  );

  test.each([
    ['include', '09:00', 20],
    ['are compared with', '07:00', 120],
  ])('never %s an hour in which only the tip of the route has data', (title, time, tipAqi) => {
    function getAqi({ timeMs, northM, eastM }) {
      if (timeMs !== parseLocalTime(time)) return 70;
      return northM > 600 && eastM > 600 ? tipAqi : null;
    }
    expect(listCleanerTimes({ now: '06:00', getAqi, radiusM: 800, sideCount: 5 })).toBe('');
  });

  test('never include a null hour', () => {
    const nowMs = parseLocalTime('06:20');
    const hourLists = [[], [createWindow('07:00', '20:00')]].map((windows) =>
      listHours({ position: START, occurrences: listWindowOccurrences(windows, nowMs), nowMs }),
    );
    assertProperty(
      fc.constantFrom(...hourLists),
      fc.infiniteStream(fc.option(fc.nat(200), { freq: 3 })),
      (hours, aqiStream) => {
        const grid = createAqiGrid({ nowMs, sideCount: 2, getAqi: () => aqiStream.next().value });
        const aqiSeries = createPositionAqiSeries(START, grid);
        const cleanerHours = estimateHours({ hours, aqiSeries, nowMs }).filter(
          (hour) => hour.isCleaner,
        );
        expect(cleanerHours.map(({ estAqi }) => estAqi)).not.toContain(null);
      },
    );
  });
});

describe('cleaner hours in America/New_York', () => {
  setTimeZoneBeforeEach('America/New_York');

  test.each([
    ['skip 02:00', '2027-03-14', '01:00 03:00 04:00 05:00 06:00'],
    ['repeat 01:00', '2027-11-07', '01:00 01:00 02:00 03:00 04:00 05:00 06:00'],
  ])('%s on %s', (title, date, expected) => {
    const now = `${date}T00:00`;
    const windows = [createWindow('00:00', '04:00')];
    const scenario = { now, windows, defaultAqi: 20, aqiByTime: { [now]: 70 } };
    expect(listCleanerTimes(scenario)).toBe(expected);
  });

  test('use the value of the second 01:00 hour during that hour', () => {
    const aqiByTime = {
      '2027-11-07T01:00-04:00': 11,
      '2027-11-07T01:00-05:00': 12,
      '2027-11-07T02:00': 13,
    };
    const hours = estimateLocalHours({ now: '2027-11-07T01:30-05:00', aqiByTime });
    expect(hours.slice(0, 2)).toMatchObject([{ estAqi: 12 }, { estAqi: 13 }]);
  });
});

describe('cleaner hours in Asia/Kolkata', () => {
  setTimeZoneBeforeEach('Asia/Kolkata');

  test('start on the local hour and use the UTC hour that contains the start', () => {
    const aqiByTime = { '2027-01-07T01:00Z': 70, '2027-01-07T03:00Z': 55 };
    expect(listCleanerTimes({ now: '06:10', defaultAqi: 64, aqiByTime })).toBe('09:00');
  });
});

describe('getDefaultStartMs', () => {
  test.each([
    ['06:59', '2027-01-07T07:00'],
    ['07:30', '2027-01-07T07:30'],
    ['08:00', '2027-01-07T08:00'],
    ['18:59', '2027-01-07T18:59'],
    ['19:00', '2027-01-08T07:00'],
  ])('at %s with a 07:00–08:00 window is %s', (now, expected) => {
    const nowMs = parseLocalTime(now);
    const occurrences = listWindowOccurrences([createWindow('07:00', '08:00')], nowMs);
    expect(formatLocalTime(getDefaultStartMs(occurrences, nowMs))).toBe(expected);
  });

  test('is nowMs without a window', () => {
    expect(getDefaultStartMs([], 1234)).toBe(1234);
  });
});

test.each([
  ['05:20', '04:59', null],
  ['05:20', '05:10', '05:20'],
  ['05:20', '05:20', '05:20'],
  ['05:20', '06:59', '06:00'],
  ['05:20', '07:10', '07:30'],
  ['07:05', '07:10', '07:05'],
  ['07:05', '07:30', '07:30'],
  ['05:20', '2027-01-09T05:00', null],
])('findHour at %s with a 07:30 window maps a start at %s to %s', (now, start, expected) => {
  const hours = estimateLocalHours({ now, windows: [createWindow('07:30', '09:00')] });
  const hour = findHour(hours, parseLocalTime(start));
  expect(hour && getClockTime(hour.startMs)).toBe(expected);
});
