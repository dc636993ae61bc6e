import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { Draft } from '@/lib/compose/draft';
import { useServices } from '@/lib/services/context';
import { useAccount } from '@/lib/stores/profile-store';

import { getRecipientName } from './send-draft';

type SendAgainSheetProps = {
  draft: Draft;
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
};

export function SendAgainSheet({ draft, ...sheetProps }: SendAgainSheetProps) {
  const { t } = useTranslation('compose');
  const { links } = useServices();
  const email = useAccount(draft.accountId)?.email ?? draft.fromAddress;
  const sentUrl = `https://mail.google.com/mail/?authuser=${encodeURIComponent(email)}#sent`;

  return (
    <ConfirmSheet
      title={t('sendAgain.title')}
      message={t('sendAgain.message', { name: getRecipientName(draft) })}
      confirmLabel={t('sendAgain.confirm')}
      {...sheetProps}
    >
      <Button
        variant="tinted"
        icon="open-in-new"
        label={t('sendAgain.openSent')}
        onPress={() => void links.openUrl(sentUrl)}
      />
    </ConfirmSheet>
  );
}
