import path from 'node:path';
import CheapRuler from 'cheap-ruler';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { LRUCache } from 'lru-cache';
import { readCompiledFile, REBUILD_HINT } from './compiledFile.js';
import { COVERAGE_ERROR_M, hasCoveredCell } from './coverageMask.js';
import { MAX_SNAP_DISTANCE_M } from './edgeFacts.js';
import { createGraphCache } from './graphCache.js';
import { decodeGraphTile, GRAPH_TILE_FORMAT } from './graphTile.js';
import {
  DEFAULT_REGION_DIRECTORY,
  REGION_INDEX_FILE_NAME,
  REGION_INDEX_FORMAT,
  RegionIndex,
} from './regionIndex.js';
import { listTileIds } from './tileGrid.js';

export { DEFAULT_REGION_DIRECTORY };

const DEFAULT_MAX_FILE_CACHE_BYTES = 96_000_000;
const DEFAULT_MAX_GRAPH_CACHE_BYTES = 160_000_000;
/** The objects that a decoded file needs beyond its bytes. */
const CACHE_ENTRY_OVERHEAD_BYTES = 6000;
/** Open country inside a region is seldom further than this from a mapped way. */
const COVERAGE_RADIUS_M = 8000;

const containsPosition = ({ south, west, north, east }, { lat, lon }) =>
  lat >= south && lat <= north && lon >= west && lon <= east;

/**
 * Gives access to the output of the region build in `directory`. Files are read on first use into
 * LRU caches, and concurrent callers share one read. A missing, corrupt or outdated file rejects
 * with the HttpsError `failed-precondition`.
 */
export function createRegionStore({
  directory = DEFAULT_REGION_DIRECTORY,
  maxFileCacheBytes = DEFAULT_MAX_FILE_CACHE_BYTES,
  maxGraphCacheBytes = DEFAULT_MAX_GRAPH_CACHE_BYTES,
} = {}) {
  function throwPreconditionError({ message }) {
    logger.error(message, { directory });
    throw new HttpsError('failed-precondition', message);
  }

  async function readValue(filePath, format, createValue) {
    const contents = await readCompiledFile(format, path.join(directory, filePath)).catch(
      throwPreconditionError,
    );
    try {
      return { value: createValue(contents), byteLength: contents.byteLength };
    } catch ({ message }) {
      const problem = `${path.basename(filePath)} is corrupt (${message})`;
      return throwPreconditionError({ message: `${problem}. ${REBUILD_HINT}` });
    }
  }

  const fileCache = new LRUCache({
    maxSize: maxFileCacheBytes,
    // A read that is evicted while in flight must still resolve for its callers.
    ignoreFetchAbort: true,
    async fetchMethod(filePath, staleValue, { options, context: { format, createValue } }) {
      const { value, byteLength } = await readValue(filePath, format, createValue);
      options.size = (value.byteLength ?? byteLength) + CACHE_ENTRY_OVERHEAD_BYTES;
      return value;
    },
  });
  const loadFile = (filePath, format, createValue) =>
    filePath && fileCache.fetch(filePath, { context: { format, createValue } });
  const loadIndex = () =>
    loadFile(REGION_INDEX_FILE_NAME, REGION_INDEX_FORMAT, (contents) => new RegionIndex(contents));

  const loadJoinedTiles = createGraphCache({
    maxBytes: maxGraphCacheBytes,
    async readTile(tileId) {
      const index = await loadIndex();
      const indexEntry = { tileId, componentLabels: index.getComponentLabels(tileId) };
      const decodeTile = (contents) => decodeGraphTile(contents, indexEntry);
      const filePath = index.getTileFilePath(tileId, 'graph');
      return (await readValue(filePath, GRAPH_TILE_FORMAT, decodeTile)).value;
    },
  });

  async function hasWayWithin({ lat, lon }, radiusM) {
    const index = await loadIndex();
    if (!index.regions.some(({ bounds }) => containsPosition(bounds, { lat, lon }))) return false;

    const copyMask = ({ arrays }) => arrays.coverageMask.slice();
    const box = new CheapRuler(lat, 'meters').bufferPoint([lon, lat], radiusM);
    for (const tileId of listTileIds(box)) {
      const filePath = index.getTileFilePath(tileId, 'graph');
      const mask = await loadFile(filePath, GRAPH_TILE_FORMAT, copyMask);
      if (mask && hasCoveredCell({ tileId, mask }, { lat, lon }, radiusM)) return true;
    }
    return false;
  }

  return {
    /**
     * Resolves to a StreetGraph that holds at least the ways in `[west, south, east, north]`, or to
     * null if no tile there has any.
     */
    async loadGraph(box) {
      const index = await loadIndex();
      const tileIds = listTileIds(box).filter((tileId) => index.hasGraphTile(tileId));
      return tileIds.length > 0 ? loadJoinedTiles(tileIds) : null;
    },

    /**
     * Resolves to the cached `createValue({ metadata, arrays })` of a tile's gazetteer, or to null
     * if it has none. The cache counts the value's `byteLength`, or else the file's.
     */
    async loadTileFile(tileId, format, createValue) {
      return loadFile(
        (await loadIndex()).getTileFilePath(tileId, 'gazetteer'),
        format,
        createValue,
      );
    },

    /** Like `loadTileFile`, for a file that belongs to no tile. */
    async loadSharedFile(name, format, createValue) {
      return loadFile((await loadIndex()).getSharedFilePath(name), format, createValue);
    },

    /**
     * Resolves to `[{ id, name, lat, lon }]`, one for each extract, with a routable central point.
     */
    async listRegions() {
      return (await loadIndex()).regions.map(({ bounds, ...region }) => region);
    },

    /** Whether a walkable way is within snapping distance. Decodes no street graph. */
    hasRouteCoverage: (position) => hasWayWithin(position, MAX_SNAP_DISTANCE_M - COVERAGE_ERROR_M),

    /** Whether a position lies in mapped country, even with no way within snapping distance. */
    isCovered: (position) => hasWayWithin(position, COVERAGE_RADIUS_M),
  };
}
