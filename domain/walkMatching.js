// Online Viterbi map matching. A route can pass one position several times, so every plausible
// `{ offsetM, isReversed, costM }` is kept as a hypothesis until later samples tell them apart.
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';

import { createRuler } from '../utils/geo';

const MAX_DEVIATION_M = 40;

// A reversal must cost more than GPS error can explain, and a jump more than a reversal.
const MIN_REVERSAL_COST_M = 30;
const REVERSAL_ACCURACY_FACTOR = 5;
const JUMP_COST_FACTOR = 2;

/** Projects a position on every edge within `radiusM`, as `{ offsetM, deviationM }`. */
function listProjections({ polyline, offsetsM }, { lat, lon }, radiusM) {
  const ruler = createRuler(lat);
  const projections = [];
  for (let index = 1; index < polyline.length; index += 1) {
    const from = [polyline[index - 1][1], polyline[index - 1][0]];
    const to = [polyline[index][1], polyline[index][0]];
    const deviationM = ruler.pointToSegmentDistance([lon, lat], from, to);
    if (deviationM <= radiusM) {
      const { t: fraction } = ruler.pointOnLine([from, to], [lon, lat]);
      const edgeLengthM = offsetsM[index] - offsetsM[index - 1];
      projections.push({ offsetM: offsetsM[index - 1] + fraction * edgeLengthM, deviationM });
    }
  }
  return projections;
}

function getReversalCostM(accuracyM) {
  return MIN_REVERSAL_COST_M + accuracyM * REVERSAL_ACCURACY_FACTOR;
}

function getTransitionCostM(from, to, { movedM, accuracyM }) {
  const reversalCostM = getReversalCostM(accuracyM);
  const advanceM = to.isReversed ? from.offsetM - to.offsetM : to.offsetM - from.offsetM;
  const mismatchM = Math.min(Math.abs(advanceM - movedM), reversalCostM * JUMP_COST_FACTOR);
  return from.isReversed === to.isReversed ? mismatchM : mismatchM + reversalCostM;
}

/** A route is most likely walked from its first point, and otherwise backwards from its last. */
export function createInitialHypotheses(path, accuracyM) {
  return [
    { offsetM: 0, isReversed: false, costM: 0 },
    { offsetM: path.lengthM, isReversed: true, costM: getReversalCostM(accuracyM) },
  ];
}

/**
 * Returns the hypotheses at `position`, cheapest first, or none when it is off the route. `movedM`
 * is the straight-line distance from the position of `hypotheses`.
 */
export function advanceHypotheses(hypotheses, { path, position, movedM, accuracyM }) {
  const projections = listProjections(path, position, MAX_DEVIATION_M + accuracyM);
  const nextHypotheses = projections.flatMap(({ offsetM, deviationM }) =>
    [false, true].map((isReversed) => {
      const to = { offsetM, isReversed };
      const costsM = hypotheses.map(
        (from) => from.costM + getTransitionCostM(from, to, { movedM, accuracyM }),
      );
      return { ...to, costM: min(costsM) + deviationM };
    }),
  );
  return sortBy(nextHypotheses, 'costM');
}
