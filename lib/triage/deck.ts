/** Decides which cards of the Stack are on screen, and how they enter and leave. */
import type { Card } from '@/lib/api/types';

import { getReturnTime, getThreadKey } from './cards';
import { memoizeByIdentity } from './memoize';
import type { QueuedAction } from './queued-action';
import type { SwipeDirection } from './swipe';

export type DeckItem =
  | { type: 'card'; key: string; card: Card }
  | { type: 'bundle'; key: string; cards: readonly Card[] };

/** `up` is for a card that no swipe moved: a Todo, a reply, an arrival, a change in Gmail. */
export type Edge = SwipeDirection | 'up';

export interface Deck {
  /** Every item, in rank order. */
  items: readonly DeckItem[];
  top: DeckItem | undefined;
  next: DeckItem | undefined;
  /** Where `top` comes in from; null if it was already on screen. */
  entrance: Edge | null;
  /** The items that are still animating out, oldest first. */
  leaving: readonly { item: DeckItem; edge: Edge }[];
  /** Where the items that the user recently dismissed went, for Undo to bring them back from. */
  exits: ReadonlyMap<string, Edge>;
  /** While the user is working through cards, an arrival goes underneath `top`. */
  isPinned: boolean;
}

const MAX_EXIT_COUNT = 20;

/** A new message in the thread makes a different item. */
export const getCardItem = memoizeByIdentity((card: Card): DeckItem => ({
  type: 'card',
  key: `${getThreadKey(card)}/${card.message_id}`,
  card,
}));

/** Undo brings an item back unchanged, whereas a Later that has ended has a new return time. */
const getExitKey = memoizeByIdentity((item: DeckItem) =>
  item.type === 'card' ? `${item.key}/${getReturnTime(item.card)}` : item.key,
);

export function createDeck(items: readonly DeckItem[]): Deck {
  const [top, next] = items;
  return { items, top, next, entrance: null, leaving: [], exits: new Map(), isPinned: false };
}

/** Returns where the user's latest action on `item` sends it; null if the user did not act on it. */
function findExitEdge(item: DeckItem, actions: readonly QueuedAction[]): Edge | null {
  const cards = item.type === 'card' ? [item.card] : item.cards;
  const threadKeys = new Set(cards.map(getThreadKey));
  const action = actions.findLast(
    ({ isSilent, orderKeys }) => !isSilent && orderKeys.some((key) => threadKeys.has(key)),
  );
  if (!action) return null;
  if (action.kind === 'done' || action.kind === 'clear_bundle') return 'right';
  if (action.kind === 'later') return 'left';
  return action.kind === 'mute' ? 'down' : 'up';
}

/** Returns `deck` after the Stack changed to `items`. `actions` is the queue. */
export function updateDeck(
  deck: Deck,
  items: readonly DeckItem[],
  actions: readonly QueuedAction[],
): Deck {
  const findCurrent = (previous?: DeckItem) =>
    previous && items.find(({ key }) => key === previous.key);
  const survivingTop = findCurrent(deck.top);
  const removedTop = survivingTop ? undefined : deck.top;
  const exitEdge = removedTop ? findExitEdge(removedTop, actions) : null;
  const returnedItem = items.find((item) => deck.exits.has(getExitKey(item)));
  const isPinned = deck.isPinned || exitEdge !== null || returnedItem !== undefined;

  const pinnedItem = isPinned ? (survivingTop ?? findCurrent(deck.next)) : undefined;
  const top = returnedItem ?? pinnedItem ?? items[0];
  const next = items.find((item) => item !== top);

  const exits = new Map([...deck.exits].slice(-MAX_EXIT_COUNT));
  if (returnedItem) for (const item of items) exits.delete(getExitKey(item));
  if (removedTop && exitEdge) exits.set(getExitKey(removedTop), exitEdge);

  const leaving = deck.leaving.filter(({ item }) => !findCurrent(item));
  if (removedTop) leaving.push({ item: removedTop, edge: exitEdge ?? 'up' });

  const isArrival = survivingTop !== undefined && top !== survivingTop;
  const entrance = (top && deck.exits.get(getExitKey(top))) ?? (isArrival ? 'up' : null);
  return { items, top, next, entrance, leaving, exits, isPinned };
}

/** Returns `deck` once the user has paused, which lets the best-ranked item take the top. */
export function unpinDeck(deck: Deck): Deck {
  return updateDeck({ ...deck, isPinned: false }, deck.items, []);
}
