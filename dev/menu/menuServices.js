import { addAqiScenario } from './aqiScenario';
import { addEntitlementPersistence } from './entitlementPersistence';
import { addLocationReplay } from './locationReplay';
import { addOfflineSwitch } from './offlineSwitch';

function addDeviceOverrides(device) {
  let deviceType = null;
  const localeOverrides = {};
  return {
    ...device,
    getDeviceType: () => deviceType ?? device.getDeviceType(),
    setDeviceType(value) {
      deviceType = value;
    },
    getLocalePreferences: () => ({ ...device.getLocalePreferences(), ...localeOverrides }),
    setUses24HourClock(value) {
      localeOverrides.uses24HourClock = value;
    },
  };
}

/**
 * Adds the controls that the developer menu needs to `services`. `billing` must be the fake;
 * the others may be real adapters.
 */
export function createMenuServices(services) {
  const billing = addEntitlementPersistence(services.billing, services.storage);
  const { api, aqiScenario } = addAqiScenario(services.api);
  return {
    ...services,
    ...addOfflineSwitch({ ...services, api, billing }),
    aqiScenario,
    device: addDeviceOverrides(services.device),
    location: addLocationReplay(services.location),
  };
}
