// A trait is a fact that distinguishes a route from the others shown, whatever its rank.
import isEqual from 'lodash/isEqual';

import { MIN_SIGNIFICANT_AQI_DIFFERENCE } from './aqi';
import { EPSILON } from './ranking';

const MIN_SIGNIFICANT_SHARE_DIFFERENCE = 0.05;
const MIN_SIGNIFICANT_TURN_DIFFERENCE = 3;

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

/** Lists the traits that are true of `route`, the most informative first. */
function listTraits(route, otherRoutes) {
  const { greenShare, majorRoadShare } = route;
  const turnCount = route.turnCues.length;
  const hasMoreTrafficThan = (other) => exceedsShare(majorRoadShare, other.majorRoadShare);

  const doesTrafficExplainAqi = otherRoutes.some(
    (other) => other.rank < route.rank && isCleanerThan(other, route) && hasMoreTrafficThan(other),
  );
  const isGreenest = holdsForAll(otherRoutes, (other) =>
    exceedsShare(greenShare, other.greenShare),
  );
  const hasMostTraffic = route.rank > 1 && holdsForAll(otherRoutes, hasMoreTrafficThan);
  const hasFewestTurns = holdsForAll(
    otherRoutes,
    (other) => other.turnCues.length - turnCount >= MIN_SIGNIFICANT_TURN_DIFFERENCE,
  );

  return [
    doesTrafficExplainAqi && { code: 'traffic', share: majorRoadShare },
    isGreenest && { code: 'greenest', share: greenShare },
    hasLeastTraffic(route, otherRoutes) && { code: 'leastTraffic', share: majorRoadShare },
    hasMostTraffic && { code: 'mostTraffic', share: majorRoadShare },
    hasFewestTurns && { code: 'fewestTurns', count: turnCount },
    exceedsShare(greenShare, majorRoadShare) && { code: 'green', share: greenShare },
    { code: 'traffic', share: majorRoadShare },
    exceedsShare(greenShare, 0) && { code: 'green', share: greenShare },
    { code: 'turns', count: turnCount },
    { code: 'direction', direction: route.compassDirection },
  ]
    .filter(Boolean)
    .map(({ share, ...trait }) =>
      share === undefined ? trait : { ...trait, percent: Math.round(share * 100) },
    );
}

/**
 * Returns one `{ code, percent | count | direction }` trait per route. A route repeats an earlier
 * route's trait only when it has no other.
 */
export function chooseTraits(routes) {
  const chosenTraits = [];
  for (const route of routes) {
    const otherRoutes = routes.filter((other) => other !== route);
    const traits = listTraits(route, otherRoutes);
    const isUnused = (trait) => !chosenTraits.some((chosen) => isEqual(chosen, trait));
    chosenTraits.push(traits.find(isUnused) ?? traits[0]);
  }
  return chosenTraits;
}
