import { reverseArc } from '../regions/StreetGraph.js';
import { getTurnAngleDeg } from './CostModel.js';

// The boundaries between straight on, "bear", "turn" and "turn sharply".
const MIN_SLIGHT_TURN_DEG = 20;
const MIN_TURN_DEG = 50;
const MIN_SHARP_TURN_DEG = 130;
/** The route's way is the obvious one if every other way turns at least this much more. */
const OBVIOUS_MARGIN_DEG = 25;
/** Nodes this close together, such as the kerbs and the island of a crossing, can share a cue. */
const MAX_JUNCTION_LENGTH_M = 20;
/** About the width of a street: a way that continues this far aside is still straight ahead. */
const MAX_STAGGER_M = 12;
/** About the width of a sidewalk: a move this far aside does not contradict the opposite cue. */
const MAX_OPPOSITE_OFFSET_M = 4;

function getTurnDirection(angleDeg, alternativeAngleDeg) {
  // At a narrow fork, the side is that of the route's branch relative to the other.
  const isRight = angleDeg > (Math.abs(angleDeg) < MIN_SLIGHT_TURN_DEG ? alternativeAngleDeg : 0);
  if (Math.abs(angleDeg) < MIN_TURN_DEG) return isRight ? 'slightRight' : 'slightLeft';
  if (Math.abs(angleDeg) < MIN_SHARP_TURN_DEG) return isRight ? 'right' : 'left';
  return isRight ? 'sharpRight' : 'sharpLeft';
}

const getArcTurnAngleDeg = (graph, fromArc, toArc) =>
  getTurnAngleDeg(graph.getArrivalHeading(fromArc), graph.arcHeadings[toArc]);

/** Returns the straightest arc after `fromArc` besides `toArc` and a U-turn, or undefined. */
function findStraightestOtherArc(graph, fromArc, toArc) {
  const node = graph.arcHeadNodes[fromArc];
  let straightestArc;
  let minDeviationDeg = Infinity;
  for (let i = graph.nodeArcOffsets[node]; i < graph.nodeArcOffsets[node + 1]; i++) {
    const arc = graph.outgoingArcs[i];
    if (arc === toArc || arc === reverseArc(fromArc)) continue;
    const deviationDeg = Math.abs(getArcTurnAngleDeg(graph, fromArc, arc));
    if (deviationDeg >= minDeviationDeg) continue;
    straightestArc = arc;
    minDeviationDeg = deviationDeg;
  }
  return straightestArc;
}

/**
 * Returns the angle of the straightest other way that a walker who arrives by `fromArc` might
 * take instead of `toArc`, or undefined if the route's way is the only or the obvious one.
 */
function findAlternativeAngleDeg(graph, fromArc, toArc) {
  const deviationDeg = Math.abs(getArcTurnAngleDeg(graph, fromArc, toArc));
  const isTurn = deviationDeg >= MIN_TURN_DEG;
  const streetName = graph.getStreetName(toArc);
  // A park's paths all share its name, so only a street's name shows the way on.
  const staysOnStreet =
    streetName !== null &&
    streetName === graph.getStreetName(fromArc) &&
    graph.getWayType(toArc) === 'street';
  if (staysOnStreet && !isTurn) return undefined;

  const otherArc = findStraightestOtherArc(graph, fromArc, toArc);
  if (otherArc === undefined) return undefined;
  const angleDeg = getArcTurnAngleDeg(graph, fromArc, otherArc);
  return isTurn || Math.abs(angleDeg) < deviationDeg + OBVIOUS_MARGIN_DEG ? angleDeg : undefined;
}

const isTurnaround = (spans, index) => spans[index].arc === reverseArc(spans[index - 1].arc);

/** Returns the index of the span that leaves the junction at the start of `spans[entryIndex]`. */
function findJunctionExitIndex(spans, entryIndex) {
  let index = entryIndex;
  let lengthM = spans[index].lengthM;
  while (lengthM < MAX_JUNCTION_LENGTH_M && index + 1 < spans.length) {
    if (isTurnaround(spans, index + 1)) break;
    lengthM += spans[++index].lengthM;
  }
  return index;
}

/** Whether a cue for `angleDeg` would leave out a preceding move of `rightOffsetM` to the right. */
function hidesSidestep(angleDeg, rightOffsetM) {
  if (Math.abs(angleDeg) < MIN_TURN_DEG && Math.abs(rightOffsetM) > MAX_STAGGER_M) return true;
  const oppositeOffsetM = -Math.sign(angleDeg) * rightOffsetM;
  return Math.abs(angleDeg) >= MIN_SLIGHT_TURN_DEG && oppositeOffsetM > MAX_OPPOSITE_OFFSET_M;
}

/** Returns the index of the last span that one cue at `spans[entryIndex]` can lead to. */
function findCueExitIndex(graph, spans, entryIndex) {
  const getAngleDeg = (index) =>
    getArcTurnAngleDeg(graph, spans[entryIndex - 1].arc, spans[index].arc);
  const exitIndex = findJunctionExitIndex(spans, entryIndex);
  let rightOffsetM = 0;
  for (let index = entryIndex; index < exitIndex; index++) {
    rightOffsetM += spans[index].lengthM * Math.sin((getAngleDeg(index) * Math.PI) / 180);
    if (hidesSidestep(getAngleDeg(index + 1), rightOffsetM)) return index;
  }
  return exitIndex;
}

/**
 * Lists the points where a walker has to choose a way or turn around.
 * @param {import('./traceRoute.js').Span[]} spans
 * @returns {{ pointIndex: number, turnDirection: string, streetName: string | null }[]}
 */
export function listTurnCues(graph, spans) {
  const cues = [];
  // The junctions that a route starts and ends in need no cue.
  const endIndex = spans.length - findJunctionExitIndex(spans.toReversed(), 0);
  for (let index = findJunctionExitIndex(spans, 0) + 1; index < endIndex; index++) {
    const fromArc = spans[index - 1].arc;
    const { arc, pointIndex } = spans[index];
    if (isTurnaround(spans, index)) {
      cues.push({ pointIndex, turnDirection: 'uTurn', streetName: graph.getStreetName(arc) });
      continue;
    }
    const alternativeAngleDeg = findAlternativeAngleDeg(graph, fromArc, arc);
    if (alternativeAngleDeg === undefined) continue;

    index = findCueExitIndex(graph, spans, index);
    const exitArc = spans[index].arc;
    const angleDeg = getArcTurnAngleDeg(graph, fromArc, exitArc);
    const isStaggeredCrossing = exitArc !== arc && Math.abs(angleDeg) < MIN_SLIGHT_TURN_DEG;
    if (isStaggeredCrossing) continue;
    const turnDirection = getTurnDirection(angleDeg, alternativeAngleDeg);
    cues.push({ pointIndex, turnDirection, streetName: graph.getStreetName(exitArc) });
  }
  return cues;
}
