import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { unreadableKeys: [], hasUnsavedChanges: false, hasCacheWriteFailed: false },
  reducers: {
    writeStatusChanged(state, { payload: hasUnsavedChanges }) {
      state.hasUnsavedChanges = hasUnsavedChanges;
    },
    cacheWriteSettled(state, { payload: { hasFailed } }) {
      state.hasCacheWriteFailed = hasFailed;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(REHYDRATE, (state, { key, err }) => {
      if (err) state.unreadableKeys.push(key);
    }),
  selectors: {
    selectHasReadFailed: (state) => state.unreadableKeys.length > 0,
    selectHasUnsavedChanges: (state) => state.hasUnsavedChanges,
    selectHasCacheWriteFailed: (state) => state.hasCacheWriteFailed,
  },
});

export const { writeStatusChanged, cacheWriteSettled } = storageStatusSlice.actions;
export const { selectHasReadFailed, selectHasUnsavedChanges, selectHasCacheWriteFailed } =
  storageStatusSlice.selectors;
