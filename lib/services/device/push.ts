import { registerPushToken } from '@/lib/api/notifications';

import type { Notifier, PushService } from '../notifications';

/** Uses no push vendor: the app's own socket announces payloads, and `notifier` shows them. */
export function createPushService(notifier: Notifier): PushService {
  return {
    register: registerPushToken,
    send: (_userId, payload) => notifier.show(payload),
  };
}
