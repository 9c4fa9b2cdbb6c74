import { createSlice } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';

import { resourceReceived, resourceRequested, resourceRestored, resourcesEvicted } from './slice';

function moveToFront(state, { payload: { type, key } }) {
  state[type] = uniq([key, ...state[type]]);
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
      .addCase(resourceRestored, moveToFront)
      .addCase(resourceReceived, moveToFront)
      .addCase(resourcesEvicted, (state, { payload: { type, keys } }) => {
        state[type] = difference(state[type], keys);
      }),
  selectors: { selectCacheIndex: (state) => state },
});

export const { selectCacheIndex } = cacheIndexSlice.selectors;
