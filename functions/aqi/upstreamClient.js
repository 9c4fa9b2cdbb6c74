import { HOUR_MS } from './time.js';
import { ThrottledError, UpstreamError } from './upstreamError.js';

const TIMEOUT_MS = 4000;
const MAX_RETRY_AFTER_MS = HOUR_MS;

// A circuit breaker: an upstream that is down gets at most 360 requests an hour.
const OUTAGE_FAILURE_COUNT = 20;
const OUTAGE_FETCH_INTERVAL_MS = 10_000;

export const UPSTREAM_URL_REQUIREMENT = 'an http or https URL without a user name or password';

/** Returns whether `value` meets UPSTREAM_URL_REQUIREMENT. */
export function isUpstreamUrl(value) {
  if (!URL.canParse(value)) return false;
  const { protocol, username, password } = new URL(value);
  return ['http:', 'https:'].includes(protocol) && !username && !password;
}

/** Retry-After holds either a number of seconds or an HTTP date. Anything else gives no delay. */
function parseRetryAfterMs(header) {
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Math.min(delayMs || 0, MAX_RETRY_AFTER_MS);
}

async function readText(response, maxBodyBytes) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBodyBytes) throw new UpstreamError(`body exceeds ${maxBodyBytes} bytes`);
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

function convertToUpstreamError(error) {
  if (error instanceof UpstreamError) return error;
  if (error.name === 'TimeoutError') return new UpstreamError(`timed out after ${TIMEOUT_MS} ms`);
  return new UpstreamError(`connection failed (${error.cause?.code ?? error.name})`);
}

/**
 * Creates the HTTP client of one upstream. `fetchValue(url, parseBody)` resolves to
 * `parseBody(text)`, and every expected failure is an UpstreamError. It sends nothing during a
 * Retry-After delay or beyond `maxFetchesPerHour` in any 60 minutes. A failed fetch does not count
 * toward that limit, so an outage leaves all of it for the recovery.
 */
export function createUpstreamClient({ maxFetchesPerHour, maxBodyBytes }) {
  let reservations = [];
  let lastFetchAtMs = 0;
  let retryAtMs = 0;
  let consecutiveFailureCount = 0;

  function reserveFetch() {
    const nowMs = Date.now();
    if (nowMs < retryAtMs) {
      throw new ThrottledError(`Retry-After ends in ${Math.ceil((retryAtMs - nowMs) / 1000)} s`);
    }
    const isOutage = consecutiveFailureCount >= OUTAGE_FAILURE_COUNT;
    if (isOutage && nowMs - lastFetchAtMs < OUTAGE_FETCH_INTERVAL_MS) {
      throw new ThrottledError(`the last ${consecutiveFailureCount} fetches failed`);
    }
    reservations = reservations.filter(({ timeMs }) => nowMs - timeMs < HOUR_MS);
    if (reservations.length >= maxFetchesPerHour) {
      throw new ThrottledError(`limit of ${maxFetchesPerHour} fetches per hour reached`);
    }
    const reservation = { timeMs: nowMs };
    reservations.push(reservation);
    lastFetchAtMs = nowMs;
    return reservation;
  }

  async function fetchText(url) {
    try {
      const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
      if (response.ok) return await readText(response, maxBodyBytes);
      const retryAfterMs = parseRetryAfterMs(response.headers.get('retry-after'));
      if (retryAfterMs > 0) retryAtMs = Math.max(retryAtMs, Date.now() + retryAfterMs);
      await response.body?.cancel();
      throw new UpstreamError(`HTTP status ${response.status}`, { httpStatus: response.status });
    } catch (error) {
      throw convertToUpstreamError(error);
    }
  }

  async function fetchValue(url, parseBody) {
    const reservation = reserveFetch();
    try {
      const value = parseBody(await fetchText(url));
      consecutiveFailureCount = 0;
      return value;
    } catch (error) {
      reservations = reservations.filter((other) => other !== reservation);
      if (error.httpStatus !== 404) consecutiveFailureCount++;
      throw error;
    }
  }

  return { fetchValue };
}
