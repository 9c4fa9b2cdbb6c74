import { createSlice } from '@reduxjs/toolkit';

import { placeDeleted } from '../places/slice';

/** One `DailySummary` per current place. Today reads only its times, and derives all the rest. */
export const summariesSlice = createSlice({
  name: 'summaries',
  initialState: { items: [] },
  reducers: {
    summariesStored(state, { payload: summaries }) {
      state.items = summaries;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(placeDeleted, (state, { payload: { placeId } }) => {
      state.items = state.items.filter((summary) => summary.placeId !== placeId);
    }),
  selectors: { selectSummaries: (state) => state.items },
});

export const { summariesStored } = summariesSlice.actions;
export const { selectSummaries } = summariesSlice.selectors;
