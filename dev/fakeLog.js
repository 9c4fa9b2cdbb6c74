/** Collects each report in `reports`, as `{ operationName, error }`. */
export function createFakeLog() {
  const reports = [];
  return {
    reports,
    reportError(operationName, error) {
      reports.push({ operationName, error });
    },
  };
}
