// An activity is one walk or jog, from its start to its finish.
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

import { getAqiCategory, isAqiUnhealthy, MIN_SIGNIFICANT_AQI_DIFFERENCE } from './aqi';
import { getEstimate } from './aqiSeries';
import { getLimitedCause } from './dataState';
import { HOUR_MS, SECOND_MS } from '../constants/time';
import { getEpochHour } from '../utils/time';

// The highest peak AQI of each code, and of a start that may be recommended. They follow the EPA's
// activity guide for particle pollution.
const MAX_PEAK_AQI = {
  general: { unrestricted: 100, recommendable: 150, reduceEffort: 200 },
  sensitive: { unrestricted: 50, recommendable: 100, reduceEffort: 150 },
};

/** Returns `startMs` and the start of every later grid hour that begins before the finish. */
function listSampleTimes(startMs, durationS) {
  const lastEpochHour = getEpochHour(startMs + durationS * SECOND_MS - 1);
  return range(getEpochHour(startMs), lastEpochHour + 1).map((epochHour) =>
    Math.max(startMs, epochHour * HOUR_MS),
  );
}

function getCode({ peakAqi, limitedCause }, maxPeakAqi) {
  if (limitedCause !== null && !isAqiUnhealthy(peakAqi)) return 'unknown';
  if (peakAqi <= maxPeakAqi.unrestricted) return 'unrestricted';
  return peakAqi <= maxPeakAqi.reduceEffort ? 'reduceEffort' : 'stayIndoors';
}

/**
 * @typedef {object} ActivityEstimate
 * @property {'unrestricted' | 'reduceEffort' | 'stayIndoors' | 'unknown'} code Judges `peakAqi`.
 * @property {number} startMs
 * @property {boolean} isNow
 * @property {number | null} estAqi The start hour's AQI, with its `category`.
 * @property {number | null} peakAqi The highest known hourly AQI before the finish, with its
 *   `peakCategory`. It begins at `peakMs`.
 * @property {boolean} isWorsening The peak is noticeably above the start hour's AQI.
 * @property {string | null} limitedCause That of the activity's first `limited` hour.
 * @property {boolean} isStartKnown `estAqi` is not `limited`, or is a known value above 100.
 * @property {boolean} hasAcceptableAqi No hour is `limited`, and the peak is low enough to recommend.
 */

/** @returns {ActivityEstimate} */
export function estimateActivity({ aqiSeries, startMs, nowMs, isSensitiveGroup }) {
  const { durationS, fetchedAt } = aqiSeries;
  const samples = listSampleTimes(startMs, durationS).map((timeMs) => {
    const estimate = getEstimate(aqiSeries, timeMs);
    const limitedCause = getLimitedCause({ estimate, fetchedAt, nowMs });
    return { timeMs, estAqi: estimate.estAqi, limitedCause };
  });
  const [{ estAqi }] = samples;
  const { estAqi: peakAqi, timeMs: peakMs } = maxBy(samples, 'estAqi') ?? samples[0];
  const limitedCause = samples.find((sample) => sample.limitedCause)?.limitedCause ?? null;
  const category = getAqiCategory(estAqi);
  const peakCategory = getAqiCategory(peakAqi);
  const maxPeakAqi = isSensitiveGroup ? MAX_PEAK_AQI.sensitive : MAX_PEAK_AQI.general;
  return {
    code: getCode({ peakAqi, limitedCause }, maxPeakAqi),
    startMs,
    isNow: startMs === nowMs,
    estAqi,
    category,
    peakAqi,
    peakCategory,
    peakMs,
    isWorsening: peakCategory !== category || peakAqi - estAqi >= MIN_SIGNIFICANT_AQI_DIFFERENCE,
    limitedCause,
    isStartKnown: samples[0].limitedCause === null || isAqiUnhealthy(estAqi),
    hasAcceptableAqi: limitedCause === null && peakAqi <= maxPeakAqi.recommendable,
  };
}
