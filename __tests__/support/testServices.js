import { createFakeApi } from './fakeApi';
import { createFakeStorage } from './fakeStorage';
import { createFakeBackgroundTask } from '../../dev/fakeBackgroundTask';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakeCalendar } from '../../dev/fakeCalendar';
import { createFakeDevice } from '../../dev/fakeDevice';
import { createFakeHealth } from '../../dev/fakeHealth';
import { createFakeLocation } from '../../dev/fakeLocation';
import { createFakeNetwork } from '../../dev/fakeNetwork';
import { createFakeNotifications } from '../../dev/fakeNotifications';
import { createFakeSharing } from '../../dev/fakeSharing';

/** Creates a fake of every service. Passing them to a second `createStore` is a restart. */
export function createTestServices() {
  const network = createFakeNetwork();
  return {
    api: createFakeApi(network),
    backgroundTask: createFakeBackgroundTask(),
    billing: createFakeBilling(),
    calendar: createFakeCalendar(),
    device: createFakeDevice(),
    health: createFakeHealth(),
    location: createFakeLocation(),
    network,
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
  };
}
