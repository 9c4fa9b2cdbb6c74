/** Metres in a kilometre and in a mile. */
export const METERS_PER_DISTANCE_UNIT = { metric: 1000, imperial: 1609.344 };

/** Metres in a metre and in a foot. */
export const METERS_PER_SHORT_DISTANCE_UNIT = { metric: 1, imperial: 0.3048 };
