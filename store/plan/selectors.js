import isEqual from 'lodash/isEqual';

import { HOUR_MS } from '../../constants/time';
import { getDefaultStartMs } from '../../domain/hours';
import { createRouteParams } from '../../domain/routeRequest';
import { createLruSelector } from '../createLruSelector';
import { selectSelectedRouteId, selectSelectedStartMs } from './slice';
import { selectNowMs } from '../device/slice';
import { selectCurrentPlaces } from '../places/selectors';
import { selectLastPlanPlaceId, selectPendingChoice } from '../places/slice';
import { selectSpeedMpsByMode, selectWindowOccurrences } from '../settings/selectors';

/** The place that Plan shows, with the request to show as its `lastRequest`, or null. */
export function selectPlanPlace(state) {
  const currentPlaces = selectCurrentPlaces(state);
  return (
    selectPendingChoice(state)?.place ??
    currentPlaces.find(({ id }) => id === selectLastPlanPlaceId(state)) ??
    currentPlaces[0] ??
    null
  );
}

/** True when Plan shows `place` at the same position and with the same request. */
export function selectIsPlanShowing(state, place) {
  const planPlace = selectPlanPlace(state);
  if (planPlace?.id !== place.id) return false;
  const speedMpsByMode = selectSpeedMpsByMode(state);
  return isEqual(
    createRouteParams(planPlace, planPlace.lastRequest, speedMpsByMode),
    createRouteParams(place, place.lastRequest, speedMpsByMode),
  );
}

/** True when discarding the pending choice returns Plan to an earlier plan. */
export function selectCanDiscardChoice(state) {
  return selectPendingChoice(state) !== null && selectCurrentPlaces(state).length > 0;
}

function selectPlanStartMs(state) {
  const nowMs = selectNowMs(state);
  const selectedStartMs = selectSelectedStartMs(state);
  const isSelectionCurrent = selectedStartMs !== null && nowMs - selectedStartMs < HOUR_MS;
  if (isSelectionCurrent) return selectedStartMs;
  return getDefaultStartMs(selectWindowOccurrences(state), nowMs);
}

/** Plan's argument to `selectPlanView`, or null when there is no place. */
export const selectPlanQuery = createLruSelector(
  [selectPlanPlace, selectPlanStartMs, selectSelectedRouteId],
  (place, startMs, routeId) => (place ? { place, startMs, routeId } : null),
);
