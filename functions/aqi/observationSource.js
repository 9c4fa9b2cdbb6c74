import * as logger from 'firebase-functions/logger';
import { createNetworks } from './MonitorNetwork.js';
import { parseObservations } from './parseObservations.js';
import { floorToUtcHour, HOUR_MS, MINUTE_MS } from './time.js';
import { createUpstreamCache } from './upstreamCache.js';
import { createUpstreamClient, isUpstreamUrl, UPSTREAM_URL_REQUIREMENT } from './upstreamClient.js';
import { UpstreamError } from './upstreamError.js';

const MAX_READING_AGE_HOURS = 3;
const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_FETCHES_PER_HOUR = 200;
const MAX_BODY_BYTES = 8_000_000;

const NO_READINGS = Object.freeze([]);

function buildFilePath(hourStartMs) {
  const [year, month, day, hour] = new Date(hourStartMs).toISOString().split(/[-T:]/);
  return `${year}/${year}${month}${day}/HourlyAQObs_${year}${month}${day}${hour}.dat`;
}

/** Lists the files of the hours that have ended within MAX_READING_AGE_HOURS. */
function listRecentFilePaths(nowMs) {
  return Array.from({ length: MAX_READING_AGE_HOURS }, (_, index) =>
    buildFilePath(floorToUtcHour(nowMs) - (index + 1) * HOUR_MS),
  );
}

function buildFileUrl(baseUrl, filePath) {
  if (!isUpstreamUrl(baseUrl)) {
    throw new UpstreamError(`AQI_OBSERVATIONS_BASE_URL must be ${UPSTREAM_URL_REQUIREMENT}`);
  }
  const url = new URL(baseUrl);
  url.pathname = `${url.pathname.replace(/\/$/, '')}/${filePath}`;
  return url;
}

/** Judges by the reading's own timestamp, since a stale file can be served under a new name. */
function isRecent({ observedAtMs }, nowMs) {
  return observedAtMs <= nowMs && nowMs - observedAtMs <= MAX_READING_AGE_HOURS * HOUR_MS;
}

/** Files are rewritten for hours, and a version that is cut short must not lose a reading. */
function mergeReadings(previousReadings, readings) {
  const getKey = ({ siteId, pollutant, observedAtMs }) => `${siteId} ${pollutant} ${observedAtMs}`;
  const entries = [...previousReadings, ...readings].map((reading) => [getKey(reading), reading]);
  return [...new Map(entries).values()];
}

/**
 * Creates the cached monitor reader. `getNetworks()` resolves to `{ [pollutant]: MonitorNetwork }`
 * with the readings of the last 3 h. A file that fails is logged and keeps the readings that it had.
 * An unset `baseUrl` gives no readings.
 */
export function createObservationSource(baseUrl) {
  const client = createUpstreamClient({
    maxFetchesPerHour: MAX_FETCHES_PER_HOUR,
    maxBodyBytes: MAX_BODY_BYTES,
  });
  const cache = createUpstreamCache({
    upstreamName: 'Observation',
    maxSize: MAX_READING_AGE_HOURS + 1,
    maxAgeMs: MAX_READING_AGE_HOURS * HOUR_MS,
  });
  let snapshot = { files: [], networks: createNetworks([]) };

  async function fetchReadings(filePath) {
    try {
      const url = buildFileUrl(baseUrl, filePath);
      const { readings, rowErrors } = await client.fetchValue(url, parseObservations);
      if (rowErrors.length > 0) {
        logger.warn(`Observation rows skipped: ${rowErrors.length}, first at ${rowErrors[0]}.`);
      }
      return readings;
    } catch (error) {
      // The latest hour's file is normally not published until well into the next hour.
      if (error.httpStatus === 404) return NO_READINGS;
      throw error;
    }
  }

  async function getFile(filePath) {
    try {
      return await cache.getOrLoad(filePath, async (previousReadings = NO_READINGS) => ({
        value: mergeReadings(previousReadings, await fetchReadings(filePath)),
        refreshIntervalMs: REFRESH_INTERVAL_MS,
      }));
    } catch (error) {
      if (error instanceof UpstreamError) return NO_READINGS;
      throw error;
    }
  }

  async function getNetworks() {
    const nowMs = Date.now();
    const files = await Promise.all(baseUrl ? listRecentFilePaths(nowMs).map(getFile) : []);
    if (files.some((file, index) => file !== snapshot.files[index])) {
      const readings = files.flat().filter((reading) => isRecent(reading, nowMs));
      snapshot = { files, networks: createNetworks(readings) };
    }
    return snapshot.networks;
  }

  return { getNetworks };
}
