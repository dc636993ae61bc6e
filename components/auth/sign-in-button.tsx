import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { signIn } from '@/lib/stores/session-store';

import { authorizeAccount } from './authorize-account';

/** Starts sign-in, and shows above itself why the last attempt failed. */
export function SignInButton({ label }: { label: string }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const {
    mutate,
    data: outcome,
    isPending,
  } = useMutation({
    mutationFn: () => authorizeAccount(signIn),
    onSuccess(result) {
      if (result === 'refused') navigation.navigate('ConsentRefused');
    },
  });
  const hasFailed = outcome === 'unreachable' || outcome === 'failed';

  return (
    <>
      {hasFailed && <Banner tone="danger" icon="error" message={t(`errors.${outcome}`)} />}
      <Button label={label} isLoading={isPending} onPress={() => mutate()} />
    </>
  );
}
