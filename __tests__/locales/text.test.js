import { t } from 'i18next';

import { getHourAdvice } from '../../domain/advice';
import {
  formatAdvice,
  formatDeparture,
  formatHourLabel,
  formatHourPhrase,
} from '../../locales/adviceText';
import {
  formatActivityNote,
  formatAqi,
  formatFreshness,
  formatFreshnessExplanation,
} from '../../locales/aqiText';
import { createFormatter } from '../../locales/formatter';
import { initLocalization } from '../../locales/initLocalization';
import { formatPlaceName, formatPositionName } from '../../locales/placeText';
import {
  formatReason,
  formatRequestTarget,
  formatRouteLabel,
  formatRouteTitle,
} from '../../locales/routeText';
import { formatInstructionWithDistance } from '../../locales/walkText';
import { estimateLocalHours, parseLocalTime } from '../domain/fixtures';
import { createRoute, START } from '../support/builders';

const formatter = createFormatter({ units: 'metric', uses24HourClock: true });

beforeAll(initLocalization);

describe.each([
  '🏃‍♀️ Rodó',
  '<b>A & B</b>',
  '{{name}} {{time}} {{- distance}}',
  '$t(common.back) $& $1',
])('the name %s stays plain text', (name) => {
  test('in a route title', () => {
    expect(formatRouteTitle(createRoute({ name }))).toBe(`${name} loop`);
  });

  test('in a place name', () => {
    expect(formatPlaceName({ name: formatPositionName(START, name) })).toContain(name);
  });

  test('beside other interpolated values', () => {
    expect(t('plan.tableBest.daytime', { title: name, time: 'at 09:00', aqi: 55 })).toContain(
      `${name} at 09:00`,
    );
  });

  test('through two interpolations', () => {
    const turn = { type: 'turn', turnDirection: 'left', streetName: name, distanceM: 50 };
    expect(formatInstructionWithDistance(turn, formatter)).toBe(`Turn left onto ${name} in 50 m`);
  });
});

describe('routeText', () => {
  test.each([
    [{ routeType: 'loop' }, 'North-east loop'],
    [{ routeType: 'outAndBack' }, 'North out and back'],
    [{ routeType: 'oneWay' }, 'North route'],
    [{ routeType: 'oneWay', name: 'Rambla' }, 'Via Rambla'],
  ])('formatRouteTitle of %j is %s', (overrides, expected) => {
    expect(formatRouteTitle(createRoute(overrides))).toBe(expected);
  });

  test.each([
    [{ targetDistanceM: 3000 }, '3 km'],
    [{ targetDurationS: 2700 }, '45 min'],
  ])('formatRequestTarget of %j is %s', (request, expected) => {
    expect(formatRequestTarget(request, formatter)).toBe(expected);
  });

  test.each([
    [{ code: 'greenOverride', greenPercent: 40 }, 'outdoor places'],
    [{ code: 'overTarget', distanceM: 240 }, '240 m longer'],
    [{ code: 'outsideWindow', durationS: 720 }, '12 min outside'],
    [{ code: 'similarAqi', trait: { code: 'turns', count: 2 } }, 'same air; 2 turns'],
    [{ code: 'similarAqi', trait: { code: 'direction', direction: 'southWest' } }, 'south-west'],
  ])('formatReason of %j contains "%s"', (reason, expected) => {
    expect(formatReason(reason, formatter)).toContain(expected);
  });

  test('formatRouteLabel has every fact of the card', () => {
    const route = createRoute({
      name: 'Rambla',
      hasStairs: true,
      rank: 1,
      badges: ['bestChoice'],
      estAqi: 47,
      category: 'good',
      targetFit: 'near',
      freshness: { dataState: 'cached', ageMs: 10_800_000 },
      reason: { code: 'cleanest', aqiDifference: 4 },
    });
    expect(formatRouteLabel(route, formatter)).toBe(
      'Route 1, Rambla loop, Best choice, Estimated AQI 47, Good, 3.0 km · 36 min · Stairs, Near target, Cached · 3 h, Cleanest by 4',
    );
  });
});

describe('aqiText', () => {
  test.each([
    [0, '0'],
    [null, '–'],
  ])('formatAqi of %s is %s', (estAqi, expected) => {
    expect(formatAqi(estAqi)).toBe(expected);
  });

  test.each([
    [{ dataState: 'recent', ageMs: 59_999 }, 'Recent · <1 min'],
    [{ dataState: 'forecast', ageMs: 60_000 }, 'Forecast · 1 min'],
    [{ dataState: 'cached', ageMs: 0, isUpdating: true }, 'Cached · Updating'],
    [{ dataState: 'limited', ageMs: Infinity }, 'Limited'],
  ])('formatFreshness of %p is %s', (freshness, expected) => {
    expect(formatFreshness(freshness)).toBe(expected);
  });

  test.each([
    [{ dataState: 'recent' }, '90 minutes'],
    [{ dataState: 'limited', limitedCause: 'age' }, 'more than a day old'],
  ])('formatFreshnessExplanation of %j contains "%s"', (freshness, expected) => {
    expect(formatFreshnessExplanation(freshness)).toContain(expected);
  });

  test.each([
    ['walk', null, null, /no air estimate/],
    ['jog', 'moderate', null, /breathing rate/],
    ['walk', 'unhealthy', 'unhealthy', /^Everyone.*staying in\.$/],
    ['jog', 'unhealthy', 'unhealthy', /^Everyone.*breathing rate/],
  ])(
    'formatActivityNote advises on a %s in category %s',
    (mode, category, cautionCategory, expected) => {
      expect(formatActivityNote({ mode, category, cautionCategory })).toMatch(expected);
    },
  );
});

describe('adviceText', () => {
  test.each([
    [{ now: '06:00' }, 'Cleaner at 09:00: AQI 55, not 70', /^Compared with your usual 07:00/],
    [{ now: '09:30' }, 'Cleaner now: AQI 55, not 70', /usual 07:00/],
    [{ now: '2027-01-06T20:00' }, 'Cleaner at 09:00: AQI 55, not 70', /^Tomorrow/],
    [{ now: '06:00', windows: [] }, 'Cleaner at 09:00: AQI 55, not 70', /with now/],
    [{ now: '12:00' }, 'No cleaner hour around your window', /within 2 hours/],
    [{ now: '12:00', defaultAqi: null }, 'Hours can’t be compared', /No estimates/],
  ])('formatAdvice for %j is "%s"', (scenario, title, detailPattern) => {
    const advice = getHourAdvice(estimateLocalHours({ aqiByTime: { '09:00': 55 }, ...scenario }));
    const text = formatAdvice(advice, { formatter, nowMs: parseLocalTime(scenario.now) });
    expect(text).toEqual({ title, detail: expect.stringMatching(detailPattern) });
  });

  test.each([
    [true, 'Leaving now', 'right now'],
    [false, 'Leaving at 09:00', 'at 09:00'],
  ])('a 09:00 start with isNow %s reads "%s" and "%s"', (isNow, departure, phrase) => {
    const hour = { isNow, startMs: parseLocalTime('09:00') };
    const nowMs = hour.startMs;
    expect(formatDeparture({ ...hour, nowMs }, formatter)).toBe(departure);
    expect(formatHourPhrase(hour, { formatter, nowMs })).toBe(phrase);
  });

  test.each([
    [{ isNow: true, estAqi: null, isDark: true }, 'Now, No estimate, After dark'],
    [
      { estAqi: 55, category: 'moderate', isCleaner: true, isInWindow: true },
      'Today, 09:00, Estimated AQI 55, Moderate, Cleaner hour, Your window',
    ],
  ])('formatHourLabel of %j is "%s"', (hour, expected) => {
    const nowMs = parseLocalTime('09:00');
    expect(formatHourLabel({ ...hour, startMs: nowMs }, { formatter, nowMs })).toBe(expected);
  });
});

test.each([
  [
    { type: 'turn', turnDirection: 'slightLeft', streetName: null, distanceM: 40 },
    'Bear left in 40 m',
  ],
  [
    { type: 'turn', turnDirection: 'uTurn', streetName: 'Rambla', distanceM: 40 },
    'Turn around in 40 m',
  ],
  [{ type: 'finish', distanceM: 1200 }, 'Finish in 1.2 km'],
  [{ type: 'arrived' }, 'You’ve reached the finish'],
])('formatInstructionWithDistance of %j is "%s"', (instruction, expected) => {
  expect(formatInstructionWithDistance(instruction, formatter)).toBe(expected);
});

test('formatPositionName uses coordinates without a street name', () => {
  expect(formatPositionName(START)).toBe('-34.910, -56.150');
});
