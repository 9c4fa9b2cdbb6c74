// expo-background-task, as its BackgroundTask.ts behaves.
import { taskControls } from './expoTaskManager';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export async function registerTaskAsync(taskName, options) {
  if (!taskControls.listDefinedNames().includes(taskName))
    throw new Error(`Task "${taskName}" is not defined.`);
  taskControls.registerTask(taskName, options);
}
