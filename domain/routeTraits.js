// A trait is a fact that distinguishes a route from the others shown.
import isEqual from 'lodash/isEqual';

import { MIN_SIGNIFICANT_AQI_DIFFERENCE } from './aqi';
import { EPSILON, findDecidingTerm } from './ranking';

const MIN_SIGNIFICANT_SHARE_DIFFERENCE = 0.05;
const MIN_SIGNIFICANT_TURN_DIFFERENCE = 3;

export function toPercent(share) {
  return Math.round(share * 100);
}

function exceedsShare(share, otherShare) {
  return share - otherShare >= MIN_SIGNIFICANT_SHARE_DIFFERENCE - EPSILON;
}

function holdsForAll(otherRoutes, predicate) {
  return otherRoutes.length > 0 && otherRoutes.every(predicate);
}

/** True when `route` has an estimate at least 3 points below that of `otherRoute`. */
export function isCleanerThan(route, otherRoute) {
  if (route.estAqi === null || otherRoute.estAqi === null) return false;
  return otherRoute.estAqi - route.estAqi >= MIN_SIGNIFICANT_AQI_DIFFERENCE;
}

export function isCleanest(route, otherRoutes) {
  return holdsForAll(otherRoutes, (other) => isCleanerThan(route, other));
}

export function hasLeastTraffic(route, otherRoutes) {
  return holdsForAll(otherRoutes, (other) =>
    exceedsShare(other.majorRoadShare, route.majorRoadShare),
  );
}

/** Returns the trait that names a first place won by a margin too small to see, or null. */
function findNarrowLeadTrait(route, otherRoutes, hasDestination) {
  const term = findDecidingTerm(route, otherRoutes[0]);
  const isBest = otherRoutes.every((other) => route.scoreTerms[term] > other.scoreTerms[term]);
  if (!isBest || term === 'timeFit') return null;
  if (term === 'normAqi') return { code: 'slightlyCleaner' };
  return { code: hasDestination ? 'slightlyShorter' : 'slightlyCloserToTarget' };
}

/** Lists the traits that are true of `route`, the most informative first. */
function listTraits(route, otherRoutes, hasDestination) {
  const greenPercent = toPercent(route.greenShare);
  const trafficPercent = toPercent(route.majorRoadShare);
  const turnCount = route.turnCues.length;
  const hasMoreTrafficThan = (other) => exceedsShare(route.majorRoadShare, other.majorRoadShare);

  const doesTrafficExplainAqi = otherRoutes.some(
    (other) => other.rank < route.rank && isCleanerThan(other, route) && hasMoreTrafficThan(other),
  );
  const isGreenest = holdsForAll(otherRoutes, (other) =>
    exceedsShare(route.greenShare, other.greenShare),
  );
  const hasMostTraffic = route.rank > 1 && holdsForAll(otherRoutes, hasMoreTrafficThan);
  const hasNarrowLead = route.rank === 1 && route.reason.code.startsWith('similarAqi');
  const hasFewestTurns = holdsForAll(
    otherRoutes,
    (other) => other.turnCues.length - turnCount >= MIN_SIGNIFICANT_TURN_DIFFERENCE,
  );
  const createTrafficTrait = (code) =>
    trafficPercent === 0 ? { code: 'noTraffic' } : { code, trafficPercent };

  return [
    doesTrafficExplainAqi && createTrafficTrait('traffic'),
    isGreenest && { code: 'greenest', greenPercent },
    hasLeastTraffic(route, otherRoutes) && createTrafficTrait('leastTraffic'),
    hasMostTraffic && createTrafficTrait('mostTraffic'),
    hasNarrowLead && findNarrowLeadTrait(route, otherRoutes, hasDestination),
    hasFewestTurns && { code: 'fewestTurns', count: turnCount },
    greenPercent > 0 && { code: 'surroundings', greenPercent, trafficPercent },
    createTrafficTrait('traffic'),
    { code: 'direction', direction: route.compassDirection },
    { code: 'turns', count: turnCount },
  ].filter(Boolean);
}

/**
 * Returns one `{ code, ...values }` trait per route; each route needs its `rank` and `reason`. A
 * route repeats an earlier route's trait only when it has no other.
 */
export function chooseTraits(routes, { hasDestination }) {
  const chosenTraits = [];
  for (const route of routes) {
    const otherRoutes = routes.filter((other) => other !== route);
    const traits = listTraits(route, otherRoutes, hasDestination);
    const isUnused = (trait) => !chosenTraits.some((chosen) => isEqual(chosen, trait));
    chosenTraits.push(traits.find(isUnused) ?? traits[0]);
  }
  return chosenTraits;
}
