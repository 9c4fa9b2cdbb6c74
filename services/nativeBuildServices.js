import { createBackgroundTask } from './backgroundTask';
import { createHealth } from './health';
import { createLocation } from './location';
import { createLocationTaskTracker } from './locationTaskTracker';

/** The services that need a native build. Importing this module in Expo Go throws. */
export function createNativeBuildServices(log) {
  return {
    backgroundTask: createBackgroundTask(log),
    health: createHealth(),
    location: createLocation(createLocationTaskTracker(log)),
  };
}
