import { createSlice } from '@reduxjs/toolkit';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { hasReadFailed: false, hasUnsavedChanges: false, hasCacheWriteFailed: false },
  reducers: {
    readFailed(state) {
      state.hasReadFailed = true;
    },
    unreadableDataDiscarded(state) {
      state.hasReadFailed = false;
    },
    writeStatusChanged(state, { payload: hasUnsavedChanges }) {
      state.hasUnsavedChanges = hasUnsavedChanges;
    },
    cacheWriteSettled(state, { payload: { hasFailed } }) {
      state.hasCacheWriteFailed = hasFailed;
    },
  },
  selectors: {
    selectHasReadFailed: (state) => state.hasReadFailed,
    selectHasUnsavedChanges: (state) => state.hasUnsavedChanges,
    selectHasCacheWriteFailed: (state) => state.hasCacheWriteFailed,
  },
});

export const { readFailed, unreadableDataDiscarded, writeStatusChanged, cacheWriteSettled } =
  storageStatusSlice.actions;
export const { selectHasReadFailed, selectHasUnsavedChanges, selectHasCacheWriteFailed } =
  storageStatusSlice.selectors;

/** False until the places are known, and after a failed read, whose data a write would replace. */
export function selectCanWriteUserData(state) {
  return state._persist.rehydrated && !selectHasReadFailed(state);
}
