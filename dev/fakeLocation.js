import { createFakeEmitter } from './fakeEmitter';
import { assertGranted, createFakePermission } from './fakePermission';

const POCITOS_POSITION = { lat: -34.9106, lon: -56.1504 };
export const UNKNOWN_SAMPLE_FIELDS = {
  accuracyM: null,
  altitudeM: null,
  altitudeAccuracyM: null,
  speedMps: null,
  courseDeg: null,
};

const createSample = (fields) => ({ timeMs: Date.now(), ...UNKNOWN_SAMPLE_FIELDS, ...fields });

/** A location provider in Pocitos, Montevideo, whose permission prompt is denied by default. */
export function createFakeLocation() {
  const permission = createFakePermission({ promptResponse: 'denied' });
  const watchEmitter = createFakeEmitter();
  let position = POCITOS_POSITION;
  let trackingError = null;
  let sampleListener = null;

  return {
    ...permission,
    async getCurrentPosition() {
      await assertGranted(permission, 'location');
      return position ?? new Promise(() => {});
    },
    async getLastKnownPosition() {
      await assertGranted(permission, 'location');
      return position;
    },
    async watchPosition(onSample) {
      await assertGranted(permission, 'location');
      if (position) onSample(createSample(position));
      return watchEmitter.subscribe(onSample);
    },
    getTrackingError: async () =>
      (await permission.getPermission()) === 'granted' ? trackingError : 'trackingDenied',
    async startTracking({ onSamples }) {
      await assertGranted(permission, 'location');
      sampleListener = onSamples;
    },
    async stopTracking() {
      sampleListener = null;
    },

    /** Takes `{ lat, lon }`, or null for a `getCurrentPosition` that never settles. */
    setPosition(value) {
      position = value;
    },
    /** Takes 'trackingServicesOff', 'trackingApproximate' or null. */
    setTrackingError(value) {
      trackingError = value;
    },
    /** Moves to the last sample, and delivers all to the listeners. Each needs `lat` and `lon`. */
    emitSamples(samples) {
      for (const { lat, lon } of samples) position = { lat, lon };
      const completeSamples = samples.map(createSample);
      sampleListener?.(completeSamples);
      completeSamples.forEach((sample) => watchEmitter.emit(sample));
    },
    getIsWatching: watchEmitter.hasListeners,
    getIsTracking: () => sampleListener !== null,
  };
}
