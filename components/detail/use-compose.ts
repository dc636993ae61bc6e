import { useNavigation } from '@react-navigation/native';

import type { Thread } from '@/lib/api/threads';
import type { Card } from '@/lib/api/types';

/** Returns a function that opens the Compose screen for the thread's last message. */
export function useCompose(card: Card, thread: Thread | undefined) {
  const navigation = useNavigation();
  return (mode: 'reply' | 'reply_all' | 'forward') =>
    navigation.navigate('Compose', {
      mode,
      accountId: card.account_id,
      threadId: card.thread_id,
      messageId: thread?.messages.at(-1)?.id ?? card.message_id,
    });
}
