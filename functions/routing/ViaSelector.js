import { getEdge } from '../regions/StreetGraph.js';
import { getGreenShare } from './edgeValues.js';
import { NO_NODE } from './SearchTree.js';

// Bonuses and penalties, in cost per metre of the path to a via node.
/** A direct first part leaves room for a round loop. */
const DIRECTNESS_BONUS = 1;
/** Below the cost of a quiet street: another direction wins only if it is about as quiet. */
const PREVIOUS_VIA_PENALTY = 1.5;
/** Triples the cost of a quiet street, so that a park beyond a main road is still chosen. */
const NON_GREEN_PENALTY = 5;
/** Greenery at a via node is assumed to go on for this share of the path to it. */
const GREEN_AHEAD_SHARE = 0.4;
/** The tree must go on this far beyond a via node, as a share of its path: no cul-de-sacs. */
const MIN_CONTINUATION_SHARE = 0.11;

/** Beyond this share of the longest branch, a small network ends with no way to close a loop. */
const MAX_DEPTH_SHARE = 0.78;

/** Chooses the far points of successive loops in the context's `rootTree`. */
export class ViaSelector {
  #graph;
  #ruler;
  #tree;
  #previousVias = [];
  #viasByLength = new Map();
  #maxViaLengthM;

  constructor({ graph, ruler, rootTree }) {
    this.#graph = graph;
    this.#ruler = ruler;
    this.#tree = rootTree;
    const { nodes, lengthsM } = rootTree;
    let maxLengthM = 0;
    for (let i = 0; i < nodes.length; i++) maxLengthM = Math.max(maxLengthM, lengthsM[nodes[i]]);
    this.#maxViaLengthM = maxLengthM * MAX_DEPTH_SHARE;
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

  #listVias(preferredLengthM) {
    const lengthM = Math.min(preferredLengthM, this.#maxViaLengthM);
    if (!this.#viasByLength.has(lengthM)) this.#viasByLength.set(lengthM, this.#findVias(lengthM));
    return this.#viasByLength.get(lengthM);
  }

  #getBaseScore(node) {
    const { costs, lengthsM, nodes } = this.#tree;
    const distanceM = this.#ruler.getDistanceM(nodes[0], node);
    let score = (costs[node] - DIRECTNESS_BONUS * distanceM) / lengthsM[node];
    for (const previousVia of this.#previousVias) {
      if (previousVia === node) return Infinity;
      const proximity = 1 - this.#ruler.getDistanceM(previousVia, node) / lengthsM[node];
      score += PREVIOUS_VIA_PENALTY * Math.max(proximity, 0);
    }
    return score;
  }

  /** `getExtraCost(node)` is at least 0, so only a node that can still win needs it computed. */
  #chooseBestVia(lengthM, getExtraCost) {
    let bestVia;
    let bestScore = Infinity;
    for (const node of this.#listVias(lengthM)) {
      let score = this.#getBaseScore(node);
      if (score < bestScore) score += getExtraCost(node) / this.#tree.lengthsM[node];
      if (score < bestScore) {
        bestVia = node;
        bestScore = score;
      }
    }
    if (bestVia !== undefined) this.#previousVias.push(bestVia);
    return bestVia;
  }

  /**
   * Returns a node about `lengthM` along the tree, or as far as the tree allows, whose path is
   * cheap, direct, little used and leads away from the previous via nodes. Returns undefined if
   * every such node has been chosen.
   */
  chooseVia(lengthM, usage) {
    return this.#chooseBestVia(lengthM, this.#tree.createUsageCostGetter(usage));
  }

  /** Like `chooseVia`, but for a path that runs through greenery and ends in it. */
  chooseGreenVia(lengthM) {
    const { parentArcs, lengthsM } = this.#tree;
    const getNonGreenLengthM = (arc, arcLengthM) =>
      arcLengthM * (1 - getGreenShare(this.#graph, getEdge(arc)));
    const getPathNonGreenLengthM = this.#tree.createPathSumGetter(getNonGreenLengthM);
    return this.#chooseBestVia(lengthM, (node) => {
      const aheadM = getNonGreenLengthM(parentArcs[node], GREEN_AHEAD_SHARE * lengthsM[node]);
      return NON_GREEN_PENALTY * (getPathNonGreenLengthM(node) + aheadM);
    });
  }
}
