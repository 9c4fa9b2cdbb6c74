import { explainRoutes } from './rankingFixtures';

describe('badges', () => {
  test.each([
    [{ estAqi: 42 }, ['bestChoice']],
    [{ estAqi: 43 }, ['bestChoice', 'cleanest']],
    [{ estAqi: null }, ['bestChoice']],
    [{ majorRoadShare: 0.14 }, ['bestChoice']],
    [{ majorRoadShare: 0.15 }, ['bestChoice', 'leastTraffic']],
  ])('of a leader with AQI 40 and majorRoadShare 0.1 beside %j are %j', (other, expected) => {
    expect(explainRoutes([{ majorRoadShare: 0.1 }, other])[0].badges).toEqual(expected);
  });

  test('of an only route make no comparison', () => {
    expect(explainRoutes([{}])[0].badges).toEqual(['bestChoice']);
  });
});

test.each([
  {
    title: 'the only route',
    routes: [{}],
    expected: [{ code: 'onlyRoute' }],
  },
  {
    title: 'an AQI lead of 3',
    routes: [{ estAqi: 40 }, { estAqi: 43 }],
    expected: [
      { code: 'cleanest', aqiDifference: 3 },
      { code: 'higherAqi', aqiDifference: 3, rank: 1 },
    ],
  },
  {
    title: 'parks and traffic when the AQI lead is 2',
    routes: [{ greenShare: 0.6 }, { estAqi: 42, majorRoadShare: 0.3 }],
    expected: [
      { code: 'similarAqi', trait: { code: 'greenest', greenPercent: 60 } },
      { code: 'similarAqi', trait: { code: 'mostTraffic', trafficPercent: 30 } },
    ],
  },
  {
    title: 'the green override',
    routes: [
      { estAqi: 42, greenShare: 0.1 },
      { estAqi: 45, distanceM: 3200, greenShare: 0.4 },
    ],
    expected: [
      { code: 'greenOverride', greenPercent: 40 },
      { code: 'lessGreen', greenPercent: 10 },
    ],
  },
  {
    title: 'a distance margin of 100 m',
    routes: [{}, { distanceM: 3100 }, { distanceM: 2600 }],
    expected: [
      { code: 'closestToTarget' },
      { code: 'overTarget', distanceM: 100 },
      { code: 'underTarget', distanceM: 400 },
    ],
  },
  {
    title: 'a distance margin of 99 m as a narrow lead',
    routes: [{}, { distanceM: 3099 }],
    expected: [
      { code: 'similarAqi', trait: { code: 'slightlyCloserToTarget' } },
      { code: 'similarAqi' },
    ],
  },
  {
    title: 'a small distance margin that outranks a cleaner route',
    options: { targetDistanceM: 500 },
    routes: [
      { estAqi: 43, distanceM: 500 },
      { estAqi: 40, distanceM: 590 },
    ],
    expected: [{ code: 'closestToTarget' }, { code: 'overTarget', distanceM: 90 }],
  },
  {
    title: 'the detour to a destination',
    options: { hasDestination: true },
    routes: [{}, { distanceM: 3400 }],
    expected: [{ code: 'shortest' }, { code: 'detour', distanceM: 400 }],
  },
  {
    title: 'the time after the end of the window',
    options: { windowTimes: ['07:00', '07:30'] },
    routes: [{ distanceM: 3500 }, { distanceM: 2500 }],
    expected: [{ code: 'bestTimeFit' }, { code: 'outsideWindow', durationS: 720 }],
  },
  {
    title: 'the time before the start of the window',
    options: { windowTimes: ['07:20', '09:00'] },
    routes: [{ distanceM: 2500 }, { distanceM: 3500 }],
    expected: [{ code: 'bestTimeFit' }, { code: 'outsideWindow', durationS: 1200 }],
  },
  {
    title: 'a missing estimate',
    routes: [{ estAqi: null }, {}],
    expected: [{ code: 'otherHasNoEstimate', rank: 2 }, { code: 'noEstimate' }],
  },
])('reasons name $title', ({ routes, options, expected }) => {
  expect(explainRoutes(routes, options).map(({ reason }) => reason)).toMatchObject(expected);
});
