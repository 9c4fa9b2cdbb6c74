// Importance is on the scale of log10(population), so that map features rank among world cities.

const SETTLEMENT_IMPORTANCES = new Map([
  ['city', 5],
  ['borough', 4.9],
  ['suburb', 4.8],
  ['quarter', 4.7],
  ['neighbourhood', 4.6],
  ['town', 4.5],
  ['village', 4.2],
  ['hamlet', 3.8],
]);

const STREET_IMPORTANCES = new Map([
  ['trunk', 3.9],
  ['primary', 3.9],
  ['secondary', 3.7],
  ['pedestrian', 3.6],
  ['tertiary', 3.5],
  ['residential', 3.2],
  ['living_street', 3.2],
  ['unclassified', 3.2],
  ['cycleway', 3],
  ['footway', 3],
  ['path', 3],
  ['bridleway', 2.8],
  ['steps', 2.8],
  ['track', 2.8],
  ['service', 2.8],
]);

/** `[key, values, importance]`, where '*' is any value. The first rule that matches applies. */
const LANDMARK_RULES = [
  ['leisure', 'park nature_reserve', 3.7],
  ['natural', 'beach', 3.7],
  ['railway', 'station', 3.7],
  ['amenity', 'bus_station', 3.7],
  ['boundary', 'national_park protected_area', 3.5],
  ['landuse', 'recreation_ground village_green', 3.5],
  ['highway', 'pedestrian', 3.5],
  ['place', 'square island', 3.5],
  ['tourism', 'attraction zoo aquarium theme_park', 3.5],
  ['railway', 'halt', 3.4],
  ['amenity', 'university hospital ferry_terminal marketplace townhall', 3.3],
  ['aeroway', 'aerodrome', 3.3],
  ['historic', 'castle fort', 3.3],
  ['leisure', 'stadium garden common marina', 3.3],
  ['man_made', 'bridge lighthouse pier tower', 3.3],
  ['natural', 'peak water wood cape', 3.3],
  ['shop', 'mall', 3.3],
  ['tourism', 'museum viewpoint', 3.3],
  ['landuse', 'forest grass meadow cemetery residential retail', 3],
  ['place', 'locality islet', 3],
  ['amenity', 'college school library theatre place_of_worship community_centre', 2.7],
  ['tourism', 'hotel hostel motel camp_site', 2.5],
  ['leisure', '*', 2.5],
  ['historic', '*', 2.3],
  ['building', '*', 2],
  ['amenity', 'cafe restaurant pub bar cinema', 1.5],
  ['shop', 'supermarket', 1.5],
].map(([key, values, importance]) => ({ key, values: new Set(values.split(' ')), importance }));

export const LANDMARK_TAG_KEYS = LANDMARK_RULES.map(({ key }) => key);

const TOWN_PLACE_TYPES = new Set(['city', 'town', 'village']);
const MIN_POPULATION = 100;
const MAX_POPULATION = 1e8;
const WIKIPEDIA_BONUS = 0.4;
const MAX_SIZE_BONUS = 0.4;
const FULL_BONUS_SIZE_M = 2000;

/** Returns the bonus that ranks the larger of two namesakes first. */
export const getSizeBonus = (sizeM) =>
  MAX_SIZE_BONUS * Math.sqrt(Math.min(sizeM / FULL_BONUS_SIZE_M, 1));

export const getPopulationImportance = (population) =>
  Math.log10(Math.min(Math.max(population, MIN_POPULATION), MAX_POPULATION));

/** Ranks a street or a landmark of a small town below its namesake in a city of a million. */
export const getSmallTownPenalty = ({ importance }) => Math.max(6 - importance, 0) / 4;

/** A code on a single feature, which may be a mapping error, ranks far below a well-used one. */
export const getPostalCodeImportance = (featureCount) => 3.6 + Math.log10(featureCount) / 2;

export const hasStreetTags = (tags) => STREET_IMPORTANCES.has(tags.highway);
export const getStreetImportance = (tags) => STREET_IMPORTANCES.get(tags.highway);

export const isSettlement = (tags) => SETTLEMENT_IMPORTANCES.has(tags.place);
export const isTown = (tags) => TOWN_PLACE_TYPES.has(tags.place);

const findLandmarkRule = (tags) =>
  LANDMARK_RULES.find(({ key, values }) => tags[key] && (values.has('*') || values.has(tags[key])));

export const hasLandmarkTags = (tags) => isSettlement(tags) || Boolean(findLandmarkRule(tags));

/** Returns the importance of a feature that passes `hasLandmarkTags`. */
export function getLandmarkImportance({ tags, sizeM }) {
  if (isSettlement(tags)) {
    const populationImportance = getPopulationImportance(Number(tags.population) || 0);
    return Math.max(SETTLEMENT_IMPORTANCES.get(tags.place), populationImportance);
  }
  const { importance } = findLandmarkRule(tags);
  return importance + getSizeBonus(sizeM) + (tags.wikipedia ? WIKIPEDIA_BONUS : 0);
}
