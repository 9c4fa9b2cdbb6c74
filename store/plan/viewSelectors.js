// Every selector here takes a query: `{ place, startMs, routeId, storedRoute? }`. `storedRoute` is
// a scheduled route's own copy, which is shown even if the server no longer returns it.
import { createSelector } from '@reduxjs/toolkit';

import { getTargetFit } from '../../domain/aqi';
import { createPositionAqiSeries, getEstimate } from '../../domain/aqiSeries';
import { getFreshness } from '../../domain/dataState';
import { estimateHours, findHour, getVisibleHours, listHours } from '../../domain/hours';
import { createCandidates, rankCandidates } from '../../domain/routeCandidates';
import { createLruSelector } from '../createLruSelector';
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

const selectCandidates = createSelector(
  [selectServerCandidates, selectStoredRoute, selectGrid],
  (candidates, storedRoute, grid) => {
    const isMissing = storedRoute && !candidates.some(({ id }) => id === storedRoute.id);
    return isMissing ? [...candidates, ...createCandidates([storedRoute], grid)] : candidates;
  },
);

const selectPlaceAqiSeries = createSelector([selectPlace, selectGrid], createPositionAqiSeries);

const selectRankedRoutes = createLruSelector(
  [
    selectCandidates,
    selectPlace,
    selectStartMs,
    selectWindowOccurrences,
    selectTier,
    selectStoredRoute,
  ],
  (candidates, place, startMs, occurrences, tier, storedRoute) =>
    rankCandidates({
      candidates,
      request: place.lastRequest,
      startMs,
      occurrences,
      tier,
      requiredRouteId: storedRoute?.id,
    }),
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

const selectHours = createLruSelector(
  [selectPlace, selectWindowOccurrences, selectNowMs],
  (position, occurrences, nowMs) => listHours({ position, occurrences, nowMs }),
);

const selectForecastHours = createLruSelector(
  [selectHours, selectSelectedAqiSeries, selectNowMs],
  (hours, aqiSeries, nowMs) => estimateHours({ hours, aqiSeries, nowMs }),
);

const selectVisibleHours = createLruSelector([selectForecastHours], getVisibleHours);

/**
 * Everything that Plan and Route Detail show. `forecastHours` (48 h), `visibleHours` (24 h),
 * `estAqi` and `freshness` describe the selected route, or the place itself when it has no routes.
 */
export const selectPlanView = createLruSelector(
  [
    selectPlace,
    selectStartMs,
    selectNowMs,
    selectCandidates,
    selectRoutes,
    selectSelectedRoute,
    selectSelectedAqiSeries,
    selectForecastHours,
    selectVisibleHours,
    selectRouteEntry,
    selectGridEntry,
  ],
  (
    place,
    startMs,
    nowMs,
    candidates,
    routes,
    selectedRoute,
    aqiSeries,
    forecastHours,
    visibleHours,
    routeEntry,
    gridEntry,
  ) => {
    const estimate = getEstimate(aqiSeries, startMs);
    return {
      place,
      startMs,
      nowMs,
      isNow: startMs === nowMs,
      candidates,
      routes,
      selectedRoute,
      hasTable: routes.length > 0 && gridEntry.data !== null,
      hasLockedRoute: candidates.length > routes.length,
      routeStatus: getEntryStatus(routeEntry),
      notFound: routeEntry.data?.notFound ?? null,
      forecastHours,
      visibleHours,
      selectedHour: findHour(visibleHours, startMs),
      estAqi: estimate.estAqi,
      freshness: describeFreshness(estimate, gridEntry, nowMs),
      aqiStatus: getEntryStatus(gridEntry),
    };
  },
);
