import sortBy from 'lodash/sortBy';
import sortedUniqBy from 'lodash/sortedUniqBy';

import { getPermission, requestPermission, writeWalk } from './healthStore';
import { createWatchStatus } from './watchStatus';

/**
 * Keeps the samples in [start, end), at strictly increasing times. Health Connect rejects the whole
 * workout otherwise, and a provider's first sample is often a cached one from before `start`.
 */
function listValidSamples({ route, start, end }) {
  const samples = route.filter(({ timeMs }) => timeMs >= start.getTime() && timeMs < end.getTime());
  return sortedUniqBy(sortBy(samples, 'timeMs'), 'timeMs');
}

/**
 * Saves a walking workout, in place of an earlier one with the same `start`. Rejects with
 * `error.code` 'denied' without the permission.
 */
async function saveWalk(walk) {
  const permission = await getPermission();
  if (permission !== 'granted') {
    const message = `saveWalk requires the health permission, which is "${permission}".`;
    throw Object.assign(new Error(message), { code: 'denied' });
  }
  await writeWalk({
    ...walk,
    route: listValidSamples(walk),
    // Both stores keep only the highest version of the records that share an id.
    recordId: `walk-${walk.start.getTime()}`,
    recordVersion: Date.now(),
  });
}

/** The `Health` interface. Its native modules are absent from Expo Go. */
export function createHealth() {
  return { getPermission, requestPermission, saveWalk, ...createWatchStatus() };
}
