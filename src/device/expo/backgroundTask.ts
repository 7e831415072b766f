import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../backgroundTask';

const TASK_NAME = 'dewbook.sync';
/** The default is 12 hours on iOS and 24 on Android. Both run the task only with a connection. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const expoBackgroundTask: BackgroundTask = {
  defineTask(runTask) {
    defineTask(TASK_NAME, async () => {
      const isSuccessful = await runTask().catch(() => false);
      return isSuccessful ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
    });
  },
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
