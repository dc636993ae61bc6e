import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncBadge } from '@/components/mail/badges';
import { getShortTitle, getSubject } from '@/components/mail/card-text';
import { useCardActions } from '@/components/mail/use-card-actions';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { IconSquare } from '@/components/ui/icon-square';
import { PANEL_PADDING } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { spacing, type Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { RecentAction } from '@/lib/api/actions';
import { formatTime } from '@/lib/format/dates';
import { discardAction, retryAction, undoAction } from '@/lib/stores/action-queue';
import { showToast } from '@/lib/stores/toast-store';
import { getSenderName } from '@/lib/triage/cards';
import type { QueuedAction, SyncState } from '@/lib/triage/queued-action';

const APPEARANCES = {
  done: { icon: 'check', tone: 'success' },
  clear_bundle: { icon: 'done-all', tone: 'success' },
  later: { icon: 'schedule', tone: 'warning' },
  todo: { icon: 'add-task', tone: 'primary' },
  mute: { icon: 'notifications-off', tone: 'danger' },
  trash: { icon: 'delete', tone: 'danger' },
  send: { icon: 'send', tone: 'primary' },
  undo: { icon: 'undo', tone: 'neutral' },
  other: { icon: 'sync', tone: 'neutral' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

type ListedKind = keyof typeof APPEARANCES;

function getListedKind(kind: string): ListedKind {
  return kind in APPEARANCES ? (kind as ListedKind) : 'other';
}

type RowButtonProps = {
  name: 'undo' | 'cancel' | 'retry' | 'discard';
  subject: string;
  onPress: () => void;
};

function RowButton({ name, subject, onPress }: RowButtonProps) {
  const { t } = useTranslation(['todos', 'common']);
  return (
    <Button
      isCompact
      variant={name === 'retry' ? 'tinted' : 'plain'}
      label={name === 'discard' ? t('recent.discard') : t(`common:${name}`)}
      aria-label={t(`recent.${name}Label`, { label: subject })}
      onPress={onPress}
    />
  );
}

/** An action that the server has applied. */
export function AppliedActionRow({ action }: { action: RecentAction }) {
  const { t } = useTranslation('todos');
  const { openThread } = useCardActions();
  const { card } = action;
  const kind = getListedKind(action.kind);
  const countText = t('recent.emails', { count: action.card_count });
  const title = card && (kind === 'mute' ? getSenderName(card) : getSubject(card));
  const target = card ? t('quote', { phrase: getShortTitle(card) }) : countText;
  const label = `${t(`recent.kind.${kind}`)} · ${target}`;

  function undo() {
    undoAction(action.id, {
      label: t('recent.undoing', { target }),
      // The usual state before an action. The server's answer corrects any other.
      card: card
        ? { ...card, state: 'new', snoozed_until: null, todo: null, is_in_inbox: true }
        : undefined,
    });
    showToast({ icon: 'undo', message: t('recent.undone', { target }) });
  }

  return (
    <View testID="recent-row" style={styles.applied}>
      <Row
        {...APPEARANCES[kind]}
        numberOfLines={1}
        title={title ?? countText}
        subtitle={`${t(`recent.kind.${kind}`)} · ${formatTime(action.created_at)}`}
        style={styles.summary}
        onPress={card ? () => openThread(card) : undefined}
      />
      {action.can_undo && <RowButton name="undo" subject={label} onPress={undo} />}
    </View>
  );
}

type PendingActionRowProps = { action: QueuedAction; syncState: SyncState | undefined };

/** An action that is still in the phone's queue. */
export function PendingActionRow({ action, syncState }: PendingActionRowProps) {
  const { id, label, status, wasAttempted } = action;
  const isLargeText = useIsLargeText();
  const canRetry = status === 'failed' || (status === 'queued' && action.tryCount > 0);

  return (
    <View testID="pending-row" style={styles.pending}>
      <View style={styles.line}>
        {!isLargeText && <IconSquare {...APPEARANCES[getListedKind(action.kind)]} />}
        <View style={styles.text}>
          <Text variant="bodyMedium" numberOfLines={isLargeText ? undefined : 3}>
            {label}
          </Text>
          {syncState && <SyncBadge syncState={syncState} />}
        </View>
        {!wasAttempted && (
          <RowButton
            name={action.kind === 'undo' ? 'cancel' : 'undo'}
            subject={label}
            onPress={() => undoAction(id)}
          />
        )}
      </View>
      {canRetry && (
        <View style={styles.buttons}>
          <RowButton name="discard" subject={label} onPress={() => discardAction(id)} />
          <RowButton name="retry" subject={label} onPress={() => retryAction(id)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  applied: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  summary: { flex: 1, paddingEnd: 0 },
  pending: { paddingVertical: spacing.md, paddingStart: PANEL_PADDING, paddingEnd: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, alignItems: 'flex-start', gap: 6 },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm, paddingEnd: 10 },
});
