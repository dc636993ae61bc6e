import type { NotificationPayload } from '@/lib/services/notifications';

import { WORK_ACCOUNT_ID } from './factories';
import { TEST_NOW } from './fake-clock';

export function buildMailPayload(
  overrides: Partial<NotificationPayload> = {},
): NotificationPayload {
  return {
    id: 'mail:1',
    revision: 1,
    kind: 'mail',
    title: 'Priya Nair',
    body: 'Priya needs the budget by Thursday.',
    target: {
      type: 'thread',
      account_id: WORK_ACCOUNT_ID,
      thread_id: 'budget',
      message_id: 'budget-1',
    },
    login_code: null,
    updated_at: TEST_NOW.toISOString(),
    ...overrides,
  };
}

export function buildCodePayload(expiresAt: Date): NotificationPayload {
  return buildMailPayload({
    id: 'login_code:1',
    kind: 'login_code',
    title: 'Acme',
    body: '482913 is your Acme verification code',
    login_code: { code: '482913', expires_at: expiresAt.toISOString() },
  });
}
