import { getEffectiveTargetAqi, getEffectiveWindows } from '../../domain/tiers';
import { listWindowOccurrences } from '../../domain/windows';
import { createFormatter } from '../../locales/formatter';
import { createLruSelector } from '../createLruSelector';
import { selectSettings } from './slice';
import { selectStoredWindows } from './windowsSlice';
import { selectNowMs, selectUses24HourClock } from '../device/slice';
import { selectTier } from '../entitlement/selectors';

export function selectUnits(state) {
  return selectSettings(state).units;
}

export function selectIsSensitiveGroup(state) {
  return selectSettings(state).isSensitiveGroup;
}

export function selectSpeedMpsByMode(state) {
  return selectSettings(state).speedMpsByMode;
}

export function selectTargetAqi(state) {
  return getEffectiveTargetAqi(selectSettings(state).targetAqi, selectTier(state));
}

export const selectWindows = createLruSelector(
  [selectStoredWindows, selectTier],
  getEffectiveWindows,
);

export const selectWindowOccurrences = createLruSelector(
  [selectWindows, selectNowMs],
  listWindowOccurrences,
);

export const selectFormatter = createLruSelector(
  [selectUnits, selectUses24HourClock],
  (units, uses24HourClock) => createFormatter({ units, uses24HourClock }),
);
