import { createSlice } from '@reduxjs/toolkit';

/** The last `Billing` reply. Only `entitlement/thunks.js` dispatches `entitlementReceived`. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { tier: 'starter', expiresAt: null, checkedAt: null },
  reducers: {
    entitlementReceived: (state, { payload: entitlement }) => entitlement,
  },
  selectors: { selectEntitlement: (state) => state },
});

export const { entitlementReceived } = entitlementSlice.actions;
export const { selectEntitlement } = entitlementSlice.selectors;
