// A traffic level is 0 away from roads and 1 at the kerb of a typical city main road.
import mean from 'lodash/mean';

/** `trafficLevels` and `elevationsM` hold one value per interval of this length. */
export const PROFILE_INTERVAL_M = 50;

const MIN_MAIN_ROAD_TRAFFIC_LEVEL = 0.7;

export function isMainRoadLevel(trafficLevel) {
  return trafficLevel >= MIN_MAIN_ROAD_TRAFFIC_LEVEL;
}

/** Returns the mean level between two offsets of a route, or 0 without `trafficLevels`. */
export function getMeanTrafficLevel({ trafficLevels }, startM = 0, endM = Infinity) {
  const levels = trafficLevels?.slice(
    Math.floor(startM / PROFILE_INTERVAL_M),
    Math.ceil(endM / PROFILE_INTERVAL_M),
  );
  return levels?.length > 0 ? mean(levels) : 0;
}

/** Returns the whole minutes spent beside main roads; any such interval counts as at least 1. */
export function getMainRoadMinutes({ trafficLevels, majorRoadShare, durationS }) {
  const share =
    trafficLevels?.length > 0
      ? trafficLevels.filter(isMainRoadLevel).length / trafficLevels.length
      : majorRoadShare;
  return share > 0 ? Math.max(1, Math.round((share * durationS) / 60)) : 0;
}

/** Returns a reason with the minutes added to the shortest way, and those saved beside main roads. */
export function compareWithDirectRoute(route, directRoute) {
  return {
    code: 'directComparison',
    extraMinutes: Math.max(0, Math.round((route.durationS - directRoute.durationS) / 60)),
    savedMainRoadMinutes: Math.max(0, getMainRoadMinutes(directRoute) - getMainRoadMinutes(route)),
  };
}
