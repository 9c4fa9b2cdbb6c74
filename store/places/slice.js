import { createSlice } from '@reduxjs/toolkit';
import partition from 'lodash/partition';
import uniqWith from 'lodash/uniqWith';
import { REHYDRATE } from 'redux-persist';

import { isSamePosition, toNamedPosition } from '../../domain/activePlaces';
import { getTier } from '../../domain/tiers';
import { hasCoordinateName } from '../../locales/placeText';
import { entitlementReceived } from '../entitlement/slice';

const MAX_RECENT_DESTINATION_COUNT = 5;

function findPlace(state, placeId) {
  return state.items.find(({ id }) => id === placeId);
}

function upsertPlace(state, place) {
  const storedPlace = findPlace(state, place.id);
  if (storedPlace) Object.assign(storedPlace, place);
  else state.items.push(place);
}

function removeActiveDate(place, date) {
  place.activeDates = place.activeDates.filter((activeDate) => activeDate !== date);
}

function addRecentDestinations(state, positions) {
  state.recentDestinations = uniqWith(
    [...positions.map(toNamedPosition), ...state.recentDestinations],
    (first, second) => first.name === second.name || isSamePosition(first, second),
  ).slice(0, MAX_RECENT_DESTINATION_COUNT);
}

/**
 * An unsaved place is kept while it is the last plan's, and for a day on which it is turned on or
 * off. It then becomes a recent destination, so that a replaced start can still be walked back to.
 */
function removeUnusedPlaces(state, date) {
  const [usedPlaces, unusedPlaces] = partition(
    state.items,
    ({ id, saved, activeDates, deactivatedDate }) =>
      saved ||
      id === state.lastPlanPlaceId ||
      deactivatedDate === date ||
      activeDates.some((activeDate) => activeDate >= date),
  );
  state.items = usedPlaces;
  addRecentDestinations(state, unusedPlaces);
}

function removePlanReferences(state, placeId) {
  if (state.lastPlanPlaceId === placeId) state.lastPlanPlaceId = null;
  if (state.pendingChoice?.place.id === placeId) state.pendingChoice = null;
}

/**
 * A launch keeps the pending choice of another place, but not a pending request of the last plan's
 * place, whose earlier request has routes in the cache.
 */
function removePendingRequest(state) {
  const isSamePlace = state.pendingChoice?.place.id === state.lastPlanPlaceId;
  return isSamePlace ? { ...state, pendingChoice: null } : state;
}

/**
 * Beyond the spec's fields, a place has `lastRequest`, `staysActive` for a saved place that is
 * turned on, and the `deactivatedDate` on which it was turned off. `getActivePlaces` describes
 * `starterPlaceId`. `pendingChoice` is `{ place, isReplacement }`: a place and request that Plan
 * shows but that has not loaded yet, and so does not count towards the limit.
 */
export const placesSlice = createSlice({
  name: 'places',
  initialState: {
    items: [],
    starterPlaceId: null,
    lastPlanPlaceId: null,
    pendingChoice: null,
    recentDestinations: [],
  },
  reducers: {
    choiceMade(state, { payload: choice }) {
      state.pendingChoice = choice;
    },
    choiceDiscarded(state) {
      state.pendingChoice = null;
    },
    placeActivated(state, { payload: { place, replacedPlaceId, date, tier, isPlanPlace } }) {
      upsertPlace(state, {
        ...place,
        activeDates: [date, ...place.activeDates.filter((activeDate) => activeDate > date)],
        staysActive: tier === 'plus' ? place.saved : place.staysActive,
        deactivatedDate: null,
      });
      if (replacedPlaceId) removeActiveDate(findPlace(state, replacedPlaceId), date);
      if (tier === 'starter') state.starterPlaceId = place.id;
      if (isPlanPlace) Object.assign(state, { lastPlanPlaceId: place.id, pendingChoice: null });
      removeUnusedPlaces(state, date);
      const { destination } = place.lastRequest;
      if (destination) addRecentDestinations(state, [destination]);
    },
    placeDeactivated(state, { payload: { placeId, date } }) {
      const place = findPlace(state, placeId);
      if (!place) return;
      Object.assign(place, { staysActive: false, deactivatedDate: date });
      removeActiveDate(place, date);
      removePlanReferences(state, placeId);
    },
    placeSaved(state, { payload: place }) {
      upsertPlace(state, { ...place, saved: true });
    },
    placeRenamed(state, { payload: { placeId, name } }) {
      for (const place of [...state.items, state.pendingChoice?.place]) {
        if (place?.id === placeId) place.name = name;
      }
    },
    placeDeleted(state, { payload: { placeId } }) {
      state.items = state.items.filter(({ id }) => id !== placeId);
      removePlanReferences(state, placeId);
    },
    /** Names every place and destination at `lat`, `lon` that is still named by its coordinates. */
    positionNamed(state, { payload: { lat, lon, name } }) {
      const positions = [...state.items, state.pendingChoice?.place]
        .flatMap((place) => [place, place?.lastRequest.destination])
        .concat(state.recentDestinations);
      for (const position of positions) {
        const isMatch = position?.lat === lat && position.lon === lon;
        if (isMatch && hasCoordinateName(position)) position.name = name;
      }
    },
    recentDestinationsCleared(state) {
      state.recentDestinations = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(entitlementReceived, (state, { payload: entitlement }) => {
        const isPlus = getTier(entitlement, Date.parse(entitlement.checkedAt)) === 'plus';
        if (isPlus) state.starterPlaceId = null;
      })
      .addCase(REHYDRATE, (state, { payload }) =>
        payload?.places ? removePendingRequest(payload.places) : state,
      ),
  selectors: {
    selectPlaces: (state) => state.items,
    selectPlaceById: (state, placeId) => findPlace(state, placeId) ?? null,
    selectStarterPlaceId: (state) => state.starterPlaceId,
    selectLastPlanPlaceId: (state) => state.lastPlanPlaceId,
    selectPendingChoice: (state) => state.pendingChoice,
    selectRecentDestinations: (state) => state.recentDestinations,
  },
});

export const {
  choiceMade,
  choiceDiscarded,
  placeActivated,
  placeDeactivated,
  placeSaved,
  placeRenamed,
  placeDeleted,
  positionNamed,
  recentDestinationsCleared,
} = placesSlice.actions;
export const {
  selectPlaces,
  selectPlaceById,
  selectStarterPlaceId,
  selectLastPlanPlaceId,
  selectPendingChoice,
  selectRecentDestinations,
} = placesSlice.selectors;
