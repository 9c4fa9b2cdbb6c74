import { t } from 'i18next';
import pTimeout from 'p-timeout';

import {
  saveStatusChanged,
  selectGuidedWalk,
  walkAdvanced,
  walkAborted,
  walkEnded,
  walkPrepared,
  walkStarted,
} from './slice';
import { getWatchStatusKey, sendWatchStatus } from './watchMirror';
import { SECOND_MS } from '../../constants/time';
import { getEstimate } from '../../domain/aqiSeries';
import { getIneligibilityReason } from '../../domain/walkEligibility';
import { advanceProgress, isSampleAccurate } from '../../domain/walkProgress';
import { formatRouteTitle } from '../../locales/routeText';
import { measurePolyline } from '../../utils/polyline';
import { toIsoString } from '../../utils/time';
import { syncClock } from '../device/slice';
import { requestPermission } from '../device/thunks';
import { selectIsPlus } from '../entitlement/selectors';
import { createFailure, createPlusRequirement, SUCCESS } from '../results';
import { markRouteStarted } from '../scheduledRoutes/thunks';
import { selectSettings } from '../settings/slice';
import { setPermissionSetting } from '../settings/thunks';

const SAVE_TIMEOUT_MS = 10 * SECOND_MS;

function recordSamples(samples) {
  return (dispatch, getState) => {
    const walk = selectGuidedWalk(getState());
    if (walk?.state !== 'active') return;
    const accurateSamples = samples.filter(isSampleAccurate);
    let { progress } = walk;
    for (const sample of accurateSamples) progress = advanceProgress(progress, sample, walk.path);
    // Freezing stops Immer from traversing the whole track on every sample.
    dispatch(walkAdvanced({ progress, track: Object.freeze([...walk.track, ...accurateSamples]) }));
    if (getWatchStatusKey({ ...walk, progress }) !== getWatchStatusKey(walk)) {
      dispatch(sendWatchStatus());
    }
  };
}

function startTracking() {
  return async (dispatch, getState, { location }) => {
    if (!(await dispatch(requestPermission('location')))) return createFailure('walkNeedsLocation');
    if (selectSettings(getState()).healthEnabled) await dispatch(requestPermission('health'));
    try {
      await location.startTracking({
        onSamples: (samples) => dispatch(recordSamples(samples)),
        notificationTitle: t('walk.title'),
        notificationBody: t('walk.trackingNotice'),
      });
      return SUCCESS;
    } catch {
      return createFailure('walkNeedsLocation');
    }
  };
}

/** Starts a walk on a ranked route, and freezes that route's AQI for a start now. */
export function startGuidedWalk(route) {
  return async (dispatch, getState) => {
    const { payload: nowMs } = dispatch(syncClock());
    if (!selectIsPlus(getState())) return createPlusRequirement('guidedWalk');
    if (!selectSettings(getState()).isWatchPaired) return createFailure('watchNotPaired');
    const canStart =
      getIneligibilityReason(route, nowMs) === null && selectGuidedWalk(getState()) === null;
    if (!canStart) return createFailure();

    dispatch(
      walkPrepared({
        routeId: route.id,
        title: formatRouteTitle(route),
        path: measurePolyline(route.polyline),
        turnCues: route.turnCues,
        frozenAqi: getEstimate(route.aqiSeries, nowMs).estAqi,
      }),
    );
    const result = await dispatch(startTracking());
    if (result.status !== 'success') {
      dispatch(walkAborted());
      return result;
    }
    dispatch(walkStarted(toIsoString(Date.now())));
    await Promise.all([dispatch(sendWatchStatus()), dispatch(markRouteStarted(route.id))]);
    return SUCCESS;
  };
}

function saveWalk({ track, progress, startedAt, endedAt }) {
  return async (dispatch, getState, { health }) => {
    const setSaveStatus = (saveStatus) => dispatch(saveStatusChanged({ startedAt, saveStatus }));
    if (!selectSettings(getState()).healthEnabled) {
      setSaveStatus('denied');
      return;
    }
    try {
      await health.saveWalk({
        route: track,
        start: new Date(startedAt),
        end: new Date(endedAt),
        distanceM: progress.walkedM,
      });
      setSaveStatus('saved');
    } catch (error) {
      setSaveStatus(error.code === 'denied' ? 'denied' : 'failed');
    }
  };
}

/**
 * Stops tracking and clears the watch, unless a walk is using them. Both outlive the app, so this
 * also runs at launch.
 */
export function releaseWalkServices() {
  return async (dispatch, getState, { location, health }) => {
    const walk = selectGuidedWalk(getState());
    if (walk && walk.state !== 'ended') return;
    await Promise.allSettled([location.stopTracking(), health.clearWatchStatus()]);
  };
}

export function endGuidedWalk() {
  return async (dispatch, getState) => {
    if (selectGuidedWalk(getState())?.state !== 'active') return;
    dispatch(walkEnded(toIsoString(Date.now())));
    const save = dispatch(saveWalk(selectGuidedWalk(getState())));
    // Tracking keeps a locked phone's app running, so it stops only after the save or its timeout.
    await pTimeout(save, { milliseconds: SAVE_TIMEOUT_MS, message: false });
    await dispatch(releaseWalkServices());
  };
}

/** Asks for the health permission again, and saves the unsaved walk if it is granted. */
export function retrySavingWalk() {
  return async (dispatch, getState) => {
    const walk = selectGuidedWalk(getState());
    if (!['denied', 'failed'].includes(walk?.saveStatus)) return createFailure();
    const { startedAt } = walk;
    dispatch(saveStatusChanged({ startedAt, saveStatus: 'saving' }));
    const result = await dispatch(setPermissionSetting('healthEnabled', true));
    if (result.status === 'success') await dispatch(saveWalk(walk));
    else dispatch(saveStatusChanged({ startedAt, saveStatus: 'denied' }));
    return result;
  };
}
