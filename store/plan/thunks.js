import { checkActivation, commitActivation, createPlace } from '../places/activation';
import { selectCarriedOverPlace } from '../places/selectors';
import { selectHasPlanLoaded } from '../resources/slice';
import { loadResource } from '../resources/thunks';
import { createFailure, SUCCESS } from '../results';
import { selectPlanPlace, selectPlanQuery } from './selectors';
import { choiceMade, choiceSettled, selectionChanged, selectPendingChoice } from './slice';
import { selectPlanView } from './viewSelectors';

/** Activates the place that Plan shows: the pending choice, or a place that was carried over. */
export function confirmPlanPlace() {
  return (dispatch, getState) => {
    const choice = selectPendingChoice(getState()) ?? { candidate: selectPlanPlace(getState()) };
    const result = dispatch(commitActivation({ ...choice, isPlanPlace: true }));
    // A choice that failed to load stays pending, so that a retry activates it.
    if (result.status !== 'failure') dispatch(choiceSettled());
    return result;
  };
}

/** Opening a route of the carried-over place chooses that place. Any other place is left alone. */
export function confirmCarriedOverPlace(placeId) {
  return (dispatch, getState) => {
    const candidate = selectCarriedOverPlace(getState());
    if (candidate?.id !== placeId) return SUCCESS;
    return dispatch(commitActivation({ candidate, isPlanPlace: true }));
  };
}

function selectIsChoicePending(state, { id, lastRequest }) {
  const candidate = selectPendingChoice(state)?.candidate;
  return candidate?.id === id && candidate.lastRequest === lastRequest;
}

/** Loads Plan's routes and air data, and activates the pending choice unless it was superseded. */
export function refreshPlan() {
  return async (dispatch, getState) => {
    const place = selectPlanPlace(getState());
    if (!place) return createFailure();
    const routeSetLoad = dispatch(loadResource('routeSets', place));
    const aqiGridLoad = dispatch(loadResource('aqiGrids', place));
    await routeSetLoad;
    // Only a place without routes needs the grid to activate.
    if (!selectHasPlanLoaded(getState(), place)) await aqiGridLoad;
    const result = selectIsChoicePending(getState(), place)
      ? dispatch(confirmPlanPlace())
      : SUCCESS;
    await aqiGridLoad;
    return result;
  };
}

/**
 * Plans from `start`: a Place, or `{ lat, lon, name? }` from the location, a search or a pin.
 * `request` defaults to the place's last one. `isReplacement` replaces Starter's place of the day.
 */
export function choosePlace({ start, request, isReplacement = false }) {
  return async (dispatch) => {
    const place = start.id ? start : dispatch(createPlace(start));
    const check = dispatch(checkActivation({ candidate: place, isReplacement }));
    if (check.status !== 'success') return check;
    const candidate = { ...check.place, lastRequest: request ?? check.place.lastRequest };
    dispatch(choiceMade({ candidate, isReplacement }));
    return dispatch(refreshPlan());
  };
}

export function changeRequest(request) {
  return (dispatch, getState) => {
    const isReplacement = selectPendingChoice(getState())?.isReplacement;
    return dispatch(choosePlace({ start: selectPlanPlace(getState()), request, isReplacement }));
  };
}

/** Selects a start time and keeps the selected route, even if it no longer ranks first. */
export function changeStartTime(startMs) {
  return (dispatch, getState) => {
    const { selectedRoute } = selectPlanView(getState(), selectPlanQuery(getState()));
    dispatch(selectionChanged({ routeId: selectedRoute?.id ?? null, startMs }));
  };
}
