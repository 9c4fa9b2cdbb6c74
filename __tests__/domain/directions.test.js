import * as fc from 'fast-check';
import isEqual from 'lodash/isEqual';

import { assertProperty } from './fixtures';
import { createDirectionsUrl, listMapsApps } from '../../domain/directions';
import { createPosition, createRoute, START } from '../support/builders';

const SQUARE = [
  [10, 20],
  [10.01, 20],
  [10.01, 20.01],
  [10, 20.01],
  [10, 20],
];
const ROUTES = {
  loop: { routeType: 'loop', polyline: SQUARE },
  outAndBack: { routeType: 'outAndBack', polyline: [SQUARE[0], SQUARE[1], SQUARE[0]] },
  oneWay: { routeType: 'oneWay', polyline: SQUARE.slice(0, 4) },
};

function parseLink(route, mapsApp, userPosition = null) {
  const url = createDirectionsUrl({ route, mapsApp, userPosition });
  const [baseUrl, query] = url.split('?');
  return { url, baseUrl, ...Object.fromEntries(new URLSearchParams(query)) };
}

test.each([
  [{ platform: 'android', osVersion: '15' }, ['google']],
  [{ platform: 'ios', osVersion: '17.7' }, ['appleLegacy']],
  [{ platform: 'ios', osVersion: '18.3.2' }, ['appleLegacy']],
  [{ platform: 'ios', osVersion: '18.4' }, ['apple']],
  [{ platform: 'ios', osVersion: '18.10' }, ['apple']],
  [{ platform: 'ios', osVersion: '26.0', isGoogleMapsInstalled: true }, ['apple', 'google']],
])('listMapsApps of %j is %j', (support, expected) => {
  expect(listMapsApps(support)).toEqual(expected);
});

test('the Apple Maps link has one waypoint parameter for each corner', () => {
  expect(decodeURIComponent(parseLink(ROUTES.oneWay, 'apple').url)).toBe(
    'https://maps.apple.com/directions?source=10.00000,20.00000&waypoint=10.01000,20.00000&waypoint=10.01000,20.01000&destination=10.00000,20.01000&mode=walking',
  );
});

test.each([
  ['loop', '10.01000,20.01000'],
  ['outAndBack', '10.01000,20.00000'],
  ['oneWay', '10.00000,20.01000'],
])('before iOS 18.4, the Apple Maps link of a %s leads to %s', (routeType, daddr) => {
  expect(parseLink(ROUTES[routeType], 'appleLegacy')).toMatchObject({
    baseUrl: 'https://maps.apple.com/',
    saddr: '10.00000,20.00000',
    daddr,
  });
});

describe.each([
  ['apple', 'source'],
  ['appleLegacy', 'saddr'],
  ['google', 'origin'],
])('the %s link', (mapsApp, originName) => {
  test('has no origin when the user is 99 m from the start', () => {
    const link = parseLink(createRoute(), mapsApp, createPosition({ northM: 99 }));
    expect(link).not.toHaveProperty(originName);
  });

  test('has an origin when the user is 101 m from the start', () => {
    const link = parseLink(createRoute(), mapsApp, createPosition({ northM: 101 }));
    expect(link).toHaveProperty(originName, '-34.91000,-56.15000');
  });
});

test.each([
  ['loop', '10.01000,20.00000|10.01000,20.01000|10.00000,20.01000'],
  ['outAndBack', '10.01000,20.00000'],
  ['oneWay', '10.01000,20.00000|10.01000,20.01000'],
])('the Google Maps link of a %s has its corners as waypoints', (routeType, waypoints) => {
  expect(parseLink(ROUTES[routeType], 'google')).toMatchObject({
    baseUrl: 'https://www.google.com/maps/dir/',
    origin: '10.00000,20.00000',
    waypoints,
  });
});

test('the Google Maps link of a straight route has no waypoints parameter', () => {
  const route = { routeType: 'oneWay', polyline: SQUARE.slice(0, 2) };
  expect(parseLink(route, 'google')).not.toHaveProperty('waypoints');
});

test('the Google Maps link of a loop that passes its start 50 m before its end has a length', () => {
  const { polyline } = createRoute({ distanceM: 1000 });
  const spur = createRoute({ routeType: 'outAndBack', distanceM: 50, bearingDeg: 180 }).polyline;
  const link = parseLink({ routeType: 'loop', polyline: [...polyline, ...spur] }, 'google');
  expect(link.destination).not.toBe(link.origin);
});

describe('the link of any route', () => {
  /** A random walk on a square lattice, which can pass through its own start. */
  function createLatticeRoute({ routeType, stepM, steps }) {
    const offset = { northM: 0, eastM: 0 };
    const positions = steps.map(([axis, sign]) => {
      offset[axis] += sign * stepM;
      return createPosition(offset);
    });
    const returnPositions = {
      oneWay: [],
      loop: [START],
      outAndBack: [...positions.toReversed().slice(1), START],
    };
    const polyline = [START, ...positions, ...returnPositions[routeType]].map(({ lat, lon }) => [
      lat,
      lon,
    ]);
    return { routeType, polyline };
  }

  const stepArbitrary = fc.tuple(fc.constantFrom('northM', 'eastM'), fc.constantFrom(1, -1));
  const routeArbitrary = fc
    .record({
      routeType: fc.constantFrom('loop', 'outAndBack', 'oneWay'),
      stepM: fc.constantFrom(50, 200),
      steps: fc.oneof(
        fc.array(stepArbitrary, { minLength: 4, maxLength: 10 }),
        fc.array(stepArbitrary, { minLength: 100, maxLength: 300 }),
      ),
    })
    .map(createLatticeRoute)
    .filter(
      ({ routeType, polyline }) => routeType !== 'oneWay' || !isEqual(polyline[0], polyline.at(-1)),
    );

  test('never has a destination equal to its origin', () => {
    assertProperty(routeArbitrary, (route) => {
      const { saddr, daddr } = parseLink(route, 'appleLegacy');
      const { origin, destination } = parseLink(route, 'google');
      expect(daddr).not.toBe(saddr);
      expect(destination).not.toBe(origin);
    });
  });

  test('asks for walking directions', () => {
    assertProperty(routeArbitrary, (route) => {
      expect(parseLink(route, 'appleLegacy').dirflg).toBe('w');
      expect(parseLink(route, 'google').travelmode).toBe('walking');
    });
  });

  test('has at most 8 waypoints', () => {
    assertProperty(routeArbitrary, (route) => {
      const { waypoints = '' } = parseLink(route, 'google');
      expect(waypoints.split('|').length).toBeLessThanOrEqual(8);
    });
  });

  test('has under 2,048 characters', () => {
    assertProperty(routeArbitrary, (route) => {
      expect(parseLink(route, 'google').url.length).toBeLessThan(2048);
    });
  });
});
