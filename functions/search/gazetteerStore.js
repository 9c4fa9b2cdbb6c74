import {
  Gazetteer,
  GAZETTEER_FORMAT,
  REGION_GAZETTEER_NAME,
  WORLD_GAZETTEER_NAME,
} from '../regions/gazetteer/Gazetteer.js';
import {
  getTokenShardName,
  TOKEN_INDEX_FORMAT,
  TOKEN_INDEX_NAME,
  TOKEN_SHARD_FORMAT,
  TokenIndex,
  TokenShard,
} from '../regions/gazetteer/tokenIndex.js';
import { listTileIds } from '../regions/tileGrid.js';

/** Reaches the adjacent tiles from a position near the boundary of its own. */
const MARGIN_DEG = 0.01;

/** Loads the files that search reads, through the byte-bounded cache of `regionStore`. */
export function createGazetteerStore(regionStore) {
  const loadShared = (name, format, Reader) =>
    regionStore.loadSharedFile(name, format, (contents) => new Reader(contents));

  /** Resolves to the gazetteers of those of `tileIds` that have one. */
  async function loadTiles(tileIds) {
    const loadTile = (tileId) =>
      regionStore.loadTileFile(tileId, GAZETTEER_FORMAT, (contents) => new Gazetteer(contents));
    return (await Promise.all(tileIds.map(loadTile))).filter(Boolean);
  }

  return {
    loadWorld: () => loadShared(WORLD_GAZETTEER_NAME, GAZETTEER_FORMAT, Gazetteer),
    loadRegions: () => loadShared(REGION_GAZETTEER_NAME, GAZETTEER_FORMAT, Gazetteer),
    loadTokenIndex: () => loadShared(TOKEN_INDEX_NAME, TOKEN_INDEX_FORMAT, TokenIndex),
    loadTokenShard: (shardIndex) =>
      loadShared(getTokenShardName(shardIndex), TOKEN_SHARD_FORMAT, TokenShard),
    loadTiles,
    loadTilesAround: ({ lat, lon }) =>
      loadTiles(
        listTileIds([lon - MARGIN_DEG, lat - MARGIN_DEG, lon + MARGIN_DEG, lat + MARGIN_DEG]),
      ),
  };
}
