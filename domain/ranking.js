import clamp from 'lodash/clamp';
import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import min from 'lodash/min';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import { hasCoverage } from './dataState';
import { getMeanTrafficLevel } from './traffic';
import { getTimeFit } from './windows';
import { SECOND_MS } from '../constants/time';

const SCORE_WEIGHTS = { normAqi: 0.6, distanceFit: 0.25, timeFit: 0.15 };
const SCORE_TERMS = Object.keys(SCORE_WEIGHTS);

/** Absorbs floating-point error at a threshold or a tie: 0.3 - 0.1 is less than 0.2. */
export const EPSILON = 1e-9;

// The AQI excess over the cleanest route at which `normAqi` is 0.5. Routes typically differ by 1 or
// 2, so the curve is steep near 0: an excess of 1 costs as much as an 11 % length error.
const HALF_SCORE_AQI_EXCESS = 20;
// The smallest difference in length that a walker notices.
const DISTANCE_TOLERANCE = { share: 0.05, minM: 100, maxM: 500 };
const GREEN_OVERRIDE = { minGreenShareLead: 0.2, maxAqiExcess: 5, maxDistanceDeviation: 0.1 };

/**
 * Replaces each value with the lowest one that steps smaller than `tolerance` lead to. Unlike
 * rounding, this never separates two values that are within `tolerance` of each other.
 */
function mergeSimilarValues(values, tolerance) {
  function findClusterMinimum(value) {
    const lowerValue = values.find((other) => other < value && value - other < tolerance - EPSILON);
    return lowerValue === undefined ? value : findClusterMinimum(lowerValue);
  }
  return values.map(findClusterMinimum);
}

/** Returns each route's `meanAqi`, or null where it lacks the coverage that another route has. */
function listComparableAqiValues(routes) {
  const isAnyCovered = routes.some(({ estimate }) => hasCoverage(estimate));
  return routes.map(({ estimate }) =>
    isAnyCovered && !hasCoverage(estimate) ? null : estimate.meanAqi,
  );
}

/** Returns the signed share by which a route's distance, or its duration, exceeds the target's. */
export function getTargetDeviation({ distanceM, durationS }, { targetDistanceM, targetDurationS }) {
  return targetDistanceM ? distanceM / targetDistanceM - 1 : durationS / targetDurationS - 1;
}

function scoreRoutes({ routes, target, startMs, occurrences }) {
  const aqiValues = listComparableAqiValues(routes);
  const lowestAqi = min(aqiValues);

  const { share, minM, maxM } = DISTANCE_TOLERANCE;
  const referenceDistanceM = target.targetDistanceM ?? routes[0].distanceM;
  const toleranceM = clamp(share * referenceDistanceM, minM, maxM);
  const toleranceShare = toleranceM / referenceDistanceM;
  const deviations = routes.map((route) => Math.abs(getTargetDeviation(route, target)));
  const mergedDeviations = mergeSimilarValues(deviations, toleranceShare);
  const mergedDurationsS = mergeSimilarValues(
    routes.map(({ durationS }) => durationS),
    max(routes.map(({ distanceM, durationS }) => (toleranceM * durationS) / distanceM)),
  );

  return routes.map((route, index) => {
    const aqi = aqiValues[index];
    const endMs = startMs + mergedDurationsS[index] * SECOND_MS;
    const scoreTerms = {
      normAqi: aqi === null ? 0 : 1 / (1 + (aqi - lowestAqi) / HALF_SCORE_AQI_EXCESS),
      distanceFit: Math.max(0, 1 - mergedDeviations[index]),
      timeFit: getTimeFit({ startMs, endMs, occurrences }),
    };
    return {
      ...route,
      scoreTerms,
      rankScore: sumBy(SCORE_TERMS, (term) => SCORE_WEIGHTS[term] * scoreTerms[term]),
      isOnTarget: deviations[index] < toleranceShare - EPSILON,
      hasGreenOverride: false,
    };
  });
}

/** True when a ranked route has an AQI that can be compared with the other routes'. */
export function hasComparableAqi({ scoreTerms }) {
  return scoreTerms.normAqi > 0;
}

function qualifiesForGreenOverride(route, leader) {
  if (!hasComparableAqi(route) || !hasComparableAqi(leader)) return false;
  const distanceDeviation = Math.abs(route.distanceM - leader.distanceM) / leader.distanceM;
  return (
    route.greenShare - leader.greenShare >= GREEN_OVERRIDE.minGreenShareLead - EPSILON &&
    route.estimate.estAqi - leader.estimate.estAqi <= GREEN_OVERRIDE.maxAqiExcess &&
    distanceDeviation <= GREEN_OVERRIDE.maxDistanceDeviation + EPSILON
  );
}

/**
 * Orders routes best first for a start at `startMs`. A tie goes to the route with less traffic, then
 * to the input order. Each route needs its `estimate` for that start, and gains `scoreTerms`,
 * `rankScore`, `isOnTarget` and `hasGreenOverride`. `target` is `{ targetDistanceM }` or
 * `{ targetDurationS }`.
 */
export function rankRoutes({ routes, target, startMs, occurrences }) {
  const sortedRoutes = orderBy(
    scoreRoutes({ routes, target, startMs, occurrences }),
    [({ rankScore }) => Math.round(rankScore / EPSILON), (route) => getMeanTrafficLevel(route)],
    ['desc', 'asc'],
  );
  const greenRoute = sortedRoutes.find((route) =>
    qualifiesForGreenOverride(route, sortedRoutes[0]),
  );
  if (!greenRoute) return sortedRoutes;
  return [
    { ...greenRoute, hasGreenOverride: true },
    ...sortedRoutes.filter((route) => route !== greenRoute),
  ];
}

/** Returns the score term that adds most to the lead of `winner` over `loser`, or null on a tie. */
export function findDecidingTerm(winner, loser) {
  if (winner.rankScore - loser.rankScore < EPSILON) return null;
  return maxBy(
    SCORE_TERMS,
    (term) => SCORE_WEIGHTS[term] * (winner.scoreTerms[term] - loser.scoreTerms[term]),
  );
}
