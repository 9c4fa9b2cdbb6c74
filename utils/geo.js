import CheapRuler from 'cheap-ruler';
import round from 'lodash/round';

/** Returns a ruler in metres that is accurate near `lat`. It takes `[lon, lat]` pairs. */
export function createRuler(lat) {
  return new CheapRuler(lat, 'meters');
}

/** Returns the distance between two `{ lat, lon }` positions; accurate up to about 500 km. */
export function getDistanceM(from, to) {
  return createRuler((from.lat + to.lat) / 2).distance([from.lon, from.lat], [to.lon, to.lat]);
}

/** Returns the bearing between two `{ lat, lon }` positions, clockwise from north, 0–360. */
export function getBearingDeg(from, to) {
  return (createRuler(from.lat).bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
}

/** Returns the south-west and north-east `[lat, lon]` corners of a square around a position. */
export function getBoundingCorners({ lat, lon }, radiusM) {
  const [west, south, east, north] = createRuler(lat).bufferPoint([lon, lat], radiusM);
  return [
    [south, west],
    [north, east],
  ];
}

export function roundPosition({ lat, lon }, decimalCount) {
  return { lat: round(lat, decimalCount), lon: round(lon, decimalCount) };
}

/** Converts a polyline's `[lat, lon]` point to a `{ lat, lon }` position. */
export function toPosition([lat, lon]) {
  return { lat, lon };
}

/** Converts a `{ lat, lon }` position to react-native-maps's `{ latitude, longitude }`. */
export function toMapCoordinate({ lat, lon }) {
  return { latitude: lat, longitude: lon };
}

/** Converts a polyline of `[lat, lon]` points to react-native-maps's coordinates. */
export function toMapCoordinates(polyline) {
  return polyline.map(([latitude, longitude]) => ({ latitude, longitude }));
}

/** Returns a react-native-maps region about 2 km across, centred on a `{ lat, lon }` position. */
export function toMapRegion(position) {
  return { ...toMapCoordinate(position), latitudeDelta: 0.02, longitudeDelta: 0.02 };
}
