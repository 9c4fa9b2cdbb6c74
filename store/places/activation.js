// Every activation runs `checkActivation` before its request and `commitActivation` after it.
import { decideActivation } from '../../domain/activePlaces';
import { DEFAULT_REQUEST, removeDestination } from '../../domain/routeRequest';
import { formatCoordinateName } from '../../locales/placeText';
import { toIsoString } from '../../utils/time';
import { syncClock } from '../device/slice';
import { selectIsPlanningBlocked, selectTier } from '../entitlement/selectors';
import { selectPlanPlace } from '../plan/selectors';
import { selectRouteSetEntry } from '../resources/slice';
import { createPlusRequirement, SUCCESS } from '../results';
import { selectActivePlaces, selectLocalDate } from './selectors';
import { placeActivated, selectPendingChoice, selectPlaces } from './slice';

/** Returns a Place for `{ lat, lon, name? }` with Plan's route options, without storing it. */
export function createPlace({ lat, lon, name = formatCoordinateName({ lat, lon }) }) {
  return (dispatch, getState, { device }) => {
    const request = selectPlanPlace(getState())?.lastRequest ?? DEFAULT_REQUEST;
    return {
      id: device.createId(),
      name,
      lat,
      lon,
      saved: false,
      staysActive: false,
      activeDates: [],
      deactivatedDate: null,
      createdAt: toIsoString(Date.now()),
      lastRequest: { ...removeDestination(request), variationIndex: 0 },
    };
  };
}

/**
 * True when Starter's next choice replaces the day's place without being asked to: a Replace has
 * not finished, or that place is outside route coverage.
 */
export function selectIsReplacementImplied(state) {
  if (selectTier(state) !== 'starter') return false;
  if (selectPendingChoice(state)?.isReplacement) return true;
  return selectActivePlaces(state).some(
    (place) => selectRouteSetEntry(state, place).data?.notFound?.reason === 'no-coverage',
  );
}

/** Runs `decideActivation` on the current state. A successful result includes the decision. */
export function checkActivation({ start, isReplacement = false, planPlace }) {
  return (dispatch, getState) => {
    dispatch(syncClock());
    const state = getState();
    if (selectIsPlanningBlocked(state)) return createPlusRequirement('desktop');
    const { isAllowed, ...decision } = decideActivation({
      start,
      isReplacement,
      planPlace,
      places: selectPlaces(state),
      activePlaces: selectActivePlaces(state),
      tier: selectTier(state),
    });
    return isAllowed ? { ...SUCCESS, ...decision } : createPlusRequirement('activePlaces');
  };
}

/** Activates `place` with its `lastRequest`, if the limit still allows it. */
export function commitActivation({ place, isReplacement, isPlanPlace }) {
  return (dispatch, getState) => {
    const check = dispatch(checkActivation({ start: place, isReplacement }));
    if (check.status !== 'success') return check;
    dispatch(
      placeActivated({
        place: { ...check.place, lastRequest: place.lastRequest },
        replacedPlaceId: check.replacedPlaceId,
        date: selectLocalDate(getState()),
        tier: selectTier(getState()),
        isPlanPlace,
      }),
    );
    return SUCCESS;
  };
}
