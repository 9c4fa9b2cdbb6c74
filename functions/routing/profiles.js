import { getEdge } from '../regions/StreetGraph.js';
import { roundTo } from './roundTo.js';
import { getEdgeOffsetM } from './traceRoute.js';

/** `trafficLevels` and `elevationsM` have one value for each interval of this length. */
const INTERVAL_M = 50;
/** A route with a larger share outside the elevation model has no elevation figures. */
const MAX_MISSING_ELEVATION_SHARE = 0.1;
/** A dip or bump smaller than this is within the error of a 30 m surface model. */
const MIN_REVERSAL_M = 4;
/** Over one interval, that error alone would be a grade of 8 %. */
const GRADE_INTERVAL_COUNT = 2;

const NO_ELEVATION = { ascentM: null, descentM: null, maxGrade: null, elevationsM: null };

/** Lists `getValue(startM, lengthM)` for each interval of a route. The last one is shorter. */
function mapIntervals(distanceM, getValue) {
  const values = [];
  for (let startM = 0; startM < distanceM; startM += INTERVAL_M) {
    values.push(getValue(startM, Math.min(INTERVAL_M, distanceM - startM)));
  }
  return values;
}

/**
 * Returns a function that gives `getValue(edge, edgeOffsetM)` at an offset along a route. Its calls
 * must have ascending offsets.
 */
function createRouteSampler(spans, getValue) {
  let spanIndex = 0;
  return (offsetM) => {
    while (spanIndex < spans.length - 1 && offsetM > spans[spanIndex + 1].startM) spanIndex++;
    const span = spans[spanIndex];
    const spanOffsetM = Math.min(offsetM - span.startM, span.lengthM);
    return getValue(getEdge(span.arc), getEdgeOffsetM(span, spanOffsetM));
  };
}

/**
 * Returns the mean traffic level of each interval of a route.
 * @param {import('./traceRoute.js').Span[]} spans
 */
export function listTrafficLevels(graph, spans, distanceM) {
  const getLevel = createRouteSampler(spans, (edge, offsetM) =>
    graph.getTrafficLevel(edge, offsetM),
  );
  // The graph stores a level for about every 25 m, so each half of an interval has one sample.
  return mapIntervals(distanceM, (startM, lengthM) =>
    roundTo((getLevel(startM + 0.25 * lengthM) + getLevel(startM + 0.75 * lengthM)) / 2, 2),
  );
}

/** Replaces each NaN by linear interpolation, or at either end by the nearest number. */
function fillGaps(values) {
  return values.map((value, index) => {
    if (!Number.isNaN(value)) return value;
    const before = values.findLastIndex((other, i) => i < index && !Number.isNaN(other));
    const after = values.findIndex((other, i) => i > index && !Number.isNaN(other));
    if (before < 0 || after < 0) return values[Math.max(before, after)];
    return (
      values[before] + ((values[after] - values[before]) * (index - before)) / (after - before)
    );
  });
}

/** Sums the rises between the turning points of a profile, leaving out small reversals. */
function sumAscentM(elevationsM) {
  let ascentM = 0;
  let extremeM = elevationsM[0];
  let direction = 0;
  for (const elevationM of elevationsM) {
    const riseM = elevationM - extremeM;
    if (riseM * direction <= 0 && Math.abs(riseM) < MIN_REVERSAL_M) continue;
    ascentM += Math.max(riseM, 0);
    extremeM = elevationM;
    direction = Math.sign(riseM);
  }
  return ascentM + Math.max(elevationsM.at(-1) - extremeM, 0);
}

function findMaxGrade(offsetsM, elevationsM) {
  let maxGrade = 0;
  for (let end = GRADE_INTERVAL_COUNT; end < offsetsM.length; end++) {
    const start = end - GRADE_INTERVAL_COUNT;
    const grade = (elevationsM[end] - elevationsM[start]) / (offsetsM[end] - offsetsM[start]);
    maxGrade = Math.max(maxGrade, Math.abs(grade));
  }
  return maxGrade;
}

/**
 * Returns `{ ascentM, descentM, maxGrade, elevationsM }`, all null where no model covers the route.
 * @param {import('./traceRoute.js').Span[]} spans
 */
export function describeElevation(graph, spans, distanceM) {
  if (!graph.hasElevation) return NO_ELEVATION;
  const middleOffsetsM = mapIntervals(distanceM, (startM, lengthM) => startM + lengthM / 2);
  // With both ends in the profile, a loop descends as much as it ascends.
  const offsetsM = [0, ...middleOffsetsM, distanceM];
  const samplesM = offsetsM.map(
    createRouteSampler(spans, (edge, offsetM) => graph.getElevationM(edge, offsetM)),
  );
  const missingShare = samplesM.filter(Number.isNaN).length / samplesM.length;
  if (missingShare > MAX_MISSING_ELEVATION_SHARE) return NO_ELEVATION;

  const elevationsM = fillGaps(samplesM).map((elevationM) => roundTo(elevationM, 1));
  const ascentM = roundTo(sumAscentM(elevationsM), 0);
  return {
    ascentM,
    descentM: Math.max(ascentM - Math.round(elevationsM.at(-1) - elevationsM[0]), 0),
    maxGrade: roundTo(findMaxGrade(offsetsM, elevationsM), 3),
    elevationsM: elevationsM.slice(1, -1),
  };
}
