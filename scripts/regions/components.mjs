// Connected components. Each tile finds its own, and the build joins them across tile boundaries,
// so that whether two places are connected never depends on the tiles that a request has read.
import { sum } from 'd3-array';
import { EdgeFlag, NO_COMPONENT } from '../../functions/regions/edgeFacts.js';
import { collectEndVertices, findComponents } from './topology.mjs';

/** A smaller network is a mapping error or a private yard, and a larger one a real island. */
const MIN_COMPONENT_LENGTH_M = 1000;

/** Every tile's first component has no edges. It is the step-free component of steps. */
export const EMPTY_COMPONENT_INDEX = 0;

/** @typedef {{ lengthM: number, boundaryKeys: string[] }} TileComponent */

const isRoutable = (parts) => sum(parts, ({ lengthM }) => lengthM) >= MIN_COMPONENT_LENGTH_M;

/** Removes the small components, except those with a vertex for which `mayContinue` is true. */
export function removeSmallComponents(edges, mayContinue) {
  return findComponents(edges)
    .filter(
      (component) => isRoutable(component) || [...collectEndVertices(component)].some(mayContinue),
    )
    .flat();
}

/**
 * Lists the components of a tile's edges, followed by those of its edges that wheels can use.
 * @param {Map<object, string>} boundaryKeysByVertex
 * @returns {{ components: TileComponent[], indicesByEdge: Map, stepFreeIndicesByEdge: Map }}
 */
export function findTileComponents(edges, boundaryKeysByVertex) {
  const components = [{ lengthM: 0, boundaryKeys: [] }];
  function addComponents(networkName, networkEdges) {
    const indicesByEdge = new Map();
    for (const componentEdges of findComponents(networkEdges)) {
      for (const edge of componentEdges) indicesByEdge.set(edge, components.length);
      const vertices = [...collectEndVertices(componentEdges)].filter((vertex) =>
        boundaryKeysByVertex.has(vertex),
      );
      components.push({
        lengthM: Math.round(sum(componentEdges, ({ lengthM }) => lengthM)),
        boundaryKeys: vertices.map(
          (vertex) => `${networkName} ${boundaryKeysByVertex.get(vertex)}`,
        ),
      });
    }
    return indicesByEdge;
  }

  const stepFreeEdges = edges.filter(({ profile }) => !(profile.flags & EdgeFlag.WHEEL_UNFIT));
  return {
    components,
    indicesByEdge: addComponents('foot', edges),
    stepFreeIndicesByEdge: addComponents('wheel', stepFreeEdges),
  };
}

/**
 * Gives equal labels to the components that meet at tile boundaries.
 * @param {TileComponent[][]} componentLists One list for each tile.
 * @returns {number[][]} The label of each component, or NO_COMPONENT where the whole is too small.
 */
export function labelComponents(componentLists) {
  const labelsByComponent = new Map();
  findComponents(componentLists.flat(), ({ boundaryKeys }) => boundaryKeys).forEach(
    (parts, index) => {
      const label = isRoutable(parts) ? index : NO_COMPONENT;
      for (const part of parts) labelsByComponent.set(part, label);
    },
  );
  return componentLists.map((components) => components.map((part) => labelsByComponent.get(part)));
}
