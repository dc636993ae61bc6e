import { registerPushToken } from '@/lib/api/notifications';

import type { Notifier, PushService } from '../notifications';

/** Uses no push vendor: payloads arrive on the app's own socket, and `notifier` presents them. */
export function createPushService(notifier: Notifier): PushService {
  return {
    register: registerPushToken,
    send: (_userId, payload) => notifier.show(payload),
  };
}
