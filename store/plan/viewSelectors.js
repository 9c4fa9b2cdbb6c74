// Every selector here takes a query: `{ place, startMs, routeId, storedRoute? }`. `storedRoute` is
// Route Detail's copy of its route, which is shown even if the server no longer returns it.
import { createSelector } from '@reduxjs/toolkit';

import { getTargetFit } from '../../domain/aqi';
import { createPositionAqiSeries, getEstimate } from '../../domain/aqiSeries';
import { getFreshness } from '../../domain/dataState';
import { estimateHours, findHour, getVisibleHours, listHours } from '../../domain/hours';
import { createCandidates, limitCandidates, rankCandidates } from '../../domain/routeCandidates';
import { createLruSelector, createStructuredLruSelector } from '../createLruSelector';
import { selectNowMs } from '../device/slice';
import { selectTier } from '../entitlement/selectors';
import { selectAqiGridEntry, selectRouteSetEntry } from '../resources/slice';
import { selectTargetAqi, selectWindowOccurrences } from '../settings/selectors';

const selectPlace = (state, query) => query.place;
const selectStoredRoute = (state, query) => query.storedRoute;
const selectStartMs = (state, query) => Math.max(query.startMs, selectNowMs(state));
const selectRouteEntry = (state, query) => selectRouteSetEntry(state, query.place);
const selectGridEntry = (state, query) => selectAqiGridEntry(state, query.place);
const selectRouteSet = (state, query) => selectRouteEntry(state, query).data;
const selectGrid = (state, query) => selectGridEntry(state, query).data;

/** @returns {'ready' | 'loading' | 'failed'} */
function getEntryStatus({ data, isFetching }) {
  if (data) return 'ready';
  return isFetching ? 'loading' : 'failed';
}

function describeFreshness(estimate, { data: grid, isFetching, isUnreachable }, nowMs) {
  const fetchedAt = grid?.fetchedAt ?? null;
  return {
    ...getFreshness({ estimate, fetchedAt, isCached: isUnreachable, nowMs }),
    isUpdating: isFetching,
    attribution: grid?.attribution ?? null,
  };
}

const selectServerCandidates = createSelector([selectRouteSet, selectGrid], (routeSet, grid) =>
  createCandidates(routeSet?.routes ?? [], grid),
);

const selectAllowedCandidates = createSelector(
  [selectServerCandidates, (state, query) => query.place.lastRequest, selectTier],
  (candidates, request, tier) => limitCandidates({ candidates, request, tier }),
);

const selectCandidates = createSelector(
  [selectAllowedCandidates, selectStoredRoute, selectGrid],
  (candidates, storedRoute, grid) => {
    const isMissing = storedRoute && !candidates.some(({ id }) => id === storedRoute.id);
    return isMissing ? [...candidates, ...createCandidates([storedRoute], grid)] : candidates;
  },
);

const selectPlaceAqiSeries = createSelector([selectPlace, selectGrid], createPositionAqiSeries);

const selectRankedRoutes = createStructuredLruSelector(
  {
    candidates: selectCandidates,
    request: (state, query) => query.place.lastRequest,
    startMs: selectStartMs,
    occurrences: selectWindowOccurrences,
  },
  rankCandidates,
);

const selectRoutes = createLruSelector(
  [selectRankedRoutes, selectTargetAqi, selectGridEntry, selectNowMs],
  (routes, targetAqi, gridEntry, nowMs) =>
    routes.map((route) => ({
      ...route,
      targetFit: getTargetFit({ estAqi: route.estAqi, targetAqi }),
      freshness: describeFreshness(route.estimate, gridEntry, nowMs),
    })),
);

function selectSelectedRoute(state, query) {
  const routes = selectRoutes(state, query);
  return routes.find(({ id }) => id === query.routeId) ?? routes[0] ?? null;
}

function selectSelectedAqiSeries(state, query) {
  return selectSelectedRoute(state, query)?.aqiSeries ?? selectPlaceAqiSeries(state, query);
}

const selectHours = createStructuredLruSelector(
  { position: selectPlace, occurrences: selectWindowOccurrences, nowMs: selectNowMs },
  listHours,
);

const selectForecastHours = createStructuredLruSelector(
  { hours: selectHours, aqiSeries: selectSelectedAqiSeries, nowMs: selectNowMs },
  estimateHours,
);

const selectVisibleHours = createLruSelector([selectForecastHours], getVisibleHours);

function createPlanView({ aqiSeries, routeEntry, gridEntry, ...viewFields }) {
  const { startMs, nowMs, candidates, routes, visibleHours } = viewFields;
  const estimate = getEstimate(aqiSeries, startMs);
  return {
    ...viewFields,
    isNow: startMs === nowMs,
    hasTable: routes.length > 0 && gridEntry.data !== null,
    hasLockedRoute: routeEntry.data?.routes.length > candidates.length,
    routeStatus: getEntryStatus(routeEntry),
    notFound: routeEntry.data?.notFound ?? null,
    selectedHour: findHour(visibleHours, startMs),
    estAqi: estimate.estAqi,
    freshness: describeFreshness(estimate, gridEntry, nowMs),
    aqiStatus: getEntryStatus(gridEntry),
  };
}

/**
 * Everything that Plan and Route Detail show. `forecastHours` (48 h), `visibleHours` (24 h),
 * `estAqi` and `freshness` describe the selected route, or the place itself when it has no routes.
 */
export const selectPlanView = createStructuredLruSelector(
  {
    place: selectPlace,
    startMs: selectStartMs,
    nowMs: selectNowMs,
    candidates: selectCandidates,
    routes: selectRoutes,
    selectedRoute: selectSelectedRoute,
    forecastHours: selectForecastHours,
    visibleHours: selectVisibleHours,
    aqiSeries: selectSelectedAqiSeries,
    routeEntry: selectRouteEntry,
    gridEntry: selectGridEntry,
  },
  createPlanView,
);
