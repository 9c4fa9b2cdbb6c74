import { LRUCache } from 'lru-cache';
import { StreetGraph } from './StreetGraph.js';

/** Measured in Montevideo: an edge in its tile, in the spatial index and in the joined graph. */
const BYTES_PER_EDGE = 250;
/** The objects of a tile's 30 typed arrays, which outweigh the edges of an almost empty tile. */
const BYTES_PER_TILE = 20_000;
/** A large city. With no limit a graph would grow over a country, and be slow to extend. */
const MAX_COMBINED_TILE_COUNT = 36;

const estimateByteLength = (tiles) =>
  tiles.reduce((sum, { edgeCount }) => sum + BYTES_PER_TILE + edgeCount * BYTES_PER_EDGE, 0);

/**
 * Caches street graphs, of at most `maxBytes` in all. Joining tiles takes longer than planning on
 * them, so a request reuses any graph that has all of its tiles. Otherwise its tiles and the graphs
 * that share one of them become one graph, and after a few requests a city needs no more joining.
 * @param {{ readTile: (tileId: number) => Promise<object>, maxBytes: number }} options
 * @returns {(tileIds: number[]) => Promise<StreetGraph>}
 */
export function createGraphCache({ readTile, maxBytes }) {
  /** Each entry is `{ tilesById, graph }`, and is its own key. */
  const entries = new LRUCache({ maxSize: maxBytes });
  let pendingLoad = Promise.resolve();

  const findEntry = (tileIds) =>
    entries.find(({ tilesById }) => tileIds.every((tileId) => tilesById.has(tileId)));

  async function addEntry(tileIds) {
    const overlappingEntries = [...entries.values()].filter(({ tilesById }) =>
      tileIds.some((tileId) => tilesById.has(tileId)),
    );
    const cachedTiles = new Map(overlappingEntries.flatMap(({ tilesById }) => [...tilesById]));
    const requestedTiles = await Promise.all(
      tileIds.map((tileId) => cachedTiles.get(tileId) ?? readTile(tileId)),
    );
    let tiles = requestedTiles;
    for (const other of overlappingEntries) {
      const combinedTiles = [...new Set([...tiles, ...other.tilesById.values()])];
      if (
        combinedTiles.length > MAX_COMBINED_TILE_COUNT ||
        estimateByteLength(combinedTiles) > maxBytes
      )
        continue;
      tiles = combinedTiles;
      entries.delete(other);
    }
    tiles.sort((a, b) => a.tileId - b.tileId);

    const entry = {
      tilesById: new Map(tiles.map((tile) => [tile.tileId, tile])),
      graph: new StreetGraph(tiles),
    };
    // A graph above the limit evicts all others but stays, so that it is not read again at once.
    entries.set(entry, entry, { size: Math.min(estimateByteLength(tiles), maxBytes) });
    return entry;
  }

  /** Loads run one at a time, so that concurrent requests for one area build one graph. */
  function queueLoad(tileIds) {
    const loadEntry = () => findEntry(tileIds) ?? addEntry(tileIds);
    pendingLoad = pendingLoad.then(loadEntry, loadEntry);
    return pendingLoad;
  }

  return async function loadGraph(tileIds) {
    return (findEntry(tileIds) ?? (await queueLoad(tileIds))).graph;
  };
}
