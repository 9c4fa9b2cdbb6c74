import pTimeout from 'p-timeout';

import { SECOND_MS } from '../../constants/time';
import { getTier } from '../../domain/tiers';
import { toIsoString } from '../../utils/time';
import { selectIsOffline, syncClock } from '../device/slice';
import { commitActivation } from '../places/activation';
import { selectCarriedOverPlace } from '../places/selectors';
import { parseEntitlementReply } from '../resources/replySchemas';
import { createPlusRequirement, SUCCESS } from '../results';
import { selectIsAwaitingApproval, selectIsPlus } from './selectors';
import {
  approvalRequested,
  entitlementReceived,
  replyAccepted,
  requestNumbered,
  selectBilling,
  selectTransaction,
  transactionChanged,
} from './slice';

// Purchases and restores have no timeout, because they wait for the user.
const BILLING_READ_TIMEOUT_MS = 10 * SECOND_MS;

function takeRequestNumber() {
  return (dispatch, getState) => {
    dispatch(requestNumbered());
    return selectBilling(getState()).lastRequestNumber;
  };
}

function grantsPlus(reply) {
  return getTier(parseEntitlementReply(reply), Date.now()) === 'plus';
}

/** Activates the carried-over place, since the places that a renewal restores can fill the limit. */
function retainPlanPlace() {
  return (dispatch, getState) => {
    const place = selectCarriedOverPlace(getState());
    if (place) dispatch(commitActivation({ place, isPlanPlace: false }));
  };
}

/** Stores a `Billing` reply unless that of a later request is stored. Throws if it is malformed. */
function storeBillingReply(reply, requestNumber) {
  return (dispatch, getState) => {
    const entitlement = parseEntitlementReply(reply);
    if (requestNumber < selectBilling(getState()).storedRequestNumber) return;
    dispatch(replyAccepted(requestNumber));
    const { payload: nowMs } = dispatch(syncClock());
    if (grantsPlus(entitlement) && !selectIsPlus(getState())) dispatch(retainPlanPlace());
    dispatch(entitlementReceived({ ...entitlement, checkedAt: toIsoString(nowMs) }));
  };
}

/** Reads the entitlement. A failure leaves it unchanged, and a reply after the timeout still counts. */
export function refreshEntitlement() {
  return async (dispatch, getState, { billing, log }) => {
    const requestNumber = dispatch(takeRequestNumber());
    const update = billing
      .getEntitlement()
      .then((reply) => dispatch(storeBillingReply(reply, requestNumber)));
    await pTimeout(update, { milliseconds: BILLING_READ_TIMEOUT_MS }).catch((error) =>
      log.reportError('refreshEntitlement', error),
    );
  };
}

/**
 * Resolves to `{ plans, failureCause }`. `plans` is `{ id, period, priceText }[]`; when it is
 * empty, `failureCause` is 'noPlans', 'offline' or 'failed'.
 */
export function loadSubscriptionPlans() {
  return async (dispatch, getState, { billing, log }) => {
    const plans = await pTimeout(billing.getPlans(), {
      milliseconds: BILLING_READ_TIMEOUT_MS,
    }).catch((error) => {
      log.reportError('loadSubscriptionPlans', error);
      return null;
    });
    if (plans?.length > 0) return { plans, failureCause: null };
    if (selectIsOffline(getState())) return { plans: [], failureCause: 'offline' };
    return { plans: [], failureCause: plans ? 'noPlans' : 'failed' };
  };
}

/**
 * Runs one purchase or restore at a time. Resolves to the outcome that `thunk` resolves to, or to
 * 'busy', 'cancelled', 'pending', 'offline' or 'failed'.
 */
function runTransaction(transaction, thunk) {
  return async (dispatch, getState, { log }) => {
    if (selectTransaction(getState())) return 'busy';
    dispatch(transactionChanged(transaction));
    try {
      return await dispatch(thunk);
    } catch (error) {
      if (error.code === 'pending') dispatch(approvalRequested(toIsoString(Date.now())));
      if (['cancelled', 'pending'].includes(error.code)) return error.code;
      log.reportError(`billing.${transaction.type}`, error);
      return selectIsOffline(getState()) ? 'offline' : 'failed';
    } finally {
      dispatch(transactionChanged(null));
    }
  };
}

/** A grant is numbered on completion, so that a read made during its transaction cannot undo it. */
function storeGrant(reply) {
  return (dispatch) => dispatch(storeBillingReply(reply, dispatch(takeRequestNumber())));
}

/** Resolves to 'purchased' or an outcome of `runTransaction`. */
export function purchaseSubscription(planId) {
  return runTransaction({ type: 'purchase', planId }, async (dispatch, getState, { billing }) => {
    if (selectIsAwaitingApproval(getState())) return 'pending';
    const reply = await billing.purchase(planId);
    if (!grantsPlus(reply)) throw new Error(`The purchase of planId "${planId}" granted no Plus.`);
    dispatch(storeGrant(reply));
    return 'purchased';
  });
}

/** Resolves to 'restored', 'nothingToRestore' or an outcome of `runTransaction`. */
export function restorePurchases() {
  return runTransaction({ type: 'restore' }, async (dispatch, getState, { billing }) => {
    const requestNumber = dispatch(takeRequestNumber());
    const reply = await billing.restore();
    if (grantsPlus(reply)) {
      dispatch(storeGrant(reply));
      return 'restored';
    }
    dispatch(storeBillingReply(reply, requestNumber));
    return 'nothingToRestore';
  });
}

export function requirePlus(feature) {
  return (dispatch, getState) =>
    selectIsPlus(getState()) ? SUCCESS : createPlusRequirement(feature);
}
