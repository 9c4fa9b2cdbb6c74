import { restartApp } from './thunks';
import { selectGuidedWalk } from '../guidedWalk/slice';
import { flushUserData } from '../persistence/thunks';

/**
 * Hermes keeps the UTC offset of its launch until the app reloads. A reload discards what is only
 * in memory, so it is skipped while a walk or its recap is open, or a change is not stored.
 */
export function restartIfTimeZoneChanged() {
  return async (dispatch, getState, { device, log }) => {
    if (!device.getHasTimeZoneChanged()) return;
    const { status } = await dispatch(flushUserData());
    if (status !== 'success' || selectGuidedWalk(getState()) !== null) return;
    await dispatch(restartApp()).catch((error) => log.reportError('restartApp', error));
  };
}
