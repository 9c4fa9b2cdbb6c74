import { writeStatusChanged } from './slice';
import { clearCache, pruneCache } from '../resources/cacheStorage';
import { selectPinnedKeys } from '../resources/selectors';

/**
 * The redux-persist storage engine of user data. A value that cannot be written, or that would
 * replace data which did not open, is kept for `writePendingValues`.
 */
export function createUserDataStorage({ storage, log }, getStore) {
  const latestValueByKey = new Map();
  const pendingKeys = new Set();
  let isWritable = false;

  /** Frees space in two steps, so that the places in use keep their offline data if they can. */
  async function writeWithEviction(key) {
    const evictions = [
      () => pruneCache(storage, () => selectPinnedKeys(getStore().getState())),
      () => clearCache(storage),
    ];
    for (const evictEntries of evictions) {
      try {
        return await storage.setItem(key, latestValueByKey.get(key));
      } catch (error) {
        log.reportError('writeUserData', error);
        await evictEntries();
      }
    }
    return storage.setItem(key, latestValueByKey.get(key));
  }

  async function writeLatestValue(key) {
    if (!isWritable) {
      pendingKeys.add(key);
      return;
    }
    try {
      await writeWithEviction(key);
      if (pendingKeys.delete(key) && pendingKeys.size === 0) {
        getStore().dispatch(writeStatusChanged(false));
      }
    } catch (error) {
      log.reportError('writeUserData', error);
      pendingKeys.add(key);
      getStore().dispatch(writeStatusChanged(true));
    }
  }

  return {
    async getItem(key) {
      const json = await storage.getItem(key);
      // redux-persist would take an empty value for a new install.
      if (json === '') throw new Error(`The stored value of "${key}" is empty.`);
      return json;
    },
    setItem(key, json) {
      latestValueByKey.set(key, json);
      return writeLatestValue(key);
    },
    /** A flush calls `setItem` from inside the reducer, where it cannot read this from the store. */
    setIsWritable(value) {
      isWritable = value;
    },
    writePendingValues: () => Promise.all([...pendingKeys].map(writeLatestValue)),
  };
}
