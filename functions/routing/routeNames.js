import { getTrimmedLengthM } from './paths.js';

/** A park or a waterside describes a route better than a street of the same length. */
const OUTDOOR_PLACE_WEIGHT = 3;
/** Beside a smaller share of the route it loses weight in proportion: the route only passes it. */
const MIN_FULL_WEIGHT_OUTDOOR_PLACE_SHARE = 0.25;
/** A street with less of the route than this does not describe it. */
const MIN_NAME_WEIGHT = 0.05;
/** Above half, so that a name that every route has loses to one of half its weight. */
const SHARED_NAME_DISCOUNT = 0.6;
/** Longer names lose weight in proportion, since they do not fit on a route card. */
const MAX_FULL_WEIGHT_NAME_LENGTH = 26;

/** Maps each name along a candidate to its weighted share of the length. */
function getNameWeights(graph, { path, lengthM }) {
  const weights = new Map();
  const outdoorPlaceShares = new Map();
  const addToName = (sums, name, value) => name && sums.set(name, (sums.get(name) ?? 0) + value);
  path.arcs.forEach((arc, arcIndex) => {
    const share = getTrimmedLengthM(graph, path, arcIndex) / lengthM;
    const streetName = graph.getStreetName(arc);
    const outdoorPlaceName = graph.getOutdoorPlaceName(arc);
    addToName(outdoorPlaceShares, outdoorPlaceName, share);
    if (streetName !== outdoorPlaceName) addToName(weights, streetName, share);
  });
  outdoorPlaceShares.forEach((share, name) => {
    const shareFactor = Math.min(share / MIN_FULL_WEIGHT_OUTDOOR_PLACE_SHARE, 1);
    addToName(weights, name, share * OUTDOOR_PLACE_WEIGHT * shareFactor);
  });
  return weights;
}

/**
 * Names each candidate after the park or street that makes up much of it and little of the others.
 * @param {import('./CandidateSet.js').Candidate[]} candidates
 * @returns {(string | null)[]} No name occurs twice.
 */
export function chooseRouteNames(graph, candidates) {
  const weightsByRoute = candidates.map((candidate) => getNameWeights(graph, candidate));
  const options = [];
  weightsByRoute.forEach((weights, routeIndex) => {
    const otherRoutes = weightsByRoute.filter((other) => other !== weights);
    weights.forEach((weight, name) => {
      if (weight < MIN_NAME_WEIGHT) return;
      const sharedWeight = Math.max(0, ...otherRoutes.map((other) => other.get(name) ?? 0));
      const nameLengthFactor = Math.min(MAX_FULL_WEIGHT_NAME_LENGTH / name.length, 1);
      const score = (weight - SHARED_NAME_DISCOUNT * sharedWeight) * nameLengthFactor;
      options.push({ routeIndex, name, score });
    });
  });

  const names = candidates.map(() => null);
  for (const { routeIndex, name } of options.sort((a, b) => b.score - a.score)) {
    if (!names.includes(name)) names[routeIndex] ??= name;
  }
  return names;
}
