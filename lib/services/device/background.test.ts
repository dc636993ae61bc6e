import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createDeviceBackgroundService } from './background';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function definePeriodicTask(task: () => Promise<void>) {
  const service = createDeviceBackgroundService();
  service.setPeriodicTask(task);
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  const body = { data: null, error: null, executionInfo: { eventId: 'event', taskName } };
  return { service, taskName, runTask: () => executeTask(body) };
}

test('a task that resolves reports success', async () => {
  const { runTask } = definePeriodicTask(async () => {});

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
});

test('a task that rejects reports failure', async () => {
  const { runTask } = definePeriodicTask(() => Promise.reject(new Error('Offline.')));

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

test('enabling registers the defined task at the minimum interval', async () => {
  const { service, taskName } = definePeriodicTask(async () => {});

  await service.setPeriodicTaskEnabled(true);

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('disabling unregisters the defined task', async () => {
  const { service, taskName } = definePeriodicTask(async () => {});

  await service.setPeriodicTaskEnabled(false);

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

test('only Android has a foreground service', () => {
  const { foregroundService } = createDeviceBackgroundService();

  expect(foregroundService !== null).toBe(Platform.OS === 'android');
});
