import { restartApp } from './thunks';
import { selectTransaction } from '../entitlement/slice';
import { selectGuidedWalk } from '../guidedWalk/slice';
import { flushUserData } from '../persistence/thunks';

/**
 * Hermes keeps the UTC offset of its launch until the app reloads. A reload discards what is only
 * in memory, so it is skipped during a walk, its recap or a purchase, and while a change is not
 * stored.
 */
export function restartIfTimeZoneChanged() {
  return async (dispatch, getState, { device, log }) => {
    if (!device.getHasTimeZoneChanged()) return;
    const { status } = await dispatch(flushUserData());
    const isBusy = selectGuidedWalk(getState()) !== null || selectTransaction(getState()) !== null;
    if (status !== 'success' || isBusy) return;
    await dispatch(restartApp()).catch((error) => log.reportError('restartApp', error));
  };
}
