// Every activation runs `checkActivation` before its request and `commitActivation` after it.
import { DEFAULT_REQUEST } from '../../domain/routeRequest';
import { formatPositionName } from '../../locales/placeText';
import { toIsoString } from '../../utils/time';
import { syncClock } from '../device/slice';
import { selectIsPlanningBlocked, selectTier } from '../entitlement/selectors';
import { selectPlanPlace } from '../plan/selectors';
import { selectHasPlanLoaded, selectRouteSetEntry } from '../resources/slice';
import { createFailure, createPlusRequirement, SUCCESS } from '../results';
import { selectActivationDecision, selectLocalDate } from './selectors';
import { placeActivated } from './slice';

/**
 * Returns a Place for `{ lat, lon, name? }`, without storing it. It takes Plan's current request,
 * except for the destination, which belongs to the previous start.
 */
export function createPlace({ lat, lon, name = null }) {
  return (dispatch, getState, { device }) => {
    const { destination, ...lastRequest } =
      selectPlanPlace(getState())?.lastRequest ?? DEFAULT_REQUEST;
    return {
      id: device.createId(),
      name,
      lat,
      lon,
      saved: false,
      staysActive: false,
      activeDates: [],
      createdAt: toIsoString(Date.now()),
      lastRequest,
    };
  };
}

/** Names an unnamed place after the first named street of its routes, else its coordinates. */
export function selectDefaultPlaceName(state, place) {
  const streets = selectRouteSetEntry(state, place).data?.routes[0]?.streets;
  return formatPositionName(place, streets?.find(({ name }) => name)?.name);
}

/** On success the result has the `place` and `replacedPlaceId` of `decideActivation`. */
export function checkActivation(choice) {
  return (dispatch, getState) => {
    dispatch(syncClock());
    if (selectIsPlanningBlocked(getState())) return createPlusRequirement('desktop');
    const { isAllowed, ...decision } = selectActivationDecision(getState(), choice);
    return isAllowed ? { ...SUCCESS, ...decision } : createPlusRequirement('activePlaces');
  };
}

/** Activates `candidate` with its `lastRequest`, if the limit allows it and its plan has loaded. */
export function commitActivation({ candidate, isReplacement, isPlanPlace }) {
  return (dispatch, getState) => {
    const check = dispatch(checkActivation({ candidate, isReplacement }));
    if (check.status !== 'success') return check;
    const state = getState();
    if (!selectHasPlanLoaded(state, candidate)) return createFailure();

    const name = check.place.name ?? selectDefaultPlaceName(state, candidate);
    dispatch(
      placeActivated({
        place: { ...check.place, name, lastRequest: candidate.lastRequest },
        replacedPlaceId: check.replacedPlaceId,
        date: selectLocalDate(state),
        tier: selectTier(state),
        isPlanPlace,
      }),
    );
    return SUCCESS;
  };
}
