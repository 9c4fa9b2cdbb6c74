import Flatbush from 'flatbush';

export const MICRODEGREES_PER_DEGREE = 1e6;
/** Headings are stored clockwise from north, in this many steps per full turn. */
export const HEADING_COUNT = 256;
/** XOR with this reverses a heading, because HEADING_COUNT is a power of two. */
const HALF_TURN = HEADING_COUNT / 2;
/** The stored value of a share that covers a whole edge. */
export const FULL_SHARE = 255;
export const NO_COMPONENT = -1;
export const WAY_TYPES = ['street', 'path', 'steps'];
export const ArcFlag = {
  STEPS: 1,
  /** The only way back from this arc is along its own edge. */
  DEAD_END: 2,
  /** A trunk road that is not known to have room for walkers. */
  LAST_RESORT: 4,
};

export const getEdge = (arc) => arc >> 1;
export const getForwardArc = (edge) => edge << 1;
export const reverseArc = (arc) => arc ^ 1;

/**
 * A region's walkable ways. Nodes, edges and arcs are indices into flat typed arrays; an arc is an
 * edge in one of its two directions. In each `…Offsets` array, item `i` owns the range from
 * offset `i` up to offset `i + 1` of the arrays listed below it.
 */
export class StreetGraph {
  constructor({ metadata, arrays }) {
    // Metres east and north of the region's origin.
    this.nodeXs = arrays.nodeXs;
    this.nodeYs = arrays.nodeYs;

    this.nodeArcOffsets = arrays.nodeArcOffsets;
    this.outgoingArcs = arrays.outgoingArcs;
    // The head of each outgoing arc, which saves the search a dependent memory load.
    this.neighborNodes = arrays.outgoingArcs.map((arc) => arrays.arcHeadNodes[arc]);

    this.arcHeadNodes = arrays.arcHeadNodes;
    this.arcHeadings = arrays.arcHeadings; // On leaving the tail node.
    this.arcFlags = arrays.arcFlags;

    this.edgeLengthsM = arrays.edgeLengthsM;
    this.edgeCosts = arrays.edgeCosts; // Never below the length.
    this.edgeGreenShares = arrays.edgeGreenShares;
    this.edgeMajorRoadShares = arrays.edgeMajorRoadShares;
    this.edgeComponents = arrays.edgeComponents;
    this.edgeStepFreeComponents = arrays.edgeStepFreeComponents;
    this.edgeWayTypes = arrays.edgeWayTypes;
    this.edgeNameIndices = arrays.edgeNameIndices;
    this.edgeOutdoorPlaceIndices = arrays.edgeOutdoorPlaceIndices;

    this.edgePointOffsets = arrays.edgePointOffsets;
    this.pointLatsE6 = arrays.pointLatsE6;
    this.pointLonsE6 = arrays.pointLonsE6;

    // The edges that run beside an edge, with the share of their own length that does.
    this.edgeParallelOffsets = arrays.edgeParallelOffsets;
    this.parallelEdges = arrays.parallelEdges;
    this.parallelShares = arrays.parallelShares;

    this.names = metadata.names;
    this.edgeIndex = Flatbush.from(arrays.edgeIndexBytes.buffer, arrays.edgeIndexBytes.byteOffset);
    this.nodeCount = arrays.nodeXs.length;
    this.edgeCount = arrays.edgeLengthsM.length;
  }

  /** Lists the edges whose bounding box intersects `[west, south, east, north]`. */
  findEdges(box) {
    return this.edgeIndex.search(...box.map((degrees) => degrees * MICRODEGREES_PER_DEGREE));
  }

  getArrivalHeading(arc) {
    return this.arcHeadings[reverseArc(arc)] ^ HALF_TURN;
  }

  /** Straight-line distance in metres. */
  getNodeDistance(fromNode, toNode) {
    const dx = this.nodeXs[toNode] - this.nodeXs[fromNode];
    const dy = this.nodeYs[toNode] - this.nodeYs[fromNode];
    return Math.sqrt(dx * dx + dy * dy);
  }

  /** Returns the arc's geometry as `[lon, lat]` pairs, from tail to head. */
  getArcLine(arc) {
    const edge = getEdge(arc);
    const line = [];
    for (let i = this.edgePointOffsets[edge]; i < this.edgePointOffsets[edge + 1]; i++) {
      line.push([
        this.pointLonsE6[i] / MICRODEGREES_PER_DEGREE,
        this.pointLatsE6[i] / MICRODEGREES_PER_DEGREE,
      ]);
    }
    return arc === getForwardArc(edge) ? line : line.reverse();
  }

  getArcLength(arc) {
    return this.edgeLengthsM[getEdge(arc)];
  }

  getWayType(arc) {
    return WAY_TYPES[this.edgeWayTypes[getEdge(arc)]];
  }

  getStreetName(arc) {
    return this.names[this.edgeNameIndices[getEdge(arc)]];
  }

  /** The park or water that the arc runs in or beside, or null. */
  getOutdoorPlaceName(arc) {
    return this.names[this.edgeOutdoorPlaceIndices[getEdge(arc)]];
  }
}
