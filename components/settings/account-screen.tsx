import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Header } from '@/components/ui/header';
import { Group } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { fontScaleLimits, spacing } from '@/constants/theme';
import type { Account } from '@/lib/api/types';
import { removeAccount, useAccount, useAccounts } from '@/lib/stores/profile-store';
import { deleteUser } from '@/lib/stores/session-store';
import { showToast } from '@/lib/stores/toast-store';
import type { RootScreenProps } from '@/navigation/types';

import { AccountAccess, ReconnectBanner } from './account-access';
import { AccountColorPicker } from './account-color-picker';
import { AccountNameRow } from './account-name-row';
import { DestructiveAction } from './destructive-action';

export function AccountScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { params } = useRoute<RootScreenProps<'AccountSettings'>['route']>();
  const account = useAccount(params.accountId);
  const hasOtherAccounts = useAccounts().some(({ id }) => id !== params.accountId);
  const wasRemoved = !account && hasOtherAccounts;

  useEffect(() => {
    if (wasRemoved) navigation.goBack();
  }, [wasRemoved, navigation]);

  return (
    <Screen isScrollable header={<Header leading="back" title={t('account.title')} />}>
      {account && (
        <>
          <View style={styles.identity}>
            <Avatar
              name={account.label}
              tone={account.color}
              size={72}
              pictureUrl={account.picture_url}
            />
            <Text
              variant="heading"
              isCentered
              maxFontSizeMultiplier={fontScaleLimits.compact}
              style={styles.address}
            >
              {account.email}
            </Text>
          </View>
          {account.status === 'reauth_needed' && <ReconnectBanner account={account} />}
          <Group>
            <AccountNameRow account={account} />
            <AccountColorPicker account={account} />
          </Group>
          <AccountAccess account={account} />
          <RemoveAccountButton account={account} isOnlyAccount={!hasOtherAccounts} />
        </>
      )}
    </Screen>
  );
}

function RemoveAccountButton({
  account,
  isOnlyAccount,
}: {
  account: Account;
  isOnlyAccount: boolean;
}) {
  const { t } = useTranslation('settings');
  const { id, label, email } = account;

  async function removeLinkedAccount() {
    await removeAccount(id);
    showToast({ message: t('account.removed', { label }) });
  }

  return (
    <DestructiveAction
      label={t('account.remove')}
      title={t('account.removeTitle', { label })}
      message={
        isOnlyAccount ? t('account.removeLastMessage') : t('account.removeMessage', { email })
      }
      confirmLabel={t('account.removeConfirm')}
      style={styles.remove}
      // A user with no account could never sign in again, so nothing of theirs is kept.
      onConfirm={isOnlyAccount ? deleteUser : removeLinkedAccount}
    />
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  address: { alignSelf: 'stretch' },
  remove: { marginTop: spacing.xl },
});
