import { PAUSE, REHYDRATE } from 'redux-persist';

import { clockTicked } from '../device/slice';

/**
 * Stops all writes after a failed read, which redux-persist would otherwise follow by storing the
 * initial state, and retries failed writes on every clock tick.
 */
export function createPersistenceMiddleware(userDataStorage) {
  return () => (next) => (action) => {
    if (action.type === REHYDRATE && action.err) next({ type: PAUSE });
    if (clockTicked.match(action)) userDataStorage.retryFailedWrites();
    return next(action);
  };
}
