import { createHash } from 'node:crypto';
import { listAccessRestrictions } from './accessRestrictions.js';
import {
  getGreenShare,
  getMajorRoadShare,
  getUnlitShare,
  getWaterfrontShare,
} from './edgeValues.js';
import { getPathMean } from './paths.js';
import { describeElevation, listTrafficLevels } from './profiles.js';
import { chooseRouteNames } from './routeNames.js';
import { roundTo } from './roundTo.js';
import { listStreets } from './streets.js';
import { getDistanceM, getLevelDistanceM } from './targets.js';
import { traceRoute } from './traceRoute.js';
import { listTurnCues } from './turnCues.js';

/** 64 bits, in hexadecimal digits. */
const ID_LENGTH = 16;

function createRouteId(mode, polyline) {
  const coordinates = new Float64Array(polyline.length * 2);
  polyline.forEach((point, index) => {
    coordinates[2 * index] = point[0];
    coordinates[2 * index + 1] = point[1];
  });
  return createHash('sha256').update(mode).update(coordinates).digest('hex').slice(0, ID_LENGTH);
}

/** The fields that a route has in common with `directRoute`. */
function summarizeRoute(graph, candidate, { spans, speedMps }) {
  const distanceM = Math.round(getDistanceM(candidate));
  return {
    distanceM,
    durationS: Math.round(getLevelDistanceM(graph, candidate) / speedMps),
    trafficLevels: listTrafficLevels(graph, spans, distanceM),
  };
}

function describeRoute(graph, candidate, { name, startOffsetM, mode, speedMps }) {
  const { polyline, spans } = traceRoute(graph, candidate);
  const summary = summarizeRoute(graph, candidate, { spans, speedMps });
  const streets = listStreets(graph, spans);
  const getShare = (getEdgeShare) => roundTo(getPathMean(graph, candidate.path, getEdgeShare), 3);
  return {
    id: createRouteId(mode, polyline),
    name,
    mode,
    routeType: candidate.routeType,
    polyline,
    startOffsetM: Math.round(startOffsetM),
    greenShare: getShare(getGreenShare),
    waterfrontShare: getShare(getWaterfrontShare),
    majorRoadShare: getShare(getMajorRoadShare),
    unlitShare: getShare(getUnlitShare),
    hasStairs: streets.some(({ wayType }) => wayType === 'steps'),
    accessRestrictions: listAccessRestrictions(graph, spans),
    turnCues: listTurnCues(graph, spans),
    streets,
    ...summary,
    ...describeElevation(graph, spans, summary.distanceM),
  };
}

/**
 * Converts a plan to the `routes` and the `directRoute` of a `getRoutes` reply.
 * @param {import('./planRoutes.js').Plan} plan
 */
export function describePlan(graph, { candidates, startOffsetM, shortest }, { mode, speedMps }) {
  const names = chooseRouteNames(graph, candidates);
  return {
    routes: candidates.map((candidate, index) =>
      describeRoute(graph, candidate, { name: names[index], startOffsetM, mode, speedMps }),
    ),
    directRoute: shortest
      ? summarizeRoute(graph, shortest, { spans: traceRoute(graph, shortest).spans, speedMps })
      : null,
  };
}
