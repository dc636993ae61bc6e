import type { Card, Priority } from '@/lib/api/types';

import { getReturnTime } from './cards';
import { memoizeByIdentity } from './memoize';

type Rankable = Pick<Card, 'priority' | 'received_at' | 'thread_id'>;

export interface Stack {
  /** Due Todos first, then by priority, then newest first. */
  cards: Card[];
  /** The low-priority cards, newest first. */
  bundle: Card[];
}

const PRIORITY_RANKS: Record<Priority, number> = { high: 0, important: 1, normal: 2, low: 3 };

export const getReceivedTime = memoizeByIdentity((card: Rankable) => Date.parse(card.received_at));

export function compareByRecency(left: Rankable, right: Rankable): number {
  return (
    getReceivedTime(right) - getReceivedTime(left) ||
    Number(left.thread_id > right.thread_id) - Number(left.thread_id < right.thread_id)
  );
}

export function compareByRank(left: Rankable, right: Rankable): number {
  return (
    PRIORITY_RANKS[left.priority] - PRIORITY_RANKS[right.priority] || compareByRecency(left, right)
  );
}

export function compareByReturnTime(left: Card, right: Card): number {
  return (getReturnTime(left) ?? 0) - (getReturnTime(right) ?? 0) || compareByRank(left, right);
}

/** Selects and orders the cards that are in the Stack at `now` (epoch ms). */
export function buildStack(cards: readonly Card[], now: number): Stack {
  const dueTodos: Card[] = [];
  const rankedCards: Card[] = [];
  const bundle: Card[] = [];
  for (const card of cards) {
    if (card.state === 'new') {
      (card.priority === 'low' ? bundle : rankedCards).push(card);
    } else if ((getReturnTime(card) ?? Infinity) <= now) {
      // The user asked to see a Later card again, so a low one does not sink into the Bundle.
      (card.state === 'todo' ? dueTodos : rankedCards).push(card);
    }
  }
  return {
    cards: [...dueTodos.sort(compareByReturnTime), ...rankedCards.sort(compareByRank)],
    bundle: bundle.sort(compareByRecency),
  };
}

/** Returns the Later or Todo cards, soonest first. Later cards that have returned are left out. */
export function selectScheduledCards(
  cards: readonly Card[],
  state: 'later' | 'todo',
  now: number,
): Card[] {
  return cards
    .filter(
      (card) => card.state === state && (state === 'todo' || (getReturnTime(card) ?? 0) > now),
    )
    .sort(compareByReturnTime);
}
