import { t } from 'i18next';
import round from 'lodash/round';

import { formatDuration, joinFacts } from './formatter';
import { formatPlaceName } from './placeText';
import { METERS_PER_DISTANCE_UNIT } from '../constants/units';

export const PREFERENCE_NAMES = ['avoidStairs', 'avoidHills', 'preferLit'];

/** "7.25 km" or "45 min" */
export function formatTarget({ targetDistanceM, targetDurationS }, units) {
  if (targetDurationS) return formatDuration(targetDurationS);
  const value = round(targetDistanceM / METERS_PER_DISTANCE_UNIT[units], 2);
  return t(`units.distance.${units}`, { value });
}

/** "No stairs · Fewer hills", or an empty string. */
export function formatPreferences(request) {
  return joinFacts(
    ...PREFERENCE_NAMES.map((name) => request[name] && t(`request.preference.${name}.summary`)),
  );
}

function formatRouteType({ loop, destination, isReversed }, place) {
  if (!destination) return t(loop ? 'request.loop' : 'request.oneWay');
  return isReversed
    ? t('request.backToPlace', { name: formatPlaceName(place) })
    : t('request.toDestination', { name: formatPlaceName(destination) });
}

/** "Jog · 5 km · Loop" or "Walk · To Buceo" */
export function formatRequest(request, { place, units }) {
  return joinFacts(
    t(`request.mode.${request.mode}`),
    !request.destination && formatTarget(request, units),
    formatRouteType(request, place),
  );
}
