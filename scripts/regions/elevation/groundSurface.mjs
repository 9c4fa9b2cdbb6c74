// The free worldwide models show roofs and treetops, from which the ground must be estimated. The
// constants were chosen against San Francisco's lidar survey.
import { applyMeanFilter, applyOpening } from './gridFilters.mjs';

/** Removes a building up to 120 m wide. A larger window would cut the tops off real hills. */
const BUILDING_RADIUS_M = 60;
/** A cell is rough if it differs by ROUGH_CELL_M from the mean within this radius. */
const NEIGHBOR_RADIUS_M = 30;
const ROUGH_CELL_M = 2;
/** Among towers no cell shows the street, so the ground is the mean over a few blocks. */
const DISTRICT_RADIUS_M = 170;
/** The share of rough cells at which that mean starts to count, and at which it counts alone. */
const ROUGH_SHARE_RANGE = [0.25, 0.45];
/** Mountains are rough too, but differ from that mean by more than this on average. */
const MOUNTAIN_RELIEF_RANGE_M = [8, 14];

/** Rises from 0 at `start` to 1 at `end`. */
const getRampValue = (value, [start, end]) =>
  Math.min(Math.max((value - start) / (end - start), 0), 1);

const getDifferences = (values, otherValues) =>
  values.map((value, index) => Math.abs(value - otherValues[index]));

/** @param {import('./elevationModel.mjs').ElevationGrid} grid */
export function removeBuildings(grid) {
  const district = { grid, radiusM: DISTRICT_RADIUS_M };
  const openedM = applyOpening(grid.elevationsM, { grid, radiusM: BUILDING_RADIUS_M });
  const neighborMeansM = applyMeanFilter(grid.elevationsM, { grid, radiusM: NEIGHBOR_RADIUS_M });
  const roughCells = getDifferences(grid.elevationsM, neighborMeansM).map((differenceM) =>
    Number(differenceM > ROUGH_CELL_M),
  );
  const roughShares = applyMeanFilter(roughCells, district);
  if (roughShares.every((share) => share <= ROUGH_SHARE_RANGE[0]))
    return { ...grid, elevationsM: openedM };

  const districtMeansM = applyMeanFilter(openedM, district);
  const reliefsM = applyMeanFilter(getDifferences(openedM, districtMeansM), district);
  const elevationsM = openedM.map((elevationM, index) => {
    const weight =
      getRampValue(roughShares[index], ROUGH_SHARE_RANGE) *
      (1 - getRampValue(reliefsM[index], MOUNTAIN_RELIEF_RANGE_M));
    return elevationM + weight * (districtMeansM[index] - elevationM);
  });
  return { ...grid, elevationsM };
}

/** Interpolates between the known cells among the four around a position; NaN if there is none. */
export function sampleElevationM(grid, [lon, lat]) {
  const { elevationsM, columnCount, rowCount } = grid;
  const x = (lon - grid.originLon) / grid.lonStepDeg;
  const y = (lat - grid.originLat) / grid.latStepDeg;
  let weightedSum = 0;
  let totalWeight = 0;
  for (let row = Math.max(Math.floor(y), 0); row <= Math.min(Math.ceil(y), rowCount - 1); row++) {
    for (
      let column = Math.max(Math.floor(x), 0);
      column <= Math.min(Math.ceil(x), columnCount - 1);
      column++
    ) {
      const elevationM = elevationsM[row * columnCount + column];
      if (Number.isNaN(elevationM)) continue;
      const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
      weightedSum += weight * elevationM;
      totalWeight += weight;
    }
  }
  return weightedSum / totalWeight;
}
