import clamp from 'lodash/clamp';

import { PROFILE_INTERVAL_M } from './traffic';

/** Interpolates the height at an offset. Each of `elevationsM` lies in the middle of its interval. */
export function getElevationM(elevationsM, offsetM) {
  const position = clamp(offsetM / PROFILE_INTERVAL_M - 0.5, 0, elevationsM.length - 1);
  const lowerM = elevationsM[Math.floor(position)];
  const upperM = elevationsM[Math.ceil(position)];
  return lowerM + (upperM - lowerM) * (position % 1);
}
