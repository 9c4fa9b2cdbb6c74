import { createSlice } from '@reduxjs/toolkit';

import { describeResource } from './resourceTypes';
import { connectivityChanged } from '../device/slice';
import { selectSpeedMpsByMode } from '../settings/selectors';

/** `isUnreachable` is true when the device went offline or a request failed since the last reply. */
const INITIAL_ENTRY = { data: null, isFetching: true, isUnreachable: false, requestedAtMs: null };

/** The resources in memory, by type and cache key. */
export const resourcesSlice = createSlice({
  name: 'resources',
  initialState: { routeSets: {}, aqiGrids: {} },
  reducers: {
    resourceRequested(state, { payload: { type, key, isOffline, requestedAtMs } }) {
      const { data, isUnreachable } = state[type][key] ?? INITIAL_ENTRY;
      state[type][key] = {
        data,
        isFetching: true,
        isUnreachable: isUnreachable || isOffline,
        requestedAtMs,
      };
    },
    resourceRestored(state, { payload: { type, key, data } }) {
      state[type][key].data = data;
    },
    resourceReceived(state, { payload: { type, key, data } }) {
      Object.assign(state[type][key], { data, isFetching: false, isUnreachable: false });
    },
    resourceFailed(state, { payload: { type, key } }) {
      Object.assign(state[type][key], { isFetching: false, isUnreachable: true });
    },
    resourcesPruned(state, { payload: { type, retainedKeys } }) {
      for (const [key, entry] of Object.entries(state[type])) {
        if (entry.data && !entry.isFetching && !retainedKeys.includes(key)) delete state[type][key];
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(connectivityChanged, (state, { payload: isConnected }) => {
      if (isConnected) return;
      for (const entry of Object.values(state.aqiGrids)) entry.isUnreachable = true;
    }),
});

export const {
  resourceRequested,
  resourceRestored,
  resourceReceived,
  resourceFailed,
  resourcesPruned,
} = resourcesSlice.actions;

function selectEntry(state, type, place) {
  const { key } = describeResource(type, place, selectSpeedMpsByMode(state));
  return state.resources[type][key] ?? INITIAL_ENTRY;
}

export const selectRouteSetEntry = (state, place) => selectEntry(state, 'routeSets', place);
export const selectAqiGridEntry = (state, place) => selectEntry(state, 'aqiGrids', place);

/** True when a place's `lastRequest` has routes, or air data alone outside route coverage. */
export function selectHasPlanLoaded(state, place) {
  const routeSet = selectRouteSetEntry(state, place).data;
  if (routeSet?.notFound?.reason === 'no-coverage') {
    return selectAqiGridEntry(state, place).data !== null;
  }
  return routeSet !== null && routeSet.routes.length > 0;
}
