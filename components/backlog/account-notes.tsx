import { useTranslation } from 'react-i18next';

import { useLinkAccount } from '@/components/auth/use-link-account';
import { Banner } from '@/components/ui/banner';
import type { BacklogAccount } from '@/lib/api/backlog';
import { useAccounts } from '@/lib/stores/profile-store';

type AccountNotesProps = {
  entries: readonly BacklogAccount[];
  phase: 'count' | 'run';
  /** Offered for every failure except an expired sign-in. */
  onRetry?: () => void;
};

/** A banner for each account that failed. */
export function AccountNotes({ entries, phase, onRetry }: AccountNotesProps) {
  const { t } = useTranslation(['backlog', 'common']);
  const { linkAccount } = useLinkAccount();

  return useAccounts().map(({ id, label, email, status }) => {
    const entry = entries.find(({ account_id }) => account_id === id);
    if (!entry?.failure) return null;
    const needsSignIn = entry.failure === 'reauth_needed';
    if (needsSignIn && status === 'active') return null;
    const reconnect = { label: t('note.reconnect'), onPress: () => void linkAccount(email) };
    const retry = onRetry && { label: t('common:retry'), onPress: () => onRetry() };
    return (
      <Banner
        key={id}
        tone={needsSignIn ? 'danger' : 'warning'}
        icon={needsSignIn ? 'error' : 'sync-problem'}
        message={t(`note.${phase}.${entry.failure}`, { label })}
        action={needsSignIn ? reconnect : retry}
      />
    );
  });
}
