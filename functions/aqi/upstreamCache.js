import { LRUCache } from 'lru-cache';

/**
 * Creates a bounded cache. `getOrLoad(key, load)` resolves to the cached value, or else to that of
 * `load()`, which concurrent callers share. `load` resolves to `{ value, ttlMs }`; a rejection or
 * a `ttlMs` of 0 stores nothing.
 */
export function createUpstreamCache({ maxEntryCount }) {
  // Entries age by the wall clock, as the timestamps inside them do.
  const values = new LRUCache({
    max: maxEntryCount,
    perf: { now: () => Date.now() },
    ttlResolution: 0,
  });
  // Not LRUCache.fetch, whose pending loads take a slot: failing loads would evict good entries.
  const pendingLoads = new Map();

  async function loadAndStore(key, load) {
    const { value, ttlMs } = await load();
    if (ttlMs > 0) values.set(key, value, { ttl: ttlMs });
    return value;
  }

  async function getOrLoad(key, load) {
    const cachedValue = values.get(key);
    if (cachedValue !== undefined) return cachedValue;
    if (!pendingLoads.has(key)) {
      const pendingLoad = loadAndStore(key, load).finally(() => pendingLoads.delete(key));
      pendingLoads.set(key, pendingLoad);
    }
    return pendingLoads.get(key);
  }

  return { getOrLoad };
}
