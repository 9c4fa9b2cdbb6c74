import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

import { readFirebaseOptions } from './config/environment';
import { createApi } from './services/api';
import { createBilling } from './services/billing';
import { createCommonServices } from './services/commonServices';
import { createNativeBuildServices } from './services/nativeBuildServices';
import { nativeComponents } from './services/nativeComponents';
import { startApp } from './startApp';

const commonServices = createCommonServices();

startApp({
  services: {
    ...commonServices,
    ...createNativeBuildServices(commonServices.log),
    api: createApi(getFunctions(initializeApp(readFirebaseOptions()))),
    billing: createBilling(),
  },
  components: nativeComponents,
});
