import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BucketQueue } from '../../../functions/routing/BucketQueue.js';

/** Returns a queue whose items are the indices of `priorities`. */
function createQueue(priorities) {
  const queue = new BucketQueue(8);
  priorities.forEach((priority, item) => queue.push(item, priority));
  return queue;
}

const popAllItems = (queue) => Array.from({ length: queue.length }, () => queue.pop());

test('items are popped in order of priority', () => {
  assert.deepEqual(popAllItems(createQueue([70, 0, 5000, 3.5])), [1, 3, 0, 2]);
});

test('items of one bucket are popped last in, first out', () => {
  assert.deepEqual(popAllItems(createQueue([4.1, 4.9, 4.5])), [2, 1, 0]);
});

test('an item pushed below the last popped priority is popped next', () => {
  const queue = createQueue([10, 20]);
  queue.pop();
  queue.push(2, 5);
  assert.deepEqual(popAllItems(queue), [2, 1]);
});

test('a priority beyond the last bucket is popped last', () => {
  assert.deepEqual(popAllItems(createQueue([1e12, 200_000])), [1, 0]);
});

test('clear removes every item and restores the capacity', () => {
  const queue = createQueue([1, 2, 3, 4, 5, 6, 7, 8]);
  queue.pop();
  queue.clear();
  queue.push(20, 9);
  queue.push(21, 0);
  assert.deepEqual(popAllItems(queue), [21, 20]);
});
