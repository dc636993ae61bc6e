import type { Sender, SenderRef } from '@/lib/api/senders';
import type { Card } from '@/lib/api/types';
import { getSenderKey } from '@/lib/triage/cards';

export function getKeyOfSender(sender: Pick<SenderRef, 'account_id' | 'address'>): string {
  return getSenderKey(sender.account_id, sender.address);
}

export function getDisplayName(sender: SenderRef): string {
  return sender.name || sender.address;
}

export function getCardSender({ account_id, sender, unsubscribe_options }: Card): Sender {
  return { account_id, ...sender, unsubscribe_options };
}
