import { useMemo, useState } from 'react';

import type { Card } from '@/lib/api/types';
import { getThreadKey } from '@/lib/triage/cards';

function getMessageKey(card: Card): string {
  return `${getThreadKey(card)}/${card.message_id}`;
}

/**
 * While `isFrozen`, returns only those of `cards` that were there when the set was first shown, so
 * that clearing it never takes mail that the user has not seen. Arrivals form the following set.
 */
export function useFrozenCards(cards: readonly Card[], isFrozen: boolean): readonly Card[] {
  const [shownKeys, setShownKeys] = useState<ReadonlySet<string>>(new Set());
  const shownCards = useMemo(
    () => (isFrozen ? cards.filter((card) => shownKeys.has(getMessageKey(card))) : cards),
    [cards, isFrozen, shownKeys],
  );

  if (!isFrozen && shownKeys.size > 0) setShownKeys(new Set());
  if (shownCards.length > 0 || cards.length === 0) return shownCards;
  // Earlier keys are kept, so that cards which Undo brings back are shown again.
  setShownKeys(new Set([...shownKeys, ...cards.map(getMessageKey)]));
  return cards;
}
