import { getCoveredLength, measurePath } from './paths.js';

export const MAX_ROUTE_COUNT = 4;

const MAX_OVERLAP_SHARE = 0.52;
const SPUR_PENALTY = 1.5;
const MAX_ORDINARY_LAST_RESORT_SHARE = 0.1;
/** Each candidate counts as this fraction of a use, which steers later searches elsewhere. */
const CANDIDATE_USAGE_WEIGHT = 0.1;

// The value of a selection, in units of score. The scales are far enough apart that any ordinary
// route outweighs four last resorts, a loop four out-and-backs, and a route any score.
const ROUTE_VALUES = { loop: 1e6, oneWay: 1e6, outAndBack: 1e5 };
const LAST_RESORT_VALUE_FACTOR = 0.01;
const GREENEST_ROUTE_VALUE = 4;
const QUIETEST_ROUTE_VALUE = 2;

/**
 * @typedef {object} Candidate
 * @property {'loop' | 'outAndBack' | 'oneWay'} routeType
 * @property {import('./paths.js').Path} path For an out-and-back, the outward half.
 * @property {number} lengthM Of `path`.
 * @property {number} score Cost per metre plus penalties; lower is better.
 * @property {boolean} isLastResort Offered only where there is no other route.
 * @property {boolean} hasSpur
 * @property {number} retraceShare
 * @property {number} greenShare
 * @property {number} majorRoadShare
 */

/**
 * @param {(lengthM: number) => number} getPenalty What to add to the score.
 * @returns {Candidate}
 */
export function createCandidate(context, routeType, path, getPenalty = () => 0) {
  const { graph } = context;
  const { lengthM, cost, retracedM, lastResortM, hasSpur } = measurePath(context, path);
  return {
    routeType,
    path,
    lengthM,
    score: cost / lengthM + (hasSpur ? SPUR_PENALTY : 0) + getPenalty(lengthM),
    isLastResort: lastResortM > MAX_ORDINARY_LAST_RESORT_SHARE * lengthM,
    hasSpur,
    retraceShare: retracedM / lengthM,
    greenShare: getCoveredLength(graph, path, graph.edgeGreenShares) / lengthM,
    majorRoadShare: getCoveredLength(graph, path, graph.edgeMajorRoadShares) / lengthM,
  };
}

const getRouteValue = ({ routeType, isLastResort, score }) =>
  ROUTE_VALUES[routeType] * (isLastResort ? LAST_RESORT_VALUE_FACTOR : 1) - score;

function getSelectionValue(selection) {
  let value = 0;
  let maxGreenShare = 0;
  let minMajorRoadShare = 1;
  for (const candidate of selection) {
    value += getRouteValue(candidate);
    maxGreenShare = Math.max(maxGreenShare, candidate.greenShare);
    minMajorRoadShare = Math.min(minMajorRoadShare, candidate.majorRoadShare);
  }
  return value + GREENEST_ROUTE_VALUE * maxGreenShare - QUIETEST_ROUTE_VALUE * minMajorRoadShare;
}

/** The candidates found for one request, and the best choice of routes among them. */
export class CandidateSet {
  #context;
  /** Maps each candidate to the earlier ones that can be offered together with it. */
  #compatibleCandidates = new Map();
  #selectionValue = -Infinity;
  /** @type {Candidate[]} The most valuable set of mutually compatible candidates, best first. */
  selection = [];

  constructor(context) {
    this.#context = context;
  }

  get size() {
    return this.#compatibleCandidates.size;
  }

  isComplete() {
    return this.selection.length === MAX_ROUTE_COUNT && !this.selection[0].isLastResort;
  }

  /** @param {Candidate} candidate */
  add(candidate) {
    const { graph, scratchUsage } = this.#context;
    scratchUsage.clear();
    for (const arc of candidate.path.arcs) scratchUsage.addArc(arc, 1);
    const compatibleCandidates = [...this.#compatibleCandidates.keys()].filter(
      ({ path, lengthM, isLastResort }) =>
        isLastResort === candidate.isLastResort &&
        getCoveredLength(graph, path, scratchUsage.shares) <=
          MAX_OVERLAP_SHARE * Math.min(lengthM, candidate.lengthM),
    );
    this.#compatibleCandidates.set(candidate, compatibleCandidates);
    this.#evaluateSelections([candidate], compatibleCandidates);
  }

  /** Evaluates `selection` and each way of extending it with mutually compatible `options`. */
  #evaluateSelections(selection, options) {
    const value = getSelectionValue(selection);
    if (value > this.#selectionValue) {
      this.#selectionValue = value;
      this.selection = selection.toSorted((a, b) => getRouteValue(b) - getRouteValue(a));
    }
    if (selection.length === MAX_ROUTE_COUNT) return;
    for (const option of options) {
      const nextOptions = this.#compatibleCandidates
        .get(option)
        .filter((next) => options.includes(next));
      this.#evaluateSelections([...selection, option], nextOptions);
    }
  }

  /** Resets the context's `searchUsage` to a light use of every candidate, and returns it. */
  resetSearchUsage() {
    const { searchUsage } = this.#context;
    searchUsage.clear();
    for (const { path } of this.#compatibleCandidates.keys()) {
      for (const arc of path.arcs) searchUsage.addArc(arc, CANDIDATE_USAGE_WEIGHT);
    }
    return searchUsage;
  }
}
