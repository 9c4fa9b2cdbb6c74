// Thunks that pass a route to another app.
import { t } from 'i18next';

import { createGpx, createGpxFileName } from '../../domain/gpx';
import { formatRouteTitle } from '../../locales/routeText';
import { createFailure, SUCCESS } from '../results';
import { markRouteStarted } from '../scheduledRoutes/thunks';

/** `url` is from `createDirectionsLink`. */
export function openDirections({ routeId, url }) {
  return async (dispatch, getState, { device }) => {
    try {
      await device.openUrl(url);
    } catch {
      return createFailure('directionsFailed');
    }
    await dispatch(markRouteStarted(routeId));
    return SUCCESS;
  };
}

export function shareGpx(route) {
  return async (dispatch, getState, { sharing }) => {
    const title = formatRouteTitle(route);
    try {
      await sharing.shareFile({
        fileName: createGpxFileName(title),
        contents: createGpx({ title, polyline: route.polyline, attribution: t('plan.mapCredit') }),
        mimeType: 'application/gpx+xml',
        uti: 'com.topografix.gpx',
      });
      return SUCCESS;
    } catch {
      return createFailure('shareFailed');
    }
  };
}
