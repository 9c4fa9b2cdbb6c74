import { ArcFlag, getEdge, HEADING_COUNT } from './StreetGraph.js';

// A cost of 1 is one metre of park path far from traffic. A quiet street costs about 1.5 a metre.

const STEPS_COST_FACTORS = { walk: 3, jog: 8 };
const RIGHT_ANGLE_TURN_COST = 70;
const MAX_FREE_TURN_DEG = 30;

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
 * @typedef {object} CostModel What a search minimises and which arcs it may use.
 * @property {Float32Array} edgeCosts
 * @property {number} stepsCostFactor
 * @property {number} turnCostFactor
 * @property {number} excludedArcFlags
 */

/** @returns {CostModel} Prefers quiet, green and straight ways. */
export function createComfortModel(graph, { mode, avoidStairs }) {
  return {
    edgeCosts: graph.edgeCosts,
    stepsCostFactor: STEPS_COST_FACTORS[mode],
    turnCostFactor: 1,
    excludedArcFlags: avoidStairs ? ArcFlag.STEPS : 0,
  };
}

/** @returns {CostModel} Minimises length over the arcs that the given model may use. */
export function createLengthModel(graph, { excludedArcFlags }) {
  return { edgeCosts: graph.edgeLengthsM, stepsCostFactor: 1, turnCostFactor: 0, excludedArcFlags };
}

/** @returns {CostModel} */
export function excludeDeadEnds(costModel) {
  return { ...costModel, excludedArcFlags: costModel.excludedArcFlags | ArcFlag.DEAD_END };
}

export function getArcCost(graph, { edgeCosts, stepsCostFactor }, arc) {
  return edgeCosts[getEdge(arc)] * (graph.arcFlags[arc] & ArcFlag.STEPS ? stepsCostFactor : 1);
}
