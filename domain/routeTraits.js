// A trait is a fact other than the air that distinguishes a route from the others shown.
import round from 'lodash/round';

import { EPSILON } from './ranking';
import { getMeanTrafficLevel } from './traffic';

const MIN_SHARE_LEAD = 0.05;
const MIN_WATERFRONT_SHARE = 0.25;
const MIN_ASCENT_LEAD_M = 15;
const MIN_TURN_COUNT_LEAD = 3;
const MIN_TRAFFIC_LEVEL_LEAD = 0.02;

export function toPercent(share) {
  return Math.round(share * 100);
}

export function isWaterfrontRoute({ waterfrontShare }) {
  return waterfrontShare >= MIN_WATERFRONT_SHARE;
}

/** Lists the traits of `route` as `{ code, ...values }`, the most informative first. */
export function listTraits(route, otherRoutes) {
  const waterfrontTrait = isWaterfrontRoute(route) && {
    code: 'waterfront',
    distanceM: round(route.waterfrontShare * route.distanceM, -2),
  };
  if (route.directComparison) return [waterfrontTrait || route.directComparison];

  const isHighest = (getValue, minLead) =>
    otherRoutes.every((other) => getValue(route) - getValue(other) >= minLead - EPSILON);
  const isLowest = (getValue, minLead) => isHighest((other) => -getValue(other), minLead);

  const { mainRoadMinutes } = route;
  const greenPercent = toPercent(route.greenShare);
  const turnCount = route.turnCues.length;
  const hasElevations = [route, ...otherRoutes].every((other) => other.ascentM !== null);
  const quieterRoute = otherRoutes.find(
    (other) => other.rank < route.rank && other.mainRoadMinutes < mainRoadMinutes,
  );

  const hasLowestLevel = isLowest(getMeanTrafficLevel, 0);
  const hasLeastTraffic = hasLowestLevel && isLowest((other) => other.mainRoadMinutes, 1);
  const isGreenest = isHighest((other) => other.greenShare, MIN_SHARE_LEAD);
  const isFlattest = hasElevations && isLowest((other) => other.ascentM, MIN_ASCENT_LEAD_M);
  const hasQuietestStreets = isLowest(getMeanTrafficLevel, MIN_TRAFFIC_LEVEL_LEAD);
  const hasNarrowLead =
    route.rank === 1 &&
    otherRoutes.every((other) => getMeanTrafficLevel(route) < getMeanTrafficLevel(other));
  const hasFewestTurns = isLowest((other) => other.turnCues.length, MIN_TURN_COUNT_LEAD);

  return [
    hasLeastTraffic && { code: 'leastTraffic', count: mainRoadMinutes },
    waterfrontTrait,
    isGreenest && { code: 'greenest', greenPercent },
    isFlattest && { code: 'flattest' },
    quieterRoute && {
      code: 'moreTraffic',
      minutes: mainRoadMinutes - quieterRoute.mainRoadMinutes,
      rank: quieterRoute.rank,
    },
    hasQuietestStreets && { code: 'quietestStreets' },
    hasNarrowLead && { code: 'slightlyQuieter' },
    hasFewestTurns && { code: 'fewestTurns', turnCount },
    greenPercent >= toPercent(MIN_SHARE_LEAD) && { code: 'green', greenPercent },
    { code: 'direction', direction: route.compassDirection },
    { code: 'turns', count: turnCount },
  ].filter(Boolean);
}
