import { createFormatter } from '../../locales/formatter';
import { initLocalization } from '../../locales/initLocalization';
import { formatReason, formatRouteLabel, formatRouteTitle } from '../../locales/routeText';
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
  [{ code: 'greenOverride', greenPercent: 40 }, 'Nearer outdoor places: 40% by parks or water'],
  [{ code: 'overDistance', distanceM: 240 }, '240 m longer than asked'],
  [{ code: 'outsideWindow', durationS: 720 }, '12 min outside your window'],
  [{ code: 'leastTraffic', count: 0 }, 'Least traffic: no main roads'],
  [{ code: 'leastTraffic', count: 2 }, 'Least traffic: 2 min by main roads'],
  [{ code: 'direction', direction: 'southWest' }, 'Heads south-west'],
])('formatReason of %j is "%s"', (reason, expected) => {
  expect(formatReason(reason, formatter)).toBe(expected);
});

test.each([
  [3, 8, 'A 3 min detour that saves 8 min by main roads'],
  [0, 8, 'As quick as the direct way, 8 min less by main roads'],
  [3, 0, 'A 3 min detour that saves no time by main roads'],
  [0, 0, 'As quick as the direct way'],
])(
  'a directComparison of %i extra and %i saved minutes is "%s"',
  (extraMinutes, savedMainRoadMinutes, expected) => {
    expect(formatReason({ code: 'directComparison', extraMinutes, savedMainRoadMinutes })).toBe(
      expected,
    );
  },
);

test('formatRouteLabel has every fact of the card', () => {
  const route = createRoute({
    name: 'Rambla',
    hasStairs: true,
    ascentM: 40,
    rank: 1,
    isBestChoice: true,
    activity: { isStartKnown: true },
    estAqi: 47,
    category: 'good',
    targetFit: 'near',
    freshness: { dataState: 'cached', ageMs: 10_800_000 },
    reason: { code: 'flattest' },
    mainRoadMinutes: 4,
    warnings: { mayBeClosed: true, unlitDistanceM: 0 },
  });
  expect(formatRouteLabel(route, formatter)).toBe(
    'Route 1, Rambla loop, Best choice, Estimated AQI 47, Good, 3.0 km · 36 min · 40 m of climb · Stairs, Near target, Cached · 3 h old, The flattest of these routes, 4 min by main roads, Part may be closed at this hour',
  );
});
