import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCardActions } from '@/components/mail/use-card-actions';
import { Banner } from '@/components/ui/banner';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { RefreshControl, usePullToRefresh } from '@/components/ui/refresh-control';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import type { Plan } from '@/lib/api/plans';
import { hasEnded } from '@/lib/plans/overlay';
import { refreshPlans, usePlansStore } from '@/lib/plans/plans-store';
import { useAccounts } from '@/lib/stores/profile-store';
import { TabHeaderActions } from '@/navigation/tab-header-actions';

import { AutomaticAddingRow } from './automatic-adding-row';
import { CalendarAccessBanner } from './calendar-access-banner';
import { PlanPanel } from './plan-panel';
import { PlansSkeleton } from './plans-skeleton';
import { useDisplayedPlans } from './use-displayed-plans';

export function PlansScreen() {
  const { t } = useTranslation('plans');
  const accounts = useAccounts();
  const refreshProps = usePullToRefresh(refreshPlans);
  useFocusEffect(useCallback(() => void refreshPlans(), []));

  return (
    <Screen
      isScrollable
      testID="plans-screen"
      header={<Header title={t('title')} actions={<TabHeaderActions />} />}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <View style={styles.column}>
        <StaleBanner />
        {accounts.map(({ id }) => (
          <CalendarAccessBanner key={id} accountId={id} />
        ))}
        <AutomaticAddingRow />
      </View>
      <PlanSections />
    </Screen>
  );
}

function StaleBanner() {
  const { t } = useTranslation(['plans', 'common']);
  const isOnline = useIsOnline();
  const { plans, hasRefreshFailed } = usePlansStore();
  if (plans === null) return null;
  if (!isOnline) return <Banner icon="cloud-off" message={t('stale.offline')} />;
  if (!hasRefreshFailed) return null;
  const retry = { label: t('common:retry'), onPress: () => void refreshPlans() };
  return <Banner icon="cloud-off" message={t('stale.failed')} action={retry} />;
}

function PlanSections() {
  const { t } = useTranslation('plans');
  const now = useNow();
  const accountIds = useAccounts().map(({ id }) => id);
  const { plans: storedPlans, hasRefreshFailed } = usePlansStore();
  const plans = useDisplayedPlans(storedPlans).filter(
    (plan) =>
      plan.status !== 'dismissed' && !hasEnded(plan, now) && accountIds.includes(plan.account_id),
  );

  if (storedPlans === null) {
    return hasRefreshFailed ? <ErrorState onRetry={refreshPlans} /> : <PlansSkeleton />;
  }
  if (plans.length === 0) {
    return <EmptyState icon="event" title={t('empty.title')} message={t('empty.message')} />;
  }
  return (
    <>
      <PlanSection name="found" plans={plans.filter(({ status }) => status === 'pending')} />
      <PlanSection name="added" plans={plans.filter(({ status }) => status === 'added')} />
    </>
  );
}

function PlanSection({ name, plans }: { name: 'found' | 'added'; plans: Plan[] }) {
  const { t } = useTranslation('plans');
  const { openThread } = useCardActions();
  if (plans.length === 0) return null;

  return (
    <View testID={`plans-${name}`}>
      <SectionLabel>{t(`section.${name}`)}</SectionLabel>
      <View style={styles.column}>
        {plans.map((plan) => (
          <PlanPanel key={plan.id} plan={plan} onOpenEmail={() => openThread(plan)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: spacing.md } });
