// Replays smoke episodes through getAqiGrid, with a flat forecast that misses the smoke and readings
// that are published late. At each monitor, it compares the estimate with the later measurement.
import { mock } from 'node:test';
import { group, mean } from 'd3-array';
import round from 'lodash/round.js';
import { createGetAqiGrid } from '../../functions/aqi/getAqiGrid.js';
import { computeSubIndex } from '../../functions/aqi/subIndex.js';
import { MINUTE_MS } from '../../functions/aqi/time.js';
import { PUBLICATION_DELAY_MS, startAqiUpstream } from '../aqiUpstream/startAqiUpstream.mjs';
import { runCommand } from '../tooling/runCommand.mjs';
import { readEpisodes } from './readEpisodes.mjs';

const FORECAST = { pm25: 5, pm10: 0, o3: 0, no2: 0 };
// Readings appear at minute 35. By minute 5 they are still the latest, but the hour has changed.
const CALL_DELAYS_MINUTES = [0, 30];
const LEAD_TIMES_HOURS = [0, 3, 12, 24];
const MAX_ERROR_RATIO = 1.05;
const MAX_MISS_PERCENT = 3;
const MIN_UNHEALTHY_AQI = 151;
const MAX_MODERATE_AQI = 100;

/** Compares the estimates at `site`, whose reading is its latest, with later readings. */
async function listPredictions(getAqiGrid, site, sitesByHour) {
  const { lat, lon, siteId } = site;
  const { hourlyGrids } = await getAqiGrid({ lat, lon, radiusM: 1, pastHourCount: 0, hours: 24 });
  return LEAD_TIMES_HOURS.flatMap((leadTimeHours) => {
    const { time, aqiValues } = hourlyGrids[leadTimeHours];
    const laterSite = sitesByHour.get(Date.parse(time))?.get(siteId);
    if (!laterSite) return [];
    return {
      leadTimeHours,
      estimatedAqi: aqiValues[(aqiValues.length - 1) / 2],
      lastAqi: computeSubIndex('pm25', site.pm25),
      actualAqi: computeSubIndex('pm25', laterSite.pm25),
    };
  });
}

async function replayEpisode(addCleanup, sitesByHour, delayMinutes) {
  const upstream = await startAqiUpstream({
    getConcentrations: () => FORECAST,
    listSites: (timeMs) => [...(sitesByHour.get(timeMs)?.values() ?? [])],
  });
  addCleanup(upstream.close);
  const getAqiGrid = createGetAqiGrid(upstream);

  const predictions = [];
  for (const [timeMs, sitesById] of sitesByHour) {
    mock.timers.setTime(timeMs + PUBLICATION_DELAY_MS + delayMinutes * MINUTE_MS);
    for (const site of sitesById.values()) {
      predictions.push(...(await listPredictions(getAqiGrid, site, sitesByHour)));
    }
  }
  return predictions;
}

function summarizePredictions([leadTimeHours, predictions]) {
  const error = mean(predictions, (item) => Math.abs(item.estimatedAqi - item.actualAqi));
  const persistenceError = mean(predictions, (item) => Math.abs(item.lastAqi - item.actualAqi));
  const unhealthyPredictions = predictions.filter(
    ({ lastAqi, actualAqi }) => Math.min(lastAqi, actualAqi) >= MIN_UNHEALTHY_AQI,
  );
  const missShare = mean(unhealthyPredictions, (item) => item.estimatedAqi <= MAX_MODERATE_AQI);
  return {
    leadTimeHours,
    predictionCount: predictions.length,
    error: round(error, 1),
    persistenceError: round(persistenceError, 1),
    errorRatio: round(error / persistenceError, 3),
    unhealthyCount: unhealthyPredictions.length,
    missPercent: round(100 * (missShare ?? 0), 1),
  };
}

function checkPredictions(predictions) {
  const rows = Array.from(
    group(predictions, (item) => item.leadTimeHours),
    summarizePredictions,
  );
  console.table(rows);
  if (rows.some((row) => row.errorRatio > MAX_ERROR_RATIO || row.missPercent > MAX_MISS_PERCENT)) {
    throw new Error(
      `Expected errorRatio ≤ ${MAX_ERROR_RATIO} and missPercent ≤ ${MAX_MISS_PERCENT}.`,
    );
  }
}

await runCommand(async (addCleanup) => {
  mock.timers.enable({ apis: ['Date'] });
  for (const { name, sitesByHour } of readEpisodes()) {
    for (const delayMinutes of CALL_DELAYS_MINUTES) {
      console.log(`${name}, ${delayMinutes} min after publication: mean absolute AQI error`);
      checkPredictions(await replayEpisode(addCleanup, sitesByHour, delayMinutes));
    }
  }
});
