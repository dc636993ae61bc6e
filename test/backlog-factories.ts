import type { Backlog, BacklogCount, BacklogRun, ReviewItem } from '@/lib/api/backlog';

import { buildAccount, buildCard } from './factories';

export function buildReviewItem(overrides: Partial<ReviewItem> = {}): ReviewItem {
  return {
    card: buildCard({ subject: 'Lease' }),
    reason: 'gmail_important',
    message_count: 1,
    decision: null,
    is_starred: false,
    ...overrides,
  };
}

export function buildBacklogCount(overrides: Partial<BacklogCount> = {}): BacklogCount {
  return {
    id: 'run',
    is_counting: false,
    done_action: 'archive',
    accounts: [{ account_id: buildAccount().id, message_count: 504, failure: null }],
    total_count: 504,
    undecided_count: 1,
    rest_count: 503,
    unreviewed_count: 0,
    starred_count: 0,
    scheduled_count: 0,
    kept_count: 0,
    review_page_count: 1,
    has_next_review_page: false,
    review_items: [buildReviewItem()],
    ...overrides,
  };
}

export function buildBacklogRun(overrides: Partial<BacklogRun> = {}): BacklogRun {
  return {
    id: 'run',
    status: 'cleared',
    done_action: 'archive',
    run_at: '2027-01-11T09:00:00Z',
    accounts: [{ account_id: buildAccount().id, message_count: 0, failure: null }],
    completed_count: 503,
    remaining_count: 0,
    ...overrides,
  };
}

export const EMPTY_BACKLOG: Backlog = {
  count: buildBacklogCount({
    accounts: [],
    total_count: 0,
    undecided_count: 0,
    rest_count: 0,
    review_items: [],
  }),
  last_run: null,
};
