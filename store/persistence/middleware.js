import { isAnyOf } from '@reduxjs/toolkit';
import noop from 'lodash/noop';
import { FLUSH, PAUSE, REHYDRATE } from 'redux-persist';

import { clockTicked } from '../device/slice';
import {
  routeScheduled,
  scheduledRouteChanged,
  scheduledRouteDeleted,
} from '../scheduledRoutes/slice';

const isScheduleChange = isAnyOf(routeScheduled, scheduledRouteChanged, scheduledRouteDeleted);

/**
 * - Stops all writes after a failed read, which redux-persist would otherwise follow by storing
 *   the initial state.
 * - Retries failed writes on every clock tick and flush.
 * - Writes a schedule change at once. It can happen as the maps app opens, and Android suspends
 *   redux-persist's write timer in the background.
 */
export function createPersistenceMiddleware(userDataStorage) {
  return () => (next) => (action) => {
    if (action.type === REHYDRATE && action.err) next({ type: PAUSE });
    if (clockTicked.match(action)) userDataStorage.retryFailedWrites();
    if (action.type === FLUSH) action.result(userDataStorage.retryFailedWrites());
    const result = next(action);
    if (isScheduleChange(action)) next({ type: FLUSH, result: noop });
    return result;
  };
}
