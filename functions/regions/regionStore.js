import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { LRUCache } from 'lru-cache';
import { readCompiledFile } from './compiledFile.js';
import { Raster } from './Raster.js';
import {
  COVERAGE_FORMAT,
  getRegionFileName,
  REGION_INDEX_FILE_NAME,
  REGION_INDEX_FORMAT,
  ROAD_PROXIMITY_FORMAT,
} from './regionFiles.js';

export const DEFAULT_REGION_DIRECTORY = fileURLToPath(
  new URL('../compiled-regions', import.meta.url),
);

const DEFAULT_MAX_CACHE_BYTES = 256_000_000;

const containsPosition = ({ south, west, north, east }, { lat, lon }) =>
  lat >= south && lat <= north && lon >= west && lon <= east;

/**
 * Gives access to the output of the region build in `directory`. Each file is read on first use
 * into an LRU cache that holds at most `maxCacheBytes` of files; concurrent callers share one read.
 * A missing, truncated or outdated file rejects with the HttpsError `failed-precondition`.
 */
export function createRegionStore({
  directory = DEFAULT_REGION_DIRECTORY,
  maxCacheBytes = DEFAULT_MAX_CACHE_BYTES,
} = {}) {
  async function readContents(fileName, format) {
    try {
      return await readCompiledFile(format, path.join(directory, fileName));
    } catch ({ message }) {
      logger.error(message, { directory });
      throw new HttpsError('failed-precondition', message);
    }
  }

  const cache = new LRUCache({
    maxSize: maxCacheBytes,
    // A read that is evicted while in flight must still resolve for its callers.
    ignoreFetchAbort: true,
    async fetchMethod(fileName, staleValue, { options, context: { format, createValue } }) {
      const contents = await readContents(fileName, format);
      options.size = contents.byteLength;
      return createValue(contents);
    },
  });

  const loadFile = (fileName, format, createValue) =>
    cache.fetch(fileName, { context: { format, createValue } });
  const loadRegions = () =>
    loadFile(REGION_INDEX_FILE_NAME, REGION_INDEX_FORMAT, ({ metadata }) => metadata.regions);
  const loadRaster = (regionId, format) =>
    loadFile(getRegionFileName(regionId, format), format, (contents) => new Raster(contents));
  const findRegionsAt = async (position) =>
    (await loadRegions()).filter(({ bounds }) => containsPosition(bounds, position));

  return {
    /**
     * `loadFile(fileName, format, createValue)` resolves to the cached result of
     * `createValue({ metadata, arrays })` for a compiled file in `directory`.
     */
    loadFile,

    /** `findRegionsAt({ lat, lon })` resolves to the regions whose extent contains the position. */
    findRegionsAt,

    /** Resolves to `[{ id, name, lat, lon }]`; the position is a routable central point. */
    async listRegions() {
      return (await loadRegions()).map(({ bounds, ...region }) => region);
    },

    /** Whether a walkable way is within snapping distance. Loads no street graph. */
    async hasRouteCoverage({ lat, lon }) {
      for (const { id } of await findRegionsAt({ lat, lon })) {
        if ((await loadRaster(id, COVERAGE_FORMAT)).getMean(lat, lon) > 0) return true;
      }
      return false;
    },

    /**
     * Resolves to a row-major Float32Array of the mean road proximity (0-1, and 0 outside regions)
     * of the cells centred on `originLat + row * latStepDeg`, `originLon + column * lonStepDeg`.
     */
    async getRoadProximityGrid(grid) {
      const { originLat, originLon, latStepDeg, lonStepDeg, rowCount, columnCount } = grid;
      const intersectsGrid = ({ bounds }) =>
        bounds.north >= originLat - latStepDeg &&
        bounds.south <= originLat + rowCount * latStepDeg &&
        bounds.east >= originLon - lonStepDeg &&
        bounds.west <= originLon + columnCount * lonStepDeg;

      const proximities = new Float32Array(rowCount * columnCount);
      for (const { id } of (await loadRegions()).filter(intersectsGrid)) {
        const raster = await loadRaster(id, ROAD_PROXIMITY_FORMAT);
        proximities.forEach((proximity, index) => {
          const lat = originLat + Math.floor(index / columnCount) * latStepDeg;
          const lon = originLon + (index % columnCount) * lonStepDeg;
          const mean = raster.getMean(lat, lon, latStepDeg, lonStepDeg);
          proximities[index] = Math.max(proximity, mean);
        });
      }
      return proximities;
    },
  };
}
