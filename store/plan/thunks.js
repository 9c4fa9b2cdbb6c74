import { confirmWrite } from '../confirmWrite';
import { selectIsPlanningBlocked } from '../entitlement/selectors';
import {
  checkActivation,
  commitActivation,
  createPlace,
  selectIsReplacementImplied,
} from '../places/activation';
import { nameEndpoints } from '../places/naming';
import { selectCarriedOverPlace } from '../places/selectors';
import { choiceDiscarded, choiceMade, selectPendingChoice } from '../places/slice';
import { selectHasPlanLoaded, selectRouteSetEntry } from '../resources/slice';
import { loadResource } from '../resources/thunks';
import { createFailure, createNotice, SUCCESS } from '../results';
import { selectIsPlanShowing, selectPlanPlace, selectPlanQuery } from './selectors';
import { selectionChanged } from './slice';
import { selectPlanView } from './viewSelectors';

function activatePlanPlace(choice) {
  return (dispatch, getState) =>
    selectHasPlanLoaded(getState(), choice.place)
      ? dispatch(commitActivation({ ...choice, isPlanPlace: true }))
      : createFailure();
}

/** Activates the place that Plan shows: the pending choice, or a place that was carried over. */
export function confirmPlanPlace() {
  return (dispatch, getState) => {
    const choice = selectPendingChoice(getState()) ?? { place: selectPlanPlace(getState()) };
    const result = dispatch(activatePlanPlace(choice));
    // A choice that failed to load stays pending instead, so that a retry activates it.
    if (result.status === 'plusRequired') dispatch(choiceDiscarded());
    return result;
  };
}

/** Opening a route of the carried-over place chooses that place. Any other place is left alone. */
export function confirmCarriedOverPlace(placeId) {
  return (dispatch, getState) => {
    const place = selectCarriedOverPlace(getState());
    return place?.id === placeId ? dispatch(activatePlanPlace({ place })) : SUCCESS;
  };
}

/** Activates the choice of `place` if it is pending. It fails if a later choice superseded it. */
function settleChoice(place) {
  return (dispatch, getState) => {
    if (!selectIsPlanShowing(getState(), place)) return createFailure();
    return selectPendingChoice(getState()) ? dispatch(confirmPlanPlace()) : SUCCESS;
  };
}

/** Loads Plan's routes and air data, then activates the pending choice and names its endpoints. */
export function refreshPlan() {
  return async (dispatch, getState) => {
    const place = selectPlanPlace(getState());
    if (!place || selectIsPlanningBlocked(getState())) return createFailure();
    const routeSetLoad = dispatch(loadResource('routeSets', place));
    const aqiGridLoad = dispatch(loadResource('aqiGrids', place));
    await routeSetLoad;
    // Only a place without routes needs the grid to activate.
    if (!selectHasPlanLoaded(getState(), place)) await aqiGridLoad;
    const result = dispatch(settleChoice(place));
    await Promise.all([aqiGridLoad, dispatch(nameEndpoints(place))]);
    return result;
  };
}

/** Tells the user when a start was resolved to a place other than the one that they picked. */
function reportResolution(start, { resolution, place: { name } }) {
  return (dispatch) => {
    if (resolution === 'moved') return dispatch(confirmWrite('placeMoved'));
    if (resolution === 'reversed') return createNotice('requestReversed', { name });
    if (resolution === 'existing' && start.name !== name)
      return createNotice('samePlace', { name });
    return SUCCESS;
  };
}

/**
 * Plans from `start`: a Place, or `{ lat, lon, name? }` from the location, a search or a pin.
 * `request` defaults to the place's last one. `isReplacement` replaces Starter's place of the day.
 */
export function choosePlace({ start, request, isReplacement = false }) {
  return async (dispatch, getState) => {
    const choice = {
      start: start.id ? start : dispatch(createPlace(start)),
      isReplacement: isReplacement || selectIsReplacementImplied(getState()),
    };
    const check = dispatch(checkActivation({ ...choice, planPlace: selectPlanPlace(getState()) }));
    if (check.status !== 'success') return check;
    const isReversed = check.resolution === 'reversed';
    const lastRequest = request ?? { ...check.place.lastRequest, isReversed };
    // A move is decided again on activation, since the tier or the day can change until then.
    const place = check.resolution === 'moved' ? choice.start : check.place;
    dispatch(choiceMade({ place: { ...place, lastRequest }, isReplacement: choice.isReplacement }));
    const result = await dispatch(refreshPlan());
    return result.status === 'success' ? dispatch(reportResolution(start, check)) : result;
  };
}

/** Plans `request` from the place that Plan shows. */
export function changeRequest(request) {
  return async (dispatch, getState) => {
    const place = { ...selectPlanPlace(getState()), lastRequest: request };
    const isReplacement = selectIsReplacementImplied(getState());
    const check = dispatch(checkActivation({ start: place, isReplacement }));
    if (check.status !== 'success') return check;
    dispatch(choiceMade({ place, isReplacement }));
    return dispatch(refreshPlan());
  };
}

/** Swaps the start and the destination of Plan's request, within the same place. */
export function reverseRequest() {
  return (dispatch, getState) => {
    const { lastRequest } = selectPlanPlace(getState());
    return dispatch(changeRequest({ ...lastRequest, isReversed: !lastRequest.isReversed }));
  };
}

function selectPlanRouteIds(state) {
  const routes = selectRouteSetEntry(state, selectPlanPlace(state)).data?.routes ?? [];
  return routes.map(({ id }) => id);
}

/** Plans the next `variationIndex`, and says so if it has no route that the previous one lacked. */
export function requestNextVariation() {
  return async (dispatch, getState) => {
    const { lastRequest } = selectPlanPlace(getState());
    const previousRouteIds = selectPlanRouteIds(getState());
    const variationIndex = lastRequest.variationIndex + 1;
    const result = await dispatch(changeRequest({ ...lastRequest, variationIndex }));
    if (result.status !== 'success') return result;
    const hasNewRoute = selectPlanRouteIds(getState()).some((id) => !previousRouteIds.includes(id));
    return hasNewRoute ? SUCCESS : createFailure('noOtherRoutes');
  };
}

/** Selects a start time and keeps the selected route, even if it no longer ranks first. */
export function changeStartTime(startMs) {
  return (dispatch, getState) => {
    const { selectedRoute } = selectPlanView(getState(), selectPlanQuery(getState()));
    dispatch(selectionChanged({ routeId: selectedRoute?.id ?? null, startMs }));
  };
}
