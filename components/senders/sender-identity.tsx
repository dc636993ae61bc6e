import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Dot } from '@/components/ui/dot';
import { Text } from '@/components/ui/text';
import { fontScaleLimits, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { SenderRef } from '@/lib/api/senders';
import { getDisplayName } from '@/lib/senders/identity';
import { useAccount } from '@/lib/stores/profile-store';

/** A sender's avatar, name, account colour and address, with `children` as further lines. */
export function SenderIdentity({ sender, children }: PropsWithChildren<{ sender: SenderRef }>) {
  const account = useAccount(sender.account_id);
  const isLargeText = useIsLargeText();
  const name = getDisplayName(sender);

  return (
    <View accessible style={styles.identity}>
      {!isLargeText && <Avatar name={name} />}
      <View style={styles.lines}>
        <View style={styles.nameLine}>
          <Text
            variant="bodyStrong"
            numberOfLines={isLargeText ? 2 : 1}
            maxFontSizeMultiplier={fontScaleLimits.control}
            style={styles.name}
          >
            {name}
          </Text>
          {account && <Dot tone={account.color} />}
        </View>
        {sender.name ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {sender.address}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, justifyContent: 'center', gap: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
