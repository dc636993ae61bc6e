import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchQuestion, setFollowUp, type AskedQuestion } from '@/lib/api/search';
import { queryClient } from '@/lib/query-client';
import { subscribeToEvent } from '@/lib/realtime/events';
import { showErrorToast } from '@/lib/stores/toast-store';

import { useDeadline } from './use-deadline';

function getQueryKey(queryId: string | undefined) {
  return ['search', 'question', queryId];
}

/** Returns a stored question, and refreshes it when its follow-up has run on the server. */
export function useQuestion(queryId: string | undefined, initialQuestion?: AskedQuestion) {
  const query = useQuery({
    queryKey: getQueryKey(queryId),
    queryFn: queryId ? () => fetchQuestion(queryId) : skipToken,
    initialData: initialQuestion,
    staleTime: Infinity,
    gcTime: 0,
  });

  const { refetch } = query;
  const followUpAt = query.data?.follow_up_at;
  useDeadline(followUpAt, () => void refetch());
  useEffect(() => {
    if (!followUpAt) return;
    const unsubscribers = ['ready', 'search_changed'].map((type) =>
      subscribeToEvent(type, () => void refetch()),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [followUpAt, refetch]);

  return query;
}

/** Switches "Keep looking" on or off. */
export function useFollowUpMutation(queryId: string) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (isEnabled: boolean) => setFollowUp(queryId, isEnabled),
    // Requests of one scope run in order, so quick taps end in the last state.
    scope: { id: queryId },
    onSuccess({ follow_up_status, follow_up_at }) {
      // The answer on screen is kept, because the stored one has its login code masked.
      queryClient.setQueryData<AskedQuestion>(
        getQueryKey(queryId),
        (question) => question && { ...question, follow_up_status, follow_up_at },
      );
    },
    onError: () => showErrorToast(t('error.notSaved')),
  });
}
