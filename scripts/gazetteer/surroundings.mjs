import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';

import { getDistanceM } from '../../functions/regions/gazetteer/placeGeometry.js';
import { getAdministrativeArea, listEnclosingNames } from './administrativeAreas.mjs';
import { isSettlement, isTown } from './featureImportance.mjs';
import { createNearestFinder, getCellKey } from './spatialLookup.mjs';
import { createTownFinder } from './towns.mjs';

const SUBURB_RADIUS_M = 2500;
const CANDIDATE_SUBURB_COUNT = 12;
const ADJACENT_SUBURB_COUNT = 3;
const SUBURB_CELL_DEG = 0.001;
/** These extend about half as far as a village or a suburb. */
const SMALL_PLACE_TYPES = new Set(['hamlet', 'neighbourhood']);

/**
 * @typedef {object} Locality
 * @property {string} key Equal for the positions of one suburb of one town.
 * @property {string} [suburbName] The nearest mapped settlement that belongs to the town.
 * @property {string[]} adjacentNames The next nearest ones.
 * @property {import('./towns.mjs').Town} town
 * @property {boolean} isInTown
 * @property {string} [largerTownName] A larger town whose outskirts contain the position.
 */

/** Returns `findLocality({ lat, lon })` for the tile around `center`. */
export function createLocalityFinder({ features, center, worldGazetteer }) {
  const findTowns = createTownFinder({ features, center, worldGazetteer });
  const findSuburbs = createNearestFinder(
    features.filter(({ tags }) => tags.name && isSettlement(tags) && tags.place !== 'city'),
  );

  function findLocality(position) {
    const { town, isInTown, largerTownName } = findTowns(position);
    const suburbs = sortBy(
      findSuburbs(position, { maxCount: CANDIDATE_SUBURB_COUNT, radiusM: SUBURB_RADIUS_M }),
      (suburb) =>
        getDistanceM(position, suburb) * (SMALL_PLACE_TYPES.has(suburb.tags.place) ? 2 : 1),
    ).filter((suburb) => !isInTown || findTowns(suburb).town.name === town.name);
    const [suburbName, ...otherNames] = new Set(suburbs.map(({ tags }) => tags.name));
    const adjacentNames = otherNames.slice(0, ADJACENT_SUBURB_COUNT);

    const key = [suburbName, town.name, isInTown].join();
    return { key, suburbName, adjacentNames, town, isInTown, largerTownName };
  }
  return memoize(findLocality, (position) => getCellKey(position, SUBURB_CELL_DEG));
}

/** Joins the first two distinct names, smallest area first. */
const createDescription = (names) => [...new Set(names.filter(Boolean))].slice(0, 2).join(', ');

/**
 * Returns the surroundings of a street or a landmark. Its state is only an outer area: many states
 * are named after a town, and "Artigas 1234, Salto" means the town.
 * @param {Locality} locality
 * @param {string[]} postalAreas
 * @returns {import('./encodePlaces.mjs').Surroundings}
 */
export function getFeatureSurroundings(locality, postalAreas) {
  const { suburbName, adjacentNames, town, isInTown, largerTownName } = locality;
  const { stateName, codesAndCountryNames } = getAdministrativeArea(town.areaCode);
  const townNames = [town.name, ...town.aliases];
  const localNames = isInTown ? [suburbName, town.name] : [suburbName ?? `Near ${town.name}`];
  return {
    description: createDescription([...localNames, ...listEnclosingNames(town)]),
    areaCode: town.areaCode,
    enclosing: [
      suburbName,
      ...(isInTown ? townNames : []),
      ...postalAreas,
      ...codesAndCountryNames,
    ].filter(Boolean),
    adjacent: [...adjacentNames, ...townNames],
    outer: [largerTownName, stateName].filter(Boolean),
  };
}

/**
 * Returns the surroundings of the settlement with `tags`.
 * @param {Locality} locality
 * @returns {import('./encodePlaces.mjs').Surroundings}
 */
export function getSettlementSurroundings({ town, isInTown, largerTownName }, tags) {
  const { stateName, codesAndCountryNames } = getAdministrativeArea(town.areaCode);
  const isPartOfTown = isInTown && town.name !== tags.name;
  const townNames = [town.name, ...town.aliases];
  return {
    description: createDescription([isPartOfTown && town.name, ...listEnclosingNames(town)]),
    areaCode: town.areaCode,
    enclosing: [...(isInTown ? townNames : []), stateName, ...codesAndCountryNames].filter(Boolean),
    adjacent: isTown(tags) ? [] : townNames,
    outer: [largerTownName].filter(Boolean),
  };
}
