import { FLUSH } from 'redux-persist';

import { restartApp } from '../device/thunks';
import { createFailure, SUCCESS } from '../results';
import { selectHasUnsavedChanges, unreadableDataDiscarded } from './slice';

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

/** Replaces the stored data with the part of it that opened, then restarts. */
export function eraseUnreadableData() {
  return async (dispatch) => {
    dispatch(unreadableDataDiscarded());
    const { status } = await dispatch(flushUserData());
    // If storage refuses the write, a restart would only find the same data again.
    if (status === 'success') await dispatch(restartApp());
  };
}
