import { createSlice } from '@reduxjs/toolkit';

/** The place that each mounted `usePlaceRefresh` watches, by the id of that hook instance. */
export const watchedPlacesSlice = createSlice({
  name: 'watchedPlaces',
  initialState: {},
  reducers: {
    placeWatched(state, { payload: { watcherId, place } }) {
      state[watcherId] = place;
    },
    placeUnwatched(state, { payload: watcherId }) {
      delete state[watcherId];
    },
  },
  selectors: { selectWatchedPlaces: (state) => Object.values(state) },
});

export const { placeWatched, placeUnwatched } = watchedPlacesSlice.actions;
export const { selectWatchedPlaces } = watchedPlacesSlice.selectors;
