import {
  createWindow,
  estimateLocalHours,
  formatLocalTime,
  getLocalRecommendation,
  parseLocalTime,
} from './fixtures';
import { listCleanerLaterHours } from '../../domain/activityRecommendation';

const TWO_DAYS_AGO = '2027-01-05T10:00Z';

describe('code', () => {
  test.each([
    [100, 'unrestricted'],
    [101, 'reduceEffort'],
    [200, 'reduceEffort'],
    [201, 'stayIndoors'],
    [null, 'unknown'],
  ])('at AQI %s is %s', (defaultAqi, expected) => {
    expect(getLocalRecommendation({ defaultAqi }).code).toBe(expected);
  });

  test.each([
    [50, 'unrestricted'],
    [51, 'reduceEffort'],
    [150, 'reduceEffort'],
    [151, 'stayIndoors'],
  ])('at AQI %i is %s for a sensitive user', (defaultAqi, expected) => {
    expect(getLocalRecommendation({ defaultAqi, isSensitiveGroup: true }).code).toBe(expected);
  });

  test.each([
    [100, 'unknown'],
    [101, 'reduceEffort'],
  ])('from two-day-old data with AQI %i is %s', (defaultAqi, expected) => {
    expect(getLocalRecommendation({ defaultAqi, fetchedAt: TWO_DAYS_AGO }).code).toBe(expected);
  });

  test('judges the highest hour before the finish, and keeps the start hour as estAqi', () => {
    const aqiByTime = { '10:00': 54, '11:00': 76, '12:00': 128, '13:00': 300 };
    expect(getLocalRecommendation({ aqiByTime, durationS: 10_020 })).toMatchObject({
      code: 'reduceEffort',
      estAqi: 54,
      peakAqi: 128,
      peakMs: parseLocalTime('12:00'),
    });
  });

  test('ignores the hour that begins exactly at the finish', () => {
    const scenario = { aqiByTime: { '11:00': 300 }, durationS: 3600 };
    expect(getLocalRecommendation(scenario).code).toBe('unrestricted');
  });

  test('is unknown when a later hour of the activity has no data', () => {
    const scenario = { aqiByTime: { '11:00': null }, durationS: 5400 };
    expect(getLocalRecommendation(scenario)).toMatchObject({
      code: 'unknown',
      limitedCause: 'coverage',
    });
  });
});

test('a gap after the start hour leaves the start known', () => {
  const scenario = { aqiByTime: { '11:00': null }, durationS: 5400 };
  expect(getLocalRecommendation(scenario).isStartKnown).toBe(true);
});

test.each([
  [72, false],
  [73, true],
])('a rise from 70 to %i before the finish is worsening: %s', (aqi, expected) => {
  const scenario = { aqiByTime: { '11:00': aqi }, durationS: 5400 };
  expect(getLocalRecommendation(scenario).isWorsening).toBe(expected);
});

describe('outlook', () => {
  test('gives the first restricted start and the first Unhealthy hour', () => {
    const aqiByTime = { '13:00': 110, '18:00': 153, '19:00': 210 };
    expect(getLocalRecommendation({ aqiByTime }).outlook).toEqual({
      code: 'deteriorating',
      untilMs: parseLocalTime('13:00'),
      category: 'unhealthy',
      categoryStartMs: parseLocalTime('18:00'),
    });
  });

  test('gives the worst category when the air stays below Unhealthy', () => {
    const scenario = {
      isSensitiveGroup: true,
      defaultAqi: 40,
      aqiByTime: { '13:00': 60, '18:00': 110 },
    };
    expect(getLocalRecommendation(scenario).outlook.category).toBe('unhealthyForSensitiveGroups');
  });

  test('has no untilMs when a gap comes before the bad air', () => {
    const aqiByTime = { '12:00': null, '18:00': 153 };
    expect(getLocalRecommendation({ aqiByTime }).outlook.untilMs).toBeNull();
  });

  test.each([
    ['stable', 'bad air is 25 h away', { aqiByTime: { '2027-01-08T11:00': 153 } }],
    ['deteriorating', 'bad air is 24 h away', { aqiByTime: { '2027-01-08T10:00': 153 } }],
    ['incomplete', 'an hour has no data', { aqiByTime: { '20:00': null } }],
    ['incomplete', 'the listed hours end within 24 h', { start: '2027-01-08T12:00' }],
  ])('is %s when %s', (expected, condition, scenario) => {
    expect(getLocalRecommendation(scenario).outlook.code).toBe(expected);
  });
});

describe('alternative', () => {
  const getAlternative = (scenario) =>
    getLocalRecommendation({ defaultAqi: 129, ...scenario }).alternative;

  test.each([
    ['the next one', { aqiByTime: { '19:00': 44, '20:00': 20 } }, '19:00'],
    ['one at 21:00', { aqiByTime: { '21:00': 44 } }, '21:00'],
    ['one within 2 h of the window', { aqiByTime: { '2027-01-08T05:00': 44 } }, '2027-01-08T05:00'],
    ['a later one first', { start: '15:00', aqiByTime: { '11:00': 44, '19:00': 44 } }, '19:00'],
    ['an earlier one if none follows', { start: '15:00', aqiByTime: { '11:00': 44 } }, '11:00'],
    [
      'one beyond 24 h for Plus',
      { tier: 'plus', aqiByTime: { '2027-01-08T10:00': 44 } },
      '2027-01-08T10:00',
    ],
  ])('names as the unrestricted start %s', (title, scenario, expected) => {
    expect(getAlternative(scenario)).toMatchObject({
      code: 'unrestricted',
      hour: { startMs: parseLocalTime(expected) },
    });
  });

  test.each([
    ['at night', { aqiByTime: { '22:00': 44, '2027-01-08T04:00': 44 } }],
    ['beyond 24 h for Starter', { aqiByTime: { '2027-01-08T10:00': 44 } }],
    ['too short for the activity', { aqiByTime: { '19:00': 44 }, durationS: 5400 }],
    ['in the night of another zone', { aqiByTime: { '14:00': 44 }, utcOffsetMinutes: 540 }],
  ])('does not name clean air that is %s', (title, scenario) => {
    expect(getAlternative(scenario)).toEqual({ code: 'noneLower', hasGaps: false });
  });

  test('gives the least bad start when none is unrestricted', () => {
    expect(getAlternative({ aqiByTime: { '15:00': 120, '16:00': 110 } })).toMatchObject({
      code: 'lowestAqi',
      hour: { startMs: parseLocalTime('16:00') },
    });
  });

  test('gives no unhealthy start beside stayIndoors', () => {
    expect(getAlternative({ defaultAqi: 246, aqiByTime: { '15:00': 166 } }).code).toBe('none');
  });

  test('gives no start that is only 2 lower', () => {
    expect(getAlternative({ aqiByTime: { '15:00': 127 } }).code).toBe('noneLower');
  });

  test('gives no stayIndoors start beside unknown', () => {
    expect(getAlternative({ defaultAqi: 246, aqiByTime: { '10:00': null } }).code).toBe('none');
  });

  test('says when an eligible hour has no data', () => {
    expect(getAlternative({ aqiByTime: { '15:00': null } }).hasGaps).toBe(true);
  });

  test('makes no claim when no hour has data', () => {
    expect(getAlternative({ defaultAqi: null })).toBeNull();
  });
});

describe('suggestedHour', () => {
  test.each([
    [false, 150, true],
    [false, 151, false],
    [true, 100, true],
    [true, 101, false],
  ])(
    'with isSensitiveGroup %s, a drop from 190 to %i is suggested: %s',
    (isSensitiveGroup, aqi, expected) => {
      const scenario = { isSensitiveGroup, defaultAqi: 190, aqiByTime: { '15:00': aqi } };
      expect(getLocalRecommendation(scenario).suggestedHour !== null).toBe(expected);
    },
  );

  test.each([
    ['the lowest cleaner hour', { '08:00': 58, '09:00': 55 }],
    ['the earliest cleaner hour on a tie', { '09:00': 55, '10:00': 55 }],
    ['a cleaner hour of the nearest window', { '09:00': 55, '2027-01-08T05:00': 20 }],
  ])('in unrestricted air is %s', (title, aqiByTime) => {
    const { suggestedHour } = getLocalRecommendation({ now: '07:00', aqiByTime });
    expect(suggestedHour.startMs).toBe(parseLocalTime('09:00'));
  });

  test('is not a cleaner hour of the window that is dirtier than the selected start', () => {
    const aqiByTime = { '12:00': 30, '2027-01-08T09:00': 55 };
    expect(getLocalRecommendation({ now: '12:00', aqiByTime }).suggestedHour).toBeNull();
  });

  test('is not an hour with a lower peak whose figure is higher than the selected one', () => {
    const aqiByTime = { '06:00': 40, '09:00': 55, '10:00': 55 };
    const scenario = { now: '06:00', aqiByTime, durationS: 5400 };
    expect(getLocalRecommendation(scenario).suggestedHour).toBeNull();
  });

  test('is not a cleaner hour whose activity runs into dirtier air', () => {
    const scenario = { now: '07:00', aqiByTime: { '09:00': 40, '10:00': 90 }, durationS: 5400 };
    expect(getLocalRecommendation(scenario).suggestedHour).toBeNull();
  });
});

test.each([
  [127, 57, 127],
  [100, 40, undefined],
  [127, 110, undefined],
  [127, 160, undefined],
  [210, 260, 210],
])(
  'with AQI %i now and %i at the start, currentHour has AQI %s',
  (currentAqi, defaultAqi, expected) => {
    const scenario = { start: '19:00', defaultAqi, aqiByTime: { '10:00': currentAqi } };
    expect(getLocalRecommendation(scenario).currentHour?.peakAqi).toBe(expected);
  },
);

test.each([
  ['15:00', [], true],
  ['23:00', [], false],
  ['23:00', [createWindow('22:00', '23:30')], true],
])('a clean start at %s with windows %j is recommendable: %s', (start, windows, expected) => {
  expect(getLocalRecommendation({ start, windows }).isRecommendable).toBe(expected);
});

describe('listCleanerLaterHours', () => {
  function listTimes(options) {
    const scenario = { now: '06:00', start: '07:00', ...options };
    const hours = listCleanerLaterHours(
      estimateLocalHours(scenario),
      getLocalRecommendation(scenario),
    );
    return hours.map(({ startMs }) => formatLocalTime(startMs));
  }

  test('orders 48 h by AQI, then by time', () => {
    const aqiByTime = { '08:00': 55, '09:00': 50, '2027-01-08T09:00': 50, '2027-01-09T05:00': 40 };
    expect(listTimes({ aqiByTime })).toEqual([
      '2027-01-09T05:00',
      '2027-01-07T09:00',
      '2027-01-08T09:00',
      '2027-01-07T08:00',
    ]);
  });

  test('omits the current hour', () => {
    expect(listTimes({ aqiByTime: { '06:00': 20 } })).toEqual([]);
  });

  test('omits a cleaner hour that is still unhealthy', () => {
    expect(listTimes({ defaultAqi: 253, aqiByTime: { '09:00': 234 } })).toEqual([]);
  });
});
