import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useEditableDrafts } from '@/lib/stores/draft-store';
import { useQueueStore } from '@/lib/stores/queue-store';
import { signOut } from '@/lib/stores/session-store';

import { DestructiveAction } from './destructive-action';

export function SignOutButton() {
  const { t } = useTranslation('settings');
  const waitingCount = useQueueStore(
    (state) =>
      state.actions.filter(({ status, isSilent }) => status !== 'sent' && !isSilent).length,
  );
  const draftCount = useEditableDrafts().length;

  return (
    <DestructiveAction
      label={t('signOut.button')}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.confirm')}
      onConfirm={signOut}
    >
      {waitingCount > 0 && (
        <Banner icon="cloud-off" message={t('signOut.waiting', { count: waitingCount })} />
      )}
      {draftCount > 0 && (
        <Banner icon="drafts" message={t('signOut.drafts', { count: draftCount })} />
      )}
    </DestructiveAction>
  );
}
