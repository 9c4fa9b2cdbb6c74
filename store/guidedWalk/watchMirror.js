import { t } from 'i18next';

import { selectGuidedWalk } from './slice';
import { getDirectionNotice, getNextInstruction } from '../../domain/walkInstructions';
import { formatAqi } from '../../locales/aqiText';
import { formatElapsedTime, joinFacts } from '../../locales/formatter';
import { formatInstructionWithDistance } from '../../locales/walkText';
import { selectFormatter } from '../settings/selectors';

const TURN_ALERT_DISTANCE_M = 40;
const DISTANCE_ALERT_INTERVAL_M = 500;

/**
 * Every status vibrates the watch, so one is sent only when this key changes: at a new instruction,
 * 40 m before a turn, and every 500 m.
 */
export function getWatchStatusKey(progress, route) {
  const { type, pointIndex, distanceM } = getNextInstruction(progress, route);
  const isTurnNear = type === 'turn' && distanceM <= TURN_ALERT_DISTANCE_M;
  const intervalCount = Math.floor(progress.walkedM / DISTANCE_ALERT_INTERVAL_M);
  return [type, pointIndex, isTurnNear, intervalCount].join(':');
}

/** Sends the walk's status to the watch. A failure does not interrupt the walk on the phone. */
export function sendWatchStatus() {
  return async (dispatch, getState, { health, log }) => {
    const { progress, route, frozenAqi, frozenFreshness, startedAt } = selectGuidedWalk(getState());
    const formatter = selectFormatter(getState());
    const directionNotice = getDirectionNotice(progress, route);
    const status = {
      title: formatInstructionWithDistance(getNextInstruction(progress, route), formatter),
      body: joinFacts(
        directionNotice && t(`walk.directionNotice.${directionNotice}`),
        t('walk.watchAqi', {
          aqi: formatAqi(frozenAqi),
          state: t(`freshness.state.${frozenFreshness.dataState}`),
        }),
        formatter.formatDistance(progress.walkedM),
        formatElapsedTime(Date.now() - Date.parse(startedAt)),
      ),
      channelName: t('walk.title'),
      endActionLabel: t('walk.end'),
    };
    await health
      .showWatchStatus(status)
      .catch((error) => log.reportError('showWatchStatus', error));
  };
}
