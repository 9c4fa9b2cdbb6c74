import { selectSummaries, selectSummaryStatuses } from './slice';
import { getFreshness } from '../../domain/dataState';
import { findSummary, isSummaryDue } from '../../domain/summaries';
import { findNextOccurrence } from '../../domain/windows';
import { createLruSelector, createStructuredLruSelector } from '../createLruSelector';
import { selectIsOffline, selectNowMs } from '../device/slice';
import { selectIsPlanningBlocked } from '../entitlement/selectors';
import { selectCurrentPlaces } from '../places/selectors';
import { selectWindowOccurrences } from '../settings/selectors';

export function selectNextOccurrence(state) {
  return findNextOccurrence(selectWindowOccurrences(state), selectNowMs(state));
}

function createSummaryView(place, { occurrence, summaries, statusByPlaceId, isOffline, nowMs }) {
  const status = statusByPlaceId[place.id] ?? 'idle';
  const summary = findSummary({ summaries, place, occurrence });
  if (!summary) return { place, summary, status, freshness: null };
  const { estimate, fetchedAt, attribution } = summary;
  const isCached = summary.isCached || isOffline || status === 'failed';
  const freshness = {
    ...getFreshness({ estimate, fetchedAt, isCached, nowMs }),
    isUpdating: status === 'loading',
    attribution,
  };
  return { place, summary, status, freshness };
}

/** One `{ place, summary, freshness, status }` per current place, for the next window. */
export const selectSummaryViews = createStructuredLruSelector(
  {
    places: selectCurrentPlaces,
    occurrence: selectNextOccurrence,
    summaries: selectSummaries,
    statusByPlaceId: selectSummaryStatuses,
    isOffline: selectIsOffline,
    nowMs: selectNowMs,
  },
  ({ places, ...context }) =>
    context.occurrence ? places.map((place) => createSummaryView(place, context)) : [],
);

/** The places whose summary must be prepared or refreshed now. */
export const selectPlacesDueForSummary = createLruSelector(
  [selectSummaryViews, selectNextOccurrence, selectIsPlanningBlocked, selectNowMs],
  (views, occurrence, isBlocked, nowMs) =>
    views
      .filter(({ summary }) => !isBlocked && isSummaryDue({ summary, occurrence, nowMs }))
      .map(({ place }) => place),
);
