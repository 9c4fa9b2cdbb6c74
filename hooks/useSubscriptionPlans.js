import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { loadSubscriptionPlans } from '../store/entitlement/thunks';

/** Loads the store's plans. `plans` is null while they load. */
export function useSubscriptionPlans() {
  const dispatch = useDispatch();
  const [plans, setPlans] = useState(null);

  useEffect(() => {
    if (plans === null) dispatch(loadSubscriptionPlans()).then(setPlans);
  }, [dispatch, plans]);

  return { plans, reloadPlans: () => setPlans(null) };
}
