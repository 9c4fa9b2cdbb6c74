import { createHourlyAqiGrid, estimateLocalHours, parseLocalTime } from './fixtures';
import {
  createCandidates,
  createRouteHourTable,
  limitCandidates,
  rankCandidates,
} from '../../domain/routeCandidates';
import { DEFAULT_REQUEST } from '../../domain/routeRequest';
import { createAqiGrid, createPosition, createRoute } from '../support/builders';

const nowMs = parseLocalTime('06:00');

describe('limitCandidates', () => {
  const routes = ['north', 'east', 'south', 'west'].map((id, index) =>
    createRoute({ id, routeType: 'outAndBack', bearingDeg: index * 90 }),
  );

  function listAllowedIds({ tier = 'starter', getAqi }) {
    const candidates = createCandidates(routes, createAqiGrid({ nowMs, getAqi }));
    return limitCandidates({ candidates, request: DEFAULT_REQUEST, tier }).map(({ id }) => id);
  }

  test.each([
    ['starter', ['north', 'south', 'west']],
    ['plus', ['north', 'east', 'south', 'west']],
  ])('keeps the cleanest routes that %s allows', (tier, expected) => {
    expect(listAllowedIds({ tier, getAqi: ({ eastM }) => (eastM > 0 ? 60 : 30) })).toEqual(
      expected,
    );
  });

  test('keeps the first routes when no hour has a value', () => {
    expect(listAllowedIds({ getAqi: () => null })).toEqual(['north', 'east', 'south']);
  });
});

describe('rankCandidates', () => {
  test.each([
    ['targetDistanceM', { mode: 'walk', targetDistanceM: 3000 }, '3000'],
    ['targetDurationS', { mode: 'walk', targetDurationS: 1800 }, '2500'],
    [
      'the shortest candidate with a destination',
      { ...DEFAULT_REQUEST, loop: false, destination: createPosition({ northM: 2000 }) },
      '2000',
    ],
  ])('without a grid ranks by the fit to %s', (title, request, expectedId) => {
    const routes = [4500, 3000, 2500, 2000].map((distanceM) =>
      createRoute({ id: String(distanceM), distanceM }),
    );
    const candidates = createCandidates(routes, null);
    const [leader] = rankCandidates({ candidates, request, startMs: nowMs, occurrences: [] });
    expect(leader.id).toBe(expectedId);
  });
});

describe('createRouteHourTable', () => {
  function createTable(gridOptions) {
    const routes = [createRoute({ id: 'first' }), createRoute({ id: 'second' })];
    const candidates = createCandidates(routes, createHourlyAqiGrid({ nowMs, ...gridOptions }));
    return createRouteHourTable(candidates, estimateLocalHours({ now: '06:00' }).slice(0, 6));
  }

  const aqiByTime = { '08:00': null, '09:00': 55, '11:00': 20 };

  test('has one row per route and one cell per hour', () => {
    const { rows } = createTable({ aqiByTime });
    expect(rows.map(({ cells }) => cells.map(({ estAqi }) => estAqi))).toEqual([
      [70, 70, null, 55, 70, 20],
      [70, 70, null, 55, 70, 20],
    ]);
  });

  test('marks the lowest cell within 2 h of the window', () => {
    expect(createTable({ aqiByTime }).bestCell).toMatchObject({ routeId: 'first', estAqi: 55 });
  });

  test('marks the earlier of two cells that show the same value', () => {
    const { bestCell } = createTable({ aqiByTime: { '09:00': 55.4, '10:00': 54.6 } });
    expect(bestCell.meanAqi).toBeCloseTo(55.4);
  });

  test('marks no cell when none has a value', () => {
    expect(createTable({ defaultAqi: null }).bestCell).toBeNull();
  });
});
