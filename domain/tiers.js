export const TIER_LIMITS = {
  starter: { activePlaceCount: 1, routeCount: 3 },
  plus: { activePlaceCount: 10, routeCount: 4 },
};

export const DEFAULT_TARGET_AQI = 50;
export const MAX_TARGET_AQI = 300;

/** @returns {'starter' | 'plus'} `plus` only while the entitlement's `expiresAt` is in the future. */
export function getTier({ tier, expiresAt }, nowMs) {
  return tier === 'plus' && Date.parse(expiresAt) > nowMs ? 'plus' : 'starter';
}

export function getEffectiveTargetAqi(targetAqi, tier) {
  return tier === 'plus' ? targetAqi : DEFAULT_TARGET_AQI;
}

/** Starter uses only the shared window; weekday windows stay stored for a renewal. */
export function getEffectiveWindows(windows, tier) {
  return tier === 'plus' ? windows : windows.filter(({ weekday }) => weekday === null);
}

export function isPlanningBlocked(deviceType, tier) {
  return deviceType === 'desktop' && tier !== 'plus';
}
