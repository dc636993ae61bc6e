import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import {
  fetchBacklog,
  requestCount,
  type Backlog,
  type BacklogRun,
  type CountPurpose,
} from '@/lib/api/backlog';
import { queryClient } from '@/lib/query-client';
import { subscribeToEvent } from '@/lib/realtime/events';
import { selectAccounts, selectDoneAction, useProfileStore } from '@/lib/stores/profile-store';

const QUERY_KEY = ['backlog'];
// Progress arrives as events; polling covers the time when the socket is down.
const POLL_INTERVAL_MS = 3_000;

export function isRunInProgress(run: BacklogRun | null | undefined): boolean {
  return run?.status === 'clearing' || run?.status === 'undoing';
}

function refetchBacklog(): void {
  void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

/** Refetches the backlog on each server event of `type` while the screen is focused. */
export function useRefetchOnEvent(type: string): void {
  useFocusEffect(useCallback(() => subscribeToEvent(type, refetchBacklog), [type]));
}

export function useBacklog() {
  useRefetchOnEvent('ready');
  useRefetchOnEvent('backlog_changed');
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: fetchBacklog,
    refetchInterval: ({ state: { data } }) =>
      data?.count?.is_counting || isRunInProgress(data?.last_run) ? POLL_INTERVAL_MS : false,
  });
}

/** Sends the requests one at a time, so that a confirmation follows every earlier decision. */
export function useBacklogMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<Backlog>,
  mutationKey?: string[],
) {
  return useMutation({
    mutationKey,
    mutationFn: sendRequest,
    scope: { id: 'backlog' },
    async onSuccess(backlog) {
      // A fetch in flight may be older or newer than this response, so it is started again.
      const wasFetching = queryClient.isFetching({ queryKey: QUERY_KEY }) > 0;
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, backlog);
      if (wasFetching) refetchBacklog();
    },
    onError: refetchBacklog,
  });
}

/**
 * Asks for a count on focus, and whenever the accounts, the Done action or a run change what it
 * would be. The server decides whether its last count is recent enough for `purpose`.
 */
export function useCountRequest(purpose: CountPurpose, backlog: Backlog | undefined) {
  const mutation = useBacklogMutation(requestCount);
  const { mutate } = mutation;
  const isFocused = useIsFocused();
  const doneAction = useProfileStore(selectDoneAction);
  const accountStates = useProfileStore((state) =>
    selectAccounts(state)
      .map(({ id, status }) => `${id}/${status}`)
      .join(),
  );
  const isCountMissing =
    mutation.isSuccess && backlog?.count === null && !isRunInProgress(backlog.last_run);

  useEffect(() => {
    if (isFocused) mutate(purpose);
  }, [mutate, purpose, isFocused, doneAction, accountStates]);

  useEffect(() => {
    if (isFocused && isCountMissing) mutate(purpose);
  }, [mutate, purpose, isFocused, isCountMissing]);

  return mutation;
}
