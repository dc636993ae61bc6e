/**
 * The persisted queue through which every change reaches the server. No caller waits for the
 * network: screens show the server's state with the queue applied on top (`displayed-cards.ts`).
 *
 * Adding a `POST /actions/<kind>` route to the server makes `<kind>` available here. A feature
 * hooks into its kind with `registerActionHandlers` and reads its entries with `useQueuedActions`.
 */
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import type { ActionKind, ActionPayload, Card, CardRef, ThreadRef } from '@/lib/api/types';
import { getCardRef, getSenderKey, getThreadKey, redactLoginCode } from '@/lib/triage/cards';
import { UNDO_WINDOW_MS } from '@/lib/triage/queue-rules';
import type { QueuedAction } from '@/lib/triage/queued-action';

import { getActionHandlers } from './action-handlers';
import { sendActionsNow, sendDueActions } from './action-sender';
import { getCurrentTime } from './current-time';
import { appendAction, findAction, getActions, removeActions, updateAction } from './queue-store';

interface ActionRequestOf<Kind extends ActionKind> {
  kind: Kind;
  payload: ActionPayload<Kind>;
  /** Translated text for toasts and pending lists. It is stored, so it must hold no login code. */
  label: string;
  /** The card concerned, as displayed. Sets `cardRef` and `accountId`. */
  card?: Card;
  /** The card concerned, for a caller that has only its ids. Sets `accountId`. */
  cardRef?: CardRef;
  /** The action waits while this account is `reauth_needed`. */
  accountId?: string;
  /** Keeps the action in order with others that have this key, as well as within its thread. */
  orderKey?: string;
  /** Takes the card off the Stack, as a reply does. Core kinds need not set it. */
  leavesStack?: boolean;
  /** Delays the request by `UNDO_WINDOW_MS`, unless the app goes to the background. */
  hasUndoWindow?: boolean;
  /** Shows no pending marker, and is dropped when it fails for good. */
  isSilent?: boolean;
}

export type ActionRequest<Kind extends ActionKind = ActionKind> = {
  [Each in Kind]: ActionRequestOf<Each>;
}[Kind];

function buildOrderKeys(request: ActionRequest, cardRef: CardRef | null): string[] {
  const keys = cardRef ? [getThreadKey(cardRef)] : [];
  if (request.orderKey) keys.push(request.orderKey);
  if (request.kind === 'clear_bundle') keys.push(...request.payload.cards.map(getThreadKey));
  if (request.kind === 'mute' && request.card) {
    keys.push(getSenderKey(request.card.account_id, request.card.sender.address));
  }
  if (request.kind === 'unmute') {
    keys.push(getSenderKey(request.payload.account_id, request.payload.address));
  }
  if (request.kind === 'undo') {
    keys.push(...(findAction(request.payload.action_id)?.orderKeys ?? []));
  }
  return [...new Set(keys)];
}

/** Adds an action to the overlay and to storage at once, and sends it when it is due. */
export function enqueueAction(request: ActionRequest): QueuedAction {
  const now = getCurrentTime();
  const target = request.card ?? request.cardRef;
  const cardRef = target ? getCardRef(target) : null;
  const hasUndoWindow = request.hasUndoWindow && AppState.currentState !== 'background';
  // TypeScript loses the correlation between `kind` and `payload` when they are copied.
  const action = {
    id: randomUUID(),
    sequence: (getActions().at(-1)?.sequence ?? 0) + 1,
    kind: request.kind,
    payload: request.payload,
    label: request.label,
    accountId: request.accountId ?? cardRef?.account_id ?? null,
    cardRef,
    card: request.card ? redactLoginCode(request.card) : null,
    orderKeys: buildOrderKeys(request, cardRef),
    leavesStack: request.leavesStack ?? false,
    isSilent: request.isSilent ?? false,
    status: 'queued',
    createdAt: now,
    sendAt: hasUndoWindow ? now + UNDO_WINDOW_MS : now,
    tryCount: 0,
    wasAttempted: false,
    errorCode: null,
  } satisfies Record<keyof QueuedAction, unknown> as QueuedAction;
  void appendAction(action).finally(sendDueActions);
  return action;
}

/** Removes an action that is `queued` or `failed`, without telling the server. */
export function discardAction(id: string): void {
  const action = findAction(id);
  if (!action || action.status === 'sending' || action.status === 'sent') return;
  void removeActions([id]).finally(sendDueActions);
  getActionHandlers(action.kind).onCancel?.(action);
}

/**
 * Cancels the action if no request for it has started, and returns true. Otherwise queues an
 * `undo`, which the server answers by restoring the previous labels and scores, and returns false.
 *
 * `details` describes the action for the case that it has already left the queue.
 */
export function undoAction(
  id: string,
  details: Pick<ActionRequest, 'label' | 'card' | 'accountId'> = { label: '' },
): boolean {
  const action = findAction(id);
  if (action && !action.wasAttempted) {
    discardAction(id);
    return true;
  }
  enqueueAction({
    kind: 'undo',
    payload: { action_id: id },
    label: details.label || (action?.label ?? ''),
    card: action?.card ?? details.card,
    accountId: action?.accountId ?? details.accountId,
  });
  discardAction(id);
  return false;
}

/** Sends a waiting or "Not synced" action now, with a fresh set of tries and the same id. */
export function retryAction(id: string): void {
  const status = findAction(id)?.status;
  if (status !== 'failed' && status !== 'queued') return;
  void updateAction(id, { status: 'queued', tryCount: 0, sendAt: getCurrentTime() }).finally(
    sendDueActions,
  );
}

/** Ends every Undo window, and resolves once all that can be sent now has been tried. */
export function flushActions(): Promise<void> {
  return sendActionsNow((action) => action.errorCode === null);
}

/** Retries the "Not synced" actions on `thread`. */
export function retryThreadActions(thread: ThreadRef): void {
  for (const { id, status, orderKeys } of getActions()) {
    if (status === 'failed' && orderKeys.includes(getThreadKey(thread))) retryAction(id);
  }
}
