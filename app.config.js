const { articles } = require('./locales/en/articles.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.breezeway.mobile';
const NOTIFICATION_ICON = './assets/notification-icon.png';
const PRIVACY_CONTACT =
  process.env.EXPO_PUBLIC_PRIVACY_CONTACT?.trim() || articles.privacy.defaultContact;

module.exports = {
  name: 'Breezeway',
  slug: 'breezeway',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      LSApplicationQueriesSchemes: ['comgooglemaps'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // Places stay on the device, and a restored calendar event id would name another event.
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-icon-background.png',
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.WRITE_EXERCISE',
      'android.permission.health.WRITE_EXERCISE_ROUTE',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this one sees what every other plugin has added.
    './config/plugins/withoutUnusedCapabilities',
    [
      './config/plugins/withHealthConnectPrivacyPolicy',
      { article: articles.privacy, contact: PRIVACY_CONTACT },
    ],
    [
      './config/plugins/withVariableCheck',
      { platform: 'ios', requiredNames: ['EXPO_PUBLIC_FIREBASE_PROJECT_ID'] },
    ],
    [
      './config/plugins/withVariableCheck',
      {
        platform: 'android',
        requiredNames: ['EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'GOOGLE_MAPS_ANDROID_API_KEY'],
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Breezeway only saves your guided walks to Health. It does not read your health data.',
        NSHealthUpdateUsageDescription:
          'Breezeway saves each guided walk to Health as a walking workout with its route.',
      },
    ],
    'expo-background-task',
    [
      'expo-build-properties',
      {
        // Health Connect requires Android 8 (API level 26).
        android: { minSdkVersion: 26 },
        // An app built with the iOS 27 SDK crashes at launch without the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Breezeway adds the routes you schedule to your calendar, and removes them if you cancel.',
        remindersPermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Breezeway uses your location to find routes and air quality near you, and to follow a guided walk.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown, but expo-location links Core Motion, so App Store Connect requires the text.
        motionUsagePermission:
          'Breezeway follows a guided walk by location only. It does not read your motion activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: '#0868BE' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: '#F2F2F7',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0F1115' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
  ],
};
