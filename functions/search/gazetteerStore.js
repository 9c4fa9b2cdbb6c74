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

/** Loads the files that search reads, through the byte-bounded cache of `regionStore`. */
export function createGazetteerStore(regionStore) {
  const loadShared = (name, format, Reader) =>
    regionStore.loadSharedFile(name, format, (contents) => new Reader(contents));

  return {
    loadWorld: () => loadShared(WORLD_GAZETTEER_NAME, GAZETTEER_FORMAT, Gazetteer),
    loadRegions: () => loadShared(REGION_GAZETTEER_NAME, GAZETTEER_FORMAT, Gazetteer),
    loadTokenIndex: () => loadShared(TOKEN_INDEX_NAME, TOKEN_INDEX_FORMAT, TokenIndex),
    loadTokenShard: (shardIndex) =>
      loadShared(getTokenShardName(shardIndex), TOKEN_SHARD_FORMAT, TokenShard),

    /** Resolves to the gazetteers of those of `tileIds` that have one. */
    async loadTiles(tileIds) {
      const loadTile = (tileId) =>
        regionStore.loadTileFile(tileId, GAZETTEER_FORMAT, (contents) => new Gazetteer(contents));
      return (await Promise.all(tileIds.map(loadTile))).filter(Boolean);
    },
  };
}
