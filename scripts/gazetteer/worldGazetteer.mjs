import { greatest, group, least, rollup } from 'd3-array';
import memoize from 'lodash/memoize.js';

import { PLACE_KINDS } from '../../functions/regions/gazetteer/Gazetteer.js';
import {
  getDistanceM,
  getRelativeDistance,
} from '../../functions/regions/gazetteer/placeGeometry.js';
import { getAdministrativeArea, listEnclosingNames } from './administrativeAreas.mjs';
import { encodePlaces } from './encodePlaces.mjs';
import { getPopulationImportance } from './featureImportance.mjs';
import { getAliasKey, listCityAliases, loadCities } from './worldCities.mjs';

const MIN_METROPOLIS_IMPORTANCE = getPopulationImportance(200_000);
const MAX_METROPOLIS_RADIUS_M = 40_000;

const findLargest = (cities) => greatest(cities, ({ importance }) => importance);

const isSuburbOf = (city, metropolis) =>
  metropolis.importance > city.importance &&
  getRelativeDistance(city, metropolis) <= 1 &&
  getDistanceM(city, metropolis) <= MAX_METROPOLIS_RADIUS_M;

/** @param {object[]} metropolises The larger cities that `city` is a suburb of. */
function createSurroundings(city, metropolises) {
  const { stateName, codesAndCountryNames } = getAdministrativeArea(city.areaCode);
  const parentCity =
    city.isDistrict && least(metropolises, (metropolis) => getRelativeDistance(city, metropolis));
  const describingNames = parentCity
    ? [parentCity.name, ...listEnclosingNames(parentCity)]
    : listEnclosingNames(city);
  const metropolisNames = metropolises.flatMap((metropolis) => [
    metropolis.name,
    ...listCityAliases(metropolis),
  ]);
  return {
    description: [...new Set(describingNames)].join(', '),
    areaCode: city.areaCode,
    enclosing: [...metropolisNames, stateName, ...codesAndCountryNames].filter(Boolean),
  };
}

/** Returns the surroundings that a state's towns share, apart from its seat and its suburbs. */
const getStateSurroundings = memoize((areaCode) =>
  createSurroundings({ areaCode, isSeat: false }, []),
);

/** @returns {import('./encodePlaces.mjs').GazetteerPlace} */
function createCityPlace(city, aliases, metropolises) {
  const { name, areaCode, importance, isCapital, isSeat, isDistrict, lat, lon } = city;
  return {
    name,
    // A country's name finds its capital.
    aliases: isCapital ? [...aliases, getAdministrativeArea(areaCode).countryName] : aliases,
    kind: isDistrict ? PLACE_KINDS.district : PLACE_KINDS.town,
    importance,
    surroundings:
      isSeat || metropolises.length > 0
        ? createSurroundings(city, metropolises)
        : getStateSurroundings(areaCode),
    lat,
    lon,
  };
}

/** Returns the gazetteer of the world's cities, which does not depend on any extract. */
export function compileWorldGazetteer() {
  const cities = loadCities();
  const metropolisesByArea = group(
    cities.filter((city) => !city.isDistrict && city.importance >= MIN_METROPOLIS_IMPORTANCE),
    ({ areaCode }) => areaCode,
  );
  const namesakes = cities.filter((city) => listCityAliases(city).length > 0);
  const aliasedCities = new Set(rollup(namesakes, findLargest, getAliasKey).values());

  return encodePlaces(
    cities.map((city) => {
      const aliases = aliasedCities.has(city) ? listCityAliases(city) : [];
      const stateMetropolises = metropolisesByArea.get(city.areaCode) ?? [];
      const metropolises = stateMetropolises.filter((metropolis) => isSuburbOf(city, metropolis));
      return createCityPlace(city, aliases, metropolises);
    }),
  );
}
