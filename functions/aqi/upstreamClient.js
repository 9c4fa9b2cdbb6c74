import { HOUR_MS } from './time.js';
import { UpstreamError } from './upstreamError.js';

const TIMEOUT_MS = 4000;
const MAX_RETRY_AFTER_MS = 24 * HOUR_MS;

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
 * Creates the HTTP client of one upstream. `fetchText(url)` rejects only with UpstreamError, and
 * sends nothing during a Retry-After delay or beyond `maxFetchesPerHour` in any 60 minutes.
 */
export function createUpstreamClient({ maxFetchesPerHour, maxBodyBytes }) {
  let fetchTimesMs = [];
  let retryAtMs = 0;

  function reserveFetch() {
    const nowMs = Date.now();
    if (nowMs < retryAtMs) {
      throw new UpstreamError(`Retry-After ends in ${Math.ceil((retryAtMs - nowMs) / 1000)} s`);
    }
    fetchTimesMs = fetchTimesMs.filter((timeMs) => nowMs - timeMs < HOUR_MS);
    if (fetchTimesMs.length >= maxFetchesPerHour) {
      throw new UpstreamError(`limit of ${maxFetchesPerHour} fetches per hour reached`);
    }
    fetchTimesMs.push(nowMs);
  }

  async function fetchText(url) {
    reserveFetch();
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

  return { fetchText };
}
