import { createFakeEmitter } from './fakeEmitter';
import { assertGranted, createFakePermission } from './fakePermission';

/** An in-memory health store and watch. */
export function createFakeHealth() {
  const permission = createFakePermission();
  const watchEndEmitter = createFakeEmitter();
  const savedWalks = [];
  let watchStatus = null;

  return {
    ...permission,
    async saveWalk(walk) {
      await assertGranted(permission, 'health');
      savedWalks.push(walk);
    },
    async showWatchStatus(status) {
      watchStatus = status;
    },
    async clearWatchStatus() {
      watchStatus = null;
    },
    subscribeToWatchEnd: watchEndEmitter.subscribe,

    getSavedWalks: () => [...savedWalks],
    getWatchStatus: () => watchStatus,
    pressWatchEnd: () => watchEndEmitter.emit(),
  };
}
