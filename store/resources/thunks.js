import pTimeout from 'p-timeout';

import { SECOND_MS } from '../../constants/time';
import { roundPosition } from '../../utils/geo';
import { deduplicateThunk } from '../deduplication';
import { selectCacheIndex } from './cacheIndexSlice';
import { readCacheEntry, writeCacheEntry } from './cacheStorage';
import { describeResource, findStoredKey, parseResource, RESOURCE_TYPES } from './resourceTypes';
import {
  resourceFailed,
  resourceReceived,
  resourceRequested,
  resourceRestored,
  resourcesPruned,
} from './slice';
import { selectIsOffline, syncClock } from '../device/slice';
import { selectIsPlanningBlocked } from '../entitlement/selectors';
import { cacheWriteSettled } from '../persistence/slice';
import { selectSpeedMpsByMode } from '../settings/selectors';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const CACHE_READ_TIMEOUT_MS = 3 * SECOND_MS;
const BIAS_DECIMAL_COUNT = 2;

function restoreResource(type, key) {
  return async (dispatch, getState, { storage }) => {
    if (getState().resources[type][key].data) return;
    const storedKey = findStoredKey(type, key, selectCacheIndex(getState())[type]);
    const data = await readCacheEntry(storage, type, storedKey);
    // During a slow read, a reply can arrive and can even be evicted again.
    const isDataMissing = getState().resources[type][key]?.data === null;
    if (data && isDataMissing) dispatch(resourceRestored({ type, key, data }));
  };
}

function storeResource({ type, key, data }) {
  return async (dispatch, getState, { storage }) => {
    dispatch(resourcesPruned({ type, retainedKeys: selectCacheIndex(getState())[type] }));
    try {
      await writeCacheEntry(storage, { type, key, data }, () => selectCacheIndex(getState()));
      dispatch(cacheWriteSettled({ hasFailed: false }));
    } catch {
      dispatch(cacheWriteSettled({ hasFailed: true }));
    }
  };
}

/** Shows the stored entry at once and replaces it with the reply. It never rejects. */
export function loadResource(type, place) {
  return (dispatch, getState) =>
    dispatch(fetchResource(type, describeResource(type, place, selectSpeedMpsByMode(getState()))));
}

function fetchResource(type, { params, key }) {
  return deduplicateThunk(`${type}:${key}`, async (dispatch, getState, { api }) => {
    if (selectIsPlanningBlocked(getState())) return;
    const isOffline = selectIsOffline(getState());
    dispatch(resourceRequested({ type, key, isOffline, requestedAtMs: Date.now() }));
    const restoration = dispatch(restoreResource(type, key));
    try {
      const reply = await pTimeout(RESOURCE_TYPES[type].fetchData(api, params), {
        milliseconds: REQUEST_TIMEOUT_MS,
      });
      const resource = { type, key, data: parseResource(type, reply) };
      dispatch(syncClock());
      dispatch(resourceReceived(resource));
      dispatch(storeResource(resource));
    } catch {
      await pTimeout(restoration, { milliseconds: CACHE_READ_TIMEOUT_MS, message: false });
      dispatch(resourceFailed({ type, key }));
    }
  });
}

/** Loads the routes and the grid of a place's `lastRequest`, in parallel and independently. */
export function loadPlanResources(place) {
  return async (dispatch) => {
    const types = Object.keys(RESOURCE_TYPES);
    await Promise.all(types.map((type) => dispatch(loadResource(type, place))));
  };
}

/**
 * Resolves to the matching places, or to null on failure. An empty `query` lists covered regions.
 * Places near the optional `position` come first; it is sent rounded to about 1 km.
 */
export function searchPlaces(query, position) {
  return async (dispatch, getState, { api, log }) => {
    const bias = position && { biasPosition: roundPosition(position, BIAS_DECIMAL_COUNT) };
    try {
      const reply = await pTimeout(api.searchPlace({ q: query, ...bias }), {
        milliseconds: REQUEST_TIMEOUT_MS,
      });
      return reply.places;
    } catch (error) {
      log.reportError('searchPlaces', error);
      return null;
    }
  };
}
