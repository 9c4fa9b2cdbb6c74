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
const CANDIDATE_CITY_COUNT = 10;
const SMALL_PLACE_TYPES = new Set(['hamlet', 'neighbourhood']);
const SUBURB_CELL_DEG = 0.001;
const CITY_CELL_DEG = 0.005;

/** Memoizes a function of a position, so that all positions in one grid cell share a result. */
function memoizeByCell(cellSizeDeg, getValue) {
  return memoize(getValue, ({ lat, lon }) =>
    [Math.round(lat / cellSizeDeg), Math.round(lon / cellSizeDeg)].join(),
  );
}

/** A hamlet or a neighbourhood extends about half as far as a village or a suburb. */
const getScaledDistance = ({ point, distanceM }) =>
  SMALL_PLACE_TYPES.has(point.tags.place) ? 2 * distanceM : distanceM;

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
  const findCities = memoizeByCell(CITY_CELL_DEG, (position) =>
    findSurroundingCities(position).slice(0, CANDIDATE_CITY_COUNT),
  );

  return memoizeByCell(SUBURB_CELL_DEG, (position) => {
    const suburbs = sort(findSuburbs(position, SUBURB_RADIUS_M), getScaledDistance);
    const suburbNames = suburbs.map(({ point }) => point.tags.name);
    const postalCityName = findAddresses(position, ADDRESS_RADIUS_M)[0]?.point.tags['addr:city'];
    const cities = sort(findCities(position), ({ name }) => name !== postalCityName);
    return {
      suburbNames: [...new Set(suburbNames)].slice(0, SUBURB_COUNT),
      cities: cities.slice(0, CITY_COUNT),
    };
  });
}
