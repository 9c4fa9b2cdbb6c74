import { createHash } from 'node:crypto';
import { chooseRouteNames } from './routeNames.js';
import { getDuration } from './routeRequest.js';
import { listStreets } from './streets.js';
import { traceRoute } from './traceRoute.js';
import { listTurnCues } from './turnCues.js';

const ID_LENGTH = 16;

const roundShare = (share) => Math.round(share * 1000) / 1000;

function createRouteId(mode, polyline) {
  const coordinates = new Float64Array(polyline.length * 2);
  polyline.forEach((point, index) => {
    coordinates[2 * index] = point[0];
    coordinates[2 * index + 1] = point[1];
  });
  return createHash('sha256').update(mode).update(coordinates).digest('hex').slice(0, ID_LENGTH);
}

/**
 * Converts the selected candidates to the routes of a `getRoutes` reply.
 * @param {import('./CandidateSet.js').Candidate[]} candidates
 */
export function describeRoutes(graph, candidates, mode) {
  const names = chooseRouteNames(graph, candidates);
  return candidates.map((candidate, index) => {
    const { polyline, spans } = traceRoute(graph, candidate);
    const distanceM = Math.round(spans.reduce((sum, { lengthM }) => sum + lengthM, 0));
    const streets = listStreets(graph, spans);
    return {
      id: createRouteId(mode, polyline),
      name: names[index],
      mode,
      routeType: candidate.routeType,
      polyline,
      distanceM,
      durationS: Math.round(getDuration(distanceM, mode)),
      greenShare: roundShare(candidate.greenShare),
      majorRoadShare: roundShare(candidate.majorRoadShare),
      hasStairs: streets.some(({ wayType }) => wayType === 'steps'),
      turnCues: listTurnCues(graph, spans),
      streets,
    };
  });
}
