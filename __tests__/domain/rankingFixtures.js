import * as fc from 'fast-check';

import { createOccurrence, parseLocalTime, PROPERTY_SEED } from './fixtures';
import { rankRoutes } from '../../domain/ranking';
import { explainRanking } from '../../domain/reasons';
import { createRoute } from '../support/builders';

function createEstimatedRoute({ estAqi = 40, ...overrides }) {
  const estimate = { estAqi, meanAqi: estAqi, missingShare: estAqi === null ? 1 : 0 };
  return createRoute({
    estAqi,
    estimate,
    mainRoadMinutes: 0,
    compassDirection: 'north',
    ...overrides,
  });
}

/** Ranks and explains routes for a start at 07:00. `windowTimes` is `[start, end]` on that day. */
export function explainRoutes(routeOverrides, { windowTimes = null, ...targetOverrides } = {}) {
  const target = { targetDistanceM: 3000, hasDestination: false, ...targetOverrides };
  const rankedRoutes = rankRoutes({
    routes: routeOverrides.map(createEstimatedRoute),
    target,
    startMs: parseLocalTime('07:00'),
    occurrences: windowTimes ? [createOccurrence(...windowTimes)] : [],
  });
  return explainRanking(rankedRoutes, target);
}

const shareArbitrary = fc.oneof(fc.constant(0), fc.nat(40)).map((percent) => percent / 100);

// The ranges are narrow so that ties and values at a threshold are frequent.
const routeArbitrary = fc.record({
  estAqi: fc.option(fc.integer({ min: 40, max: 47 }), { freq: 12 }),
  distancePercent: fc.integer({ min: 75, max: 130 }),
  greenShare: shareArbitrary,
  waterfrontShare: shareArbitrary,
  mainRoadMinutes: fc.nat(2),
  trafficLevels: fc.constantFrom([0], [0.1]),
  ascentM: fc.option(fc.nat(60)),
  turnCues: fc.array(fc.constant({}), { maxLength: 6 }),
  compassDirection: fc.constantFrom('north', 'southWest'),
});

const scenarioArbitrary = fc.record({
  inputs: fc.array(routeArbitrary, { minLength: 1, maxLength: 4 }),
  baseDistanceM: fc.constantFrom(500, 3000, 10_000),
  hasDestination: fc.boolean(),
  windowTimes: fc.constantFrom(null, ['07:00', '07:05'], ['07:00', '07:30'], ['07:20', '09:00']),
});

/** Calls `checkCard({ route, otherRoutes, targetDistanceM })` on 1,000 seeded random rankings. */
export function assertForEachCard(checkCard) {
  function checkScenario({ inputs, baseDistanceM, ...options }) {
    const routeOverrides = inputs.map(({ distancePercent, ...overrides }) => ({
      ...overrides,
      distanceM: (baseDistanceM * distancePercent) / 100,
    }));
    const minDistanceM = Math.min(...routeOverrides.map(({ distanceM }) => distanceM));
    const targetDistanceM = options.hasDestination ? minDistanceM : baseDistanceM;
    const routes = explainRoutes(routeOverrides, { ...options, targetDistanceM });
    for (const route of routes) {
      checkCard({ route, otherRoutes: routes.filter((other) => other !== route), targetDistanceM });
    }
  }
  fc.assert(fc.property(scenarioArbitrary, checkScenario), { seed: PROPERTY_SEED, numRuns: 1000 });
}
