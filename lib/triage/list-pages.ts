import type { InboxPage } from '@/lib/api/cards';
import type { Card } from '@/lib/api/types';

import { getThreadKey } from './cards';
import { compareByRecency, getReceivedTime } from './stack-order';

export interface ListPages {
  /** Newest first. */
  cards: readonly Card[];
  nextCursor: string | null;
  /** True for rows restored from storage, whose cursor is not kept. */
  isStale: boolean;
}

function omitThreads(cards: readonly Card[], omittedCards: readonly Card[]): Card[] {
  const omittedKeys = new Set(omittedCards.map(getThreadKey));
  return cards.filter((card) => !omittedKeys.has(getThreadKey(card)));
}

export function appendPage(pages: ListPages, page: InboxPage): ListPages {
  const cards = [...pages.cards, ...omitThreads(page.cards, pages.cards)];
  return { ...pages, cards, nextCursor: page.next_cursor };
}

/** Replaces the rows that a refetched first page covers. Older rows stay if no gap separates them. */
export function mergeFirstPage(pages: ListPages | undefined, page: InboxPage): ListPages {
  const firstPage = { cards: page.cards, nextCursor: page.next_cursor, isStale: false };
  const lastCard = page.cards.at(-1);
  if (!pages || pages.isStale || !lastCard || page.next_cursor === null) return firstPage;

  const otherCards = omitThreads(pages.cards, page.cards);
  const olderCards = otherCards.filter(
    (card) => getReceivedTime(card) <= getReceivedTime(lastCard),
  );
  const overlaps = otherCards.length < pages.cards.length;
  if (!overlaps || olderCards.length === 0) return firstPage;
  return { ...pages, cards: [...page.cards, ...olderCards] };
}

/** Applies a lookup of `requestedRows`. A row that `currentCards` lacks no longer exists. */
export function replaceRows(
  pages: ListPages,
  requestedRows: readonly Card[],
  currentCards: readonly Card[],
): ListPages {
  const currentByKey = new Map(currentCards.map((card) => [getThreadKey(card), card]));
  const cards = omitThreads(pages.cards, omitThreads(requestedRows, currentCards)).map((row) => {
    const card = currentByKey.get(getThreadKey(row));
    // An unchanged row keeps its identity, so that it is not rendered again.
    return card && card.version !== row.version ? card : row;
  });
  return { ...pages, cards };
}

/**
 * Returns the List's rows, newest first: the loaded pages, completed by the working set, which
 * makes the List usable offline and before its first page arrives.
 */
export function mergeListSources(
  pages: ListPages | undefined,
  workingSet: Iterable<Card>,
  isOnline: boolean,
): Card[] {
  const cards = new Map(pages?.cards.map((card) => [getThreadKey(card), card]));
  const lastCard = pages?.cards.at(-1);
  // Rows past the loaded pages would have gaps between them, which the next page then fills.
  const earliestTime = isOnline && pages?.nextCursor && lastCard ? getReceivedTime(lastCard) : 0;
  for (const card of workingSet) {
    const key = getThreadKey(card);
    if (cards.has(key) || getReceivedTime(card) >= earliestTime) cards.set(key, card);
  }
  return [...cards.values()].sort(compareByRecency);
}
