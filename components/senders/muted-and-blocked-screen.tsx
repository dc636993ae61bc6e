import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncBadge } from '@/components/mail/badges';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { PANEL_PADDING } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { SenderStatus } from '@/lib/api/senders';
import { formatShortDate } from '@/lib/format/dates';
import { getDisplayName, getKeyOfSender } from '@/lib/senders/identity';
import { refreshStatuses, useStatusStore } from '@/lib/senders/senders-store';
import { useServices } from '@/lib/services/context';
import { useAccount } from '@/lib/stores/profile-store';
import { useSyncStates } from '@/lib/stores/sync-states';
import type { SyncState } from '@/lib/triage/queued-action';

import { changeSender } from './sender-commands';
import { SenderIdentity } from './sender-identity';
import { SenderList } from './sender-list';
import { useSenderStatuses } from './use-sender-statuses';

/** A sender who is both muted and blocked has an entry in each section. */
type Entry = { sender: SenderStatus; reversal: 'unmute' | 'unblock' };

export function MutedAndBlockedScreen() {
  const { t } = useTranslation('cleanup');
  const { senders, hasRefreshFailed } = useStatusStore();
  const { muted, blocked } = useSenderStatuses();
  const syncStates = useSyncStates().byThreadKey;

  return (
    <Screen header={<Header leading="back" title={t('silenced.title')} />}>
      <SenderList<Entry>
        testID="muted-and-blocked"
        isLoaded={senders !== null}
        hasRefreshFailed={hasRefreshFailed}
        onRefresh={refreshStatuses}
        sections={[
          {
            title: t('silenced.blockedSection', { count: blocked.length }),
            items: blocked.map((sender) => ({ sender, reversal: 'unblock' })),
          },
          {
            title: t('silenced.mutedSection', { count: muted.length }),
            items: muted.map((sender) => ({ sender, reversal: 'unmute' })),
          },
        ]}
        getKey={({ sender, reversal }) => `${reversal}/${getKeyOfSender(sender)}`}
        renderItem={(entry) => (
          <EntryRow {...entry} syncState={syncStates.get(getKeyOfSender(entry.sender))} />
        )}
        emptyState={
          <EmptyState
            icon="notifications-off"
            title={t('silenced.emptyTitle')}
            message={t('silenced.emptyMessage')}
          />
        }
        footnote={t('silenced.footnote')}
      />
    </Screen>
  );
}

function EntryRow({ sender, reversal, syncState }: Entry & { syncState: SyncState | undefined }) {
  const { t } = useTranslation('cleanup');
  const account = useAccount(sender.account_id);
  const now = useServices().clock.getNow();
  const isLargeText = useIsLargeText();
  const changedAt = (reversal === 'unmute' ? sender.muted_at : sender.blocked_at) ?? now;

  return (
    <View testID="silenced-sender" style={[styles.row, isLargeText && styles.stackedRow]}>
      <SenderIdentity sender={sender}>
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          {t('silenced.since', { account: account?.label, date: formatShortDate(changedAt, now) })}
        </Text>
        {syncState && (
          <View style={styles.badge}>
            <SyncBadge syncState={syncState} />
          </View>
        )}
      </SenderIdentity>
      <Button
        isCompact
        variant="tinted"
        label={t(`action.${reversal}`)}
        aria-label={t(`actionLabel.${reversal}`, { name: getDisplayName(sender) })}
        onPress={() => changeSender(reversal, sender)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: PANEL_PADDING },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch' },
  badge: { alignItems: 'flex-start', marginTop: 6 },
});
