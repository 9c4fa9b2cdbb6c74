import { createFakeApi } from './fakeApi';
import { createFakeServices } from '../../dev/fakeServices';

/** Creates a fake of every service. Passing them to a second `createStore` is a restart. */
export function createTestServices() {
  const services = createFakeServices();
  return { ...services, api: createFakeApi(services.network) };
}
