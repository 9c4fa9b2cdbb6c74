import { clampToAdjacentCells, getCellKey, listWeightedCells } from './forecastLattice.js';
import { mapPollutants } from './pollutants.js';
import { HOUR_MS } from './time.js';

/** The hourly forecast of one fetch, in about 1.6 KB for each lattice cell. */
export class AreaForecast {
  #centerCell;
  #cellIndicesByKey;
  #firstHourMs;
  /** For each pollutant, every cell's value of the first hour, then of the second, and so on. */
  #concentrations;

  /**
   * @param options.cells The result of `listAreaCells(centerCell, monitors)`.
   * @param options.points The result of `parseForecast`, in the order of `cells`.
   * @param options.timesMs The consecutive hour starts to store.
   */
  constructor({ centerCell, cells, points, timesMs, fetchedAtMs }) {
    this.fetchedAtMs = fetchedAtMs;
    this.cellCount = cells.length;
    this.#centerCell = centerCell;
    this.#cellIndicesByKey = new Map(cells.map((cell, index) => [getCellKey(cell), index]));
    this.#firstHourMs = timesMs[0];
    this.#concentrations = mapPollutants((pollutant) =>
      Float32Array.from(
        timesMs.flatMap((timeMs) => points.map((point) => point[pollutant].get(timeMs) ?? NaN)),
      ),
    );
  }

  #getHourOffset(timeMs) {
    return ((timeMs - this.#firstHourMs) / HOUR_MS) * this.cellCount;
  }

  #listStoredCells(position) {
    const cells = listWeightedCells(position);
    const isStored = cells.every((cell) => this.#cellIndicesByKey.has(getCellKey(cell)));
    return isStored ? cells : listWeightedCells(clampToAdjacentCells(position, this.#centerCell));
  }

  /**
   * Returns the bilinear interpolation at `position` for the consecutive hours `timesMs`, with NaN
   * where a contributing cell has no value. Outside the stored cells it is the edge value.
   */
  interpolateSeries(pollutant, position, timesMs) {
    const values = this.#concentrations[pollutant];
    const series = timesMs.map(() => 0);
    for (const cell of this.#listStoredCells(position)) {
      const offset = this.#getHourOffset(timesMs[0]) + this.#cellIndicesByKey.get(getCellKey(cell));
      for (let hourIndex = 0; hourIndex < series.length; hourIndex++) {
        series[hourIndex] += cell.weight * (values[offset + hourIndex * this.cellCount] ?? NaN);
      }
    }
    return series;
  }

  /** Returns every cell's values, NaN included, for the consecutive stored hours `timesMs`. */
  getValues(pollutant, timesMs) {
    const offset = this.#getHourOffset(timesMs[0]);
    return this.#concentrations[pollutant].subarray(
      offset,
      offset + timesMs.length * this.cellCount,
    );
  }
}
