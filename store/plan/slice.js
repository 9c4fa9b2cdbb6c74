import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { placeDeactivated, placeDeleted, placeRenamed } from '../places/slice';
import { windowRemoved, windowSaved } from '../settings/windowsSlice';

/**
 * `pendingChoice` is `{ candidate, isReplacement }`: a place and request that Plan shows but that
 * has not loaded yet, and so has not used up an active place. A null selection means the default.
 */
export const planSlice = createSlice({
  name: 'plan',
  initialState: { pendingChoice: null, selectedStartMs: null, selectedRouteId: null },
  reducers: {
    choiceMade(state, { payload: choice }) {
      state.pendingChoice = choice;
      state.selectedRouteId = null;
    },
    choiceSettled(state) {
      state.pendingChoice = null;
    },
    selectionChanged(state, { payload: { routeId, startMs = state.selectedStartMs } }) {
      state.selectedRouteId = routeId;
      state.selectedStartMs = startMs;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(placeRenamed, ({ pendingChoice }, { payload: { placeId, name } }) => {
        if (pendingChoice?.candidate.id === placeId) pendingChoice.candidate.name = name;
      })
      .addMatcher(isAnyOf(placeDeactivated, placeDeleted), (state, { payload: { placeId } }) => {
        if (state.pendingChoice?.candidate.id === placeId) state.pendingChoice = null;
      })
      .addMatcher(isAnyOf(windowSaved, windowRemoved), (state) => {
        state.selectedStartMs = null;
      }),
  selectors: {
    selectPendingChoice: (state) => state.pendingChoice,
    selectSelectedStartMs: (state) => state.selectedStartMs,
    selectSelectedRouteId: (state) => state.selectedRouteId,
  },
});

export const { choiceMade, choiceSettled, selectionChanged } = planSlice.actions;
export const { selectPendingChoice, selectSelectedStartMs, selectSelectedRouteId } =
  planSlice.selectors;
