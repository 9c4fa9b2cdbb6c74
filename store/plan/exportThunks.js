// Thunks that pass a route to another app.
import { t } from 'i18next';

import { createDirectionsUrl } from '../../domain/directions';
import { createGpx, createGpxFileName } from '../../domain/gpx';
import { formatRouteTitle } from '../../locales/routeText';
import { getLastKnownPosition } from '../device/thunks';
import { createFailure, SUCCESS } from '../results';
import { markRouteStarted } from '../scheduledRoutes/thunks';

/** `mapsApp` is from `listMapsApps`. */
export function openDirections({ route, mapsApp }) {
  return async (dispatch, getState, { device, log }) => {
    const userPosition = await dispatch(getLastKnownPosition());
    try {
      await device.openUrl(createDirectionsUrl({ route, mapsApp, userPosition }));
    } catch (error) {
      log.reportError('openDirections', error);
      return createFailure('directionsFailed');
    }
    await dispatch(markRouteStarted(route.id));
    return SUCCESS;
  };
}

export function shareGpx(route) {
  return async (dispatch, getState, { sharing, log }) => {
    const { polyline, elevationsM } = route;
    const title = formatRouteTitle(route);
    try {
      await sharing.shareFile({
        fileName: createGpxFileName(title),
        contents: createGpx({ title, polyline, elevationsM, attribution: t('plan.mapCredit') }),
        mimeType: 'application/gpx+xml',
        uti: 'com.topografix.gpx',
      });
      return SUCCESS;
    } catch (error) {
      log.reportError('shareGpx', error);
      return createFailure('shareFailed');
    }
  };
}
