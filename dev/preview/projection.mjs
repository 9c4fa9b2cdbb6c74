// Web Mercator. One world unit is about 1.2 m at the equator.
const WORLD_SIZE = 2 ** 25;
const UNITS_PER_RADIAN = WORLD_SIZE / (2 * Math.PI);
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns `[x, y]` in world units, with y increasing southward. */
export function projectCoordinate({ latitude, longitude }) {
  return [
    longitude * RADIANS_PER_DEGREE * UNITS_PER_RADIAN,
    -Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) * UNITS_PER_RADIAN,
  ];
}

export function unprojectPoint([x, y]) {
  return {
    latitude: Math.atan(Math.sinh(-y / UNITS_PER_RADIAN)) / RADIANS_PER_DEGREE,
    longitude: x / UNITS_PER_RADIAN / RADIANS_PER_DEGREE,
  };
}
