// An AQI series holds the estimates of one route, or one position, for every hour of a grid.
import once from 'lodash/once';

import { averageSegmentAqi, splitIntoSegments } from './segments';
import { getEpochHour } from '../utils/time';

const MISSING_ESTIMATE = {
  meanAqi: null,
  estAqi: null,
  missingShare: 1,
  source: null,
  observedAt: null,
  dominantPollutant: null,
};

/** Returns the index of the sample nearest to a position, or null outside the grid. */
export function getCellIndex(grid, { lat, lon }) {
  // A grid can span the antimeridian, so the longitude difference wraps to [-180, 180).
  const lonOffsetDeg = ((lon - grid.originLon + 540) % 360) - 180;
  const row = Math.floor((lat - grid.originLat) / grid.latStepDeg + 0.5);
  const column = Math.floor(lonOffsetDeg / grid.lonStepDeg + 0.5);
  const isInside = row >= 0 && row < grid.rowCount && column >= 0 && column < grid.columnCount;
  return isInside ? row * grid.columnCount + column : null;
}

function getSegmentAqi({ cellIndex }, aqiValues) {
  return cellIndex === null ? null : aqiValues[cellIndex];
}

function createAqiSeries(unmappedSegments, grid) {
  const segments = unmappedSegments.map((segment) => ({
    ...segment,
    cellIndex: grid ? getCellIndex(grid, segment.midpoint) : null,
  }));
  const hours = new Map();
  for (const hourlyGrid of grid?.hourlyGrids ?? []) {
    const { time, aqiValues, source, observedAt, dominantPollutant } = hourlyGrid;
    // Lazy, because a summary reads only the few hours of its window.
    const getHourEstimate = once(() => {
      const average = averageSegmentAqi(segments, (segment) => getSegmentAqi(segment, aqiValues));
      return { ...average, source, observedAt, dominantPollutant };
    });
    hours.set(getEpochHour(Date.parse(time)), { aqiValues, getHourEstimate });
  }
  return { segments, hours };
}

/** Maps a route's segments to grid cells once. `grid` is a `getAqiGrid` reply, or null. */
export function createRouteAqiSeries(polyline, grid) {
  return createAqiSeries(splitIntoSegments(polyline), grid);
}

/** Creates the series of one `{ lat, lon }` position, for a start that has no routes. */
export function createPositionAqiSeries(position, grid) {
  return createAqiSeries([{ startM: 0, endM: 1, midpoint: position }], grid);
}

/**
 * Returns `{ meanAqi, estAqi, missingShare, source, observedAt, dominantPollutant }` for a start
 * at `startMs`. Outside the grid's hours `missingShare` is 1 and every other field is null.
 */
export function getEstimate(aqiSeries, startMs) {
  return aqiSeries.hours.get(getEpochHour(startMs))?.getHourEstimate() ?? MISSING_ESTIMATE;
}

/** Returns the series' segments, each with its `estAqi` (or null) for a start at `startMs`. */
export function getSegmentEstimates(aqiSeries, startMs) {
  const hour = aqiSeries.hours.get(getEpochHour(startMs));
  return aqiSeries.segments.map((segment) => ({
    ...segment,
    estAqi: hour ? getSegmentAqi(segment, hour.aqiValues) : null,
  }));
}
