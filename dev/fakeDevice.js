/** A phone with metric units and a 24 h clock, which records what the app asks it to open. */
export function createFakeDevice() {
  const openedUrls = [];
  let deviceType = 'phone';
  let localePreferences = { units: 'metric', uses24HourClock: true };
  let hasTimeZoneChanged = false;
  let osVersion = '18.4';
  let isGoogleMapsInstalled = false;
  let settingsOpenCount = 0;
  let restartCount = 0;

  return {
    getDeviceType: () => deviceType,
    getLocalePreferences: () => localePreferences,
    getHasTimeZoneChanged: () => hasTimeZoneChanged,
    getOsVersion: () => osVersion,
    getIsGoogleMapsInstalled: async () => isGoogleMapsInstalled,
    // Random, because a counter would repeat the ids that an earlier launch stored.
    createId: () => Math.random().toString(36).slice(2),
    async openUrl(url) {
      openedUrls.push(url);
    },
    async openSystemSettings() {
      settingsOpenCount += 1;
    },
    async openAlarmSettings() {
      settingsOpenCount += 1;
    },
    async restartApp() {
      restartCount += 1;
    },

    setDeviceType(value) {
      deviceType = value;
    },
    setLocalePreferences(changes) {
      localePreferences = { ...localePreferences, ...changes };
    },
    setHasTimeZoneChanged(value) {
      hasTimeZoneChanged = value;
    },
    setOsVersion(value) {
      osVersion = value;
    },
    setIsGoogleMapsInstalled(value) {
      isGoogleMapsInstalled = value;
    },
    getOpenedUrls: () => [...openedUrls],
    getSettingsOpenCount: () => settingsOpenCount,
    getRestartCount: () => restartCount,
  };
}
