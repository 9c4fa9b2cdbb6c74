import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeSubIndex } from '../../../functions/aqi/subIndex.js';

const BOUNDARY_AQIS = [0, 50, 51, 100, 101, 150, 151, 200, 201, 300, 301, 500];
const BOUNDARY_CONCENTRATIONS = {
  pm25: [0, 9, 9.1, 35.4, 35.5, 55.4, 55.5, 125.4, 125.5, 225.4, 225.5, 325.4],
  pm10: [0, 54, 55, 154, 155, 254, 255, 354, 355, 424, 425, 604],
  o3: [0, 54, 55, 70, 71, 85, 86, 105, 106, 200],
  no2: [0, 53, 54, 100, 101, 360, 361, 649, 650, 1249, 1250, 2049],
};

for (const [pollutant, concentrations] of Object.entries(BOUNDARY_CONCENTRATIONS)) {
  test(`computeSubIndex matches both sides of every ${pollutant} breakpoint`, () => {
    assert.deepEqual(
      concentrations.map((concentration) => computeSubIndex(pollutant, concentration)),
      BOUNDARY_AQIS.slice(0, concentrations.length),
    );
  });
}

for (const [behavior, pollutant, concentration, expectedAqi] of [
  ['truncates PM2.5 to 0.1 µg/m³', 'pm25', 9.0999, 50],
  ['truncates PM10 to 1 µg/m³', 'pm10', 54.99, 50],
  ['truncates O3 to 1 ppb', 'o3', 70.99, 100],
  ['truncates NO2 to 1 ppb', 'no2', 53.9, 50],
  ['ignores floating-point error below a step', 'pm25', 9.099999999999998, 51],
  ['rounds an exact half up', 'o3', 72, 105],
  ['gives 0 for a negative concentration', 'pm25', -22.1, 0],
  ['continues the Hazardous slope above 500', 'pm25', 372.1, 593],
  ['continues the last slope of the 8 h O3 table', 'o3', 294, 399],
  ['gives NaN for a missing concentration', 'pm25', NaN, NaN],
]) {
  test(`computeSubIndex ${behavior}`, () => {
    assert.equal(computeSubIndex(pollutant, concentration), expectedAqi);
  });
}
