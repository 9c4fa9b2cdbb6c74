// Here `route` is `{ routeType, path, turnCues, streets }`, and `progress` is from `advanceProgress`.
import minBy from 'lodash/minBy';

import { getRemainingM, isFinishAhead } from './walkProgress';
import { getCompassDirection, getEdgeIndex, getPointAtOffset, slicePath } from '../utils/polyline';

const CUE_PASSED_MARGIN_M = 10;
const HEADING_LOOKAHEAD_M = 30;
// A turn this near can be reached before GPS shows that the user has set off.
const EARLY_TURN_DISTANCE_M = 60;

const MIRRORED_TURN_DIRECTIONS = {
  slightLeft: 'slightRight',
  left: 'right',
  sharpLeft: 'sharpRight',
  slightRight: 'slightLeft',
  right: 'left',
  sharpRight: 'sharpLeft',
  uTurn: 'uTurn',
};

function getStreetName({ streets }, edgeIndex) {
  return streets.findLast(({ pointIndex }) => pointIndex <= edgeIndex)?.name ?? null;
}

/** Returns the polyline from the user's position to the end ahead, in walking order. */
export function getRemainingPolyline({ offsetM, isReversed }, { path }) {
  return isReversed
    ? slicePath(path, 0, offsetM).reverse()
    : slicePath(path, offsetM, path.lengthM);
}

function createTurnInstruction(cue, { offsetM, isReversed }, route) {
  const distanceM = route.path.offsetsM[cue.pointIndex] - offsetM;
  if (!isReversed) return { type: 'turn', ...cue, distanceM };
  return {
    type: 'turn',
    pointIndex: cue.pointIndex,
    turnDirection: MIRRORED_TURN_DIRECTIONS[cue.turnDirection],
    streetName: getStreetName(route, cue.pointIndex - 1),
    distanceM: -distanceM,
  };
}

function findNextTurn(progress, route) {
  const turnsAhead = route.turnCues
    .map((cue) => createTurnInstruction(cue, progress, route))
    .filter(({ distanceM }) => distanceM > -CUE_PASSED_MARGIN_M);
  const turn = minBy(turnsAhead, 'distanceM');
  return turn && { ...turn, distanceM: Math.max(0, turn.distanceM) };
}

function createDepartureInstruction(progress, route) {
  const aheadM = progress.offsetM + (progress.isReversed ? -1 : 1) * HEADING_LOOKAHEAD_M;
  const points = [progress.offsetM, aheadM].map((offsetM) => getPointAtOffset(route.path, offsetM));
  const turn = findNextTurn(progress, route);
  return {
    type: 'depart',
    compassDirection: getCompassDirection(points),
    streetName: getStreetName(route, getEdgeIndex(route.path, (progress.offsetM + aheadM) / 2)),
    earlyTurn: turn?.distanceM <= EARLY_TURN_DISTANCE_M ? turn : null,
  };
}

/**
 * Returns what the user must do next, in the direction that they are walking.
 *
 * @returns {{ type: 'goToStart' | 'offRoute' | 'arrived' }
 *   | { type: 'depart', compassDirection, streetName, earlyTurn }
 *   | { type: 'turn', distanceM, pointIndex, turnDirection, streetName }
 *   | { type: 'finish' | 'start', distanceM }}
 */
export function getNextInstruction(progress, route) {
  if (progress.hasArrived) return { type: 'arrived' };
  if (progress.isOffRoute) return { type: progress.match ? 'offRoute' : 'goToStart' };
  if (progress.departedM === 0) return createDepartureInstruction(progress, route);
  return (
    findNextTurn(progress, route) ?? {
      type: isFinishAhead(progress, route) ? 'finish' : 'start',
      distanceM: getRemainingM(progress, route),
    }
  );
}

/**
 * Tells how the direction of travel differs from the planned one.
 *
 * @returns {'returning' | 'reversedLoop' | null}
 */
export function getDirectionNotice(progress, route) {
  if (!progress.isReversed || progress.isOffRoute || progress.hasArrived) return null;
  if (!isFinishAhead(progress, route)) return 'returning';
  return route.routeType === 'loop' ? 'reversedLoop' : null;
}
