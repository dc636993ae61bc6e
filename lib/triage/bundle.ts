import type { Card, CardRef } from '@/lib/api/types';

import { getCardRef } from './cards';

/** Keeps one `clear_bundle` request well within the request timeout. */
const MAX_CLEAR_COUNT = 500;

export interface SenderGroup {
  newestCard: Card;
  cardCount: number;
}

function groupCards(cards: readonly Card[], getKey: (card: Card) => string): [Card, ...Card[]][] {
  const groups = new Map<string, [Card, ...Card[]]>();
  for (const card of cards) {
    const group = groups.get(getKey(card));
    if (group) group.push(card);
    else groups.set(getKey(card), [card]);
  }
  return [...groups.values()];
}

/** Groups `cards`, which are newest first, by sender address; the largest group comes first. */
export function groupBySender(cards: readonly Card[]): SenderGroup[] {
  return groupCards(cards, (card) => card.sender.address.toLowerCase())
    .map((group) => ({ newestCard: group[0], cardCount: group.length }))
    .sort((left, right) => right.cardCount - left.cardCount);
}

/** Splits `cards` into requests of one account each, so an expired account holds up no other. */
export function splitBundle(cards: readonly Card[]): { accountId: string; refs: CardRef[] }[] {
  return groupCards(cards, (card) => card.account_id).flatMap((group) =>
    Array.from({ length: Math.ceil(group.length / MAX_CLEAR_COUNT) }, (_, index) => ({
      accountId: group[0].account_id,
      refs: group.slice(index * MAX_CLEAR_COUNT, (index + 1) * MAX_CLEAR_COUNT).map(getCardRef),
    })),
  );
}
