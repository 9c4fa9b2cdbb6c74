import { isSettlementKind } from '../regions/gazetteer/Gazetteer.js';
import { getDistanceM, getUrbanRadiusM } from '../regions/gazetteer/placeGeometry.js';

const MAPPED_PLACE_RADIUS_M = 600;
const CANDIDATE_CITY_COUNT = 40;
const MIN_CITY_RADIUS_M = 1500;
const MAX_NEAR_DISTANCE_M = 30_000;

/** Returns the place's name and the smallest area around it. */
const getLabel = ({ name, description }) => `${name}, ${description.split(', ')[0]}`;

function listNearestPlaces(gazetteer, position, options) {
  return gazetteer.findNearestPlaces(position, options).map((placeIndex) => {
    const place = gazetteer.getPlace(placeIndex);
    return { ...place, distanceM: getDistanceM(position, place) };
  });
}

async function describeByTiles(store, position) {
  const options = { maxCount: 1, radiusM: MAPPED_PLACE_RADIUS_M };
  const [place] = (await store.loadTilesAround(position))
    .flatMap((gazetteer) => listNearestPlaces(gazetteer, position, options))
    .sort((left, right) => left.distanceM - right.distanceM);
  if (!place) return null;
  return isSettlementKind(place.kind) ? getLabel(place) : place.description;
}

function describeByWorld(worldGazetteer, position) {
  const cities = listNearestPlaces(worldGazetteer, position, { maxCount: CANDIDATE_CITY_COUNT });
  const enclosingCity = cities.find(
    ({ distanceM, importance }) =>
      distanceM <=
      Math.min(Math.max(getUrbanRadiusM(importance), MIN_CITY_RADIUS_M), MAX_NEAR_DISTANCE_M),
  );
  if (enclosingCity) return getLabel(enclosingCity);

  const [{ name, description, distanceM }] = cities;
  if (distanceM <= MAX_NEAR_DISTANCE_M) return `Near ${getLabel({ name, description })}`;
  const roundedDistanceKm = Math.round(distanceM / 10_000) * 10;
  return `${roundedDistanceKm} km from ${name}, ${description.split(', ').at(-1)}`;
}

/**
 * Resolves to the locality of any position on Earth, such as "Pocitos, Montevideo": that of the
 * nearest mapped place, else the nearest world city that is large enough to contain the position.
 */
export async function describePosition(store, position) {
  return (
    (await describeByTiles(store, position)) ?? describeByWorld(await store.loadWorld(), position)
  );
}
