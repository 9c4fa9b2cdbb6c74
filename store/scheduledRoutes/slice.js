import { createSlice } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';

import { hasExpired, isPending, MAX_PENDING_COUNT } from '../../domain/scheduledRoutes';

/** Android cannot read a stored value over 2 MB, so the oldest finished items lose their `route`. */
function removeExcessRoutes(items, nowMs) {
  const isUnfinished = (item) => isPending(item) && !hasExpired(item, nowMs);
  const itemsByPriority = orderBy(items, [isUnfinished, 'startAt'], ['desc', 'desc']);
  for (const item of itemsByPriority.slice(MAX_PENDING_COUNT)) item.route = null;
}

/**
 * Beyond the spec's fields, an item has `title`, `place` (name, position and `lastRequest`) and
 * `route`, which can be null in a finished item. The selectors derive the status 'expired'.
 */
export const scheduledRoutesSlice = createSlice({
  name: 'scheduledRoutes',
  initialState: { items: [] },
  reducers: {
    /** Adds `item`, or replaces the item with its id. */
    routeScheduled(state, { payload: { item, nowMs } }) {
      state.items = [...state.items.filter(({ id }) => id !== item.id), item];
      removeExcessRoutes(state.items, nowMs);
    },
    scheduledRouteChanged(state, { payload: { id, ...changes } }) {
      const item = state.items.find((other) => other.id === id);
      if (item) Object.assign(item, changes);
    },
    scheduledRouteDeleted(state, { payload: scheduledRouteId }) {
      state.items = state.items.filter(({ id }) => id !== scheduledRouteId);
    },
  },
  selectors: { selectScheduledRoutes: (state) => state.items },
});

export const { routeScheduled, scheduledRouteChanged, scheduledRouteDeleted } =
  scheduledRoutesSlice.actions;
export const { selectScheduledRoutes } = scheduledRoutesSlice.selectors;
