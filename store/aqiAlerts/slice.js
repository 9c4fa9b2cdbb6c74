import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { placeDeactivated, placeDeleted } from '../places/slice';
import { settingsChanged } from '../settings/slice';

/** `codeByPlaceId` holds the recommendation code of each warning that has not cleared yet. */
export const aqiAlertsSlice = createSlice({
  name: 'aqiAlerts',
  initialState: { codeByPlaceId: {} },
  reducers: {
    alertShown(state, { payload: { placeId, code } }) {
      if (code === 'unrestricted') delete state.codeByPlaceId[placeId];
      else state.codeByPlaceId[placeId] = code;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(settingsChanged, (state, { payload: changes }) => {
        if (changes.areAqiAlertsEnabled === false) state.codeByPlaceId = {};
      })
      .addMatcher(isAnyOf(placeDeactivated, placeDeleted), (state, { payload: { placeId } }) => {
        delete state.codeByPlaceId[placeId];
      }),
  selectors: { selectAlertedCode: (state, placeId) => state.codeByPlaceId[placeId] },
});

export const { alertShown } = aqiAlertsSlice.actions;
export const { selectAlertedCode } = aqiAlertsSlice.selectors;
