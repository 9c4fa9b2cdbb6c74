import range from 'lodash/range';

import { toPosition } from '../utils/geo';
import { getEdgeIndex, getPointAtOffset, measurePolyline } from '../utils/polyline';

const SEGMENT_LENGTH_M = 200;

/**
 * Splits a polyline into 200 m segments; the last holds the remainder. Each has its offsets
 * (`startM`, `endM`), the indexes of the points that enclose it, and a `{ lat, lon }` midpoint.
 */
export function splitIntoSegments(polyline) {
  const path = measurePolyline(polyline);
  const lengthM = Math.max(1, Math.round(path.lengthM));
  return range(0, lengthM, SEGMENT_LENGTH_M).map((startM) => {
    const endM = Math.min(startM + SEGMENT_LENGTH_M, lengthM);
    return {
      startM,
      endM,
      startIdx: getEdgeIndex(path, startM),
      endIdx: getEdgeIndex(path, endM) + 1,
      midpoint: toPosition(getPointAtOffset(path, (startM + endM) / 2)),
    };
  });
}

/**
 * Averages segment AQI by length, leaving out segments for which `getAqi` returns null.
 * `meanAqi` is unrounded and `estAqi` rounded; both are null when no segment has a value. A merged
 * segment counts `segmentCount` times towards `missingShare`.
 */
export function averageSegmentAqi(segments, getAqi = (segment) => segment.estAqi) {
  let weightedSum = 0;
  let coveredLengthM = 0;
  let missingCount = 0;
  let totalCount = 0;
  for (const segment of segments) {
    const { segmentCount = 1 } = segment;
    const aqi = getAqi(segment);
    totalCount += segmentCount;
    if (aqi === null) {
      missingCount += segmentCount;
    } else {
      weightedSum += aqi * (segment.endM - segment.startM);
      coveredLengthM += segment.endM - segment.startM;
    }
  }
  const meanAqi = coveredLengthM > 0 ? weightedSum / coveredLengthM : null;
  return {
    meanAqi,
    estAqi: meanAqi === null ? null : Math.round(meanAqi),
    missingShare: missingCount / totalCount,
  };
}
