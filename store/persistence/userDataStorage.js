import { clearCache } from '../resources/cacheStorage';

/**
 * The storage engine for redux-persist. A failed write clears the cache to free space and tries
 * again. If it still fails, the value is kept for `retryFailedWrites` and `onStatusChange` receives
 * true until every value is stored.
 */
export function createUserDataStorage({ storage, onStatusChange }) {
  const latestValueByKey = new Map();
  const failedKeys = new Set();

  async function writeLatestValue(key) {
    const writeValue = () => storage.setItem(key, latestValueByKey.get(key));
    try {
      await writeValue().catch(() => clearCache(storage).then(writeValue));
      if (failedKeys.delete(key)) onStatusChange(failedKeys.size > 0);
    } catch {
      failedKeys.add(key);
      onStatusChange(true);
    }
  }

  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    setItem(key, value) {
      latestValueByKey.set(key, value);
      return writeLatestValue(key);
    },
    retryFailedWrites: () => Promise.all([...failedKeys].map(writeLatestValue)),
  };
}
