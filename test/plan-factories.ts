import type { Plan } from '@/lib/api/plans';
import { getTimeZone } from '@/lib/format/dates';

import { WORK_ACCOUNT_ID } from './factories';

/** A dinner on Saturday 16 January 2027 at 19:00 in the phone's zone. */
export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: 'plan-1',
    account_id: WORK_ACCOUNT_ID,
    thread_id: 'thread-plan',
    version: 1,
    status: 'pending',
    kind: 'reservation',
    category: 'restaurant',
    title: 'Dinner at Rossi',
    start: { at: new Date(2027, 0, 16, 19).toISOString(), time_zone: getTimeZone(), city: null },
    end: null,
    is_all_day: false,
    recurrence: null,
    location: '12 Harbor Street',
    party_size: null,
    invite: null,
    is_cancelled: false,
    previous_start_at: null,
    previous_location: null,
    is_calendar_outdated: false,
    has_kept_event: false,
    ...overrides,
  };
}

export function buildInvite(overrides: Partial<Plan> = {}): Plan {
  return buildPlan({
    kind: 'meeting',
    category: 'meeting',
    title: 'Design review',
    invite: { organizer: 'Maya Chen', response: 'needs_action' },
    ...overrides,
  });
}
