import type { Card } from '@/lib/api/types';

import { getReturnTime } from './cards';
import { compareByReturnTime } from './stack-order';

export interface Reminder {
  kind: 'later' | 'todo';
  card: Card;
  /** Epoch ms. */
  dueAt: number;
}

/** Returns the Later and Todo times after `now`, soonest first. */
export function selectReminders(cards: readonly Card[], now: number): Reminder[] {
  return cards
    .filter((card) => (getReturnTime(card) ?? 0) > now)
    .sort(compareByReturnTime)
    .map((card) => ({
      kind: card.state === 'todo' ? 'todo' : 'later',
      card,
      dueAt: getReturnTime(card) ?? 0,
    }));
}
