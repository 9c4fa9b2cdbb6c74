// A resource is one cached callable reply: a route set or an AQI grid.
import { cachedAqiGridSchema, cachedRouteSetSchema } from './cacheSchemas';
import {
  aqiGridReplySchema,
  notFoundReplySchema,
  parseReply,
  routesReplySchema,
} from './replySchemas';
import { clampGridTimes, getGridDefect, getPastHourCount } from '../../domain/aqiGrid';
import { createAqiGridParams, createRouteParams } from '../../domain/routeRequest';
import { toIsoString } from '../../utils/time';

/** A `not-found` error is an answer, and so becomes a reply without routes. */
async function callGetRoutes(api, params) {
  try {
    return { ...parseReply(routesReplySchema, await api.getRoutes(params)), notFound: null };
  } catch (error) {
    if (error.code !== 'functions/not-found' || !error.details) throw error;
    return {
      routes: [],
      directRoute: null,
      notFound: parseReply(notFoundReplySchema, error.details),
    };
  }
}

async function fetchRouteSet(api, params) {
  const reply = await callGetRoutes(api, params);
  const fetchedAt = toIsoString(Date.now());
  return { ...reply, routes: reply.routes.map((route) => ({ ...route, fetchedAt })), fetchedAt };
}

async function fetchAqiGrid(api, params) {
  const grid = parseReply(aqiGridReplySchema, await api.getAqiGrid(params));
  const nowMs = Date.now();
  return { ...clampGridTimes(grid, nowMs), receivedAt: toIsoString(nowMs) };
}

/**
 * Every request at a position shares its one grid, so the radius never shrinks while the app runs:
 * a short plan must not take the samples away from a long scheduled route.
 */
function extendGridParams(params, { previousParams, occurrences, nowMs }) {
  const radiusM = Math.max(params.radiusM, previousParams?.radiusM ?? 0);
  const pastHourCount = getPastHourCount(occurrences, nowMs);
  return { ...params, radiusM, ...(pastHourCount !== null && { pastHourCount }) };
}

/**
 * - `createParams` gives what a place needs, and `extendParams` what is then requested.
 * - `getDefect` describes why a valid reply must not replace `heldData`, or returns null.
 */
export const RESOURCE_TYPES = {
  routeSets: {
    createParams: createRouteParams,
    getKey: (params) => JSON.stringify(params),
    extendParams: (params) => params,
    fetchData: fetchRouteSet,
    getDefect: () => null,
    cacheSchema: cachedRouteSetSchema,
  },
  aqiGrids: {
    createParams: createAqiGridParams,
    getKey: ({ lat, lon }) => JSON.stringify({ lat, lon }),
    extendParams: extendGridParams,
    fetchData: fetchAqiGrid,
    getDefect: (grid, heldGrid) => getGridDefect({ grid, heldGrid, nowMs: Date.now() }),
    cacheSchema: cachedAqiGridSchema,
  },
};
