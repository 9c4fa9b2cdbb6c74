import { findMinimum } from './findMinimum.js';

/**
 * A path longer than the region is wide is built from several legs, each a search that avoids the
 * ones before. This bounds their number.
 */
export const MAX_LEG_COUNT = 10;

/**
 * @typedef {{ arcs: number[], sources: object[] }} Prefix The fixed beginning of a path: the
 *   `sources` from which the next leg is searched, and the `arcs` before them.
 */

/** @returns {Prefix} `prefix` followed by the path to `node` in a tree searched from it. */
export function extendPrefix(prefix, tree, node) {
  const arcs = prefix.arcs.concat(tree.getArcs(node));
  return { arcs, sources: [{ arc: arcs.pop(), lengthM: tree.lengthsM[node], cost: 0 }] };
}

/** Of `nodes`, returns the end of the leg that best combines length with a low cost per metre. */
export function findLongLegEnd(prefix, tree, nodes) {
  const prefixLengthM = Math.max(...prefix.sources.map(({ lengthM }) => lengthM));
  return findMinimum(nodes, (node) => {
    const legLengthM = tree.lengthsM[node] - prefixLengthM;
    return legLengthM > 1 ? tree.costs[node] / legLengthM ** 2 : Infinity;
  });
}
