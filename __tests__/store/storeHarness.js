import get from 'lodash/get';
import mapKeys from 'lodash/mapKeys';
import pickBy from 'lodash/pickBy';

import { DEFAULT_REQUEST } from '../../domain/routeRequest';
import { initLocalization } from '../../locales/initLocalization';
import { createStore } from '../../store/createStore';
import { syncClock } from '../../store/device/slice';
import { refreshEntitlement } from '../../store/entitlement/thunks';
import { releaseWalkServices } from '../../store/guidedWalk/thunks';
import { selectActivePlaces, selectPlaceViews } from '../../store/places/selectors';
import { selectPlaces } from '../../store/places/slice';
import { savePlace } from '../../store/places/thunks';
import { selectPlanQuery } from '../../store/plan/selectors';
import { choosePlace } from '../../store/plan/thunks';
import { selectPlanView } from '../../store/plan/viewSelectors';
import { startRefreshing } from '../../store/refresh';
import { getEpochHour } from '../../utils/time';
import { START } from '../support/builders';
import '../support/failOnDiagnostics';
import { createTestServices } from '../support/testServices';

export const HOME = { name: 'Home', ...START };
export const WORK = { name: 'Work', lat: -34.86, lon: -56.2 };
export const BEACH = { name: 'Beach', lat: -34.89, lon: -56.05 };

export const AT_LIMIT = { status: 'plusRequired', feature: 'activePlaces' };

/** Returns a local `HH:MM` time, `dayOffset` days after Wednesday 10 June 2026. */
export function getLocalTimeMs(clockTime, dayOffset = 0) {
  return new Date(2026, 5, 10 + dayOffset, ...clockTime.split(':').map(Number)).getTime();
}

export function createRequest(targetDistanceM) {
  return { ...DEFAULT_REQUEST, targetDistanceM };
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Leaves the next call of a service's method pending, and returns the function that resolves it. */
export function deferNextCall(service, methodName) {
  let resolveCall;
  const promise = new Promise((resolve) => {
    resolveCall = resolve;
  });
  jest.spyOn(service, methodName).mockReturnValueOnce(promise);
  return (value) => {
    resolveCall(value);
    return flushPromises();
  };
}

/** Creates the services under fake timers that start at `nowMs`. */
export function setUpServices({ tier = 'starter', nowMs = getLocalTimeMs('06:00') } = {}) {
  jest.useFakeTimers({ now: nowMs });
  initLocalization();
  const services = createTestServices();
  services.billing.setTier(tier);
  return services;
}

/** Opens a store on `services` and runs the launch work, as the mounted app does. */
export async function launchApp(services = setUpServices()) {
  const { store, persistor, rehydration } = createStore(services);
  await rehydration;
  store.dispatch(releaseWalkServices());
  const stopRefreshing = store.dispatch(startRefreshing());
  await flushPromises();

  const { dispatch } = store;
  const select = (selector, ...args) => selector(store.getState(), ...args);

  function setTime(timeMs) {
    jest.setSystemTime(timeMs);
    dispatch(syncClock());
  }

  async function close() {
    stopRefreshing();
    await persistor.flush();
    persistor.pause();
  }

  async function restart() {
    await close();
    return launchApp(services);
  }

  return {
    ...services,
    services,
    dispatch,
    select,
    setTime,
    close,
    advanceTime: (durationMs) => setTime(Date.now() + durationMs),
    flushWrites: () => persistor.flush(),
    restart,
    restartOffline(elapsedMs = 0) {
      services.network.setIsConnected(false);
      jest.setSystemTime(Date.now() + elapsedMs);
      return restart();
    },
    setTier(tier) {
      services.billing.setTier(tier);
      return dispatch(refreshEntitlement());
    },
    /** Sets the AQI of the first day's hours that contain the given clock times. */
    setHourlyAqi(aqiByClockTime, defaultAqi) {
      const aqiByHour = mapKeys(aqiByClockTime, (_, time) => getEpochHour(getLocalTimeMs(time)));
      services.api.setAqi(({ timeMs }) => get(aqiByHour, getEpochHour(timeMs), defaultAqi));
    },
    choosePlace: (start, options) => dispatch(choosePlace({ start, ...options })),
    async savePlaces(starts) {
      for (const start of starts) await dispatch(savePlace(start));
    },
    findPlace: (name) => select(selectPlaces).find((place) => place.name === name),
    getActiveNames: () => select(selectActivePlaces).map(({ name }) => name),
    getCacheEntries: () =>
      pickBy(services.storage.getEntries(), (value, key) => key.startsWith('cache:')),
    getPlaceStatuses: () =>
      select(selectPlaceViews).map(({ place, status }) => [place.name, status]),
    getPlanView: () => select(selectPlanView, select(selectPlanQuery)),
  };
}

export function launchPlusApp() {
  return launchApp(setUpServices({ tier: 'plus' }));
}

/** Launches with `HOME` as the day's place. `options` are those of `setUpServices`. */
export async function launchAppAtHome(options) {
  const app = await launchApp(setUpServices(options));
  await app.choosePlace(HOME);
  return app;
}

/** Launches offline on the `entries` of a stored-data fixture, at noon UTC of its day. */
export function launchAppFromFixture(entries) {
  const services = setUpServices({ nowMs: Date.parse('2026-06-10T12:00:00Z') });
  services.storage.setEntries(entries);
  services.network.setIsConnected(false);
  services.billing.setIsReachable(false);
  return launchApp(services);
}
