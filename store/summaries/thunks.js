import { getFreshness } from '../../domain/dataState';
import {
  findBestStart,
  findSummary,
  getPreparationStartMs,
  isNearWindowStart,
} from '../../domain/summaries';
import { toIsoString } from '../../utils/time';
import { deduplicateThunk } from '../deduplication';
import { selectNowMs, syncClock } from '../device/slice';
import { selectIsPlanningBlocked, selectTier } from '../entitlement/selectors';
import { selectCurrentPlaces } from '../places/selectors';
import { selectPlaceById } from '../places/slice';
import { toStoredRoute } from '../resources/schemas';
import { selectAqiGridEntry, selectHasPlanLoaded, selectRouteSetEntry } from '../resources/slice';
import { loadPlanResources } from '../resources/thunks';
import { createPlusRequirement, SUCCESS } from '../results';
import { selectNextOccurrence, selectPlacesDueForSummary } from './selectors';
import { selectSummaries, summaryFailed, summaryRequested, summaryUpdated } from './slice';

function getTimestamps({ previousSummary, occurrence, isRefresh, nowMs }) {
  const now = toIsoString(nowMs);
  // A summary that was requested more than 12 h early is prepared again from the start.
  const isPrepared =
    previousSummary !== null &&
    Date.parse(previousSummary.preparedAt) >= getPreparationStartMs(occurrence);
  const previousRefreshedAt = isPrepared ? previousSummary.refreshedAt : null;
  return {
    preparedAt: isPrepared ? previousSummary.preparedAt : now,
    refreshedAt: isRefresh ? now : previousRefreshedAt,
  };
}

function createSummary(state, { place, occurrence, isManual }) {
  const nowMs = selectNowMs(state);
  const { data: grid, isUnreachable: isCached } = selectAqiGridEntry(state, place);
  const { routes } = selectRouteSetEntry(state, place).data;
  const tier = selectTier(state);
  const bestStart = findBestStart({ place, routes, grid, occurrence, tier, nowMs });
  const { startMs, route, estimate } = bestStart;
  const { fetchedAt, attribution } = grid;
  const previousSummary = findSummary({ summaries: selectSummaries(state), place, occurrence });
  const isRefresh = !isCached && (isManual || isNearWindowStart(occurrence, nowMs));
  return {
    id: `${place.id}:${occurrence.date}`,
    placeId: place.id,
    date: occurrence.date,
    request: place.lastRequest,
    windowStart: toIsoString(occurrence.startMs),
    windowEnd: toIsoString(occurrence.endMs),
    bestWindowStart: toIsoString(startMs),
    bestRouteId: route?.id ?? null,
    bestRoute: route && toStoredRoute(route),
    estAqi: estimate.estAqi,
    dataState: getFreshness({ estimate, fetchedAt, isCached, nowMs }).dataState,
    estimate,
    fetchedAt,
    isCached,
    attribution,
    ...getTimestamps({ previousSummary, occurrence, isRefresh, nowMs }),
  };
}

function selectCanCreateSummary(state, { place, occurrence }) {
  if (!place || !occurrence || !selectHasPlanLoaded(state, place)) return false;
  const { data: grid, isUnreachable } = selectAqiGridEntry(state, place);
  if (!grid) return false;
  // After a failed cache write, the stored grid can be older than the summary's.
  const summary = findSummary({ summaries: selectSummaries(state), place, occurrence });
  return !isUnreachable || summary === null || summary.fetchedAt <= grid.fetchedAt;
}

function updateSummary(place, { isManual }) {
  const key = JSON.stringify(['summary', place.id, place.lastRequest, isManual]);
  return deduplicateThunk(key, async (dispatch, getState) => {
    dispatch(summaryRequested(place.id));
    await dispatch(loadPlanResources(place));

    const state = getState();
    const inputs = {
      place: selectPlaceById(state, place.id),
      occurrence: selectNextOccurrence(state),
      isManual,
    };
    if (!selectCanCreateSummary(state, inputs)) {
      dispatch(summaryFailed(place.id));
      return;
    }
    const summary = createSummary(state, inputs);
    dispatch(summaryUpdated({ summary, updatedAt: toIsoString(selectNowMs(state)) }));
  });
}

/** Updates the summaries that are due. The places are independent, so one failure blocks no other. */
export function prepareDueSummaries() {
  return (dispatch, getState) => {
    const places = selectPlacesDueForSummary(getState());
    return Promise.all(places.map((place) => dispatch(updateSummary(place, { isManual: false }))));
  };
}

/** Updates every summary of the next window at the user's request. */
export function refreshSummaries() {
  return async (dispatch, getState) => {
    dispatch(syncClock());
    if (selectIsPlanningBlocked(getState())) return createPlusRequirement('desktop');
    const places = selectNextOccurrence(getState()) ? selectCurrentPlaces(getState()) : [];
    await Promise.all(places.map((place) => dispatch(updateSummary(place, { isManual: true }))));
    return SUCCESS;
  };
}
