import { pairs } from 'd3-array';
import simplify from 'simplify-js';
import { encodeShare } from './edgeAttributes.mjs';
import { getLineLengthM } from './planarGeometry.mjs';
import { SegmentIndex } from './spatialIndex.mjs';

/** Edges this close, such as opposite sidewalks or carriageways, count as the same street. */
const MAX_PARALLEL_DISTANCE_M = 35;
const MIN_PARALLEL_SHARE = 0.1;
/** Edges are compared segment by segment, so they are first simplified to within this distance. */
const SIMPLIFY_TOLERANCE_M = 2;

/** Equal for both directions of a segment, and in every tile. */
const getSegmentKey = (from, to) => `${from.lonE6 + to.lonE6},${from.latE6 + to.latE6}`;

/**
 * Returns the `parallels`, `externalParallels` and `segmentKeys` of each of `tileEdges`.
 * @param {import('./walkableEdges.mjs').Edge[]} tileEdges
 * @param {import('./walkableEdges.mjs').Edge[]} marginEdges The edges of the adjacent tiles.
 */
export function findParallelEdges(tileEdges, marginEdges) {
  const lines = [...tileEdges, ...marginEdges].map((edge, index) => ({
    vertices: simplify(edge.vertices, SIMPLIFY_TOLERANCE_M, true),
    edge,
    index,
  }));
  const lineIndex = new SegmentIndex(lines);

  return lines.slice(0, tileEdges.length).map(({ vertices, edge }) => {
    const lengthM = getLineLengthM(vertices);
    const result = { parallels: [], externalParallels: [], segmentKeys: [] };
    for (const [other, parallelLengthM] of lineIndex.getParallelLengthsM(
      vertices,
      MAX_PARALLEL_DISTANCE_M,
    )) {
      const isExternal = other.index >= tileEdges.length;
      if (isExternal) result.segmentKeys = pairs(edge.vertices, getSegmentKey);
      if (parallelLengthM < MIN_PARALLEL_SHARE * lengthM) continue;
      const share = encodeShare(parallelLengthM / lengthM);
      if (isExternal) {
        const segmentKeys = pairs(other.edge.vertices, getSegmentKey);
        result.externalParallels.push({ segmentKey: segmentKeys[segmentKeys.length >> 1], share });
      } else result.parallels.push({ edge: other.index, share });
    }
    return result;
  });
}
