import compact from 'lodash/compact';

import {
  selectIsPreparationOpen,
  selectNextOccurrence,
  selectPlaceFailureCause,
  selectStoredSummary,
  selectSummaryPlaces,
  selectSummaryPlanView,
} from './selectors';
import { summariesStored } from './slice';
import { createDailySummary } from '../../domain/summaries';
import { selectAqiGridEntry } from '../resources/slice';

function selectUpdatedSummary(state, { place, isManualRefresh }) {
  const previousSummary = selectStoredSummary(state, place);
  const grid = selectAqiGridEntry(state, place).data;
  const isDue = isManualRefresh || previousSummary !== null || selectIsPreparationOpen(state);
  if (!isDue || !grid || selectPlaceFailureCause(state, place)) return previousSummary;
  return createDailySummary({
    planView: selectSummaryPlanView(state, place),
    occurrence: selectNextOccurrence(state),
    receivedAt: grid.receivedAt,
    previousSummary,
    isManualRefresh,
  });
}

/** Records each place's summary after a refresh. A place whose refresh failed keeps its record. */
export function storeSummaries({ isManualRefresh = false } = {}) {
  return (dispatch, getState) => {
    const summaries = selectSummaryPlaces(getState()).map((place) =>
      selectUpdatedSummary(getState(), { place, isManualRefresh }),
    );
    dispatch(summariesStored(compact(summaries)));
  };
}
