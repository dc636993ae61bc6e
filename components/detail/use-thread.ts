import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useLayoutEffect, useState } from 'react';

import { lookUpCards } from '@/lib/api/cards';
import { ignoreApiError } from '@/lib/api/client';
import { fetchThread, fetchThreadSummary, type Thread } from '@/lib/api/threads';
import type { ThreadRef } from '@/lib/api/types';
import { queryClient } from '@/lib/query-client';
import {
  getPreloadedThread,
  getThreadRevision,
  readCachedThread,
  writeCachedThread,
} from '@/lib/reading/thread-cache';
import { subscribeToEvent } from '@/lib/realtime/events';

function getQueryKey({ account_id, thread_id }: ThreadRef) {
  return ['thread', account_id, thread_id];
}

async function downloadThread(threadRef: ThreadRef): Promise<Thread> {
  const thread = await fetchThread(threadRef);
  void writeCachedThread(thread);
  return thread;
}

/** Takes the server's current card, and downloads the messages again only if they changed. */
async function revalidateThread(threadRef: ThreadRef): Promise<void> {
  const [card] = await lookUpCards([threadRef]);
  const queryKey = getQueryKey(threadRef);
  const thread = queryClient.getQueryData<Thread>(queryKey);
  if (!thread || !card) return;
  const isCurrent =
    thread.is_complete &&
    getThreadRevision(card) === getThreadRevision(thread.card) &&
    card.login_code?.code === thread.card.login_code?.code;
  const nextThread = isCurrent ? { ...thread, card } : await downloadThread(threadRef);
  queryClient.setQueryData<Thread>(queryKey, (current) => current && nextThread);
}

/** Returns the phone's copy of the thread: null if it has none, undefined while it is read. */
export function useCachedThread(accountId: string, threadId: string): Thread | null | undefined {
  const [thread, setThread] = useState<Thread | null | undefined>(() =>
    getPreloadedThread({ account_id: accountId, thread_id: threadId }),
  );
  const isReading = thread === undefined;
  // A layout effect starts the read before the frame is drawn.
  useLayoutEffect(() => {
    if (!isReading) return;
    void readCachedThread({ account_id: accountId, thread_id: threadId }).then(setThread);
  }, [accountId, threadId, isReading]);
  return thread;
}

/** Starts from `cachedThread`, or downloads the thread without one, and keeps it up to date. */
export function useThread(accountId: string, threadId: string, cachedThread: Thread | null) {
  const threadRef = { account_id: accountId, thread_id: threadId };
  const query = useQuery({
    queryKey: getQueryKey(threadRef),
    queryFn: () => downloadThread(threadRef),
    initialData: cachedThread ?? undefined,
    staleTime: Infinity,
    // The file cache is the only lasting copy, so a login code leaves memory with the screen.
    gcTime: 0,
  });

  // Deferred, so that the request does not delay the screen's first frame.
  const isLoaded = useDeferredValue(query.isSuccess, false);
  useEffect(() => {
    if (!isLoaded) return;
    const revalidate = () =>
      void revalidateThread({ account_id: accountId, thread_id: threadId }).catch(ignoreApiError);
    const unsubscribers = ['ready', 'mail_changed'].map((type) =>
      subscribeToEvent(type, revalidate),
    );
    revalidate();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [accountId, threadId, isLoaded]);

  return query;
}

/** Requests the summary when the server had none cached, and stores it with the thread. */
export function useThreadSummary(thread: Thread) {
  return useQuery({
    queryKey: [...getQueryKey(thread.card), 'summary', getThreadRevision(thread.card)],
    queryFn: async () => {
      const summary = await fetchThreadSummary(thread.card);
      void writeCachedThread({ ...thread, summary });
      return summary;
    },
    initialData: thread.summary ?? undefined,
    staleTime: Infinity,
    gcTime: 0,
  });
}
