// Each extract is listed as a region, with a name, an extent and a central point.
import { greatest, group, least, median } from 'd3-array';
import flatMap from 'lodash/flatMap.js';
import { MAX_SNAP_DISTANCE_M } from '../../functions/regions/edgeFacts.js';
import { toDegrees } from '../../functions/regions/tileGrid.js';
import { getRegionId, getRegionName } from './extractFiles.mjs';
import { getPointBox, getPointDistanceM, growBox } from './partition/points.mjs';

const CENTER_SAMPLE_COUNT = 50;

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
    flatMap(features.ways, ({ points }) => points).filter(Boolean),
  );
  const isAmongWays = ({ lonE6, latE6 }) =>
    lonE6 >= west && lonE6 <= east && latE6 >= south && latE6 <= north;
  const edges = tileEdges.filter(({ vertices }) => isAmongWays(vertices[0]));
  if (edges.length === 0) return null;

  const listPoints = (someEdges, vertexIndex) =>
    someEdges.map(({ vertices }) => getPoint(vertices.at(vertexIndex)));
  const sampleStep = Math.ceil(edges.length / CENTER_SAMPLE_COUNT);
  const sampledEdges = edges.filter((edge, index) => index % sampleStep === 0);
  const components = group(sampledEdges, ({ component }) => component).values();
  return {
    fileName,
    edgeCount: edges.length,
    box: getPointBox(listPoints(edges, 0).concat(listPoints(edges, -1))),
    center: findCentralPoint(
      listPoints(
        greatest(components, ({ length }) => length),
        0,
      ),
    ),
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
