// Graph operations on lines, which are objects with a `vertices` array. Two lines are connected
// where they end on the same vertex object.
import { group } from 'd3-array';

export const getEndVertices = ({ vertices }) => [vertices[0], vertices.at(-1)];

export function collectEndVertices(lines) {
  const endVertices = new Set();
  for (const { vertices } of lines) endVertices.add(vertices[0]).add(vertices.at(-1));
  return endVertices;
}

export const getOppositeVertex = ({ vertices }, vertex) =>
  vertices[0] === vertex ? vertices.at(-1) : vertices[0];

/** Maps each end vertex to its lines. A closed line is listed twice at its vertex. */
export function groupByEndVertex(lines) {
  const linesByVertex = new Map();
  for (const line of lines) {
    for (const vertex of getEndVertices(line)) {
      if (linesByVertex.has(vertex)) linesByVertex.get(vertex).push(line);
      else linesByVertex.set(vertex, [line]);
    }
  }
  return linesByVertex;
}

/**
 * Joins lines end to end wherever `canJoin(linesAtVertex)` holds.
 * @returns {{ vertices: object[], lines: object[] }[]} Each chain's vertices, and its lines.
 */
export function joinLines(lines, canJoin) {
  const linesByVertex = groupByEndVertex(lines);
  const unjoinedLines = new Set(lines);

  const extendChain = (chain) => {
    for (let end = chain.vertices.at(-1); end !== chain.vertices[0]; end = chain.vertices.at(-1)) {
      const linesAtEnd = linesByVertex.get(end);
      const next = linesAtEnd.find((line) => unjoinedLines.has(line));
      if (!next || !canJoin(linesAtEnd)) return;
      unjoinedLines.delete(next);
      chain.lines.push(next);
      const vertices = next.vertices[0] === end ? next.vertices : next.vertices.toReversed();
      chain.vertices.push(...vertices.slice(1));
    }
  };

  const chains = [];
  for (const line of unjoinedLines) {
    unjoinedLines.delete(line);
    const chain = { vertices: line.vertices.toReversed(), lines: [line] };
    extendChain(chain);
    chain.vertices.reverse();
    extendChain(chain);
    chains.push(chain);
  }
  return chains;
}

/** Partitions lines into arrays of those that `getVertices` connects, by union-find. */
export function findComponents(lines, getVertices = getEndVertices) {
  const parents = Int32Array.from(lines.keys());
  const findRoot = (lineIndex) => {
    let index = lineIndex;
    while (parents[index] !== index) {
      parents[index] = parents[parents[index]];
      index = parents[index];
    }
    return index;
  };

  const firstIndicesByVertex = new Map();
  lines.forEach((line, index) => {
    for (const vertex of getVertices(line)) {
      const firstIndex = firstIndicesByVertex.get(vertex);
      if (firstIndex === undefined) firstIndicesByVertex.set(vertex, index);
      else parents[findRoot(index)] = findRoot(firstIndex);
    }
  });
  return [...group(lines, (line, index) => findRoot(index)).values()];
}

/**
 * Maps each line that leads only to dead ends to the vertex from which it does so.
 * @param {(vertex: object) => boolean} mayContinue Whether a vertex may have lines beyond `lines`.
 */
export function findDeadEndEntrances(lines, mayContinue) {
  const linesByVertex = groupByEndVertex(lines);
  const entrancesByLine = new Map();
  const pendingVertices = [...linesByVertex.keys()].filter(
    (vertex) => linesByVertex.get(vertex).length === 1,
  );
  for (const vertex of pendingVertices) {
    const remainingLines = linesByVertex.get(vertex).filter((line) => !entrancesByLine.has(line));
    if (remainingLines.length !== 1 || mayContinue(vertex)) continue;
    const entrance = getOppositeVertex(remainingLines[0], vertex);
    entrancesByLine.set(remainingLines[0], entrance);
    pendingVertices.push(entrance);
  }
  return entrancesByLine;
}
