const CATEGORY_MAX_AQIS = [50, 100, 150, 200, 300, 500];

// A relative tolerance. Float32 storage turns 225.4 into 225.399994, which must not
// truncate to 225.3. Measurements have far fewer digits, so no real value is moved.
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
  const step = Math.max(0, Math.floor(concentration * stepsPerUnit * (1 + TRUNCATION_TOLERANCE)));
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

/** Returns `computeSubIndex` of each of `concentrations` plus `increment`. */
export function computeSubIndices(pollutant, concentrations, increment = 0) {
  const table = BREAKPOINT_TABLES[pollutant];
  return concentrations.map((concentration) => applyTable(table, concentration + increment));
}
