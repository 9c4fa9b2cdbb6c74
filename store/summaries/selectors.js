import { createSelector } from '@reduxjs/toolkit';
import min from 'lodash/min';
import once from 'lodash/once';

import { selectSummaries } from './slice';
import {
  chooseSummaryStart,
  getSummaryId,
  isPreparationOpen,
  listRemainingStartTimes,
} from '../../domain/summaries';
import { findNextOccurrence } from '../../domain/windows';
import { selectNowMs } from '../device/slice';
import { selectIsPlanningBlocked, selectTier } from '../entitlement/selectors';
import { selectCurrentPlaces } from '../places/selectors';
import { selectPlanView } from '../plan/viewSelectors';
import { selectAqiGridEntry, selectRouteSetEntry } from '../resources/slice';
import { selectWindowOccurrences } from '../settings/selectors';
import { selectSettings } from '../settings/slice';

const NO_PLACES = [];

export function selectNextOccurrence(state) {
  return findNextOccurrence(selectWindowOccurrences(state), selectNowMs(state));
}

export function selectIsPreparationOpen(state) {
  const occurrence = selectNextOccurrence(state);
  return occurrence !== null && isPreparationOpen(occurrence, selectNowMs(state));
}

/** The places that have a summary: the current ones, while a window is coming up. */
export function selectSummaryPlaces(state) {
  const hasSummaries = selectNextOccurrence(state) && !selectIsPlanningBlocked(state);
  return hasSummaries ? selectCurrentPlaces(state) : NO_PLACES;
}

/**
 * Creates the function that lists a place's views, anew whenever an input of `selectPlanView`
 * changes. Any other action then costs one lookup per place, not one per start. The occurrences
 * are a new array after each clock tick.
 */
const selectPlanViewLister = createSelector(
  [
    selectWindowOccurrences,
    (state, place) => place,
    selectRouteSetEntry,
    selectAqiGridEntry,
    selectSettings,
    selectTier,
  ],
  (occurrences, place) =>
    once((state) =>
      listRemainingStartTimes(selectNextOccurrence(state), selectNowMs(state)).map((startMs) =>
        selectPlanView(state, { place, startMs, routeId: null }),
      ),
    ),
);

/** What Plan shows for one of `selectSummaryPlaces` at each start that is left in the next window. */
export function selectWindowPlanViews(state, place) {
  return selectPlanViewLister(state, place)(state);
}

/** The one of `selectWindowPlanViews` that the place's summary shows. */
export const selectSummaryPlanView = createSelector(
  [selectWindowPlanViews, selectNextOccurrence],
  chooseSummaryStart,
);

/** The place's `DailySummary` for the next window, or null before it is prepared. */
export function selectStoredSummary(state, place) {
  const summaryId = getSummaryId(place, selectNextOccurrence(state));
  return selectSummaries(state).find(({ id }) => id === summaryId) ?? null;
}

/** Why the last request for a place's grid or routes failed, or null. */
export function selectPlaceFailureCause(state, place) {
  return (
    selectAqiGridEntry(state, place).failureCause ?? selectRouteSetEntry(state, place).failureCause
  );
}

export function selectSummaryFailureCause(state) {
  const causes = selectSummaryPlaces(state).map((place) => selectPlaceFailureCause(state, place));
  return causes.find(Boolean) ?? null;
}

/** When the least recently refreshed summary received its grid, as an ISO time, or null. */
export function selectLastRefreshedAt(state) {
  const grids = selectSummaryPlaces(state).map((place) => selectAqiGridEntry(state, place).data);
  return min(grids.map((grid) => grid?.receivedAt)) ?? null;
}
