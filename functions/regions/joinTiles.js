// Joins the parts of decoded graph tiles that refer across a tile boundary.
import { concatArrays, gatherValues, groupIndicesByKey } from './typedArrays.js';

/**
 * Redirects the arcs at each boundary node to its copy in the first tile that has it, and lists
 * each node's arcs. The other copies stay in the node arrays, with no arcs.
 */
export function joinTopology(tiles, tileNodeOffsets) {
  const nodesByKey = new Map();
  const headNodeLists = tiles.map((tile, tileIndex) => {
    const graphNodes = new Int32Array(tile.nodeLatsE6.length);
    for (let node = 0; node < graphNodes.length; node++) {
      graphNodes[node] = tileNodeOffsets[tileIndex] + node;
    }
    for (const { key, node } of tile.boundaryNodes) {
      if (nodesByKey.has(key)) graphNodes[node] = nodesByKey.get(key);
      else nodesByKey.set(key, graphNodes[node]);
    }
    return gatherValues(graphNodes, tile.arcHeadNodes);
  });

  const arcHeadNodes = concatArrays(headNodeLists);
  const { offsets, indices: arcs } = groupIndicesByKey(arcHeadNodes, tileNodeOffsets.at(-1));
  // Reversing the arcs that arrive at a node gives the arcs that leave it.
  for (let i = 0; i < arcs.length; i++) arcs[i] ^= 1;
  return { arcHeadNodes, nodeArcOffsets: offsets, outgoingArcs: arcs };
}

/** Lists the pairs of parallel edges that lie in two different tiles, both of them in `tiles`. */
function resolveExternalParallels(tiles, tileEdgeOffsets) {
  const edgesBySegmentKey = new Map(
    tiles.flatMap(({ boundarySegments }, tileIndex) =>
      boundarySegments.map(({ key, edge }) => [key, tileEdgeOffsets[tileIndex] + edge]),
    ),
  );
  return tiles.flatMap(({ externalParallels }, tileIndex) =>
    externalParallels
      .filter(({ segmentKey }) => edgesBySegmentKey.has(segmentKey))
      .map(({ segmentKey, edge, share }) => ({
        source: edgesBySegmentKey.get(segmentKey),
        edge: tileEdgeOffsets[tileIndex] + edge,
        share,
      })),
  );
}

/** Lists for each edge the edges that run beside it. */
export function joinParallels(tiles, tileEdgeOffsets) {
  const pairs = resolveExternalParallels(tiles, tileEdgeOffsets);
  const parts = [
    {
      parallelSources: Int32Array.from(pairs, ({ source }) => source),
      parallelEdges: Int32Array.from(pairs, ({ edge }) => edge),
      parallelShares: Uint8Array.from(pairs, ({ share }) => share),
    },
    ...tiles,
  ];
  const partEdgeOffsets = [0, ...tileEdgeOffsets];
  const concatField = (key, increments) =>
    concatArrays(
      parts.map((part) => part[key]),
      increments,
    );

  const sources = concatField('parallelSources', partEdgeOffsets);
  const { offsets, indices } = groupIndicesByKey(sources, tileEdgeOffsets.at(-1));
  return {
    edgeParallelOffsets: offsets,
    parallelEdges: gatherValues(concatField('parallelEdges', partEdgeOffsets), indices),
    parallelShares: gatherValues(concatField('parallelShares'), indices),
  };
}
