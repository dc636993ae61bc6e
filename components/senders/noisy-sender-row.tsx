import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncBadge } from '@/components/mail/badges';
import { Badge } from '@/components/ui/badge';
import { Button, type ButtonProps } from '@/components/ui/button';
import { PANEL_PADDING } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { fontScaleLimits, spacing } from '@/constants/theme';
import type { NoisySender } from '@/lib/api/senders';
import { formatNumber } from '@/lib/format/numbers';
import { getDisplayName } from '@/lib/senders/identity';
import { isStillSending } from '@/lib/senders/unsubscribe-rules';
import type { SyncState } from '@/lib/triage/queued-action';

import { changeSender } from './sender-commands';
import { SenderIdentity } from './sender-identity';
import { openSenderSheet } from './sender-sheet-store';
import { startUnsubscribe } from './unsubscribe-commands';
import type { DisplayedStatus } from './use-sender-statuses';

type NoisySenderRowProps = {
  sender: NoisySender;
  status: DisplayedStatus;
  syncState: SyncState | undefined;
};

export function NoisySenderRow({ sender, status, syncState }: NoisySenderRowProps) {
  const { t } = useTranslation('cleanup');
  const hasBadges = Boolean(
    syncState || status.muted_at || status.blocked_at || status.unsubscribe_attempt,
  );

  return (
    <View testID="noisy-sender" style={styles.row}>
      <View style={styles.heading}>
        <SenderIdentity sender={sender} />
        <View
          accessible
          aria-label={t('noisy.countLabel', {
            unopened: sender.unopened_count,
            count: sender.message_count,
          })}
          style={styles.count}
        >
          <Text variant="navigation" maxFontSizeMultiplier={fontScaleLimits.compact}>
            {formatNumber(sender.unopened_count)}
          </Text>
          <Text
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={fontScaleLimits.fixed}
          >
            {t('noisy.unopened')}
          </Text>
        </View>
      </View>
      {hasBadges && (
        <View style={styles.wrappingRow}>
          <StatusBadges sender={sender} status={status} />
          {syncState && <SyncBadge syncState={syncState} />}
        </View>
      )}
      <View style={styles.wrappingRow}>
        <SenderButtons sender={sender} status={status} />
      </View>
    </View>
  );
}

type SenderProps = Omit<NoisySenderRowProps, 'syncState'>;

function StatusBadges({ sender, status }: SenderProps) {
  const { t } = useTranslation('cleanup');
  const attempt = status.unsubscribe_attempt;
  if (status.blocked_at) return <Badge tone="danger" icon="block" label={t('badge.blocked')} />;

  return (
    <>
      {status.muted_at && <Badge icon="notifications-off" label={t('badge.muted')} />}
      {attempt?.outcome === 'accepted' && (
        <Badge tone="success" icon="check" label={t('badge.unsubscribed')} />
      )}
      {attempt && attempt.outcome !== 'accepted' && (
        <Badge tone="warning" icon="error" label={t(`badge.${attempt.outcome}`)} />
      )}
      {isStillSending(sender, attempt) && (
        <Badge tone="warning" icon="error" label={t('badge.stillSending')} />
      )}
    </>
  );
}

function SenderButtons({ sender, status }: SenderProps) {
  const { t } = useTranslation('cleanup');
  const attempt = status.unsubscribe_attempt;

  const getButtonProps = (name: 'unsubscribe' | 'mute' | 'unmute' | 'block' | 'unblock') =>
    ({
      isCompact: true,
      variant: 'secondary',
      label: t(`action.${name}`),
      'aria-label': t(`actionLabel.${name}`, { name: getDisplayName(sender) }),
      style: styles.button,
    }) satisfies ButtonProps;

  if (status.blocked_at) {
    return (
      <Button {...getButtonProps('unblock')} onPress={() => changeSender('unblock', sender)} />
    );
  }
  return (
    <>
      {attempt?.outcome !== 'accepted' && (
        <Button
          {...getButtonProps('unsubscribe')}
          variant={sender.unsubscribe_options ? 'tinted' : 'secondary'}
          isLoading={status.isUnsubscribing}
          onPress={() => startUnsubscribe(sender, attempt)}
        />
      )}
      <Button
        {...getButtonProps(status.muted_at ? 'unmute' : 'mute')}
        onPress={() => changeSender(status.muted_at ? 'unmute' : 'mute_sender', sender)}
      />
      <Button
        {...getButtonProps('block')}
        color="danger"
        onPress={() => openSenderSheet({ kind: 'block', sender })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, padding: PANEL_PADDING },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  count: { alignItems: 'flex-end' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
