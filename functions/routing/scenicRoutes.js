import CheapRuler from 'cheap-ruler';
import { getEdge, getForwardArc } from '../regions/StreetGraph.js';
import { computeComfortCost } from './edgeCosts.js';
import { getLargeParkShare, getUnlitShare, getWaterfrontShare } from './edgeValues.js';
import { getPathMean } from './paths.js';
import { getArcGrade } from './slopes.js';

/** In order of preference: the ordinary cost already leads to parks, but not to a busy promenade. */
const FEATURE_SHARE_GETTERS = [getWaterfrontShare, getLargeParkShare];
/** A route follows a feature if this share of it does. A loop that returns inland has under half. */
const MIN_FOLLOWED_SHARE = 0.25;
/** How far a feature may be, as a share of the route. By street, and both ways, it is about a third. */
const MAX_APPROACH_SHARE = 0.15;
/** A feature with less than this share of the route's length within reach is only touched. */
const MIN_NEARBY_SHARE = 0.05;
/** Keeps a path on a shore even where a chord inland is a fifth as long. */
const OFF_FEATURE_COST_PER_M = 20;
/** The steepest grade of an accessible walkway. */
const MAX_FLAT_GRADE = 0.05;

/** Wraps `getFeatureShare` so that it is 0 on the ways that the request asks to avoid. */
function excludeAvoidedWays(getFeatureShare, { avoidHills, preferLit }) {
  return (graph, edge) => {
    if (preferLit && getUnlitShare(graph, edge) > 0) return 0;
    if (avoidHills && Math.abs(getArcGrade(graph, getForwardArc(edge))) > MAX_FLAT_GRADE) return 0;
    return getFeatureShare(graph, edge);
  };
}

/** The length of the feature in a square around the start, or around both ends of a trip. */
function getNearbyLengthM({ graph, request }, getShare, radiusM) {
  const { lat, lon } = request;
  const end = request.destination ?? request;
  const box = [
    Math.min(lon, end.lon),
    Math.min(lat, end.lat),
    Math.max(lon, end.lon),
    Math.max(lat, end.lat),
  ];
  let lengthM = 0;
  for (const edge of graph.findEdges(new CheapRuler(lat, 'meters').bufferBBox(box, radiusM))) {
    lengthM += graph.edgeLengthsM[edge] * getShare(graph, edge);
  }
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
 * @param {number} options.routeLengthM
 * @param {(scenicModel, followsFeature) => Iterable<object | undefined>} options.findCandidates Returns the routes
 *   that are cheapest under a cost model, the preferred one first.
 */
export function addScenicRoute(context, candidates, { routeLengthM, findCandidates }) {
  const { graph, request } = context;
  for (const getFeatureShare of FEATURE_SHARE_GETTERS) {
    const getShare = excludeAvoidedWays(getFeatureShare, request);
    const followsFeature = ({ path }) => getPathMean(graph, path, getShare) >= MIN_FOLLOWED_SHARE;
    const selectIfScenic = (candidate) =>
      followsFeature(candidate) && candidates.forceSelect(candidate);
    if (candidates.selection.some(followsFeature) || candidates.listAll().some(selectIfScenic))
      return;

    const nearbyLengthM = getNearbyLengthM(context, getShare, MAX_APPROACH_SHARE * routeLengthM);
    if (nearbyLengthM < MIN_NEARBY_SHARE * routeLengthM) continue;
    for (const candidate of findCandidates(createScenicModel(context, getShare), followsFeature)) {
      if (candidate && selectIfScenic(candidate)) return;
    }
  }
}
