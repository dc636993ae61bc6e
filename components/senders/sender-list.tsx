import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionedList, type Section } from '@/components/mail/sectioned-list';
import { Banner } from '@/components/ui/banner';
import { ErrorState } from '@/components/ui/empty-state';
import { RefreshControl, usePullToRefresh } from '@/components/ui/refresh-control';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { subscribeToEvent } from '@/lib/realtime/events';

type SenderListProps<Item> = {
  sections: Section<Item>[];
  isLoaded: boolean;
  hasRefreshFailed: boolean;
  /** Must keep its identity between renders. */
  onRefresh: () => Promise<void>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  footnote: string;
  testID: string;
};

/** A stored list of senders with its loading, error and offline states. It refreshes on focus. */
export function SenderList<Item>({
  isLoaded,
  hasRefreshFailed,
  onRefresh,
  emptyState,
  footnote,
  testID,
  ...listProps
}: SenderListProps<Item>) {
  const { t } = useTranslation(['cleanup', 'common']);
  const isOnline = useIsOnline();
  const refreshProps = usePullToRefresh(onRefresh);
  useFocusEffect(useCallback(() => void onRefresh(), [onRefresh]));
  useEffect(() => subscribeToEvent('ready', () => void onRefresh()), [onRefresh]);

  const placeholder = hasRefreshFailed ? (
    <ErrorState onRetry={onRefresh} />
  ) : (
    <View style={styles.skeleton}>
      <SkeletonRows rowCount={5} />
    </View>
  );

  return (
    <View testID={testID} style={styles.container}>
      {isLoaded && (!isOnline || hasRefreshFailed) && (
        <Banner
          icon="cloud-off"
          message={t(isOnline ? 'stale.failed' : 'stale.offline')}
          action={isOnline ? { label: t('common:retry'), onPress: onRefresh } : undefined}
          style={styles.banner}
        />
      )}
      <SectionedList
        {...listProps}
        emptyState={isLoaded ? emptyState : placeholder}
        refreshControl={<RefreshControl {...refreshProps} />}
        ListFooterComponent={
          <Text variant="secondary" color="textSecondary" style={styles.footnote}>
            {footnote}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  banner: { marginTop: spacing.sm, marginHorizontal: sizes.screenMargin },
  skeleton: { paddingTop: spacing.lg },
  footnote: { padding: spacing.md },
});
