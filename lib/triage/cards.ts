import type { Card, CardRef, ThreadRef } from '@/lib/api/types';

/** Identifies a thread across accounts: Gmail ids are unique only within one mailbox. */
export function getThreadKey(thread: ThreadRef): string {
  return `${thread.account_id}/${thread.thread_id}`;
}

/** Identifies a sender within one account. */
export function getSenderKey(accountId: string, address: string): string {
  return `${accountId}/from:${address.toLowerCase()}`;
}

export function getCardRef({ account_id, thread_id, message_id }: CardRef): CardRef {
  return { account_id, thread_id, message_id };
}

export function getSenderName(card: Pick<Card, 'sender'>): string {
  return card.sender.name || card.sender.address;
}

/** The time at which a Later or Todo card returns to the Stack, in epoch ms; otherwise null. */
export function getReturnTime(card: Card): number | null {
  if (card.state === 'later' && card.snoozed_until) return Date.parse(card.snoozed_until);
  if (card.state === 'todo' && card.todo) return Date.parse(card.todo.due_at);
  return null;
}

/** Returns `card` without any text that can hold its login code, for writing to storage. */
export function redactLoginCode(card: Card): Card {
  if (!card.login_code) return card;
  return { ...card, login_code: null, subject: '', summary: '', preview: '' };
}
