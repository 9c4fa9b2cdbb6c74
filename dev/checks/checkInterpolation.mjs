// Leave-one-out cross-validation: predicts each monitor's hourly AQI from the other monitors.
import { least, mean } from 'd3-array';
import { createDistanceMeasurer } from '../../functions/aqi/distance.js';
import { computeSubIndex } from '../../functions/aqi/subIndex.js';
import { runCommand } from '../tooling/runCommand.mjs';
import { estimateAqis } from './estimateAqis.mjs';
import { readEpisodes } from './readEpisodes.mjs';

// A forecast that misses the episode.
const FORECAST_UGM3 = { pm2_5: 5 };

function listErrors(sitesById) {
  return [...sitesById.values()].flatMap((position) => {
    const sites = [...sitesById.values()].filter((site) => site !== position);
    if (sites.length === 0) return [];
    const actualAqi = computeSubIndex('pm25', position.pm25);
    const nearestAqi = computeSubIndex('pm25', least(sites, createDistanceMeasurer(position)).pm25);
    const { centerAqi } = estimateAqis({ position, sites, forecastUgm3: FORECAST_UGM3 });
    return { estimate: Math.abs(centerAqi - actualAqi), nearest: Math.abs(nearestAqi - actualAqi) };
  });
}

await runCommand(async () => {
  for (const { name, sitesByHour } of readEpisodes()) {
    const errors = [...sitesByHour.values()].flatMap(listErrors);
    const estimateError = mean(errors, ({ estimate }) => estimate);
    const nearestError = mean(errors, ({ nearest }) => nearest);
    console.log(`${name}: mean absolute AQI error of ${errors.length} predictions`);
    console.log(`  estimate:        ${estimateError.toFixed(1)}`);
    console.log(`  nearest monitor: ${nearestError.toFixed(1)}`);
    if (estimateError >= nearestError) {
      throw new Error("The estimate's error is not below the nearest monitor's.");
    }
  }
});
