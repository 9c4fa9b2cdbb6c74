// The entry point for a browser, loaded by public/preview.html.
import '@expo/metro-runtime';

import { startApp } from '../startApp';
import { createPreviewComponents } from './preview/previewComponents';
import { createPreviewServices } from './preview/previewServices';

const services = createPreviewServices();
const store = startApp({ services, components: createPreviewComponents(services) });

// Browser tests and the browser console control the fakes through this object.
window.breezeway = { services, store };
