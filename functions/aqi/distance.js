import CheapRuler from 'cheap-ruler';

/** The shortest degree of latitude on the WGS 84 ellipsoid. */
export const MIN_METERS_PER_DEGREE = 110_574;

/** Returns a function for the distance from `position` to `{ lat, lon }`, across ±180° too. */
export function createDistanceMeasurer(position) {
  const ruler = new CheapRuler(position.lat, 'meters');
  const origin = [position.lon, position.lat];
  return ({ lat, lon }) => ruler.distance(origin, [lon, lat]);
}
