import { ArcFlag, getEdge, HEADING_COUNT } from '../regions/StreetGraph.js';

/** Streets bend this much at junctions that a walker takes as straight on. */
const MAX_FREE_TURN_DEG = 30;

/** Returns the change of direction, from -180 up to 180 degrees; positive is to the right. */
export function getTurnAngleDeg(fromHeading, toHeading) {
  const halfTurn = HEADING_COUNT / 2;
  const steps = ((toHeading - fromHeading + halfTurn) & (HEADING_COUNT - 1)) - halfTurn;
  return (steps * 360) / HEADING_COUNT;
}

/** By difference of headings: the part of the turn that has a cost. */
const CHARGED_ANGLES_DEG = Float32Array.from({ length: HEADING_COUNT }, (value, heading) =>
  Math.max(Math.abs(getTurnAngleDeg(0, heading)) - MAX_FREE_TURN_DEG, 0),
);

/** What a search minimises, which arcs it may use and how it counts their length. */
export class CostModel {
  /**
   * @param {object} options
   * @param {import('../regions/StreetGraph.js').StreetGraph} options.graph
   * @param {(edge: number) => number} options.computeEdgeCost
   * @param {Float32Array | null} options.edgeCosts Memoizes `computeEdgeCost`; 0 is not computed.
   * @param {number} options.turnCostPerDeg
   * @param {number} options.costResolution Nodes closer in cost may be settled in either order.
   * @param {number} options.excludedArcFlags
   * @param {((arc: number) => number) | null} options.getLengthFactor See `getEffectiveLengthM`.
   */
  constructor(options) {
    this.graph = options.graph;
    this.computeEdgeCost = options.computeEdgeCost;
    this.edgeCosts = options.edgeCosts;
    this.turnCostPerDeg = options.turnCostPerDeg;
    this.costResolution = options.costResolution;
    this.excludedArcFlags = options.excludedArcFlags;
    this.getLengthFactor = options.getLengthFactor;
  }

  withEdgeCost(computeEdgeCost) {
    return new CostModel({ ...this, computeEdgeCost, edgeCosts: null });
  }

  withLengthAsCost() {
    const { edgeLengthsM } = this.graph;
    return new CostModel({
      ...this,
      computeEdgeCost: (edge) => edgeLengthsM[edge],
      edgeCosts: edgeLengthsM,
      turnCostPerDeg: 0,
      costResolution: 1,
    });
  }

  withoutDeadEnds() {
    return new CostModel({ ...this, excludedArcFlags: this.excludedArcFlags | ArcFlag.DEAD_END });
  }

  getArcCost(arc) {
    const edge = getEdge(arc);
    if (this.edgeCosts === null) return this.computeEdgeCost(edge);
    return this.edgeCosts[edge] || this.#memoizeEdgeCost(edge);
  }

  /** Returns the stored value, whose precision is lower than that of the computed one. */
  #memoizeEdgeCost(edge) {
    this.edgeCosts[edge] = this.computeEdgeCost(edge);
    return this.edgeCosts[edge];
  }

  getTurnCost(fromHeading, toHeading) {
    const angleDeg = CHARGED_ANGLES_DEG[(toHeading - fromHeading) & (HEADING_COUNT - 1)];
    return this.turnCostPerDeg * angleDeg;
  }

  /**
   * What `arc` counts towards the target: its length for a distance target, and for a duration
   * target the length of level ground that takes the same time.
   */
  getEffectiveLengthM(arc) {
    const lengthM = this.graph.edgeLengthsM[getEdge(arc)];
    return this.getLengthFactor === null ? lengthM : lengthM * this.getLengthFactor(arc);
  }
}
