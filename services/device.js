import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as Device from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';

// The United Kingdom also measures walking distances in miles.
const IMPERIAL_MEASUREMENT_SYSTEMS = ['us', 'uk'];

function getDeviceType() {
  if (Device.deviceType === Device.DeviceType.DESKTOP) return 'desktop';
  return Device.deviceType === Device.DeviceType.TABLET ? 'tablet' : 'phone';
}

function getLocalePreferences() {
  const [{ measurementSystem }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    units: IMPERIAL_MEASUREMENT_SYSTEMS.includes(measurementSystem) ? 'imperial' : 'metric',
    uses24HourClock: uses24hourClock ?? true,
  };
}

const getTimeZone = () => getCalendars()[0].timeZone;

/** Must be created at launch, when `Date` takes its time zone. */
export function createDevice() {
  const launchTimeZone = getTimeZone();

  return {
    getDeviceType,
    getLocalePreferences,
    getHasTimeZoneChanged: () => getTimeZone() !== launchTimeZone,
    /** For example "18.4.1". */
    getOsVersion: () => Device.osVersion,
    /** iOS only. Rejects unless `LSApplicationQueriesSchemes` lists the scheme. */
    getIsGoogleMapsInstalled: () => Linking.canOpenURL('comgooglemaps://'),
    createId: () => randomUUID(),
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
    /** Android 12 and later only. */
    openAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
    restartApp: () => reloadAppAsync(),
  };
}
