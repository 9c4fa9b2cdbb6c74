import { createListenerMiddleware } from '@reduxjs/toolkit';

/** Each feature's `startListening` options. An effect receives the services as `extra`. */
const LISTENERS = [];

/** Creates the listener middleware with the listeners that run for the store's whole lifetime. */
export function createListeners(services) {
  const listeners = createListenerMiddleware({
    extra: services,
    onError: (error) => services.log.reportError('runListener', error),
  });
  LISTENERS.forEach((options) => listeners.startListening(options));
  return listeners;
}
