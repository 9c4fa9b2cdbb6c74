import { getEdge, HEADING_COUNT } from '../regions/StreetGraph.js';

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
   * @param {Float32Array} options.edgeCosts Memoizes `computeEdgeCost`; 0 means not computed.
   * @param {number} options.turnCostPerDeg
   * @param {number} options.excludedArcFlags
   * @param {((arc: number) => number) | null} options.getLengthFactor See `getEffectiveLengthM`.
   */
  constructor(options) {
    this.graph = options.graph;
    this.computeEdgeCost = options.computeEdgeCost;
    this.edgeCosts = options.edgeCosts;
    this.turnCostPerDeg = options.turnCostPerDeg;
    this.excludedArcFlags = options.excludedArcFlags;
    this.getLengthFactor = options.getLengthFactor;
  }

  /** Returns a copy in which `overrides` replace options of the constructor. */
  derive(overrides) {
    return new CostModel({ ...this, ...overrides });
  }

  getArcCost(arc) {
    const edge = getEdge(arc);
    if (this.edgeCosts[edge] === 0) this.edgeCosts[edge] = this.computeEdgeCost(edge);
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
