import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { getSenderName } from '@/lib/triage/cards';

import { muteSender } from './card-commands';
import type { CardSheetProps } from './card-sheet-store';

export function MuteSheet({ card, onApplied, onClose }: CardSheetProps) {
  const { t } = useTranslation('inbox');
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('muteConfirmation.title', { name: getSenderName(card) })}
      message={t('muteConfirmation.message', { address: card.sender.address })}
      confirmLabel={t('muteConfirmation.confirm')}
      onClose={onClose}
      onConfirm={() => {
        muteSender(card);
        onApplied();
      }}
    />
  );
}
