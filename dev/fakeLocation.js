import { assertGranted, createFakePermission } from './fakePermission';

const POCITOS_POSITION = { lat: -34.9106, lon: -56.1504 };
export const UNKNOWN_SAMPLE_FIELDS = {
  accuracyM: null,
  altitudeM: null,
  altitudeAccuracyM: null,
  speedMps: null,
  courseDeg: null,
};

/** A location provider in Pocitos, Montevideo, whose permission prompt is denied by default. */
export function createFakeLocation() {
  const permission = createFakePermission({ promptResponse: 'denied' });
  let position = POCITOS_POSITION;
  let sampleListener = null;

  return {
    ...permission,
    async getCurrentPosition() {
      await assertGranted(permission, 'location');
      return position ?? new Promise(() => {});
    },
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
    /** Moves to the last sample, and delivers all while tracking. Each needs `lat` and `lon`. */
    emitSamples(samples) {
      for (const { lat, lon } of samples) position = { lat, lon };
      sampleListener?.(
        samples.map((sample) => ({ timeMs: Date.now(), ...UNKNOWN_SAMPLE_FIELDS, ...sample })),
      );
    },
    getIsTracking: () => sampleListener !== null,
  };
}
