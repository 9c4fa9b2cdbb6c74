import { createSlice } from '@reduxjs/toolkit';
import minBy from 'lodash/minBy';

import { getTier } from '../../domain/tiers';

/**
 * The last `Billing` reply. Only `entitlement/thunks.js` dispatches `entitlementReceived`.
 * `plusEndedAt` is when an earlier subscription ended, and `approvalRequestedAt` when a purchase
 * began to wait for approval.
 */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {
    tier: 'starter',
    expiresAt: null,
    checkedAt: null,
    plusEndedAt: null,
    approvalRequestedAt: null,
  },
  reducers: {
    entitlementReceived(state, { payload: reply }) {
      if (getTier(reply, Date.parse(reply.checkedAt)) === 'plus') {
        state.plusEndedAt = null;
        state.approvalRequestedAt = null;
      } else if (state.tier === 'plus') {
        // A refund ends a subscription before its `expiresAt`.
        state.plusEndedAt = minBy([state.expiresAt, reply.checkedAt], Date.parse);
      }
      Object.assign(state, reply);
    },
    approvalRequested(state, { payload: requestedAt }) {
      state.approvalRequestedAt = requestedAt;
    },
    approvalDismissed(state) {
      state.approvalRequestedAt = null;
    },
  },
  selectors: { selectEntitlement: (state) => state },
});

/**
 * The `Billing` calls of this launch. `transaction` is the running purchase or restore:
 * `{ type: 'purchase', planId }` or `{ type: 'restore' }`. Requests are numbered from 1, because
 * their replies can arrive out of order.
 */
export const billingSlice = createSlice({
  name: 'billing',
  initialState: { transaction: null, lastRequestNumber: 0, storedRequestNumber: 0 },
  reducers: {
    transactionChanged(state, { payload: transaction }) {
      state.transaction = transaction;
    },
    requestNumbered(state) {
      state.lastRequestNumber += 1;
    },
    replyAccepted(state, { payload: requestNumber }) {
      state.storedRequestNumber = requestNumber;
    },
  },
  selectors: { selectBilling: (state) => state, selectTransaction: (state) => state.transaction },
});

export const { transactionChanged, requestNumbered, replyAccepted } = billingSlice.actions;
export const { selectBilling, selectTransaction } = billingSlice.selectors;
export const { entitlementReceived, approvalRequested, approvalDismissed } =
  entitlementSlice.actions;
export const { selectEntitlement } = entitlementSlice.selectors;
