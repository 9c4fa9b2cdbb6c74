import { act, renderAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import './failOnDiagnostics';
import { advanceTime, flushUpdates } from './fakeClock';
import { fakeNativeComponents } from './fakeNativeComponents';
import { createScenario, POCITOS } from './screenScenario';
import { App } from '../../App';
import { SECOND_MS } from '../../constants/time';
import { createFakeEmitter } from '../../dev/fakeEmitter';
import { initLocalization } from '../../locales/initLocalization';
import { createStore } from '../../store/createStore';
import { refreshEntitlement } from '../../store/entitlement/thunks';
import { savePlace } from '../../store/places/thunks';
import { choosePlace } from '../../store/plan/thunks';
import { onboardingCompleted } from '../../store/settings/onboardingSlice';
import { saveWindow } from '../../store/settings/thunks';

// React's development build captures a stack per element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

const appStateEmitter = createFakeEmitter();
AppState.addEventListener.mockImplementation((eventName, listener) => ({
  remove: appStateEmitter.subscribe(listener),
}));

initLocalization();

// Recorded mock calls would keep every rendered tree in memory.
afterEach(() => jest.clearAllMocks());

async function mountApp({ store, persistor }, { components, renderSibling } = {}) {
  await renderAsync(
    <>
      <App
        store={store}
        persistor={persistor}
        components={{ ...fakeNativeComponents, ...components }}
      />
      {renderSibling?.(store)}
    </>,
  );
  await flushUpdates();
}

/** Launches the app with a new store on whatever `services.storage` holds. */
export function launchApp(services) {
  return mountApp(createStore(services));
}

/**
 * Renders the app for a user who has finished onboarding, and returns its services.
 *
 * @param {object} options.services Defaults to `createScenario` of the remaining options.
 * @param {object | null} options.place The start that is active today.
 * @param {object[]} options.savedPlaces Places to save and activate first, which requires Plus.
 * @param {Function} options.renderSibling Returns an element to mount beside the app, from the store.
 */
export async function renderApp({
  place = POCITOS,
  savedPlaces = [],
  outdoorWindow,
  components,
  renderSibling,
  ...options
} = {}) {
  const services = options.services ?? createScenario(options);
  const { store, persistor, rehydration } = createStore(services);
  await rehydration;
  store.dispatch(onboardingCompleted());
  await store.dispatch(refreshEntitlement());
  if (outdoorWindow) store.dispatch(saveWindow(outdoorWindow));
  for (const savedPlace of savedPlaces) await store.dispatch(savePlace(savedPlace));
  if (place) await store.dispatch(choosePlace({ start: place }));
  await mountApp({ store, persistor }, { components, renderSibling });
  return services;
}

/** Lets pending storage writes finish, unmounts the app, and then advances the clock. */
export async function quitApp({ downtimeMs = 0 } = {}) {
  await advanceTime(SECOND_MS);
  await screen.unmountAsync();
  await jest.advanceTimersByTimeAsync(downtimeMs);
}

/** Backgrounds the app for `durationMs`, during which no timer runs, and foregrounds it again. */
export async function suspendApp(durationMs = 0) {
  await act(async () => appStateEmitter.emit('background'));
  jest.setSystemTime(Date.now() + durationMs);
  await act(async () => appStateEmitter.emit('active'));
  await flushUpdates();
}
