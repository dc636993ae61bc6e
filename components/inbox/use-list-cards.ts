import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { ignoreApiError } from '@/lib/api/client';
import { subscribeToEvent } from '@/lib/realtime/events';
import { useCardsStore } from '@/lib/stores/cards-store';
import { coalesceCalls } from '@/lib/stores/coalesce-calls';
import { useDisplayStore } from '@/lib/stores/displayed-cards';
import {
  loadNextListPage,
  refreshList,
  reloadList,
  selectListPages,
  useListStore,
} from '@/lib/stores/list-store';
import { useAccounts } from '@/lib/stores/profile-store';
import { useSyncStates } from '@/lib/stores/sync-states';
import { getThreadKey } from '@/lib/triage/cards';
import { mergeListSources } from '@/lib/triage/list-pages';

/** More rows than the tallest phone shows. */
const MIN_ROW_COUNT = 20;

/** Loads and follows the List of one account, or of all accounts for null. */
export function useListCards(accountId: string | null) {
  const isOnline = useIsOnline();
  const accounts = useAccounts();
  const pages = useListStore((state) => selectListPages(state, accountId));
  const unfilteredPages = useListStore((state) => selectListPages(state, null));
  const workingSet = useCardsStore((state) => state.cards);
  const overlay = useDisplayStore((state) => state.overlay);
  const syncStates = useSyncStates().byThreadKey;
  const reload = useMutation({ mutationFn: () => reloadList(accountId) });
  const nextPage = useMutation({ mutationFn: () => loadNextListPage(accountId) });

  const { mutate: startReload } = reload;
  useEffect(() => {
    const refresh = coalesceCalls(() => refreshList(accountId));
    // Clearing the backlog changes the older pages, which a refresh keeps.
    const reloadQuietly = coalesceCalls(() => reloadList(accountId).catch(ignoreApiError));
    const unsubscribers = [
      subscribeToEvent('ready', refresh),
      subscribeToEvent('mail_changed', refresh),
      subscribeToEvent('backlog_changed', reloadQuietly),
    ];
    startReload();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [accountId, startReload]);

  const serverCards = useMemo(() => {
    // Loaded pages may still hold the mail of an account that has been removed.
    const accountIds = accountId === null ? accounts.map(({ id }) => id) : [accountId];
    return mergeListSources(pages ?? unfilteredPages, workingSet.values(), isOnline).filter(
      (card) => accountIds.includes(card.account_id),
    );
  }, [accountId, accounts, isOnline, pages, unfilteredPages, workingSet]);
  // An archived card stays, with its pending marker, for as long as Gmail still has it.
  const cards = useMemo(
    () =>
      serverCards
        .map(overlay)
        .filter((card) => card.is_in_inbox || syncStates.has(getThreadKey(card))),
    [overlay, serverCards, syncStates],
  );

  // A page may be short or empty before the end, and then no scroll would ask for the next one.
  const { mutate: startNextPage, isPending, isError } = nextPage;
  const cursor = pages?.nextCursor;
  const needsNextPage = cards.length < MIN_ROW_COUNT && !isPending && !isError;
  useEffect(() => {
    if (cursor && needsNextPage) startNextPage();
  }, [cursor, needsNextPage, startNextPage]);

  return { cards, syncStates, pages, reload, nextPage };
}
