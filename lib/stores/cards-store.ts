import {
  fetchStackIndex,
  lookUpCards,
  MAX_LOOKUP_COUNT,
  type DayCounts,
  type StackEntry,
} from '@/lib/api/cards';
import { ApiError } from '@/lib/api/client';
import type { Card } from '@/lib/api/types';
import { getThreadKey } from '@/lib/triage/cards';
import { computeDayCounts, NO_DAY_COUNTS } from '@/lib/triage/day-counts';
import type { QueuedAction } from '@/lib/triage/queued-action';
import { compareByRank } from '@/lib/triage/stack-order';

import { loadCachedCards, saveCachedCards } from './card-cache';
import { getCurrentTime } from './current-time';
import { getActions, removeActions } from './queue-store';
import { createRefresher } from './refresher';
import { createUserStore } from './user-store';

interface CardsState {
  /** The server's working set by thread key: the Stack, and every Later and Todo card. */
  cards: ReadonlyMap<string, Card>;
  /** The server's counts, for the day of `refreshedAt`. */
  today: DayCounts;
  /** When the last complete refresh ended, in epoch ms; null before the first. */
  refreshedAt: number | null;
  hasRefreshFailed: boolean;
}

/** Holds server state only. Screens read `displayed-cards.ts`, which adds the pending actions. */
export const useCardsStore = createUserStore<CardsState>(
  { cards: new Map(), today: NO_DAY_COUNTS, refreshedAt: null, hasRefreshFailed: false },
  {
    name: 'day-counts',
    version: 1,
    partialize: ({ today, refreshedAt }) => ({ today, refreshedAt }),
  },
);

type SettleListener = (actions: readonly QueuedAction[]) => void;
const settleListeners = new Set<SettleListener>();

/**
 * Calls `listener` just before sent actions leave the overlay. Another cache of cards must apply
 * them to its own copies then, or it would show the state from before the action.
 */
export function subscribeToSettledActions(listener: SettleListener): () => void {
  settleListeners.add(listener);
  return () => settleListeners.delete(listener);
}

/** Ranked insertion order leaves the Stack's sort, which runs on every swipe, little to do. */
function setCards(cards: Iterable<Card>): void {
  const entries = [...cards].sort(compareByRank).map((card) => [getThreadKey(card), card] as const);
  useCardsStore.setState({ cards: new Map(entries) });
}

export async function restoreCards(): Promise<void> {
  setCards(await loadCachedCards());
}

function compareByFetchOrder(left: StackEntry, right: StackEntry): number {
  return Number(right.due_at !== null) - Number(left.due_at !== null) || compareByRank(left, right);
}

async function fetchChangedCards(entries: readonly StackEntry[]): Promise<void> {
  const heldCards = useCardsStore.getState().cards;
  const currentKeys = new Set(entries.map(getThreadKey));
  const cards = new Map([...heldCards].filter(([key]) => currentKeys.has(key)));
  if (cards.size < heldCards.size) setCards(cards.values());

  const changedEntries = entries
    .filter((entry) => cards.get(getThreadKey(entry))?.version !== entry.version)
    .sort(compareByFetchOrder);
  for (let start = 0; start < changedEntries.length; start += MAX_LOOKUP_COUNT) {
    const batch = changedEntries.slice(start, start + MAX_LOOKUP_COUNT);
    const fetchedCards = await lookUpCards(batch);
    for (const entry of batch) cards.delete(getThreadKey(entry));
    for (const card of fetchedCards) cards.set(getThreadKey(card), card);
    setCards(cards.values());
  }
}

/**
 * `serverCounts` may already include an action whose request overlapped the refresh, which the
 * overlay would then add again. The refresh that follows that request brings exact counts.
 */
function selectDayCounts(serverCounts: DayCounts, sentActions: readonly QueuedAction[]): DayCounts {
  const hasOverlap = getActions().some(
    ({ id, status }) =>
      (status === 'sending' || status === 'sent') && !sentActions.some((sent) => sent.id === id),
  );
  if (!hasOverlap) return serverCounts;
  const { today, refreshedAt } = useCardsStore.getState();
  return computeDayCounts(today, refreshedAt, sentActions, new Date(getCurrentTime()));
}

/**
 * Brings the working set up to date, fetching only the cards whose version changed, best first.
 * Then drops from the overlay the actions that had been sent before this refresh began.
 */
export const refreshCards = createRefresher(async () => {
  const sentActions = getActions().filter((action) => action.status === 'sent');
  try {
    const { entries, today } = await fetchStackIndex();
    await fetchChangedCards(entries);
    // The cache is written first: a restart must not find an old card without its action.
    await saveCachedCards([...useCardsStore.getState().cards.values()]);
    useCardsStore.setState({
      today: selectDayCounts(today, sentActions),
      refreshedAt: getCurrentTime(),
      hasRefreshFailed: false,
    });
  } catch (error) {
    if (error instanceof ApiError && error.code !== 'cancelled' && error.status !== 401) {
      useCardsStore.setState({ hasRefreshFailed: true });
    }
    throw error;
  }
  if (sentActions.length === 0) return;
  for (const listener of settleListeners) listener(sentActions);
  await removeActions(sentActions.map((action) => action.id));
});
