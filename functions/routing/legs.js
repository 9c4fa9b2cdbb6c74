import { findMinimum } from './findMinimum.js';

/**
 * A path longer than the region is wide is built from several legs, each a search that avoids the
 * ones before. This bounds their number.
 */
export const MAX_LEG_COUNT = 10;
/** A loop or a one-way route that repeats more of itself than this is in effect an out-and-back. */
export const MAX_RETRACE_SHARE = 0.2;
/** A leg stops short of its far point, which is often at the edge of the map with no way on. */
const LEG_END_SHARE = 0.7;

/**
 * @typedef {{ arcs: number[], sources: object[] }} Prefix The fixed beginning of a path: the
 *   `sources` from which the next leg is searched, and the `arcs` before them.
 */

/** @returns {Prefix} `prefix` followed by the path to `node` in a tree searched from it. */
export function extendPrefix(prefix, tree, node) {
  const arcs = prefix.arcs.concat(tree.getArcs(node));
  return { arcs, sources: [{ arc: arcs.pop(), lengthM: tree.lengthsM[node], cost: 0 }] };
}

/** Returns where to end the leg towards the one of `nodes` that is far and cheap per metre. */
export function findLongLegEnd(prefix, tree, nodes) {
  const prefixLengthM = Math.max(...prefix.sources.map(({ lengthM }) => lengthM));
  const getLegLengthM = (node) => tree.lengthsM[node] - prefixLengthM;
  let legEnd = findMinimum(nodes, (node) =>
    getLegLengthM(node) > 1 ? tree.costs[node] / getLegLengthM(node) ** 2 : Infinity,
  );
  if (legEnd === undefined) return undefined;

  const minLengthM = getLegLengthM(legEnd) * LEG_END_SHARE;
  while (getLegLengthM(tree.parentNodes[legEnd]) >= minLengthM) legEnd = tree.parentNodes[legEnd];
  return legEnd;
}
