import CheapRuler from 'cheap-ruler';
import { extent, least, median } from 'd3-array';
import { encodeCompiledFile } from '../../functions/regions/compiledFile.js';
import { Raster } from '../../functions/regions/Raster.js';
import {
  COVERAGE_FORMAT,
  getRegionFileName,
  GRAPH_FORMAT,
  ROAD_PROXIMITY_FORMAT,
} from '../../functions/regions/regionFiles.js';
import { MAX_SNAP_DISTANCE_M } from '../../functions/routing/snapping.js';
import { MICRODEGREES_PER_DEGREE } from '../../functions/routing/StreetGraph.js';
import { compileGraph, findRoutableComponents } from './compileGraph.mjs';
import { compileCoverageRaster, compileRoadProximityRaster } from './compileRasters.mjs';
import { Greenery } from './Greenery.mjs';
import { findMajorRoads } from './majorRoads.mjs';
import { getDistance, getLonLat } from './planarGeometry.mjs';
import { findClosedRoads, resolveSidewalks } from './sidewalks.mjs';
import { SegmentIndex } from './spatialIndex.mjs';
import { createWalkableEdges, mergeEdgeChains, splitLongEdge } from './walkableEdges.mjs';
import { WayGeometry } from './wayGeometry.mjs';

function findWalkableComponents(osmData, wayGeometry) {
  const mappedEdges = createWalkableEdges(osmData, wayGeometry);
  const edges = resolveSidewalks(mappedEdges, findClosedRoads(osmData, wayGeometry));
  return findRoutableComponents(mergeEdgeChains(edges));
}

/** The extent of the walkable graph, grown by the snapping distance. */
function getBounds(edges) {
  const vertices = edges.flatMap((edge) => edge.vertices);
  const [minLat, maxLat] = extent(vertices, ({ latE6 }) => latE6 / MICRODEGREES_PER_DEGREE);
  const [minLon, maxLon] = extent(vertices, ({ lonE6 }) => lonE6 / MICRODEGREES_PER_DEGREE);
  const ruler = new CheapRuler((minLat + maxLat) / 2, 'meters');
  const box = [minLon, minLat, maxLon, maxLat];
  const [west, south, east, north] = ruler.bufferBBox(box, MAX_SNAP_DISTANCE_M);
  return { south, west, north, east };
}

/** The junction of `edges` that is nearest to their median position. */
function getCentralPosition(edges) {
  const junctions = edges.map(({ vertices }) => vertices[0]);
  const center = { x: median(junctions, ({ x }) => x), y: median(junctions, ({ y }) => y) };
  const [lon, lat] = getLonLat(least(junctions, (junction) => getDistance(junction, center)));
  return { lat, lon };
}

/**
 * Compiles the street graph and the rasters of one extract.
 * @param {{ osmData: import('./osmData.mjs').OsmData, id: string, name: string,
 *   reportProgress?: (stepName: string) => void }} options
 * @returns {{ region: { id, name, lat, lon, bounds }, files: Map<string, Buffer> } | null} The
 *   region's index entry and its files by name, or null if it has no routable component.
 */
export function compileRegion({ osmData, id, name, reportProgress = () => {} }) {
  reportProgress('connecting walkable ways');
  const wayGeometry = new WayGeometry(osmData);
  const components = findWalkableComponents(osmData, wayGeometry);
  if (components.length === 0) return null;
  const edges = components.flat().flatMap(splitLongEdge);
  const bounds = getBounds(edges);

  reportProgress('rasterizing road proximity and coverage');
  const majorRoads = findMajorRoads(osmData, wayGeometry);
  const roadProximity = compileRoadProximityRaster(majorRoads, bounds);
  const coverage = compileCoverageRaster(edges, bounds);

  reportProgress(`measuring greenery and traffic along ${edges.length} edges`);
  const graph = compileGraph(edges, {
    greenery: new Greenery(osmData, wayGeometry),
    majorRoadIndex: new SegmentIndex(majorRoads),
    roadProximity: new Raster(roadProximity),
  });

  const createFile = (format, contents) => [
    getRegionFileName(id, format),
    encodeCompiledFile(format, contents),
  ];
  return {
    region: { id, name, ...getCentralPosition(components[0]), bounds },
    files: new Map([
      createFile(GRAPH_FORMAT, graph),
      createFile(ROAD_PROXIMITY_FORMAT, roadProximity),
      createFile(COVERAGE_FORMAT, coverage),
    ]),
  };
}
