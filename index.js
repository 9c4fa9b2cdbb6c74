import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

import { readFirebaseOptions } from './config/environment';
import { createApi } from './services/api';
import { createBackgroundTask } from './services/backgroundTask';
import { createBilling } from './services/billing';
import { createCommonServices } from './services/commonServices';
import { createHealth } from './services/health';
import { createLocation } from './services/location';
import { createLocationTaskTracker } from './services/locationTaskTracker';
import { nativeComponents } from './services/nativeComponents';
import { startApp } from './startApp';

startApp({
  services: {
    ...createCommonServices(),
    api: createApi(getFunctions(initializeApp(readFirebaseOptions()))),
    backgroundTask: createBackgroundTask(),
    billing: createBilling(),
    health: createHealth(),
    location: createLocation(createLocationTaskTracker()),
  },
  components: nativeComponents,
});
