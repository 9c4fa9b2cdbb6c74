import { EdgeFlag, FULL_SHARE, getEdge, reverseArc } from '../regions/StreetGraph.js';
import { getSnapOffsetM } from './snapping.js';

/**
 * @typedef {{ arcs: number[], startTrimM: number, endTrimM: number }} Path Consecutive arcs, less
 *   the first `startTrimM` of the first and the last `endTrimM` of the last.
 */

const LAST_RESORT_FLAGS = EdgeFlag.LAST_RESORT | EdgeFlag.GOLF_COURSE;
/** From this share of its length on, a loop may have to use the ways by which it left its start. */
const RETURN_START_SHARE = 0.8;
/** Less than this is the overlap of two ways at a junction. */
const MIN_SPUR_LENGTH_M = 30;
/** A path that starts this close to a junction can leave it in any direction without a turn. */
const MIN_TURN_OFFSET_M = 10;

/** @returns {Path} The part of `arcs` between snapped points on its first and last arc. */
export function createPathBetween(graph, arcs, startSnap, endSnap) {
  return {
    arcs,
    startTrimM: getSnapOffsetM(graph, startSnap, arcs[0]),
    endTrimM: getSnapOffsetM(graph, endSnap, reverseArc(arcs.at(-1))),
  };
}

/** @returns {Path} `arcs` from `snap` on, less an effective length of `excessM` at the end. */
export function createOpenPath({ graph, costModel }, arcs, snap, excessM) {
  const excessShare = excessM / costModel.getEffectiveLengthM(arcs.at(-1)) || 0;
  return {
    arcs,
    startTrimM: getSnapOffsetM(graph, snap, arcs[0]),
    endTrimM: excessShare * graph.getArcLengthM(arcs.at(-1)),
  };
}

/** What the path covers of its arc at `arcIndex`. */
export function getTrimmedLengthM(graph, { arcs, startTrimM, endTrimM }, arcIndex) {
  const trimM = (arcIndex === 0 ? startTrimM : 0) + (arcIndex === arcs.length - 1 ? endTrimM : 0);
  return graph.getArcLengthM(arcs[arcIndex]) - trimM;
}

/**
 * Averages an edge value over a path, by length.
 * @param {import('./edgeValues.js').EdgeValueGetter} getEdgeValue
 */
export function getPathMean(graph, path, getEdgeValue) {
  let sum = 0;
  let lengthM = 0;
  for (let i = 0; i < path.arcs.length; i++) {
    const arcLengthM = getTrimmedLengthM(graph, path, i);
    sum += arcLengthM * getEdgeValue(graph, getEdge(path.arcs[i]));
    lengthM += arcLengthM;
  }
  return sum / lengthM;
}

/** Like `getPathMean` times the length, but faster: for values that are stored by edge. */
export function getPathIntegral({ edgeLengthsM }, { arcs, startTrimM, endTrimM }, edgeValues) {
  let sum = 0;
  for (const arc of arcs) sum += edgeLengthsM[getEdge(arc)] * edgeValues[getEdge(arc)];
  return (
    sum - startTrimM * edgeValues[getEdge(arcs[0])] - endTrimM * edgeValues[getEdge(arcs.at(-1))]
  );
}

function getPathLengthM(graph, { arcs, startTrimM, endTrimM }) {
  let lengthM = -startTrimM - endTrimM;
  for (const arc of arcs) lengthM += graph.getArcLengthM(arc);
  return lengthM;
}

/**
 * @returns {{ lengthM, cost, retracedM, lastResortM, hasSpur }} `cost` includes turns, retracing
 *   and self-crossings. `hasSpur` is true if the path retraces or crosses itself before its return
 *   to the start, as in a hairpin onto the opposite sidewalk or a lap of one block.
 */
export function measurePath({ graph, costModel, scratchUsage }, path) {
  const { arcs } = path;
  const lengthM = getPathLengthM(graph, path);
  let offsetM = 0;
  let cost = 0;
  let retracedM = 0;
  let lastResortM = 0;
  let hasSpur = false;
  scratchUsage.reset(graph);
  for (let i = 0; i < arcs.length; i++) {
    const arc = arcs[i];
    const arcLengthM = getTrimmedLengthM(graph, path, i);
    if (arcLengthM <= 0) continue;
    cost += (costModel.getArcCost(arc) * arcLengthM) / graph.getArcLengthM(arc);
    if (offsetM >= MIN_TURN_OFFSET_M) {
      cost += costModel.getTurnCost(graph.getArrivalHeading(arcs[i - 1]), graph.arcHeadings[arc]);
    }
    offsetM += arcLengthM;
    if (graph.edgeFlags[getEdge(arc)] & LAST_RESORT_FLAGS) lastResortM += arcLengthM;

    // A loop that ends on its first arc covers only the part that was trimmed from its start.
    const completesFirstArc = i === arcs.length - 1 && arc === arcs[0];
    if (completesFirstArc) continue;
    cost += scratchUsage.getCost(arc, arcLengthM);
    retracedM += (arcLengthM * scratchUsage.shares[getEdge(arc)]) / FULL_SHARE;
    if (offsetM < RETURN_START_SHARE * lengthM) {
      hasSpur ||= retracedM >= MIN_SPUR_LENGTH_M || scratchUsage.isCrossing(arc);
    }
    scratchUsage.addOwnArc(arc);
  }
  return { lengthM, cost, retracedM, lastResortM, hasSpur };
}

/** Area that a closed path encloses, as a share of the area of a circle of the same length. */
export function getRoundness({ graph, ruler }, { arcs }, lengthM) {
  const areaM2 = ruler.getAreaM2(arcs.map((arc) => graph.arcHeadNodes[arc]));
  return (4 * Math.PI * areaM2) / lengthM ** 2;
}
