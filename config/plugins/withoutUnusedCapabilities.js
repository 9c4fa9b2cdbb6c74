const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager adds this mode; the refresh task uses 'processing' instead. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

/** expo-notifications adds this entitlement; every notification of the app is local. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

module.exports = (config) => withoutPushEntitlement(withoutBackgroundFetch(config));
