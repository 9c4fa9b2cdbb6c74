import { flushUserData } from './persistence/thunks';
import { createNotice } from './results';

/** Resolves to `createNotice(code, values)` once storage holds every change, else to a failure. */
export function confirmWrite(code, values) {
  return async (dispatch) => {
    const result = await dispatch(flushUserData());
    return result.status === 'success' ? createNotice(code, values) : result;
  };
}
