import { getCoveredLength, measurePath } from './paths.js';

export const MAX_ROUTE_COUNT = 4;

const MAX_OVERLAP_SHARE = 0.55;
/** Each candidate counts as this fraction of a use, which steers later searches elsewhere. */
const CANDIDATE_USAGE_WEIGHT = 0.1;

// The value of a selection, in units of score. One more loop outweighs any number of out-and-backs,
// and one more route outweighs any difference in score.
const ROUTE_VALUES = { loop: 10_000, oneWay: 10_000, outAndBack: 1000 };
const GREENEST_ROUTE_VALUE = 4;
const QUIETEST_ROUTE_VALUE = 2;

/**
 * @typedef {object} Candidate
 * @property {'loop' | 'outAndBack' | 'oneWay'} routeType
 * @property {import('./paths.js').Path} path For an out-and-back, the outward half.
 * @property {number} lengthM Of `path`.
 * @property {number} score Cost per metre plus penalties; lower is better.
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
  const { lengthM, cost, retracedM, repeatCost } = measurePath(context, path);
  return {
    routeType,
    path,
    lengthM,
    score: (cost + repeatCost) / lengthM + getPenalty(lengthM),
    retraceShare: retracedM / lengthM,
    greenShare: getCoveredLength(graph, path, graph.edgeGreenShares) / lengthM,
    majorRoadShare: getCoveredLength(graph, path, graph.edgeMajorRoadShares) / lengthM,
  };
}

const getRouteValue = ({ routeType, score }) => ROUTE_VALUES[routeType] - score;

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
  /** Maps each candidate to the earlier ones that are distinct enough to be offered with it. */
  #distinctCandidates = new Map();
  #selectionValue = -Infinity;
  /** @type {Candidate[]} The most valuable set of mutually distinct candidates, best first. */
  selection = [];

  constructor(context) {
    this.#context = context;
  }

  get size() {
    return this.#distinctCandidates.size;
  }

  isComplete() {
    return this.selection.length === MAX_ROUTE_COUNT;
  }

  /** @param {Candidate} candidate */
  add(candidate) {
    const { graph, scratchUsage } = this.#context;
    scratchUsage.clear();
    for (const arc of candidate.path.arcs) scratchUsage.addArc(arc, 1);
    const distinctCandidates = [...this.#distinctCandidates.keys()].filter(
      ({ path, lengthM }) =>
        getCoveredLength(graph, path, scratchUsage.shares) <=
        MAX_OVERLAP_SHARE * Math.min(lengthM, candidate.lengthM),
    );
    this.#distinctCandidates.set(candidate, distinctCandidates);
    this.#evaluateSelections([candidate], distinctCandidates);
  }

  /** Evaluates `selection` and each way of extending it with mutually distinct `options`. */
  #evaluateSelections(selection, options) {
    const value = getSelectionValue(selection);
    if (value > this.#selectionValue) {
      this.#selectionValue = value;
      this.selection = selection.toSorted((a, b) => getRouteValue(b) - getRouteValue(a));
    }
    if (selection.length === MAX_ROUTE_COUNT) return;
    for (const option of options) {
      const nextOptions = this.#distinctCandidates
        .get(option)
        .filter((next) => options.includes(next));
      this.#evaluateSelections([...selection, option], nextOptions);
    }
  }

  /** Resets the context's `searchUsage` to a light use of every candidate, and returns it. */
  resetSearchUsage() {
    const { searchUsage } = this.#context;
    searchUsage.clear();
    for (const { path } of this.#distinctCandidates.keys()) {
      for (const arc of path.arcs) searchUsage.addArc(arc, CANDIDATE_USAGE_WEIGHT);
    }
    return searchUsage;
  }
}
