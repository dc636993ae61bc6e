import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { Card, Priority } from '@/lib/api/types';
import { formatDayAndTime, formatShortDate } from '@/lib/format/dates';
import { useAccount } from '@/lib/stores/profile-store';
import type { SyncState } from '@/lib/triage/queued-action';

const PRIORITY_APPEARANCES: Record<Priority, { tone: Tone; icon: IconName }> = {
  high: { tone: 'danger', icon: 'priority-high' },
  important: { tone: 'primary', icon: 'label-important' },
  normal: { tone: 'neutral', icon: 'drag-handle' },
  low: { tone: 'neutral', icon: 'low-priority' },
};

export function AccountBadge({ accountId }: { accountId: string }) {
  const account = useAccount(accountId);
  if (!account) return null;
  return <Badge testID="account-badge" hasDot tone={account.color} label={account.label} />;
}

export function PriorityBadge({ priority }: { priority: Priority }) {
  const { t } = useTranslation('inbox');
  const appearance = PRIORITY_APPEARANCES[priority];
  return <Badge testID="priority-badge" label={t(`priority.${priority}`)} {...appearance} />;
}

function DueBadge({ dueAt, now }: { dueAt: string; now: Date }) {
  const { t } = useTranslation('inbox');
  const dayOffset = differenceInCalendarDays(dueAt, now);
  if (dayOffset < 0) return <Badge tone="danger" icon="alarm" label={t('badge.overdue')} />;
  if (dayOffset === 0) return <Badge tone="warning" icon="alarm" label={t('badge.dueToday')} />;
  const label =
    dayOffset === 1
      ? t('badge.dueTomorrow')
      : t('badge.dueOn', { date: formatShortDate(dueAt, now) });
  return <Badge icon="event" label={label} />;
}

/** Shows a Todo's due date, a Later time, Muted or Blocked; nothing for any other card. */
export function StateBadge({ card, now }: { card: Card; now: Date }) {
  const { t } = useTranslation('inbox');
  if (card.state === 'todo' && card.todo) return <DueBadge dueAt={card.todo.due_at} now={now} />;
  if (card.state === 'muted') return <Badge icon="notifications-off" label={t('badge.muted')} />;
  if (card.state === 'blocked')
    return <Badge tone="danger" icon="block" label={t('badge.blocked')} />;
  if (card.state !== 'later' || !card.snoozed_until) return null;
  const hasReturned = new Date(card.snoozed_until) <= now;
  const label = hasReturned ? t('badge.returned') : formatDayAndTime(card.snoozed_until, now);
  return <Badge tone="warning" icon="schedule" label={label} />;
}

/** The pending marker. */
export function SyncBadge({ syncState }: { syncState: SyncState }) {
  const { t } = useTranslation('inbox');
  return syncState === 'failed' ? (
    <Badge tone="danger" icon="sync-problem" label={t('badge.failed')} />
  ) : (
    <Badge tone="warning" icon="cloud-queue" label={t('badge.waiting')} />
  );
}
