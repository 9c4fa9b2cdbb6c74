import { explainRoutes } from './rankingFixtures';
import { hasSimilarAqi } from '../../domain/reasons';

test.each([
  { title: 'the only route', routes: [{}], expected: [{ code: 'onlyRoute' }] },
  {
    title: 'an AQI lead of 3',
    routes: [{ estAqi: 40 }, { estAqi: 43 }],
    expected: [
      { code: 'cleanest', aqiDifference: 3 },
      { code: 'higherAqi', aqiDifference: 3, rank: 1 },
    ],
  },
  {
    title: 'traffic, not air, when the AQI lead is 2',
    routes: [{ mainRoadMinutes: 2 }, { estAqi: 42, mainRoadMinutes: 9 }],
    expected: [
      { code: 'leastTraffic', count: 2 },
      { code: 'moreTraffic', minutes: 7, rank: 1 },
    ],
  },
  {
    title: 'the green override, and the cleaner route that it displaced',
    routes: [
      { estAqi: 42, greenShare: 0.1 },
      { estAqi: 45, distanceM: 3200, greenShare: 0.4 },
    ],
    expected: [
      { code: 'greenOverride', greenPercent: 40 },
      { code: 'cleanest', aqiDifference: 3 },
    ],
  },
  {
    title: 'a narrow lead on traffic, and call no other route the least busy',
    routes: [{ trafficLevels: [0.1], mainRoadMinutes: 1 }, { trafficLevels: [0.11] }],
    expected: [{ code: 'slightlyQuieter' }, { code: 'direction' }],
  },
  {
    title: 'water and climb',
    routes: [{ waterfrontShare: 0.5, ascentM: 40 }, { ascentM: 25 }],
    expected: [{ code: 'waterfront', distanceM: 1500 }, { code: 'flattest' }],
  },
  {
    title: 'a length that outranks less traffic',
    routes: [{ mainRoadMinutes: 3 }, { distanceM: 3150 }, { distanceM: 2600 }],
    expected: [
      { code: 'closerToTarget', rank: 2 },
      { code: 'overDistance', distanceM: 150 },
      { code: 'underDistance', distanceM: 400 },
    ],
  },
  {
    title: 'no length difference under 5 %',
    routes: [{}, { distanceM: 3149, compassDirection: 'west' }],
    expected: [{ code: 'direction' }, { code: 'direction' }],
  },
  {
    title: 'minutes for a duration target',
    options: { targetDistanceM: undefined, targetDurationS: 1800 },
    routes: [{ durationS: 1800 }, { durationS: 2100 }, { durationS: 1200 }],
    expected: [
      { code: 'direction' },
      { code: 'overDuration', durationS: 300 },
      { code: 'underDuration', durationS: 600 },
    ],
  },
  {
    title: 'the detour to a destination',
    options: { hasDestination: true },
    routes: [{ mainRoadMinutes: 3 }, { distanceM: 3400 }],
    expected: [
      { code: 'shorter', rank: 2 },
      { code: 'detour', distanceM: 400 },
    ],
  },
  {
    title: 'the comparison with the direct way in place of a trait',
    options: { hasDestination: true },
    routes: Array(2).fill({ directComparison: { code: 'directComparison' } }),
    expected: [{ code: 'directComparison' }, { code: 'directComparison' }],
  },
  {
    title: 'the time after the end of the window',
    options: { windowTimes: ['07:00', '07:30'] },
    routes: [{ distanceM: 3500 }, { distanceM: 2500, mainRoadMinutes: 3 }],
    expected: [
      { code: 'betterTimeFit', rank: 2 },
      { code: 'outsideWindow', durationS: 720 },
    ],
  },
  {
    title: 'a missing estimate',
    routes: [{ estAqi: null }, {}],
    expected: [{ code: 'direction' }, { code: 'noEstimate' }],
  },
])('reasons name $title', ({ routes, options, expected }) => {
  expect(explainRoutes(routes, options).map(({ reason }) => reason)).toMatchObject(expected);
});

test.each([
  [[40, 42, 41], true],
  [[40, 42, 43], false],
  [[40, null], false],
  [[40], false],
])('hasSimilarAqi of routes with AQI %j is %s', (aqiValues, expected) => {
  expect(hasSimilarAqi(explainRoutes(aqiValues.map((estAqi) => ({ estAqi }))))).toBe(expected);
});
