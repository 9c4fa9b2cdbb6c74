import assert from 'node:assert/strict';
import { test } from 'node:test';

import { decodeCompiledFile } from '../../../functions/regions/compiledFile.js';
import {
  encodeTokenIndex,
  TOKEN_INDEX_FORMAT,
  TOKEN_INDEX_NAME,
  TokenIndex,
} from '../../../functions/regions/gazetteer/tokenIndex.js';

/** Each key has one posting, and a shard is full with two. */
function createTokenIndex(keys) {
  const postings = { tileIndices: [0], nameScores: [70], contextScores: [0] };
  const tiles = [{ id: 1, placeCount: 1 }];
  const files = encodeTokenIndex(tiles, new Map(keys.map((key) => [key, postings])), 2);
  return new TokenIndex(decodeCompiledFile(TOKEN_INDEX_FORMAT, files.get(TOKEN_INDEX_NAME)));
}

const listShards = (keys) => [...createTokenIndex(keys).groupByShard(keys).values()];

test('a full shard ends before the next prefix', () => {
  assert.deepEqual(listShards(['ash', 'elm', 'oak']), [['ash', 'elm'], ['oak']]);
});

test('the keys with one prefix stay in one shard', () => {
  assert.deepEqual(listShards(['pin', 'pine', 'pinto', 'yew']), [
    ['pin', 'pine', 'pinto'],
    ['yew'],
  ]);
});

test('groupByShard omits a key that sorts before every shard', () => {
  assert.equal(createTokenIndex(['elm']).groupByShard(['ash']).size, 0);
});
