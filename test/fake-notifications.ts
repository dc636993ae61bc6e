import { createMemoryNotifier } from '@/dev/services/memory-notifier';
import type { NotificationPayload, NotificationPermission } from '@/lib/services/notifications';

import type { FakeClock } from './fake-clock';

/** The permission starts as `denied`, and a request grants it. */
export function createFakeNotificationServices(clock: FakeClock) {
  let permission: NotificationPermission = 'denied';
  const prompt = {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(
      async (): Promise<NotificationPermission> => (permission = 'granted'),
    ),
  };
  const notifier = { ...createMemoryNotifier(clock, clock, prompt), ...prompt };

  return {
    notifier,
    push: {
      register: jest.fn(async (_token: string) => {}),
      send: jest.fn((_userId: string, payload: NotificationPayload) => notifier.show(payload)),
    },
    background: {
      setPeriodicTask: jest.fn((_task: () => Promise<void>) => {}),
      setPeriodicTaskEnabled: jest.fn(async (_isEnabled: boolean) => {}),
      foregroundService: { start: jest.fn(async () => {}), stop: jest.fn(async () => {}) },
    },
  };
}
