import { useTranslation } from 'react-i18next';

import { useAccounts } from '@/lib/stores/profile-store';

/** Describes the first sync of the account (null for all), or returns null if none is running. */
export function useSyncProgressText(accountId: string | null): string | null {
  const { t } = useTranslation('inbox');
  const progresses = useAccounts()
    .filter(({ id, status }) => status === 'active' && (accountId === null || id === accountId))
    .flatMap(({ sync }) => sync ?? []);
  if (progresses.length === 0) return null;

  const fetched = progresses.reduce((sum, { fetched_count }) => sum + fetched_count, 0);
  const total = progresses.reduce((sum, { total_count }) => sum + total_count, 0);
  return total === 0 ? t('sync.starting') : t('sync.progress', { fetched, total });
}
