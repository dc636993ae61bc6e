import { postAction } from '@/lib/api/actions';
import { ApiError, ignoreApiError } from '@/lib/api/client';
import type { ActionKind } from '@/lib/api/types';
import { getServices } from '@/lib/services/registry';
import { getUndoneActionIds } from '@/lib/triage/overlay';
import {
  buildQueueConditions,
  computeFailureChanges,
  selectSendableActions,
  type QueueConditions,
} from '@/lib/triage/queue-rules';
import type { QueuedAction, QueuedActionOf } from '@/lib/triage/queued-action';

import { getActionHandlers } from './action-handlers';
import { refreshCards } from './cards-store';
import { coalesceCalls } from './coalesce-calls';
import { getCurrentTime } from './current-time';
import { refreshProfile, selectAccounts, useProfileStore } from './profile-store';
import { findAction, getActions, removeActions, updateAction, updateActions } from './queue-store';
import { onSignOut } from './user-store';

/** The server answers 404 to these when the account has been removed, which leaves nothing to do. */
const KINDS_COMPLETE_WHEN_NOT_FOUND: readonly ActionKind[] = [
  'done',
  'clear_bundle',
  'later',
  'todo',
  'restore',
  'mute',
  'unmute',
  'mute_sender',
  'block',
  'unblock',
  'set_priority',
  'star',
  'mark_unread',
  'trash',
  'undo',
];

let cancelWakeUp: (() => void) | null = null;

export function stopSending(): void {
  cancelWakeUp?.();
  cancelWakeUp = null;
}

onSignOut(stopSending);

function getQueueConditions(): QueueConditions {
  const accounts = selectAccounts(useProfileStore.getState());
  return buildQueueConditions(getServices().network.isOnline(), accounts);
}

async function recordFailure(action: QueuedAction, error: ApiError): Promise<void> {
  const isOnline = getServices().network.isOnline();
  const changes = computeFailureChanges(action, error, { now: getCurrentTime(), isOnline });
  const isMoot = error.code === 'not_found' && KINDS_COMPLETE_WHEN_NOT_FOUND.includes(action.kind);
  if (isMoot || (action.isSilent && changes.status === 'failed')) {
    await updateAction(action.id, { status: 'sent' });
    return;
  }
  await updateAction(action.id, changes);
  if (error.code === 'reauth_needed') refreshProfile().catch(ignoreApiError);
  const failedAction = findAction(action.id);
  if (failedAction?.status === 'failed') {
    getActionHandlers(failedAction.kind).onFailure?.(failedAction, error);
  }
}

async function performRequest<Kind extends ActionKind>(action: QueuedActionOf<Kind>) {
  const payload = (await getActionHandlers(action.kind).prepare?.(action)) ?? action.payload;
  return postAction(action.kind, action.id, payload);
}

async function sendAction(action: QueuedAction): Promise<void> {
  // Stored before the request, so that Undo after a crash knows that the server may have it.
  await updateAction(action.id, { status: 'sending', wasAttempted: true });
  await performRequest(action).then(
    async (response) => {
      await updateAction(action.id, { status: 'sent', errorCode: null });
      getActionHandlers(action.kind).onSuccess?.(action, response);
    },
    async (error: unknown) => {
      if (!findAction(action.id)) return;
      // The queued `undo` covers the case that the server applied it after all.
      if (getUndoneActionIds(getActions()).has(action.id)) return removeActions([action.id]);
      await recordFailure(
        action,
        error instanceof ApiError ? error : new ApiError('prepare_failed', 400, String(error)),
      );
    },
  );
}

function findDueAction(): QueuedAction | undefined {
  const now = getCurrentTime();
  return selectSendableActions(getActions(), getQueueConditions()).find(
    (action) => action.sendAt <= now,
  );
}

function scheduleWakeUp(): void {
  stopSending();
  const sendable = selectSendableActions(getActions(), getQueueConditions());
  if (sendable.length === 0) return;
  const delay = Math.min(...sendable.map((action) => action.sendAt)) - getCurrentTime();
  cancelWakeUp = getServices().timers.schedule(() => void sendDueActions(), Math.max(delay, 0));
}

/** Sends every action that is due, one at a time in queue order, then waits for the next. */
export const sendDueActions = coalesceCalls(async () => {
  let requestCount = 0;
  for (let action = findDueAction(); action; action = findDueAction()) {
    await sendAction(action);
    requestCount += 1;
  }
  scheduleWakeUp();
  if (requestCount > 0 && getActions().some((action) => action.status === 'sent')) {
    refreshCards().catch(ignoreApiError);
  }
});

/** Ends the Undo window or backoff of the queued actions that `isSelected` accepts. */
export async function sendActionsNow(isSelected: (action: QueuedAction) => boolean): Promise<void> {
  await updateActions((action) => action.status === 'queued' && isSelected(action), {
    sendAt: getCurrentTime(),
  });
  await sendDueActions();
}
