import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { expoBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

it('asks for an interval of 15 minutes', async () => {
  await expoBackgroundTask.setEnabled(true);
  expect(registerTaskAsync).toHaveBeenCalledWith('dewbook.sync', { minimumInterval: 15 });
});

it('unregisters the task when disabled', async () => {
  await expoBackgroundTask.setEnabled(false);
  expect(unregisterTaskAsync).toHaveBeenCalledWith('dewbook.sync');
});

it.each([
  ['succeeds', async () => true, BackgroundTaskResult.Success],
  ['fails', async () => false, BackgroundTaskResult.Failed],
  ['throws', () => Promise.reject(new Error('Disk is full')), BackgroundTaskResult.Failed],
])('reports the result of a task that %s', async (_, runTask, expected) => {
  expoBackgroundTask.defineTask(runTask);
  const executeTask = jest.mocked(defineTask).mock.lastCall?.[1] as () => Promise<unknown>;
  expect(await executeTask()).toBe(expected);
});
