import { assertForEachCard } from './rankingFixtures';
import { createFormatter } from '../../locales/formatter';
import { initLocalization } from '../../locales/initLocalization';
import { formatReason } from '../../locales/routeText';

const getAqiLead = (route, other) => (other.estAqi ?? NaN) - (route.estAqi ?? NaN);
const getTimeFit = (route) => route.scoreTerms.timeFit;

/** Maps each reason, trait and badge code to whether its claim holds for `route`. */
function evaluateClaims({ route, otherRoutes, targetDistanceM }, values = {}) {
  const { rank, aqiDifference, distanceM, durationS } = values;
  const referenceRoute = otherRoutes.find((other) => other.rank === rank) ?? route;
  const getDeviationM = (other) => Math.abs(other.distanceM - targetDistanceM);
  const aqiLeads = otherRoutes.map((other) => getAqiLead(route, other));
  const hasTopScore = otherRoutes.every((other) => route.rankScore > other.rankScore - 1e-9);
  const isClosest = otherRoutes.every((other) => getDeviationM(route) <= getDeviationM(other));
  const isShortest = otherRoutes.every((other) => route.distanceM <= other.distanceM);
  const minAqiLead = Math.min(...aqiLeads);
  return {
    bestChoice: route.rank === 1,
    onlyRoute: otherRoutes.length === 0,
    greenOverride: route.rank === 1 && route.greenShare - otherRoutes[0]?.greenShare > 0.199,
    lessGreen: hasTopScore && route.greenShare < otherRoutes[0]?.greenShare,
    notGreen: hasTopScore && route.greenShare === 0,
    cleanest: minAqiLead >= 3 && (aqiDifference ?? minAqiLead) === minAqiLead,
    lowerAqi: aqiDifference >= 3 && getAqiLead(route, referenceRoute) === aqiDifference,
    higherAqi: aqiDifference >= 3 && getAqiLead(referenceRoute, route) === aqiDifference,
    similarAqi: aqiLeads.every((lead) => Math.abs(lead) < 3),
    similarAqiTo: referenceRoute !== route && Math.abs(getAqiLead(route, referenceRoute)) < 3,
    noEstimate: route.estAqi === null,
    otherHasNoEstimate: route.estAqi !== null && referenceRoute.estAqi === null,
    bestTimeFit: otherRoutes.every((other) => getTimeFit(route) >= getTimeFit(other)),
    betterTimeFit: getTimeFit(route) > getTimeFit(referenceRoute),
    outsideWindow:
      durationS > 0 && Math.abs(route.durationS * (1 - getTimeFit(route)) - durationS) < 1,
    closestToTarget: isClosest,
    closerToTarget: getDeviationM(route) < getDeviationM(referenceRoute),
    shortest: isShortest,
    shorter: route.distanceM < referenceRoute.distanceM,
    detour: distanceM > 0 && route.distanceM === targetDistanceM + distanceM,
    overTarget: distanceM > 0 && route.distanceM === targetDistanceM + distanceM,
    underTarget: distanceM > 0 && route.distanceM === targetDistanceM - distanceM,
    greenest: otherRoutes.every((other) => route.greenShare > other.greenShare),
    leastTraffic: otherRoutes.every((other) => route.majorRoadShare < other.majorRoadShare),
    mostTraffic: otherRoutes.every((other) => route.majorRoadShare > other.majorRoadShare),
    noTraffic: route.majorRoadShare === 0,
    traffic: route.majorRoadShare > 0,
    surroundings: route.greenShare > 0,
    slightlyCleaner: aqiLeads.every((lead) => lead > 0 || Number.isNaN(lead)),
    slightlyShorter: isShortest,
    slightlyCloserToTarget: isClosest,
    fewestTurns: otherRoutes.every((other) => route.turnCues.length < other.turnCues.length),
    turns: values.count === route.turnCues.length,
    direction: values.direction === route.compassDirection,
  };
}

test('every reason and trait is true of its card', () => {
  assertForEachCard((card) => {
    const { reason } = card.route;
    for (const claim of [reason, reason.trait].filter(Boolean)) {
      expect(evaluateClaims(card, claim)).toHaveProperty(claim.code, true);
    }
  });
});

test('every badge is true of its card', () => {
  assertForEachCard((card) => {
    expect(card.route.badges.filter((badge) => !evaluateClaims(card)[badge])).toEqual([]);
  });
});

test('every percentage and count in a reason is that of its card', () => {
  assertForEachCard(({ route: { reason, greenShare, majorRoadShare, turnCues } }) => {
    const facts = {
      greenPercent: Math.round(greenShare * 100),
      trafficPercent: Math.round(majorRoadShare * 100),
      count: turnCues.length,
    };
    expect({ ...facts, ...reason, ...reason.trait }).toMatchObject(facts);
  });
});

test('no reason contradicts its rank', () => {
  assertForEachCard(({ route }) => {
    const contradictoryCodes = route.rank === 1 ? ['higherAqi'] : ['cleanest', 'lowerAqi'];
    expect(contradictoryCodes).not.toContain(route.reason.code);
  });
});

describe('the text of a reason', () => {
  const formatter = createFormatter({ units: 'metric', uses24HourClock: true });
  const getText = (route) => formatReason(route.reason, formatter);

  beforeAll(initLocalization);

  test('differs from that of the neighbouring cards', () => {
    assertForEachCard(({ route, otherRoutes }) => {
      const adjacentRoutes = otherRoutes.filter(({ rank }) => Math.abs(rank - route.rank) === 1);
      expect(adjacentRoutes.map(getText)).not.toContain(getText(route));
    });
  });

  test('has no locale key, placeholder or zero amount', () => {
    assertForEachCard(({ route }) => {
      expect(getText(route)).not.toMatch(/reason\.|route\.|\{\{|NaN|\b0 m/);
    });
  });
});
