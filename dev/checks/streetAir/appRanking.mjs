// checkStreetAir.mjs bundles this module, because Node cannot resolve the app's imports.
import { getSegmentEstimates } from '../../../domain/aqiSeries';
import { createCandidates, rankCandidates } from '../../../domain/routeCandidates';

/** Returns `routes` in the order of the app's cards, each with the `segments` that it shows. */
export function rankRoutesAsApp({ routes, grid, targetDistanceM, startMs }) {
  const candidates = createCandidates(routes, grid);
  return rankCandidates({ candidates, request: { targetDistanceM }, startMs, occurrences: [] }).map(
    (route) => ({ ...route, segments: getSegmentEstimates(route.aqiSeries, startMs) }),
  );
}
