import { assertGranted, createFakePermission } from './fakePermission';

/** An in-memory health store and watch. */
export function createFakeHealth() {
  const permission = createFakePermission();
  const savedWalks = [];
  let watchStatus = null;
  let watchEndListener = null;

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
    setWatchEndListener(listener) {
      watchEndListener = listener;
    },

    getSavedWalks: () => [...savedWalks],
    getWatchStatus: () => watchStatus,
    pressWatchEnd: () => watchEndListener(),
  };
}
