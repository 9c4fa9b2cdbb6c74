// The token index tells which tiles contain a token, so that a search reads only a few of them. Its
// sorted keys are split into shards, and its root holds each shard's first key.
import { encodeCompiledFile } from '../compiledFile.js';
import { getTileBounds } from '../tileGrid.js';
import { getCenter } from './placeGeometry.js';
import { encodeStringTable, encodeTable, StringTable, Table } from './tables.js';

export const TOKEN_INDEX_FORMAT = { kind: 'token-index', version: 2, isDeflated: true };
export const TOKEN_SHARD_FORMAT = { kind: 'token-shard', version: 1, isDeflated: true };
export const TOKEN_INDEX_NAME = 'token-index';
export const getTokenShardName = (shardIndex) => `token-shard-${shardIndex}`;

/**
 * The keys are all tokens, and their prefixes of up to this length. Too many tokens start with such
 * a prefix to read the postings of each. All keys with one such prefix are in one shard.
 */
export const MAX_PREFIX_KEY_LENGTH = 3;

const DEFAULT_SHARD_POSTING_COUNT = 30_000;

/**
 * @typedef {object} Postings Parallel arrays with one item for each tile that contains a key.
 * @property {number[]} tileIndices Indices into the index's `tiles`.
 * @property {number[]} nameScores 1 to 255 by the tile's best place with the key in its name, else 0.
 * @property {number[]} contextScores The same for the key in a place's context.
 */

function encodeShard(keys, postingsByKey) {
  const listRows = (field) => keys.map((key) => postingsByKey.get(key)[field]);
  const arrays = {
    ...encodeStringTable('key', keys),
    ...encodeTable('tileIndex', listRows('tileIndices')),
    nameScores: new Uint8Array(listRows('nameScores').flat()),
    contextScores: new Uint8Array(listRows('contextScores').flat()),
  };
  return encodeCompiledFile(TOKEN_SHARD_FORMAT, { arrays });
}

/**
 * Returns the root and the shards of the token index, by shared file name.
 * @param {{ id: number, placeCount: number }[]} tiles
 * @param {Map<string, Postings>} postingsByKey
 * @param {number} [shardPostingCount] A shard ends with the prefix with which it reaches this size.
 * @returns {Map<string, Buffer>}
 */
export function encodeTokenIndex(
  tiles,
  postingsByKey,
  shardPostingCount = DEFAULT_SHARD_POSTING_COUNT,
) {
  const shards = [];
  let postingCount = Infinity;
  for (const key of [...postingsByKey.keys()].sort()) {
    if (postingCount >= shardPostingCount && key.length <= MAX_PREFIX_KEY_LENGTH) {
      shards.push([]);
      postingCount = 0;
    }
    shards.at(-1).push(key);
    postingCount += postingsByKey.get(key).tileIndices.length;
  }

  const firstKeys = shards.map((keys) => keys[0]);
  const arrays = {
    ...encodeStringTable('firstKey', firstKeys),
    tileIds: Uint32Array.from(tiles, ({ id }) => id),
    tilePlaceCounts: Uint32Array.from(tiles, ({ placeCount }) => placeCount),
  };
  return new Map([
    [TOKEN_INDEX_NAME, encodeCompiledFile(TOKEN_INDEX_FORMAT, { arrays })],
    ...shards.map((keys, index) => [getTokenShardName(index), encodeShard(keys, postingsByKey)]),
  ]);
}

/** Reads the root of the token index. */
export class TokenIndex {
  #firstKeys;

  constructor({ arrays }) {
    this.#firstKeys = new StringTable(arrays, 'firstKey');
    /** `{ id, placeCount, lat, lon }` by tile index. */
    this.tiles = Array.from(arrays.tileIds, (id, tileIndex) => ({
      id,
      placeCount: arrays.tilePlaceCounts[tileIndex],
      ...getCenter(getTileBounds(id)),
    }));
  }

  /** Returns `keys` by the index of the shard that would hold them. */
  groupByShard(keys) {
    const keysByShard = new Map();
    for (const key of keys) {
      const shardIndex = this.#firstKeys.findFloorIndex(key);
      if (shardIndex === -1) continue;
      if (!keysByShard.has(shardIndex)) keysByShard.set(shardIndex, []);
      keysByShard.get(shardIndex).push(key);
    }
    return keysByShard;
  }
}

/** Reads one shard of the token index. */
export class TokenShard {
  #arrays;
  #tileIndices;

  constructor({ arrays }) {
    this.#arrays = arrays;
    this.#tileIndices = new Table(arrays, 'tileIndex');
    this.keys = new StringTable(arrays, 'key');
  }

  /** Calls `visit(tileIndex, nameScore, contextScore)` for the keys in the half-open range. */
  visitPostings({ start, end }, visit) {
    const { nameScores, contextScores } = this.#arrays;
    const { offsets, values } = this.#tileIndices;
    for (let offset = offsets[start]; offset < offsets[end]; offset++) {
      visit(values[offset], nameScores[offset], contextScores[offset]);
    }
  }
}
