import { useSelector } from 'react-redux';

import { selectPlanView } from '../store/plan/viewSelectors';

/** Returns `selectPlanView` for a query whose identity is stable between renders. */
export function usePlanView(query) {
  return useSelector((state) => selectPlanView(state, query));
}
