// Compiles a few map features with the real gazetteer build, and searches them in memory.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { after } from 'node:test';

import { createTemporaryDirectory } from '../../../dev/tooling/temporaryDirectory.mjs';
import { decodeCompiledFile } from '../../../functions/regions/compiledFile.js';
import {
  PLACE_KINDS,
  WORLD_GAZETTEER_NAME,
} from '../../../functions/regions/gazetteer/Gazetteer.js';
import { getTileBounds, getTileId } from '../../../functions/regions/tileGrid.js';
import { createSearchPlace } from '../../../functions/search/searchPlace.js';
import {
  compileGazetteerIndex,
  compileGazetteerTile,
} from '../../../scripts/gazetteer/compileGazetteer.mjs';
import { encodePlaces } from '../../../scripts/gazetteer/encodePlaces.mjs';
import { isGazetteerTagKey, isSearchable } from '../../../scripts/gazetteer/searchableTags.mjs';

export const SEATTLE = { lat: 47.62, lon: -122.33 };
export const HEIDELBERG = { lat: 49.41, lon: 8.69 };
export const SALTO = { lat: -31.38, lon: -57.96 };
export const ARTIGAS = { lat: -30.42, lon: -56.47 };
export const SCHAAN = { lat: 47.16, lon: 9.51 };

const createCity = (name, description, areaCode, importance, position) => ({
  name,
  aliases: [],
  kind: PLACE_KINDS.town,
  importance,
  surroundings: { description, areaCode, enclosing: [description] },
  ...position,
});

const WORLD_GAZETTEER = encodePlaces([
  createCity('Seattle', 'Washington, United States', 'US.WA', 5.8, SEATTLE),
  createCity('Bellevue', 'Washington, United States', 'US.WA', 5.6, { lat: 47.61, lon: -122.2 }),
  createCity('Heidelberg', 'Baden-Wurttemberg, Germany', 'DE.01', 5.2, HEIDELBERG),
  createCity('Salto', 'Uruguay', 'UY.15', 5, SALTO),
  createCity('Artigas', 'Uruguay', 'UY.01', 4.6, ARTIGAS),
  createCity('Schaan', 'Liechtenstein', 'LI.07', 3.8, SCHAAN),
]);

const directory = await createTemporaryDirectory(after);

function saveFile(fileName, bytes) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, bytes);
  return filePath;
}

const worldGazetteerPath = saveFile(WORLD_GAZETTEER_NAME, WORLD_GAZETTEER);

/** Returns the position that many degrees north and east of `origin`. */
export const getOffsetPosition = (latOffset, lonOffset = 0, origin = SEATTLE) => ({
  lat: origin.lat + latOffset,
  lon: origin.lon + lonOffset,
});

export const createNode = (tags, position = SEATTLE) => ({ tags, sizeM: 0, ...position });

export const createWay = (tags, positions) => ({
  ...createNode(tags, positions[positions.length >> 1]),
  line: positions.map(({ lat, lon }) => [lon, lat]),
});

export const createStreet = (name, positions = [SEATTLE]) =>
  createWay({ highway: 'residential', name }, positions);

export const createAddress = (houseNumber, streetName, position, otherTags) =>
  createNode(
    { 'addr:housenumber': houseNumber, 'addr:street': streetName, ...otherTags },
    position,
  );

async function compileTiles(allFeatures) {
  const features = allFeatures
    .filter(({ tags }) => isSearchable(tags))
    .map((feature) => ({
      ...feature,
      tags: Object.fromEntries(
        Object.entries(feature.tags).filter(([key]) => isGazetteerTagKey(key)),
      ),
    }));
  const positions = features.flatMap(
    (feature) => feature.line?.map(([lon, lat]) => ({ lat, lon })) ?? feature,
  );

  const bytesByTileId = new Map();
  for (const id of new Set(positions.map(getTileId))) {
    const bytes = await compileGazetteerTile({
      tile: { id, bounds: getTileBounds(id) },
      features: features.map((feature) => ({ ...feature, isInTile: getTileId(feature) === id })),
      worldGazetteerPath,
    });
    if (bytes) bytesByTileId.set(id, bytes);
  }
  return bytesByTileId;
}

/** Resolves to a `searchPlace` handler, and the `loadedTileIds` that its calls add to. */
export async function createSearchFixture({ features = [], regions = [] }) {
  const bytesByTileId = await compileTiles(features);
  const tiles = [...bytesByTileId].map(([id, bytes]) => ({
    id,
    filePath: saveFile(String(id), bytes),
  }));
  const sharedFiles = await compileGazetteerIndex({ tiles, regions, worldGazetteerPath });
  sharedFiles.set(WORLD_GAZETTEER_NAME, WORLD_GAZETTEER);

  const loadedTileIds = new Set();
  const decodeFile = async (bytes, format, createValue) =>
    bytes ? createValue(decodeCompiledFile(format, bytes)) : null;
  const regionStore = {
    loadSharedFile: (name, ...rest) => decodeFile(sharedFiles.get(name), ...rest),
    loadTileFile(tileId, ...rest) {
      loadedTileIds.add(tileId);
      return decodeFile(bytesByTileId.get(tileId), ...rest);
    },
    hasRouteCoverage: async () => true,
  };
  return { searchPlace: createSearchPlace({ regionStore }), loadedTileIds };
}

export async function searchFeatures(features, q, biasPosition) {
  const { searchPlace } = await createSearchFixture({ features });
  return (await searchPlace({ q, biasPosition })).places;
}

export const searchNames = async (...args) =>
  (await searchFeatures(...args)).map(({ name }) => name);

/** Resolves to the first result as "name (description)". */
export async function findFirstLabel(...args) {
  const [{ name, description }] = await searchFeatures(...args);
  return `${name} (${description})`;
}
