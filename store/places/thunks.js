import { findSamePlace } from '../../domain/activePlaces';
import { confirmWrite } from '../confirmWrite';
import { syncClock } from '../device/slice';
import { selectIsPlus } from '../entitlement/selectors';
import { selectHasPlanLoaded } from '../resources/slice';
import { loadPlanResources } from '../resources/thunks';
import { createFailure, createPlusRequirement, SUCCESS } from '../results';
import { checkActivation, commitActivation, createPlace } from './activation';
import { nameEndpoints } from './naming';
import { selectActivePlaces, selectLocalDate } from './selectors';
import { placeDeactivated, placeSaved, selectPlaceById, selectPlaces } from './slice';

/** Turns a stored place on without changing the place that Plan shows. */
export function activateStoredPlace(placeId) {
  return async (dispatch, getState) => {
    const start = selectPlaceById(getState(), placeId);
    if (!start) return createFailure();
    const check = dispatch(checkActivation({ start }));
    if (check.status !== 'success') return check;

    await dispatch(loadPlanResources(start));
    // The place can be deleted, or its request changed, while its plan loads.
    const place = selectPlaceById(getState(), placeId);
    if (!place) return createFailure();
    if (!selectHasPlanLoaded(getState(), place)) return createFailure('placeNotLoaded');
    return dispatch(commitActivation({ place, isPlanPlace: false }));
  };
}

export function deactivatePlace(placeId) {
  return (dispatch, getState) => {
    dispatch(syncClock());
    dispatch(placeDeactivated({ placeId, date: selectLocalDate(getState()) }));
  };
}

function getSaveNoticeCode({ wasSaved, isActive }) {
  if (wasSaved) return 'placeAlreadySaved';
  return isActive ? 'placeSaved' : 'placeSavedInactive';
}

/**
 * Saves a stored place or a `{ lat, lon, name? }` start, then tries to activate it. A successful
 * result has `isAtLimit` when the limit of active places prevented that.
 */
export function savePlace(start) {
  return async (dispatch, getState) => {
    dispatch(syncClock());
    if (!selectIsPlus(getState())) return createPlusRequirement('savedPlaces');
    const place = findSamePlace(selectPlaces(getState()), start) ?? dispatch(createPlace(start));
    const wasActive = selectActivePlaces(getState()).includes(place);
    dispatch(placeSaved({ ...place, staysActive: place.staysActive || wasActive }));
    const { status } = wasActive ? SUCCESS : await dispatch(activateStoredPlace(place.id));
    await dispatch(nameEndpoints(place));

    const savedPlace = selectPlaceById(getState(), place.id);
    if (!savedPlace) return createFailure();
    const code = getSaveNoticeCode({ wasSaved: place.saved, isActive: status === 'success' });
    const result = await dispatch(confirmWrite(code, { name: savedPlace.name }));
    return { ...result, isAtLimit: status === 'plusRequired' };
  };
}
