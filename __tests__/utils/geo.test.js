import { getBearingDeg, getDistanceM, toMapCoordinates, toMapRegion } from '../../utils/geo';

// The expected values are the lengths of 0.01° on the WGS 84 ellipsoid.
test.each([
  [{ lat: 0, lon: 0 }, { lat: 0.01, lon: 0 }, 1106],
  [{ lat: 0, lon: 0 }, { lat: 0, lon: 0.01 }, 1113],
  [{ lat: 60, lon: 0 }, { lat: 60, lon: 0.01 }, 558],
  [{ lat: 0, lon: 179.995 }, { lat: 0, lon: -179.995 }, 1113],
])('getDistanceM from %j to %j is %i', (from, to, expected) => {
  expect(getDistanceM(from, to)).toBeCloseTo(expected, 0);
});

test.each([
  [{ lat: 1, lon: 0 }, 0],
  [{ lat: 0, lon: 1 }, 90],
  [{ lat: -1, lon: 0 }, 180],
  [{ lat: 0, lon: -1 }, 270],
])('getBearingDeg from the origin to %j is %i', (to, expected) => {
  expect(getBearingDeg({ lat: 0, lon: 0 }, to)).toBeCloseTo(expected);
});

test('toMapCoordinates reads points as [lat, lon]', () => {
  expect(toMapCoordinates([[1, 2]])).toEqual([{ latitude: 1, longitude: 2 }]);
});

test('toMapRegion is centred on the position', () => {
  expect(toMapRegion({ lat: 1, lon: 2 })).toMatchObject({ latitude: 1, longitude: 2 });
});
