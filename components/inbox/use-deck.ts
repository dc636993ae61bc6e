import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/lib/services/context';
import { getActions } from '@/lib/stores/queue-store';
import { createDeck, unpinDeck, updateDeck, type DeckItem } from '@/lib/triage/deck';

/** The pause after the last swipe or drag that ends a streak. */
export const STREAK_TIMEOUT_MS = 3_000;

/** Follows `items`, except that nothing on screen changes during a drag. */
export function useDeck(items: readonly DeckItem[]) {
  const { timers } = useServices();
  const [storedDeck, setDeck] = useState(() => createDeck(items));
  const [isDragging, setIsDragging] = useState(false);

  const isOutdated = !isDragging && storedDeck.items !== items;
  const deck = isOutdated ? updateDeck(storedDeck, items, getActions()) : storedDeck;
  if (isOutdated) setDeck(deck);

  const topKey = deck.top?.key;
  useEffect(() => {
    if (!deck.isPinned || isDragging) return;
    return timers.schedule(() => setDeck(unpinDeck), STREAK_TIMEOUT_MS);
  }, [deck.isPinned, isDragging, timers, topKey]);

  const setDragging = useCallback((value: boolean) => {
    setIsDragging(value);
    if (value) setDeck((current) => ({ ...current, isPinned: true }));
  }, []);

  const removeLeavingItem = useCallback((key: string) => {
    setDeck((current) => ({
      ...current,
      leaving: current.leaving.filter(({ item }) => item.key !== key),
    }));
  }, []);

  return { deck, setDragging, removeLeavingItem };
}
