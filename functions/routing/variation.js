/** 2¹² microdegrees are about 450 m, so a route avoids a district and does not zigzag by block. */
const CELL_SIZE_LOG2 = 12;
/** Factors run from the inverse of this up to it. With less, the same park wins every time. */
const MAX_VARIATION_FACTOR = 8;
/** 2³² divided by the golden ratio, the multiplier of Fibonacci hashing. */
const HASH_MULTIPLIER = 0x9e3779b1;

function mixHash(hash, integer) {
  const product = Math.imul(hash ^ integer, HASH_MULTIPLIER);
  return Math.imul(product ^ (product >>> 16), HASH_MULTIPLIER);
}

/**
 * Returns a pseudo-random cost factor that is constant within a cell of the map, and 1 for
 * `variationIndex` 0. It hashes coordinates, because an edge's index depends on the loaded tiles.
 */
export function getVariationFactor(graph, edge, variationIndex) {
  if (variationIndex === 0) return 1;
  const point = graph.edgePointOffsets[edge];
  const row = graph.pointLatsE6[point] >> CELL_SIZE_LOG2;
  const column = graph.pointLonsE6[point] >> CELL_SIZE_LOG2;
  const signedHash = mixHash(mixHash(mixHash(0, variationIndex), row), column);
  return Math.exp((Math.log(MAX_VARIATION_FACTOR) * signedHash) / 2 ** 31);
}
