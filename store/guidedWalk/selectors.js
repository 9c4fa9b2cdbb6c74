import { getIneligibilityReason } from '../../domain/walkEligibility';
import { selectNowMs } from '../device/slice';
import { selectRouteSetEntry } from '../resources/slice';

/** `getIneligibilityReason` for a route of `place`. */
export function selectIneligibilityReason(state, { place, route }) {
  const routeSet = selectRouteSetEntry(state, place).data;
  return getIneligibilityReason({ route, routeSet, nowMs: selectNowMs(state) });
}
