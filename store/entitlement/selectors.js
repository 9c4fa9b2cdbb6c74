import { selectEntitlement } from './slice';
import { HOUR_MS } from '../../constants/time';
import { getTier, isPlanningBlocked } from '../../domain/tiers';
import { selectDeviceType, selectNowMs } from '../device/slice';

// `Billing` reports an approval but not a refusal, so the wait for one has to time out.
const APPROVAL_TIMEOUT_MS = 24 * HOUR_MS;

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

/** True when Plus has expired by the clock, and the store has not replied since. */
export function selectIsExpiryUnconfirmed(state) {
  const { expiresAt, checkedAt } = selectEntitlement(state);
  return selectHasPlusExpired(state) && Date.parse(checkedAt) < Date.parse(expiresAt);
}

/** The ISO time at which Plus ended, or null while it is active or if the user never had it. */
export function selectPlusEndedAt(state) {
  const { expiresAt, plusEndedAt } = selectEntitlement(state);
  return selectHasPlusExpired(state) ? expiresAt : plusEndedAt;
}

export function selectIsAwaitingApproval(state) {
  const { approvalRequestedAt } = selectEntitlement(state);
  if (approvalRequestedAt === null) return false;
  return selectNowMs(state) - Date.parse(approvalRequestedAt) < APPROVAL_TIMEOUT_MS;
}
