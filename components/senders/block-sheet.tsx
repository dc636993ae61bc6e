import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLinkAccount } from '@/components/auth/use-link-account';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { SenderRef } from '@/lib/api/senders';
import { getDisplayName } from '@/lib/senders/identity';
import { useAccount } from '@/lib/stores/profile-store';

import { changeSender } from './sender-commands';
import { closeSenderSheet } from './sender-sheet-store';

type BlockSheetProps = PropsWithChildren<{
  sender: SenderRef;
  /** Why Block is offered, when the user asked for something else. */
  reason?: string;
  onSilenced?: () => void;
}>;

/** Confirms a Block. Without the filter scope it asks for that first, and offers Mute. */
export function BlockSheet({ sender, reason, onSilenced, children }: BlockSheetProps) {
  const { t } = useTranslation('cleanup');
  const account = useAccount(sender.account_id);
  const { linkAccount, isLinking } = useLinkAccount();
  const [hasAskedForScope, setHasAskedForScope] = useState(false);
  if (!account) return null;
  const name = getDisplayName(sender);

  function silenceSender(kind: 'block' | 'mute_sender'): void {
    closeSenderSheet();
    changeSender(kind, sender);
    onSilenced?.();
  }

  async function requestScope(email: string): Promise<void> {
    setHasAskedForScope(false);
    await linkAccount(email);
    setHasAskedForScope(true);
  }

  if (!account.has_filter_scope) {
    return (
      <ConfirmSheet
        isOpen
        title={t('scope.title', { name })}
        message={reason}
        confirmLabel={t('scope.confirm')}
        isLoading={isLinking}
        error={hasAskedForScope ? t('scope.notGranted') : undefined}
        onConfirm={() => void requestScope(account.email)}
        onClose={closeSenderSheet}
      >
        <View style={styles.facts}>
          <Fact icon="filter-alt" text={t('scope.why', { email: account.email })} />
          <Fact icon="notifications-off" text={t('scope.alternative')} />
        </View>
        {children}
        <Button
          variant="tinted"
          label={t('scope.mute')}
          onPress={() => silenceSender('mute_sender')}
        />
      </ConfirmSheet>
    );
  }
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t(reason ? 'block.titleInstead' : 'block.title', { name })}
      message={reason}
      confirmLabel={t('action.block')}
      onConfirm={() => silenceSender('block')}
      onClose={closeSenderSheet}
    >
      <View style={styles.facts}>
        <Fact
          icon="filter-alt"
          text={t('block.filter', { address: sender.address, account: account.label })}
        />
        <Fact icon="auto-delete" text={t('block.trash')} />
        <Fact icon="undo" text={t('block.reversal')} />
      </View>
      {children}
    </ConfirmSheet>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={22} />
      <Text style={styles.factText}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.md, marginBottom: spacing.sm },
  fact: { flexDirection: 'row', gap: spacing.md },
  factText: { flex: 1, minWidth: 0 },
});
