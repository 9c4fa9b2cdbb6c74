import { createSlice } from '@reduxjs/toolkit';

/** Reads the fields of this slice that come from the `device` service and the clock. */
export function readDeviceState(device) {
  return {
    nowMs: Date.now(),
    deviceType: device.getDeviceType(),
    uses24HourClock: device.getLocalePreferences().uses24HourClock,
  };
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    nowMs: 0,
    deviceType: 'phone',
    uses24HourClock: true,
    isOffline: false,
    // Keyed by service name.
    permissions: {
      location: 'undetermined',
      notifications: 'undetermined',
      calendar: 'undetermined',
      health: 'undetermined',
    },
  },
  reducers: {
    clockTicked(state, { payload: nowMs }) {
      state.nowMs = nowMs;
    },
    deviceStateRead(state, { payload }) {
      Object.assign(state, payload);
    },
    connectivityChanged(state, { payload: isConnected }) {
      state.isOffline = !isConnected;
    },
    permissionChanged(state, { payload: { serviceName, permission } }) {
      state.permissions[serviceName] = permission;
    },
  },
  selectors: {
    selectNowMs: (state) => state.nowMs,
    selectDeviceType: (state) => state.deviceType,
    selectUses24HourClock: (state) => state.uses24HourClock,
    selectIsOffline: (state) => state.isOffline,
    selectPermissions: (state) => state.permissions,
  },
});

export const { clockTicked, deviceStateRead, connectivityChanged, permissionChanged } =
  deviceSlice.actions;
export const {
  selectNowMs,
  selectDeviceType,
  selectUses24HourClock,
  selectIsOffline,
  selectPermissions,
} = deviceSlice.selectors;

/** Selectors read the time from the store, so a thunk that depends on it dispatches this first. */
export function syncClock() {
  return clockTicked(Date.now());
}
