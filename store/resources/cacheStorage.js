// The cache is disposable: its entries have their own storage keys, apart from user data.
import mapValues from 'lodash/mapValues';

import { parseResource } from './resourceTypes';

const CACHE_PREFIX = 'cache:';
const CACHE_VERSION = 1;

function getStorageKey(type, key) {
  return `${CACHE_PREFIX}v${CACHE_VERSION}:${type}:${key}`;
}

/** Resolves to the entry, or to null when it is absent, unreadable or corrupt. */
export async function readCacheEntry(storage, type, key) {
  try {
    const json = await storage.getItem(getStorageKey(type, key));
    return json === null ? null : parseResource(type, JSON.parse(json));
  } catch {
    return null;
  }
}

/**
 * Removes every entry, of any version, that the index does not list. `getCacheIndex` is called
 * after the keys are listed, so that an entry added in the meantime is kept.
 */
async function pruneCache(storage, getCacheIndex) {
  const storageKeys = await storage.getAllKeys();
  const retainedKeys = Object.entries(getCacheIndex()).flatMap(([type, keys]) =>
    keys.map((key) => getStorageKey(type, key)),
  );
  const evictedKeys = storageKeys.filter(
    (storageKey) => storageKey.startsWith(CACHE_PREFIX) && !retainedKeys.includes(storageKey),
  );
  await Promise.all(evictedKeys.map((storageKey) => storage.removeItem(storageKey)));
}

function getRecentHalf(cacheIndex) {
  return mapValues(cacheIndex, (keys) => keys.slice(0, Math.ceil(keys.length / 2)));
}

/**
 * Writes an entry, then evicts. The write starts first so that it is queued before a background
 * task's final flush. If it fails, it is retried without the less recently used half of the cache.
 */
export async function writeCacheEntry(storage, { type, key, data }, getCacheIndex) {
  const writeEntry = () => storage.setItem(getStorageKey(type, key), JSON.stringify(data));
  try {
    await writeEntry();
  } catch {
    await pruneCache(storage, () => getRecentHalf(getCacheIndex()));
    await writeEntry();
  }
  await pruneCache(storage, getCacheIndex);
}

export function clearCache(storage) {
  return pruneCache(storage, () => ({}));
}
