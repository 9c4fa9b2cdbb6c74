import FlatQueue from 'flatqueue';

import { getDistanceM } from '../regions/gazetteer/placeGeometry.js';
import { MAX_PREFIX_KEY_LENGTH } from '../regions/gazetteer/tokenIndex.js';
import { getDistancePenalty, LOCAL_REACH_M } from './distancePenalty.js';

// These limits bound the time and the memory of a search, however much is covered. They apply
// once to the best tiles anywhere, and once to the best tiles around the bias position.
const MAX_TILE_COUNT = 24;
const MAX_PLACE_COUNT = 50_000;

/** However dense they are, a position at a corner of the grid needs four tiles. */
const MIN_TILE_COUNT = 4;

const OPTIONAL_TERM_WEIGHT = 0.25;
/** Converts a posting's score to the units of a match's score. */
const POSTING_SCORE_UNIT = 0.1;
/** About half the diagonal of a tile. */
const TILE_RADIUS_M = 7000;

/** Resolves to the term's best `nameScores` and `contextScores`, by tile index. */
async function scoreTerm(store, tokenIndex, term) {
  const nameScores = new Uint8Array(tokenIndex.tiles.length);
  const contextScores = new Uint8Array(tokenIndex.tiles.length);
  function addPosting(tileIndex, nameScore, contextScore) {
    nameScores[tileIndex] = Math.max(nameScores[tileIndex], nameScore);
    contextScores[tileIndex] = Math.max(contextScores[tileIndex], contextScore);
  }

  const isLongPrefix = term.isPrefix && term.text.length > MAX_PREFIX_KEY_LENGTH;
  for (const [shardIndex, keys] of tokenIndex.groupByShard(term.alternatives)) {
    const shard = await store.loadTokenShard(shardIndex);
    for (const start of shard.keys.findIndices(keys)) {
      shard.visitPostings({ start, end: start + 1 }, addPosting);
    }
    if (isLongPrefix && keys.includes(term.text)) {
      shard.visitPostings(shard.keys.findPrefixRange(term.text), addPosting);
    }
  }
  return { isRequired: term.isRequired, nameScores, contextScores };
}

/**
 * Estimates the score of a tile's best match: each term counts in a name or in a context, and at
 * least one counts in a name. Returns -Infinity if the tile cannot have a match.
 */
function scoreTile(termScores, tileIndex) {
  let score = 0;
  let minNameLoss = Infinity;
  for (const { isRequired, nameScores, contextScores } of termScores) {
    const nameScore = nameScores[tileIndex];
    const bestScore = Math.max(nameScore, contextScores[tileIndex]);
    if (isRequired && bestScore === 0) return -Infinity;
    score += isRequired ? bestScore : OPTIONAL_TERM_WEIGHT * bestScore;
    if (nameScore > 0) minNameLoss = Math.min(minNameLoss, bestScore - nameScore);
  }
  return (POSTING_SCORE_UNIT * (score - minNameLoss)) / termScores.length;
}

function selectBestTileIds(tiles, getScore) {
  const queue = new FlatQueue();
  for (const tile of tiles) queue.push(tile, -getScore(tile));
  const tileIds = [];
  let placeCount = 0;
  while (queue.length > 0 && tileIds.length < MAX_TILE_COUNT) {
    const tile = queue.pop();
    tileIds.push(tile.id);
    placeCount += tile.placeCount;
    if (placeCount >= MAX_PLACE_COUNT && tileIds.length >= MIN_TILE_COUNT) break;
  }
  return tileIds;
}

/**
 * Resolves to the gazetteers of the tiles that are likeliest to hold the best matches of `terms`.
 * @param {import('./parseQuery.js').QueryTerm[]} terms
 * @param {{ lat: number, lon: number } | null} biasPosition
 */
export async function selectTiles(store, terms, biasPosition) {
  const tokenIndex = await store.loadTokenIndex();
  const termScores = await Promise.all(terms.map((term) => scoreTerm(store, tokenIndex, term)));
  const tiles = [];
  tokenIndex.tiles.forEach((tile, tileIndex) => {
    const score = scoreTile(termScores, tileIndex);
    if (score > -Infinity) tiles.push({ score, ...tile });
  });

  function getBiasedScore(tile) {
    const distanceM = Math.max(getDistanceM(biasPosition, tile) - TILE_RADIUS_M, 0);
    return tile.score - getDistancePenalty(distanceM, LOCAL_REACH_M);
  }
  const nearbyTileIds = biasPosition ? selectBestTileIds(tiles, getBiasedScore) : [];
  const bestTileIds = selectBestTileIds(tiles, ({ score }) => score);
  return store.loadTiles([...new Set([...nearbyTileIds, ...bestTileIds])]);
}
