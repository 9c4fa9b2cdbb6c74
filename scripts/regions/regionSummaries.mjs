// Each extract is listed as a region, with a name, an extent and a central point.
import { greatest, least, median, rollups } from 'd3-array';
import { MAX_SNAP_DISTANCE_M } from '../../functions/regions/edgeFacts.js';
import { toDegrees } from '../../functions/regions/tileGrid.js';
import { getRegionId, getRegionName } from './extractFiles.mjs';
import { getPointBox, getPointDistanceM, growBox } from './partition/points.mjs';

/**
 * @typedef {{ fileName: string, edgeCount: number, box: number[], center: number[] }} RegionPart
 *   The walkable ways of one extract in one tile, in microdegrees.
 */

const getPoint = ({ lonE6, latE6 }) => [lonE6, latE6];

/** Returns the point that is nearest to the median position of `points`. */
function findCentralPoint(points) {
  const center = [0, 1].map((axis) => median(points, (point) => point[axis]));
  return least(points, (point) => getPointDistanceM(center, point));
}

/**
 * @param {import('../../functions/regions/graphTile.js').TileEdge[]} tileEdges
 * @returns {RegionPart | null} Null if no edge lies among the extract's ways.
 */
export function summarizeRegionPart({ fileName, features }, tileEdges) {
  const [west, south, east, north] = getPointBox(
    features.ways.flatMap(({ points }) => points).filter(Boolean),
  );
  const edges = tileEdges.filter(
    ({ vertices: [{ lonE6, latE6 }] }) =>
      lonE6 >= west && lonE6 <= east && latE6 >= south && latE6 <= north,
  );
  if (edges.length === 0) return null;

  const junctionLists = rollups(
    edges,
    (componentEdges) => componentEdges.map(({ vertices }) => getPoint(vertices[0])),
    ({ component }) => component,
  );
  return {
    fileName,
    edgeCount: edges.length,
    box: getPointBox(edges.flatMap(({ vertices }) => [vertices[0], vertices.at(-1)]).map(getPoint)),
    center: findCentralPoint(greatest(junctionLists, ([, junctions]) => junctions.length)[1]),
  };
}

/** Returns an extract's entry in the region index. Its centre is that of its densest tile. */
export function createRegion({ filePath, fileName }, tiles) {
  const parts = tiles
    .flatMap(({ regionParts }) => regionParts)
    .filter((part) => part.fileName === fileName);
  if (parts.length === 0) {
    throw new Error(`${filePath} contains no network of walkable ways. It may be truncated.`);
  }
  const corners = parts.flatMap(({ box }) => [box.slice(0, 2), box.slice(2)]);
  const [west, south, east, north] = growBox(getPointBox(corners), MAX_SNAP_DISTANCE_M).map(
    toDegrees,
  );
  const [lon, lat] = greatest(parts, ({ edgeCount }) => edgeCount).center.map(toDegrees);
  const id = getRegionId(filePath);
  return { id, name: getRegionName(id), lat, lon, bounds: { south, west, north, east } };
}
