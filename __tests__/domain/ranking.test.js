import * as fc from 'fast-check';

import { assertProperty, createOccurrence, parseLocalTime } from './fixtures';
import { rankRoutes } from '../../domain/ranking';
import { createRoute } from '../support/builders';

/** Ranks routes for a 3 km target at 07:00. The `id` of each route is its input index. */
function rankOverrides(routeOverrides, occurrences = []) {
  const routes = routeOverrides.map(({ meanAqi = 40, ...overrides }, id) =>
    createRoute({ id, meanAqi, estAqi: meanAqi && Math.round(meanAqi), ...overrides }),
  );
  return rankRoutes({
    routes,
    targetDistanceM: 3000,
    startMs: parseLocalTime('07:00'),
    occurrences,
  });
}

const listRankedIds = (routeOverrides) => rankOverrides(routeOverrides).map(({ id }) => id);
const getFirstInputScore = (...args) => rankOverrides(...args).find(({ id }) => id === 0).rankScore;

describe('rankScore', () => {
  test.each([
    [{ meanAqi: 40 }, 1],
    [{ meanAqi: 40.25 }, 0.997],
    [{ meanAqi: 65 }, 0.7],
    [{ meanAqi: 89 }, 0.412],
    [{ meanAqi: 90 }, 0.4],
    [{ meanAqi: 91 }, 0.4],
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

  test('loses 0.075 when half of the outing is outside the window', () => {
    const occurrences = [createOccurrence('07:00', '07:18')];
    expect(getFirstInputScore([{ durationS: 2160 }], occurrences)).toBeCloseTo(0.925, 9);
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

  test('keeps the input order when 1 AQI point offsets each 144 m, despite floating point', () => {
    assertProperty(fc.integer({ min: 1, max: 20 }), (stepCount) => {
      const routes = [{ meanAqi: 40 + stepCount }, { distanceM: 3000 + 144 * stepCount }];
      expect(listRankedIds(routes)).toEqual([0, 1]);
      expect(listRankedIds(routes.toReversed())).toEqual([0, 1]);
    });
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
