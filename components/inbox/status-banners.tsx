import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLinkAccount } from '@/components/auth/use-link-account';
import { DraftsBanner } from '@/components/compose/drafts-banner';
import { Banner } from '@/components/ui/banner';
import { sizes, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { ignoreApiError } from '@/lib/api/client';
import { refreshCards, useCardsStore } from '@/lib/stores/cards-store';
import { useAccounts } from '@/lib/stores/profile-store';
import { useSyncStates } from '@/lib/stores/sync-states';
import { useViewStore } from '@/lib/stores/view-store';

/** Shows the first expired account; the next one follows once that is reconnected. */
function ReconnectBanner() {
  const { t } = useTranslation('inbox');
  const { linkAccount } = useLinkAccount();
  const account = useAccounts().find(({ status }) => status === 'reauth_needed');
  if (!account) return null;

  return (
    <Banner
      tone="danger"
      icon="error"
      message={t('banner.reauth', { label: account.label })}
      action={{ label: t('banner.reconnect'), onPress: () => void linkAccount(account.email) }}
      style={styles.banner}
    />
  );
}

/** Shows the most serious of: failed changes, being offline, waiting changes, a failed refresh. */
function QueueBanner() {
  const { t } = useTranslation(['inbox', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasLoaded = useCardsStore((state) => state.refreshedAt !== null);
  const hasRefreshFailed = useCardsStore((state) => state.hasRefreshFailed);
  const syncStates = [...useSyncStates().byActionId.values()];
  const failedCount = syncStates.filter((syncState) => syncState === 'failed').length;
  const count = syncStates.length;
  const view = {
    label: t('banner.view'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Todos', params: { segment: 'recent' } }),
  };
  const common = { style: styles.banner, action: count > 0 ? view : undefined };

  if (failedCount > 0) {
    const message = t('banner.failed', { count: failedCount });
    return <Banner {...common} tone="danger" icon="sync-problem" message={message} />;
  }
  // Before the first load, the screen's own error state explains a missing connection.
  if (!hasLoaded) return null;
  if (!isOnline) {
    return <Banner {...common} icon="cloud-off" message={t('banner.offline', { count })} />;
  }
  if (count > 0) {
    return <Banner {...common} icon="cloud-queue" message={t('banner.waiting', { count })} />;
  }
  if (!hasRefreshFailed) return null;
  const retry = { label: t('common:retry'), onPress: () => refreshCards().catch(ignoreApiError) };
  return <Banner {...common} icon="cloud-off" message={t('banner.unreachable')} action={retry} />;
}

export const StatusBanners = memo(function StatusBanners() {
  const isList = useViewStore((state) => state.mode === 'list');
  return (
    <>
      <ReconnectBanner />
      <QueueBanner />
      <DraftsBanner includesSaved={isList} style={styles.banner} />
    </>
  );
});

const styles = StyleSheet.create({
  banner: { marginTop: spacing.xs, marginHorizontal: sizes.screenMargin },
});
