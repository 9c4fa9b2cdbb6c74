// A resource is one cached callable reply: a route set or an AQI grid.
import * as v from 'valibot';

import { aqiGridReplySchema } from './replySchemas';
import { routeSetSchema } from './schemas';
import { createAqiGridParams, createRouteParams } from '../../domain/routeRequest';
import { toIsoString } from '../../utils/time';

// In both fetch functions, `fetchedAt` is when the device received the reply.
async function fetchRouteSet(api, params) {
  try {
    const { routes, directRoute } = await api.getRoutes(params);
    const fetchedAt = toIsoString(Date.now());
    return {
      routes: routes.map((route) => ({ ...route, fetchedAt })),
      directRoute,
      notFound: null,
    };
  } catch (error) {
    if (error.code !== 'functions/not-found' || !error.details) throw error;
    return { routes: [], notFound: error.details };
  }
}

async function fetchAqiGrid(api, params) {
  const grid = await api.getAqiGrid(params);
  return { ...grid, fetchedAt: toIsoString(Date.now()) };
}

/** A grid can stand in for a request around the same centre that is no larger. */
function canSubstituteGrid(storedParams, { lat, lon, radiusM }) {
  return storedParams.lat === lat && storedParams.lon === lon && storedParams.radiusM >= radiusM;
}

export const RESOURCE_TYPES = {
  routeSets: {
    createParams: createRouteParams,
    fetchData: fetchRouteSet,
    schema: routeSetSchema,
    canSubstitute: () => false,
    maxEntryCount: 20,
  },
  aqiGrids: {
    createParams: createAqiGridParams,
    fetchData: fetchAqiGrid,
    schema: aqiGridReplySchema,
    canSubstitute: canSubstituteGrid,
    maxEntryCount: 12,
  },
};

/** Returns the callable's parameters for a place's `lastRequest`, and their cache key. */
export function describeResource(type, place, speedMpsByMode) {
  const params = RESOURCE_TYPES[type].createParams(place, place.lastRequest, speedMpsByMode);
  return { params, key: JSON.stringify(params) };
}

/** Returns `key`, or the first of `storedKeys` that can stand in for it when it is not stored. */
export function findStoredKey(type, key, storedKeys) {
  if (storedKeys.includes(key)) return key;
  const { canSubstitute } = RESOURCE_TYPES[type];
  return storedKeys.find((other) => canSubstitute(JSON.parse(other), JSON.parse(key))) ?? key;
}

/** Validates a reply or a cache entry. Freezing it stops Immer from traversing its large arrays. */
export function parseResource(type, value) {
  return Object.freeze(v.parse(RESOURCE_TYPES[type].schema, value));
}
