import { HEADING_COUNT, TRAFFIC_LEVEL_SCALE, WAY_TYPES } from './edgeFacts.js';
import { joinParallels, joinTopology } from './joinTiles.js';
import { createEdgeIndex } from './tileGeometry.js';
import { listTileIds, MICRODEGREES_PER_DEGREE, toMicrodegrees } from './tileGrid.js';
import { concatArrays, gatherValues, getListOffsets } from './typedArrays.js';

export * from './edgeFacts.js';
export { MICRODEGREES_PER_DEGREE };

/** XOR with this reverses a heading, because HEADING_COUNT is a power of two. */
const HALF_TURN = HEADING_COUNT / 2;
/** An edge ends at most 125 m outside its tile, which is this many degrees at latitude 83. */
const MAX_OVERHANG_DEG = 0.01;

export const getEdge = (arc) => arc >> 1;
export const getForwardArc = (edge) => edge << 1;
export const reverseArc = (arc) => arc ^ 1;

/**
 * The walkable ways of a set of tiles. Nodes, edges and arcs are indices into flat typed arrays; an
 * arc is an edge in one of its two directions. In each `…Offsets` array, item `i` owns the range
 * from offset `i` up to offset `i + 1` of the arrays listed below it. The indices depend on the set
 * of tiles, but their order does not, and neither does any other value.
 */
export class StreetGraph {
  #tileEdgeOffsets;

  /** @param {object[]} tiles One or more results of `decodeGraphTile`, by ascending `tileId`. */
  constructor(tiles) {
    const listField = (key) => tiles.map((tile) => tile[key]);
    const concatField = (key, increments) => concatArrays(listField(key), increments);
    const getTileOffsets = (key) => getListOffsets(listField(key).map(({ length }) => length));
    this.tiles = tiles;
    this.#tileEdgeOffsets = getTileOffsets('edgeLengthsM');
    const topology = joinTopology(tiles, getTileOffsets('nodeLatsE6'));
    const parallels = joinParallels(tiles, this.#tileEdgeOffsets);

    this.nodeLatsE6 = concatField('nodeLatsE6');
    this.nodeLonsE6 = concatField('nodeLonsE6');
    this.nodeElevationsM = concatField('nodeElevationsM'); // NaN where no model covers the node.

    this.nodeArcOffsets = topology.nodeArcOffsets;
    this.outgoingArcs = topology.outgoingArcs;
    // The head of each outgoing arc, which saves the search a dependent memory load.
    this.neighborNodes = gatherValues(topology.arcHeadNodes, topology.outgoingArcs);

    this.arcHeadNodes = topology.arcHeadNodes;
    this.arcHeadings = concatField('arcHeadings'); // On leaving the tail node.
    this.arcFlags = concatField('arcFlags');

    this.edgeLengthsM = concatField('edgeLengthsM');
    this.edgeHighwayClasses = concatField('edgeHighwayClasses'); // Indices into HIGHWAY_CLASSES.
    this.edgeWayTypes = concatField('edgeWayTypes');
    this.edgeFlags = concatField('edgeFlags');
    this.edgeCornerAnglesDeg = concatField('edgeCornerAnglesDeg'); // Each bend's excess over 30.
    this.edgeTrafficLevels = concatField('edgeTrafficLevels'); // The mean of its `trafficLevels`.
    this.edgeGreenShares = concatField('edgeGreenShares');
    this.edgeWaterfrontShares = concatField('edgeWaterfrontShares');
    this.edgeMajorRoadShares = concatField('edgeMajorRoadShares');
    this.edgeComponents = concatField('edgeComponents');
    this.edgeStepFreeComponents = concatField('edgeStepFreeComponents'); // Without WHEEL_UNFIT.

    this.edgePointOffsets = getListOffsets(concatField('edgePointCounts'));
    this.pointLatsE6 = concatField('pointLatsE6');
    this.pointLonsE6 = concatField('pointLonsE6');

    this.edgeTrafficOffsets = getListOffsets(concatField('edgeTrafficCounts'));
    this.trafficLevels = concatField('trafficLevels');

    // The edges that run beside an edge, with the share of their own length that does.
    this.edgeParallelOffsets = parallels.edgeParallelOffsets;
    this.parallelEdges = parallels.parallelEdges;
    this.parallelShares = parallels.parallelShares;

    this.names = [].concat(...listField('names'));
    this.edgeNameIndices = concatField('edgeNameIndices', getTileOffsets('names'));
    this.edgeOutdoorPlaceIndices = concatField('edgeOutdoorPlaceIndices', getTileOffsets('names'));
    this.restrictionLists = listField('restrictionLists').flat();
    this.edgeRestrictionIndices = concatField(
      'edgeRestrictionIndices',
      getTileOffsets('restrictionLists'),
    );

    this.nodeCount = this.nodeLatsE6.length;
    this.edgeCount = this.edgeLengthsM.length;
    this.hasElevation = tiles.some(({ hasElevation }) => hasElevation);
  }

  /** Lists the edges whose bounding box intersects `[west, south, east, north]`. */
  findEdges(box) {
    const [west, south, east, north] = box;
    const margin = MAX_OVERHANG_DEG;
    const tileIds = listTileIds([west - margin, south - margin, east + margin, north + margin]);
    const edges = [];
    this.tiles.forEach((tile, tileIndex) => {
      if (!tileIds.includes(tile.tileId)) return;
      // Most tiles hold no start and no destination, so the index is built on first use.
      tile.edgeIndex ??= createEdgeIndex(tile);
      for (const edge of tile.edgeIndex.search(...box.map(toMicrodegrees))) {
        edges.push(this.#tileEdgeOffsets[tileIndex] + edge);
      }
    });
    return edges;
  }

  getArrivalHeading(arc) {
    return this.arcHeadings[reverseArc(arc)] ^ HALF_TURN;
  }

  /** The traffic level at `offsetM` along the edge's forward arc. */
  getTrafficLevel(edge, offsetM) {
    const start = this.edgeTrafficOffsets[edge];
    const count = this.edgeTrafficOffsets[edge + 1] - start;
    const index = Math.min(Math.floor(this.#getFraction(edge, offsetM) * count), count - 1);
    return this.trafficLevels[start + index] / TRAFFIC_LEVEL_SCALE;
  }

  /** The elevation in metres at `offsetM` along the edge's forward arc, or NaN. */
  getElevationM(edge, offsetM) {
    const arc = getForwardArc(edge);
    const tailM = this.nodeElevationsM[this.arcHeadNodes[reverseArc(arc)]];
    const headM = this.nodeElevationsM[this.arcHeadNodes[arc]];
    return tailM + (headM - tailM) * this.#getFraction(edge, offsetM);
  }

  #getFraction(edge, offsetM) {
    return offsetM > 0 ? Math.min(offsetM / this.edgeLengthsM[edge], 1) : 0;
  }

  /** Lists the `{ name, openingHours, openIntervalsByMonth }` that limit when the arc is open. */
  getAccessRestrictions(arc) {
    return this.restrictionLists[this.edgeRestrictionIndices[getEdge(arc)]];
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

  getArcLengthM(arc) {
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
