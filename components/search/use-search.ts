import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { fetchMatches, runSearch, type SearchMatch, type SearchResult } from '@/lib/api/search';
import { queryClient } from '@/lib/query-client';
import { searchCards } from '@/lib/search/offline-search';
import { useDisplayStore } from '@/lib/stores/displayed-cards';
import { selectListPages, useListStore } from '@/lib/stores/list-store';

import { useDeadline } from './use-deadline';
import { useDebouncedValue } from './use-debounced-value';

export const KEYSTROKE_DELAY_MS = 120;
/** Gmail is searched only after this pause, since each search spends its quota. */
export const TYPING_PAUSE_MS = 1_000;
const MIN_GMAIL_QUERY_LENGTH = 3;
const QUESTION_MARK_PATTERN = /[?？؟]$/;

/** `stored` shows the matches of a question whose answer the server already has. */
export type SearchTrigger = 'typed' | 'submitted' | 'stored';

export interface Search {
  /** Undefined until the first response. */
  matches: SearchMatch[] | undefined;
  /** Why `matches` come from the phone instead of the server. */
  fallbackReason: 'offline' | 'unreachable' | null;
  isQuestion: boolean;
  /** The stage that adds Gmail's matches and the answer. */
  fullStatus: 'idle' | 'loading' | 'failed' | 'done';
  result: SearchResult | undefined;
  retry: () => void;
}

function useCardsOnPhone(query: string, isEnabled: boolean): SearchMatch[] | undefined {
  const stackCards = useDisplayStore((state) => state.cards);
  const listCards = useListStore((state) => selectListPages(state, null)?.cards);
  return useMemo(
    () => (isEnabled ? searchCards([...(listCards ?? []), ...stackCards], query) : undefined),
    [isEnabled, listCards, stackCards, query],
  );
}

/** Each response is cached under its own text, so a late one never replaces a newer query's. */
export function useSearch(query: string, trigger: SearchTrigger): Search {
  const isOnline = useIsOnline();
  const debouncedQuery = useDebouncedValue(query, KEYSTROKE_DELAY_MS);
  const pausedQuery = useDebouncedValue<string | null>(query, TYPING_PAUSE_MS, null);
  const indexedQuery = trigger === 'typed' ? debouncedQuery : query;
  // With `gcTime: 0`, a login code in a result leaves memory with the screen.
  const indexed = useQuery({
    queryKey: ['search', 'matches', indexedQuery],
    queryFn: ({ signal }) => fetchMatches(indexedQuery, signal),
    enabled: isOnline,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const isQuestion = indexed.data?.is_question ?? false;
  const looksComplete =
    indexed.isSuccess &&
    !indexed.isPlaceholderData &&
    query.length >= MIN_GMAIL_QUERY_LENGTH &&
    (!isQuestion || QUESTION_MARK_PATTERN.test(query));
  const isFullRequested =
    trigger === 'submitted' || (trigger === 'typed' && pausedQuery === query && looksComplete);
  const full = useQuery({
    queryKey: ['search', 'full', query],
    queryFn: ({ signal }) => runSearch(query, signal),
    enabled: isOnline && isFullRequested,
    staleTime: Infinity,
    gcTime: 0,
  });

  const serverMatches = full.data?.matches ?? indexed.data?.matches;
  const isOffline = !isOnline && !full.data;
  const fallbackReason = isOffline
    ? 'offline'
    : indexed.isError && !serverMatches
      ? 'unreachable'
      : null;
  const phoneMatches = useCardsOnPhone(query, fallbackReason !== null);

  const codeExpiries = serverMatches?.flatMap(({ card }) => card.login_code?.expires_at ?? []);
  useDeadline(codeExpiries?.sort()[0], () => {
    void queryClient.resetQueries({ queryKey: ['search'] });
  });

  return {
    matches: phoneMatches ?? serverMatches,
    fallbackReason,
    isQuestion: full.data ? full.data.question !== null : isQuestion,
    fullStatus: getFullStatus(full),
    result: full.data,
    retry() {
      void indexed.refetch();
      if (isFullRequested) void full.refetch();
    },
  };
}

function getFullStatus(full: Record<'isFetching' | 'isError' | 'isSuccess', boolean>) {
  if (full.isFetching) return 'loading';
  if (full.isError) return 'failed';
  return full.isSuccess ? 'done' : 'idle';
}
