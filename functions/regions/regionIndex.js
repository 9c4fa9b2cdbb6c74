import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { encodeCompiledFile } from './compiledFile.js';
import { getListOffsets } from './typedArrays.js';

export const DEFAULT_REGION_DIRECTORY = fileURLToPath(
  new URL('../compiled-regions', import.meta.url),
);

export const REGION_INDEX_FORMAT = { kind: 'region-index', version: 2 };
export const REGION_INDEX_FILE_NAME = 'regions.bin';
/** Holds every file but the index. Their names contain a hash, so a build overwrites none. */
export const DATA_DIRECTORY_NAME = 'tiles';

/** The content hash of a file that a tile does not have. */
const NO_FILE = 0;

/** Returns a data file's path within the output directory. `contentHash` is a positive uint32. */
export const getDataFilePath = (name, contentHash) =>
  path.join(DATA_DIRECTORY_NAME, `${name}.${contentHash.toString(16).padStart(8, '0')}.bin`);

export const isDataFileName = (fileName) => /\.[0-9a-f]{8}\.bin$/.test(fileName);

/** @param {'graph' | 'gazetteer'} kind */
export const getTileFileName = (tileId, kind) => `${tileId}.${kind}`;

/**
 * @param {object} index
 * @param {{ id, name, lat, lon, bounds }[]} index.regions One for each extract.
 * @param {Record<string, number>} index.sharedFileHashes By name, for files that are not tiles.
 * @param {{ id: number, graphHash?: number, gazetteerHash?: number, componentLabels: number[] }[]}
 *   index.tiles `componentLabels` gives the worldwide component of each of the tile's own.
 */
export function encodeRegionIndex({ regions, sharedFileHashes, tiles }) {
  const labelLists = tiles.map(({ componentLabels }) => componentLabels);
  return encodeCompiledFile(REGION_INDEX_FORMAT, {
    metadata: { regions, sharedFileHashes },
    arrays: {
      tileIds: Int32Array.from(tiles, ({ id }) => id),
      graphHashes: Uint32Array.from(tiles, ({ graphHash }) => graphHash ?? NO_FILE),
      gazetteerHashes: Uint32Array.from(tiles, ({ gazetteerHash }) => gazetteerHash ?? NO_FILE),
      componentOffsets: getListOffsets(labelLists.map(({ length }) => length)),
      componentLabels: Int32Array.from(labelLists.flat()),
    },
  });
}

/** Reads the output of `encodeRegionIndex`. The path getters return null for an absent file. */
export class RegionIndex {
  #arrays;
  #sharedFileHashes;
  #tileIndicesById = new Map();

  constructor({ metadata, arrays }) {
    this.regions = metadata.regions;
    this.#sharedFileHashes = new Map(Object.entries(metadata.sharedFileHashes));
    this.#arrays = arrays;
    arrays.tileIds.forEach((tileId, index) => this.#tileIndicesById.set(tileId, index));
  }

  hasGraphTile(tileId) {
    return Boolean(this.#arrays.graphHashes[this.#tileIndicesById.get(tileId)]);
  }

  /** @param {'graph' | 'gazetteer'} kind */
  getTileFilePath(tileId, kind) {
    const contentHashes = this.#arrays[`${kind}Hashes`];
    const contentHash = contentHashes[this.#tileIndicesById.get(tileId)];
    return contentHash ? getDataFilePath(getTileFileName(tileId, kind), contentHash) : null;
  }

  getSharedFilePath(name) {
    const contentHash = this.#sharedFileHashes.get(name);
    return contentHash ? getDataFilePath(name, contentHash) : null;
  }

  getComponentLabels(tileId) {
    const { componentOffsets, componentLabels } = this.#arrays;
    const index = this.#tileIndicesById.get(tileId);
    return componentLabels.subarray(componentOffsets[index], componentOffsets[index + 1]);
  }
}
