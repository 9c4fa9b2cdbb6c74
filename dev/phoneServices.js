import { createLocation } from '../services/location';
import { createFakeBackgroundTask } from './fakeBackgroundTask';
import { createFakeHealth } from './fakeHealth';
import { createLocationWatchTracker } from './locationWatchTracker';

/** Replacements for the services whose native modules Expo Go lacks. */
export function createExpoGoServices() {
  return {
    backgroundTask: createFakeBackgroundTask(),
    health: createFakeHealth(),
    location: createLocation(createLocationWatchTracker()),
  };
}

/** Adds `runRefreshTask`, so that the developer menu can run the system's task at once. */
function addManualRun(backgroundTask) {
  let refreshHandler = null;
  return {
    ...backgroundTask,
    defineRefreshTask(handler) {
      refreshHandler = handler;
      backgroundTask.defineRefreshTask(handler);
    },
    runRefreshTask: () => refreshHandler(),
  };
}

/** The release's own adapters, loaded on call because their import throws in Expo Go. */
export function createDebugBuildServices(log) {
  const services = require('../services/nativeBuildServices').createNativeBuildServices(log);
  return { ...services, backgroundTask: addManualRun(services.backgroundTask) };
}
