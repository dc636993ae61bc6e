import type { ActionKind, ActionPayload, Card, CardRef } from '@/lib/api/types';

/**
 * - `queued`: waits for `sendAt`, the network, its account or an earlier action on its thread.
 * - `sending`: the request is in flight.
 * - `sent`: the server has applied it; it stays in the overlay until a later refresh completes.
 * - `failed`: "Not synced"; waits for Retry or Discard.
 */
export type ActionStatus = 'queued' | 'sending' | 'sent' | 'failed';

export interface QueuedActionOf<Kind extends ActionKind> {
  /** The idempotency key of the request. */
  id: string;
  /** The position in the queue. */
  sequence: number;
  kind: Kind;
  payload: ActionPayload<Kind>;
  /** The translated text for toasts and pending lists, such as `Archived “Saturday?”`. */
  label: string;
  accountId: string | null;
  cardRef: CardRef | null;
  /** The card as displayed before the action, with any login code removed. */
  card: Card | null;
  /** Actions that share a key reach the server in queue order. */
  orderKeys: string[];
  leavesStack: boolean;
  isSilent: boolean;
  status: ActionStatus;
  createdAt: number;
  /** The end of the Undo window or of the current backoff, in epoch ms. */
  sendAt: number;
  /** The number of failed tries that count toward `MAX_TRY_COUNT`. */
  tryCount: number;
  /** Whether a request has started, so that the server may have applied the action. */
  wasAttempted: boolean;
  /** The `ApiError.code` of the last failed try. */
  errorCode: string | null;
}

/** A queue entry of any of the given kinds; `kind` discriminates `payload`. */
export type QueuedAction<Kind extends ActionKind = ActionKind> = {
  [Each in Kind]: QueuedActionOf<Each>;
}[Kind];

/** What a pending marker shows. */
export type SyncState = 'waiting' | 'failed';
