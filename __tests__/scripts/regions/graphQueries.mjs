import { createRegionStore } from '../../../functions/regions/regionStore.js';
import { findSnaps } from '../../../functions/routing/snapping.js';
import { getPosition } from './testExtract.mjs';

const WHOLE_MAP_BOX = [9.5, 44.5, 10.5, 45.5];

export const loadWholeGraph = (directory) =>
  createRegionStore({ directory }).loadGraph(WHOLE_MAP_BOX);

/** Returns the `edge` and `offsetM` that are nearest to a drawn point. */
export function findNearestSnap(graph, point) {
  const [snap] = findSnaps(graph, getPosition(point), { avoidStairs: false });
  return snap;
}
