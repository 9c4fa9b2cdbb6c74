import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOffline } from '../store/device/slice';
import { loadSubscriptionPlans } from '../store/entitlement/thunks';

const LOADING_RESULT = { plans: null, failureCause: null };

/**
 * Loads the store's plans, and again on a change of connectivity until there are some. Returns the
 * result of `loadSubscriptionPlans`, with null `plans` while they load.
 */
export function useSubscriptionPlans() {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const [result, setResult] = useState(null);
  const isLoading = !result || (result.failureCause !== null && result.wasOffline !== isOffline);

  useEffect(() => {
    if (!isLoading) return;
    dispatch(loadSubscriptionPlans()).then((reply) =>
      setResult({ ...reply, wasOffline: isOffline }),
    );
  }, [dispatch, isLoading, isOffline]);

  return { ...(isLoading ? LOADING_RESULT : result), reloadPlans: () => setResult(null) };
}
