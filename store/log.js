/** Lets a component reach `services.log`. Thunks call it directly. */
export function reportError(operationName, error) {
  return (dispatch, getState, { log }) => log.reportError(operationName, error);
}
