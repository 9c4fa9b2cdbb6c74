import pTimeout from 'p-timeout';
import { z } from 'zod';

import { SECOND_MS } from '../../constants/time';
import { toIsoString } from '../../utils/time';
import { deduplicateThunk } from '../deduplication';
import { syncClock } from '../device/slice';
import { createPlusRequirement, SUCCESS } from '../results';
import { selectIsPlus } from './selectors';
import { entitlementReceived, selectEntitlement } from './slice';

// Purchases and restores have no timeout, because they wait for the user.
const BILLING_READ_TIMEOUT_MS = 10 * SECOND_MS;

const entitlementSchema = z.object({
  tier: z.enum(['starter', 'plus']),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
});

/** Stores a `Billing` reply and returns true if it grants Plus. Throws on a malformed reply. */
function storeBillingReply(reply) {
  return (dispatch, getState) => {
    const entitlement = entitlementSchema.parse(reply);
    const { payload: nowMs } = dispatch(syncClock());
    dispatch(entitlementReceived({ ...entitlement, checkedAt: toIsoString(nowMs) }));
    return selectIsPlus(getState());
  };
}

/** Reads the entitlement. A failure leaves it unchanged, and a reply after the timeout still counts. */
export function refreshEntitlement() {
  return async (dispatch, getState, { billing }) => {
    const entitlementAtRequest = selectEntitlement(getState());
    const update = billing.getEntitlement().then((reply) => {
      // A purchase that finished during this read is newer than this reply.
      const isCurrent = selectEntitlement(getState()) === entitlementAtRequest;
      if (isCurrent) dispatch(storeBillingReply(reply));
    });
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
      return dispatch(storeBillingReply(await billing.purchase(planId))) ? 'purchased' : 'failed';
    } catch (error) {
      return getErrorOutcome(error);
    }
  });
}

/** Resolves to 'restored', 'nothingToRestore', 'cancelled', 'pending' or 'failed'. */
export function restorePurchases() {
  return deduplicateThunk('restore', async (dispatch, getState, { billing }) => {
    try {
      return dispatch(storeBillingReply(await billing.restore())) ? 'restored' : 'nothingToRestore';
    } catch (error) {
      return getErrorOutcome(error);
    }
  });
}

export function requirePlus(feature) {
  return (dispatch, getState) =>
    selectIsPlus(getState()) ? SUCCESS : createPlusRequirement(feature);
}
