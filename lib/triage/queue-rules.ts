import type { ApiError } from '@/lib/api/client';
import type { Account } from '@/lib/api/types';

import type { QueuedAction, SyncState } from './queued-action';

export const UNDO_WINDOW_MS = 5_000;
const BACKOFF_DELAYS_MS = [1, 5, 30, 30].map((minutes) => minutes * 60_000);
/** The delay after a failure that uses no try. Reconnecting the phone or the account ends it. */
const PAUSE_DELAY_MS = 60_000;
export const MAX_TRY_COUNT = BACKOFF_DELAYS_MS.length + 1;

export interface QueueConditions {
  isOnline: boolean;
  /** The accounts whose status is `reauth_needed`. */
  pausedAccountIds: ReadonlySet<string>;
}

export function buildQueueConditions(
  isOnline: boolean,
  accounts: readonly Account[],
): QueueConditions {
  const pausedAccounts = accounts.filter((account) => account.status === 'reauth_needed');
  return { isOnline, pausedAccountIds: new Set(pausedAccounts.map((account) => account.id)) };
}

function isPaused(action: QueuedAction, conditions: QueueConditions): boolean {
  return (
    !conditions.isOnline ||
    (action.accountId !== null && conditions.pausedAccountIds.has(action.accountId))
  );
}

/** Returns the unsent actions that share an order key with no earlier unsent action. */
function selectUnblockedActions(actions: readonly QueuedAction[]): QueuedAction[] {
  const heldKeys = new Set<string>();
  const unblockedActions: QueuedAction[] = [];
  for (const action of actions) {
    if (action.status === 'sent') continue;
    if (!action.orderKeys.some((key) => heldKeys.has(key))) unblockedActions.push(action);
    for (const key of action.orderKeys) heldKeys.add(key);
  }
  return unblockedActions;
}

/** Returns, in queue order, the actions that wait for nothing but their own `sendAt`. */
export function selectSendableActions(
  actions: readonly QueuedAction[],
  conditions: QueueConditions,
): QueuedAction[] {
  return selectUnblockedActions(actions).filter(
    (action) => action.status === 'queued' && !isPaused(action, conditions),
  );
}

export type FailureChanges = Pick<QueuedAction, 'status' | 'sendAt' | 'tryCount' | 'errorCode'>;

/** Returns the changes to `action` after its request failed with `error`. */
export function computeFailureChanges(
  action: QueuedAction,
  error: ApiError,
  { now, isOnline }: { now: number; isOnline: boolean },
): FailureChanges {
  const errorCode = error.code;
  if (errorCode === 'reauth_needed' || (error.status === null && !isOnline)) {
    return { status: 'queued', sendAt: now + PAUSE_DELAY_MS, tryCount: action.tryCount, errorCode };
  }
  const tryCount = action.tryCount + 1;
  const delay = error.isTransient ? BACKOFF_DELAYS_MS[action.tryCount] : undefined;
  return delay === undefined
    ? { status: 'failed', sendAt: now, tryCount, errorCode }
    : { status: 'queued', sendAt: now + delay, tryCount, errorCode };
}

/**
 * Returns the sync state of each action that needs a pending marker, by action id. An action that
 * is merely in its Undo window or on its first try has none, so normal swiping shows no markers.
 */
export function computeSyncStates(
  actions: readonly QueuedAction[],
  conditions: QueueConditions,
): Map<string, SyncState> {
  const syncStates = new Map<string, SyncState>();
  const stalledKeys = new Set<string>();
  for (const action of actions) {
    if (action.status === 'sent') continue;
    const isStalled =
      action.errorCode !== null ||
      isPaused(action, conditions) ||
      action.orderKeys.some((key) => stalledKeys.has(key));
    if (!isStalled) continue;
    for (const key of action.orderKeys) stalledKeys.add(key);
    if (action.isSilent) continue;
    syncStates.set(action.id, action.status === 'failed' ? 'failed' : 'waiting');
  }
  return syncStates;
}
