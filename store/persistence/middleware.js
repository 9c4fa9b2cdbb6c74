import noop from 'lodash/noop';
import { FLUSH } from 'redux-persist';

import { selectCanWriteUserData } from './slice';
import { clockTicked } from '../device/slice';

/**
 * - Holds back writes after a failed read, which redux-persist follows by storing the state.
 * - Retries failed writes on every clock tick and flush.
 * - Writes a schedule change at once. It can happen as the maps app opens, and Android suspends
 *   redux-persist's write timer in the background.
 */
export function createPersistenceMiddleware(userDataStorage) {
  return ({ getState }) =>
    (next) =>
    (action) => {
      if (clockTicked.match(action)) userDataStorage.writePendingValues();
      if (action.type === FLUSH) action.result(userDataStorage.writePendingValues());
      const previousItems = getState().scheduledRoutes.items;
      const result = next(action);
      userDataStorage.setIsWritable(selectCanWriteUserData(getState()));
      if (getState().scheduledRoutes.items !== previousItems) next({ type: FLUSH, result: noop });
      return result;
    };
}
