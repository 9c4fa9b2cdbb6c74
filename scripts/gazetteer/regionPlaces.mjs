import { group, least, max, mean, sum } from 'd3-array';

import { getAdministrativeArea, getNameKey } from './administrativeAreas.mjs';
import {
  getLandmarkImportance,
  getSizeBonus,
  getStreetImportance,
  isSettlement,
} from './featureImportance.mjs';
import { createLocalityFinder, findSurroundingCities } from './localities.mjs';
import { hasAddress, listAliases, listFeatures } from './osmFeatures.mjs';
import {
  createCityPlace,
  joinDistinctNames,
  listCityAliases,
  listEnclosingNames,
} from './worldPlaces.mjs';

const MIN_REGION_IMPORTANCE = 5;
/** Ranks a region just above the same city in the world gazetteer, which then is its duplicate. */
const REGION_BONUS = 0.01;
/** The importance of a street that only addresses name. */
const UNMAPPED_STREET_IMPORTANCE = 2.8;
const TOWN_PLACE_TYPES = new Set(['city', 'town', 'village']);
/** The word of a landmark's name that people leave out: "Dolores" means Dolores Park. */
const LANDMARK_TYPE_PATTERN =
  /^(?:Parque|Parc|Parco|Playa|Praia|Estación|Terminal|Bahnhof) | (?:Park|Beach|Station|Terminal)$/;
const HOUSE_NUMBER_PATTERN = /^\d{1,6}(?![\d/])/;

function createRegionPlace({ name, lat, lon }, namesakeFeatures) {
  const cities = findSurroundingCities({ lat, lon });
  const sameCity = cities.find((city) => getNameKey(city.name) === getNameKey(name));
  const cityPlace = createCityPlace(sameCity ?? cities[0]);
  return {
    ...cityPlace,
    name,
    aliases: [
      // A region that is not one city is also found by the name of its state.
      ...(sameCity ? cityPlace.aliases : listEnclosingNames(cities[0]).slice(0, 1)),
      ...namesakeFeatures.flatMap(({ tags }) => listAliases(tags)),
    ],
    importance: Math.max(sameCity ? cityPlace.importance + REGION_BONUS : 0, MIN_REGION_IMPORTANCE),
    lat,
    lon,
  };
}

/** Returns the fields that locate a feature; its description is the two smallest enclosing areas. */
function describeFeature({ tags }, { suburbNames, cities }) {
  const [suburbName, ...adjacentSuburbNames] = suburbNames;
  const [city, ...adjacentCities] = cities;
  const enclosingNames = new Set([
    !isSettlement({ tags }) && suburbName,
    !TOWN_PLACE_TYPES.has(tags.place) && city.name,
    ...listEnclosingNames(city),
  ]);
  const describingNames = [...enclosingNames].filter((name) => name && name !== tags.name);
  const { contextNames } = getAdministrativeArea(city.countryCode, city.adminCode);
  return {
    description: joinDistinctNames(describingNames.slice(0, 2)),
    contextNames: [suburbName, city.name, ...listCityAliases(city), ...contextNames].filter(
      Boolean,
    ),
    adjacentNames: [...adjacentSuburbNames, ...adjacentCities.map(({ name }) => name)],
  };
}

function createLandmarkPlace(feature, findLocality) {
  return {
    name: feature.tags.name,
    aliases: [feature.tags.name.replace(LANDMARK_TYPE_PATTERN, ''), ...listAliases(feature.tags)],
    ...describeFeature(feature, findLocality(feature)),
    importance: getLandmarkImportance(feature),
    lat: feature.lat,
    lon: feature.lon,
  };
}

function findCentralFeature(features) {
  const meanLat = mean(features, ({ lat }) => lat);
  const meanLon = mean(features, ({ lon }) => lon);
  return least(features, ({ lat, lon }) => Math.hypot(lat - meanLat, lon - meanLon));
}

function createStreetPlace(parts, findLocality) {
  const ways = parts.filter(({ houseNumber }) => houseNumber === undefined);
  const centralPart = findCentralFeature(ways.length > 0 ? ways : parts);
  const { streetName, lat, lon } = centralPart;
  return {
    name: streetName,
    aliases: ways.flatMap(({ tags }) => listAliases(tags)),
    ...describeFeature({ tags: {} }, findLocality(centralPart)),
    importance:
      (max(ways, getStreetImportance) ?? UNMAPPED_STREET_IMPORTANCE) +
      getSizeBonus(sum(ways, ({ sizeM }) => sizeM)),
    lat,
    lon,
    isStreet: true,
    addresses: parts.filter(({ houseNumber }) => houseNumber !== undefined),
  };
}

/** Returns one place for each street name and suburb, so that a long street has several. */
function listStreetPlaces(features, findLocality) {
  const ways = features
    .filter((feature) => feature.tags.name && getStreetImportance(feature))
    .map((feature) => ({ ...feature, streetName: feature.tags.name }));
  const addresses = features
    .filter(({ tags }) => hasAddress(tags) && HOUSE_NUMBER_PATTERN.test(tags['addr:housenumber']))
    .map(({ tags, lat, lon }) => ({
      streetName: tags['addr:street'],
      houseNumber: parseInt(tags['addr:housenumber'], 10),
      lat,
      lon,
    }));

  const partsByStreet = group([...ways, ...addresses], (part) => {
    const { suburbNames, cities } = findLocality(part);
    return [getNameKey(part.streetName), suburbNames[0] ?? cities[0].name].join();
  });
  return [...partsByStreet.values()].map((parts) => createStreetPlace(parts, findLocality));
}

/**
 * Returns the region itself, then its settlements, landmarks and streets.
 * @returns {import('./encodeGazetteer.mjs').GazetteerPlace[]}
 */
export function listRegionPlaces({ osmData, region }) {
  const features = listFeatures(osmData);
  const findLocality = createLocalityFinder(features);
  const landmarks = features.filter(
    (feature) => feature.tags.name && getLandmarkImportance(feature),
  );
  const isRegionItself = (feature) =>
    isSettlement(feature) && getNameKey(feature.tags.name) === getNameKey(region.name);

  return [
    createRegionPlace(region, landmarks.filter(isRegionItself)),
    ...landmarks
      .filter((feature) => !isRegionItself(feature))
      .map((feature) => createLandmarkPlace(feature, findLocality)),
    ...listStreetPlaces(features, findLocality),
  ];
}
