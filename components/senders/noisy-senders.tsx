import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import type { NoisySender } from '@/lib/api/senders';
import { getKeyOfSender } from '@/lib/senders/identity';
import { refreshNoisySenders, refreshStatuses, useNoisyStore } from '@/lib/senders/senders-store';
import { isHandled } from '@/lib/senders/unsubscribe-rules';
import { useAccounts } from '@/lib/stores/profile-store';
import { useSyncStates } from '@/lib/stores/sync-states';

import { NoisySenderRow } from './noisy-sender-row';
import { SenderList } from './sender-list';
import { useSenderStatuses } from './use-sender-statuses';

async function refreshSenders(): Promise<void> {
  await Promise.all([refreshNoisySenders(), refreshStatuses()]);
}

/** Fills its parent, scrolls, and has its own screen margins. */
export function NoisySenders() {
  const { t } = useTranslation('cleanup');
  const { senders, hasRefreshFailed } = useNoisyStore();
  const { getStatus } = useSenderStatuses();
  const syncStates = useSyncStates().byThreadKey;
  const accountIds = useAccounts().map(({ id }) => id);
  const linkedSenders = (senders ?? []).filter((sender) => accountIds.includes(sender.account_id));
  const isSenderHandled = (sender: NoisySender) => isHandled(sender, getStatus(sender));

  return (
    <SenderList
      testID="noisy-senders"
      isLoaded={senders !== null}
      hasRefreshFailed={hasRefreshFailed}
      onRefresh={refreshSenders}
      sections={[
        { title: t('noisy.ranked'), items: linkedSenders.filter((each) => !isSenderHandled(each)) },
        { title: t('noisy.handled'), items: linkedSenders.filter(isSenderHandled) },
      ]}
      getKey={getKeyOfSender}
      renderItem={(sender) => (
        <NoisySenderRow
          sender={sender}
          status={getStatus(sender)}
          syncState={syncStates.get(getKeyOfSender(sender))}
        />
      )}
      emptyState={
        <EmptyState
          icon="mark-email-read"
          tone="success"
          title={t('noisy.emptyTitle')}
          message={t('noisy.emptyMessage')}
        />
      }
      footnote={t('noisy.footnote')}
    />
  );
}
