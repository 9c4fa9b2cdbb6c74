import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsAwaitingApproval, selectIsPlus } from '../store/entitlement/selectors';
import { selectTransaction } from '../store/entitlement/slice';
import { purchaseSubscription, restorePurchases } from '../store/entitlement/thunks';
import { showErrorToast, showSuccessToast } from '../utils/toast';

/**
 * Returns the store's running `transaction`, and the functions that start one. A success shows as
 * a toast. Any other outcome goes to `onFailure(message, outcome)`, even after an unmount.
 */
export function useBilling(onFailure = (message) => showErrorToast(message)) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  async function runTransaction(thunk, period) {
    const outcome = await dispatch(thunk);
    if (outcome === 'purchased') showSuccessToast(t(`paywall.purchased.${period}`));
    else if (outcome === 'restored') showSuccessToast(t('paywall.restored'));
    else onFailure(t(`paywall.outcome.${outcome}`), outcome);
  }

  return {
    transaction: useSelector(selectTransaction),
    purchasePlan: (plan) => runTransaction(purchaseSubscription(plan.id), plan.period),
    restorePlan: () => runTransaction(restorePurchases()),
  };
}

/** Shows a toast when a purchase that was waiting for approval grants Plus. */
export function useApprovalToast() {
  const { t } = useTranslation();
  const isPlus = useSelector(selectIsPlus);
  const isAwaitingApproval = useSelector(selectIsAwaitingApproval);
  const wasAwaitingApprovalRef = useRef(false);
  useEffect(() => {
    if (isPlus && wasAwaitingApprovalRef.current) showSuccessToast(t('paywall.approved'));
    wasAwaitingApprovalRef.current = isAwaitingApproval;
  }, [isAwaitingApproval, isPlus, t]);
}
