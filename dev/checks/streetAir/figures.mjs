import { deviation, mean, sum } from 'd3-array';

/** Two routes whose measured NO2 differs by less than this, in µg/m³, are equally clean. */
const MIN_NO2_DIFFERENCE = 3;

/**
 * @typedef {object} Trial One request. Each `no2` is a measured mean in µg/m³, or undefined.
 * @property {{ no2?: number, segments: { estAqi: number, no2?: number }[] }[]} cards In rank order.
 * @property {number} [baselineNo2] The mean of the baseline's loops.
 */

const isMeasured = ({ no2 }) => no2 !== undefined;

/** @param {Trial[]} trials */
export function computeCorrectOrder(trials) {
  const differences = trials
    .map(({ cards }) => cards.filter(isMeasured))
    .flatMap((cards) =>
      cards.flatMap((card, rank) => cards.slice(rank + 1).map(({ no2 }) => no2 - card.no2)),
    )
    .filter((difference) => Math.abs(difference) >= MIN_NO2_DIFFERENCE);
  return {
    value: mean(differences, (difference) => Number(difference > 0)),
    sampleCount: differences.length,
  };
}

/** Pearson's r between the segments' estimated AQI and their measured NO2. */
export function computeSegmentCorrelation(trials) {
  const segments = trials
    .flatMap(({ cards }) => cards.flatMap((card) => card.segments))
    .filter(isMeasured);
  const [aqiScores, no2Scores] = ['estAqi', 'no2'].map((key) => {
    const values = segments.map((segment) => segment[key]);
    const [center, spread] = [mean(values), deviation(values)];
    return values.map((value) => (value - center) / spread);
  });
  return {
    value: sum(aqiScores, (score, index) => score * no2Scores[index]) / (segments.length - 1),
    sampleCount: segments.length,
  };
}

/** The share by which the first cards' measured NO2 is below that of the baseline's loops. */
export function computeSaving(trials) {
  const measuredTrials = trials.filter(
    ({ cards, baselineNo2 }) => cards[0]?.no2 !== undefined && baselineNo2 !== undefined,
  );
  const firstCardNo2 = mean(measuredTrials, ({ cards }) => cards[0].no2);
  return {
    value: 1 - firstCardNo2 / mean(measuredTrials, ({ baselineNo2 }) => baselineNo2),
    sampleCount: measuredTrials.length,
  };
}
