import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { createFakeLog } from '../../dev/fakeLog';
import { createBackgroundTask } from '../../services/backgroundTask';

jest.mock('expo-background-task');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function runRefreshTask(handler) {
  createBackgroundTask(createFakeLog()).defineRefreshTask(handler);
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  return executeTask();
}

test('registerRefreshTask registers the defined task with a 15 min interval', async () => {
  const backgroundTask = createBackgroundTask(createFakeLog());
  backgroundTask.defineRefreshTask(jest.fn());

  await backgroundTask.registerRefreshTask();

  expect(TaskManager.defineTask).toHaveBeenCalledWith('refresh-summaries', expect.any(Function));
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('refresh-summaries', {
    minimumInterval: 15,
  });
});

test('the task returns Success (1) when the handler resolves', async () => {
  expect(await runRefreshTask(() => Promise.resolve())).toBe(1);
});

test('the task returns Failed (2) when the handler rejects', async () => {
  expect(await runRefreshTask(() => Promise.reject(new Error('Offline.')))).toBe(2);
});
