import { ApiError, ignoreApiError } from '@/lib/api/client';
import { fetchThread, fetchThreadSummary, type Thread } from '@/lib/api/threads';
import type { Card } from '@/lib/api/types';
import { getServices } from '@/lib/services/registry';
import { coalesceCalls } from '@/lib/stores/coalesce-calls';
import { getCurrentTime } from '@/lib/stores/current-time';
import { useDisplayStore } from '@/lib/stores/displayed-cards';
import { selectAccounts, useProfileStore } from '@/lib/stores/profile-store';
import { onSignOut } from '@/lib/stores/user-store';
import { useViewStore } from '@/lib/stores/view-store';
import { buildStack } from '@/lib/triage/stack-order';

import {
  getThreadRevision,
  preloadThreads,
  retainCachedAccounts,
  selectUncachedCards,
  writeCachedThread,
} from './thread-cache';

export const PREFETCH_CARD_COUNT = 15;
const PRELOADED_CARD_COUNT = 3;
/** Keeps the work away from the frames of a swipe. */
export const PREFETCH_DELAY_MS = 700;
export const PREFETCH_RETRY_DELAY_MS = 20_000;

function selectNextCards(): Card[] {
  const { accountId } = useViewStore.getState();
  const activeIds = selectAccounts(useProfileStore.getState())
    .filter(({ id, status }) => status === 'active' && (accountId ?? id) === id)
    .map(({ id }) => id);
  return buildStack(useDisplayStore.getState().cards, getCurrentTime())
    .cards.filter((card) => activeIds.includes(card.account_id) && !card.login_code)
    .slice(0, PREFETCH_CARD_COUNT);
}

async function fetchThreadWithSummary(card: Card): Promise<Thread> {
  const thread = await fetchThread(card, true);
  if (!thread.has_summary || thread.summary !== null) return thread;
  const summary = await fetchThreadSummary(card, true).catch(ignoreApiError);
  return { ...thread, summary: summary ?? null };
}

function watchAccountRemoval(): () => void {
  return useProfileStore.subscribe((state, previous) => {
    const accountIds = selectAccounts(state).map(({ id }) => id);
    if (selectAccounts(previous).some(({ id }) => !accountIds.includes(id))) {
      void retainCachedAccounts(accountIds);
    }
  });
}

/** Keeps the next cards' threads on the phone until the returned function is called. */
export function startThreadPrefetch(): () => void {
  const { network, timers } = getServices();
  // A card that the server refused, or whose thread may not be stored, is not requested again.
  const settledRevisions = new Set<string>();
  let cancelTimer: (() => void) | undefined;
  let isStopped = false;

  function scheduleRun(delayMs: number): void {
    cancelTimer?.();
    if (!isStopped) cancelTimer = timers.schedule(() => void prefetchThreads(), delayMs);
  }

  async function prefetchThread(card: Card): Promise<void> {
    const revision = `${card.account_id}/${getThreadRevision(card)}`;
    if (isStopped || !network.isOnline() || settledRevisions.has(revision)) return;
    try {
      await writeCachedThread(await fetchThreadWithSummary(card));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.isTransient) return scheduleRun(PREFETCH_RETRY_DELAY_MS);
    }
    settledRevisions.add(revision);
  }

  const prefetchThreads = coalesceCalls(async () => {
    const cards = selectNextCards();
    const topCards = cards.slice(0, PRELOADED_CARD_COUNT);
    for (const card of await selectUncachedCards(topCards)) await prefetchThread(card);
    await preloadThreads(topCards);
    const otherCards = cards.slice(PRELOADED_CARD_COUNT);
    for (const card of await selectUncachedCards(otherCards)) await prefetchThread(card);
  });

  const scheduleSoon = () => scheduleRun(PREFETCH_DELAY_MS);
  const unsubscribers = [
    useDisplayStore.subscribe(scheduleSoon),
    useViewStore.subscribe(scheduleSoon),
    useProfileStore.subscribe(scheduleSoon),
    network.subscribe(scheduleSoon),
    watchAccountRemoval(),
    onSignOut(() => settledRevisions.clear()),
  ];
  scheduleSoon();
  return () => {
    isStopped = true;
    cancelTimer?.();
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
