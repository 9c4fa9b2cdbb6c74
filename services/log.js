// A message can quote a request or a cache key, and so a latitude or a longitude.
const DECIMAL_NUMBER_PATTERN = /-?\d+\.\d+/g;

/** Writes errors to the device's system log. Nothing is uploaded. */
export function createLog() {
  return {
    /** `operationName` is a constant such as "writeCacheEntry". Decimal numbers are redacted. */
    reportError(operationName, error) {
      const description = String(error?.stack ?? error).replace(DECIMAL_NUMBER_PATTERN, '<number>');
      // eslint-disable-next-line no-console
      console.warn(`${operationName} failed: ${description}`);
    },
  };
}
