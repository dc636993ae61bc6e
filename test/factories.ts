import type { Profile } from '@/lib/api/profile';
import type { Account, Card, Preferences } from '@/lib/api/types';
import { getTimeZone } from '@/lib/format/dates';

import { TEST_NOW } from './fake-clock';

export const WORK_ACCOUNT_ID = 'account-work';
export const PERSONAL_ACCOUNT_ID = 'account-personal';

let cardCount = 0;

/** Each card has its own thread and sender, and is a second older than the one built before it. */
export function buildCard(overrides: Partial<Card> = {}): Card {
  cardCount += 1;
  return {
    account_id: WORK_ACCOUNT_ID,
    thread_id: `thread-${cardCount}`,
    message_id: `message-${cardCount}`,
    version: '1',
    sender: { address: `sender${cardCount}@example.com`, name: `Sender ${cardCount}` },
    subject: `Subject ${cardCount}`,
    summary: `Summary ${cardCount}.`,
    preview: `Preview ${cardCount}.`,
    received_at: new Date(TEST_NOW.getTime() - cardCount * 1_000).toISOString(),
    priority: 'normal',
    priority_override: null,
    reason: 'sent_to_you',
    state: 'new',
    snoozed_until: null,
    todo: null,
    proposed_due: null,
    login_code: null,
    is_unread: true,
    is_starred: false,
    is_in_inbox: true,
    is_addressed_to_user: true,
    recipient_count: 1,
    message_count: 1,
    attachment_names: [],
    has_written_to_sender: false,
    unsubscribe_options: null,
    plans: [],
    has_malformed_invite: false,
    reply: {
      from_address: 'sam@harbor.example',
      to: [{ address: `sender${cardCount}@example.com`, name: `Sender ${cardCount}` }],
      others: [],
    },
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: WORK_ACCOUNT_ID,
    email: 'sam@work.example',
    name: 'Sam Rivera',
    label: 'Work',
    color: 'violet',
    status: 'active',
    has_calendar_scope: true,
    has_filter_scope: true,
    picture_url: null,
    sync: null,
    ...overrides,
  };
}

/** A user with a Work and a Personal account. */
export function buildProfile(
  overrides: Partial<Omit<Profile, 'preferences'>> & { preferences?: Partial<Preferences> } = {},
): Profile {
  return {
    user_id: 'user',
    accounts: [
      buildAccount(),
      buildAccount({
        id: PERSONAL_ACCOUNT_ID,
        email: 'sam@home.example',
        label: 'Personal',
        color: 'cyan',
      }),
    ],
    model_name: null,
    ...overrides,
    preferences: {
      done_action: 'archive',
      notify_level: 'important',
      auto_calendar: false,
      time_zone: getTimeZone(),
      is_onboarded: true,
      ...overrides.preferences,
    },
  };
}
