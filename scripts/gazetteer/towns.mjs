import getTimeZone from '@photostructure/tz-lookup';
import CheapRuler from 'cheap-ruler';
import { least, rollup, sort } from 'd3-array';
import clamp from 'lodash/clamp.js';
import memoize from 'lodash/memoize.js';

import { PLACE_KINDS } from '../../functions/regions/gazetteer/Gazetteer.js';
import {
  getDistanceM,
  getRelativeDistance,
  getUrbanRadiusM,
} from '../../functions/regions/gazetteer/placeGeometry.js';
import { getNameKey } from '../../functions/regions/gazetteer/tokenize.js';
import { getPopulationImportance, isSettlement, isTown } from './featureImportance.mjs';
import { createNearestFinder, getCellKey } from './spatialLookup.mjs';
import { listCityAliases } from './worldCities.mjs';

const CITY_SEARCH_RADIUS_M = 60_000;
const CANDIDATE_CITY_COUNT = 16;
const SAME_TOWN_RADIUS_M = 5000;
const ADDRESS_RADIUS_M = 600;
const ADDRESS_CELL_DEG = 0.002;
/** An `addr:city` that names no known town and is on fewer of a tile's features may be a typo. */
const MIN_ADDRESS_TOWN_COUNT = 20;
const MIN_TOWN_RADIUS_M = 2000;
const MAX_TOWN_RADIUS_M = 40_000;
const BORDER_ERROR_M = 5000;
const OTHER_TIME_ZONE_DISTANCE_FACTOR = 4;
const OUTSKIRTS_RADIUS_FACTOR = 1.5;
/** By `place` tag, for a town that is mapped without a population. */
const DEFAULT_POPULATIONS = { city: 50_000, town: 5000, village: 500 };

/** @typedef {{ name, aliases: string[], areaCode, importance, radiusM, timeZone, lat, lon }} Town */

const createWorldTown = ({ name, areaCode, importance, lat, lon }) => ({
  name,
  aliases: listCityAliases({ name, areaCode }),
  areaCode,
  importance,
  radiusM: getUrbanRadiusM(importance),
  timeZone: getTimeZone(lat, lon),
  lat,
  lon,
});

/**
 * Returns a function from a town to its distance from `position`. A town in another time zone is
 * likely across a border, so it counts as further away, unless it is too near to tell.
 */
function createTownDistanceFunction({ lat, lon }) {
  const ruler = new CheapRuler(lat, 'meters');
  const timeZone = getTimeZone(lat, lon);
  return (town) => {
    const distanceM = ruler.distance([lon, lat], [town.lon, town.lat]);
    const isAcrossBorder = town.timeZone !== timeZone && distanceM > BORDER_ERROR_M;
    return isAcrossBorder ? OTHER_TIME_ZONE_DISTANCE_FACTOR * distanceM : distanceM;
  };
}

/**
 * Returns the world gazetteer's towns around `position`, the likeliest to contain it first. The
 * list is never empty.
 * @returns {Town[]}
 */
export function findWorldTowns(worldGazetteer, position) {
  const isIncluded = (index) => worldGazetteer.arrays.placeKinds[index] === PLACE_KINDS.town;
  const findIndices = (options) =>
    worldGazetteer.findNearestPlaces(position, { ...options, isIncluded });
  const likelyIndices = sort(findIndices({ radiusM: CITY_SEARCH_RADIUS_M }), (index) =>
    getRelativeDistance(position, worldGazetteer.getPlace(index)),
  );
  const indices = new Set([
    ...likelyIndices.slice(0, CANDIDATE_CITY_COUNT),
    ...findIndices({ maxCount: CANDIDATE_CITY_COUNT }),
  ]);
  return [...indices].map((index) => createWorldTown(worldGazetteer.getPlace(index)));
}

/** A town's name can be shorter in one source, as "San José" is for "San José de Mayo". */
function isSameTown(worldTown, tags, distanceM) {
  if (distanceM > Math.max(SAME_TOWN_RADIUS_M, worldTown.radiusM)) return false;
  const listKeys = (names) => names.filter(Boolean).map((name) => `${getNameKey(name)} `);
  const isSameKey = (left, right) =>
    distanceM > MIN_TOWN_RADIUS_M
      ? left === right
      : left.startsWith(right) || right.startsWith(left);
  return listKeys([worldTown.name, ...worldTown.aliases]).some((worldKey) =>
    listKeys([tags.name, tags['name:en']]).some((mappedKey) => isSameKey(worldKey, mappedKey)),
  );
}

/** Returns `worldTowns` and the mapped towns. A town in both sources takes its mapped name. */
function mergeTowns(worldTowns, townFeatures) {
  const towns = new Set(worldTowns);
  for (const { tags, lat, lon } of townFeatures) {
    const getTownDistanceM = createTownDistanceFunction({ lat, lon });
    const sameTown = worldTowns.find((town) => isSameTown(town, tags, getTownDistanceM(town)));
    const population = Number(tags.population) || DEFAULT_POPULATIONS[tags.place];
    const importance = sameTown?.importance ?? getPopulationImportance(population);
    towns.delete(sameTown);
    towns.add({
      name: tags.name,
      aliases: sameTown ? [sameTown.name, ...sameTown.aliases] : [],
      areaCode: (sameTown ?? least(worldTowns, getTownDistanceM)).areaCode,
      timeZone: getTimeZone(lat, lon),
      importance,
      radiusM: getUrbanRadiusM(importance),
      lat,
      lon,
    });
  }
  return [...towns];
}

/** Returns a function from a position to the town that the addresses around it name, if any. */
function createAddressTownFinder(features, towns) {
  const districtKeys = new Set(
    features
      .filter(({ tags }) => tags.name && isSettlement(tags) && !isTown(tags))
      .map(({ tags }) => getNameKey(tags.name)),
  );

  function resolveTown(addresses) {
    const name = addresses[0].tags['addr:city'];
    const nameKey = getNameKey(name);
    const findNearest = (candidates) =>
      least(candidates, (town) => getDistanceM(town, addresses[0]));
    const namesakes = towns.filter((town) =>
      [town.name, ...town.aliases].map(getNameKey).includes(nameKey),
    );
    if (namesakes.length > 0) return findNearest(namesakes);
    if (addresses.length < MIN_ADDRESS_TOWN_COUNT || districtKeys.has(nameKey)) return undefined;
    return { ...findNearest(towns), name, aliases: [] };
  }

  const addresses = features.filter(({ tags }) => tags['addr:city']);
  const townsByTag = rollup(addresses, resolveTown, ({ tags }) => tags['addr:city']);
  const samplesByCell = new Map();
  for (const address of addresses) {
    if (!townsByTag.get(address.tags['addr:city'])) continue;
    samplesByCell.set(getCellKey(address, ADDRESS_CELL_DEG), address);
  }
  const findSamples = createNearestFinder([...samplesByCell.values()]);
  return (position) => {
    const [sample] = findSamples(position, { maxCount: 1, radiusM: ADDRESS_RADIUS_M });
    return townsByTag.get(sample?.tags['addr:city']);
  };
}

/**
 * Returns `findTowns({ lat, lon })` for the tile around `center`. It gives the likeliest `town`,
 * whether the position `isInTown`, and the `largerTownName`. Many extracts have no boundaries, so the
 * choice is by the nearest `addr:city` tag, and else by distance in proportion to each town's size.
 */
export function createTownFinder({ features, center, worldGazetteer }) {
  const townFeatures = features.filter(({ tags }) => tags.name && isTown(tags));
  const towns = mergeTowns(findWorldTowns(worldGazetteer, center), townFeatures);
  const findAddressTown = createAddressTownFinder(features, towns);

  function findTowns(position) {
    const getTownDistanceM = createTownDistanceFunction(position);
    const enclosingTowns = towns.filter(
      (town) =>
        getTownDistanceM(town) <=
        clamp(OUTSKIRTS_RADIUS_FACTOR * town.radiusM, MIN_TOWN_RADIUS_M, MAX_TOWN_RADIUS_M),
    );
    const findLikeliest = (candidates) =>
      least(candidates, (town) => getTownDistanceM(town) / town.radiusM);
    const town = findAddressTown(position) ?? findLikeliest(enclosingTowns);
    if (!town) return { town: least(towns, getTownDistanceM), isInTown: false };
    const largerTowns = enclosingTowns.filter(
      ({ name, importance }) => name !== town.name && importance >= town.importance,
    );
    return { town, isInTown: true, largerTownName: findLikeliest(largerTowns)?.name };
  }
  return memoize(findTowns, (position) => getCellKey(position, ADDRESS_CELL_DEG));
}
