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

/** The sequence number of the stored reply. It is not persisted, because numbering restarts. */
export const billingSequenceSlice = createSlice({
  name: 'billingSequence',
  initialState: 0,
  reducers: { billingSequenceAdvanced: (state, { payload: sequenceNumber }) => sequenceNumber },
  selectors: { selectBillingSequenceNumber: (sequenceNumber) => sequenceNumber },
});

export const { billingSequenceAdvanced } = billingSequenceSlice.actions;
export const { selectBillingSequenceNumber } = billingSequenceSlice.selectors;
export const { entitlementReceived } = entitlementSlice.actions;
export const { selectEntitlement } = entitlementSlice.selectors;
