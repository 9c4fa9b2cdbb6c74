import { createWindow, estimateLocalHours, parseLocalTime } from './fixtures';
import { findCleanerHourAfter, getCautionCategory, getHourAdvice } from '../../domain/advice';
import { getVisibleHours } from '../../domain/hours';

const getAdvice = (scenario) => getHourAdvice(getVisibleHours(estimateLocalHours(scenario)));

test.each([
  [null, null],
  [100, null],
  [101, 'unhealthyForSensitiveGroups'],
  [151, 'unhealthy'],
])('getCautionCategory maps estAqi %s to %s', (estAqi, expected) => {
  expect(getCautionCategory(estAqi)).toBe(expected);
});

describe('getHourAdvice', () => {
  test.each([
    ['the lowest cleaner hour', { '08:00': 58, '09:00': 55 }],
    ['the earliest hour on a tie', { '09:00': 55, '10:00': 55 }],
    ['an hour of the nearest window', { '09:00': 55, '2027-01-08T05:00': 20 }],
  ])('chooses %s', (title, aqiByTime) => {
    expect(getAdvice({ now: '07:00', aqiByTime })).toMatchObject({
      code: 'cleanerHour',
      hour: { startMs: parseLocalTime('09:00'), estAqi: 55, baseline: { estAqi: 70 } },
    });
  });

  test.each([
    ['window', 'a daily window', [createWindow('07:00', '08:00')]],
    ['daytime', 'no window', []],
    ['daytime', 'only a past window today', [createWindow('07:00', '08:00', { weekday: 4 })]],
  ])('reports no cleaner hour in scope %s with %s', (scope, title, windows) => {
    expect(getAdvice({ now: '12:00', windows })).toEqual({ code: 'noCleanerHour', scope });
  });

  test("with no window, prefers today's cleaner hour to a lower one tomorrow", () => {
    const aqiByTime = { '20:00': 55, '2027-01-08T14:00': 20 };

    const { hour } = getAdvice({ now: '18:00', windows: [], aqiByTime });

    expect(hour.startMs).toBe(parseLocalTime('20:00'));
  });

  test('makes no claim about cleaner hours when no hour has a value', () => {
    expect(getAdvice({ now: '06:00', defaultAqi: null })).toEqual({ code: 'notComparable' });
  });
});

test.each([
  ['07:00', 70, 55],
  ['07:00', 55, null],
  ['07:00', null, null],
  ['09:00', 70, null],
])('findCleanerHourAfter %s with estAqi %s finds AQI %s', (start, estAqi, expected) => {
  const estimatedHours = estimateLocalHours({
    now: '05:00',
    aqiByTime: { '06:00': 30, '09:00': 55 },
  });
  const hour = findCleanerHourAfter({ estimatedHours, startMs: parseLocalTime(start), estAqi });
  expect(hour && hour.estAqi).toBe(expected);
});
