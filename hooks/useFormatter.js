import { useSelector } from 'react-redux';

import { selectFormatter } from '../store/settings/selectors';

/** Returns the result of `createFormatter` for the user's units and clock. */
export function useFormatter() {
  return useSelector(selectFormatter);
}
