import { createSlice } from '@reduxjs/toolkit';

import { RESOURCE_TYPES } from './resourceTypes';
import { connectivityChanged } from '../device/slice';
import { selectSpeedMpsByMode } from '../settings/selectors';

/** @type {import('../../domain/types').ResourceEntry} */
const INITIAL_ENTRY = {
  data: null,
  status: 'loading',
  isFetching: true,
  failureCause: null,
  lastRequest: null,
  dataSequenceNumber: 0,
};

/** An earlier request that settles leaves the entry waiting for its last one. */
function settleRequest(entry, { sequenceNumber, failureCause }) {
  if (sequenceNumber !== entry.lastRequest.sequenceNumber) return;
  const status = entry.data ? 'ready' : 'failed';
  Object.assign(entry, { status, isFetching: false, failureCause });
}

/** The resources in memory, by type and cache key. */
export const resourcesSlice = createSlice({
  name: 'resources',
  initialState: { routeSets: {}, aqiGrids: {} },
  reducers: {
    resourceRequested(state, { payload: { type, key, request, isOffline } }) {
      const entry = state[type][key] ?? INITIAL_ENTRY;
      const failureCause = isOffline ? 'offline' : entry.failureCause;
      state[type][key] = { ...entry, isFetching: true, failureCause, lastRequest: request };
    },
    resourceRestored(state, { payload: { type, key, data } }) {
      Object.assign(state[type][key], { data, status: 'ready' });
    },
    resourceReceived(state, { payload: { type, key, data, sequenceNumber } }) {
      const entry = state[type][key];
      if (!entry || sequenceNumber < entry.dataSequenceNumber) return;
      Object.assign(entry, { data, status: 'ready', dataSequenceNumber: sequenceNumber });
      settleRequest(entry, { sequenceNumber, failureCause: null });
    },
    resourceFailed(state, { payload: { type, key, ...failure } }) {
      if (state[type][key]) settleRequest(state[type][key], failure);
    },
    resourcesEvicted(state, { payload: { type, keys } }) {
      for (const key of keys) delete state[type][key];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(connectivityChanged, (state, { payload: isConnected }) => {
      if (isConnected) return;
      for (const entry of listEntries(state)) entry.failureCause = 'offline';
    }),
  selectors: {
    selectIsAnyResourceFetching: (state) => listEntries(state).some(({ isFetching }) => isFetching),
  },
});

function listEntries(state) {
  return Object.values(state).flatMap((entriesByKey) => Object.values(entriesByKey));
}

export const {
  resourceRequested,
  resourceRestored,
  resourceReceived,
  resourceFailed,
  resourcesEvicted,
} = resourcesSlice.actions;
export const { selectIsAnyResourceFetching } = resourcesSlice.selectors;

/** The callable's parameters for a place's `lastRequest` at the user's pace. */
export function selectResourceParams(state, type, place) {
  return RESOURCE_TYPES[type].createParams(place, place.lastRequest, selectSpeedMpsByMode(state));
}

export function selectResourceKey(state, type, place) {
  return RESOURCE_TYPES[type].getKey(selectResourceParams(state, type, place));
}

export function selectEntryByKey(state, type, key) {
  return state.resources[type][key] ?? INITIAL_ENTRY;
}

export function selectRouteSetEntry(state, place) {
  return selectEntryByKey(state, 'routeSets', selectResourceKey(state, 'routeSets', place));
}

export function selectAqiGridEntry(state, place) {
  return selectEntryByKey(state, 'aqiGrids', selectResourceKey(state, 'aqiGrids', place));
}

/** True when a place's `lastRequest` has routes, or air data alone outside route coverage. */
export function selectHasPlanLoaded(state, place) {
  const routeSet = selectRouteSetEntry(state, place).data;
  if (routeSet?.notFound?.reason === 'no-coverage') {
    return selectAqiGridEntry(state, place).data !== null;
  }
  return routeSet !== null && routeSet.routes.length > 0;
}
