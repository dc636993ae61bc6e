import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { BackgroundService } from '../notifications';
import { createNotifeeForegroundService } from './notifee';

const PERIODIC_TASK_NAME = 'periodic-refresh';
/** The shortest interval that the platforms accept. They may run the task much less often. */
const MINIMUM_INTERVAL_MINUTES = 15;

export function createDeviceBackgroundService(): BackgroundService {
  return {
    setPeriodicTask(task) {
      TaskManager.defineTask(PERIODIC_TASK_NAME, () =>
        task().then(
          () => BackgroundTask.BackgroundTaskResult.Success,
          () => BackgroundTask.BackgroundTaskResult.Failed,
        ),
      );
    },
    setPeriodicTaskEnabled: (isEnabled) =>
      isEnabled
        ? BackgroundTask.registerTaskAsync(PERIODIC_TASK_NAME, {
            minimumInterval: MINIMUM_INTERVAL_MINUTES,
          })
        : BackgroundTask.unregisterTaskAsync(PERIODIC_TASK_NAME),
    foregroundService: Platform.OS === 'android' ? createNotifeeForegroundService() : null,
  };
}
