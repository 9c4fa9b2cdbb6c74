import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { usePaywall } from '../contexts/PaywallContext';
import { requirePlus } from '../store/entitlement/thunks';
import { showErrorToast, showSuccessToast } from '../utils/toast';

/**
 * Runs thunks that return a result from `store/results.js`. A Plus requirement opens the Paywall
 * and runs the thunk again after a purchase, and an error or a notice shows as a toast.
 *
 * - `runAction(createThunk)` resolves to the result on success, else to null. `createThunk`
 *   receives `{ isReplacement: true }` when the user chose Replace on the Paywall.
 * - `runWithPlus(feature, callback)` calls `callback`, if given, once the user has Plus.
 */
export function usePlusAction() {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();

  return useMemo(() => {
    async function runAction(createThunk) {
      let result = await dispatch(createThunk({}));
      // A renewal can restore 10 active places, so the resumed thunk can reach a limit again.
      while (result.status === 'plusRequired') {
        const outcome = await openPaywall(result.feature);
        if (outcome === 'closed') return null;
        result = await dispatch(createThunk(outcome === 'replace' ? { isReplacement: true } : {}));
      }
      if (result.error) showErrorToast(t(`errors.${result.error}`));
      if (result.notice) showSuccessToast(t(`notices.${result.notice.code}`, result.notice.values));
      return result.status === 'success' ? result : null;
    }

    async function runWithPlus(feature, callback) {
      if (await runAction(() => requirePlus(feature))) await callback?.();
    }

    return { runAction, runWithPlus };
  }, [dispatch, openPaywall, t]);
}
