import { selectEntitlement } from './slice';
import { getTier, isPlanningBlocked } from '../../domain/tiers';
import { selectDeviceType, selectNowMs } from '../device/slice';

export function selectTier(state) {
  return getTier(selectEntitlement(state), selectNowMs(state));
}

export function selectIsPlus(state) {
  return selectTier(state) === 'plus';
}

export function selectIsPlanningBlocked(state) {
  return isPlanningBlocked(selectDeviceType(state), selectTier(state));
}

export function selectCanUseWideLayout(state) {
  return selectIsPlus(state) && selectDeviceType(state) !== 'phone';
}

/** True when the cached entitlement is Plus but its `expiresAt` has passed. */
export function selectHasPlusExpired(state) {
  return selectEntitlement(state).tier === 'plus' && !selectIsPlus(state);
}
