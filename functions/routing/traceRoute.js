import CheapRuler from 'cheap-ruler';
import {
  getEdge,
  getForwardArc,
  MICRODEGREES_PER_DEGREE,
  reverseArc,
} from '../regions/StreetGraph.js';
import { getTrimmedLengthM } from './paths.js';

/** A path that starts or ends on a junction has a remnant of an arc there, shorter than this. */
const MIN_TRIMMED_LENGTH_M = 0.2;

/**
 * @typedef {object} Span The part of a route on one arc.
 * @property {number} arc
 * @property {number} startM Where it starts, measured along the route.
 * @property {number} lengthM
 * @property {number} edgeOffsetM Where it starts, measured along its edge's forward arc.
 * @property {number} pointIndex Where it starts in the polyline.
 * @property {number} endPointIndex
 */

const isForwardArc = (arc) => arc === getForwardArc(getEdge(arc));

/** Converts a distance from a span's start to one along its edge's forward arc. */
export const getEdgeOffsetM = ({ arc, edgeOffsetM }, spanOffsetM) =>
  Math.max(edgeOffsetM + (isForwardArc(arc) ? spanOffsetM : -spanOffsetM), 0);

const roundDegrees = (degrees) =>
  Math.round(degrees * MICRODEGREES_PER_DEGREE) / MICRODEGREES_PER_DEGREE;

function appendPoint(polyline, lat, lon) {
  const previous = polyline.at(-1);
  if (!previous || lat !== previous[0] || lon !== previous[1]) polyline.push([lat, lon]);
}

/** Appends the points of `arc`. Its tail is already the last point of a non-empty `polyline`. */
function appendArc(polyline, { edgePointOffsets, pointLatsE6, pointLonsE6 }, arc) {
  const edge = getEdge(arc);
  const firstPoint = edgePointOffsets[edge];
  const lastPoint = edgePointOffsets[edge + 1] - 1;
  for (let i = polyline.length === 0 ? 0 : 1; i <= lastPoint - firstPoint; i++) {
    const point = isForwardArc(arc) ? firstPoint + i : lastPoint - i;
    appendPoint(
      polyline,
      pointLatsE6[point] / MICRODEGREES_PER_DEGREE,
      pointLonsE6[point] / MICRODEGREES_PER_DEGREE,
    );
  }
}

/** Like `appendArc`, for the `lengthM` of `arc` that follow its first `startM`. */
function appendArcSlice(polyline, graph, arc, startM, lengthM) {
  const line = graph.getArcLine(arc);
  const slice = new CheapRuler(line[0][1], 'meters').lineSliceAlong(startM, startM + lengthM, line);
  for (const [lon, lat] of slice.slice(polyline.length === 0 ? 0 : 1)) {
    appendPoint(polyline, roundDegrees(lat), roundDegrees(lon));
  }
}

function tracePath(graph, path) {
  const polyline = [];
  const spans = [];
  let startM = 0;
  for (let arcIndex = 0; arcIndex < path.arcs.length; arcIndex++) {
    const arc = path.arcs[arcIndex];
    const lengthM = getTrimmedLengthM(graph, path, arcIndex);
    const isWholeArc = lengthM === graph.getArcLengthM(arc);
    if (!isWholeArc && lengthM < MIN_TRIMMED_LENGTH_M) continue;
    const pointIndex = Math.max(polyline.length - 1, 0);
    const trimM = arcIndex === 0 ? path.startTrimM : 0;
    if (isWholeArc) appendArc(polyline, graph, arc);
    else appendArcSlice(polyline, graph, arc, trimM, lengthM);
    const edgeOffsetM = isForwardArc(arc) ? trimM : graph.getArcLengthM(arc) - trimM;
    const endPointIndex = polyline.length - 1;
    spans.push({ arc, startM, lengthM, edgeOffsetM, pointIndex, endPointIndex });
    startM += lengthM;
  }
  return { polyline, spans };
}

function appendReturn({ polyline, spans }) {
  const turnOffsetM = spans.at(-1).startM + spans.at(-1).lengthM;
  const turnIndex = polyline.length - 1;
  const returnSpans = spans.map((span) => ({
    arc: reverseArc(span.arc),
    startM: 2 * turnOffsetM - span.startM - span.lengthM,
    lengthM: span.lengthM,
    edgeOffsetM: getEdgeOffsetM(span, span.lengthM),
    pointIndex: 2 * turnIndex - span.endPointIndex,
    endPointIndex: 2 * turnIndex - span.pointIndex,
  }));
  return {
    polyline: polyline.concat(polyline.slice(0, turnIndex).reverse()),
    spans: spans.concat(returnSpans.reverse()),
  };
}

/**
 * Returns a candidate's whole geometry as `[lat, lon]` pairs, and its spans.
 * @param {import('./CandidateSet.js').Candidate} candidate
 * @returns {{ polyline: number[][], spans: Span[] }}
 */
export function traceRoute(graph, { path, routeType }) {
  const { polyline, spans } = tracePath(graph, path);
  if (routeType === 'outAndBack') return appendReturn({ polyline, spans });
  // The two ends are interpolated separately, so rounding can leave them a microdegree apart.
  if (routeType === 'loop') polyline[polyline.length - 1] = [...polyline[0]];
  return { polyline, spans };
}
