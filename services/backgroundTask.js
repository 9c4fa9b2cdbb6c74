import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const REFRESH_TASK_NAME = 'refresh-summaries';
// The shortest interval that the systems accept. They may run the task later, or never.
const MINIMUM_INTERVAL_MINUTES = 15;

export function createBackgroundTask(log) {
  return {
    /** Must be called while the entry module loads. `handler` runs with no React tree. */
    defineRefreshTask(handler) {
      TaskManager.defineTask(REFRESH_TASK_NAME, async () => {
        try {
          await handler();
          return BackgroundTask.BackgroundTaskResult.Success;
        } catch (error) {
          log.reportError('runRefreshTask', error);
          return BackgroundTask.BackgroundTaskResult.Failed;
        }
      });
    },
    registerRefreshTask: () =>
      BackgroundTask.registerTaskAsync(REFRESH_TASK_NAME, {
        minimumInterval: MINIMUM_INTERVAL_MINUTES,
      }),
  };
}
