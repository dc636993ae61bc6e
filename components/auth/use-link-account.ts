import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { linkAccount as redeemLinkGrant } from '@/lib/stores/session-store';
import { showErrorToast, showToast } from '@/lib/stores/toast-store';

import { authorizeAccount } from './authorize-account';

/**
 * Adds an account, or with an account's address as `loginHint` reconnects it or asks for its
 * missing scopes. The outcome is shown in a toast; `linkAccount` resolves to true on success.
 */
export function useLinkAccount() {
  const { t } = useTranslation('auth');
  const [isLinking, setIsLinking] = useState(false);

  async function linkAccount(loginHint?: string): Promise<boolean> {
    if (isLinking) return false;
    setIsLinking(true);
    const outcome = await authorizeAccount(redeemLinkGrant, loginHint);
    setIsLinking(false);
    if (outcome === 'granted') showToast({ message: t('link.connected') });
    else if (outcome !== 'cancelled') showErrorToast(t(`errors.${outcome}`));
    return outcome === 'granted';
  }

  return { linkAccount, isLinking };
}
