import { isSameDay } from 'date-fns/isSameDay';

import type { DayCounts } from '@/lib/api/cards';

import { omitUndoneActions } from './overlay';
import type { QueuedAction } from './queued-action';

export const NO_DAY_COUNTS: DayCounts = { done_count: 0, replied_count: 0, later_count: 0 };

/** Adds today's pending actions to the server's counts, which apply only to the day of `countedAt`. */
export function computeDayCounts(
  serverCounts: DayCounts,
  countedAt: number | null,
  actions: readonly QueuedAction[],
  now: Date,
): DayCounts {
  const isCurrent = countedAt !== null && isSameDay(countedAt, now);
  const counts = { ...(isCurrent ? serverCounts : NO_DAY_COUNTS) };
  for (const action of omitUndoneActions(actions)) {
    if (!isSameDay(action.createdAt, now)) continue;
    if (action.kind === 'done') counts.done_count += 1;
    else if (action.kind === 'clear_bundle') counts.done_count += action.payload.cards.length;
    else if (action.kind === 'later') counts.later_count += 1;
    else if (action.kind === 'send' && action.leavesStack) counts.replied_count += 1;
  }
  return counts;
}
