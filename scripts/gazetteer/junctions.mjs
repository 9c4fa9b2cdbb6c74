import { isRoundabout } from './searchableTags.mjs';

/** Point keys repeat after this many microdegrees in each direction, far more than a tile. */
const POINT_KEY_PERIOD = 2 ** 24;

function getPointKey([lon, lat]) {
  const row = Math.round((lat + 90) * 1e6) % POINT_KEY_PERIOD;
  const column = Math.round((lon + 180) * 1e6) % POINT_KEY_PERIOD;
  return row * POINT_KEY_PERIOD + column;
}

const createJunction = ([lon, lat]) => ({ lat, lon, streets: [] });

/** Maps all points of each roundabout, which can consist of several ways, to one junction. */
function indexRoundabouts(roundabouts) {
  const ringsByKey = new Map();
  for (const { line } of roundabouts) {
    const connectedRings = new Set(line.map((point) => ringsByKey.get(getPointKey(point))));
    const points = [...line, ...[...connectedRings].flatMap((ring) => ring?.points ?? [])];
    const ring = { points, junction: createJunction(points[0]) };
    for (const point of points) ringsByKey.set(getPointKey(point), ring);
  }
  return new Map([...ringsByKey].map(([key, { junction }]) => [key, junction]));
}

/**
 * Returns `{ lat, lon, streets }` for each point or roundabout at which `streets` with different
 * names meet. A bridge shares no point with the street below it, so it makes no junction.
 */
export function findJunctions(streets, features) {
  const junctionsByKey = indexRoundabouts(
    features.filter(({ line, tags }) => line && isRoundabout(tags)),
  );
  for (const street of streets) {
    for (const point of street.line) {
      const key = getPointKey(point);
      if (!junctionsByKey.has(key)) junctionsByKey.set(key, createJunction(point));
      junctionsByKey.get(key).streets.push(street);
    }
  }
  const hasTwoNames = (junction) =>
    junction.streets.some(({ tags }) => tags.name !== junction.streets[0].tags.name);
  return [...new Set([...junctionsByKey.values()].filter(hasTwoNames))];
}
