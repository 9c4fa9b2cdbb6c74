import { getDistanceM, toPosition } from '../../utils/geo';
import {
  findFarthestPoint,
  getCompassDirection,
  getPointAtOffset,
  measurePolyline,
  slicePath,
} from '../../utils/polyline';
import { createPosition, createRoute } from '../support/builders';

const { polyline } = createRoute({ distanceM: 400 });
const path = measurePolyline(polyline);

test('measurePolyline gives the offset of each point', () => {
  expect(path.offsetsM.map(Math.round)).toEqual([0, 100, 200, 300, 400]);
});

test.each([
  [-10, { northM: 0 }],
  [40, { northM: 40 }],
  [100, { northM: 100 }],
  [130, { northM: 100, eastM: 30 }],
  [450, { northM: 0 }],
])('getPointAtOffset at %i m of a 400 m square is at %j', (offsetM, expected) => {
  const position = toPosition(getPointAtOffset(path, offsetM));
  expect(getDistanceM(position, createPosition(expected))).toBeCloseTo(0);
});

test('getPointAtOffset accepts a zero-length edge', () => {
  const point = [1, 2];
  expect(getPointAtOffset(measurePolyline([point, point]), 0)).toEqual([1, 2]);
});

test('slicePath keeps the points between its interpolated ends', () => {
  expect(measurePolyline(slicePath(path, 60, 230)).offsetsM.map(Math.round)).toEqual([
    0, 40, 140, 170,
  ]);
});

test('findFarthestPoint of a square is the opposite corner', () => {
  expect(findFarthestPoint(polyline)).toBe(polyline[2]);
});

test.each([
  [22, 'north'],
  [23, 'northEast'],
  [180, 'south'],
  [337, 'northWest'],
  [338, 'north'],
])('getCompassDirection at %i° is %s', (bearingDeg, expected) => {
  expect(getCompassDirection(createRoute({ routeType: 'outAndBack', bearingDeg }).polyline)).toBe(
    expected,
  );
});
