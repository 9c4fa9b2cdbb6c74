import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { selectIsAwaitingApproval, selectIsExpiryUnconfirmed } from './selectors';
import { refreshEntitlement } from './thunks';

/** Creates a listener that reads the entitlement every `intervalMs` while `selectIsDue` holds. */
function createPollingListener(selectIsDue, intervalMs) {
  return {
    predicate: (action, state) => selectIsDue(state),
    async effect(action, { condition, dispatch, getState, subscribe, unsubscribe }) {
      unsubscribe();
      while (selectIsDue(getState())) {
        dispatch(refreshEntitlement());
        await condition((nextAction, state) => !selectIsDue(state), intervalMs);
      }
      subscribe();
    },
  };
}

/** `Billing` sends no events, so a renewal and an approved purchase have to be polled for. */
export const entitlementListeners = [
  createPollingListener(selectIsExpiryUnconfirmed, MINUTE_MS),
  createPollingListener(selectIsAwaitingApproval, 5 * SECOND_MS),
];
