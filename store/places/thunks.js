import { syncClock } from '../device/slice';
import { selectIsPlus } from '../entitlement/selectors';
import { loadPlanResources } from '../resources/thunks';
import { createFailure, createPlusRequirement, SUCCESS } from '../results';
import {
  checkActivation,
  commitActivation,
  createPlace,
  selectDefaultPlaceName,
} from './activation';
import { selectActivationDecision, selectActivePlaces, selectLocalDate } from './selectors';
import { placeDeactivated, placeRenamed, placeSaved, selectPlaceById } from './slice';

/** Toggles a stored place on without changing the place that Plan shows. */
export function activateStoredPlace(placeId) {
  return async (dispatch, getState) => {
    const place = selectPlaceById(getState(), placeId);
    if (!place) return createFailure();
    const check = dispatch(checkActivation({ candidate: place }));
    if (check.status !== 'success') return check;

    await dispatch(loadPlanResources(place));
    // The place can be deleted, or its request changed, while its plan loads.
    const candidate = selectPlaceById(getState(), placeId);
    if (!candidate) return createFailure();
    const result = dispatch(commitActivation({ candidate, isPlanPlace: false }));
    return result.status === 'failure' ? createFailure('placeNotLoaded') : result;
  };
}

export function deactivatePlace(placeId) {
  return (dispatch, getState) => {
    dispatch(syncClock());
    dispatch(placeDeactivated({ placeId, date: selectLocalDate(getState()) }));
  };
}

/** Saves a stored place or a `{ lat, lon, name? }` start, then tries to activate it. */
export function savePlace(start) {
  return async (dispatch, getState) => {
    if (!selectIsPlus(getState())) return createPlusRequirement('savedPlaces');
    const candidate = start.id ? start : dispatch(createPlace(start));
    const { place } = selectActivationDecision(getState(), { candidate });
    if (selectActivePlaces(getState()).includes(place)) {
      dispatch(placeSaved({ ...place, staysActive: true }));
      return SUCCESS;
    }
    const initialName = place.name ?? selectDefaultPlaceName(getState(), place);
    dispatch(placeSaved({ ...place, name: initialName }));

    const result = await dispatch(activateStoredPlace(place.id));
    // The street that names a pin is known only once its routes have loaded.
    if (place.name === null && selectPlaceById(getState(), place.id)?.name === initialName) {
      dispatch(
        placeRenamed({ placeId: place.id, name: selectDefaultPlaceName(getState(), place) }),
      );
    }
    return result;
  };
}
