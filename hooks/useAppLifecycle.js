import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { useForegroundEffect } from './useForegroundEffect';
import { MINUTE_MS } from '../constants/time';
import { syncClock } from '../store/device/slice';
import { restartIfTimeZoneChanged } from '../store/device/timeZone';
import { releaseWalkServices } from '../store/guidedWalk/thunks';
import { refreshOnForeground, startRefreshing } from '../store/refresh';

/** Advances the store's clock at the start of every minute. */
function useMinuteClock(dispatch) {
  useEffect(() => {
    let timer;
    function scheduleTick() {
      timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    function handleTick() {
      dispatch(syncClock());
      if (AppState.currentState === 'active') dispatch(restartIfTimeZoneChanged());
      scheduleTick();
    }
    scheduleTick();
    return () => clearTimeout(timer);
  }, [dispatch]);
}

/** Tells the store of the launch, of each minute and of each return to the foreground. */
export function useAppLifecycle() {
  const dispatch = useDispatch();
  useMinuteClock(dispatch);
  useEffect(() => {
    dispatch(releaseWalkServices());
    return dispatch(startRefreshing());
  }, [dispatch]);
  useForegroundEffect(() => dispatch(refreshOnForeground()));
}
