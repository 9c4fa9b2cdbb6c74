import * as logger from 'firebase-functions/logger';
import { filterNearbyReadings } from './monitorInterpolation.js';
import { parseObservations } from './parseObservations.js';
import { mapPollutants } from './pollutants.js';
import { getHourStartMs, HOUR_MS, MINUTE_MS } from './time.js';
import { createUpstreamCache } from './upstreamCache.js';
import { createUpstreamClient, isUpstreamUrl, UPSTREAM_URL_REQUIREMENT } from './upstreamClient.js';
import { UpstreamError } from './upstreamError.js';

const MAX_READING_AGE_HOURS = 3;
const CACHE_TTL_MS = 10 * MINUTE_MS;
// Long enough that a silent upstream does not cost every call a timeout.
const FAILURE_TTL_MS = MINUTE_MS;
const MAX_FETCHES_PER_HOUR = 200;
const MAX_BODY_BYTES = 8_000_000;

function buildFilePath(hourStartMs) {
  const [year, month, day, hour] = new Date(hourStartMs).toISOString().split(/[-T:]/);
  return `${year}/${year}${month}${day}/HourlyAQObs_${year}${month}${day}${hour}.dat`;
}

/** Lists the files of the hours that have ended within MAX_READING_AGE_HOURS. */
function listRecentFilePaths(nowMs) {
  return Array.from({ length: MAX_READING_AGE_HOURS }, (_, index) =>
    buildFilePath(getHourStartMs(nowMs) - (index + 1) * HOUR_MS),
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

function selectLatestPerSite(readings) {
  const oldestFirst = readings.toSorted(
    (first, second) => first.observedAtMs - second.observedAtMs,
  );
  return [...new Map(oldestFirst.map((reading) => [reading.siteId, reading])).values()];
}

/**
 * Creates the cached monitor reader. `getNearbyReadings(position)` resolves to
 * `{ [pollutant]: readings }` with each nearby monitor's latest recent reading. A file that fails
 * is logged and gives no readings, and so does an unset `baseUrl`, without the log entry.
 */
export function createObservationSource(baseUrl) {
  const cache = createUpstreamCache({ maxEntryCount: MAX_READING_AGE_HOURS + 1 });
  const client = createUpstreamClient({
    maxFetchesPerHour: MAX_FETCHES_PER_HOUR,
    maxBodyBytes: MAX_BODY_BYTES,
  });

  async function loadFile(filePath) {
    try {
      const text = await client.fetchText(buildFileUrl(baseUrl, filePath));
      const { readings, rowErrors } = parseObservations(text);
      if (rowErrors.length > 0) {
        logger.warn(`Observation rows skipped: ${rowErrors.length}, first at ${rowErrors[0]}.`);
      }
      return { value: readings, ttlMs: CACHE_TTL_MS };
    } catch (error) {
      if (!(error instanceof UpstreamError)) throw error;
      // The latest hour's file is normally not published until well into the next hour.
      if (error.httpStatus === 404) return { value: [], ttlMs: CACHE_TTL_MS };
      logger.warn(`Observation upstream failed: ${error.message}.`);
      return { value: [], ttlMs: FAILURE_TTL_MS };
    }
  }

  async function getNearbyReadings(position) {
    const nowMs = Date.now();
    const filePaths = baseUrl ? listRecentFilePaths(nowMs) : [];
    const files = await Promise.all(
      filePaths.map((filePath) => cache.getOrLoad(filePath, () => loadFile(filePath))),
    );
    const readings = files
      .flatMap((fileReadings) => filterNearbyReadings(fileReadings, position))
      .filter((reading) => isRecent(reading, nowMs));
    return mapPollutants((pollutant) =>
      selectLatestPerSite(readings.filter((reading) => reading.pollutant === pollutant)),
    );
  }

  return { getNearbyReadings };
}
