import { findMinimum } from './findMinimum.js';
import { NO_NODE } from './SearchTree.js';

// Penalties, in cost per metre of the path to a via node.
const DETOUR_PENALTY = 1;
const PREVIOUS_VIA_PENALTY = 1.5;
/** The tree must go on this far beyond a via node, as a share of its path: no cul-de-sacs. */
const MIN_CONTINUATION_SHARE = 0.08;

/** Chooses the far points of successive loops in the context's `rootTree`. */
export class ViaSelector {
  #graph;
  #tree;
  #previousVias = [];
  #viasByLength = new Map();
  #maxViaLengthM;

  constructor({ graph, rootTree }) {
    this.#graph = graph;
    this.#tree = rootTree;
    const farthestNode = findMinimum(rootTree.nodes, (node) => -rootTree.lengthsM[node]);
    this.#maxViaLengthM = rootTree.lengthsM[farthestNode] * (1 - 3 * MIN_CONTINUATION_SHARE);
  }

  /** Lists the first node at or beyond `lengthM` of each branch that continues past it. */
  #findVias(lengthM) {
    const { nodes, lengthsM, parentNodes } = this.#tree;
    const isParentBeyond = (node, minLengthM) =>
      parentNodes[node] !== NO_NODE && lengthsM[parentNodes[node]] >= minLengthM;
    const continuationLengthM = lengthM * (1 + MIN_CONTINUATION_SHARE);

    const vias = new Set();
    for (let i = 0; i < nodes.length; i++) {
      let node = nodes[i];
      if (lengthsM[node] < continuationLengthM || isParentBeyond(node, continuationLengthM))
        continue;
      while (isParentBeyond(node, lengthM)) node = parentNodes[node];
      vias.add(node);
    }
    return [...vias];
  }

  /**
   * Returns a node about `preferredLengthM` along the tree, or as far as the tree allows, whose
   * path is cheap, direct, little used and leads away from the previous via nodes. Returns
   * undefined if every such node has been chosen.
   */
  chooseVia(preferredLengthM, usage) {
    const { costs, lengthsM, nodes } = this.#tree;
    const lengthM = Math.min(preferredLengthM, this.#maxViaLengthM);
    if (!this.#viasByLength.has(lengthM)) this.#viasByLength.set(lengthM, this.#findVias(lengthM));
    const usageCosts = this.#tree.getUsageCosts(usage);

    const via = findMinimum(this.#viasByLength.get(lengthM), (node) => {
      const directness = this.#graph.getNodeDistance(nodes[0], node) / lengthsM[node];
      let score = (costs[node] + usageCosts[node]) / lengthsM[node] - DETOUR_PENALTY * directness;
      for (const previousVia of this.#previousVias) {
        if (previousVia === node) return Infinity;
        const closeness = 1 - this.#graph.getNodeDistance(previousVia, node) / lengthM;
        score += PREVIOUS_VIA_PENALTY * Math.max(closeness, 0);
      }
      return score;
    });
    if (via !== undefined) this.#previousVias.push(via);
    return via;
  }
}
