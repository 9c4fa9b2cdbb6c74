import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { usePaywall } from '../contexts/PaywallContext';
import { requirePlus } from '../store/entitlement/thunks';
import { showErrorToast } from '../utils/toast';

/**
 * Runs thunks that return a result from `store/results.js`. A Plus requirement opens the Paywall
 * and runs the thunk again after a purchase, and an error shows as a toast.
 *
 * - `runAction(createThunk)` resolves to true on success. `createThunk` receives
 *   `{ isReplacement: true }` when the user chose to replace the day's place instead of buying.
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
        if (outcome === 'closed') return false;
        result = await dispatch(createThunk({ isReplacement: outcome === 'replace' }));
      }
      if (result.error) showErrorToast(t(`errors.${result.error}`));
      return result.status === 'success';
    }

    async function runWithPlus(feature, callback) {
      if (await runAction(() => requirePlus(feature))) await callback?.();
    }

    return { runAction, runWithPlus };
  }, [dispatch, openPaywall, t]);
}
