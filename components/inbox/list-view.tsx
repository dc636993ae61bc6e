import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { groupByDay } from '@/components/mail/day-sections';
import { MailRow } from '@/components/mail/mail-row';
import { SectionedList } from '@/components/mail/sectioned-list';
import { Banner } from '@/components/ui/banner';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { RefreshControl } from '@/components/ui/refresh-control';
import { SkeletonRows } from '@/components/ui/skeleton';
import { ToastInset } from '@/components/ui/toast-inset';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import { requestSync } from '@/lib/api/cards';
import { ignoreApiError } from '@/lib/api/client';
import { makeStyles } from '@/lib/theme/make-styles';
import { useTheme } from '@/lib/theme/use-theme';
import { getThreadKey } from '@/lib/triage/cards';
import { getReceivedTime } from '@/lib/triage/stack-order';

import { useListCards } from './use-list-cards';
import { useSyncProgressText } from './use-sync-progress-text';

const COMPOSE_BUTTON_SIZE = 56;

function ComposeButton({ accountId }: { accountId: string | null }) {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <ToastInset style={styles.composeAnchor}>
      <Touchable
        aria-label={t('compose')}
        style={styles.composeButton}
        onPress={() =>
          navigation.navigate('Compose', { mode: 'new', accountId: accountId ?? undefined })
        }
      >
        <Icon name="edit" size={26} tone="primary" />
      </Touchable>
    </ToastInset>
  );
}

function ListFooter({ hasFailed, onRetry }: { hasFailed: boolean; onRetry: () => void }) {
  const { t } = useTranslation(['inbox', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();

  if (!useIsOnline()) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-off"
        message={t('list.offlineEnd')}
        style={styles.footer}
      />
    );
  }
  if (!hasFailed) {
    const label = t('common:loading');
    return <ActivityIndicator aria-label={label} color={colors.link} style={styles.footer} />;
  }
  const action = { label: t('common:retry'), onPress: onRetry };
  return (
    <Banner icon="error" message={t('list.loadFailed')} action={action} style={styles.footer} />
  );
}

/** Give this a new `key` when `accountId` changes. */
export const ListView = memo(function ListView({ accountId }: { accountId: string | null }) {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const now = useNow();
  const isSyncing = useSyncProgressText(accountId) !== null;
  const { cards, syncStates, pages, reload, nextPage } = useListCards(accountId);
  const sections = useMemo(() => groupByDay(cards, getReceivedTime, now), [cards, now]);
  const [isPulling, setIsPulling] = useState(false);
  const hasLoaded = pages !== undefined && !pages.isStale;
  const hasMore = !hasLoaded || pages.nextCursor !== null;
  const loader = hasLoaded ? nextPage : reload;

  function refreshOnPull() {
    setIsPulling(true);
    requestSync().catch(ignoreApiError);
    reload.mutate(undefined, { onSettled: () => setIsPulling(false) });
  }

  function renderEmptyList() {
    if (hasMore && loader.isError) return <ErrorState onRetry={() => loader.mutate()} />;
    if (!hasMore && !isSyncing) {
      return (
        <EmptyState icon="inbox" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
      );
    }
    return (
      <View style={styles.footer}>
        <SkeletonRows rowCount={6} />
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <SectionedList
        testID="mail-list"
        sections={sections}
        getKey={getThreadKey}
        renderItem={(card) => (
          <MailRow card={card} syncState={syncStates.get(getThreadKey(card))} />
        )}
        bottomPadding={COMPOSE_BUTTON_SIZE + spacing.xxxl}
        onEndReached={() => hasLoaded && hasMore && !nextPage.isPending && nextPage.mutate()}
        refreshControl={<RefreshControl refreshing={isPulling} onRefresh={refreshOnPull} />}
        emptyState={renderEmptyList()}
        ListFooterComponent={
          hasMore ? <ListFooter hasFailed={loader.isError} onRetry={() => loader.mutate()} /> : null
        }
      />
      <ComposeButton accountId={accountId} />
    </View>
  );
});

const useStyles = makeStyles(({ colors, shadows }) => ({
  container: { flex: 1 },
  footer: { marginTop: spacing.lg },
  composeAnchor: { position: 'absolute', right: sizes.screenMargin, bottom: spacing.lg },
  composeButton: {
    width: COMPOSE_BUTTON_SIZE,
    height: COMPOSE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.panel,
    backgroundColor: colors.primaryTint,
    boxShadow: shadows.floating,
  },
}));
