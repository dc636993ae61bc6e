import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import type { Card } from '@/lib/api/types';
import { getCardSender } from '@/lib/senders/identity';
import { useAccount } from '@/lib/stores/profile-store';

import { changeSender } from './sender-commands';
import { openSenderSheet } from './sender-sheet-store';
import { startUnsubscribe } from './unsubscribe-commands';
import { useSenderStatuses, type DisplayedStatus } from './use-sender-statuses';

type SenderMenuRowsProps = {
  card: Card;
  /** Omits the subtitles. */
  isCompact?: boolean;
  /** Closes the menu. */
  onSelect: () => void;
  /** Runs once the sender is blocked or muted, which takes the card off the Stack. */
  onSilenced?: () => void;
};

function getUnsubscribeState(card: Card, status: DisplayedStatus) {
  if (status.isUnsubscribing) return 'pending';
  const outcome = status.unsubscribe_attempt?.outcome;
  if (outcome) return outcome === 'accepted' ? 'accepted' : 'failed';
  return card.unsubscribe_options ? 'available' : 'unavailable';
}

/** The Unsubscribe and Block rows of a card's menu. */
export function SenderMenuRows({ card, isCompact, onSelect, onSilenced }: SenderMenuRowsProps) {
  const { t } = useTranslation('cleanup');
  const sender = getCardSender(card);
  const status = useSenderStatuses().getStatus(sender);
  const account = useAccount(card.account_id);
  if (sender.address === account?.email.toLowerCase()) return null;
  const unsubscribeState = getUnsubscribeState(card, status);

  const getText = (name: typeof unsubscribeState | 'block' | 'unblock') => ({
    title: t(`menu.${name}.title`),
    subtitle: isCompact ? undefined : t(`menu.${name}.subtitle`),
  });
  const createHandler = (command: () => void) => () => {
    onSelect();
    command();
  };
  const handleUnsubscribe = createHandler(() =>
    startUnsubscribe(sender, status.unsubscribe_attempt, onSilenced),
  );

  if (status.blocked_at) {
    return (
      <Row
        isFlush
        icon="block"
        tone="neutral"
        {...getText('unblock')}
        onPress={createHandler(() => changeSender('unblock', sender))}
      />
    );
  }
  return (
    <>
      <Row
        isFlush
        icon="unsubscribe"
        tone="neutral"
        {...getText(unsubscribeState)}
        onPress={status.isUnsubscribing ? undefined : handleUnsubscribe}
      />
      <Row
        isFlush
        icon="block"
        tone={isCompact ? 'neutral' : 'danger'}
        {...getText('block')}
        onPress={createHandler(() => openSenderSheet({ kind: 'block', sender, onSilenced }))}
      />
    </>
  );
}
