import { createCalendar } from './calendar';
import { createDevice } from './device';
import { createLog } from './log';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createSharing } from './sharing';
import { createStorage } from './storage';

/** The services that are the same in a release build and in Expo Go. */
export function createCommonServices() {
  return {
    calendar: createCalendar(),
    device: createDevice(),
    log: createLog(),
    network: createNetwork(),
    notifications: createNotifications(),
    sharing: createSharing(),
    storage: createStorage(),
  };
}
