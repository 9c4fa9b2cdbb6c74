import CheapRuler from 'cheap-ruler';
import { least, sort } from 'd3-array';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';

import { isSettlement } from './featureImportance.mjs';
import { createPointIndex } from './pointIndex.mjs';
import { getUrbanRadiusM, loadCities } from './worldPlaces.mjs';

const SUBURB_RADIUS_M = 2500;
const CITY_RADIUS_M = 50_000;
const ADDRESS_RADIUS_M = 600;
const SUBURB_COUNT = 4;
const CITY_COUNT = 2;
/** Positions in one cell of about 100 m share a lookup. */
const CELLS_PER_DEGREE = 1000;

const listWholeCities = once(() => loadCities().filter(({ isSection }) => !isSection));
const getCityIndex = once(() => createPointIndex(listWholeCities()));

/** Returns the world cities around `position`, the likeliest to contain it first; never empty. */
export function findSurroundingCities(position) {
  const nearbyCities = sort(
    getCityIndex()(position, CITY_RADIUS_M),
    ({ point, distanceM }) => distanceM / getUrbanRadiusM(point),
  ).map(({ point }) => point);
  if (nearbyCities.length > 0) return nearbyCities;

  const ruler = new CheapRuler(position.lat);
  const origin = [position.lon, position.lat];
  return [least(listWholeCities(), ({ lat, lon }) => ruler.distance(origin, [lon, lat]))];
}

/**
 * Returns `findLocality({ lat, lon })`, which gives the `suburbNames` and `cities` around a
 * position, each with the likeliest first. Many extracts have no boundaries, so the choice is by
 * distance, corrected by the `addr:city` tag of the nearest feature that has one.
 * @param {import('./osmFeatures.mjs').OsmFeature[]} features
 */
export function createLocalityFinder(features) {
  const namedFeatures = features.filter(({ tags }) => tags.name);
  const findSuburbs = createPointIndex(
    namedFeatures.filter((feature) => isSettlement(feature) && feature.tags.place !== 'city'),
  );
  const findAddresses = createPointIndex(namedFeatures.filter(({ tags }) => tags['addr:city']));

  function findLocality(position) {
    const suburbNames = findSuburbs(position, SUBURB_RADIUS_M).map(({ point }) => point.tags.name);
    const postalCityName = findAddresses(position, ADDRESS_RADIUS_M)[0]?.point.tags['addr:city'];
    const cities = sort(findSurroundingCities(position), ({ name }) => name !== postalCityName);
    return {
      suburbNames: [...new Set(suburbNames)].slice(0, SUBURB_COUNT),
      cities: cities.slice(0, CITY_COUNT),
    };
  }

  return memoize(findLocality, ({ lat, lon }) =>
    [lat, lon].map((degrees) => Math.round(degrees * CELLS_PER_DEGREE)).join(),
  );
}
