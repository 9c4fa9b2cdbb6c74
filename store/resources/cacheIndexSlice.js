import { createSlice } from '@reduxjs/toolkit';
import uniq from 'lodash/uniq';

import { RESOURCE_TYPES } from './resourceTypes';
import { resourceReceived, resourceRequested } from './slice';

function moveToFront(state, { payload: { type, key } }) {
  state[type] = uniq([key, ...state[type]]).slice(0, RESOURCE_TYPES[type].maxEntryCount);
}

/** Per resource type, the keys that have data, most recently used first. */
export const cacheIndexSlice = createSlice({
  name: 'cacheIndex',
  initialState: { routeSets: [], aqiGrids: [] },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(resourceRequested, (state, action) => {
        const { type, key } = action.payload;
        if (state[type].includes(key)) moveToFront(state, action);
      })
      .addCase(resourceReceived, moveToFront),
  selectors: { selectCacheIndex: (state) => state },
});

export const { selectCacheIndex } = cacheIndexSlice.selectors;
