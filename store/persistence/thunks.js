import { FLUSH, KEY_PREFIX } from 'redux-persist';

import { restartApp } from '../device/thunks';
import { createFailure, SUCCESS } from '../results';
import { selectHasUnsavedChanges } from './slice';

/**
 * Writes every pending change now, and resolves to `SUCCESS` only once storage holds them all.
 * After a failure the changes stay in memory, and their write is retried every minute.
 */
export function flushUserData() {
  return async (dispatch, getState) => {
    const writes = [];
    dispatch({ type: FLUSH, result: (write) => writes.push(write) });
    await Promise.all(writes);
    return selectHasUnsavedChanges(getState()) ? createFailure('writeFailed') : SUCCESS;
  };
}

/** Removes only the stored values that could not be read, then restarts. */
export function eraseUnreadableData() {
  return async (dispatch, getState, { storage }) => {
    const { unreadableKeys } = getState().storageStatus;
    await Promise.allSettled(unreadableKeys.map((key) => storage.removeItem(KEY_PREFIX + key)));
    await dispatch(restartApp());
  };
}
