import { FULL_SHARE, TRAFFIC_LEVEL_SCALE } from '../regions/StreetGraph.js';
import { getUnlitShare } from './edgeValues.js';
import { findMinimum } from './findMinimum.js';
import { getPathIntegral, getPathMean, measurePath } from './paths.js';

export const MAX_ROUTE_COUNT = 4;

/** Counted on shared edges. Within 20 m of each other, such routes overlap by at most 60 %. */
const MAX_OVERLAP_SHARE = 0.52;
/** About the cost of a quiet street, so that a route with a spur rarely outranks one without. */
const SPUR_PENALTY = 2.5;
/** Up to this share, a trunk road or a golf course is a link and not the route itself. */
const MAX_ORDINARY_LAST_RESORT_SHARE = 0.1;
/** With `preferLit`. It allows for the way out of a park in which the route starts, and back. */
const MAX_ORDINARY_UNLIT_SHARE = 0.3;
/** This fraction of a use nearly doubles a quiet street's cost, so later searches take another. */
const CANDIDATE_USAGE_WEIGHT = 0.02;

// The value of a selection, in units of score. The scales are far enough apart that any ordinary
// route outweighs four last resorts, a loop four out-and-backs, and a route any score.
const ROUTE_VALUES = { loop: 1e6, oneWay: 1e6, outAndBack: 1e5 };
const LAST_RESORT_VALUE_FACTOR = 0.01;
// The app's first card is the quietest or the greenest member, so those matter most: a green share
// of 0.4, or a traffic level of 0.1, weighs as much as the whole score of one quiet route.
const GREENEST_ROUTE_VALUE = 8;
const QUIETEST_ROUTE_VALUE = 30;

/**
 * @typedef {object} Candidate A route that may be offered.
 * @property {'loop' | 'outAndBack' | 'oneWay'} routeType
 * @property {import('./paths.js').Path} path For an out-and-back, the outward half.
 * @property {number} lengthM Of `path`.
 * @property {number} score Cost per metre plus penalties; lower is better.
 * @property {number} value What it adds to a selection; higher is better.
 * @property {boolean} isLastResort Offered only where there is no other route.
 * @property {boolean} hasSpur
 * @property {number} retraceShare
 * @property {number} greenShare
 * @property {number} trafficLevel The mean.
 */

/**
 * @param {(lengthM: number) => number} getPenalty What to add to the score.
 * @returns {Candidate}
 */
export function createCandidate(context, routeType, path, getPenalty = () => 0) {
  const { graph, request } = context;
  const { lengthM, cost, retracedM, lastResortM, hasSpur } = measurePath(context, path);
  const score = cost / lengthM + (hasSpur ? SPUR_PENALTY : 0) + getPenalty(lengthM);
  const isLastResort =
    lastResortM > MAX_ORDINARY_LAST_RESORT_SHARE * lengthM ||
    (request.preferLit && getPathMean(graph, path, getUnlitShare) > MAX_ORDINARY_UNLIT_SHARE);
  return {
    routeType,
    path,
    lengthM,
    score,
    value: ROUTE_VALUES[routeType] * (isLastResort ? LAST_RESORT_VALUE_FACTOR : 1) - score,
    isLastResort,
    hasSpur,
    retraceShare: retracedM / lengthM,
    greenShare: getPathIntegral(graph, path, graph.edgeGreenShares) / FULL_SHARE / lengthM,
    trafficLevel:
      getPathIntegral(graph, path, graph.edgeTrafficLevels) / TRAFFIC_LEVEL_SCALE / lengthM,
  };
}

function getSelectionValue(selection) {
  let value = 0;
  let maxGreenShare = 0;
  let minTrafficLevel = Infinity;
  for (const candidate of selection) {
    value += candidate.value;
    maxGreenShare = Math.max(maxGreenShare, candidate.greenShare);
    minTrafficLevel = Math.min(minTrafficLevel, candidate.trafficLevel);
  }
  return value + GREENEST_ROUTE_VALUE * maxGreenShare - QUIETEST_ROUTE_VALUE * minTrafficLevel;
}

const sortByValue = (candidates) => candidates.toSorted((a, b) => b.value - a.value);

const hasLoop = (candidates) => candidates.some(({ routeType }) => routeType === 'loop');

/** The candidates found for one request, and the best choice of routes among them. */
export class CandidateSet {
  #context;
  /** Maps each candidate to those that can be offered together with it. */
  #compatibleCandidates = new Map();
  /** @type {Candidate[]} The most valuable set of mutually compatible candidates, best first. */
  selection = [];

  /** @param {import('./searchContext.js').SearchContext} context */
  constructor(context) {
    this.#context = context;
  }

  get size() {
    return this.#compatibleCandidates.size;
  }

  /** Lists every candidate, best first. */
  listAll() {
    return sortByValue([...this.#compatibleCandidates.keys()]);
  }

  isComplete() {
    return this.selection.length === MAX_ROUTE_COUNT && !this.selection[0].isLastResort;
  }

  /** Adds `candidate`, and selects it if that gives a more valuable selection. */
  add(candidate) {
    const selection = this.#findBestSelectionWith(candidate);
    const isMoreValuable = getSelectionValue(selection) > getSelectionValue(this.selection);
    if (isMoreValuable) this.selection = selection;
  }

  /**
   * Selects a new or known `candidate` whatever its score, unless that would leave fewer routes, or
   * no loop where there was one. Returns whether it did. A later `add` may replace it.
   */
  forceSelect(candidate) {
    const selection = this.#findBestSelectionWith(candidate);
    const isAcceptable =
      !candidate.isLastResort &&
      selection.length >= this.selection.length &&
      (hasLoop(selection) || !hasLoop(this.selection));
    if (isAcceptable) this.selection = selection;
    return isAcceptable;
  }

  /**
   * Returns the usage that steers a search away from every candidate, and by `selectionWeight` of a
   * full use more from the selected ones. It is valid until the next call.
   */
  getUsage(selectionWeight = 0) {
    const { graph, candidateUsage } = this.#context;
    candidateUsage.reset(graph);
    for (const candidate of this.#compatibleCandidates.keys()) {
      const weight =
        CANDIDATE_USAGE_WEIGHT + (this.selection.includes(candidate) ? selectionWeight : 0);
      for (const arc of candidate.path.arcs) candidateUsage.addArc(arc, weight);
    }
    return candidateUsage;
  }

  #register(candidate) {
    const { graph, scratchUsage } = this.#context;
    scratchUsage.reset(graph);
    for (const arc of candidate.path.arcs) scratchUsage.addArc(arc, 1);
    const compatibleCandidates = [...this.#compatibleCandidates.keys()].filter(
      ({ path, lengthM, isLastResort }) =>
        isLastResort === candidate.isLastResort &&
        getPathIntegral(graph, path, scratchUsage.shares) / FULL_SHARE <=
          MAX_OVERLAP_SHARE * Math.min(lengthM, candidate.lengthM),
    );
    for (const other of compatibleCandidates) this.#compatibleCandidates.get(other).push(candidate);
    this.#compatibleCandidates.set(candidate, compatibleCandidates);
  }

  #findBestSelectionWith(candidate) {
    if (!this.#compatibleCandidates.has(candidate)) this.#register(candidate);
    return sortByValue(
      this.#extendSelection([candidate], this.#compatibleCandidates.get(candidate)),
    );
  }

  /** Returns the most valuable extension of `selection` by mutually compatible `options`. */
  #extendSelection(selection, options) {
    if (selection.length === MAX_ROUTE_COUNT) return selection;
    const extensions = options.map((option, index) => {
      const compatibleCandidates = this.#compatibleCandidates.get(option);
      const nextOptions = options
        .slice(index + 1)
        .filter((next) => compatibleCandidates.includes(next));
      return this.#extendSelection([...selection, option], nextOptions);
    });
    return findMinimum(extensions, (extension) => -getSelectionValue(extension)) ?? selection;
  }
}
