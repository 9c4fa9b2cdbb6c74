import CheapRuler from 'cheap-ruler';
import {
  getForwardArc,
  MAX_SNAP_DISTANCE_M,
  NO_COMPONENT,
  reverseArc,
} from '../regions/StreetGraph.js';

/** Most positions are beside a way, so the small radii save measuring thousands of edges. */
const SEARCH_RADII_M = [25, 120, MAX_SNAP_DISTANCE_M];

/**
 * @typedef {{ edge: number, offsetM: number, distanceM: number, component: number }} Snap A point
 *   `offsetM` along an edge's forward arc, `distanceM` from the requested position.
 */

/**
 * Yields the nearest usable point of each connected component within MAX_SNAP_DISTANCE_M of a
 * position, nearest first.
 * @returns {Generator<Snap>}
 */
export function* findSnaps(graph, { lat, lon }, { avoidStairs }) {
  const position = [lon, lat];
  const ruler = new CheapRuler(lat, 'meters');
  const components = avoidStairs ? graph.edgeStepFreeComponents : graph.edgeComponents;
  const skippedComponents = new Set([NO_COMPONENT]);

  const snapToEdge = (edge) => {
    const line = graph.getArcLine(getForwardArc(edge));
    const { point, index } = ruler.pointOnLine(line, position);
    const offsetM = ruler.lineDistance([...line.slice(0, index + 1), point]);
    return {
      edge,
      offsetM: Math.min(offsetM, graph.edgeLengthsM[edge]),
      distanceM: ruler.distance(position, point),
      component: components[edge],
    };
  };

  for (const radiusM of SEARCH_RADII_M) {
    const snaps = graph
      .findEdges(ruler.bufferPoint(position, radiusM))
      .filter((edge) => !skippedComponents.has(components[edge]))
      .map(snapToEdge)
      .sort((a, b) => a.distanceM - b.distanceM);
    for (const snap of snaps) {
      if (snap.distanceM > radiusM || skippedComponents.has(snap.component)) continue;
      skippedComponents.add(snap.component);
      yield snap;
    }
  }
}

/** Returns how far along `arc`, which is one of the snap's edge, the snapped point lies. */
export function getSnapOffsetM(graph, { edge, offsetM }, arc) {
  return arc === getForwardArc(edge) ? offsetM : graph.edgeLengthsM[edge] - offsetM;
}

/** Returns the two search sources that lead from a snapped point to the ends of its edge. */
export function createSnapSources(graph, costModel, snap) {
  const forwardArc = getForwardArc(snap.edge);
  return [forwardArc, reverseArc(forwardArc)].map((arc) => {
    const share = 1 - getSnapOffsetM(graph, snap, arc) / graph.getArcLengthM(arc) || 0;
    const lengthM = share * costModel.getEffectiveLengthM(arc);
    return { arc, lengthM, cost: share * costModel.getArcCost(arc) };
  });
}
