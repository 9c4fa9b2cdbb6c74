import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import min from 'lodash/min';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import { getTimeFit } from './windows';
import { SECOND_MS } from '../constants/time';

export const SCORE_WEIGHTS = { normAqi: 0.6, distanceFit: 0.25, timeFit: 0.15 };
export const SCORE_TERMS = Object.keys(SCORE_WEIGHTS);

/** Absorbs floating-point error at a threshold or a tie: 0.3 - 0.1 is less than 0.2. */
export const EPSILON = 1e-9;

const AQI_NORMALIZATION_RANGE = 50;
const GREEN_OVERRIDE = { minGreenShareLead: 0.2, maxAqiExcess: 5, maxDistanceDeviation: 0.1 };

function scoreRoute(route, { lowestMeanAqi, targetDistanceM, startMs, occurrences }) {
  const { meanAqi, distanceM, durationS } = route;
  const scoreTerms = {
    normAqi:
      meanAqi === null ? 0 : clamp(1 - (meanAqi - lowestMeanAqi) / AQI_NORMALIZATION_RANGE, 0, 1),
    distanceFit: clamp(1 - Math.abs(distanceM - targetDistanceM) / targetDistanceM, 0, 1),
    timeFit: getTimeFit({ startMs, endMs: startMs + durationS * SECOND_MS, occurrences }),
  };
  const rankScore = sumBy(SCORE_TERMS, (term) => SCORE_WEIGHTS[term] * scoreTerms[term]);
  return { ...route, scoreTerms, rankScore, hasGreenOverride: false };
}

function qualifiesForGreenOverride(route, leader) {
  if (route.estAqi === null || leader.estAqi === null) return false;
  const distanceDeviation = Math.abs(route.distanceM - leader.distanceM) / leader.distanceM;
  return (
    route.greenShare - leader.greenShare >= GREEN_OVERRIDE.minGreenShareLead - EPSILON &&
    route.estAqi - leader.estAqi <= GREEN_OVERRIDE.maxAqiExcess &&
    distanceDeviation <= GREEN_OVERRIDE.maxDistanceDeviation + EPSILON
  );
}

/**
 * Orders routes best first for a start at `startMs`; ties keep the input order. Each route needs
 * `meanAqi` and `estAqi` for that start, and gains `scoreTerms`, `rankScore` and `hasGreenOverride`.
 */
export function rankRoutes({ routes, targetDistanceM, startMs, occurrences }) {
  const lowestMeanAqi = min(routes.map(({ meanAqi }) => meanAqi));
  const scoredRoutes = routes.map((route) =>
    scoreRoute(route, { lowestMeanAqi, targetDistanceM, startMs, occurrences }),
  );
  const sortedRoutes = orderBy(
    scoredRoutes,
    ({ rankScore }) => Math.round(rankScore / EPSILON),
    'desc',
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

/** Returns the score term that contributes most to the lead of `winner` over `loser`. */
export function findDecidingTerm(winner, loser) {
  return maxBy(
    SCORE_TERMS,
    (term) => SCORE_WEIGHTS[term] * (winner.scoreTerms[term] - loser.scoreTerms[term]),
  );
}
