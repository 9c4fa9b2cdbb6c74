import { getTurnAngle } from './costModel.js';
import { reverseArc } from './StreetGraph.js';

const MIN_SLIGHT_TURN_DEG = 20;
const MIN_TURN_DEG = 50;
const MIN_SHARP_TURN_DEG = 130;
/** The route's way is the obvious one if every other way turns at least this much more. */
const OBVIOUS_MARGIN_DEG = 25;
/** Junctions this close together, such as the two halves of a staggered crossing, are one. */
const MAX_JUNCTION_LENGTH_M = 20;

function getTurnDirection(angleDeg) {
  const isRight = angleDeg > 0;
  if (Math.abs(angleDeg) < MIN_TURN_DEG) return isRight ? 'slightRight' : 'slightLeft';
  if (Math.abs(angleDeg) < MIN_SHARP_TURN_DEG) return isRight ? 'right' : 'left';
  return isRight ? 'sharpRight' : 'sharpLeft';
}

/** Whether a walker who arrives by `fromArc` might take another way than `toArc` without a cue. */
function isDecisionPoint(graph, fromArc, toArc) {
  const heading = graph.getArrivalHeading(fromArc);
  const getDeviation = (arc) => Math.abs(getTurnAngle(heading, graph.arcHeadings[arc]));
  const deviationDeg = getDeviation(toArc);
  if (deviationDeg < MIN_SLIGHT_TURN_DEG) return false;

  const isPlausible = (arc) =>
    deviationDeg >= MIN_TURN_DEG || getDeviation(arc) < deviationDeg + OBVIOUS_MARGIN_DEG;
  return graph.getNextArcs(fromArc).some((arc) => arc !== toArc && isPlausible(arc));
}

const isTurnaround = (spans, index) => spans[index].arc === reverseArc(spans[index - 1].arc);

/** Returns the index of the span that leaves the junction at the start of `spans[entryIndex]`. */
function findExitIndex(spans, entryIndex) {
  let index = entryIndex;
  let lengthM = spans[index].lengthM;
  while (lengthM < MAX_JUNCTION_LENGTH_M && index + 1 < spans.length) {
    if (isTurnaround(spans, index + 1)) break;
    lengthM += spans[++index].lengthM;
  }
  return index;
}

/**
 * Lists the points where a walker has to choose a way or turn around.
 * @param {import('./traceRoute.js').Span[]} spans
 * @returns {{ pointIndex: number, turnDirection: string, streetName: string | null }[]}
 */
export function listTurnCues(graph, spans) {
  const cues = [];
  for (let index = 1; index < spans.length; index++) {
    const fromArc = spans[index - 1].arc;
    const { arc, pointIndex } = spans[index];
    if (isTurnaround(spans, index)) {
      cues.push({ pointIndex, turnDirection: 'uTurn', streetName: graph.getStreetName(arc) });
    } else if (isDecisionPoint(graph, fromArc, arc)) {
      index = findExitIndex(spans, index);
      const exitArc = spans[index].arc;
      const angleDeg = getTurnAngle(graph.getArrivalHeading(fromArc), graph.arcHeadings[exitArc]);
      if (Math.abs(angleDeg) < MIN_SLIGHT_TURN_DEG) continue;
      const turnDirection = getTurnDirection(angleDeg);
      cues.push({ pointIndex, turnDirection, streetName: graph.getStreetName(exitArc) });
    }
  }
  return cues;
}
