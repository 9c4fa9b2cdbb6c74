import { isUpstreamUrl, UPSTREAM_URL_REQUIREMENT } from '../../functions/aqi/upstreamClient.js';
import { startAqiUpstream } from '../aqiUpstream/startAqiUpstream.mjs';

/** Starts the simulated AQI upstream and returns the functions' configuration for it. */
export async function startSimulatedAqiSource(addCleanup) {
  const { forecastUrl, observationsBaseUrl, close } = await startAqiUpstream();
  addCleanup(close);
  return { forecastUrl, observationsBaseUrl, attribution: 'Simulated air data' };
}

/** Returns the AQI configuration in the environment, or null if AQI_FORECAST_URL is unset. */
export function readConfiguredAqiSource() {
  const forecastUrl = process.env.AQI_FORECAST_URL?.trim();
  if (!forecastUrl) return null;
  if (!isUpstreamUrl(forecastUrl)) {
    throw new Error(`AQI_FORECAST_URL must be ${UPSTREAM_URL_REQUIREMENT}.`);
  }
  return {
    forecastUrl,
    observationsBaseUrl: process.env.AQI_OBSERVATIONS_BASE_URL,
    attribution: process.env.AQI_ATTRIBUTION,
  };
}
