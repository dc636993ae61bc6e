import { useTranslation } from 'react-i18next';

import { useLinkAccount } from '@/components/auth/use-link-account';
import { Banner } from '@/components/ui/banner';
import { useAccount } from '@/lib/stores/profile-store';

/** Renders nothing when the account has granted calendar access. */
export function CalendarAccessBanner({ accountId }: { accountId: string }) {
  const { t } = useTranslation('plans');
  const { linkAccount } = useLinkAccount();
  const account = useAccount(accountId);
  if (!account || account.has_calendar_scope) return null;

  return (
    <Banner
      icon="lock"
      message={t('access.message', { account: account.label })}
      action={{ label: t('access.allow'), onPress: () => void linkAccount(account.email) }}
    />
  );
}
