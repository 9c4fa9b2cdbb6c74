// The position of every node of an extract, sorted by id, in memory that all threads share. At 16
// bytes a node, it is the only part of the build whose memory grows with the extract.
import { readFileSync, writeFileSync } from 'node:fs';
import { sum } from 'd3-array';
import { decodeCompiledFile, encodeCompiledFile } from '../../../functions/regions/compiledFile.js';
import { concatArrays } from '../../../functions/regions/typedArrays.js';
import { createSpillPath } from './spillFile.mjs';

const NODE_FILE_FORMAT = { kind: 'nodes', version: 1 };

/** @typedef {{ ids: Float64Array, latsE6: Int32Array, lonsE6: Int32Array }} NodeStore */

/** Writes the results of `readNodeGroups`, and returns what `createNodeStore` takes. */
export function writeNodeFile(workDirectory, groups) {
  const concatField = (ArrayType, key) =>
    concatArrays([new ArrayType(), ...groups.map((group) => new ArrayType(group[key]))]);
  const arrays = {
    ids: concatField(Float64Array, 'ids'),
    latsE6: concatField(Int32Array, 'latsE6'),
    lonsE6: concatField(Int32Array, 'lonsE6'),
  };
  const filePath = createSpillPath(workDirectory);
  writeFileSync(filePath, encodeCompiledFile(NODE_FILE_FORMAT, { arrays }));
  return { filePath, nodeCount: arrays.ids.length };
}

const readNodeFile = ({ filePath }) =>
  decodeCompiledFile(NODE_FILE_FORMAT, readFileSync(filePath)).arrays;

/** Returns the first index of `ids` whose value is at least `id`. */
function findIdIndex(ids, id) {
  let low = 0;
  let high = ids.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (ids[middle] < id) low = middle + 1;
    else high = middle;
  }
  return low;
}

function isAscending(ids) {
  for (let i = 1; i < ids.length; i++) if (ids[i] < ids[i - 1]) return false;
  return true;
}

/** Sorts the ids in place, then reads each position again into the slot of its id. */
function sortNodeStore(store, nodeFiles) {
  store.ids.sort();
  for (const nodeFile of nodeFiles) {
    const { ids, latsE6, lonsE6 } = readNodeFile(nodeFile);
    ids.forEach((id, fileIndex) => {
      const index = findIdIndex(store.ids, id);
      store.latsE6[index] = latsE6[fileIndex];
      store.lonsE6[index] = lonsE6[fileIndex];
    });
  }
}

/** @returns {NodeStore} */
export function createNodeStore(nodeFiles) {
  const nodeCount = sum(nodeFiles, (nodeFile) => nodeFile.nodeCount);
  const createSharedArray = (ArrayType) =>
    new ArrayType(new SharedArrayBuffer(nodeCount * ArrayType.BYTES_PER_ELEMENT));
  const store = {
    ids: createSharedArray(Float64Array),
    latsE6: createSharedArray(Int32Array),
    lonsE6: createSharedArray(Int32Array),
  };

  let offset = 0;
  for (const nodeFile of nodeFiles) {
    for (const [key, array] of Object.entries(readNodeFile(nodeFile)))
      store[key].set(array, offset);
    offset += nodeFile.nodeCount;
  }
  if (!isAscending(store.ids)) sortNodeStore(store, nodeFiles);
  return store;
}

/** Returns `[lonE6, latE6]` for each of `nodeIds`, or null for a node that the extract lacks. */
export function findNodePoints({ ids, latsE6, lonsE6 }, nodeIds) {
  let index = 0;
  return nodeIds.map((id) => {
    // Most ways were drawn in one edit, so their nodes have consecutive ids.
    index = ids[index] < id && ids[index + 1] === id ? index + 1 : findIdIndex(ids, id);
    return ids[index] === id ? [lonsE6[index], latsE6[index]] : null;
  });
}

/** Maps each id in the set `nodeIds` that `nodeFiles` have to its point, one file at a time. */
export function scanNodeFiles(nodeFiles, nodeIds) {
  const pointsById = new Map();
  for (const nodeFile of nodeIds.size > 0 ? nodeFiles : []) {
    const { ids, latsE6, lonsE6 } = readNodeFile(nodeFile);
    ids.forEach((id, index) => {
      if (nodeIds.has(id)) pointsById.set(id, [lonsE6[index], latsE6[index]]);
    });
  }
  return pointsById;
}
