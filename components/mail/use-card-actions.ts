import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { Card, CardRef, ThreadRef } from '@/lib/api/types';
import { getServices } from '@/lib/services/registry';

import {
  markDone,
  markUnread,
  moveToTrash,
  muteSender,
  recordOpen,
  restoreToStack,
  saveForLater,
  setPriority,
  setStarred,
} from './card-commands';
import { openCardSheet } from './card-sheet-store';

/**
 * Returns everything that a screen can do with a card. Pass the card as displayed. Each change is
 * queued, shows its own toast, and works offline. `onApplied` runs once the action is queued, which
 * a cancelled sheet never does: use it to leave the screen.
 */
export function useCardActions() {
  const navigation = useNavigation();

  return useMemo(
    () => ({
      markDone,
      markUnread,
      moveToTrash,
      recordOpen,
      restoreToStack,
      saveForLater,
      setPriority,
      setStarred,
      chooseLater: (card: Card, onApplied?: () => void) => openCardSheet('later', card, onApplied),
      chooseTodo: (card: Card, onApplied?: () => void) => openCardSheet('todo', card, onApplied),
      /** Asks first if the user has written to the sender. */
      mute(card: Card, onApplied?: () => void) {
        if (card.has_written_to_sender) return openCardSheet('mute', card, onApplied);
        muteSender(card);
        onApplied?.();
      },
      showMenu(card: Card) {
        getServices().haptics.play('impact');
        openCardSheet('menu', card);
      },
      openThread(thread: ThreadRef) {
        navigation.navigate('Thread', { accountId: thread.account_id, threadId: thread.thread_id });
      },
      reply({ account_id, thread_id, message_id }: CardRef) {
        navigation.navigate('Compose', {
          mode: 'reply',
          accountId: account_id,
          threadId: thread_id,
          messageId: message_id,
        });
      },
    }),
    [navigation],
  );
}

export type CardActions = ReturnType<typeof useCardActions>;
