import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { choiceMade } from '../places/slice';
import { windowRemoved, windowSaved } from '../settings/windowsSlice';

/** The hour and the route that Plan and Route Detail show. Null selects the default. */
export const planSlice = createSlice({
  name: 'plan',
  initialState: { selectedStartMs: null, selectedRouteId: null },
  reducers: {
    selectionChanged(state, { payload: { routeId, startMs = state.selectedStartMs } }) {
      state.selectedRouteId = routeId;
      state.selectedStartMs = startMs;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(choiceMade, (state) => {
        state.selectedRouteId = null;
      })
      .addMatcher(isAnyOf(windowSaved, windowRemoved), (state) => {
        state.selectedStartMs = null;
      }),
  selectors: {
    selectSelectedStartMs: (state) => state.selectedStartMs,
    selectSelectedRouteId: (state) => state.selectedRouteId,
  },
});

export const { selectionChanged } = planSlice.actions;
export const { selectSelectedStartMs, selectSelectedRouteId } = planSlice.selectors;
