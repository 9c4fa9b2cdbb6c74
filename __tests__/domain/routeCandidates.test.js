import { parseLocalTime } from './fixtures';
import { createCandidates, limitCandidates, rankCandidates } from '../../domain/routeCandidates';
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

  test('keeps the only route along the water in place of the third', () => {
    const waterfrontRoutes = routes.with(3, { ...routes[3], waterfrontShare: 0.25 });
    const candidates = createCandidates(waterfrontRoutes, null);
    const allowedRoutes = limitCandidates({
      candidates,
      request: DEFAULT_REQUEST,
      tier: 'starter',
    });
    expect(allowedRoutes.map(({ id }) => id)).toEqual(['north', 'east', 'west']);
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
