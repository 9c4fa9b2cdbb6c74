import { KEY_PREFIX } from 'redux-persist';

import { restartApp } from '../device/thunks';

/** Removes only the stored values that could not be read, then restarts. */
export function eraseUnreadableData() {
  return async (dispatch, getState, { storage }) => {
    const { unreadableKeys } = getState().storageStatus;
    await Promise.allSettled(unreadableKeys.map((key) => storage.removeItem(KEY_PREFIX + key)));
    await dispatch(restartApp());
  };
}
