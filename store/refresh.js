// The one module that decides when data is refreshed, and what follows a refresh.
import { addListener, isAnyOf } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';

import { sendAqiAlerts } from './aqiAlerts/thunks';
import {
  connectivityChanged,
  deviceStateRead,
  readDeviceState,
  selectIsOffline,
  selectNowMs,
  syncClock,
} from './device/slice';
import { refreshPermissions } from './device/thunks';
import { restartIfTimeZoneChanged } from './device/timeZone';
import { entitlementListeners } from './entitlement/listener';
import { selectIsPlanningBlocked } from './entitlement/selectors';
import { refreshEntitlement } from './entitlement/thunks';
import { selectHasReadFailed } from './persistence/slice';
import { selectPlanPlace } from './plan/selectors';
import { refreshPlan } from './plan/thunks';
import { RESOURCE_TYPES } from './resources/resourceTypes';
import { selectNextRequest, selectOpenPlaces } from './resources/selectors';
import {
  resourceFailed,
  resourceReceived,
  selectEntryByKey,
  selectIsAnyResourceFetching,
} from './resources/slice';
import { loadPlanResources } from './resources/thunks';
import { createFailure, createPlusRequirement, SUCCESS } from './results';
import { syncReminders } from './scheduledRoutes/reminders';
import { selectReminderPlaces } from './scheduledRoutes/selectors';
import { selectSettings, settingsChanged } from './settings/slice';
import { windowRemoved, windowSaved } from './settings/windowsSlice';
import {
  selectIsPreparationOpen,
  selectNextOccurrence,
  selectSummaryFailureCause,
  selectSummaryPlaces,
} from './summaries/selectors';
import { storeSummaries } from './summaries/thunks';
import { MINUTE_MS } from '../constants/time';
import { getAgeMs } from '../domain/dataState';
import { isSummaryRefreshDue } from '../domain/summaries';

const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;
const RETRY_INTERVAL_MS = 2 * MINUTE_MS;

/** The places that Plan, Route Detail, Today and the reminders derive from. */
function selectForegroundPlaces(state) {
  return [
    ...selectOpenPlaces(state),
    ...selectSummaryPlaces(state),
    ...selectReminderPlaces(state),
  ];
}

/** The places that a summary, an alert or a reminder needs while no screen is open. */
function selectBackgroundPlaces(state) {
  const isWindowWatched =
    selectIsPreparationOpen(state) || selectSettings(state).areAqiAlertsEnabled;
  return [...(isWindowWatched ? selectSummaryPlaces(state) : []), ...selectReminderPlaces(state)];
}

function selectIsResourceDue(state, type, place) {
  const { key, params } = selectNextRequest(state, type, place);
  const { lastRequest, isFetching, failureCause } = selectEntryByKey(state, type, key);
  if (lastRequest === null) return true;
  if (isFetching) return false;
  const nowMs = selectNowMs(state);
  const hasReconnected = failureCause === 'offline' && !selectIsOffline(state);
  const intervalMs = failureCause ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS;
  const occurrence = selectNextOccurrence(state);
  return (
    hasReconnected ||
    !isEqual(params, lastRequest.params) ||
    getAgeMs(lastRequest.sentAt, nowMs) >= intervalMs ||
    isSummaryRefreshDue({ occurrence, requestedMs: Date.parse(lastRequest.sentAt), nowMs })
  );
}

function selectDuePlaces(state) {
  if (selectIsPlanningBlocked(state)) return [];
  return selectForegroundPlaces(state).filter((place) =>
    Object.keys(RESOURCE_TYPES).some((type) => selectIsResourceDue(state, type, place)),
  );
}

function selectIsRefreshSettled(state) {
  return !selectIsAnyResourceFetching(state) && selectDuePlaces(state).length === 0;
}

/** The places load independently. `refreshPlan` also activates a choice that had failed to load. */
function refreshPlaces(selectPlaces) {
  return (dispatch, getState) => {
    const planPlace = selectPlanPlace(getState());
    return Promise.all(
      uniq(selectPlaces(getState())).map((place) =>
        dispatch(place === planPlace ? refreshPlan() : loadPlanResources(place)),
      ),
    );
  };
}

/** Updates everything that holds a copy of what the grids say. */
function publishResults() {
  return async (dispatch, getState, { device }) => {
    // Until the app restarts in the new time zone, its windows are those of the old one.
    if (!device.getHasTimeZoneChanged()) {
      dispatch(storeSummaries());
      await dispatch(sendAqiAlerts());
    }
    await dispatch(syncReminders());
  };
}

function refreshConnectivity() {
  return (dispatch, getState, { network, log }) =>
    network.getIsConnected().then(
      (isConnected) => dispatch(connectivityChanged(isConnected)),
      (error) => log.reportError('refreshConnectivity', error),
    );
}

const isResultChange = isAnyOf(
  resourceReceived,
  resourceFailed,
  settingsChanged,
  windowSaved,
  windowRemoved,
);

const FOREGROUND_LISTENERS = [
  {
    predicate: (action, state) => selectDuePlaces(state).length > 0,
    async effect(action, { cancelActiveListeners, dispatch, pause }) {
      // The thunk that made a place due may load it in the same tick.
      cancelActiveListeners();
      await pause(Promise.resolve());
      await dispatch(refreshPlaces(selectDuePlaces));
    },
  },
  ...entitlementListeners,
  {
    predicate: (action, state, previousState) =>
      isResultChange(action) || selectSummaryPlaces(state) !== selectSummaryPlaces(previousState),
    async effect(action, { dispatch, getState }) {
      if (selectIsRefreshSettled(getState())) await dispatch(publishResults());
    },
  },
];

/** Reads again everything that can change while the app is not in the foreground. */
export function refreshOnForeground() {
  return async (dispatch, getState, { device }) => {
    dispatch(restartIfTimeZoneChanged());
    dispatch(deviceStateRead(readDeviceState(device)));
    dispatch(syncClock());
    await Promise.all([
      dispatch(refreshConnectivity()),
      dispatch(refreshEntitlement()),
      dispatch(refreshPermissions()),
      dispatch(refreshPlaces(selectForegroundPlaces)),
    ]);
    await dispatch(publishResults());
  };
}

/** Refreshes now and whenever data falls due, until the returned function is called. */
export function startRefreshing() {
  return (dispatch, getState, { network, backgroundTask, log }) => {
    dispatch(refreshOnForeground());
    // Where the system refuses background time, summaries show "Not refreshed".
    backgroundTask
      .registerRefreshTask()
      .catch((error) => log.reportError('registerRefreshTask', error));
    const unsubscribeFromNetwork = network.subscribeToConnectivity((isConnected) =>
      dispatch(connectivityChanged(isConnected)),
    );
    const listenerRemovers = FOREGROUND_LISTENERS.map((options) => dispatch(addListener(options)));
    return () => {
      unsubscribeFromNetwork();
      listenerRemovers.forEach((removeListener) => removeListener({ cancelActive: true }));
    };
  };
}

/** Today's Refresh. It fails with the cause if any place could not be refreshed. */
export function refreshSummaries() {
  return async (dispatch, getState) => {
    dispatch(syncClock());
    if (selectIsPlanningBlocked(getState())) return createPlusRequirement('desktop');
    await dispatch(refreshPlaces(selectSummaryPlaces));
    dispatch(storeSummaries({ isManualRefresh: true }));
    const failureCause = selectSummaryFailureCause(getState());
    return failureCause ? createFailure(`refreshFailed.${failureCause}`) : SUCCESS;
  };
}

/** The background task. It takes the result of `createStore`, and needs no mounted screen. */
export async function runBackgroundRefresh({ store, persistor, rehydration }) {
  await rehydration;
  if (selectHasReadFailed(store.getState())) return;
  store.dispatch(syncClock());
  await store.dispatch(refreshEntitlement());
  await store.dispatch(refreshPlaces(selectBackgroundPlaces));
  await store.dispatch(publishResults());
  await persistor.flush();
}
