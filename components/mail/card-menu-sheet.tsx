import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SenderMenuRows } from '@/components/senders/sender-menu-rows';
import { Avatar } from '@/components/ui/avatar';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { spacing } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import type { Card } from '@/lib/api/types';
import { formatInlineDayAndTime } from '@/lib/format/dates';
import { retryThreadActions } from '@/lib/stores/action-queue';
import { selectDoneAction, useProfileStore } from '@/lib/stores/profile-store';
import { useSyncStates } from '@/lib/stores/sync-states';
import { getReturnTime, getSenderName, getThreadKey } from '@/lib/triage/cards';
import { getNextMorning } from '@/lib/triage/schedule-presets';

import { markDone, restoreToStack, saveForLater } from './card-commands';
import { openCardSheet, type CardSheetProps } from './card-sheet-store';
import { getSubject } from './card-text';

/** The actions that a long press on a mail row offers. */
export function CardMenuSheet({ card, onApplied, onClose }: CardSheetProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const now = useNow();
  const doneAction = useProfileStore(selectDoneAction);
  const hasFailedAction = useSyncStates().byThreadKey.get(getThreadKey(card)) === 'failed';
  const isScheduled = (getReturnTime(card) ?? 0) > now.getTime();
  const senderName = getSenderName(card);

  const createHandler = (command: (card: Card) => void) => () => {
    command(card);
    onApplied();
  };

  return (
    <Sheet isOpen onClose={onClose} testID="card-menu">
      <Row
        isFlush
        numberOfLines={2}
        leading={<Avatar name={senderName} />}
        title={senderName}
        subtitle={getSubject(card)}
        style={styles.header}
      />
      {hasFailedAction && (
        <Row
          isFlush
          icon="sync-problem"
          tone="danger"
          title={t('common:retry')}
          subtitle={t('menu.retryDetail')}
          onPress={createHandler(retryThreadActions)}
        />
      )}
      <Row
        isFlush
        icon="check"
        tone="success"
        title={t('action.done')}
        subtitle={t(`menu.${doneAction}`)}
        onPress={createHandler(markDone)}
      />
      <Row
        isFlush
        icon="schedule"
        tone="warning"
        title={t('action.later')}
        subtitle={t('menu.later', { when: formatInlineDayAndTime(getNextMorning(now), now) })}
        onPress={createHandler(saveForLater)}
      />
      <Row
        isFlush
        icon="add-task"
        title={t('action.todo')}
        subtitle={t('menu.todo')}
        onPress={() => openCardSheet('todo', card, onApplied)}
      />
      {isScheduled && (
        <Row
          isFlush
          icon="style"
          tone="neutral"
          title={t('menu.restore')}
          subtitle={t('menu.restoreDetail')}
          onPress={createHandler(restoreToStack)}
        />
      )}
      <SenderMenuRows card={card} onSelect={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 0, marginBottom: spacing.xs } });
