import { createSlice } from '@reduxjs/toolkit';

import { hasExpired } from '../../domain/scheduledRoutes';
import { clockTicked } from '../device/slice';

function findItem(state, scheduledRouteId) {
  return state.items.find(({ id }) => id === scheduledRouteId);
}

/**
 * Beyond the spec's fields, an item has `title`, `place` (name, position and
 * `lastRequest`) and `route`, which becomes null when the item is no longer pending.
 */
export const scheduledRoutesSlice = createSlice({
  name: 'scheduledRoutes',
  initialState: { items: [] },
  reducers: {
    routeScheduled(state, { payload: scheduledRoute }) {
      state.items.push(scheduledRoute);
    },
    scheduledRouteChanged(state, { payload: { id, ...changes } }) {
      const item = findItem(state, id);
      if (item) Object.assign(item, changes);
    },
    scheduledRouteDeleted(state, { payload: scheduledRouteId }) {
      state.items = state.items.filter(({ id }) => id !== scheduledRouteId);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(clockTicked, (state, { payload: nowMs }) => {
      for (const item of state.items) {
        if (hasExpired(item, nowMs)) Object.assign(item, { status: 'expired', route: null });
      }
    }),
  selectors: {
    selectScheduledRoutes: (state) => state.items,
    selectScheduledRouteById: (state, scheduledRouteId) =>
      findItem(state, scheduledRouteId) ?? null,
  },
});

export const { routeScheduled, scheduledRouteChanged, scheduledRouteDeleted } =
  scheduledRoutesSlice.actions;
export const { selectScheduledRoutes, selectScheduledRouteById } = scheduledRoutesSlice.selectors;
