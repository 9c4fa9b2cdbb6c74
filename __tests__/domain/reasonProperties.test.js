import { assertForEachCard } from './rankingFixtures';
import { createFormatter } from '../../locales/formatter';
import { initLocalization } from '../../locales/initLocalization';
import { formatReason } from '../../locales/routeText';

const getAqiLead = (route, other) => (other.estAqi ?? NaN) - (route.estAqi ?? NaN);

/** Maps each reason code to whether its claim, with the values of `route.reason`, holds. */
function evaluateClaims({ route, otherRoutes, targetDistanceM }) {
  const { rank, aqiDifference, distanceM, durationS, ...values } = route.reason;
  const referenceRoute = otherRoutes.find((other) => other.rank === rank) ?? route;
  const getDeviationM = (other) => Math.abs(other.distanceM - targetDistanceM);
  const isLowest = (getValue) => otherRoutes.every((other) => getValue(route) < getValue(other));
  const minAqiLead = Math.min(...otherRoutes.map((other) => getAqiLead(route, other)));
  const isOwnGreenShare = values.greenPercent === Math.round(route.greenShare * 100);
  return {
    onlyRoute: otherRoutes.length === 0,
    greenOverride: isOwnGreenShare && route.greenShare - otherRoutes[0]?.greenShare > 0.199,
    cleanest: minAqiLead >= 3 && aqiDifference === minAqiLead,
    higherAqi: aqiDifference >= 3 && getAqiLead(referenceRoute, route) === aqiDifference,
    noEstimate: route.estAqi === null,
    betterTimeFit: route.scoreTerms.timeFit > referenceRoute.scoreTerms.timeFit,
    outsideWindow: durationS > 0 && durationS <= route.durationS,
    closerToTarget: getDeviationM(referenceRoute) - getDeviationM(route) >= 100,
    shorter: referenceRoute.distanceM - route.distanceM >= 100,
    detour: distanceM >= 100 && route.distanceM === targetDistanceM + distanceM,
    overDistance: distanceM >= 100 && route.distanceM === targetDistanceM + distanceM,
    underDistance: distanceM >= 100 && route.distanceM === targetDistanceM - distanceM,
    leastTraffic:
      values.count === route.mainRoadMinutes && isLowest((other) => other.mainRoadMinutes),
    moreTraffic:
      values.minutes > 0 &&
      route.mainRoadMinutes === referenceRoute.mainRoadMinutes + values.minutes,
    quietestStreets: isLowest((other) => other.trafficLevels[0]),
    waterfront: Math.abs(distanceM - route.waterfrontShare * route.distanceM) <= 50.001,
    greenest: isOwnGreenShare && isLowest((other) => -other.greenShare),
    green: isOwnGreenShare && route.greenShare > 0,
    flattest: isLowest((other) => other.ascentM ?? NaN),
    fewestTurns: isLowest((other) => other.turnCues.length),
    turns: values.count === route.turnCues.length,
    direction: values.direction === route.compassDirection,
  };
}

test('every reason is true of its card', () => {
  assertForEachCard((card) => {
    expect(evaluateClaims(card)).toHaveProperty(card.route.reason.code, true);
  });
});

test('a first route that is 3 or more above another says why it still leads', () => {
  assertForEachCard(({ route, otherRoutes }) => {
    if (route.rank > 1 || !otherRoutes.some((other) => getAqiLead(other, route) >= 3)) return;
    expect(route.reason.code).toMatch(/^(greenOverride|closerToTarget|shorter|betterTimeFit)$/);
  });
});

test('the text of a reason has no locale key, placeholder, zero amount or ranking jargon', () => {
  initLocalization();
  const formatter = createFormatter({ units: 'metric', uses24HourClock: true });
  assertForEachCard(({ route }) => {
    expect(formatReason(route.reason, formatter)).not.toMatch(
      /reason\.|route\.|\{\{|NaN|\b0 m|score|points/,
    );
  });
});
