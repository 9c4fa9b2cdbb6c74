import sum from 'lodash/sum';

function getTotalLength(entries) {
  return sum(Object.values(entries).map((value) => value.length));
}

/** Without a delay it starts no timer, so that tests with fake timers need not advance them. */
async function waitForDelay(delayMs) {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** An in-memory `storage` service. Keys and values are strings. */
export function createFakeStorage() {
  const entries = {};
  let unreadableKeyPrefix = null;
  let readDelayMs = 0;
  let writeDelayMs = 0;
  let capacity = Infinity;

  return {
    async getItem(key) {
      const value = entries[key] ?? null;
      await waitForDelay(readDelayMs);
      if (unreadableKeyPrefix !== null && key.startsWith(unreadableKeyPrefix)) {
        throw new Error(`Cannot read key "${key}".`);
      }
      return value;
    },
    async setItem(key, value) {
      await waitForDelay(writeDelayMs);
      if (getTotalLength({ ...entries, [key]: value }) > capacity) {
        throw new Error(`Cannot write key "${key}": the capacity is ${capacity} characters.`);
      }
      entries[key] = value;
    },
    async removeItem(key) {
      delete entries[key];
    },
    getAllKeys: async () => Object.keys(entries),

    /** Reads of keys that start with `keyPrefix` reject: '' matches every key, and null none. */
    setUnreadableKeyPrefix(keyPrefix) {
      unreadableKeyPrefix = keyPrefix;
    },
    setReadDelayMs(delayMs) {
      readDelayMs = delayMs;
    },
    setWriteDelayMs(delayMs) {
      writeDelayMs = delayMs;
    },
    /** Limits the total length of the values: 0 is a full disk, and Infinity removes the limit. */
    setCapacity(characterCount) {
      capacity = characterCount;
    },
    setEntries(values) {
      Object.assign(entries, values);
    },
    getEntries: () => ({ ...entries }),
    getUsedCapacity: () => getTotalLength(entries),
  };
}
