import compact from 'lodash/compact';
import difference from 'lodash/difference';
import mapValues from 'lodash/mapValues';
import uniq from 'lodash/uniq';

import { selectCacheIndex } from './cacheIndexSlice';
import { RESOURCE_TYPES } from './resourceTypes';
import { selectEntryByKey, selectResourceKey, selectResourceParams } from './slice';
import { selectWatchedPlaces } from './watchedPlacesSlice';
import { selectNowMs } from '../device/slice';
import { selectCurrentPlaces } from '../places/selectors';
import { selectPlanPlace } from '../plan/selectors';
import { selectReminderPlaces } from '../scheduledRoutes/selectors';
import { selectWindowOccurrences } from '../settings/selectors';

const MAX_ENTRY_COUNT = 20;

/** The cache `key` of a place's resource, and the `params` with which it would be requested now. */
export function selectNextRequest(state, type, place) {
  const { getKey, extendParams } = RESOURCE_TYPES[type];
  const requiredParams = selectResourceParams(state, type, place);
  const key = getKey(requiredParams);
  const params = extendParams(requiredParams, {
    previousParams: selectEntryByKey(state, type, key).lastRequest?.params,
    occurrences: selectWindowOccurrences(state),
    nowMs: selectNowMs(state),
  });
  return { key, params };
}

/** The place of Plan and that of each open Route Detail. */
export function selectOpenPlaces(state) {
  return compact([selectPlanPlace(state), ...selectWatchedPlaces(state)]);
}

/** Per resource type, the keys that are evicted last because a place in use needs them. */
export function selectPinnedKeys(state) {
  const places = [
    ...selectCurrentPlaces(state),
    ...selectOpenPlaces(state),
    ...selectReminderPlaces(state),
  ];
  return mapValues(RESOURCE_TYPES, (_, type) =>
    uniq(places.map((place) => selectResourceKey(state, type, place))),
  );
}

/** Per resource type, the keys that storage keeps. Pinned keys survive the loss of the index. */
export function selectRetainedKeys(state) {
  const cacheIndex = selectCacheIndex(state);
  return mapValues(selectPinnedKeys(state), (keys, type) => [...keys, ...cacheIndex[type]]);
}

/** The least recently used keys of `type` that exceed the limit and are not pinned. */
export function selectExcessKeys(state, type) {
  const pinnedKeys = selectPinnedKeys(state)[type];
  const unpinnedKeys = difference(selectCacheIndex(state)[type], pinnedKeys);
  // The newest entry always stays: its place may be about to be activated.
  return unpinnedKeys.slice(Math.max(1, MAX_ENTRY_COUNT - pinnedKeys.length));
}
