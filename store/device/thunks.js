import pTimeout from 'p-timeout';

import { SECOND_MS } from '../../constants/time';
import { createFailure, SUCCESS } from '../results';
import { permissionChanged, selectPermissions } from './slice';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;

function updatePermission(serviceName, methodName) {
  return async (dispatch, getState, services) => {
    const permission = await services[serviceName][methodName]().catch(() => 'undetermined');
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
  return async (dispatch, getState, { location }) => {
    if (!(await dispatch(requestPermission('location')))) return createFailure('locationDenied');
    try {
      const position = await pTimeout(location.getCurrentPosition(), {
        milliseconds: POSITION_TIMEOUT_MS,
      });
      return { ...SUCCESS, position };
    } catch {
      return createFailure('locationUnavailable');
    }
  };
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
