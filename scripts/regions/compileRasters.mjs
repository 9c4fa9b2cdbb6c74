import { pairs } from 'd3-array';
import simplify from 'simplify-js';
import { MAX_CELL_VALUE } from '../../functions/regions/Raster.js';
import { MAX_SNAP_DISTANCE_M } from '../../functions/routing/snapping.js';
import {
  getBoundingBox,
  getDistanceToSegment,
  getLonLat,
  getProjectionScales,
} from './planarGeometry.mjs';

const ROAD_PROXIMITY_CELL_SIZE_M = 20;
const COVERAGE_CELL_SIZE_M = 100;
/** A region too large for this many cells gets larger cells. */
const MAX_CELL_COUNT = 16_000_000;

/** Lines are simplified to within this share of a cell before they are drawn. */
const SIMPLIFY_TOLERANCE_SHARE = 0.15;

/** Tabulates `getValue(distanceM)` as one cell value for each metre up to `radiusM`. */
const tabulateCellValues = (radiusM, getValue) =>
  Uint8Array.from({ length: radiusM }, (value, distanceM) =>
    Math.round(getValue(distanceM + 0.5) * MAX_CELL_VALUE),
  );

/** Creates a zeroed raster over `bounds`: the file `contents` and a function that draws on them. */
function createRaster({ south, west, north, east }, minCellSizeM) {
  const { metersPerDegreeLon, metersPerDegreeLat } = getProjectionScales((south + north) / 2);
  const projectPosition = ([lon, lat]) => ({
    x: (lon - west) * metersPerDegreeLon,
    y: (lat - south) * metersPerDegreeLat,
  });
  const { x: widthM, y: heightM } = projectPosition([east, north]);
  const cellSizeM = Math.max(minCellSizeM, Math.sqrt((widthM * heightM) / MAX_CELL_COUNT));
  const rowCount = Math.ceil(heightM / cellSizeM);
  const columnCount = Math.ceil(widthM / cellSizeM);
  const cells = new Uint8Array(rowCount * columnCount);

  function drawSegment(segment, valuesByDistance) {
    const radiusM = valuesByDistance.length;
    const box = getBoundingBox([segment.from, segment.to], radiusM);
    const [minColumn, minRow, maxColumn, maxRow] = box.map((offsetM) =>
      Math.floor(offsetM / cellSizeM),
    );
    const lastRow = Math.min(maxRow, rowCount - 1);
    const lastColumn = Math.min(maxColumn, columnCount - 1);
    for (let row = Math.max(minRow, 0); row <= lastRow; row++) {
      for (let column = Math.max(minColumn, 0); column <= lastColumn; column++) {
        const index = row * columnCount + column;
        if (cells[index] === MAX_CELL_VALUE) continue;
        const center = { x: (column + 0.5) * cellSizeM, y: (row + 0.5) * cellSizeM };
        const distanceM = Math.floor(getDistanceToSegment(center, segment));
        if (distanceM < radiusM) cells[index] = Math.max(cells[index], valuesByDistance[distanceM]);
      }
    }
  }

  /** Raises each cell to at least the value that is tabulated for its distance from the line. */
  function drawLine(vertices, valuesByDistance) {
    const points = vertices.map(getLonLat).map(projectPosition);
    for (const [from, to] of pairs(simplify(points, cellSizeM * SIMPLIFY_TOLERANCE_SHARE, true))) {
      drawSegment({ from, to }, valuesByDistance);
    }
  }

  const latStepDeg = cellSizeM / metersPerDegreeLat;
  const lonStepDeg = cellSizeM / metersPerDegreeLon;
  const metadata = { south, west, latStepDeg, lonStepDeg, rowCount, columnCount };
  return { contents: { metadata, arrays: { cells } }, drawLine };
}

/** Returns the contents of a raster of each cell's greatest proximity to one of `majorRoads`. */
export function compileRoadProximityRaster(majorRoads, bounds) {
  const { contents, drawLine } = createRaster(bounds, ROAD_PROXIMITY_CELL_SIZE_M);
  for (const { vertices, weight, decayM } of majorRoads) {
    // Beyond this radius the proximity rounds to a cell value of 0.
    const radiusM = decayM * Math.log(2 * weight * MAX_CELL_VALUE);
    const getProximity = (distanceM) => weight * Math.exp(-distanceM / decayM);
    drawLine(vertices, tabulateCellValues(radiusM, getProximity));
  }
  return contents;
}

/** Returns the contents of a raster that is 1 where all of a cell can snap to one of `edges`. */
export function compileCoverageRaster(edges, bounds) {
  const { contents, drawLine } = createRaster(bounds, COVERAGE_CELL_SIZE_M);
  const radiusM = MAX_SNAP_DISTANCE_M - COVERAGE_CELL_SIZE_M * Math.SQRT1_2;
  const valuesByDistance = tabulateCellValues(radiusM, () => 1);
  for (const { vertices } of edges) drawLine(vertices, valuesByDistance);
  return contents;
}
