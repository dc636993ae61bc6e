import { createPushService } from '@/lib/services/device/push';
import type { Notifier, PushService } from '@/lib/services/notifications';

/** Logs each push, then presents it through `notifier`: notifee on a phone, a banner in a browser. */
export function createConsolePushService(notifier: Notifier): PushService {
  const push = createPushService(notifier);
  return {
    register: push.register,
    send(userId, payload) {
      // The body is left out, because it can hold a login code.
      console.info(`[push] ${payload.kind} ${payload.id} for user ${userId}`);
      return push.send(userId, payload);
    },
  };
}
