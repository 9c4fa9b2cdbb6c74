import { createFormatter } from '../../locales/formatter';
import { initLocalization } from '../../locales/initLocalization';
import {
  formatReason,
  formatRequestTarget,
  formatRouteLabel,
  formatRouteTitle,
} from '../../locales/routeText';
import { createRoute } from '../support/builders';

const formatter = createFormatter({ units: 'metric', uses24HourClock: true });

beforeAll(initLocalization);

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
