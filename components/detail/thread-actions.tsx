import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getShortTitle } from '@/components/mail/card-text';
import { useCardActions } from '@/components/mail/use-card-actions';
import { SenderMenuRows } from '@/components/senders/sender-menu-rows';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Row, type RowProps } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import type { Thread } from '@/lib/api/threads';
import type { Card } from '@/lib/api/types';
import { openLink } from '@/lib/reading/open-link';
import { getSenderName } from '@/lib/triage/cards';

import { ImportanceSheet } from './importance-sheet';
import { useCompose } from './use-compose';

export type ThreadControlProps = {
  card: Card;
  /** Undefined until the thread has loaded. */
  thread: Thread | undefined;
  /** Called after an action that ends the user's work on this email. */
  onLeave: () => void;
};

/** The header's buttons and the menu behind them. */
export function ThreadActions({ card, thread, onLeave }: ThreadControlProps) {
  const { t } = useTranslation(['detail', 'inbox']);
  const actions = useCardActions();
  const openCompose = useCompose(card, thread);
  const [sheet, setSheet] = useState<'menu' | 'importance' | 'trash' | null>(null);
  const closeSheet = () => setSheet(null);
  const lastBody = thread?.messages.at(-1)?.body;
  const recipientCount = lastBody ? lastBody.to.length + lastBody.cc.length : card.recipient_count;

  const createHandler = (command: () => void) => () => {
    closeSheet();
    command();
  };
  const createLeavingHandler = (command: (card: Card) => void) =>
    createHandler(() => {
      command(card);
      onLeave();
    });

  return (
    <>
      <IconButton
        icon="add-task"
        label={t('inbox:action.todo')}
        onPress={() => actions.chooseTodo(card, onLeave)}
      />
      <IconButton
        icon="schedule"
        label={t('inbox:action.later')}
        onPress={() => actions.chooseLater(card, onLeave)}
      />
      <IconButton icon="more-vert" label={t('action.more')} onPress={() => setSheet('menu')} />

      <Sheet isOpen={sheet === 'menu'} onClose={closeSheet} testID="thread-menu">
        {recipientCount > 1 && (
          <MenuRow
            icon="reply-all"
            title={t('action.replyAll')}
            onPress={createHandler(() => openCompose('reply_all'))}
          />
        )}
        <MenuRow
          icon={card.is_starred ? 'star' : 'star-outline'}
          title={t(card.is_starred ? 'action.unstar' : 'action.star')}
          onPress={createHandler(() => actions.setStarred(card, !card.is_starred))}
        />
        <MenuRow
          icon="mark-email-unread"
          title={t('action.markUnread')}
          onPress={createLeavingHandler(actions.markUnread)}
        />
        <MenuRow
          icon="label-important-outline"
          title={t('action.importance')}
          onPress={() => setSheet('importance')}
        />
        {thread && (
          <MenuRow
            icon="open-in-new"
            title={t('action.openInGmail')}
            onPress={createHandler(() => openLink(thread.gmail_url))}
          />
        )}
        {card.state !== 'muted' && (
          <MenuRow
            icon="notifications-off"
            title={t('action.mute', { name: getSenderName(card) })}
            onPress={createHandler(() => actions.mute(card, onLeave))}
          />
        )}
        <SenderMenuRows isCompact card={card} onSelect={closeSheet} onSilenced={onLeave} />
        <MenuRow
          icon="delete-outline"
          tone="danger"
          titleColor="danger"
          title={t('action.trash')}
          onPress={() => setSheet('trash')}
        />
      </Sheet>
      {sheet === 'importance' && <ImportanceSheet card={card} onClose={closeSheet} />}
      <ConfirmSheet
        isOpen={sheet === 'trash'}
        isDestructive
        title={t('trash.title')}
        message={t('trash.message', { title: getShortTitle(card) })}
        confirmLabel={t('action.trash')}
        onConfirm={createLeavingHandler(actions.moveToTrash)}
        onClose={closeSheet}
      />
    </>
  );
}

function MenuRow(props: RowProps) {
  return <Row isFlush tone="neutral" numberOfLines={2} {...props} />;
}
