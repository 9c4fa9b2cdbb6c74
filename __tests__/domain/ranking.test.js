import * as fc from 'fast-check';

import { assertProperty, createOccurrence, parseLocalTime } from './fixtures';
import { rankRoutes } from '../../domain/ranking';
import { createRoute } from '../support/builders';

/** Ranks routes at 07:00, by default for 3 km. The `id` of each route is its input index. */
function rankOverrides(routeOverrides, options) {
  const routes = routeOverrides.map(({ meanAqi = 40, missingShare = 0, ...overrides }, id) => {
    const estimate =
      meanAqi === null
        ? { meanAqi, estAqi: null, missingShare: 1 }
        : { meanAqi, estAqi: Math.round(meanAqi), missingShare };
    return createRoute({ id, estimate, ...overrides });
  });
  return rankRoutes({
    routes,
    target: { targetDistanceM: 3000 },
    startMs: parseLocalTime('07:00'),
    occurrences: [],
    ...options,
  });
}

const listRankedIds = (...args) => rankOverrides(...args).map(({ id }) => id);
const getFirstInputScore = (...args) => rankOverrides(...args).find(({ id }) => id === 0).rankScore;

describe('rankScore', () => {
  test.each([
    [{ meanAqi: 40 }, 1],
    [{ meanAqi: 45 }, 0.88],
    [{ meanAqi: 60 }, 0.7],
    [{ meanAqi: 140 }, 0.5],
    [{ meanAqi: null }, 0.4],
    [{ distanceM: 2700 }, 0.975],
    [{ distanceM: 3300 }, 0.975],
    [{ distanceM: 6000 }, 0.75],
    [{ distanceM: 9000 }, 0.75],
  ])('of %j beside a route with AQI 40 is %d', (overrides, expected) => {
    expect(getFirstInputScore([overrides, { meanAqi: 40 }])).toBeCloseTo(expected, 9);
  });

  test('does not take a null AQI as the lowest', () => {
    expect(getFirstInputScore([{ meanAqi: 80 }, { meanAqi: null }])).toBe(1);
  });

  test('loses 0.075 when half of the activity is outside the window', () => {
    const occurrences = [createOccurrence('07:00', '07:18')];
    expect(getFirstInputScore([{ durationS: 2160 }], { occurrences })).toBeCloseTo(0.925, 9);
  });

  test('never falls when the AQI of the route falls', () => {
    const routeArbitrary = fc.record({
      meanAqi: fc.option(fc.nat(1500).map((tenths) => tenths / 10)),
      distanceM: fc.integer({ min: 500, max: 7000 }),
    });
    assertProperty(
      fc.array(routeArbitrary, { maxLength: 3 }),
      fc.nat(150),
      fc.nat(60),
      (otherRoutes, meanAqi, aqiIncrease) => {
        expect(getFirstInputScore([{ meanAqi }, ...otherRoutes])).toBeGreaterThanOrEqual(
          getFirstInputScore([{ meanAqi: meanAqi + aqiIncrease }, ...otherRoutes]),
        );
      },
    );
  });
});

describe('order', () => {
  test('follows the unrounded mean', () => {
    expect(listRankedIds([{ meanAqi: 40.4 }, { meanAqi: 45 }, { meanAqi: 40.1 }])).toEqual([
      2, 0, 1,
    ]);
  });

  test('keeps the input order of identical routes', () => {
    expect(listRankedIds([{}, {}, {}, {}])).toEqual([0, 1, 2, 3]);
  });

  test('puts the route with less traffic first when the AQI is equal', () => {
    expect(listRankedIds([{ trafficLevels: [0.4] }, { trafficLevels: [0.1] }])).toEqual([1, 0]);
  });

  test('puts a route with data for only its tip below a covered route', () => {
    expect(listRankedIds([{ meanAqi: 20, missingShare: 0.9 }, { meanAqi: 60 }])).toEqual([1, 0]);
  });

  test('follows the known values when no route is covered', () => {
    const routes = [90, 40].map((meanAqi) => ({ meanAqi, missingShare: 0.4 }));
    expect(listRankedIds(routes)).toEqual([1, 0]);
  });

  test('follows the duration, not the distance, for a duration target', () => {
    const routes = [
      { distanceM: 2500, durationS: 2300 },
      { distanceM: 2000, durationS: 1800 },
    ];
    expect(listRankedIds(routes, { target: { targetDurationS: 1800 } })).toEqual([1, 0]);
  });

  test.each([
    [1000, 1099, [0, 1]],
    [1000, 1100, [1, 0]],
    [3000, 3149, [0, 1]],
    [3000, 3150, [1, 0]],
    [20_000, 20_499, [0, 1]],
    [20_000, 20_500, [1, 0]],
  ])(
    'for %i m, of a %i m route and an exact one, is %j',
    (targetDistanceM, distanceM, expected) => {
      const routes = [{ distanceM }, { distanceM: targetDistanceM }];
      expect(listRankedIds(routes, { target: { targetDistanceM } })).toEqual(expected);
    },
  );

  test('never lets a length difference under 5 % outweigh cleaner air', () => {
    const distanceArbitrary = fc.integer({ min: 2400, max: 3600 });
    const occurrences = [createOccurrence('07:00', '07:30')];
    assertProperty(
      distanceArbitrary,
      fc.integer({ min: -145, max: 145 }),
      fc.array(fc.record({ distanceM: distanceArbitrary }), { maxLength: 2 }),
      (distanceM, differenceM, otherRoutes) => {
        const cleanerRoute = { meanAqi: 39.99, distanceM: distanceM + differenceM };
        const ids = listRankedIds([{ distanceM }, cleanerRoute, ...otherRoutes], { occurrences });
        expect(ids.indexOf(1)).toBeLessThan(ids.indexOf(0));
      },
    );
  });
});

describe('green override', () => {
  const leader = { meanAqi: 42, distanceM: 3000, greenShare: 0.1 };
  const candidate = { meanAqi: 45, distanceM: 3200, greenShare: 0.4 };

  test.each([
    {},
    { greenShare: 0.3 },
    { meanAqi: 47 },
    { meanAqi: 47.4 },
    { distanceM: 3300 },
    { distanceM: 2700 },
  ])('promotes the candidate with %j', (overrides) => {
    expect(rankOverrides([leader, { ...candidate, ...overrides }])).toMatchObject([
      { id: 1, hasGreenOverride: true },
      { id: 0, hasGreenOverride: false },
    ]);
  });

  test.each([
    { greenShare: 0.299 },
    { meanAqi: 47.5 },
    { meanAqi: null },
    { missingShare: 0.31 },
    { distanceM: 3301 },
    { distanceM: 2699 },
  ])('does not promote the candidate with %j', (overrides) => {
    expect(listRankedIds([leader, { ...candidate, ...overrides }])).toEqual([0, 1]);
  });

  test('applies once, to the best-scoring qualifier', () => {
    const greenest = { ...candidate, meanAqi: 46, greenShare: 0.9 };
    expect(listRankedIds([leader, greenest, candidate])).toEqual([2, 0, 1]);
  });
});
