import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

import { findDecidingTerm } from './ranking';
import { chooseTraits, hasLeastTraffic, isCleanerThan, isCleanest, toPercent } from './routeTraits';

// Smaller differences are not visible on a card, so they would make an empty reason.
const MIN_SIGNIFICANT_DISTANCE_M = 100;
const MIN_SIGNIFICANT_DURATION_S = 60;

function getTimeOutsideWindowS({ durationS, scoreTerms }) {
  return Math.round(durationS * (1 - scoreTerms.timeFit));
}

function getTimeInsideWindowS(route) {
  return route.durationS - getTimeOutsideWindowS(route);
}

/**
 * Returns 'timeFit' or 'distanceFit' when that term decided by a visible margin, or by any margin
 * against a cleaner `loser`, else null.
 */
function findDecidingFitTerm(winner, loser, targetDistanceM) {
  const term = findDecidingTerm(winner, loser);
  if (term === 'normAqi') return null;
  if (isCleanerThan(loser, winner)) return term;
  if (term === 'timeFit') {
    const marginS = Math.max(
      getTimeOutsideWindowS(loser) - getTimeOutsideWindowS(winner),
      getTimeInsideWindowS(winner) - getTimeInsideWindowS(loser),
    );
    return marginS >= MIN_SIGNIFICANT_DURATION_S ? term : null;
  }
  const marginM =
    Math.abs(loser.distanceM - targetDistanceM) - Math.abs(winner.distanceM - targetDistanceM);
  return marginM >= MIN_SIGNIFICANT_DISTANCE_M ? term : null;
}

/** Describes the AQI of `route` relative to `reference`, the route that its rank is set against. */
function compareAqi(route, reference, otherRoutes) {
  if (route.estAqi === null) return { code: 'noEstimate' };
  if (reference.estAqi === null) return { code: 'otherHasNoEstimate', rank: reference.rank };

  const cleanestOther = minBy(otherRoutes, 'estAqi');
  const aqiDifference = Math.abs(route.estAqi - cleanestOther.estAqi);
  if (isCleanest(route, otherRoutes)) return { code: 'cleanest', aqiDifference };
  if (isCleanerThan(route, reference)) {
    const aqiLead = reference.estAqi - route.estAqi;
    return { code: 'lowerAqi', aqiDifference: aqiLead, rank: reference.rank };
  }
  if (isCleanerThan(cleanestOther, route)) {
    return { code: 'higherAqi', aqiDifference, rank: cleanestOther.rank };
  }
  const isSimilarToAll = otherRoutes.every(
    (other) => other.estAqi !== null && !isCleanerThan(route, other),
  );
  return isSimilarToAll ? { code: 'similarAqi' } : { code: 'similarAqiTo', rank: reference.rank };
}

function explainLeader(leader, otherRoutes, { targetDistanceM, hasDestination }) {
  // When a cleaner route ranks lower, the reason must say why the leader beats that route.
  const reference = otherRoutes.find((other) => isCleanerThan(other, leader)) ?? otherRoutes[0];
  const term = findDecidingFitTerm(leader, reference, targetDistanceM);
  if (term === null) return compareAqi(leader, reference, otherRoutes);

  const isBest = otherRoutes.every((other) => leader.scoreTerms[term] >= other.scoreTerms[term]);
  const { rank } = reference;
  if (term === 'timeFit') return isBest ? { code: 'bestTimeFit' } : { code: 'betterTimeFit', rank };
  if (hasDestination) return isBest ? { code: 'shortest' } : { code: 'shorter', rank };
  return isBest ? { code: 'closestToTarget' } : { code: 'closerToTarget', rank };
}

function explainFollower(route, otherRoutes, { targetDistanceM, hasDestination }) {
  const scoreLeader = maxBy(otherRoutes, 'rankScore');
  const term = findDecidingFitTerm(scoreLeader, route, targetDistanceM);
  if (term === null) return compareAqi(route, scoreLeader, otherRoutes);

  if (term === 'timeFit') return { code: 'outsideWindow', durationS: getTimeOutsideWindowS(route) };
  const distanceM = Math.abs(route.distanceM - targetDistanceM);
  if (hasDestination) return { code: 'detour', distanceM };
  return { code: route.distanceM > targetDistanceM ? 'overTarget' : 'underTarget', distanceM };
}

function getReason(route, otherRoutes, target) {
  if (otherRoutes.length === 0) return { code: 'onlyRoute' };
  const greenPercent = toPercent(route.greenShare);
  if (route.hasGreenOverride) return { code: 'greenOverride', greenPercent };
  if (route.rank === 2 && otherRoutes[0].hasGreenOverride) {
    return { code: greenPercent === 0 ? 'notGreen' : 'lessGreen', greenPercent };
  }
  const explainRank = route.rank === 1 ? explainLeader : explainFollower;
  return explainRank(route, otherRoutes, target);
}

function listBadges(route, otherRoutes) {
  return [
    route.rank === 1 && 'bestChoice',
    isCleanest(route, otherRoutes) && 'cleanest',
    hasLeastTraffic(route, otherRoutes) && 'leastTraffic',
  ].filter(Boolean);
}

/**
 * Adds `rank` (from 1), `badges` and `reason` to the routes that are shown, in `rankRoutes` order.
 * A reason is `{ code, trait?, ...numbers }`: what decided the rank, and what else differs.
 *
 * @param {{ targetDistanceM: number, hasDestination: boolean }} target
 */
export function explainRanking(rankedRoutes, target) {
  const routes = rankedRoutes.map((route, index) => ({ ...route, rank: index + 1 }));
  const explainedRoutes = routes.map((route) => {
    const otherRoutes = routes.filter((other) => other !== route);
    const badges = listBadges(route, otherRoutes);
    return { ...route, badges, reason: getReason(route, otherRoutes, target) };
  });
  const traits = chooseTraits(explainedRoutes, target);
  // The green override's reasons already say what differs.
  return explainedRoutes.map((route, index) =>
    'greenPercent' in route.reason
      ? route
      : { ...route, reason: { ...route.reason, trait: traits[index] } },
  );
}
