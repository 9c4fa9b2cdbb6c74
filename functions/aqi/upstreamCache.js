import * as logger from 'firebase-functions/logger';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from './time.js';
import { ThrottledError, UpstreamError } from './upstreamError.js';

const MIN_RETRY_DELAY_MS = MINUTE_MS / 2;
const MAX_RETRY_DELAY_MS = 4 * MINUTE_MS;
const MAX_FAILED_KEY_COUNT = 6000;

function getRetryDelayMs(error, previousDelayMs = 0) {
  // A throttled load cost no fetch, and the client decides when the next may start.
  if (error instanceof ThrottledError) return 0;
  return Math.min(Math.max(2 * previousDelayMs, MIN_RETRY_DELAY_MS), MAX_RETRY_DELAY_MS);
}

/**
 * Creates a cache that serves stale values on error. `maxSize` bounds the sum of `getSize(value)`.
 *
 * `getOrLoad(key, load)` calls `load(previousValue)` when the key is absent or due, and concurrent
 * callers share that call. `load` resolves to `{ value, refreshIntervalMs }`. If it rejects with
 * UpstreamError, the error is logged and the key is retried with exponential backoff. Until then
 * callers get the value that was loaded within `maxAgeMs`, or else the error.
 */
export function createUpstreamCache({ upstreamName, maxSize, getSize = () => 1, maxAgeMs }) {
  // Entries age by the wall clock, as the timestamps inside them do.
  const entries = new LRUCache({
    maxSize,
    sizeCalculation: ({ value }) => getSize(value),
    ttl: maxAgeMs,
    perf: { now: () => Date.now() },
    ttlResolution: 0,
  });
  // Failures and pending loads are stored apart, so that they never evict an entry.
  const failures = new LRUCache({ max: MAX_FAILED_KEY_COUNT });
  const pendingLoads = new Map();

  async function loadEntry(key, load) {
    try {
      const { value, refreshIntervalMs } = await load(entries.get(key)?.value);
      entries.set(key, { value, dueAtMs: Date.now() + refreshIntervalMs });
      failures.delete(key);
    } catch (error) {
      if (!(error instanceof UpstreamError)) throw error;
      logger.warn(`${upstreamName} upstream failed: ${error.message}.`);
      const delayMs = getRetryDelayMs(error, failures.get(key)?.delayMs);
      failures.set(key, { error, delayMs, dueAtMs: Date.now() + delayMs });
    }
  }

  function isLoadDue(key) {
    const lastOutcome = failures.get(key) ?? entries.get(key);
    return !lastOutcome || Date.now() >= lastOutcome.dueAtMs;
  }

  async function getOrLoad(key, load) {
    if (isLoadDue(key) && !pendingLoads.has(key)) {
      const pendingLoad = loadEntry(key, load).finally(() => pendingLoads.delete(key));
      pendingLoads.set(key, pendingLoad);
    }
    await pendingLoads.get(key);
    const entry = entries.get(key);
    if (!entry) throw failures.get(key).error;
    return entry.value;
  }

  return { getOrLoad };
}
