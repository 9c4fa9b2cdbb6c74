import { HOUR_MS } from '../../functions/aqi/time.js';
import { buildForecastReply } from './forecastFormat.mjs';
import { buildObservationFile, parseFileHourMs } from './observationFormat.mjs';
import { startLoopbackServer } from './startLoopbackServer.mjs';

const FORECAST_PATH = '/v1/air-quality';
const OBSERVATIONS_PATH = '/airnow';

function sendJson(response, status, value) {
  response.writeHead(status, { 'content-type': 'application/json; charset=utf-8' });
  response.end(JSON.stringify(value));
}

function sendForecast(url, response) {
  try {
    sendJson(response, 200, buildForecastReply(url.searchParams, Date.now()));
  } catch (error) {
    sendJson(response, 400, { error: true, reason: error.message });
  }
}

/** A file appears as soon as its hour ends, sooner than AirNow's, so "now" is always observed. */
function sendObservationFile(url, response) {
  const hourStartMs = parseFileHourMs(url.pathname);
  if (url.pathname.startsWith(`${OBSERVATIONS_PATH}/`) && hourStartMs + HOUR_MS <= Date.now()) {
    response.writeHead(200, { 'content-type': 'text/csv; charset=utf-8' });
    response.end(buildObservationFile(hourStartMs));
  } else {
    response.writeHead(404).end();
  }
}

function handleRequest(url, response) {
  if (url.pathname === FORECAST_PATH) sendForecast(url, response);
  else sendObservationFile(url, response);
}

/**
 * Starts a loopback server with simulated air in Open-Meteo's and AirNow's formats. Resolves to
 * `{ forecastUrl, observationsBaseUrl, close() }`.
 */
export async function startAqiUpstream({ port = 0 } = {}) {
  const { origin, close } = await startLoopbackServer(handleRequest, port);
  return {
    forecastUrl: `${origin}${FORECAST_PATH}`,
    observationsBaseUrl: `${origin}${OBSERVATIONS_PATH}`,
    close,
  };
}
