import get from 'lodash/get';

import { TURN_ICONS } from '../../constants/icons';
import { AQI_BANDS } from '../../domain/aqi';
import { SCORE_TERMS } from '../../domain/ranking';
import { en } from '../../locales/en';
import { assertForEachCard } from '../domain/rankingFixtures';

const CATEGORIES = AQI_BANDS.map(({ category }) => category);

test.each([
  ['aqi.category', CATEGORIES],
  ['aqi.caution', CATEGORIES.slice(2)],
  ['aqi.targetFit', ['meets', 'near', 'above']],
  ['aqi.pollutant', ['pm25', 'pm10', 'o3', 'no2']],
  ['activityNote.walk', ['good', 'moderate']],
  ['activityNote.jog', ['good', 'moderate']],
  ['advice.noCleanerHour', ['window', 'daytime']],
  ['advice.noCleanerHourDetail', ['window', 'daytime']],
  ['detail.directionsScope', ['waypoints', 'endPoint', 'farthestPoint']],
  ['detail.ineligible', ['tooLong', 'tooOld']],
  ['detail.scoreTerm', SCORE_TERMS],
  ['errors', ['pastTime', 'duplicate', 'pendingLimit']],
  ['freshness.state', ['recent', 'forecast', 'cached', 'limited']],
  ['freshness.title', ['recent', 'forecast', 'cached', 'limited']],
  ['freshness.explanation', ['recent', 'forecast', 'cached']],
  ['freshness.limitedCause', ['noData', 'age', 'beyondForecast', 'coverage']],
  ['advice.caution', ['unhealthyForSensitiveGroups', 'unhealthy', 'veryUnhealthy', 'hazardous']],
  ['places.nameError', ['empty', 'tooLong']],
  ['plan.tableBest', ['window', 'daytime']],
  ['request', ['tooNear', 'tooFar']],
  ['request.targetType', ['distance', 'duration']],
  ['route.badge', ['bestChoice', 'cleanest', 'leastTraffic']],
  ['route.direction', ['north', 'east', 'south', 'west']],
  ['route.direction', ['northEast', 'southEast', 'southWest', 'northWest']],
  ['walk.instruction', ['goToStart', 'offRoute', 'finish', 'arrived']],
  ['walk.turn', Object.keys(TURN_ICONS)],
])('%s has a string for each of %j', (keyPrefix, codes) => {
  expect(codes.filter((code) => typeof get(en, `${keyPrefix}.${code}`) !== 'string')).toEqual([]);
});

test('the reason and trait strings are exactly the codes that random rankings produce', () => {
  const reasonCodes = new Set();
  const traitCodes = new Set();
  assertForEachCard(({ route: { reason } }) => {
    reasonCodes.add(reason.code);
    if (reason.trait) traitCodes.add(reason.trait.code);
  });

  const { withTrait, trait: traitStrings, ...reasonStrings } = en.reason;
  const removePluralSuffix = (key) => key.replace(/_(one|other)$/, '');
  expect(reasonCodes).toEqual(new Set(Object.keys(reasonStrings)));
  expect(traitCodes).toEqual(new Set(Object.keys(traitStrings).map(removePluralSuffix)));
});
