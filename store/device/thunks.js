import pTimeout from 'p-timeout';

import { SECOND_MS } from '../../constants/time';
import { createFailure, SUCCESS } from '../results';
import { permissionChanged, selectPermissions } from './slice';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;

function updatePermission(serviceName, methodName) {
  return async (dispatch, getState, services) => {
    const permission = await services[serviceName][methodName]().catch((error) => {
      services.log.reportError(`${serviceName}.${methodName}`, error);
      return 'undetermined';
    });
    dispatch(permissionChanged({ serviceName, permission }));
    return permission === 'granted';
  };
}

/** Prompts for a service's permission if the system still allows it. Resolves to true if granted. */
export function requestPermission(serviceName) {
  return updatePermission(serviceName, 'requestPermission');
}

export function refreshPermissions() {
  return (dispatch, getState) => {
    const serviceNames = Object.keys(selectPermissions(getState()));
    return Promise.all(
      serviceNames.map((name) => dispatch(updatePermission(name, 'getPermission'))),
    );
  };
}

/** On success the result has a `{ lat, lon }` `position`. */
export function locateUser() {
  return async (dispatch, getState, { location, log }) => {
    if (!(await dispatch(requestPermission('location')))) return createFailure('locationDenied');
    try {
      const position = await pTimeout(location.getCurrentPosition(), {
        milliseconds: POSITION_TIMEOUT_MS,
      });
      return { ...SUCCESS, position };
    } catch (error) {
      log.reportError('getCurrentPosition', error);
      return createFailure('locationUnavailable');
    }
  };
}

/** Resolves to a `{ lat, lon }` from the last 2 minutes, or null. It shows no prompt. */
export function getLastKnownPosition() {
  return async (dispatch, getState, { location, log }) => {
    if (!(await dispatch(updatePermission('location', 'getPermission')))) return null;
    try {
      return await location.getLastKnownPosition();
    } catch (error) {
      log.reportError('getLastKnownPosition', error);
      return null;
    }
  };
}

/**
 * Calls `onSample` with each foreground location sample. It needs the permission and shows no
 * prompt for it. Returns the function that unsubscribes.
 */
export function subscribeToPosition(onSample) {
  return (dispatch, getState, { location, log }) => {
    const pendingWatch = location
      .watchPosition(onSample)
      .catch((error) => log.reportError('watchPosition', error));
    return () => {
      pendingWatch.then((stopWatching) => stopWatching?.());
    };
  };
}

/** Resolves to `{ osVersion, isGoogleMapsInstalled }`. Both concern iOS only. */
export function getMapsAppSupport() {
  return async (dispatch, getState, { device, log }) => ({
    osVersion: device.getOsVersion(),
    isGoogleMapsInstalled: await device.getIsGoogleMapsInstalled().catch((error) => {
      log.reportError('getIsGoogleMapsInstalled', error);
      return false;
    }),
  });
}

export function restartApp() {
  return (dispatch, getState, { device }) => device.restartApp();
}

export function openLink(url) {
  return (dispatch, getState, { device }) => device.openUrl(url);
}

export function openSystemSettings() {
  return (dispatch, getState, { device }) => device.openSystemSettings();
}

export function openAlarmSettings() {
  return (dispatch, getState, { device }) => device.openAlarmSettings();
}

/** Asks again for a denied permission, and opens the system settings if it is still denied. */
export function recoverPermission(serviceName) {
  return async (dispatch) => {
    if (!(await dispatch(requestPermission(serviceName)))) await dispatch(openSystemSettings());
  };
}
