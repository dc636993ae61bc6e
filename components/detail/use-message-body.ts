import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { fetchMessageBody, type MessageRef, type ThreadMessage } from '@/lib/api/threads';

type ImageStatus = 'blocked' | 'loading' | 'failed' | 'shown';

function useBodyQuery(messageRef: MessageRef, allowsRemoteImages: boolean, isEnabled: boolean) {
  return useQuery({
    queryKey: ['message-body', messageRef.account_id, messageRef.message_id, allowsRemoteImages],
    queryFn: () => fetchMessageBody(messageRef, allowsRemoteImages),
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Returns the body that came with the thread, or loads it; then its variant with remote images. */
export function useMessageBody(messageRef: MessageRef, initialBody: ThreadMessage['body']) {
  const [areImagesRequested, setAreImagesRequested] = useState(false);
  const bodyQuery = useBodyQuery(messageRef, false, !initialBody);
  const imagesQuery = useBodyQuery(messageRef, true, areImagesRequested);

  return {
    body: imagesQuery.data ?? initialBody ?? bodyQuery.data,
    hasFailed: bodyQuery.isError && !bodyQuery.isFetching,
    retry: () => void bodyQuery.refetch(),
    imageStatus: getImageStatus(imagesQuery),
    showImages: () =>
      areImagesRequested ? void imagesQuery.refetch() : setAreImagesRequested(true),
  };
}

function getImageStatus({ isSuccess, isFetching, isError }: UseQueryResult): ImageStatus {
  if (isSuccess) return 'shown';
  if (isFetching) return 'loading';
  return isError ? 'failed' : 'blocked';
}
