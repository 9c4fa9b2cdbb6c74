import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_TARGET_AQI } from '../../domain/tiers';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    targetAqi: DEFAULT_TARGET_AQI,
    units: 'metric',
    isSensitiveGroup: false,
    speedMpsByMode: { walk: 5000 / 3600, jog: 2.5 },
    // Each also needs its system permission.
    areAqiAlertsEnabled: false,
    healthEnabled: true,
    calendarEnabled: false,
    isWatchPaired: false,
  },
  reducers: {
    settingsChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
  selectors: { selectSettings: (state) => state },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
