import get from 'lodash/get';

import { TURN_ICONS } from '../../constants/icons';
import { AQI_BANDS } from '../../domain/aqi';
import { en } from '../../locales/en';

const CATEGORIES = AQI_BANDS.map(({ category }) => category);

test.each([
  ['aqi.category', CATEGORIES],
  ['aqi.targetFit', ['meets', 'near', 'above']],
  ['aqi.pollutant', ['pm25', 'pm10', 'o3', 'no2']],
  ['activityNote.general', CATEGORIES.slice(2)],
  ['activityNote.sensitive', CATEGORIES.slice(1)],
  ['activityNote.walk', ['good', 'moderate']],
  ['activityNote.jog', ['good', 'moderate']],
  ['detail.directionsScope', ['waypoints', 'endPoint', 'farthestPoint']],
  ['walk.ineligible', ['tooLong', 'tooOld']],
  ['errors', ['pastTime', 'duplicate', 'pendingLimit']],
  ['freshness.state', ['recent', 'forecast', 'cached', 'limited']],
  ['freshness.title', ['recent', 'forecast', 'cached', 'limited']],
  ['freshness.explanation', ['recent', 'forecast', 'cached']],
  ['freshness.limitedCause', ['noData', 'age', 'beyondForecast', 'coverage']],
  ['recommendation.limitedCause', ['noData', 'age', 'beyondForecast', 'coverage']],
  ['plan.aqiUnavailableMessage', ['offline', 'server']],
  ['places.nameError', ['empty', 'tooLong']],
  ['plan.tableBest', ['window', 'daytime']],
  ['request', ['tooNear', 'tooFar']],
  ['request.targetType', ['distance', 'duration']],
  ['route.direction', ['north', 'east', 'south', 'west']],
  ['route.direction', ['northEast', 'southEast', 'southWest', 'northWest']],
  ['walk.instruction', ['start', 'goToStart', 'offRoute', 'finish', 'arrived']],
  ['walk.turn', Object.keys(TURN_ICONS)],
])('%s has a string for each of %j', (keyPrefix, codes) => {
  expect(codes.filter((code) => typeof get(en, `${keyPrefix}.${code}`) !== 'string')).toEqual([]);
});
