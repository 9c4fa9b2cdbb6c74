/**
 * An invented network of the density that a city of a million has. `pm25Excess` is what local
 * sources add to the regional forecast, in µg/m³.
 */
const MONITORS = [
  { name: 'Tres Cruces', lat: -34.894, lon: -56.166, pm25Excess: 1.5, hasGasAnalyzers: true },
  { name: 'Cerro', lat: -34.888, lon: -56.257, pm25Excess: 1 },
  { name: 'Colón', lat: -34.803, lon: -56.222, pm25Excess: 2, hasGasAnalyzers: true },
  { name: 'Carrasco', lat: -34.886, lon: -56.057, pm25Excess: -0.5 },
];

/** Lists the `sites` of `formatObservationFile` for the hour that starts at `timeMs`. */
export function simulateSites(getConcentrations, timeMs) {
  return MONITORS.map(({ pm25Excess, hasGasAnalyzers, ...site }, index) => {
    const { pm25, pm10, o3, no2 } = getConcentrations({ ...site, timeMs });
    return {
      ...site,
      siteId: `858${String(index + 1).padStart(9, '0')}`,
      pm25: pm25 + pm25Excess,
      pm10: pm10 + pm25Excess,
      ...(hasGasAnalyzers && { o3, no2 }),
    };
  });
}
