import { t } from 'i18next';

import { saveWalk } from './saveThunks';
import { selectIneligibilityReason } from './selectors';
import {
  selectGuidedWalk,
  walkAborted,
  walkAdvanced,
  walkEnded,
  walkPrepared,
  walkStarted,
} from './slice';
import { getWatchStatusKey, sendWatchStatus } from './watchMirror';
import { advanceProgress, isSampleAccurate, MIN_WALK_DISTANCE_M } from '../../domain/walkProgress';
import { formatRouteTitle } from '../../locales/routeText';
import { measurePolyline } from '../../utils/polyline';
import { toIsoString } from '../../utils/time';
import { syncClock } from '../device/slice';
import { requestPermission } from '../device/thunks';
import { selectIsPlus } from '../entitlement/selectors';
import { selectPlanView } from '../plan/viewSelectors';
import { createFailure, createPlusRequirement, SUCCESS } from '../results';
import { markRouteWalked } from '../scheduledRoutes/thunks';
import { selectSettings } from '../settings/slice';

function recordSamples(samples) {
  return (dispatch, getState) => {
    const walk = selectGuidedWalk(getState());
    if (walk?.state !== 'active') return;
    const accurateSamples = samples.filter(isSampleAccurate);
    let { progress } = walk;
    for (const sample of accurateSamples) progress = advanceProgress(progress, sample, walk.route);
    // Freezing stops Immer from traversing the whole track on every sample.
    const track = Object.freeze([...walk.track, ...accurateSamples]);
    dispatch(walkAdvanced({ progress, hasAccuratePosition: accurateSamples.length > 0, track }));

    if (getWatchStatusKey(progress, walk.route) !== getWatchStatusKey(walk.progress, walk.route)) {
      dispatch(sendWatchStatus());
    }
    if (walk.progress.walkedM < MIN_WALK_DISTANCE_M && progress.walkedM >= MIN_WALK_DISTANCE_M) {
      dispatch(markRouteWalked(walk));
    }
  };
}

/** Resolves to the key under `errors` of what prevents tracking, or to null. */
export function findTrackingError() {
  return (dispatch, getState, { location, log }) =>
    location.getTrackingError().catch((error) => {
      log.reportError('getTrackingError', error);
      return 'trackingFailed';
    });
}

function startTracking() {
  return async (dispatch, getState, { location, log }) => {
    await dispatch(requestPermission('location'));
    const trackingError = await dispatch(findTrackingError());
    if (trackingError) return createFailure(trackingError);
    if (selectSettings(getState()).healthEnabled) await dispatch(requestPermission('health'));
    try {
      await location.startTracking({
        onSamples: (samples) => dispatch(recordSamples(samples)),
        notificationTitle: t('walk.title'),
        notificationBody: t('walk.trackingNotice'),
      });
      return SUCCESS;
    } catch (error) {
      log.reportError('startTracking', error);
      return createFailure('trackingFailed');
    }
  };
}

/** Returns `selectPlanView` of `query` for a start now. */
export function getCurrentPlanView(query) {
  return (dispatch, getState) => {
    const { payload: nowMs } = dispatch(syncClock());
    return selectPlanView(getState(), { ...query, startMs: nowMs });
  };
}

export function checkCanStartWalk({ place, route }) {
  return (dispatch, getState) => {
    if (!selectIsPlus(getState())) return createPlusRequirement('guidedWalk');
    if (!selectSettings(getState()).isWatchPaired) return createFailure('watchNotPaired');
    const isEligible = selectIneligibilityReason(getState(), { place, route }) === null;
    return isEligible && selectGuidedWalk(getState()) === null ? SUCCESS : createFailure();
  };
}

/** Starts a walk on the route of a `selectPlanView` query, and freezes its AQI for a start now. */
export function startGuidedWalk(query) {
  return async (dispatch, getState, { health }) => {
    const { place, selectedRoute: route } = dispatch(getCurrentPlanView(query));
    const checkResult = dispatch(checkCanStartWalk({ place, route }));
    if (checkResult.status !== 'success') return checkResult;

    const { routeType, polyline, turnCues, streets } = route;
    dispatch(
      walkPrepared({
        routeId: route.id,
        title: formatRouteTitle(route),
        route: { routeType, path: measurePolyline(polyline), turnCues, streets },
        frozenAqi: route.estAqi,
        frozenFreshness: { ...route.freshness, isUpdating: false },
      }),
    );
    const result = await dispatch(startTracking());
    if (result.status !== 'success') {
      dispatch(walkAborted());
      return result;
    }
    dispatch(walkStarted(toIsoString(Date.now())));
    // Not a screen's subscription: on Android a walk continues after every screen is unmounted.
    health.setWatchEndListener(() => dispatch(endGuidedWalk()));
    await dispatch(sendWatchStatus());
    return SUCCESS;
  };
}

/**
 * Stops tracking and clears the watch, unless a walk is using them. Both outlive the app, so this
 * also runs at launch.
 */
export function releaseWalkServices() {
  return async (dispatch, getState, { location, health, log }) => {
    const walk = selectGuidedWalk(getState());
    if (walk && walk.state !== 'ended') return;
    await Promise.all([
      location.stopTracking().catch((error) => log.reportError('stopTracking', error)),
      health.clearWatchStatus().catch((error) => log.reportError('clearWatchStatus', error)),
    ]);
  };
}

export function endGuidedWalk() {
  return async (dispatch, getState) => {
    if (selectGuidedWalk(getState())?.state !== 'active') return;
    dispatch(walkEnded(toIsoString(Date.now())));
    // Tracking keeps a locked phone's app running, so it stops only after the save or its timeout.
    await dispatch(saveWalk(selectGuidedWalk(getState())));
    await dispatch(releaseWalkServices());
  };
}
