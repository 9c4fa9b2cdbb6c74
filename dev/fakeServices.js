import { createFakeBackgroundTask } from './fakeBackgroundTask';
import { createFakeBilling } from './fakeBilling';
import { createFakeCalendar } from './fakeCalendar';
import { createFakeDevice } from './fakeDevice';
import { createFakeHealth } from './fakeHealth';
import { createFakeLocation } from './fakeLocation';
import { createFakeLog } from './fakeLog';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeSharing } from './fakeSharing';
import { createFakeStorage } from './fakeStorage';

/** Creates an in-memory fake of every service except `api`. */
export function createFakeServices() {
  return {
    backgroundTask: createFakeBackgroundTask(),
    billing: createFakeBilling(),
    calendar: createFakeCalendar(),
    device: createFakeDevice(),
    health: createFakeHealth(),
    location: createFakeLocation(),
    log: createFakeLog(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
  };
}
