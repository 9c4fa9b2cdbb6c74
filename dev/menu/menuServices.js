import { addEntitlementPersistence } from './entitlementPersistence';
import { addLocationReplay } from './locationReplay';
import { addOfflineSwitch } from './offlineSwitch';

function addDeviceTypeOverride(device) {
  let deviceType = null;
  return {
    ...device,
    getDeviceType: () => deviceType ?? device.getDeviceType(),
    setDeviceType(value) {
      deviceType = value;
    },
  };
}

/**
 * Adds the controls that the developer menu needs to `services`. `backgroundTask`, `billing` and
 * `health` must be the fakes; the others may be real adapters.
 */
export function createMenuServices(services) {
  const billing = addEntitlementPersistence(services.billing, services.storage);
  return {
    ...services,
    ...addOfflineSwitch({ ...services, billing }),
    device: addDeviceTypeOverride(services.device),
    location: addLocationReplay(services.location),
  };
}
