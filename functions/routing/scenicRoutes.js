import CheapRuler from 'cheap-ruler';
import { getForwardArc } from '../regions/StreetGraph.js';
import { computeComfortCost } from './edgeCosts.js';
import { getLargeParkShare, getUnlitShare, getWaterfrontShare } from './edgeValues.js';
import { getPathMean } from './paths.js';
import { getArcGrade } from './slopes.js';

/** In order of preference: the ordinary cost leads to parks, but never to a busy promenade. */
const FEATURE_SHARE_GETTERS = [getWaterfrontShare, getLargeParkShare];
/** A route follows a feature if this share of it does. An inland return leaves under half. */
const MIN_FOLLOWED_SHARE = 0.25;
/** A feature's greatest distance, as a share of the route. There and back takes over a third. */
const MAX_APPROACH_SHARE = 0.15;
/** A feature with less than this share of the route's length within reach is only touched. */
const MIN_NEARBY_SHARE = 0.05;
/** As much as a main road, so that a path stays on a winding shore instead of cutting inland. */
const OFF_FEATURE_COST_PER_M = 20;
/** The steepest grade of an accessible walkway. */
const MAX_FLAT_GRADE = 0.05;

/** Wraps `getFeatureShare` so that it is 0 on the ways that the request asks to avoid. */
function excludeAvoidedWays(getFeatureShare, { avoidHills, preferLit }) {
  if (!avoidHills && !preferLit) return getFeatureShare;
  return (graph, edge) => {
    if (preferLit && getUnlitShare(graph, edge) > 0) return 0;
    if (avoidHills && Math.abs(getArcGrade(graph, getForwardArc(edge))) > MAX_FLAT_GRADE) return 0;
    return getFeatureShare(graph, edge);
  };
}

/** Lists the edges in the square around the start that a route of the target length can join. */
export function listNearbyEdges({ graph, request: { lat, lon, targetM } }) {
  const ruler = new CheapRuler(lat, 'meters');
  return graph.findEdges(ruler.bufferPoint([lon, lat], MAX_APPROACH_SHARE * targetM));
}

function getFeatureLengthM(graph, edges, getShare) {
  let lengthM = 0;
  for (const edge of edges) lengthM += graph.edgeLengthsM[edge] * getShare(graph, edge);
  return lengthM;
}

/** Ignores traffic on the feature itself: the reply's `trafficLevels` disclose it. */
function createScenicModel({ graph, request, costModel }, getShare) {
  return costModel.withEdgeCost((edge) => {
    const offShare = 1 - getShare(graph, edge);
    const cost =
      offShare === 1
        ? costModel.getArcCost(getForwardArc(edge))
        : computeComfortCost(graph, edge, request, offShare);
    return cost + OFF_FEATURE_COST_PER_M * offShare * graph.edgeLengthsM[edge];
  });
}

/**
 * Makes one selected route follow a waterfront, or else a large park, where one is within reach.
 * It must be the last change to `candidates`.
 * @param {import('./searchContext.js').SearchContext} context
 * @param {import('./CandidateSet.js').CandidateSet} candidates
 * @param {object} options
 * @param {Iterable<number>} options.nearbyEdges The edges within reach.
 * @param {number} options.routeLengthM
 * @param {Function} options.findCandidates Takes a cost model that prefers the feature, and
 *   `followsFeature(candidate)`. Returns an iterable of candidates or undefined, the best first.
 */
export function addScenicRoute(context, candidates, { nearbyEdges, routeLengthM, findCandidates }) {
  const { graph, request } = context;
  for (const getFeatureShare of FEATURE_SHARE_GETTERS) {
    const getShare = excludeAvoidedWays(getFeatureShare, request);
    if (getFeatureLengthM(graph, nearbyEdges, getShare) < MIN_NEARBY_SHARE * routeLengthM) continue;

    const followsFeature = ({ path }) => getPathMean(graph, path, getShare) >= MIN_FOLLOWED_SHARE;
    const trySelect = (candidate) => followsFeature(candidate) && candidates.forceSelect(candidate);
    if (candidates.selection.some(followsFeature) || candidates.listAll().some(trySelect)) return;
    for (const candidate of findCandidates(createScenicModel(context, getShare), followsFeature)) {
      if (candidate && trySelect(candidate)) return;
    }
  }
}
