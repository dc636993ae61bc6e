/** The pages of the List, for each account filter. */
import { fetchInboxPage, lookUpCards, MAX_LOOKUP_COUNT, type InboxPage } from '@/lib/api/cards';
import { ignoreApiError } from '@/lib/api/client';
import type { Card } from '@/lib/api/types';
import { appendPage, mergeFirstPage, replaceRows, type ListPages } from '@/lib/triage/list-pages';
import { createOverlay } from '@/lib/triage/overlay';
import type { QueuedAction } from '@/lib/triage/queued-action';

import { subscribeToSettledActions } from './cards-store';
import { selectDoneAction, useProfileStore } from './profile-store';
import { createUserStore } from './user-store';

const ALL_ACCOUNTS_KEY = 'all';
const MAX_STORED_ROW_COUNT = 100;
/** Bounds the requests of one refresh. Rows further down change only with a reload. */
const MAX_REFRESHED_ROW_COUNT = 500;

interface ListState {
  pagesByFilter: Partial<Record<string, ListPages>>;
}

/** Stores only the newest rows of the unfiltered List, and never a login code. */
function selectStoredState({ pagesByFilter }: ListState): ListState {
  const cards = pagesByFilter[ALL_ACCOUNTS_KEY]?.cards.slice(0, MAX_STORED_ROW_COUNT);
  if (!cards) return { pagesByFilter: {} };
  const pages = {
    cards: cards.filter((card) => !card.login_code),
    nextCursor: null,
    isStale: true,
  };
  return { pagesByFilter: { [ALL_ACCOUNTS_KEY]: pages } };
}

export const useListStore = createUserStore<ListState>(
  { pagesByFilter: {} },
  { name: 'list', version: 1, partialize: selectStoredState },
);

export function selectListPages(state: ListState, accountId: string | null): ListPages | undefined {
  return state.pagesByFilter[accountId ?? ALL_ACCOUNTS_KEY];
}

function setListPages(accountId: string | null, pages: ListPages): void {
  useListStore.setState(({ pagesByFilter }) => ({
    pagesByFilter: { ...pagesByFilter, [accountId ?? ALL_ACCOUNTS_KEY]: pages },
  }));
}

function applyActions(cards: readonly Card[], actions: readonly QueuedAction[]): Card[] {
  return cards.map(createOverlay(actions, selectDoneAction(useProfileStore.getState())));
}

subscribeToSettledActions((actions) => {
  const entries = Object.entries(useListStore.getState().pagesByFilter).map(([key, pages]) => [
    key,
    pages && { ...pages, cards: applyActions(pages.cards, actions) },
  ]);
  if (entries.length > 0) useListStore.setState({ pagesByFilter: Object.fromEntries(entries) });
});

/** The response may predate actions that leave the overlay while it is in flight. */
async function applySettledActions<Response extends { cards: Card[] }>(
  request: Promise<Response>,
): Promise<Response> {
  const settledActions: QueuedAction[] = [];
  const unsubscribe = subscribeToSettledActions((actions) => settledActions.push(...actions));
  const response = await request.finally(unsubscribe);
  return { ...response, cards: applyActions(response.cards, settledActions) };
}

function fetchPage(accountId: string | null, cursor: string | null): Promise<InboxPage> {
  return applySettledActions(fetchInboxPage(accountId, cursor));
}

async function refreshRows(accountId: string | null, rows: readonly Card[]): Promise<void> {
  for (let start = 0; start < rows.length; start += MAX_LOOKUP_COUNT) {
    const batch = rows.slice(start, start + MAX_LOOKUP_COUNT);
    const { cards } = await applySettledActions(lookUpCards(batch).then((cards) => ({ cards })));
    const pages = selectListPages(useListStore.getState(), accountId);
    if (pages) setListPages(accountId, replaceRows(pages, batch, cards));
  }
}

/** Replaces all loaded pages with the first one. */
export async function reloadList(accountId: string | null): Promise<void> {
  setListPages(accountId, mergeFirstPage(undefined, await fetchPage(accountId, null)));
}

/** Refetches the first page and updates the older rows in place, so that the scroll position holds. */
export async function refreshList(accountId: string | null): Promise<void> {
  const page = await fetchPage(accountId, null).catch(ignoreApiError);
  if (!page) return;
  const pages = mergeFirstPage(selectListPages(useListStore.getState(), accountId), page);
  setListPages(accountId, pages);
  const olderRows = pages.cards.slice(page.cards.length, MAX_REFRESHED_ROW_COUNT);
  await refreshRows(accountId, olderRows).catch(ignoreApiError);
}

/** Follows the cursor until a page adds a row, as the server may return empty pages. */
export async function loadNextListPage(accountId: string | null): Promise<void> {
  const cursor = selectListPages(useListStore.getState(), accountId)?.nextCursor;
  if (!cursor) return;
  const page = await fetchPage(accountId, cursor);
  const pages = selectListPages(useListStore.getState(), accountId);
  if (pages?.nextCursor !== cursor) return;
  const extendedPages = appendPage(pages, page);
  setListPages(accountId, extendedPages);
  if (extendedPages.cards.length === pages.cards.length) await loadNextListPage(accountId);
}
