import { isWindowValid } from '../../domain/windows';
import { requestPermission } from '../device/thunks';
import { selectIsPlus } from '../entitlement/selectors';
import { flushUserData } from '../persistence/thunks';
import { createFailure, createPlusRequirement, SUCCESS } from '../results';
import { selectWindows } from './selectors';
import { settingsChanged } from './slice';
import { windowSaved } from './windowsSlice';

/** The service whose permission each of these settings needs. */
export const SERVICE_NAME_BY_SETTING = {
  healthEnabled: 'health',
  calendarEnabled: 'calendar',
  isWatchPaired: 'notifications',
  areAqiAlertsEnabled: 'notifications',
};

/** Saves `{ weekday, start, end, isEnabled? }`. The first window that is saved is the shared one. */
export function saveWindow(outdoorWindow) {
  return async (dispatch, getState) => {
    if (!isWindowValid(outdoorWindow)) return createFailure('emptyWindow');
    const weekday = selectWindows(getState()).length > 0 ? outdoorWindow.weekday : null;
    if (weekday !== null && !selectIsPlus(getState())) {
      return createPlusRequirement('weekdayWindows');
    }
    dispatch(windowSaved({ ...outdoorWindow, weekday }));
    return dispatch(flushUserData());
  };
}

/** Sets a key of `SERVICE_NAME_BY_SETTING`. Enabling it first requests the permission. */
export function setPermissionSetting(settingName, isEnabled) {
  return async (dispatch) => {
    const serviceName = SERVICE_NAME_BY_SETTING[settingName];
    if (isEnabled && !(await dispatch(requestPermission(serviceName)))) {
      return createFailure(`${serviceName}Denied`);
    }
    dispatch(settingsChanged({ [settingName]: isEnabled }));
    return SUCCESS;
  };
}
