// The cache is disposable: its entries have their own storage keys, apart from user data.
import { CACHE_VERSION } from './cacheSchemas';
import { parseReply } from './replySchemas';
import { RESOURCE_TYPES } from './resourceTypes';

const CACHE_PREFIX = 'cache:';
const PROBE_KEY = `${CACHE_PREFIX}probe`;

function getStorageKey(type, key) {
  return `${CACHE_PREFIX}v${CACHE_VERSION}:${type}:${key}`;
}

/** Resolves to the entry, or to null when it is absent. Rejects when it is unreadable or corrupt. */
export async function readCacheEntry(storage, type, key) {
  const json = await storage.getItem(getStorageKey(type, key));
  return json === null ? null : parseReply(RESOURCE_TYPES[type].cacheSchema, JSON.parse(json));
}

export function writeCacheEntry(storage, { type, key, data }) {
  return storage.setItem(getStorageKey(type, key), JSON.stringify(data));
}

/**
 * Removes every entry, of any version, except the keys per type that `getRetainedKeys` returns. It
 * is called after the entries are listed, so that an entry added in the meantime is kept.
 */
export async function pruneCache(storage, getRetainedKeys) {
  const storageKeys = await storage.getAllKeys();
  const retainedKeys = Object.entries(getRetainedKeys()).flatMap(([type, keys]) =>
    keys.map((key) => getStorageKey(type, key)),
  );
  const evictedKeys = storageKeys.filter(
    (storageKey) => storageKey.startsWith(CACHE_PREFIX) && !retainedKeys.includes(storageKey),
  );
  await Promise.all(evictedKeys.map((storageKey) => storage.removeItem(storageKey)));
}

/**
 * Removes every entry to free space. It rejects and removes nothing when storage refuses even an
 * empty value, because more space would not make a write succeed.
 */
export async function clearCache(storage) {
  await storage.setItem(PROBE_KEY, '');
  await pruneCache(storage, () => ({}));
}
