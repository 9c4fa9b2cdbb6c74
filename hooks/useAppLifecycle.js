import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { useForegroundEffect } from './useForegroundEffect';
import { MINUTE_MS } from '../constants/time';
import { syncClock } from '../store/device/slice';
import { selectHasPlusExpired } from '../store/entitlement/selectors';
import { refreshEntitlement } from '../store/entitlement/thunks';
import { connectServices, refreshOnForeground } from '../store/lifecycle';
import { selectIsRefreshDue, selectPlanPlace } from '../store/plan/selectors';
import { refreshPlan } from '../store/plan/thunks';
import { selectPlacesDueForSummary } from '../store/summaries/selectors';
import { prepareDueSummaries } from '../store/summaries/thunks';

/** Advances the store's clock at the start of every minute. */
function useMinuteClock(dispatch) {
  useEffect(() => {
    let timer;
    function scheduleTick() {
      timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    function handleTick() {
      dispatch(syncClock());
      scheduleTick();
    }
    scheduleTick();
    return () => clearTimeout(timer);
  }, [dispatch]);
}

/** Keeps the clock, the entitlement, the plan and the summaries current while the app is open. */
export function useAppLifecycle() {
  const dispatch = useDispatch();
  useMinuteClock(dispatch);

  useEffect(() => dispatch(connectServices()), [dispatch]);

  useForegroundEffect(() => dispatch(refreshOnForeground()));

  const hasPlusExpired = useSelector(selectHasPlusExpired);
  useEffect(() => {
    if (hasPlusExpired) dispatch(refreshEntitlement());
  }, [dispatch, hasPlusExpired]);

  const isRefreshDue = useSelector((state) => selectIsRefreshDue(state, selectPlanPlace(state)));
  useEffect(() => {
    if (isRefreshDue) dispatch(refreshPlan());
  }, [dispatch, isRefreshDue]);

  const duePlaces = useSelector(selectPlacesDueForSummary, shallowEqual);
  useEffect(() => {
    if (duePlaces.length > 0) dispatch(prepareDueSummaries());
  }, [dispatch, duePlaces]);

  // A summary that failed stays in `duePlaces`, so the effect above does not retry it.
  const isSummaryRetryDue = useSelector((state) =>
    duePlaces.some((place) => selectIsRefreshDue(state, place)),
  );
  useEffect(() => {
    if (isSummaryRetryDue) dispatch(prepareDueSummaries());
  }, [dispatch, isSummaryRetryDue]);
}
