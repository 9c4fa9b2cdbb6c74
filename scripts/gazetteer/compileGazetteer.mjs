import memoize from 'lodash/memoize.js';

import { readCompiledFile } from '../../functions/regions/compiledFile.js';
import {
  Gazetteer,
  GAZETTEER_FORMAT,
  REGION_GAZETTEER_NAME,
} from '../../functions/regions/gazetteer/Gazetteer.js';
import { getCenter } from '../../functions/regions/gazetteer/placeGeometry.js';
import { encodeTokenIndex } from '../../functions/regions/gazetteer/tokenIndex.js';
import { encodePlaces } from './encodePlaces.mjs';
import { listLandmarkPlaces } from './landmarkPlaces.mjs';
import { listPostalCodePlaces } from './postalCodes.mjs';
import { createRegionPlace } from './regionNames.mjs';
import { listStreetPlaces } from './streetPlaces.mjs';
import { createLocalityFinder } from './surroundings.mjs';
import { addTilePostings } from './tilePostings.mjs';

/**
 * @typedef {object} Feature An OpenStreetMap object that passes `isSearchable`, as a point.
 * @property {object} tags
 * @property {number} lat
 * @property {number} lon
 * @property {number} sizeM The diagonal of its bounding box.
 * @property {boolean} isInTile False for a feature that is only near the tile.
 * @property {[number, number][]} [line] The `[lon, lat]` points of a highway.
 */

const readGazetteer = async (filePath) =>
  new Gazetteer(await readCompiledFile(GAZETTEER_FORMAT, filePath));
const readWorldGazetteer = memoize(readGazetteer);

/**
 * Resolves to the gazetteer of one tile, or to null if the tile has no place.
 * @param {{ tile: { bounds: object }, features: Feature[], worldGazetteerPath: string }} options
 * @returns {Promise<Buffer | null>}
 */
export async function compileGazetteerTile({ tile: { bounds }, features, worldGazetteerPath }) {
  if (features.length === 0) return null;
  const worldGazetteer = await readWorldGazetteer(worldGazetteerPath);
  const findLocality = createLocalityFinder({
    features,
    center: getCenter(bounds),
    worldGazetteer,
  });
  const tileFeatures = features.filter(({ isInTile }) => isInTile);
  const places = [
    ...listLandmarkPlaces(tileFeatures, findLocality),
    ...listStreetPlaces({ features, bounds, findLocality }),
    ...listPostalCodePlaces(tileFeatures, findLocality),
  ];
  return places.length > 0 ? encodePlaces(places) : null;
}

/**
 * Resolves to the token index of `tiles` and the gazetteer of the regions' names, by shared file
 * name. It holds one tile in memory at a time.
 * @param {{ tiles: { id, filePath }[], regions: { name, lat, lon }[],
 *   worldGazetteerPath: string }} options
 * @returns {Promise<Map<string, Buffer>>}
 */
export async function compileGazetteerIndex({ tiles, regions, worldGazetteerPath }) {
  const postingsByKey = new Map();
  const indexedTiles = [];
  for (const { id, filePath } of tiles) {
    const gazetteer = await readGazetteer(filePath);
    addTilePostings(postingsByKey, indexedTiles.length, gazetteer);
    indexedTiles.push({ id, placeCount: gazetteer.placeCount });
  }

  const worldGazetteer = await readWorldGazetteer(worldGazetteerPath);
  const regionPlaces = regions.map((region) => createRegionPlace(region, worldGazetteer));
  return new Map([
    ...encodeTokenIndex(indexedTiles, postingsByKey),
    [REGION_GAZETTEER_NAME, encodePlaces(regionPlaces)],
  ]);
}
