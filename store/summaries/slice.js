import { createSlice } from '@reduxjs/toolkit';
import unionBy from 'lodash/unionBy';

import { placeDeleted } from '../places/slice';

/** `statusByPlaceId` is 'loading' or 'failed' for a place whose last update has not succeeded. */
export const summariesSlice = createSlice({
  name: 'summaries',
  initialState: { items: [], lastRefreshedAt: null, statusByPlaceId: {} },
  reducers: {
    summaryRequested(state, { payload: placeId }) {
      state.statusByPlaceId[placeId] = 'loading';
    },
    summaryFailed(state, { payload: placeId }) {
      state.statusByPlaceId[placeId] = 'failed';
    },
    summaryUpdated(state, { payload: { summary, updatedAt } }) {
      const unexpiredItems = state.items.filter(({ windowEnd }) => windowEnd > updatedAt);
      state.items = unionBy([summary], unexpiredItems, 'placeId');
      if (summary.isCached) {
        state.statusByPlaceId[summary.placeId] = 'failed';
      } else {
        state.lastRefreshedAt = updatedAt;
        delete state.statusByPlaceId[summary.placeId];
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(placeDeleted, (state, { payload: { placeId } }) => {
      state.items = state.items.filter((summary) => summary.placeId !== placeId);
    }),
  selectors: {
    selectSummaries: (state) => state.items,
    selectLastRefreshedAt: (state) => state.lastRefreshedAt,
    selectSummaryStatuses: (state) => state.statusByPlaceId,
  },
});

export const { summaryRequested, summaryFailed, summaryUpdated } = summariesSlice.actions;
export const { selectSummaries, selectLastRefreshedAt, selectSummaryStatuses } =
  summariesSlice.selectors;
