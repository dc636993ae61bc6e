/** Queues each core action with its label and Undo toast. Screens use `useCardActions`. */
import type { IconName } from '@/components/ui/icon';
import type { ActionPayload, Card } from '@/lib/api/types';
import { formatInlineDayAndTime } from '@/lib/format/dates';
import { i18n } from '@/lib/i18n';
import { getServices } from '@/lib/services/registry';
import { enqueueAction, undoAction, type ActionRequest } from '@/lib/stores/action-queue';
import { selectDoneAction, useProfileStore } from '@/lib/stores/profile-store';
import { showToast } from '@/lib/stores/toast-store';
import { splitBundle } from '@/lib/triage/bundle';
import { getCardRef, getSenderName } from '@/lib/triage/cards';
import { UNDO_WINDOW_MS } from '@/lib/triage/queue-rules';
import { getNextMorning } from '@/lib/triage/schedule-presets';

import { getShortTitle } from './card-text';

const t = i18n.getFixedT(null, 'inbox');

/** Queues `requests` with an Undo window, and shows one toast whose Undo reverts them all. */
export function enqueueWithUndo(requests: ActionRequest[], message: string, icon: IconName): void {
  const actions = requests.map((request) => enqueueAction({ ...request, hasUndoWindow: true }));
  const undoAll = () => {
    getServices().haptics.play('selection');
    for (const { id, label, card, accountId } of actions) {
      undoAction(id, {
        label: t('change.undo', { label }),
        card: card ?? undefined,
        accountId: accountId ?? undefined,
      });
    }
  };
  showToast({
    message,
    icon,
    durationMs: UNDO_WINDOW_MS,
    actions: [{ label: i18n.t('undo'), onPress: undoAll }],
  });
}

function enqueueOneWithUndo(request: ActionRequest, icon: IconName): void {
  enqueueWithUndo([request], request.label, icon);
}

function describeTime(time: Date): string {
  return formatInlineDayAndTime(time, getServices().clock.getNow());
}

export function markDone(card: Card): void {
  const change = card.state === 'todo' ? 'completed' : selectDoneAction(useProfileStore.getState());
  const label = t(`change.${change}`, { title: getShortTitle(card) });
  const payload = { card: getCardRef(card) };
  enqueueOneWithUndo({ kind: 'done', payload, card, label }, 'check-circle');
}

export function saveForLater(
  card: Card,
  until = getNextMorning(getServices().clock.getNow()),
): void {
  const label = t('change.later', { title: getShortTitle(card), when: describeTime(until) });
  const payload = { card: getCardRef(card), until: until.toISOString() };
  enqueueOneWithUndo({ kind: 'later', payload, card, label }, 'schedule');
}

export function saveTodo(card: Card, dueAt: Date, phrase: string | null): void {
  const label = t('change.todo', { title: getShortTitle(card), when: describeTime(dueAt) });
  const payload = { card: getCardRef(card), due_at: dueAt.toISOString(), source_text: phrase };
  enqueueOneWithUndo({ kind: 'todo', payload, card, label }, 'add-task');
}

export function restoreToStack(card: Card): void {
  const label = t('change.restore', { title: getShortTitle(card) });
  const payload = { card: getCardRef(card) };
  enqueueOneWithUndo({ kind: 'restore', payload, card, label }, 'style');
}

export function muteSender(card: Card): void {
  const label = t('change.mute', { name: getSenderName(card) });
  const payload = { card: getCardRef(card) };
  enqueueOneWithUndo({ kind: 'mute', payload, card, label }, 'notifications-off');
}

export function moveToTrash(card: Card): void {
  const label = t('change.trash', { title: getShortTitle(card) });
  const payload = { card: getCardRef(card) };
  enqueueOneWithUndo({ kind: 'trash', payload, card, label }, 'delete');
}

export function markUnread(card: Card): void {
  const label = t('change.markUnread', { title: getShortTitle(card) });
  const payload = { card: getCardRef(card) };
  enqueueOneWithUndo({ kind: 'mark_unread', payload, card, label }, 'mark-email-unread');
}

export function setPriority(card: Card, priority: ActionPayload<'set_priority'>['priority']): void {
  const title = getShortTitle(card);
  const label = priority
    ? t('change.priority', { title, priority: t(`priority.${priority}`) })
    : t('change.automaticPriority', { title });
  const payload = { card: getCardRef(card), priority };
  enqueueOneWithUndo({ kind: 'set_priority', payload, card, label }, 'label-important');
}

/** Shows no toast: the star itself shows the result, and another tap reverts it. */
export function setStarred(card: Card, isStarred: boolean): void {
  const label = t(isStarred ? 'change.star' : 'change.unstar', { title: getShortTitle(card) });
  const payload = { card: getCardRef(card), is_starred: isStarred };
  enqueueAction({ kind: 'star', payload, card, label });
}

/** Records that the user read the card, for sender learning. Changes nothing in Gmail. */
export function recordOpen(card: Card): void {
  const label = t('change.open', { title: getShortTitle(card) });
  const cardRef = getCardRef(card);
  enqueueAction({ kind: 'open', payload: { card: cardRef }, cardRef, label, isSilent: true });
}

export function clearBundle(cards: readonly Card[]): void {
  const requests = splitBundle(cards).map(({ accountId, refs }): ActionRequest => ({
    kind: 'clear_bundle',
    payload: { cards: refs },
    accountId,
    label: t('change.clearBundle', { count: refs.length }),
  }));
  enqueueWithUndo(requests, t('change.clearBundle', { count: cards.length }), 'done-all');
}
