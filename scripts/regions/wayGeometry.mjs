import { median } from 'd3-array';
import { MISSING_NODE } from './osmData.mjs';
import { createProjection } from './planarGeometry.mjs';

/** Projects an extract's ways into metres, creating each node's vertex once. */
export class WayGeometry {
  #osmData;
  #verticesByNodeIndex;

  /** @param {import('./osmData.mjs').OsmData} osmData */
  constructor(osmData) {
    const firstNodeIndices = osmData.ways.map(({ nodeIndices }) => nodeIndices[0]);
    this.#osmData = osmData;
    this.#verticesByNodeIndex = new Array(osmData.nodeLats.length);
    this.createVertex = createProjection(
      median(firstNodeIndices, (nodeIndex) => osmData.nodeLats[nodeIndex]) ?? 0,
      median(firstNodeIndices, (nodeIndex) => osmData.nodeLons[nodeIndex]) ?? 0,
    );
  }

  getVertex(nodeIndex) {
    const { nodeLats, nodeLons } = this.#osmData;
    const vertices = this.#verticesByNodeIndex;
    vertices[nodeIndex] ??= this.createVertex(nodeLats[nodeIndex], nodeLons[nodeIndex]);
    return vertices[nodeIndex];
  }

  /** Returns the way as arrays of vertices, split wherever the extract lacks a node. */
  getLines({ nodeIndices }) {
    const lines = [[]];
    nodeIndices.forEach((nodeIndex, i) => {
      if (nodeIndex === MISSING_NODE) lines.push([]);
      else if (nodeIndex !== nodeIndices[i - 1]) lines.at(-1).push(this.getVertex(nodeIndex));
    });
    return lines.filter((vertices) => vertices.length > 1);
  }
}
