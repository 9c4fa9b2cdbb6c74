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

function getArcParts(graph, path) {
  const parts = [];
  path.arcs.forEach((arc, arcIndex) => {
    const lengthM = getTrimmedLength(graph, path, arcIndex);
    const line = graph.getArcLine(arc);
    if (lengthM === graph.getArcLength(arc)) {
      parts.push({ arc, lengthM, line });
    } else if (lengthM >= MIN_TRIMMED_LENGTH_M) {
      const startM = arcIndex === 0 ? path.startTrimM : 0;
      parts.push({ arc, lengthM, line: sliceLine(line, startM, lengthM) });
    }
  });
  return parts;
}

const reversePart = ({ arc, lengthM, line }) => ({
  arc: reverseArc(arc),
  lengthM,
  line: line.toReversed(),
});

/**
 * Returns a candidate's whole geometry as `[lat, lon]` pairs, and its spans.
 * @param {import('./CandidateSet.js').Candidate} candidate
 * @returns {{ polyline: number[][], spans: Span[] }}
 */
export function traceRoute(graph, { path, routeType }) {
  const parts = getArcParts(graph, path);
  if (routeType === 'outAndBack') parts.push(...parts.map(reversePart).reverse());

  const polyline = [parts[0].line[0].toReversed()];
  const spans = parts.map(({ arc, lengthM, line }) => {
    const pointIndex = polyline.length - 1;
    for (let i = 1; i < line.length; i++) {
      const point = [line[i][1], line[i][0]];
      const previous = polyline[polyline.length - 1];
      if (point[0] !== previous[0] || point[1] !== previous[1]) polyline.push(point);
    }
    return { arc, lengthM, pointIndex };
  });
  // The two ends are interpolated separately, so rounding can leave them a microdegree apart.
  if (routeType === 'loop') polyline[polyline.length - 1] = [...polyline[0]];
  return { polyline, spans };
}
