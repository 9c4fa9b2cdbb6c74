import { reloadAppAsync } from 'expo';
import * as Device from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { createDevice } from '../../services/device';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid-1' }));
jest.mock('expo-device', () => ({ __esModule: true, ...jest.requireActual('expo-device') }));
jest.mock('expo-localization');

let device;

beforeEach(() => {
  getLocales.mockReturnValue([{ measurementSystem: 'metric' }]);
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  device = createDevice();
});

test.each([
  ['PHONE', 'phone'],
  ['TABLET', 'tablet'],
  ['DESKTOP', 'desktop'],
  ['UNKNOWN', 'phone'],
])('getDeviceType maps %s to %s', (typeName, expected) => {
  jest.replaceProperty(Device, 'deviceType', Device.DeviceType[typeName]);

  expect(device.getDeviceType()).toBe(expected);
});

test.each([
  ['metric', 'metric'],
  ['us', 'imperial'],
  ['uk', 'imperial'],
  [null, 'metric'],
])('measurementSystem %s gives %s units', (measurementSystem, expected) => {
  getLocales.mockReturnValue([{ measurementSystem }]);

  expect(device.getLocalePreferences().units).toBe(expected);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('a 24 h clock setting of %s is read as %s', (uses24hourClock, expected) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);

  expect(device.getLocalePreferences().uses24HourClock).toBe(expected);
});

test('createId returns a UUID from expo-crypto', () => {
  expect(device.createId()).toBe('uuid-1');
});

test('openUrl passes the URL to Linking', async () => {
  await device.openUrl('https://example.com/?mode=walking');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/?mode=walking');
});

test("openSystemSettings opens the app's settings", async () => {
  await device.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledWith();
});

test("openAlarmSettings opens Android's exact-alarm settings", async () => {
  await device.openAlarmSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

test('restartApp reloads the app without forwarding a press event', async () => {
  await device.restartApp({ nativeEvent: {} });

  expect(reloadAppAsync).toHaveBeenCalledWith();
});
