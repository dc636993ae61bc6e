import { useMemo } from 'react';

import { useNow } from '@/hooks/use-now';
import { useDisplayStore } from '@/lib/stores/displayed-cards';
import { getCardItem } from '@/lib/triage/deck';
import { buildStack, type Stack } from '@/lib/triage/stack-order';

/** Short, because a Later or Todo card returns on the first tick after its time. */
const TICK_INTERVAL_MS = 10_000;

/** Returns the Stack of all accounts. */
export function useStack(): Stack {
  const cards = useDisplayStore((state) => state.cards);
  const now = useNow(TICK_INTERVAL_MS).getTime();
  return useMemo(() => buildStack(cards, now), [cards, now]);
}

export function filterStack(stack: Stack, accountId: string | null): Stack {
  if (accountId === null) return stack;
  return {
    cards: stack.cards.filter((card) => card.account_id === accountId),
    bundle: stack.bundle.filter((card) => card.account_id === accountId),
  };
}

/**
 * Takes the card with `itemKey` back out of the Bundle. Swiping a sender's earlier mail lowers their
 * score a few seconds later, which must not remove the card that the user is reading.
 */
export function retainCard(stack: Stack, itemKey: string | undefined): Stack {
  const retainedCard = stack.bundle.find((card) => getCardItem(card).key === itemKey);
  if (!retainedCard || retainedCard.priority_override === 'low') return stack;
  return {
    cards: [retainedCard, ...stack.cards],
    bundle: stack.bundle.filter((card) => card !== retainedCard),
  };
}
