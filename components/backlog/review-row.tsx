import { useMutationState } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeReason, getShortTitle } from '@/components/mail/card-text';
import { MailRow } from '@/components/mail/mail-row';
import { Chip } from '@/components/ui/chip';
import { PANEL_PADDING } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { recordDecision, type DecisionRequest, type ReviewItem } from '@/lib/api/backlog';
import { useServices } from '@/lib/services/context';
import { useDisplayedCard } from '@/lib/stores/displayed-cards';
import { showErrorToast } from '@/lib/stores/toast-store';
import { getThreadKey } from '@/lib/triage/cards';

import { useBacklogMutation } from './use-backlog';

const CHOICES = [
  { value: 'keep', icon: 'push-pin' },
  { value: 'clear', icon: 'done' },
] as const;

type ReviewRowProps = { runId: string; item: ReviewItem };

function DecisionChips({ runId, item }: ReviewRowProps) {
  const { t } = useTranslation(['backlog', 'common']);
  const { haptics } = useServices();
  const isLargeText = useIsLargeText();
  const { account_id, thread_id } = item.card;
  const mutationKey = ['backlog-decision', getThreadKey(item.card)];
  const { mutate } = useBacklogMutation(
    (decision: DecisionRequest['decision']) =>
      recordDecision(runId, { account_id, thread_id, decision }),
    mutationKey,
  );
  const pendingDecisions = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  const decision = pendingDecisions.length > 0 ? pendingDecisions.at(-1) : item.decision;

  function toggleDecision(value: 'keep' | 'clear') {
    haptics.play('selection');
    const onError = () => showErrorToast(t('common:error.notSaved'));
    mutate(value === decision ? null : value, { onError });
  }

  return (
    <View style={[styles.chips, isLargeText && styles.chipsWithoutAvatar]}>
      {CHOICES.map(({ value, icon }) => (
        <Chip
          key={value}
          icon={icon}
          label={t(`review.${value}`)}
          aria-label={t(`review.${value}Label`, { title: getShortTitle(item.card) })}
          isSelected={value === decision}
          onPress={() => toggleDecision(value)}
        />
      ))}
      {item.message_count > 1 && (
        <Text variant="secondary" color="textSecondary">
          {t('review.messages', { count: item.message_count })}
        </Text>
      )}
    </View>
  );
}

export function ReviewRow({ runId, item }: ReviewRowProps) {
  const card = useDisplayedCard(item.card);
  return (
    <View testID="review-row">
      <MailRow card={card} detail={describeReason({ ...card, reason: item.reason })} />
      {!item.is_starred && <DecisionChips runId={runId} item={item} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
    paddingStart: PANEL_PADDING + sizes.avatar + spacing.md,
    paddingEnd: PANEL_PADDING,
    paddingBottom: spacing.sm,
  },
  chipsWithoutAvatar: { paddingStart: PANEL_PADDING },
});
