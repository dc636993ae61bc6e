import type {
  NoisySender,
  SenderStatus,
  UnsubscribeAttempt,
  UnsubscribeOptions,
} from '@/lib/api/senders';
import { buildEmptyStatus } from '@/lib/senders/overlay';

import { WORK_ACCOUNT_ID } from './factories';
import { TEST_NOW } from './fake-clock';

/** Offers every option. */
export function buildOptions(overrides: Partial<UnsubscribeOptions> = {}): UnsubscribeOptions {
  return {
    message_id: 'message',
    has_one_click: true,
    email: {
      from_address: 'sam@work.example',
      to_address: 'leave@digest.example',
      subject: 'Remove me',
      body: 'List 42',
    },
    page: { url: 'https://digest.example/leave', host: 'digest.example' },
    ...overrides,
  };
}

export function buildAttempt(overrides: Partial<UnsubscribeAttempt> = {}): UnsubscribeAttempt {
  const attempted_at = TEST_NOW.toISOString();
  return { method: 'one_click', outcome: 'accepted', attempted_at, ...overrides };
}

export function buildNoisySender(overrides: Partial<NoisySender> = {}): NoisySender {
  return {
    account_id: WORK_ACCOUNT_ID,
    address: 'news@digest.example',
    name: 'Digest',
    unsubscribe_options: buildOptions(),
    unopened_count: 12,
    message_count: 14,
    last_received_at: TEST_NOW.toISOString(),
    ...overrides,
  };
}

export function buildStatus(overrides: Partial<SenderStatus> = {}): SenderStatus {
  return { ...buildEmptyStatus(buildNoisySender()), ...overrides };
}
