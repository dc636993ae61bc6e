import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLinkAccount } from '@/components/auth/use-link-account';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Group } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { spacing } from '@/constants/theme';
import type { Account } from '@/lib/api/types';

export function ReconnectBanner({ account }: { account: Account }) {
  const { t } = useTranslation('settings');
  const { linkAccount } = useLinkAccount();
  const action = { label: t('accounts.reconnect'), onPress: () => void linkAccount(account.email) };

  return (
    <Banner
      tone="danger"
      icon="error"
      message={t('account.needsSignIn')}
      action={action}
      style={styles.banner}
    />
  );
}

/** The scopes that the account has granted, with a way to grant the missing ones. */
export function AccountAccess({ account }: { account: Account }) {
  const { t } = useTranslation('settings');
  const { linkAccount, isLinking } = useLinkAccount();
  // Reconnecting asks for every scope again.
  if (account.status === 'reauth_needed') return null;

  const scopes = [
    { name: 'mail', icon: 'mail', isGranted: true },
    { name: 'calendar', icon: 'event', isGranted: account.has_calendar_scope },
    { name: 'filters', icon: 'block', isGranted: account.has_filter_scope },
  ] as const;
  const allowButton = (
    <Button
      isCompact
      variant="tinted"
      label={t('account.allow')}
      disabled={isLinking}
      onPress={() => void linkAccount(account.email)}
    />
  );

  return (
    <>
      <SectionLabel>{t('account.access')}</SectionLabel>
      <Group>
        {scopes.map(({ name, icon, isGranted }) => (
          <Row
            key={name}
            icon={icon}
            tone={isGranted ? 'primary' : 'neutral'}
            title={t(`account.${name}`)}
            subtitle={t(isGranted ? 'account.allowed' : 'account.notAllowed')}
            trailing={isGranted ? <Icon name="check" size={22} color="success" /> : allowButton}
          />
        ))}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
