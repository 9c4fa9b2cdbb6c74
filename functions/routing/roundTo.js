const SCALES = [1, 10, 100, 1000];

/** Rounds to at most 3 decimals. Adding 0 turns a result of -0 into 0. */
export const roundTo = (value, decimalCount) =>
  Math.round(value * SCALES[decimalCount]) / SCALES[decimalCount] + 0;
