import {
  createAqiGridParams,
  createRouteParams,
  DEFAULT_REQUEST,
  findNearbyRegion,
  getDestinationError,
} from '../../domain/routeRequest';
import { createPosition, START } from '../support/builders';

const place = { id: 'home', name: 'Home', lat: -34.912345, lon: -56.156789 };
const SPEED_MPS_BY_MODE = { walk: 1, jog: 3 };

test.each([
  [99, 'tooNear'],
  [101, null],
  [14_990, null],
  [15_010, 'tooFar'],
])('getDestinationError at %i m is %s', (northM, expected) => {
  expect(getDestinationError(START, createPosition({ northM }))).toBe(expected);
});

test.each([
  [49_900, true],
  [50_100, false],
])('findNearbyRegion at %i m returns the region: %s', (northM, isNearby) => {
  const region = createPosition({ northM });
  expect(findNearbyRegion(START, region)).toBe(isNearby ? region : null);
});

test.each([
  [{ targetDistanceM: 3000 }, { targetDistanceM: 3000 }],
  [{ targetDurationS: 1800 }, { targetDurationS: 1800 }],
  [
    { targetDistanceM: 3000, destination: { name: 'Work', lat: -34.900049, lon: -56.200051 } },
    { destination: { lat: -34.9, lon: -56.2001 } },
  ],
])('createRouteParams for %j has 4 decimals and no name or identifier', (target, expected) => {
  const options = {
    mode: 'jog',
    loop: false,
    avoidStairs: true,
    avoidHills: true,
    preferLit: true,
    variationIndex: 3,
  };
  expect(createRouteParams(place, { ...options, ...target }, SPEED_MPS_BY_MODE)).toStrictEqual({
    lat: -34.9123,
    lon: -56.1568,
    speedMps: 3,
    ...options,
    ...expected,
  });
});

test.each([
  [{ targetDurationS: 600, speedMps: 0.5 }, 1000],
  [{ targetDurationS: 12_000, speedMps: 5 }, 6000],
])('createRouteParams clamps %j to a routable %i s', ({ targetDurationS, speedMps }, expected) => {
  const params = createRouteParams(place, { mode: 'walk', targetDurationS }, { walk: speedMps });
  expect(params.targetDurationS).toBe(expected);
});

describe('createAqiGridParams', () => {
  test('has 3 decimals and no name or identifier', () => {
    expect(createAqiGridParams(place, DEFAULT_REQUEST, SPEED_MPS_BY_MODE)).toStrictEqual({
      lat: -34.912,
      lon: -56.157,
      hours: 48,
      radiusM: 2000,
    });
  });

  test.each([
    [{ loop: true, targetDistanceM: 10_000 }, 5500],
    [{ loop: false, targetDistanceM: 3000 }, 3500],
    [{ loop: false, targetDurationS: 3600 }, 11_500],
    [{ loop: false, targetDistanceM: 30_000 }, 30_000],
    [{ loop: false, destination: createPosition({ northM: 1900 }) }, 3500],
  ])('covers a jog of %j with radiusM %i', (request, expected) => {
    const params = createAqiGridParams(START, { mode: 'jog', ...request }, SPEED_MPS_BY_MODE);
    expect(params.radiusM).toBe(expected);
  });
});
