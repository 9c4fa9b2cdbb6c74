import * as fc from 'fast-check';

import { assertProperty } from './fixtures';
import {
  createPositionAqiSeries,
  createRouteAqiSeries,
  getCellIndex,
  getEstimate,
  getSegmentEstimates,
} from '../../domain/aqiSeries';
import { createAqiGrid, createPosition, createRoute, START } from '../support/builders';

const nowMs = Date.parse('2027-01-07T10:20Z');
const northwardRoute = createRoute({ routeType: 'oneWay', distanceM: 800 });

function listSegmentAqi(aqiSeries, startMs = nowMs) {
  return getSegmentEstimates(aqiSeries, startMs).map(({ estAqi }) => estAqi);
}

describe('getCellIndex', () => {
  test.each([
    [{ northM: 49 }, 4],
    [{ northM: 51 }, 7],
    [{ eastM: 51 }, 5],
    [{ northM: -149, eastM: -149 }, 0],
    [{ northM: 149, eastM: 149 }, 8],
    [{ northM: 151 }, null],
    [{ northM: -151 }, null],
    [{ eastM: 151 }, null],
    [{ eastM: -151 }, null],
  ])('maps offset %j in a 3 × 3 grid of 100 m cells to %s', (offset, expected) => {
    const grid = createAqiGrid({ radiusM: 100, sideCount: 3 });
    expect(getCellIndex(grid, createPosition(offset))).toBe(expected);
  });

  test('wraps longitude across the antimeridian', () => {
    const grid = createAqiGrid({ center: { lat: 0, lon: 180 }, radiusM: 1000, sideCount: 3 });
    expect(getCellIndex(grid, { lat: 0, lon: -179.99 })).toBe(5);
  });
});

describe('createRouteAqiSeries', () => {
  test('takes the sample nearest to the midpoint of each segment', () => {
    const getAqi = ({ northM }) => 40 + northM / 100;
    const grid = createAqiGrid({ nowMs, radiusM: 1200, getAqi });
    expect(listSegmentAqi(createRouteAqiSeries(northwardRoute, grid))).toEqual([41, 43, 45, 47]);
  });

  test('counts a segment outside the grid as missing', () => {
    const grid = createAqiGrid({ nowMs, radiusM: 500, sideCount: 11 });
    const estimate = getEstimate(createRouteAqiSeries(northwardRoute, grid), nowMs);
    expect(estimate).toMatchObject({ estAqi: 40, missingShare: 0.25 });
  });

  test('counts every segment of a cell towards missingShare', () => {
    const getAqi = ({ northM }) => (northM > 0 ? null : 40);
    const grid = createAqiGrid({ nowMs, radiusM: 1200, sideCount: 3, getAqi });
    expect(getEstimate(createRouteAqiSeries(northwardRoute, grid), nowMs).missingShare).toBe(0.25);
  });

  test('has no values without a grid', () => {
    const aqiSeries = createRouteAqiSeries(northwardRoute, null);
    expect(getEstimate(aqiSeries, nowMs)).toMatchObject({ estAqi: null, missingShare: 1 });
    expect(listSegmentAqi(aqiSeries)).toEqual([null, null, null, null]);
  });

  test('gives a route AQI between the extremes of its segments', () => {
    assertProperty(
      fc.record({
        routeType: fc.constantFrom('loop', 'outAndBack', 'oneWay'),
        distanceM: fc.integer({ min: 500, max: 10_000 }),
        bearingDeg: fc.nat(359),
      }),
      fc.infiniteStream(fc.option(fc.nat(500))),
      (shape, aqiStream) => {
        const getAqi = () => aqiStream.next().value;
        const grid = createAqiGrid({ nowMs, hours: 0, sideCount: 9, getAqi });
        const aqiSeries = createRouteAqiSeries(createRoute(shape), grid);
        const segmentValues = listSegmentAqi(aqiSeries).filter((aqi) => aqi !== null);
        fc.pre(segmentValues.length > 0);

        const { meanAqi } = getEstimate(aqiSeries, nowMs);
        expect(meanAqi).toBeGreaterThanOrEqual(Math.min(...segmentValues));
        expect(meanAqi).toBeLessThanOrEqual(Math.max(...segmentValues));
      },
    );
  });
});

describe('traffic', () => {
  /** Creates the series of a route with one 50 m interval per level, under background AQI 32. */
  function createTrafficSeries({ trafficLevels, roadsideAqi = 40, distanceM = 400 }) {
    const grid = createAqiGrid({ nowMs, sideCount: 3, getAqi: () => 32 });
    for (const hourlyGrid of grid.hourlyGrids) {
      hourlyGrid.roadsideAqiValues = Array(9).fill(roadsideAqi);
    }
    const route = createRoute({ routeType: 'oneWay', distanceM, trafficLevels });
    return createRouteAqiSeries(route, grid);
  }

  const mainRoadLevels = [1, 1, 1, 1, 1, 1, 1, 1];

  test('adds the mean level of a segment times the roadside excess', () => {
    const aqiSeries = createTrafficSeries({ trafficLevels: [0, 0, 0, 1, 2, 2, 1, 1] });
    expect(listSegmentAqi(aqiSeries)).toEqual([34, 44]);
  });

  test('gives a short last segment only its own levels', () => {
    const aqiSeries = createTrafficSeries({ trafficLevels: [0, 0, 0, 0, 1], distanceM: 230 });
    expect(listSegmentAqi(aqiSeries)).toEqual([32, 40]);
  });

  test('averages the segments before it rounds them', () => {
    const aqiSeries = createTrafficSeries({ trafficLevels: [0.2, 0, 0, 0, 0.2, 0, 0, 0] });
    expect(getEstimate(aqiSeries, nowMs).meanAqi).toBeCloseTo(32.4);
  });

  test.each([
    ['the route has no trafficLevels', { trafficLevels: undefined }],
    ['the roadside value is lower', { trafficLevels: mainRoadLevels, roadsideAqi: 25 }],
    ['the roadside value is null', { trafficLevels: mainRoadLevels, roadsideAqi: null }],
  ])('leaves the background value when %s', (condition, options) => {
    expect(listSegmentAqi(createTrafficSeries(options))).toEqual([32, 32]);
  });
});

describe('getEstimate', () => {
  test.each([
    ['2027-01-07T03:59Z', null],
    ['2027-01-07T04:00Z', 4],
    ['2027-01-07T10:59Z', 10],
    ['2027-01-07T11:00Z', 11],
    ['2027-01-09T10:59Z', 10],
    ['2027-01-09T11:00Z', null],
  ])('looks up a start at %s by timestamp', (start, expected) => {
    const grid = createAqiGrid({
      nowMs,
      sideCount: 3,
      getAqi: ({ timeMs }) => new Date(timeMs).getUTCHours(),
    });
    expect(getEstimate(createPositionAqiSeries(START, grid), Date.parse(start)).estAqi).toBe(
      expected,
    );
  });

  test('returns the source of the hour', () => {
    const observedAt = '2027-01-07T10:00:00.000Z';
    const aqiSeries = createPositionAqiSeries(START, createAqiGrid({ nowMs, observedAt }));
    expect(getEstimate(aqiSeries, nowMs)).toMatchObject({ source: 'observed', observedAt });
  });
});
