import { ArcFlag, FULL_SHARE, getEdge, HEADING_COUNT } from './StreetGraph.js';

// A cost of 1 is one metre of park path far from traffic. A quiet street costs about 1.7 a metre.

/** Extra cost of walking a metre a second time. */
export const RETRACE_COST_PER_M = 12;
/** Extra cost of coming back to a junction, as in a figure of eight or a lap of one block. */
export const CROSSING_COST = 1500;

const STEPS_COST_FACTORS = { walk: 3, jog: 8 };
const GREEN_ROUTE_COST_FACTOR = 2.5;
const RIGHT_ANGLE_TURN_COST = 70;
const MAX_FREE_TURN_DEG = 30;
/** About 10 m of quiet street. A finer resolution is slower and gives no better routes. */
const COMFORT_COST_RESOLUTION = 16;

/** Returns the change of direction in degrees, from -180 up to 180; positive is to the right. */
export function getTurnAngle(fromHeading, toHeading) {
  const halfTurn = HEADING_COUNT / 2;
  const steps = ((toHeading - fromHeading + halfTurn) & (HEADING_COUNT - 1)) - halfTurn;
  return (steps * 360) / HEADING_COUNT;
}

const TURN_COSTS = Float32Array.from({ length: HEADING_COUNT }, (value, heading) => {
  const excessDeg = Math.max(Math.abs(getTurnAngle(0, heading)) - MAX_FREE_TURN_DEG, 0);
  return (RIGHT_ANGLE_TURN_COST * excessDeg) / (90 - MAX_FREE_TURN_DEG);
});

export const getTurnCost = (fromHeading, toHeading) =>
  TURN_COSTS[(toHeading - fromHeading) & (HEADING_COUNT - 1)];

/**
 * What a search minimises and which arcs it may use. It is a class because the search reads it for
 * every arc, and V8 gives objects copied by spreading a different hidden class each.
 */
export class CostModel {
  constructor({
    edgeCosts,
    excludedArcFlags,
    stepsCostFactor = 1,
    nonGreenCostFactor = 1,
    turnCostFactor = 1,
    costResolution = 1,
  }) {
    this.edgeCosts = edgeCosts;
    this.excludedArcFlags = excludedArcFlags;
    this.stepsCostFactor = stepsCostFactor;
    this.nonGreenCostFactor = nonGreenCostFactor; // For the part of an edge that is not green.
    this.turnCostFactor = turnCostFactor;
    this.costResolution = costResolution; // Nodes closer in cost may be settled in either order.
  }
}

/** Prefers quiet, green and straight ways. */
export function createComfortModel(graph, { mode, avoidStairs }) {
  return new CostModel({
    edgeCosts: graph.edgeCosts,
    excludedArcFlags: avoidStairs ? ArcFlag.STEPS : 0,
    stepsCostFactor: STEPS_COST_FACTORS[mode],
    costResolution: COMFORT_COST_RESOLUTION,
  });
}

/** Minimises length over the arcs that the given model may use. */
export function createLengthModel(graph, { excludedArcFlags }) {
  return new CostModel({ edgeCosts: graph.edgeLengthsM, excludedArcFlags, turnCostFactor: 0 });
}

export function excludeDeadEnds(costModel) {
  const excludedArcFlags = costModel.excludedArcFlags | ArcFlag.DEAD_END;
  return new CostModel({ ...costModel, excludedArcFlags });
}

export function preferGreenery(costModel) {
  return new CostModel({ ...costModel, nonGreenCostFactor: GREEN_ROUTE_COST_FACTOR });
}

export function getArcCost(graph, { edgeCosts, stepsCostFactor, nonGreenCostFactor }, arc) {
  const edge = getEdge(arc);
  const cost = edgeCosts[edge] * (graph.arcFlags[arc] & ArcFlag.STEPS ? stepsCostFactor : 1);
  if (nonGreenCostFactor === 1) return cost;
  const greenShare = graph.edgeGreenShares[edge] / FULL_SHARE;
  return cost * (greenShare + (1 - greenShare) * nonGreenCostFactor);
}
