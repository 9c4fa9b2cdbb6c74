import CheapRuler from 'cheap-ruler';
import { getTrimmedLength } from './paths.js';
import { MICRODEGREES_PER_DEGREE, reverseArc } from './StreetGraph.js';

/** A path that starts or ends on a junction has a remnant of an arc there, shorter than this. */
const MIN_TRIMMED_LENGTH_M = 0.2;

/**
 * @typedef {{ arc: number, lengthM: number, pointIndex: number }} Span The part of a route on one
 *   arc, which starts at `polyline[pointIndex]`.
 */

const roundDegrees = (degrees) =>
  Math.round(degrees * MICRODEGREES_PER_DEGREE) / MICRODEGREES_PER_DEGREE;

function sliceLine(line, startM, lengthM) {
  const ruler = new CheapRuler(line[0][1], 'meters');
  return ruler
    .lineSliceAlong(startM, startM + lengthM, line)
    .map((point) => point.map(roundDegrees));
}

function appendPoint(polyline, lonLat) {
  const point = [lonLat[1], lonLat[0]];
  const previous = polyline.at(-1);
  if (point[0] !== previous?.[0] || point[1] !== previous?.[1]) polyline.push(point);
}

function tracePath(graph, path) {
  const polyline = [];
  const spans = [];
  path.arcs.forEach((arc, arcIndex) => {
    const lengthM = getTrimmedLength(graph, path, arcIndex);
    let line = graph.getArcLine(arc);
    if (lengthM !== graph.getArcLength(arc)) {
      if (lengthM < MIN_TRIMMED_LENGTH_M) return;
      line = sliceLine(line, arcIndex === 0 ? path.startTrimM : 0, lengthM);
    }
    if (polyline.length === 0) appendPoint(polyline, line[0]);
    spans.push({ arc, lengthM, pointIndex: polyline.length - 1 });
    for (let i = 1; i < line.length; i++) appendPoint(polyline, line[i]);
  });
  return { polyline, spans };
}

function appendReturn({ polyline, spans }) {
  const turnIndex = polyline.length - 1;
  const returnSpans = spans.map(({ arc, lengthM }, index) => {
    const endIndex = spans[index + 1]?.pointIndex ?? turnIndex;
    return { arc: reverseArc(arc), lengthM, pointIndex: 2 * turnIndex - endIndex };
  });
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
