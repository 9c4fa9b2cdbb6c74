import { EdgeFlag, FULL_SHARE, TRAFFIC_LEVEL_SCALE } from '../regions/StreetGraph.js';

/**
 * @typedef {(graph: import('../regions/StreetGraph.js').StreetGraph, edge: number) => number}
 *   EdgeValueGetter Returns an edge's mean of a quantity that `getPathMean` averages over a route.
 */

const createFlagGetter = (flag) => (graph, edge) => (graph.edgeFlags[edge] & flag ? 1 : 0);

export const getTrafficLevel = (graph, edge) => graph.edgeTrafficLevels[edge] / TRAFFIC_LEVEL_SCALE;
export const getGreenShare = (graph, edge) => graph.edgeGreenShares[edge] / FULL_SHARE;
export const getMajorRoadShare = (graph, edge) => graph.edgeMajorRoadShares[edge] / FULL_SHARE;
export const getWaterfrontShare = (graph, edge) => graph.edgeWaterfrontShares[edge] / FULL_SHARE;
export const getLargeParkShare = createFlagGetter(EdgeFlag.LARGE_PARK);
export const getUnlitShare = createFlagGetter(EdgeFlag.UNLIT);
