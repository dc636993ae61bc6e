import { useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ToastInset } from '@/components/ui/toast-inset';
import { sizes, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { confirmRun, type BacklogCount } from '@/lib/api/backlog';
import { flushActions } from '@/lib/stores/action-queue';

import { REVIEW_MUTATION_KEY } from './review-list';
import { useBacklogMutation } from './use-backlog';

/** The "Clear the rest" button and its confirmation. */
export function ClearFooter({ count }: { count: BacklogCount }) {
  const { t } = useTranslation(['backlog', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isReadingPage = useIsMutating({ mutationKey: REVIEW_MUTATION_KEY }) > 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const { done_action, rest_count, undecided_count, unreviewed_count } = count;
  const { mutate, reset, isPending, isError } = useBacklogMutation(async (runId: string) => {
    // A Todo, a Later or a star that is still queued has to protect its email.
    await flushActions();
    const backlog = await confirmRun(runId);
    // This footer unmounts with the count, so a success callback of `mutate` would not run.
    setIsConfirming(false);
    navigation.navigate('BacklogRun', { runId });
    return backlog;
  });

  function openConfirmation() {
    reset();
    setIsConfirming(true);
  }

  return (
    <ToastInset style={styles.footer}>
      <Button
        label={t('clear.button', { number: rest_count })}
        disabled={!isOnline || isReadingPage}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t(`clear.${done_action}.title`, { count: rest_count })}
        message={t(`clear.${done_action}.message`, { count: rest_count })}
        confirmLabel={t(`clear.${done_action}.confirm`, { count: rest_count })}
        isLoading={isPending}
        error={isError ? t('common:error.notDone') : undefined}
        onConfirm={() => mutate(count.id)}
        onClose={() => setIsConfirming(false)}
      >
        {unreviewed_count > 0 ? (
          <Banner
            icon="visibility-off"
            message={t('clear.unreviewed', { count: unreviewed_count })}
          />
        ) : (
          <Banner tone="success" icon="check-circle" message={t('clear.allReviewed')} />
        )}
        {undecided_count > 0 && (
          <Banner
            tone="neutral"
            icon="inbox"
            message={t('clear.undecided', { count: undecided_count })}
          />
        )}
      </ConfirmSheet>
    </ToastInset>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
    // Clears the microphone that rises above the tab bar.
    paddingBottom: spacing.xxxl,
  },
});
