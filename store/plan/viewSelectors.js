// Every selector here takes a query: `{ place, startMs, routeId, storedRoute?, nowMs? }`.
// `storedRoute` is a copy of the selected route, which is shown even if the server no longer returns
// it. `nowMs` replaces the store's clock, for text that is read later, such as a reminder's.
import { createSelector } from '@reduxjs/toolkit';
import { createStructuredSelector } from 'reselect';

import {
  getActivityRecommendation,
  listCleanerLaterHours,
} from '../../domain/activityRecommendation';
import { createPositionAqiSeries, getEstimate } from '../../domain/aqiSeries';
import { getFreshness } from '../../domain/dataState';
import { estimateHours, findHour, getVisibleHours, listHours } from '../../domain/hours';
import { getPlaceTime } from '../../domain/placeTime';
import { hasSimilarAqi } from '../../domain/reasons';
import {
  assessRoutes,
  createCandidates,
  limitCandidates,
  rankCandidates,
} from '../../domain/routeCandidates';
import { selectNowMs } from '../device/slice';
import { selectTier } from '../entitlement/selectors';
import { selectAqiGridEntry, selectRouteSetEntry } from '../resources/slice';
import {
  selectIsSensitiveGroup,
  selectTargetAqi,
  selectWindowOccurrences,
} from '../settings/selectors';

const selectPlace = (state, query) => query.place;
const selectRequest = (state, query) => query.place.lastRequest;
const selectRouteId = (state, query) => query.routeId;
const selectStoredRoute = (state, query) => query.storedRoute;
const selectViewNowMs = (state, query) => query.nowMs ?? selectNowMs(state);
const selectStartMs = (state, query) => Math.max(query.startMs, selectViewNowMs(state, query));
const selectRouteEntry = (state, query) => selectRouteSetEntry(state, query.place);
const selectGridEntry = (state, query) => selectAqiGridEntry(state, query.place);
const selectRouteSet = (state, query) => selectRouteEntry(state, query).data;
const selectGrid = (state, query) => selectGridEntry(state, query).data;

/**
 * Creates a selector that is memoized for any number of queries. `computeResult` receives
 * `{ occurrences, nowMs }` and the named inputs. The first cache key is `occurrences`, a new array
 * after each clock tick, so the results of earlier ticks are garbage-collected.
 */
function createViewSelector(selectorsByName, computeResult) {
  const selectInputs = createStructuredSelector({
    occurrences: selectWindowOccurrences,
    nowMs: selectViewNowMs,
    ...selectorsByName,
  });
  return createSelector([selectInputs], computeResult);
}

function describeFreshness(estimate, { data: grid, isFetching, failureCause }, nowMs) {
  const fetchedAt = grid?.fetchedAt ?? null;
  return {
    ...getFreshness({ estimate, fetchedAt, isCached: failureCause !== null, nowMs }),
    isMonitorAdjusted: estimate.isMonitorAdjusted,
    isUpdating: isFetching,
    attribution: grid?.attribution ?? null,
  };
}

const selectServerCandidates = createSelector([selectRouteSet, selectGrid], (routeSet, grid) =>
  createCandidates(routeSet?.routes ?? [], grid),
);

const selectAllowedCandidates = createSelector(
  [selectServerCandidates, selectRequest, selectTier],
  (candidates, request, tier) => limitCandidates({ candidates, request, tier }),
);

const selectCandidates = createSelector(
  [selectAllowedCandidates, selectStoredRoute, selectGrid],
  (candidates, storedRoute, grid) => {
    const isMissing = storedRoute && !candidates.some(({ id }) => id === storedRoute.id);
    return isMissing ? [...candidates, ...createCandidates([storedRoute], grid)] : candidates;
  },
);

const selectRankedRoutes = createViewSelector(
  {
    candidates: selectCandidates,
    request: selectRequest,
    directRoute: (state, query) => selectRouteSet(state, query)?.directRoute,
    startMs: selectStartMs,
  },
  rankCandidates,
);

const selectRoutes = createViewSelector(
  {
    routes: selectRankedRoutes,
    place: selectPlace,
    gridEntry: selectGridEntry,
    startMs: selectStartMs,
    targetAqi: selectTargetAqi,
    isSensitiveGroup: selectIsSensitiveGroup,
    selectedRouteId: selectRouteId,
  },
  ({ gridEntry, ...inputs }) =>
    assessRoutes({ ...inputs, grid: gridEntry.data }).map((route) => ({
      ...route,
      freshness: describeFreshness(route.estimate, gridEntry, inputs.nowMs),
    })),
);

function selectSelectedRoute(state, query) {
  const routes = selectRoutes(state, query);
  return routes.find(({ id }) => id === query.routeId) ?? routes[0] ?? null;
}

const selectPlaceAqiSeries = createSelector([selectPlace, selectGrid], createPositionAqiSeries);

function selectAqiSeries(state, query) {
  return selectSelectedRoute(state, query)?.aqiSeries ?? selectPlaceAqiSeries(state, query);
}

const selectHours = createViewSelector({ position: selectPlace, grid: selectGrid }, listHours);

const selectForecastHours = createViewSelector(
  { hours: selectHours, aqiSeries: selectAqiSeries, isSensitiveGroup: selectIsSensitiveGroup },
  estimateHours,
);

const selectVisibleHours = createSelector([selectForecastHours], getVisibleHours);

const selectActivityRecommendation = createViewSelector(
  {
    hours: selectForecastHours,
    aqiSeries: selectAqiSeries,
    startMs: selectStartMs,
    isSensitiveGroup: selectIsSensitiveGroup,
    tier: selectTier,
  },
  getActivityRecommendation,
);

function createPlanView({ aqiSeries, routeEntry, gridEntry, occurrences, ...viewFields }) {
  const { startMs, nowMs, routes, forecastHours, visibleHours } = viewFields;
  const estimate = getEstimate(aqiSeries, startMs);
  return {
    ...viewFields,
    isNow: startMs === nowMs,
    placeTime: getPlaceTime(gridEntry.data, nowMs),
    hasSimilarAqi: hasSimilarAqi(routes),
    hasTable: routes.length > 0 && gridEntry.data !== null,
    hasLockedRoute: routes.length < (routeEntry.data?.routes.length ?? 0),
    routeStatus: routeEntry.status,
    notFound: routeEntry.data?.notFound ?? null,
    selectedHour: findHour(visibleHours, startMs),
    cleanerLaterHours: listCleanerLaterHours(forecastHours, viewFields.activityRecommendation),
    estimate,
    estAqi: estimate.estAqi,
    freshness: describeFreshness(estimate, gridEntry, nowMs),
    aqiStatus: gridEntry.status,
    routeFailureCause: routeEntry.failureCause,
    aqiFailureCause: gridEntry.failureCause,
    isRetrying: [routeEntry, gridEntry].some((entry) => entry.isFetching && entry.failureCause),
  };
}

/**
 * Everything that Plan and Route Detail show. `forecastHours` (48 h), `visibleHours` (24 h),
 * `activityRecommendation`, `estAqi` and `freshness` describe the selected route, or the place itself
 * when it has no routes.
 */
export const selectPlanView = createViewSelector(
  {
    place: selectPlace,
    startMs: selectStartMs,
    isSensitiveGroup: selectIsSensitiveGroup,
    candidates: selectCandidates,
    routes: selectRoutes,
    selectedRoute: selectSelectedRoute,
    forecastHours: selectForecastHours,
    visibleHours: selectVisibleHours,
    activityRecommendation: selectActivityRecommendation,
    aqiSeries: selectAqiSeries,
    routeEntry: selectRouteEntry,
    gridEntry: selectGridEntry,
  },
  createPlanView,
);
