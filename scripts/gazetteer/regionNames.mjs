import { PLACE_KINDS } from '../../functions/regions/gazetteer/Gazetteer.js';
import { getNameKey } from '../../functions/regions/gazetteer/tokenize.js';
import { getAdministrativeArea, listEnclosingNames } from './administrativeAreas.mjs';
import { findWorldTowns } from './towns.mjs';

const MIN_REGION_IMPORTANCE = 5;
/** Ranks a region just above the same city in the world gazetteer, which then is its duplicate. */
const REGION_BONUS = 0.02;

/**
 * Returns the place that a region's name finds.
 * @param {{ name: string, lat: number, lon: number }} region
 * @returns {import('./encodePlaces.mjs').GazetteerPlace}
 */
export function createRegionPlace({ name, lat, lon }, worldGazetteer) {
  const isRegionName = (otherName) => getNameKey(otherName) === getNameKey(name);
  const towns = findWorldTowns(worldGazetteer, { lat, lon });
  const sameTown = towns.find((town) => [town.name, ...town.aliases].some(isRegionName));
  const town = sameTown ?? towns[0];
  const { stateName, countryName, codesAndCountryNames } = getAdministrativeArea(town.areaCode);

  const isCountry = !sameTown && codesAndCountryNames.some(isRegionName);
  const enclosingNames = isCountry ? [] : listEnclosingNames({ ...town, name });
  // A region that is a part of a state is also found by the name of that state.
  const stateAliases = enclosingNames.filter((enclosingName) => enclosingName !== countryName);
  return {
    name,
    aliases: sameTown ? [sameTown.name, ...sameTown.aliases] : stateAliases,
    kind: PLACE_KINDS.town,
    importance: Math.max(sameTown ? sameTown.importance + REGION_BONUS : 0, MIN_REGION_IMPORTANCE),
    surroundings: {
      description: enclosingNames.join(', '),
      areaCode: town.areaCode,
      enclosing: [stateName, ...codesAndCountryNames].filter(Boolean),
    },
    lat,
    lon,
  };
}
