import pTimeout from 'p-timeout';

import { RETRYABLE_SAVE_STATUSES, saveStatusChanged, selectGuidedWalk } from './slice';
import { SECOND_MS } from '../../constants/time';
import { MIN_WALK_DISTANCE_M } from '../../domain/walkProgress';
import { createFailure } from '../results';
import { selectSettings } from '../settings/slice';
import { setPermissionSetting } from '../settings/thunks';

const SAVE_TIMEOUT_MS = 10 * SECOND_MS;

/** Resolves to the walk's `saveStatus`. */
function writeWorkout({ track, progress, startedAt, endedAt }) {
  return async (dispatch, getState, { health, log }) => {
    if (progress.walkedM < MIN_WALK_DISTANCE_M) return 'tooShort';
    if (!selectSettings(getState()).healthEnabled) return 'denied';
    try {
      await health.saveWalk({
        route: track,
        start: new Date(startedAt),
        end: new Date(endedAt),
        distanceM: progress.walkedM,
      });
      return 'saved';
    } catch (error) {
      if (error.code === 'denied') return 'denied';
      log.reportError('saveWalk', error);
      return 'failed';
    }
  };
}

/** Resolves within 10 s. A save that settles later still sets its `saveStatus`. */
export function saveWalk(walk) {
  return (dispatch) => {
    const setSaveStatus = (saveStatus) =>
      dispatch(saveStatusChanged({ startedAt: walk.startedAt, saveStatus }));
    return pTimeout(dispatch(writeWorkout(walk)).then(setSaveStatus), {
      milliseconds: SAVE_TIMEOUT_MS,
      fallback: () => setSaveStatus('timedOut'),
    });
  };
}

/** Turns the health setting on, asks for its permission again, and saves the unsaved walk. */
export function retrySavingWalk() {
  return async (dispatch, getState) => {
    const walk = selectGuidedWalk(getState());
    if (!RETRYABLE_SAVE_STATUSES.includes(walk?.saveStatus)) return createFailure();
    dispatch(saveStatusChanged({ startedAt: walk.startedAt, saveStatus: 'saving' }));
    const result = await dispatch(setPermissionSetting('healthEnabled', true));
    await dispatch(saveWalk(walk));
    return result;
  };
}
