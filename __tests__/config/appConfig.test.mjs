import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { test } from 'node:test';

const output = execSync('npx expo config --type introspect --json', {
  cwd: new URL('../..', import.meta.url),
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_PRIVACY_CONTACT: 'privacy@example.com',
    GOOGLE_MAPS_ANDROID_API_KEY: 'test-maps-key',
  },
});
const appConfig = JSON.parse(output);
const { ios, android } = appConfig._internal.modResults;
const { manifest } = android.manifest;

const usageDescriptionKeys = Object.keys(ios.infoPlist).filter((key) =>
  key.endsWith('UsageDescription'),
);

test('iOS declares only the calendar, health, foreground location and motion texts', () => {
  assert.deepEqual(usageDescriptionKeys.toSorted(), [
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
});

test("no iOS permission text is a plugin's default", () => {
  for (const key of usageDescriptionKeys) {
    assert.match(ios.infoPlist[key], /^Breezeway .*(route|walk)/);
  }
});

test('iOS declares only the location and processing background modes', () => {
  assert.deepEqual(ios.infoPlist.UIBackgroundModes.toSorted(), ['location', 'processing']);
});

test('iOS has only the HealthKit entitlement', () => {
  assert.deepEqual(ios.entitlements, { 'com.apple.developer.healthkit': true });
});

test('Android requests only the permissions that the app uses', () => {
  const permissionNames = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  assert.deepEqual(permissionNames.toSorted(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_CALENDAR',
    'health.WRITE_EXERCISE',
    'health.WRITE_EXERCISE_ROUTE',
  ]);
});

test('the Android manifest takes the Maps key from the environment', () => {
  const entry = manifest.application[0]['meta-data'].find(
    ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
  );

  assert.equal(entry.$['android:value'], 'test-maps-key');
});

test("Android's minSdkVersion is Health Connect's minimum", () => {
  const property = android.gradleProperties.find(({ key }) => key === 'android.minSdkVersion');

  assert.equal(property.value, '26');
});

test("Health Connect's privacy policy links open the policy activity", () => {
  const [application] = manifest.application;
  const listHandlers = (actionName) =>
    [...application.activity, ...application['activity-alias']]
      .filter((element) =>
        element['intent-filter'].some(({ action }) => action[0].$['android:name'] === actionName),
      )
      .map(({ $ }) => $['android:targetActivity'] ?? $['android:name']);

  assert.deepEqual(listHandlers('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE'), [
    '.PrivacyPolicyActivity',
  ]);
  assert.deepEqual(listHandlers('android.intent.action.VIEW_PERMISSION_USAGE'), [
    '.PrivacyPolicyActivity',
  ]);
});

test("the policy activity's text is the Privacy article, with the configured contact", () => {
  const entry = android.strings.resources.string.find(({ $ }) => $.name === 'privacy_policy_text');

  assert.match(entry._, /^No account\nBreezeway has no sign-in.*contact privacy@example\.com\.$/s);
});

test('the theme follows the system', () => {
  assert.equal(ios.infoPlist.UIUserInterfaceStyle, 'Automatic');
});

test('tablets are supported', () => {
  assert.equal(appConfig.ios.supportsTablet, true);
});

test('iOS adopts the scene life cycle, which the iOS 27 SDK requires', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;

  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
});

test('iOS may ask whether Google Maps is installed', () => {
  assert.deepEqual(ios.infoPlist.LSApplicationQueriesSchemes, ['comgooglemaps']);
});
