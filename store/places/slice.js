import { createSlice } from '@reduxjs/toolkit';

import { getTier } from '../../domain/tiers';
import { entitlementReceived } from '../entitlement/slice';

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

/** An unsaved place is kept only while it is active or is the last plan's place. */
function removeUnusedPlaces(state, date) {
  state.items = state.items.filter(
    ({ id, saved, activeDates }) =>
      saved || id === state.lastPlanPlaceId || activeDates.some((activeDate) => activeDate >= date),
  );
}

/**
 * Beyond the spec's fields, a place has `lastRequest`, and `staysActive` for a saved place that is
 * toggled on. `getActivePlaces` describes `starterPlaceId`.
 */
export const placesSlice = createSlice({
  name: 'places',
  initialState: { items: [], starterPlaceId: null, lastPlanPlaceId: null },
  reducers: {
    placeActivated(state, { payload: { place, replacedPlaceId, date, tier, isPlanPlace } }) {
      upsertPlace(state, {
        ...place,
        activeDates: [date, ...place.activeDates.filter((activeDate) => activeDate > date)],
        staysActive: tier === 'plus' ? place.saved : place.staysActive,
      });
      if (replacedPlaceId) removeActiveDate(findPlace(state, replacedPlaceId), date);
      if (tier === 'starter') state.starterPlaceId = place.id;
      if (isPlanPlace) state.lastPlanPlaceId = place.id;
      removeUnusedPlaces(state, date);
    },
    placeDeactivated(state, { payload: { placeId, date } }) {
      const place = findPlace(state, placeId);
      if (!place) return;
      place.staysActive = false;
      removeActiveDate(place, date);
      if (state.lastPlanPlaceId === placeId) state.lastPlanPlaceId = null;
      removeUnusedPlaces(state, date);
    },
    placeSaved(state, { payload: place }) {
      upsertPlace(state, { ...place, saved: true });
    },
    placeRenamed(state, { payload: { placeId, name } }) {
      const place = findPlace(state, placeId);
      if (place) place.name = name;
    },
    placeDeleted(state, { payload: { placeId } }) {
      state.items = state.items.filter(({ id }) => id !== placeId);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(entitlementReceived, (state, { payload: entitlement }) => {
      const isPlus = getTier(entitlement, Date.parse(entitlement.checkedAt)) === 'plus';
      if (isPlus) state.starterPlaceId = null;
    }),
  selectors: {
    selectPlaces: (state) => state.items,
    selectPlaceById: (state, placeId) => findPlace(state, placeId) ?? null,
    selectStarterPlaceId: (state) => state.starterPlaceId,
    selectLastPlanPlaceId: (state) => state.lastPlanPlaceId,
  },
});

export const { placeActivated, placeDeactivated, placeSaved, placeRenamed, placeDeleted } =
  placesSlice.actions;
export const { selectPlaces, selectPlaceById, selectStarterPlaceId, selectLastPlanPlaceId } =
  placesSlice.selectors;
