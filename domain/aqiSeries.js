// An AQI series holds the estimates of one route, or one position, for every hour of a grid.
import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';
import { weakMapMemoize } from 'reselect';

import { averageSegmentAqi, splitIntoSegments } from './segments';
import { getMeanTrafficLevel } from './traffic';
import { getEpochHour } from '../utils/time';

// The assumed duration of an activity at a position that has no routes.
const POSITION_ACTIVITY_DURATION_S = 30 * 60;

const MISSING_ESTIMATE = {
  meanAqi: null,
  estAqi: null,
  missingShare: 1,
  source: null,
  observedAt: null,
  dominantPollutant: null,
  isMonitorAdjusted: false,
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

/** Returns the unrounded background AQI plus `trafficLevel` times the roadside excess, or null. */
function getSegmentAqi({ cellIndex, trafficLevel }, { aqiValues, roadsideAqiValues }) {
  const backgroundAqi = cellIndex === null ? null : aqiValues[cellIndex];
  if (backgroundAqi === null) return null;
  const roadsideAqi = roadsideAqiValues?.[cellIndex] ?? backgroundAqi;
  return backgroundAqi + trafficLevel * Math.max(0, roadsideAqi - backgroundAqi);
}

/**
 * Merges the segments of each grid cell into one. Segment AQI is linear in `trafficLevel`, so the
 * route's mean is unchanged, and an hour costs one step per cell.
 */
function mergeSegmentsByCell(segments) {
  const getLengthM = ({ startM, endM }) => endM - startM;
  return Object.values(groupBy(segments, 'cellIndex')).map((cellSegments) => {
    const lengthM = sumBy(cellSegments, getLengthM);
    return {
      cellIndex: cellSegments[0].cellIndex,
      startM: 0,
      endM: lengthM,
      segmentCount: cellSegments.length,
      trafficLevel:
        sumBy(cellSegments, (segment) => segment.trafficLevel * getLengthM(segment)) / lengthM,
    };
  });
}

function createAqiSeries({ unmappedSegments, durationS, grid }) {
  const segments = unmappedSegments.map((segment) => ({
    ...segment,
    cellIndex: grid ? getCellIndex(grid, segment.midpoint) : null,
  }));
  const mergedSegments = mergeSegmentsByCell(segments);
  const hours = new Map();
  for (const hourlyGrid of grid?.hourlyGrids ?? []) {
    const { time, source, observedAt, dominantPollutant, isMonitorAdjusted = false } = hourlyGrid;
    const average = averageSegmentAqi(mergedSegments, (segment) =>
      getSegmentAqi(segment, hourlyGrid),
    );
    const estimate = { ...average, source, observedAt, dominantPollutant, isMonitorAdjusted };
    hours.set(getEpochHour(Date.parse(time)), { hourlyGrid, estimate });
  }
  return { segments, hours, durationS, fetchedAt: grid?.fetchedAt ?? null };
}

const listTrafficSegments = weakMapMemoize((route) =>
  splitIntoSegments(route.polyline).map((segment) => ({
    ...segment,
    trafficLevel: getMeanTrafficLevel(route, segment.startM, segment.endM),
  })),
);

/** Maps a route's segments to grid cells once. `grid` is a `getAqiGrid` reply, or null. */
export function createRouteAqiSeries(route, grid) {
  const unmappedSegments = listTrafficSegments(route);
  return createAqiSeries({ unmappedSegments, durationS: route.durationS, grid });
}

/** Creates the series of the background air at one `{ lat, lon }` position. */
export function createPositionAqiSeries(position, grid) {
  const unmappedSegments = [{ startM: 0, endM: 1, midpoint: position, trafficLevel: 0 }];
  return createAqiSeries({ unmappedSegments, durationS: POSITION_ACTIVITY_DURATION_S, grid });
}

/**
 * Returns `{ meanAqi, estAqi, missingShare, source, observedAt, dominantPollutant,
 * isMonitorAdjusted }` for a start at `startMs`. Outside the grid's hours `source` is null.
 */
export function getEstimate(aqiSeries, startMs) {
  return aqiSeries.hours.get(getEpochHour(startMs))?.estimate ?? MISSING_ESTIMATE;
}

/** Returns `{ meanAqi, estAqi, missingShare }`, averaged over the hours that have a value. */
export function getMeanEstimate(aqiSeries) {
  const estimates = [...aqiSeries.hours.values()]
    .map(({ estimate }) => estimate)
    .filter(({ meanAqi }) => meanAqi !== null);
  if (estimates.length === 0) return MISSING_ESTIMATE;
  const meanAqi = meanBy(estimates, 'meanAqi');
  return { meanAqi, estAqi: Math.round(meanAqi), missingShare: meanBy(estimates, 'missingShare') };
}

/** Returns the series' segments, each with its rounded `estAqi` (or null) at `startMs`. */
export function getSegmentEstimates(aqiSeries, startMs) {
  const hour = aqiSeries.hours.get(getEpochHour(startMs));
  return aqiSeries.segments.map((segment) => {
    const aqi = hour ? getSegmentAqi(segment, hour.hourlyGrid) : null;
    return { ...segment, estAqi: aqi === null ? null : Math.round(aqi) };
  });
}
