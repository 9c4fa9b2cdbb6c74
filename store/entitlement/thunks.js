import uniqueId from 'lodash/uniqueId';
import pTimeout from 'p-timeout';
import { z } from 'zod';

import { SECOND_MS } from '../../constants/time';
import { getTier } from '../../domain/tiers';
import { toIsoString } from '../../utils/time';
import { deduplicateThunk } from '../deduplication';
import { syncClock } from '../device/slice';
import { createPlusRequirement, SUCCESS } from '../results';
import { selectIsPlus } from './selectors';
import { billingSequenceAdvanced, entitlementReceived, selectBillingSequenceNumber } from './slice';

// Purchases and restores have no timeout, because they wait for the user.
const BILLING_READ_TIMEOUT_MS = 10 * SECOND_MS;

const entitlementSchema = z.object({
  tier: z.enum(['starter', 'plus']),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
});

// Replies can arrive out of order. Each takes its sequence number when its request starts, except
// that a purchase or a restore that grants Plus takes it on completion, when the grant happens.
function createSequenceNumber() {
  return Number(uniqueId());
}

function grantsPlus(reply) {
  return getTier(entitlementSchema.parse(reply), Date.now()) === 'plus';
}

/** Stores a `Billing` reply unless a newer one is stored. Throws on a malformed reply. */
function storeBillingReply(reply, sequenceNumber) {
  return (dispatch, getState) => {
    const entitlement = entitlementSchema.parse(reply);
    if (sequenceNumber < selectBillingSequenceNumber(getState())) return;
    dispatch(billingSequenceAdvanced(sequenceNumber));
    const { payload: nowMs } = dispatch(syncClock());
    dispatch(entitlementReceived({ ...entitlement, checkedAt: toIsoString(nowMs) }));
  };
}

/** Reads the entitlement. A failure leaves it unchanged, and a reply after the timeout still counts. */
export function refreshEntitlement() {
  return async (dispatch, getState, { billing }) => {
    const sequenceNumber = createSequenceNumber();
    const update = billing
      .getEntitlement()
      .then((reply) => dispatch(storeBillingReply(reply, sequenceNumber)));
    await Promise.allSettled([pTimeout(update, { milliseconds: BILLING_READ_TIMEOUT_MS })]);
  };
}

/** Resolves to `{ id, period, priceText }[]`, which is empty when the store is unreachable. */
export function loadSubscriptionPlans() {
  return (dispatch, getState, { billing }) =>
    pTimeout(billing.getPlans(), { milliseconds: BILLING_READ_TIMEOUT_MS }).catch(() => []);
}

function getErrorOutcome(error) {
  return ['cancelled', 'pending'].includes(error.code) ? error.code : 'failed';
}

/** Resolves to 'purchased', 'cancelled', 'pending' or 'failed'. */
export function purchaseSubscription(planId) {
  return deduplicateThunk('purchase', async (dispatch, getState, { billing }) => {
    try {
      const reply = await billing.purchase(planId);
      if (!grantsPlus(reply)) return 'failed';
      dispatch(storeBillingReply(reply, createSequenceNumber()));
      return 'purchased';
    } catch (error) {
      return getErrorOutcome(error);
    }
  });
}

/** Resolves to 'restored', 'nothingToRestore', 'cancelled', 'pending' or 'failed'. */
export function restorePurchases() {
  return deduplicateThunk('restore', async (dispatch, getState, { billing }) => {
    const sequenceNumber = createSequenceNumber();
    try {
      const reply = await billing.restore();
      const isRestored = grantsPlus(reply);
      dispatch(storeBillingReply(reply, isRestored ? createSequenceNumber() : sequenceNumber));
      return isRestored ? 'restored' : 'nothingToRestore';
    } catch (error) {
      return getErrorOutcome(error);
    }
  });
}

export function requirePlus(feature) {
  return (dispatch, getState) =>
    selectIsPlus(getState()) ? SUCCESS : createPlusRequirement(feature);
}
