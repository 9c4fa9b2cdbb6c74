import * as fc from 'fast-check';

import { getDirectionNotice, getNextInstruction } from '../../domain/walkInstructions';
import { advanceProgress, INITIAL_PROGRESS } from '../../domain/walkProgress';
import { measurePolyline } from '../../utils/polyline';
import { createPosition, createRoute } from '../support/builders';

// Each route is 2 km long and leaves northwards. The loop is a clockwise square.
export const LOOP = createRoute({ distanceM: 2000 });
export const OUT_AND_BACK = createRoute({ distanceM: 2000, routeType: 'outAndBack' });
export const ONE_WAY = createRoute({ distanceM: 2000, routeType: 'oneWay' });
export const FULL_LOOP = 'N500 E500 S500 W500';
export const REVERSED_LOOP = 'E500 N500 W500 S500';
export const STEP_M = 5;

const UNIT_VECTORS = { N: [1, 0], E: [0, 1], S: [-1, 0], W: [0, -1], P: [0, 0] };

/**
 * Lists `{ northM, eastM }` every 5 m from `origin`. In `moves`, "N500" is 500 m northwards and
 * "P500" is a pause for as many samples.
 */
function createTrack(moves, origin) {
  const track = [{ northM: 0, eastM: 0, ...origin }];
  for (const move of moves.split(' ')) {
    const [north, east] = UNIT_VECTORS[move[0]];
    for (let movedM = 0; movedM < Number(move.slice(1)); movedM += STEP_M) {
      const { northM, eastM } = track.at(-1);
      track.push({ northM: northM + north * STEP_M, eastM: eastM + east * STEP_M });
    }
  }
  return track;
}

/**
 * Returns the progress, `instruction` and `directionNotice` per sample. Each axis has uniform
 * noise of ±`noiseM`.
 */
export function replayWalk(
  plannedRoute,
  moves,
  { origin, noiseM = 0, accuracyM = noiseM, seed = 1 } = {},
) {
  const route = { ...plannedRoute, path: measurePolyline(plannedRoute.polyline) };
  const track = createTrack(moves, origin);
  const noiseArbitrary = fc.nat(2 * noiseM).map((value) => value - noiseM);
  const errorsM = fc.sample(noiseArbitrary, { seed, numRuns: 2 * track.length, unbiased: true });
  let progress = INITIAL_PROGRESS;
  return track.map(({ northM, eastM }) => {
    const position = createPosition({
      northM: northM + errorsM.pop(),
      eastM: eastM + errorsM.pop(),
    });
    progress = advanceProgress(progress, { ...position, accuracyM }, route);
    return {
      ...progress,
      instruction: getNextInstruction(progress, route),
      directionNotice: getDirectionNotice(progress, route),
    };
  });
}

export const getFinalState = (...replayArguments) => replayWalk(...replayArguments).at(-1);

/** Returns the instruction types of a replay in order, without consecutive repeats. */
export function listInstructionTypes(...replayArguments) {
  const types = replayWalk(...replayArguments).map(({ instruction }) => instruction.type);
  return types.filter((type, index) => type !== types[index - 1]);
}
