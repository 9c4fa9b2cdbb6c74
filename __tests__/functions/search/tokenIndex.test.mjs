import assert from 'node:assert/strict';
import { test } from 'node:test';

import { decodeCompiledFile } from '../../../functions/regions/compiledFile.js';
import {
  encodeTokenIndex,
  TOKEN_INDEX_FORMAT,
  TOKEN_INDEX_NAME,
  TokenIndex,
} from '../../../functions/regions/gazetteer/tokenIndex.js';

/** The shards are [elm, pin], [pine, pinewood], [pinto, rose] and [yew]. */
function createTokenIndex(keys = ['yew', 'elm', 'pin', 'pine', 'pinewood', 'pinto', 'rose']) {
  const postings = { tileIndices: [0], nameScores: [70], contextScores: [0] };
  const tiles = [{ id: 1, placeCount: 1, lat: 0, lon: 0 }];
  const files = encodeTokenIndex(tiles, new Map(keys.map((key) => [key, postings])), 2);
  return new TokenIndex(decodeCompiledFile(TOKEN_INDEX_FORMAT, files.get(TOKEN_INDEX_NAME)));
}

test('groupByShard assigns the first and the last key of a shard to it', () => {
  assert.deepEqual(
    [...createTokenIndex().groupByShard(['pin', 'pine', 'pinewood'])],
    [
      [0, ['pin']],
      [1, ['pine', 'pinewood']],
    ],
  );
});

test('groupByShard omits a key that sorts before every shard', () => {
  assert.equal(createTokenIndex().groupByShard(['ash']).size, 0);
});

test('listPrefixShards lists each shard that the keys with a prefix span', () => {
  assert.deepEqual(createTokenIndex().listPrefixShards('pin'), [0, 1, 2]);
});

test('listPrefixShards lists no shard of an empty index', () => {
  assert.deepEqual(createTokenIndex([]).listPrefixShards('pin'), []);
});
