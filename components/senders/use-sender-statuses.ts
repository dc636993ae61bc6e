import { useMemo } from 'react';

import type { SenderRef, SenderStatus } from '@/lib/api/senders';
import { getKeyOfSender } from '@/lib/senders/identity';
import { applySenderActions, buildEmptyStatus } from '@/lib/senders/overlay';
import { useStatusStore } from '@/lib/senders/senders-store';
import { useAccounts } from '@/lib/stores/profile-store';
import { useQueuedActions, useQueueStore } from '@/lib/stores/queue-store';

export type DisplayedStatus = SenderStatus & { isUnsubscribing: boolean };

function sortNewestFirst(statuses: SenderStatus[], field: 'muted_at' | 'blocked_at') {
  return statuses
    .filter((status) => status[field] !== null)
    .sort((left, right) => Date.parse(right[field] ?? '') - Date.parse(left[field] ?? ''));
}

/** Returns the server's statuses with the queue applied. Call it once for a list, not per row. */
export function useSenderStatuses() {
  const storedStatuses = useStatusStore((state) => state.senders);
  const actions = useQueueStore((state) => state.actions);
  const unsubscribeActions = useQueuedActions('unsubscribe');
  const accounts = useAccounts();

  return useMemo(() => {
    const statusesByKey = applySenderActions(storedStatuses ?? [], actions);
    const linkedStatuses = [...statusesByKey.values()].filter((status) =>
      accounts.some((account) => account.id === status.account_id),
    );
    const unsubscribingKeys = unsubscribeActions
      .filter(({ status }) => status === 'queued' || status === 'sending')
      .flatMap(({ orderKeys }) => orderKeys);

    return {
      muted: sortNewestFirst(linkedStatuses, 'muted_at'),
      blocked: sortNewestFirst(linkedStatuses, 'blocked_at'),
      getStatus(sender: SenderRef): DisplayedStatus {
        const key = getKeyOfSender(sender);
        const status = statusesByKey.get(key) ?? buildEmptyStatus(sender);
        return { ...status, isUnsubscribing: unsubscribingKeys.includes(key) };
      },
    };
  }, [storedStatuses, actions, unsubscribeActions, accounts]);
}
