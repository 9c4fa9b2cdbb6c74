/** Priorities beyond the last bucket share it. */
const BUCKET_COUNT = 2 ** 18;
const NO_ENTRY = 0;

/**
 * Dial's priority queue of integers: one linked list for each whole priority. `push` takes constant
 * time, and so does `pop` while priorities lie close together, as on the frontier of a search.
 * Items whose priorities have the same integer part are popped last in, first out.
 */
export class BucketQueue {
  #firstEntries = new Int32Array(BUCKET_COUNT);
  #nextEntries;
  #items;
  #pushCount = 0;
  // Every bucket outside this range is empty.
  #minBucket = BUCKET_COUNT;
  #maxBucket = 0;
  length = 0;

  /** @param {number} maxPushCount The most calls of `push` between two calls of `clear`. */
  constructor(maxPushCount) {
    this.#nextEntries = new Int32Array(maxPushCount + 1);
    this.#items = new Int32Array(maxPushCount + 1);
  }

  clear() {
    this.#firstEntries.fill(NO_ENTRY, this.#minBucket, this.#maxBucket + 1);
    this.#minBucket = BUCKET_COUNT;
    this.#maxBucket = 0;
    this.#pushCount = 0;
    this.length = 0;
  }

  /** @param {number} priority At least 0. */
  push(item, priority) {
    const bucket = priority < BUCKET_COUNT ? priority | 0 : BUCKET_COUNT - 1;
    const entry = ++this.#pushCount;
    this.#items[entry] = item;
    this.#nextEntries[entry] = this.#firstEntries[bucket];
    this.#firstEntries[bucket] = entry;
    if (bucket < this.#minBucket) this.#minBucket = bucket;
    if (bucket > this.#maxBucket) this.#maxBucket = bucket;
    this.length++;
  }

  /** Removes and returns an item of the lowest priority. Requires `length > 0`. */
  pop() {
    const firstEntries = this.#firstEntries;
    let bucket = this.#minBucket;
    while (firstEntries[bucket] === NO_ENTRY) bucket++;
    const entry = firstEntries[bucket];
    firstEntries[bucket] = this.#nextEntries[entry];
    this.#minBucket = bucket;
    this.length--;
    return this.#items[entry];
  }
}
