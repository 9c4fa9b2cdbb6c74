// The entry point for a browser, loaded by public/preview.html.
import '@expo/metro-runtime';
import { createRoot } from 'react-dom/client';

import { startApp } from '../startApp';
import { DevMenu } from './menu/DevMenu';
import { createMenuServices } from './menu/menuServices';
import { BrowserLauncher } from './preview/BrowserLauncher';
import { enableMouseScrolling } from './preview/mouseScrolling';
import { createPreviewComponents } from './preview/previewComponents';
import { createPreviewServices } from './preview/previewServices';

enableMouseScrolling();

const services = createMenuServices(createPreviewServices());
const store = startApp({ services, components: createPreviewComponents(services) });

// A root of its own, because Expo ignores AppRegistry's wrapper component in a browser.
createRoot(document.getElementById('dev-menu')).render(
  <DevMenu store={store} services={services} Launcher={BrowserLauncher} />,
);

// Browser tests and the browser console control the fakes through this object.
window.breezeway = { services, store };
