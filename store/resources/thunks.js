import inRange from 'lodash/inRange';
import pTimeout from 'p-timeout';

import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { toIsoString } from '../../utils/time';
import { deduplicateThunk } from '../deduplication';
import { pruneCache, readCacheEntry, writeCacheEntry } from './cacheStorage';
import { RESOURCE_TYPES } from './resourceTypes';
import {
  selectExcessKeys,
  selectNextRequest,
  selectPinnedKeys,
  selectRetainedKeys,
} from './selectors';
import {
  resourceFailed,
  resourceReceived,
  resourceRequested,
  resourceRestored,
  resourcesEvicted,
  selectEntryByKey,
} from './slice';
import { selectIsOffline, selectNowMs, syncClock } from '../device/slice';
import { selectIsPlanningBlocked } from '../entitlement/selectors';
import { cacheWriteSettled } from '../persistence/slice';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const CACHE_READ_TIMEOUT_MS = 3 * SECOND_MS;

/** Runs `sendRequest(api)`, and resolves to `{ data, failureCause }`, of which one is null. */
export function callApi(operationName, sendRequest) {
  return async (dispatch, getState, { api, log }) => {
    const wasOffline = selectIsOffline(getState());
    try {
      const data = await pTimeout(sendRequest(api), { milliseconds: REQUEST_TIMEOUT_MS });
      return { data, failureCause: null };
    } catch (error) {
      log.reportError(operationName, error);
      // The Firebase client gives a lost connection and a server crash the same error code.
      const isOffline = wasOffline || selectIsOffline(getState());
      return { data: null, failureCause: isOffline ? 'offline' : 'server' };
    }
  };
}

function restoreResource(type, key) {
  return async (dispatch, getState, { storage, log }) => {
    // During a slow read, a reply can arrive and can even be evicted again.
    const isDataMissing = () => getState().resources[type][key]?.data === null;
    if (!isDataMissing()) return;
    const data = await readCacheEntry(storage, type, key).catch((error) =>
      log.reportError('readCacheEntry', error),
    );
    if (!data || !isDataMissing()) return;
    dispatch(resourceRestored({ type, key, data: Object.freeze(data) }));
  };
}

/** The write precedes the pruning, so that it is queued before a background task's final flush. */
function storeResource(resource) {
  return async (dispatch, getState, { storage, log }) => {
    const { type } = resource;
    dispatch(resourcesEvicted({ type, keys: selectExcessKeys(getState(), type) }));
    try {
      await writeCacheEntry(storage, resource).catch(async (error) => {
        log.reportError('writeCacheEntry', error);
        await pruneCache(storage, () => selectPinnedKeys(getState()));
        await writeCacheEntry(storage, resource);
      });
      await pruneCache(storage, () => selectRetainedKeys(getState()));
      dispatch(cacheWriteSettled({ hasFailed: false }));
    } catch (error) {
      log.reportError('storeResource', error);
      dispatch(cacheWriteSettled({ hasFailed: true }));
    }
  };
}

function fetchResource(type, { key, params }) {
  return deduplicateThunk(`${type}:${JSON.stringify(params)}`, async (dispatch, getState) => {
    const { fetchData, getDefect } = RESOURCE_TYPES[type];
    const getEntry = () => selectEntryByKey(getState(), type, key);
    const sequenceNumber = (getEntry().lastRequest?.sequenceNumber ?? 0) + 1;
    const request = { params, sequenceNumber, sentAt: toIsoString(Date.now()) };
    dispatch(resourceRequested({ type, key, request, isOffline: selectIsOffline(getState()) }));
    const restoration = dispatch(restoreResource(type, key));

    async function fetchUsableData(api) {
      const data = await fetchData(api, params);
      const defect = getDefect(data, getEntry().data);
      if (defect) throw new Error(defect);
      // Freezing stops Immer from traversing the large arrays.
      return Object.freeze(data);
    }

    const { data, failureCause } = await dispatch(callApi('fetchResource', fetchUsableData));
    // A tick recomputes every view, so ten places' replies must not cause one each.
    if (!inRange(Date.now() - selectNowMs(getState()), MINUTE_MS)) dispatch(syncClock());
    if (failureCause) {
      await pTimeout(restoration, { milliseconds: CACHE_READ_TIMEOUT_MS, message: false });
      dispatch(resourceFailed({ type, key, sequenceNumber, failureCause }));
      return;
    }
    dispatch(resourceReceived({ type, key, sequenceNumber, data }));
    if (getEntry().data === data) dispatch(storeResource({ type, key, data }));
  });
}

/** Shows the stored entry at once and replaces it with the reply. A failure is kept in the entry. */
export function loadResource(type, place) {
  return async (dispatch, getState) => {
    if (selectIsPlanningBlocked(getState())) return;
    await dispatch(fetchResource(type, selectNextRequest(getState(), type, place)));
  };
}

/** Loads the routes and the grid of a place's `lastRequest`, in parallel and independently. */
export function loadPlanResources(place) {
  return async (dispatch) => {
    const types = Object.keys(RESOURCE_TYPES);
    await Promise.all(types.map((type) => dispatch(loadResource(type, place))));
  };
}
