import type { Card, CardRef, Preferences } from '@/lib/api/types';

import { getReturnTime, getSenderKey, getThreadKey } from './cards';
import { memoizeByIdentity } from './memoize';
import type { QueuedAction } from './queued-action';
import { getReceivedTime } from './stack-order';

export type DoneAction = Preferences['done_action'];

/** Returns the card as it will be once the pending actions have reached the server. */
export type Overlay = (card: Card) => Card;

const UNSCHEDULED = { snoozed_until: null, todo: null } as const;

const getOrderKeys = memoizeByIdentity((card: Card) => ({
  threadKey: getThreadKey(card),
  senderKey: getSenderKey(card.account_id, card.sender.address),
}));

/** A message that arrived after the action brings the card back, so the action must not hide it. */
function showsMessage(card: Card, ref: CardRef | null): boolean {
  return ref?.message_id === card.message_id && ref.thread_id === card.thread_id;
}

/** The card falls back to an earlier message when another client archives the displayed one. */
function showsEarlierMessage(card: Card, { card: original }: QueuedAction): boolean {
  return (
    original?.thread_id === card.thread_id && getReceivedTime(card) < getReceivedTime(original)
  );
}

function markDone(card: Card, doneAction: DoneAction): Card {
  const gmailChanges = doneAction === 'archive' ? { is_in_inbox: false } : { is_unread: false };
  return { ...card, ...UNSCHEDULED, ...gmailChanges, state: 'done' };
}

/** Putting off a due Todo moves its due time, so that it returns only once. */
function postpone(card: Card, until: string): Card {
  if (card.todo && Date.parse(card.todo.due_at) <= Date.parse(until)) {
    return { ...card, state: 'todo', snoozed_until: null, todo: { ...card.todo, due_at: until } };
  }
  return { ...card, state: 'later', snoozed_until: until };
}

/** Muting a sender takes its cards off the Stack. A Later that is still waiting keeps its return. */
function muteCard(card: Card, { createdAt }: QueuedAction): Card {
  const hasReturned = card.state === 'later' && (getReturnTime(card) ?? Infinity) < createdAt;
  return card.state === 'new' || hasReturned ? { ...card, state: 'muted' } : card;
}

function revertTo(card: Card, previous: Card): Card {
  const { state, snoozed_until, todo, is_in_inbox, is_unread, is_starred } = previous;
  return { ...card, state, snoozed_until, todo, is_in_inbox, is_unread, is_starred };
}

function applyAction(card: Card, action: QueuedAction, doneAction: DoneAction): Card {
  const isTarget = showsMessage(card, action.cardRef) || showsEarlierMessage(card, action);
  switch (action.kind) {
    case 'done':
      return isTarget ? markDone(card, doneAction) : card;
    case 'clear_bundle':
      return action.payload.cards.some((ref) => showsMessage(card, ref))
        ? markDone(card, doneAction)
        : card;
    case 'later':
      return isTarget ? postpone(card, action.payload.until) : card;
    case 'todo': {
      const { due_at, source_text = null } = action.payload;
      return isTarget
        ? { ...card, ...UNSCHEDULED, state: 'todo', todo: { due_at, source_text } }
        : card;
    }
    case 'restore': {
      // As on the server: a Later that has ended is in the Stack whatever its age or priority.
      const snoozed_until = new Date(action.createdAt).toISOString();
      return isTarget ? { ...card, ...UNSCHEDULED, state: 'later', snoozed_until } : card;
    }
    case 'mute':
      return isTarget ? { ...card, ...UNSCHEDULED, state: 'muted' } : muteCard(card, action);
    case 'unmute':
      return card.state === 'muted'
        ? { ...card, state: card.snoozed_until ? 'later' : 'new' }
        : card;
    case 'mute_sender':
      return muteCard(card, action);
    case 'block':
      return card.todo || card.state === 'done'
        ? card
        : { ...card, ...UNSCHEDULED, state: 'blocked' };
    case 'unblock':
      return card.state === 'blocked' ? { ...card, state: 'new' } : card;
    case 'set_priority': {
      const { priority } = action.payload;
      if (!priority) return { ...card, priority_override: null };
      return { ...card, priority, priority_override: priority, reason: 'override' };
    }
    case 'star':
      return { ...card, is_starred: action.payload.is_starred };
    case 'mark_unread':
      return { ...card, is_unread: true };
    case 'trash':
      return isTarget ? { ...card, ...UNSCHEDULED, state: 'done', is_in_inbox: false } : card;
    case 'undo':
      return isTarget && action.card ? revertTo(card, action.card) : card;
    default:
      return isTarget && action.leavesStack ? { ...card, ...UNSCHEDULED, state: 'done' } : card;
  }
}

/** Returns the ids of the actions that a queued `undo` reverts. */
export function getUndoneActionIds(actions: readonly QueuedAction[]): Set<string> {
  return new Set(
    actions.flatMap((action) => (action.kind === 'undo' ? [action.payload.action_id] : [])),
  );
}

export function omitUndoneActions(actions: readonly QueuedAction[]): QueuedAction[] {
  const undoneIds = getUndoneActionIds(actions);
  return actions.filter((action) => !undoneIds.has(action.id));
}

/**
 * Builds the overlay of `actions`, which are in queue order. Each effect is idempotent, because
 * the server's card may or may not reflect a sent action yet. An untouched card keeps its identity.
 */
export function createOverlay(actions: readonly QueuedAction[], doneAction: DoneAction): Overlay {
  const actionsByKey = new Map<string, QueuedAction[]>();
  const addAction = (key: string, action: QueuedAction) =>
    actionsByKey.set(key, [...(actionsByKey.get(key) ?? []), action]);
  for (const action of omitUndoneActions(actions)) {
    for (const key of action.orderKeys) addAction(key, action);
  }
  if (actionsByKey.size === 0) return (card) => card;

  return (card) => {
    const { threadKey, senderKey } = getOrderKeys(card);
    const threadActions = actionsByKey.get(threadKey);
    const senderActions = actionsByKey.get(senderKey);
    if (!threadActions && !senderActions) return card;
    return [...new Set([...(threadActions ?? []), ...(senderActions ?? [])])]
      .sort((left, right) => left.sequence - right.sequence)
      .reduce((result, action) => applyAction(result, action, doneAction), card);
  };
}

/**
 * Returns `workingSet` with the overlay applied, plus the cards that a pending action adds to it,
 * such as old mail from the List that became a Todo while offline.
 */
export function applyOverlay(
  workingSet: ReadonlyMap<string, Card>,
  actions: readonly QueuedAction[],
  overlay: Overlay,
): Card[] {
  const addedCards = new Map<string, Card>();
  for (const { card, kind } of omitUndoneActions(actions)) {
    const addsCard = kind === 'later' || kind === 'todo' || kind === 'restore' || kind === 'undo';
    if (card && addsCard && !workingSet.has(getThreadKey(card))) {
      addedCards.set(getThreadKey(card), card);
    }
  }
  return [...workingSet.values(), ...addedCards.values()].map(overlay);
}
