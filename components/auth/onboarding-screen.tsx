import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useDoneActionChoices } from '@/components/settings/choices';
import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/empty-state';
import { RadioGroup } from '@/components/ui/radio-group';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import type { Account, Preferences } from '@/lib/api/types';
import { requestNotificationPermission } from '@/lib/notifications/permission';
import { refreshProfile, updatePreferences, useProfileStore } from '@/lib/stores/profile-store';
import { signOut } from '@/lib/stores/session-store';
import { showErrorToast } from '@/lib/stores/toast-store';
import { useTheme } from '@/lib/theme/use-theme';

import { Footnote } from './footnote';
import { PageIntro } from './page-intro';

export function OnboardingScreen() {
  const profile = useProfileStore((state) => state.profile);
  if (!profile) return <ProfileLoader />;
  return (
    <DoneActionStep accounts={profile.accounts} initialChoice={profile.preferences.done_action} />
  );
}

/** Shown when the phone has a session but no stored profile, such as after a reinstall on iOS. */
function ProfileLoader() {
  const { t } = useTranslation(['auth', 'common']);
  const { colors } = useTheme();
  const { isError, refetch } = useQuery({
    queryKey: ['profile'],
    queryFn: () => refreshProfile().then(() => null),
  });

  if (isError) {
    return (
      <Screen
        isScrollable
        footer={
          <Button variant="plain" label={t('onboarding.signOut')} onPress={() => void signOut()} />
        }
      >
        <ErrorState onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <Screen contentStyle={styles.loading}>
      <ActivityIndicator size="large" color={colors.link} aria-label={t('common:loading')} />
    </Screen>
  );
}

type DoneActionStepProps = { accounts: Account[]; initialChoice: Preferences['done_action'] };

function DoneActionStep({ accounts, initialChoice }: DoneActionStepProps) {
  const { t } = useTranslation(['auth', 'common']);
  const choices = useDoneActionChoices();
  const [doneAction, setDoneAction] = useState(initialChoice);
  const { mutate: finishOnboarding, isPending } = useMutation({
    mutationFn: () => updatePreferences({ done_action: doneAction, is_onboarded: true }),
    onSuccess: () => void requestNotificationPermission(),
    onError: () => showErrorToast(t('common:error.notSaved')),
  });

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      footer={
        <>
          <SyncProgress accounts={accounts} />
          <Button
            label={t('onboarding.continue')}
            isLoading={isPending}
            onPress={() => finishOnboarding()}
          />
        </>
      }
    >
      <PageIntro
        icon="swipe"
        tone="success"
        title={t('onboarding.title')}
        message={t('onboarding.message')}
      />
      <RadioGroup choices={choices} value={doneAction} onChange={setDoneAction} />
    </Screen>
  );
}

function SyncProgress({ accounts }: { accounts: Account[] }) {
  const { t } = useTranslation('auth');
  const syncs = accounts.flatMap((account) => account.sync ?? []);
  if (syncs.length === 0) return <Footnote icon="check" text={t('onboarding.ready')} />;

  const fetched = syncs.reduce((sum, sync) => sum + sync.fetched_count, 0);
  const total = syncs.reduce((sum, sync) => sum + sync.total_count, 0);
  const text = total > 0 ? t('onboarding.progress', { fetched, total }) : t('onboarding.starting');
  return <Footnote icon="sync" text={text} />;
}

const styles = StyleSheet.create({
  loading: { justifyContent: 'center' },
  content: { paddingTop: spacing.xxxl + spacing.md },
});
