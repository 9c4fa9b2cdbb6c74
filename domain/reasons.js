// A reason is `{ code, ...values }`: what visibly decided a route's rank, or else one of its traits.
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

import { MIN_SIGNIFICANT_AQI_DIFFERENCE } from './aqi';
import { findDecidingTerm, getTargetDeviation, hasComparableAqi } from './ranking';
import { listTraits, toPercent } from './routeTraits';

/** True when both routes have a comparable AQI, and that of `route` is at least 3 lower. */
function isCleanerThan(route, otherRoute) {
  return (
    hasComparableAqi(route) &&
    hasComparableAqi(otherRoute) &&
    otherRoute.estAqi - route.estAqi >= MIN_SIGNIFICANT_AQI_DIFFERENCE
  );
}

/** True when there are several ranked routes, and none is noticeably cleaner than another. */
export function hasSimilarAqi(routes) {
  return (
    routes.length > 1 &&
    routes.every(
      (route) => hasComparableAqi(route) && !routes.some((other) => isCleanerThan(other, route)),
    )
  );
}

/** Compares a route's air with the others'. Returns null when there is nothing to tell them apart. */
function compareAqi(route, otherRoutes) {
  const cleanestOther = minBy(otherRoutes.filter(hasComparableAqi), 'estAqi');
  if (!cleanestOther) return null;
  if (!hasComparableAqi(route)) return { code: 'noEstimate' };
  const aqiDifference = Math.abs(route.estAqi - cleanestOther.estAqi);
  if (isCleanerThan(cleanestOther, route)) {
    return { code: 'higherAqi', aqiDifference, rank: cleanestOther.rank };
  }
  const isCleanest = otherRoutes.every((other) => isCleanerThan(route, other));
  return isCleanest ? { code: 'cleanest', aqiDifference } : null;
}

function compareLength(route, target) {
  if (route.directComparison) return route.directComparison;
  const isLonger = getTargetDeviation(route, target) > 0;
  if (!target.targetDistanceM) {
    const durationS = Math.abs(route.durationS - target.targetDurationS);
    return { code: isLonger ? 'overDuration' : 'underDuration', durationS };
  }
  const distanceM = Math.abs(route.distanceM - target.targetDistanceM);
  if (target.hasDestination) return { code: 'detour', distanceM };
  return { code: isLonger ? 'overDistance' : 'underDistance', distanceM };
}

function compareTiming({ durationS, scoreTerms: { timeFit } }) {
  return { code: 'outsideWindow', durationS: Math.round(durationS * (1 - timeFit)) };
}

/** Says how `winner` fits the request better than `loser`, if that decided their order. */
function explainFitLead(winner, loser, { hasDestination }) {
  const term = findDecidingTerm(winner, loser);
  const { rank } = loser;
  if (term === 'timeFit') return { code: 'betterTimeFit', rank };
  if (term === 'distanceFit') return { code: hasDestination ? 'shorter' : 'closerToTarget', rank };
  return null;
}

function explainLeader(leader, otherRoutes, target) {
  if (leader.hasGreenOverride) {
    return { code: 'greenOverride', greenPercent: toPercent(leader.greenShare) };
  }
  const aqiReason = compareAqi(leader, otherRoutes);
  if (aqiReason?.code === 'cleanest') return aqiReason;
  // A lower-ranked route that looks healthier needs an explanation.
  const healthierRoute =
    otherRoutes.find((other) => isCleanerThan(other, leader)) ??
    otherRoutes.find((other) => other.mainRoadMinutes < leader.mainRoadMinutes);
  return healthierRoute ? explainFitLead(leader, healthierRoute, target) : null;
}

function explainFollower(route, otherRoutes, target) {
  const scoreLeader = maxBy([route, ...otherRoutes], 'rankScore');
  const term = findDecidingTerm(scoreLeader, route);
  if (term === 'timeFit') return compareTiming(route);
  if (term === 'distanceFit') return compareLength(route, target);
  return compareAqi(route, otherRoutes);
}

function findRankReason(route, otherRoutes, target) {
  if (otherRoutes.length === 0) return { code: 'onlyRoute' };
  const explainRank = route.rank === 1 ? explainLeader : explainFollower;
  return explainRank(route, otherRoutes, target);
}

/** Describes a route's air, length and timing, each as a reason, or as null when it is unremarkable. */
function getRankFactors(route, otherRoutes, target) {
  return {
    aqi: compareAqi(route, otherRoutes),
    length: route.isOnTarget && !route.directComparison ? null : compareLength(route, target),
    timing: route.scoreTerms.timeFit < 1 ? compareTiming(route) : null,
  };
}

/**
 * Adds `rank` (from 1), `reason` and `rankFactors` to the result of `rankRoutes`. A route repeats an
 * earlier route's trait only when it has no other.
 *
 * @param {{ targetDistanceM?: number, targetDurationS?: number, hasDestination: boolean }} target
 */
export function explainRanking(rankedRoutes, target) {
  const routes = rankedRoutes.map((route, index) => ({ ...route, rank: index + 1 }));
  const explainedRoutes = [];
  const isUnused = (trait) => !explainedRoutes.some(({ reason }) => isEqual(reason, trait));
  for (const route of routes) {
    const otherRoutes = routes.filter((other) => other !== route);
    const traits = listTraits(route, otherRoutes);
    explainedRoutes.push({
      ...route,
      reason: findRankReason(route, otherRoutes, target) ?? traits.find(isUnused) ?? traits[0],
      rankFactors: getRankFactors(route, otherRoutes, target),
    });
  }
  return explainedRoutes;
}
