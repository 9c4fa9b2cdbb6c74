import { mapPollutants } from './pollutants.js';
import { HOUR_MS } from './time.js';

/** The hourly forecast at the 3 × 3 points around a lattice cell, in about 14 KB. */
export class AreaForecast {
  /**
   * @param options.points The result of `parseForecast`.
   * @param options.timesMs The consecutive hour starts to store.
   */
  constructor({ latticeCell, points, timesMs, fetchedAtMs }) {
    this.latticeCell = latticeCell;
    this.fetchedAtMs = fetchedAtMs;
    this.firstHourMs = timesMs[0];
    this.pointCount = points.length;
    this.concentrations = mapPollutants((pollutant) =>
      Float32Array.from(
        timesMs.flatMap((timeMs) => points.map((point) => point[pollutant].get(timeMs) ?? NaN)),
      ),
    );
  }

  /** Returns the input of `interpolateSeries`, with a concentration or NaN for each of `timesMs`. */
  getLattice(pollutant, timesMs) {
    const values = this.concentrations[pollutant];
    const hourIndices = timesMs.map((timeMs) => (timeMs - this.firstHourMs) / HOUR_MS);
    const pointSeries = Array.from({ length: this.pointCount }, (_, pointIndex) =>
      hourIndices.map((hourIndex) => values[hourIndex * this.pointCount + pointIndex] ?? NaN),
    );
    return { latticeCell: this.latticeCell, pointSeries };
  }
}
