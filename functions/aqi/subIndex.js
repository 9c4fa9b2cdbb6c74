const CATEGORY_MAX_AQIS = [50, 100, 150, 200, 300, 500];

// In truncation steps. Interpolation can turn 9.1 into 9.099999999999998, which must not
// truncate to 9.0. Measurements have far fewer digits, so no real value is moved.
const TRUNCATION_TOLERANCE = 1e-6;

/** Rows hold concentrations as integer counts of truncation steps, so that halves are exact. */
function createTable({ stepsPerUnit, maxConcentrations }) {
  const maxSteps = maxConcentrations.map((value) => Math.round(value * stepsPerUnit));
  const rows = maxSteps.map((highStep, index) => ({
    lowStep: index === 0 ? 0 : maxSteps[index - 1] + 1,
    highStep,
    lowAqi: index === 0 ? 0 : CATEGORY_MAX_AQIS[index - 1] + 1,
    highAqi: CATEGORY_MAX_AQIS[index],
  }));
  return { stepsPerUnit, rows };
}

/** The US EPA's breakpoints, 2024 revision. O3 uses the 8 h table, which ends at AQI 300. */
const BREAKPOINT_TABLES = {
  pm25: createTable({ stepsPerUnit: 10, maxConcentrations: [9, 35.4, 55.4, 125.4, 225.4, 325.4] }),
  pm10: createTable({ stepsPerUnit: 1, maxConcentrations: [54, 154, 254, 354, 424, 604] }),
  o3: createTable({ stepsPerUnit: 1, maxConcentrations: [54, 70, 85, 105, 200] }),
  no2: createTable({ stepsPerUnit: 1, maxConcentrations: [53, 100, 360, 649, 1249, 2049] }),
};

function applyTable({ stepsPerUnit, rows }, concentration) {
  const step = Math.max(0, Math.floor(concentration * stepsPerUnit + TRUNCATION_TOLERANCE));
  let rowIndex = 0;
  while (rowIndex < rows.length - 1 && step > rows[rowIndex].highStep) rowIndex++;
  const { lowStep, highStep, lowAqi, highAqi } = rows[rowIndex];
  return Math.round(lowAqi + ((highAqi - lowAqi) * (step - lowStep)) / (highStep - lowStep));
}

/**
 * Returns the integer US AQI of one pollutant's concentration, or NaN for NaN. Above the table,
 * the last row's slope continues.
 */
export function computeSubIndex(pollutant, concentration) {
  return applyTable(BREAKPOINT_TABLES[pollutant], concentration);
}

/** Returns `computeSubIndex` of each concentration as a Float32Array. */
export function computeSubIndices(pollutant, concentrations) {
  const table = BREAKPOINT_TABLES[pollutant];
  const subIndices = new Float32Array(concentrations.length);
  for (let index = 0; index < subIndices.length; index++) {
    subIndices[index] = applyTable(table, concentrations[index]);
  }
  return subIndices;
}
