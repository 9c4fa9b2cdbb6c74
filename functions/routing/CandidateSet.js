import { getCoveredLength, measurePath } from './paths.js';

export const MAX_ROUTE_COUNT = 4;

/** Cost of walking a metre a second time. */
const RETRACE_COST_PER_M = 6;
const MAX_OVERLAP_SHARE = 0.55;
/** Each candidate counts as this fraction of a use, which steers later searches elsewhere. */
const CANDIDATE_USAGE_WEIGHT = 0.08;

// The value of a selection, in units of score. One more loop outweighs any number of out-and-backs,
// and one more route outweighs any difference in score.
const ROUTE_VALUES = { loop: 10_000, oneWay: 10_000, outAndBack: 1000 };
const GREENEST_ROUTE_VALUE = 2;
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
  const { lengthM, cost, retracedM } = measurePath(context, path);
  return {
    routeType,
    path,
    lengthM,
    score: (cost + retracedM * RETRACE_COST_PER_M) / lengthM + getPenalty(lengthM),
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

/** The candidates found for one request, and which of them are too alike to offer together. */
export class CandidateSet {
  #context;
  /** `{ candidate, similarCandidates }`, where the similar ones were added earlier. */
  #entries = [];

  constructor(context) {
    this.#context = context;
  }

  /** @param {Candidate} candidate */
  add(candidate) {
    const { graph, scratchUsage } = this.#context;
    scratchUsage.clear();
    scratchUsage.addArcs(candidate.path.arcs);
    const isSimilar = ({ path, lengthM }) =>
      getCoveredLength(graph, path, scratchUsage.shares) >
      MAX_OVERLAP_SHARE * Math.min(lengthM, candidate.lengthM);
    const similarCandidates = this.#entries.map((entry) => entry.candidate).filter(isSimilar);
    this.#entries.push({ candidate, similarCandidates });
  }

  /** Resets the context's `searchUsage` to a light use of every candidate, and returns it. */
  resetSearchUsage() {
    const { searchUsage } = this.#context;
    searchUsage.clear();
    for (const { candidate } of this.#entries) {
      searchUsage.addArcs(candidate.path.arcs, CANDIDATE_USAGE_WEIGHT);
    }
    return searchUsage;
  }

  /** @returns {Candidate[]} The most valuable set of mutually distinct candidates, best first. */
  selectRoutes() {
    let best = [];
    const extendSelection = (selection, firstIndex) => {
      if (getSelectionValue(selection) > getSelectionValue(best)) best = selection;
      if (selection.length === MAX_ROUTE_COUNT) return;
      for (let index = firstIndex; index < this.#entries.length; index++) {
        const { candidate, similarCandidates } = this.#entries[index];
        if (similarCandidates.some((similar) => selection.includes(similar))) continue;
        extendSelection([...selection, candidate], index + 1);
      }
    };
    extendSelection([], 0);
    return best.sort((a, b) => getRouteValue(b) - getRouteValue(a));
  }

  isEmpty() {
    return this.#entries.length === 0;
  }

  isComplete() {
    return this.selectRoutes().length === MAX_ROUTE_COUNT;
  }
}
