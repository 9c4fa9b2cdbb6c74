import { createDistanceMeasurer, MIN_METERS_PER_DEGREE } from './distance.js';
import { mapPollutants } from './pollutants.js';

const NEIGHBOR_COUNT = 5;
const MAX_NEIGHBOR_DISTANCE_M = 60_000;
const MAX_CLOSE_NEIGHBOR_DISTANCE_M = 25_000;

/**
 * @typedef {{ observedAtMs: number, concentration: number }} Reading `observedAtMs` is the end of
 *   the averaging hour.
 * @typedef {{ siteId: string, lat: number, lon: number, readings: Reading[] }} Monitor Readings
 *   are newest first.
 */

function groupBySite(readings) {
  const monitorsBySiteId = new Map();
  for (const reading of readings.toSorted((a, b) => b.observedAtMs - a.observedAtMs)) {
    const { siteId, lat, lon } = reading;
    if (!monitorsBySiteId.has(siteId))
      monitorsBySiteId.set(siteId, { siteId, lat, lon, readings: [] });
    monitorsBySiteId.get(siteId).readings.push(reading);
  }
  return [...monitorsBySiteId.values()];
}

/** The monitors of one pollutant. */
class MonitorNetwork {
  #monitors;
  #neighborsByMonitor = new Map();

  constructor(readings) {
    this.#monitors = groupBySite(readings);
  }

  /** @returns {Monitor[]} */
  findMonitors(position, maxDistanceM) {
    const maxLatDifference = maxDistanceM / MIN_METERS_PER_DEGREE;
    const measureDistanceM = createDistanceMeasurer(position);
    return this.#monitors.filter(
      (monitor) =>
        Math.abs(monitor.lat - position.lat) <= maxLatDifference &&
        measureDistanceM(monitor) <= maxDistanceM,
    );
  }

  /** @returns {Monitor[]} Up to 5 other monitors within 60 km of `monitor`, nearest first. */
  findNeighbors(monitor) {
    if (!this.#neighborsByMonitor.has(monitor)) {
      const measureDistanceM = createDistanceMeasurer(monitor);
      const neighbors = this.findMonitors(monitor, MAX_NEIGHBOR_DISTANCE_M)
        .filter((other) => other !== monitor)
        .sort((a, b) => measureDistanceM(a) - measureDistanceM(b));
      this.#neighborsByMonitor.set(monitor, neighbors.slice(0, NEIGHBOR_COUNT));
    }
    return this.#neighborsByMonitor.get(monitor);
  }

  /** @returns {Monitor[]} The neighbors within 25 km, which smoke reaches in about an hour. */
  findCloseNeighbors(monitor) {
    const measureDistanceM = createDistanceMeasurer(monitor);
    return this.findNeighbors(monitor).filter(
      (neighbor) => measureDistanceM(neighbor) <= MAX_CLOSE_NEIGHBOR_DISTANCE_M,
    );
  }
}

/** Returns `{ [pollutant]: MonitorNetwork }` for readings from `parseObservations`, of any hours. */
export function createNetworks(readings) {
  return mapPollutants(
    (pollutant) =>
      new MonitorNetwork(readings.filter((reading) => reading.pollutant === pollutant)),
  );
}
