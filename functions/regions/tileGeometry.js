// What a graph tile's points determine, derived on load: lengths, headings and the spatial index.
import Flatbush from 'flatbush';
import { HEADING_COUNT } from './edgeFacts.js';
import { toDegrees } from './tileGrid.js';

/** An arc's heading points this far along it, which looks past the kink of a kerb ramp. */
const HEADING_DISTANCE_M = 15;

/** Lists one coordinate of every edge's points: its tail node, its inner points, its head node. */
function decodePoints({ arcHeadNodes, pointCounts }, nodeValues, innerDeltas) {
  const values = new Int32Array(innerDeltas.length + arcHeadNodes.length);
  let point = 0;
  let innerPoint = 0;
  for (let edge = 0; edge < pointCounts.length; edge++) {
    values[point++] = nodeValues[arcHeadNodes[2 * edge + 1]];
    for (const end = point + pointCounts[edge] - 2; point < end; point++) {
      values[point] = values[point - 1] + innerDeltas[innerPoint++];
    }
    values[point++] = nodeValues[arcHeadNodes[2 * edge]];
  }
  return values;
}

/** @param {import('cheap-ruler').default} ruler In metres, at the tile's latitude. */
export function decodeGeometry({ nodeLatsE6, nodeLonsE6, arcHeadNodes }, columns, ruler) {
  const { pointCounts, innerLatDeltas, innerLonDeltas } = columns;
  const pointLatsE6 = decodePoints({ arcHeadNodes, pointCounts }, nodeLatsE6, innerLatDeltas);
  const pointLonsE6 = decodePoints({ arcHeadNodes, pointCounts }, nodeLonsE6, innerLonDeltas);
  const metersPerLonE6 = ruler.distance([0, 0], [toDegrees(1), 0]);
  const metersPerLatE6 = ruler.distance([0, 0], [0, toDegrees(1)]);
  const getEastM = (from, to) => (pointLonsE6[to] - pointLonsE6[from]) * metersPerLonE6;
  const getNorthM = (from, to) => (pointLatsE6[to] - pointLatsE6[from]) * metersPerLatE6;
  const getDistance = (from, to) => Math.sqrt(getEastM(from, to) ** 2 + getNorthM(from, to) ** 2);

  function getHeading(tail, head) {
    const step = Math.sign(head - tail);
    let eastM = 0;
    let northM = 0;
    let remainingM = HEADING_DISTANCE_M;
    for (let point = tail; point !== head && remainingM > 0; point += step) {
      const distanceM = getDistance(point, point + step);
      const fraction = Math.min(remainingM / distanceM, 1);
      eastM += getEastM(point, point + step) * fraction;
      northM += getNorthM(point, point + step) * fraction;
      remainingM -= distanceM;
    }
    const turns = Math.atan2(eastM, northM) / (2 * Math.PI);
    return (Math.round(turns * HEADING_COUNT) + HEADING_COUNT) % HEADING_COUNT;
  }

  const edgeLengthsM = new Float32Array(pointCounts.length);
  const arcHeadings = new Uint8Array(arcHeadNodes.length);
  for (let edge = 0, tail = 0; edge < pointCounts.length; tail += pointCounts[edge++]) {
    const head = tail + pointCounts[edge] - 1;
    for (let point = tail; point < head; point++)
      edgeLengthsM[edge] += getDistance(point, point + 1);
    arcHeadings[2 * edge] = getHeading(tail, head);
    arcHeadings[2 * edge + 1] = getHeading(head, tail);
  }
  const edgePointCounts = new Uint16Array(pointCounts);
  return { edgePointCounts, pointLatsE6, pointLonsE6, edgeLengthsM, arcHeadings };
}

/** Indexes the bounding boxes, in microdegrees, of a decoded tile's edges. */
export function createEdgeIndex({ edgePointCounts, pointLatsE6, pointLonsE6 }) {
  const index = new Flatbush(edgePointCounts.length, undefined, Int32Array);
  let point = 0;
  for (const pointCount of edgePointCounts) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const end = point + pointCount; point < end; point++) {
      west = Math.min(west, pointLonsE6[point]);
      south = Math.min(south, pointLatsE6[point]);
      east = Math.max(east, pointLonsE6[point]);
      north = Math.max(north, pointLatsE6[point]);
    }
    index.add(west, south, east, north);
  }
  index.finish();
  return index;
}
