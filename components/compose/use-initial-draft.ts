import { skipToken, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { fetchComposeSource } from '@/lib/api/replies';
import {
  convertCardToSource,
  createNewDraft,
  createSourcedDraft,
  isReply,
  type Draft,
} from '@/lib/compose/draft';
import { toggleReplyAll } from '@/lib/compose/recipients';
import { readCachedThread } from '@/lib/reading/thread-cache';
import { useIdentities } from '@/lib/stores/address-book-store';
import { useStoredCard } from '@/lib/stores/displayed-cards';
import { useEditableDrafts } from '@/lib/stores/draft-store';
import type { RootStackParamList } from '@/navigation/types';

type ComposeParams = RootStackParamList['Compose'];

function findSavedDraft(drafts: Draft[], params: ComposeParams): Draft | undefined {
  if (params.draftId) return drafts.find(({ id }) => id === params.draftId);
  const draft = drafts.find(
    ({ mode, source }) =>
      source !== null &&
      source.ref.account_id === params.accountId &&
      source.ref.thread_id === params.threadId &&
      isReply(mode) === isReply(params.mode),
  );
  return draft?.mode === 'reply' && params.mode === 'reply_all' ? toggleReplyAll(draft) : draft;
}

/** Resolves the route's parameters to a saved or a fresh draft. Once resolved, it never changes. */
export function useInitialDraft(params: ComposeParams) {
  const { mode, accountId = '', threadId = '' } = params;
  const [newId] = useState(randomUUID);
  const [resolvedDraft, setResolvedDraft] = useState<Draft>();
  const savedDraft = findSavedDraft(useEditableDrafts(), params);
  const identities = useIdentities();
  const isOnline = useIsOnline();
  const storedCard = useStoredCard(accountId, threadId);
  // A thread outside the Stack is on the phone only if it has been opened.
  const cachedThread = useQuery({
    queryKey: ['compose-thread', accountId, threadId],
    queryFn:
      threadId && !storedCard
        ? () => readCachedThread({ account_id: accountId, thread_id: threadId })
        : skipToken,
    gcTime: 0,
  });
  const card = storedCard ?? cachedThread.data?.card;
  const messageId = params.messageId ?? card?.message_id;
  const isCardMessage = card !== undefined && card.message_id === messageId;

  // A forward also needs the attachments' sizes, which the card lacks.
  const needsRequest = !resolvedDraft && !savedDraft && !(isCardMessage && isReply(mode));
  const query = useQuery({
    queryKey: ['compose-source', accountId, messageId],
    queryFn:
      needsRequest && messageId
        ? () => fetchComposeSource({ account_id: accountId, message_id: messageId })
        : skipToken,
    gcTime: 0,
  });
  const isUnreachable = !isOnline || query.isError;

  function buildDraft(): Draft | undefined {
    if (savedDraft) return savedDraft;
    if (mode === 'new') {
      const from = identities.find((item) => item.account_id === accountId) ?? identities[0];
      return from && createNewDraft(newId, from);
    }
    if (query.data && messageId) {
      const ref = { account_id: accountId, thread_id: threadId, message_id: messageId };
      return createSourcedDraft(newId, mode, { ...query.data, ref });
    }
    // The card's message stands in for a later one of the user's own: the other party is the same.
    const canUseCard = !needsRequest || (isUnreachable && (isCardMessage || isReply(mode)));
    return card && canUseCard
      ? createSourcedDraft(newId, mode, convertCardToSource(card))
      : undefined;
  }

  const draft = resolvedDraft ?? buildDraft();
  if (draft && !resolvedDraft) setResolvedDraft(draft);
  return {
    draft,
    hasFailed: (isUnreachable || !messageId) && !cachedThread.isFetching,
    retry: query.refetch,
  };
}
