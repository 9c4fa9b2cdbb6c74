/** A background scheduler that runs the refresh task only on `runRefreshTask`. */
export function createFakeBackgroundTask() {
  let refreshHandler = null;
  let isRegistered = false;

  return {
    defineRefreshTask(handler) {
      refreshHandler = handler;
    },
    async registerRefreshTask() {
      isRegistered = true;
    },

    async runRefreshTask() {
      if (!refreshHandler) throw new Error('runRefreshTask was called before defineRefreshTask.');
      return refreshHandler();
    },
    getIsRegistered: () => isRegistered,
  };
}
