/** Adding 0 turns a result of -0 into 0. */
export const roundTo = (value, decimalCount) =>
  Math.round(value * 10 ** decimalCount) / 10 ** decimalCount + 0;
