import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLinkAccount } from '@/components/auth/use-link-account';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Dot } from '@/components/ui/dot';
import { Group } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useAccounts } from '@/lib/stores/profile-store';

export function AccountsSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const accounts = useAccounts();
  const { linkAccount, isLinking } = useLinkAccount();

  return (
    <>
      <SectionLabel style={styles.label}>{t('sections.accounts')}</SectionLabel>
      <Group>
        {accounts.map(({ id, label, email, color, status, picture_url }) => (
          <Row
            key={id}
            title={label}
            subtitle={email}
            numberOfLines={1}
            leading={
              isLargeText ? (
                <Dot tone={color} size={12} />
              ) : (
                <Avatar name={label} tone={color} pictureUrl={picture_url} />
              )
            }
            trailing={
              status === 'reauth_needed' && (
                <Badge tone="danger" icon="error" label={t('accounts.reconnect')} />
              )
            }
            hasChevron={status === 'active'}
            onPress={() => navigation.navigate('AccountSettings', { accountId: id })}
          />
        ))}
        <Row
          icon="add"
          tone="neutral"
          title={t('accounts.add')}
          titleColor="link"
          disabled={isLinking}
          onPress={() => void linkAccount()}
        />
      </Group>
    </>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.xs } });
