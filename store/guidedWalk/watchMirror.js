import { t } from 'i18next';

import { selectGuidedWalk } from './slice';
import { getNextInstruction } from '../../domain/walkProgress';
import { formatAqi } from '../../locales/aqiText';
import { formatElapsedTime } from '../../locales/formatter';
import { formatInstructionWithDistance } from '../../locales/walkText';
import { selectFormatter } from '../settings/selectors';

const TURN_ALERT_DISTANCE_M = 40;
const DISTANCE_ALERT_INTERVAL_M = 500;

/**
 * Every status vibrates the watch, so one is sent only when this key changes: at a new instruction,
 * 40 m before a turn, and every 500 m.
 */
export function getWatchStatusKey(walk) {
  const { type, pointIndex, distanceM } = getNextInstruction(walk);
  const isTurnNear = type === 'turn' && distanceM <= TURN_ALERT_DISTANCE_M;
  const intervalCount = Math.floor(walk.progress.walkedM / DISTANCE_ALERT_INTERVAL_M);
  return [type, pointIndex, isTurnNear, intervalCount].join(':');
}

/** Sends the walk's status to the watch. A failure does not interrupt the walk on the phone. */
export function sendWatchStatus() {
  return async (dispatch, getState, { health }) => {
    const walk = selectGuidedWalk(getState());
    const formatter = selectFormatter(getState());
    const status = {
      title: formatInstructionWithDistance(getNextInstruction(walk), formatter),
      body: t('walk.watchBody', {
        aqi: formatAqi(walk.frozenAqi),
        distance: formatter.formatDistance(walk.progress.walkedM),
        time: formatElapsedTime(Date.now() - Date.parse(walk.startedAt)),
      }),
      channelName: t('walk.title'),
      endActionLabel: t('walk.end'),
    };
    await Promise.allSettled([health.showWatchStatus(status)]);
  };
}
