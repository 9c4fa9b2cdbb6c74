import { MINUTE_MS } from '../../functions/aqi/time.js';
import { buildForecastReply } from './forecastFormat.mjs';
import { simulateSites } from './monitors.mjs';
import { formatObservationFile, parseFileHourMs } from './observationFormat.mjs';
import { simulateOrdinaryDay } from './scenarios.mjs';
import { startLoopbackServer } from './startLoopbackServer.mjs';

const FORECAST_PATH = '/v1/air-quality';
const OBSERVATIONS_PATH = '/airnow';

/** AirNow publishes an hour's file this long after the hour starts. */
export const PUBLICATION_DELAY_MS = 95 * MINUTE_MS;

function sendJson(response, status, value) {
  response.writeHead(status, { 'content-type': 'application/json; charset=utf-8' });
  response.end(JSON.stringify(value));
}

function sendForecast(url, response, getConcentrations) {
  try {
    sendJson(response, 200, buildForecastReply(url.searchParams, Date.now(), getConcentrations));
  } catch (error) {
    sendJson(response, 400, { error: true, reason: error.message });
  }
}

function sendObservationFile(url, response, listSites) {
  const hourStartMs = parseFileHourMs(url.pathname);
  if (hourStartMs + PUBLICATION_DELAY_MS <= Date.now()) {
    response.writeHead(200, { 'content-type': 'text/csv; charset=utf-8' });
    response.end(formatObservationFile(listSites(hourStartMs), hourStartMs));
  } else {
    response.writeHead(404).end();
  }
}

/**
 * Starts a loopback server with air data in Open-Meteo's and AirNow's formats. Resolves to
 * `{ forecastUrl, observationsBaseUrl, close() }`.
 *
 * @param options.getConcentrations The forecast, as a function of scenarios.mjs.
 * @param options.listSites Takes an hour's start and gives the `sites` of `formatObservationFile`.
 */
export async function startAqiUpstream({
  port = 0,
  getConcentrations = simulateOrdinaryDay,
  listSites = (timeMs) => simulateSites(getConcentrations, timeMs),
} = {}) {
  const { origin, close } = await startLoopbackServer((url, response) => {
    if (url.pathname === FORECAST_PATH) sendForecast(url, response, getConcentrations);
    else sendObservationFile(url, response, listSites);
  }, port);
  return {
    forecastUrl: `${origin}${FORECAST_PATH}`,
    observationsBaseUrl: `${origin}${OBSERVATIONS_PATH}`,
    close,
  };
}
