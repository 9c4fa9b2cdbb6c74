import times from 'lodash/times';

import { SECOND_MS } from '../../constants/time';
import { DEFAULT_SPEED_MPS_BY_MODE } from '../../domain/routeRequest';
import { toPosition } from '../../utils/geo';
import { getPointAtOffset } from '../../utils/polyline';
import { UNKNOWN_SAMPLE_FIELDS } from '../fakeLocation';

// One second of walking.
const SAMPLE_SPACING_M = DEFAULT_SPEED_MPS_BY_MODE.walk;

/**
 * Wraps `location` and adds `setReplay({ speedFactor, getPath })`. While tracking runs and
 * `speedFactor` is above 0, samples along `getPath()`, a result of `measurePolyline`, replace the
 * provider's. `speedFactor` is an integer multiple of walking speed.
 */
export function addLocationReplay(location) {
  let replay = { speedFactor: 0, getPath: null };
  let offsetM = 0;
  let timer = null;

  const isReplaying = () => timer !== null && replay.speedFactor > 0 && Boolean(replay.getPath());
  const getReplayPosition = () => toPosition(getPointAtOffset(replay.getPath(), offsetM));

  function createNextSample(index) {
    offsetM += SAMPLE_SPACING_M;
    const timeMs = Math.round(Date.now() - SECOND_MS * (1 - (index + 1) / replay.speedFactor));
    return { ...UNKNOWN_SAMPLE_FIELDS, ...getReplayPosition(), timeMs };
  }

  return {
    ...location,
    getCurrentPosition: async () =>
      isReplaying() ? getReplayPosition() : location.getCurrentPosition(),
    async startTracking({ onSamples, ...options }) {
      await location.startTracking({
        ...options,
        onSamples(samples) {
          if (replay.speedFactor === 0) onSamples(samples);
        },
      });
      offsetM = 0;
      timer = setInterval(() => {
        if (isReplaying() && offsetM < replay.getPath().lengthM) {
          onSamples(times(replay.speedFactor, createNextSample));
        }
      }, SECOND_MS);
    },
    stopTracking() {
      clearInterval(timer);
      timer = null;
      return location.stopTracking();
    },

    setReplay(value) {
      replay = value;
    },
    getReplaySpeedFactor: () => replay.speedFactor,
  };
}
