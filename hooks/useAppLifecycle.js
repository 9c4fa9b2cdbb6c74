import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useForegroundEffect } from './useForegroundEffect';
import { MINUTE_MS } from '../constants/time';
import { syncClock } from '../store/device/slice';
import { connectServices } from '../store/lifecycle';
import { refreshOnForeground } from '../store/refresh';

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

/** Tells the store of the launch, of each minute and of each return to the foreground. */
export function useAppLifecycle() {
  const dispatch = useDispatch();
  useMinuteClock(dispatch);
  useEffect(() => dispatch(connectServices()), [dispatch]);
  useForegroundEffect(() => dispatch(refreshOnForeground()));
}
