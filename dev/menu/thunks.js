// The menu's actions. They need the services of `createMenuServices` as the extra argument.
import { refreshPermissions } from '../../store/device/thunks';
import { refreshEntitlement } from '../../store/entitlement/thunks';
import { selectGuidedWalk } from '../../store/guidedWalk/slice';
import { refreshOnForeground } from '../../store/refresh';
import { backdateStoredData } from './dataAge';

/** Takes 'starter', 'plus' or 'lapsed'. The store learns of it only from a `Billing` reply. */
export function setSubscription(subscription) {
  return (dispatch, getState, { billing }) => {
    if (subscription === 'lapsed') billing.lapseSubscription();
    else billing.setTier(subscription);
    return dispatch(refreshEntitlement());
  };
}

export function setPermission(serviceName, permission) {
  return (dispatch, getState, services) => {
    services[serviceName].setPermission(permission);
    return dispatch(refreshPermissions());
  };
}

export function setDeviceType(deviceType) {
  return (dispatch, getState, { device }) => {
    device.setDeviceType(deviceType);
    return dispatch(refreshOnForeground());
  };
}

export function setUses24HourClock(uses24HourClock) {
  return (dispatch, getState, { device }) => {
    device.setUses24HourClock(uses24HourClock);
    return dispatch(refreshOnForeground());
  };
}

/** An age above 0 also goes offline, since a refresh would replace the data. 0 goes online. */
export function setDataAge(ageHours) {
  return async (dispatch, getState, { network }) => {
    await network.setIsForcedOffline(ageHours > 0);
    if (ageHours > 0) await dispatch(backdateStoredData(ageHours));
    await dispatch(refreshOnForeground());
  };
}

/** Applies to the current guided walk and to later ones. A `speedFactor` of 0 stops the replay. */
export function setReplaySpeed(speedFactor) {
  return (dispatch, getState, { location }) =>
    location.setReplay({ speedFactor, getPath: () => selectGuidedWalk(getState())?.route.path });
}
