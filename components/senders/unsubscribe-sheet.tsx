import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Group, PANEL_PADDING } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import type { Sender, UnsubscribeAttempt } from '@/lib/api/senders';
import { formatShortDate } from '@/lib/format/dates';
import { openLink } from '@/lib/reading/open-link';
import { getDisplayName } from '@/lib/senders/identity';
import { getUnsubscribeStep } from '@/lib/senders/unsubscribe-rules';

import { BlockSheet } from './block-sheet';
import { closeSenderSheet } from './sender-sheet-store';
import { enqueueUnsubscribe, startUnsubscribe } from './unsubscribe-commands';

type UnsubscribeSheetProps = {
  sender: Sender;
  attempt: UnsubscribeAttempt | null;
  onSilenced?: () => void;
};

/** Says how `attempt` ended, and asks before using the option that follows it. */
export function UnsubscribeSheet({ sender, attempt, onSilenced }: UnsubscribeSheetProps) {
  const { t } = useTranslation('cleanup');
  const now = useNow();
  const isOnline = useIsOnline();
  const step = getUnsubscribeStep(sender.unsubscribe_options, attempt);
  const outcomeText =
    attempt &&
    t(`outcome.${attempt.outcome}`, { date: formatShortDate(attempt.attempted_at, now) });
  const retryAction = {
    label: t(attempt?.outcome === 'accepted' ? 'action.unsubscribeAgain' : 'action.tryAgain'),
    onPress() {
      closeSenderSheet();
      startUnsubscribe(sender, null, onSilenced);
    },
  };
  const outcomeBanner = outcomeText && (
    <Banner icon="error" message={outcomeText} action={retryAction} />
  );
  const sheetProps = {
    isOpen: true,
    title: t('unsubscribe.title', { name: getDisplayName(sender) }),
    onClose: closeSenderSheet,
  };

  if (step.type === 'email') {
    return (
      <ConfirmSheet
        {...sheetProps}
        message={t('email.message')}
        confirmLabel={t('email.confirm')}
        onConfirm={() => {
          closeSenderSheet();
          enqueueUnsubscribe(sender, step.messageId, 'email');
        }}
      >
        {outcomeBanner}
        <Group>
          <EmailField label={t('email.from')} value={step.email.from_address} />
          <EmailField label={t('email.to')} value={step.email.to_address} />
          <EmailField label={t('email.subject')} value={step.email.subject} />
          <EmailField label={t('email.body')} value={step.email.body} />
        </Group>
      </ConfirmSheet>
    );
  }
  if (step.type === 'page') {
    return (
      <ConfirmSheet
        {...sheetProps}
        message={t('page.message')}
        confirmLabel={t('page.confirm')}
        onConfirm={() => {
          closeSenderSheet();
          openLink(step.page.url);
        }}
      >
        {outcomeBanner}
        {!isOnline && <Banner icon="cloud-off" message={t('page.offline')} />}
        <Group>
          <Row icon="public" title={step.page.host} subtitle={t('page.detail')} />
        </Group>
      </ConfirmSheet>
    );
  }
  return (
    <BlockSheet sender={sender} reason={outcomeText ?? t('block.noHeader')} onSilenced={onSilenced}>
      {attempt && sender.unsubscribe_options && <Button variant="tinted" {...retryAction} />}
    </BlockSheet>
  );
}

function EmailField({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.field}>
      <Text color="textSecondary" style={styles.fieldLabel}>
        {label}
      </Text>
      <Text variant="bodyMedium" style={styles.fieldValue}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: 10,
  },
  fieldLabel: { minWidth: 68 },
  fieldValue: { flex: 1, minWidth: 0 },
});
