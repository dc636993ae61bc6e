import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { IconSquare } from '@/components/ui/icon-square';
import { Group, Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { SubscriptionPlan } from '@/lib/services/subscriptions';
import { purchasePlan, restorePurchases, useEntitlement } from '@/lib/stores/entitlement-store';
import { showErrorToast, showToast } from '@/lib/stores/toast-store';

export function PlanScreen() {
  const { t } = useTranslation('settings');
  const { activePlan, plansOnSale } = useEntitlement();
  const otherPlans = plansOnSale.filter((plan) => plan.id !== activePlan?.id);
  const restore = useMutation({
    mutationFn: restorePurchases,
    onSuccess: ({ activePlan: plan }) =>
      showToast({
        message: plan ? t('plan.restored', { name: plan.name }) : t('plan.nothingToRestore'),
      }),
    onError: () => showErrorToast(t('plan.failed')),
  });

  return (
    <Screen isScrollable header={<Header leading="back" title={t('plan.title')} />}>
      <Panel style={styles.card}>
        <View style={styles.cardHeader}>
          <IconSquare icon="workspace-premium" tone="amber" size={48} />
          <Badge tone="success" hasDot label={t('plan.current')} />
        </View>
        <Text variant="display">{activePlan?.name ?? t('plan.free')}</Text>
        <Text color="textSecondary">{activePlan?.price ?? t('plan.freeDescription')}</Text>
      </Panel>
      {otherPlans.length > 0 && (
        <>
          <SectionLabel>{t('plan.available')}</SectionLabel>
          <Group>
            {otherPlans.map((plan) => (
              <PlanOffer key={plan.id} plan={plan} />
            ))}
          </Group>
        </>
      )}
      <Button
        variant="secondary"
        label={t('plan.restore')}
        isLoading={restore.isPending}
        style={styles.restore}
        onPress={() => restore.mutate()}
      />
    </Screen>
  );
}

function PlanOffer({ plan }: { plan: SubscriptionPlan }) {
  const { t } = useTranslation('settings');
  const { mutate, isPending } = useMutation({
    mutationFn: () => purchasePlan(plan.id),
    onSuccess({ activePlan }) {
      if (activePlan?.id === plan.id)
        showToast({ message: t('plan.purchased', { name: plan.name }) });
    },
    onError: () => showErrorToast(t('plan.failed')),
  });

  return (
    <Row
      title={plan.name}
      subtitle={plan.price}
      trailing={
        <Button
          isCompact
          label={t('plan.subscribe')}
          isLoading={isPending}
          onPress={() => mutate()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginTop: spacing.xs, padding: spacing.xl },
  cardHeader: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
  },
  restore: { marginTop: spacing.xl },
});
